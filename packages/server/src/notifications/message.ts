import type { News } from '@worktime/domain';
import { describeNews, type Words, wordsFor } from '@worktime/language';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../platform/database/database.ts';
import { organisations, users } from '../team/tables.ts';
import { notifications } from './tables.ts';

export interface NotificationKey {
  orgId: string;
  id: string;
}

export interface Message {
  userId: string;
  email: string;
  news: News;
  title: string;
  body: string;
  words: Words;
}

/** A notification in its receiver's language. Nothing is sent to someone who has left. */
export async function readMessage(tx: Transaction, id: string): Promise<Message | null> {
  const [found] = await tx
    .select({
      news: notifications.news,
      userId: users.id,
      email: users.email,
      language: users.language,
      timezone: organisations.timezone,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .innerJoin(organisations, eq(organisations.id, users.orgId))
    .where(and(eq(notifications.id, id), users.active));
  if (!found) return null;
  const words = wordsFor(found.language, found.timezone);
  return { ...found, ...describeNews(found.news, words), words };
}
