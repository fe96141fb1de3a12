import { useLinkTo } from '@react-navigation/native';
import { currentTimer, FORGOTTEN_AFTER, fromMinute, toMinute } from '@worktime/domain';
import { describeNews } from '@worktime/language';
import { useEffect, useState } from 'react';
import { device } from '../platform/device.ts';
import { onNotificationOpened, pushToken, setReminder } from '../platform/notifications';
import { useWords } from '../ui/words.ts';
import { useWorkspace } from '../workspace/workspace.ts';

/** Keeps the phone's own reminder in step with the timer, registers for push, and opens what is tapped. */
export function usePhoneNotifications(): void {
  const words = useWords();
  const linkTo = useLinkTo();
  const { entries, engine, sync } = useWorkspace();
  const channel = words.t('notifications.title');
  const { id, start } = currentTimer(entries, device.now()) ?? {};

  useEffect(() => {
    if (!id || !start) return undefined;
    const at = fromMinute(toMinute(start) + FORGOTTEN_AFTER);
    // In turn, so that a quick clock-out cannot cancel the reminder before it has been set.
    const set = (reminder: Parameters<typeof setReminder>[0]): void =>
      void device.exclusively('reminder', () => setReminder(reminder, channel)).catch(console.warn);
    set({ at, ...describeNews({ kind: 'timer_running', entryId: id, start }, words) });
    return () => set(null);
  }, [id, start, words, channel]);

  // Tried again after each sync until it has got through.
  const [isRegistered, setRegistered] = useState(false);
  useEffect(() => {
    if (isRegistered) return;
    pushToken(channel)
      .then(
        (token) => token && engine.connection.request('POST /notifications/push-token', { token }),
      )
      .then(
        () => setRegistered(true),
        () => undefined,
      );
  }, [isRegistered, engine, channel, sync.syncedAt]);

  useEffect(() => onNotificationOpened((path) => linkTo(`/app${path}`)), [linkTo]);
}
