import { wordsFor } from '@worktime/language';
import { fields, language } from '@worktime/domain/schemas';
import { memberRoute, type Respond } from '../pipeline/routes.ts';
import { contentTypes, renderFile } from '../platform/files/render.ts';
import type { Route } from '../platform/http/route.ts';
import { workingTimeRecord } from './record.ts';

const recordFiles = new URL('record-files.ts', import.meta.url);

export const workingTimeRoutes: Route[] = [
  memberRoute({
    method: 'GET',
    path: '/reports/working-time',
    summary: 'The working-time record. An employee gets their own',
    who: 'employee',
    input: fields.input
      .merge({
        ...fields.period,
        'userId?': fields.id,
        'customerId?': fields.id,
        'workType?': fields.name,
        'detail?': "'days' | 'entries'",
        'format?': "'json' | 'csv' | 'pdf'",
        'lang?': language,
      })
      .narrow(fields.isReportable),
    async handle({ format = 'json', lang, ...scope }, member) {
      if (format === 'json') return workingTimeRecord(member, scope);
      const record = await workingTimeRecord(member, { ...scope, detail: 'entries' });
      const words = wordsFor(lang ?? member.language, record.timezone);
      const name = `${words.t('record.fileName')}-${record.from}-${record.to}.${format}`;
      const respond: Respond = async (request) =>
        request.body(
          await renderFile(recordFiles, format, { record, language: words.language }),
          200,
          {
            'Content-Type': contentTypes[format],
            'Content-Disposition': `attachment; filename="${name}"`,
          },
        );
      return respond;
    },
  }),
];
