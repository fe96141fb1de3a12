import { randomUUID } from 'node:crypto';
import { DAY, fromMinute, type Instant, Refusal, toMinute, type User } from '@worktime/domain';
import { and, eq, gte, isNull, type SQL } from 'drizzle-orm';
import { only, type Transaction } from '../platform/database/database.ts';
import type { Services } from '../platform/services.ts';
import { users } from '../team/tables.ts';
import { sessions } from './tables.ts';
import type { RefreshToken } from './tokens.ts';

export const IDLE_DAYS = 30;
export const LIFETIME_DAYS = 180;

/** A user and the device that they are signed in on. */
export interface Session extends RefreshToken {
  user: Pick<User, 'id' | 'orgId' | 'role' | 'active'>;
}

export const sessionUser = {
  id: users.id,
  orgId: users.orgId,
  role: users.role,
  active: users.active,
};

/** Neither signed out nor expired. */
export function isSignedIn(now: Instant): SQL | undefined {
  const daysAgo = (days: number): Instant => fromMinute(toMinute(now) - days * DAY);
  return and(
    isNull(sessions.revokedAt),
    gte(sessions.refreshedAt, daysAgo(IDLE_DAYS)),
    gte(sessions.createdAt, daysAgo(LIFETIME_DAYS)),
  );
}

/** The transaction must be in the user's organisation. */
export async function openSession(
  tx: Transaction,
  user: Session['user'],
  now: Instant,
): Promise<Session> {
  const id = randomUUID();
  await tx
    .insert(sessions)
    .values({ id, userId: user.id, counter: 0, createdAt: now, refreshedAt: now });
  return { user, orgId: user.orgId, sessionId: id, counter: 0 };
}

/**
 * The current token advances the counter. The one just before it gets the current one again, as
 * its reply may have been lost in a cellar. Anything older was copied, and ends the session.
 */
export function rotateSession(token: RefreshToken, services: Services): Promise<Session | Refusal> {
  const now = services.now();
  const itself = eq(sessions.id, token.sessionId);
  return services.database.transaction({ orgId: token.orgId }, async (tx) => {
    const [session] = await tx
      .select()
      .from(sessions)
      .where(and(itself, isSignedIn(now)))
      .for('update');
    if (!session) return new Refusal('signed_out');
    const behind = session.counter - token.counter;
    if (behind !== 0 && behind !== 1) {
      // Returned and not thrown, so that the revocation commits.
      await revokeSession(tx, token.sessionId, now);
      return new Refusal('signed_out');
    }
    const counter = token.counter + 1;
    await tx.update(sessions).set({ counter, refreshedAt: now }).where(itself);
    const user = only(await tx.select(sessionUser).from(users).where(eq(users.id, session.userId)));
    return { ...token, counter, user };
  });
}

export async function revokeSession(tx: Transaction, id: string, now: Instant): Promise<void> {
  await tx.update(sessions).set({ revokedAt: now, pushToken: null }).where(eq(sessions.id, id));
}

export async function revokeSessionsOf(
  tx: Transaction,
  userId: string,
  now: Instant,
): Promise<void> {
  await tx
    .update(sessions)
    .set({ revokedAt: now, pushToken: null })
    .where(and(eq(sessions.userId, userId), isNull(sessions.revokedAt)));
}
