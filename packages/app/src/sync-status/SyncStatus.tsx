import { isClockWrong, MINUTE_MS } from '@worktime/domain';
import { type ReactNode, useSyncExternalStore } from 'react';
import { keepOffline } from '../platform/page';
import { Observable } from '../sync/observable.ts';
import { Badge } from '../ui/Badge.tsx';
import { Banner } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { RADIUS, TARGET } from '../ui/theme.ts';
import { Touch } from '../ui/Touch.tsx';
import { useWords } from '../ui/words.ts';
import { useGo } from '../workspace/navigation.ts';
import { useWorkspace } from '../workspace/workspace.ts';

const newVersion = new Observable<(() => void) | null>(null);
keepOffline((update) => newVersion.set(update));

export function PendingBadge(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const { queue, failure } = useWorkspace().sync;
  if (queue.length === 0) return null;
  return (
    <Touch
      onPress={() => go.toTab('Sync')}
      style={{ minHeight: TARGET, justifyContent: 'center', borderRadius: RADIUS }}
    >
      <Badge
        tone={failure ? 'warning' : 'neutral'}
        icon={failure ? 'offline' : 'pending'}
        label={t('sync.pending')}
      />
    </Touch>
  );
}

export function WrongClock(): ReactNode {
  const { t, format } = useWords();
  const { clockErrorMs } = useWorkspace().sync;
  const minutes = Math.round(Math.abs(clockErrorMs) / MINUTE_MS);
  const difference = minutes < 120 ? `${minutes} min` : format.hours(minutes);
  return (
    isClockWrong(clockErrorMs) && (
      <Banner tone="warning" text={t('sync.wrongClock', { difference })} />
    )
  );
}

/** What Home must tell about syncing. */
export function SyncBanners(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const { refused } = useWorkspace().sync;
  const update = useSyncExternalStore(newVersion.subscribe, newVersion.get);
  return (
    <>
      <WrongClock />
      {refused.length > 0 && (
        <Banner tone="warning" text={t('sync.refusedCount', { count: refused.length })}>
          <Button label={t('sync.seeWhy')} onPress={() => go.toTab('Sync')} />
        </Banner>
      )}
      {update && (
        <Banner text={t('sync.newVersion')}>
          <Button label={t('sync.update')} onPress={update} />
        </Banner>
      )}
    </>
  );
}
