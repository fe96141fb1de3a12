import { pathOfNews } from '@worktime/domain';
import type { Job } from '../platform/jobs.ts';
import { type NotificationKey, readMessage } from './message.ts';

export const mailNotification: Job<NotificationKey> = {
  name: 'mail-notification',
  async run({ orgId, id }, { database, mailer, appLink }) {
    const message = await database.transaction({ orgId }, (tx) => readMessage(tx, id));
    if (!message) return;
    const { email, title, body, news, words } = message;
    const text = words.t('mail.news', { body, link: appLink(pathOfNews(news)) });
    await mailer.send({ to: email, subject: title, text });
  },
};
