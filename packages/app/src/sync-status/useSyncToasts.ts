import { useEffect, useRef } from 'react';
import { showToast } from '../ui/feedback.ts';
import { useWords } from '../ui/words.ts';
import { useWorkspace } from '../workspace/workspace.ts';

/** Tells once when the server starts to fail, and each time it refuses a change. No signal is no error. */
export function useSyncToasts(): void {
  const { t } = useWords();
  const { failure, queue, refused } = useWorkspace().sync;
  const isFailing = queue.length > 0 && failure !== null && failure !== 'offline';
  useEffect(() => {
    if (isFailing) showToast(t('sync.serverTrouble'), 'error');
  }, [isFailing, t]);

  const told = useRef(refused.length);
  useEffect(() => {
    const latest = refused.at(-1);
    if (latest && refused.length > told.current) showToast(t(`refusal.${latest.code}`), 'error');
    told.current = refused.length;
  }, [refused, t]);
}
