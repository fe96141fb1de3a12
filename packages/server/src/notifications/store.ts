import type { Notice, Notification } from '@worktime/domain';
import { and, desc, eq, isNull, lt, type SQL, sql } from 'drizzle-orm';
import type { Member } from '../pipeline/member.ts';
import { only, type Transaction } from '../platform/database/database.ts';
import { type PageQuery, rowsForPage } from '../platform/http/page.ts';
import { mailNotification } from './mail.ts';
import { pushNotification } from './push.ts';
import { notifications } from './tables.ts';

/** Written in the caller's transaction, so news of a change that rolls back is never sent. */
export async function notify(
  { tx, services, now }: Pick<Member, 'tx' | 'services' | 'now'>,
  { userId, news }: Notice,
): Promise<void> {
  const saved = await tx
    .insert(notifications)
    .values({ userId, news, createdAt: now })
    .returning({ orgId: notifications.orgId, id: notifications.id });
  // A job for each channel, so that retrying one does not repeat the other.
  await services.jobs.send(tx, mailNotification, only(saved));
  await services.jobs.send(tx, pushNotification, only(saved));
}

function isUnread(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), isNull(notifications.readAt));
}

export function countUnread(tx: Transaction, userId: string): Promise<number> {
  return tx.$count(notifications, isUnread(userId));
}

export async function markRead({ tx, actor, now }: Member): Promise<void> {
  await tx.update(notifications).set({ readAt: now }).where(isUnread(actor.id));
}

export function newestNotifications(
  { tx, actor }: Member,
  query: PageQuery,
): Promise<Notification[]> {
  const { id, news, createdAt, readAt, position, userId } = notifications;
  const older = query.after
    ? lt(position, sql`(select position from notifications where id = ${query.after})`)
    : undefined;
  return tx
    .select({ id, news, createdAt, readAt })
    .from(notifications)
    .where(and(eq(userId, actor.id), older))
    .orderBy(desc(position))
    .limit(rowsForPage(query));
}
