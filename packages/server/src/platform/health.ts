import { fields } from '@worktime/domain/schemas';
import { publicRoute } from './http/route.ts';

export const healthRoute = publicRoute({
  method: 'GET',
  path: '/health',
  summary: 'Answers once the database does, and tells whether mail is set up',
  input: fields.input,
  async handle(_input, { database, mailer }) {
    await database.transaction('sign-in', (tx) => tx.execute('select 1'));
    return { status: 'ok', mail: mailer.isSetUp };
  },
});
