import { checkPeriod, hasRecords, limits, monthOf, type WorkingTimeRecord } from '@worktime/domain';
import type { ReactNode } from 'react';
import { type Download, printFile, saveFile } from '../platform/files';
import { Band, Banner, Inset } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { Row } from '../ui/Layout.tsx';
import { Empty } from '../ui/States.tsx';
import { useIsWide } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';
import { MorePage } from '../workspace/frames.tsx';
import { type ScreenProps, useGo } from '../workspace/navigation.ts';
import { Loaded, useRemote, withQuery } from '../workspace/remote.tsx';
import { useToday, useWorkspace } from '../workspace/workspace.ts';
import { RecordFilters, type RecordQuery } from './RecordFilters.tsx';
import { RecordView } from './RecordView.tsx';

const PATH = '/reports/working-time';
/** A large firm's years take a while to draw. */
const FILE_TIMEOUT_MS = 10 * 60_000;

export function RecordScreen({ route }: ScreenProps<'Reports'>): ReactNode {
  const { t, language } = useWords();
  const go = useGo();
  const isWide = useIsWide();
  const { isManager, engine, sync } = useWorkspace();
  const month = monthOf(useToday());
  const { from = month.from, to = month.to, userId, customerId, workType } = route.params ?? {};
  const query: RecordQuery = { from, to, userId, customerId, workType };
  const problem = checkPeriod(from, to, limits.reportDays);
  const record = useRemote<WorkingTimeRecord>(
    problem
      ? null
      : withQuery(PATH, { ...query, detail: userId || !isManager ? 'entries' : 'days' }),
  );

  const download = (format: 'pdf' | 'csv'): Promise<Download> =>
    engine.connection.request(
      `GET ${withQuery(PATH, { ...query, format, lang: language })}`,
      undefined,
      {
        timeoutMs: FILE_TIMEOUT_MS,
        read: async (response) => ({
          name: `${t('record.fileName')}-${from}-${to}.${format}`,
          type: format === 'pdf' ? 'application/pdf' : 'text/csv',
          bytes: new Uint8Array(await response.arrayBuffer()),
        }),
      },
    );
  const print = printFile;
  const buttons = !problem && (
    <Row gap="s" wrap>
      <Button
        kind="primary"
        icon="download"
        grow={!isWide}
        label={t('reports.pdf')}
        onPress={() => download('pdf').then(saveFile)}
      />
      <Button
        icon="download"
        grow={!isWide}
        label={t('reports.csv')}
        onPress={() => download('csv').then(saveFile)}
      />
      {print && (
        <Button
          icon="print"
          grow={!isWide}
          label={t('reports.print')}
          onPress={() => download('pdf').then(print)}
        />
      )}
    </Row>
  );
  return (
    <MorePage title={t('record.title')} subtitle={t('record.basis')} aside={isWide && buttons}>
      <RecordFilters query={query} onChange={go.setParams} />
      {!isWide && <Inset>{buttons}</Inset>}
      {sync.queue.length > 0 && <Banner tone="warning" icon="pending" text={t('reports.unsent')} />}
      {problem ? (
        <Banner
          tone="danger"
          text={t(problem === 'before_start' ? 'refusal.not_after_start' : 'reports.tooLong')}
        />
      ) : (
        <Loaded from={record}>
          {(data) =>
            data.people.some(hasRecords) ? (
              <RecordView record={data} onPerson={(id) => go.setParams({ userId: id })} />
            ) : (
              <Band>
                <Empty icon="report" title={t('record.nothing')} text={t('reports.emptyText')} />
              </Band>
            )
          }
        </Loaded>
      )}
    </MorePage>
  );
}
