import { periodOf, type QueuedAction, weekNumberOf } from '@worktime/domain';
import type { Words } from '@worktime/language';
import type { ReactNode } from 'react';
import { Band, Banner, Inset, ListRow } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { Row } from '../ui/Layout.tsx';
import { Text } from '../ui/Text.tsx';
import { useWords } from '../ui/words.ts';
import { MorePage } from '../workspace/frames.tsx';
import { useGo } from '../workspace/navigation.ts';
import { useWorkspace } from '../workspace/workspace.ts';
import { WrongClock } from './SyncStatus.tsx';

export function SyncScreen(): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const go = useGo();
  const { engine, sync } = useWorkspace();
  const { queue, refused, syncedAt, failure } = sync;
  const [oldest] = queue;
  const facts = [
    oldest && t('sync.since', { at: format.moment(oldest.at) }),
    syncedAt && t('sync.lastSuccess', { at: format.moment(syncedAt) }),
  ];
  return (
    <MorePage title={t('sync.title')} narrow>
      <Band>
        <ListRow
          icon={oldest ? 'pending' : 'success'}
          title={oldest ? t('sync.waiting', { count: queue.length }) : t('sync.upToDate')}
          text={facts.filter(Boolean).join('\n')}
        >
          {oldest && <Text>{t('sync.safe')}</Text>}
        </ListRow>
      </Band>
      {failure && (
        <Banner
          tone="warning"
          icon="offline"
          text={t(failure === 'offline' ? 'sync.offline' : 'sync.serverTrouble')}
        />
      )}
      <WrongClock />
      <Inset>
        <Button icon="sync" label={t('sync.now')} onPress={() => engine.sync()} />
      </Inset>
      {refused.length > 0 && (
        <Band title={t('sync.refused')}>
          {refused.map(({ action, code }) => (
            <ListRow
              key={action.clientId}
              title={t(`action.${action.type}`)}
              text={describeAction(action, words)}
            >
              <Text>{t(`refusal.${code}`)}</Text>
              <Row gap="s" wrap>
                {action.type.startsWith('entry.') &&
                  'id' in action.data &&
                  code !== 'not_found' && (
                    <Button
                      label={t('sync.openEntry')}
                      onPress={() => 'id' in action.data && go.to('Entry', { id: action.data.id })}
                    />
                  )}
                <Button label={t('sync.dismiss')} onPress={() => engine.dismiss(action.clientId)} />
              </Row>
            </ListRow>
          ))}
        </Band>
      )}
      {oldest && (
        <Band title={t('sync.queue')}>
          {queue.map((action) => (
            <ListRow
              key={action.clientId}
              title={t(`action.${action.type}`)}
              text={describeAction(action, words)}
            />
          ))}
        </Band>
      )}
    </MorePage>
  );
}

/** When it was done, and what it was about where that is not the same moment. */
function describeAction({ at, data }: QueuedAction, { t, format }: Words): string {
  const about = [
    'monday' in data && t('timesheet.week', weekNumberOf(data.monday)),
    'fromDate' in data && format.period(periodOf(data)),
    'start' in data &&
      data.start &&
      `${format.moment(data.start)}–${data.end ? format.time(data.end) : ''}`,
  ];
  return [format.moment(at), ...about].filter(Boolean).join(' · ');
}
