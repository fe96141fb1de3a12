import type * as Native from './notifications.ts';

// A closed tab can show nothing, so on the web the server sends reminders and news by mail.

export const setReminder: typeof Native.setReminder = () => Promise.resolve();
export const pushToken: typeof Native.pushToken = () => Promise.resolve(null);
export const onNotificationOpened: typeof Native.onNotificationOpened = () => () => undefined;
