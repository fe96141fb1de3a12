import type { Instant } from '@worktime/domain';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export interface Reminder {
  at: Instant;
  title: string;
  body: string;
}

const REMINDER_ID = 'running-timer';

async function isAllowed(channelName: string): Promise<boolean> {
  // Android shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Sets the one reminder, or with null cancels it. It needs no network. */
export async function setReminder(reminder: Reminder | null, channelName: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
  if (!reminder || !(await isAllowed(channelName))) return;
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { title: reminder.title, body: reminder.body, data: { path: '/' } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(reminder.at),
      channelId: 'default',
    },
  });
}

/** Null without permission, or in a build that belongs to no Expo project. */
export async function pushToken(channelName: string): Promise<string | null> {
  const { projectId } = (Constants.expoConfig?.extra?.eas ?? {}) as { projectId?: string };
  if (!projectId || !(await isAllowed(channelName))) return null;
  return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
}

/** Calls back with the screen of a notification that was tapped, also the one that launched the app. */
export function onNotificationOpened(listener: (path: string) => void): () => void {
  const open = (response: Notifications.NotificationResponse | null): void => {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(path);
  };
  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}
