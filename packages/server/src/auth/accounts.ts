import { type Language, Refusal } from '@worktime/domain';
import { desc, eq } from 'drizzle-orm';
import { enterScope, type Transaction } from '../platform/database/database.ts';
import type { Services } from '../platform/services.ts';
import { accounts, users } from '../team/tables.ts';
import { verifyPassword } from './passwords.ts';
import { openSession, type Session, sessionUser } from './sessions.ts';

export type Account = typeof accounts.$inferSelect;

export async function findAccount(tx: Transaction, email: string): Promise<Account | undefined> {
  const [account] = await tx.select().from(accounts).where(eq(accounts.email, email));
  return account;
}

/** The account's present membership or, for a leaver, their last. */
export async function membershipOf(
  tx: Transaction,
  accountId: string,
): Promise<(Session['user'] & { language: Language }) | undefined> {
  const [user] = await tx
    .select({ ...sessionUser, language: users.language })
    .from(users)
    .where(eq(users.accountId, accountId))
    .orderBy(desc(users.active), desc(users.deactivatedAt))
    .limit(1);
  return user;
}

export async function signInWithPassword(
  email: string,
  password: string,
  services: Services,
): Promise<Session> {
  const { database, now } = services;
  const account = await database.transaction('sign-in', (tx) => findAccount(tx, email));
  const matches = await verifyPassword(password, account?.passwordHash);
  if (!account || !matches) throw new Refusal('wrong_credentials');
  return database.transaction('sign-in', async (tx) => {
    const user = await membershipOf(tx, account.id);
    if (!user) throw new Refusal('wrong_credentials');
    await tx.execute(enterScope(user));
    return openSession(tx, user, now());
  });
}
