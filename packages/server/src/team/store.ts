import {
  checkReach,
  hasRole,
  orThrow,
  Refusal,
  type Team,
  type User,
  type WorkType,
} from '@worktime/domain';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Member } from '../pipeline/member.ts';
import { recordColumns } from '../platform/database/columns.ts';
import { prepared, type Transaction } from '../platform/database/database.ts';
import { sortedBy } from '../platform/http/page.ts';
import { openInvites } from './invites.ts';
import { users, workTypes } from './tables.ts';

const { accountId: _account, ...userColumns } = getTableColumns(users);

const selectUser = prepared((tx) =>
  tx
    .select(userColumns)
    .from(users)
    .where(eq(users.id, sql.placeholder('id')))
    .prepare('user'),
);

export async function readUser(tx: Transaction, id: string): Promise<User> {
  const [user] = await selectUser(tx).execute({ id });
  if (!user) throw new Refusal('not_found');
  return user;
}

/** The user that a request names, or else its maker. Another firm's is not found, whoever asks. */
export async function reachableUser({ tx, actor }: Member, id = actor.id): Promise<User> {
  const user = await readUser(tx, id);
  orThrow(checkReach(actor, id));
  return user;
}

/** Whose records a query is for. Only a manager who names nobody gets everyone's, as `undefined`. */
export async function askedPerson(
  member: Member,
  userId: string | undefined,
): Promise<string | undefined> {
  if (userId) return (await reachableUser(member, userId)).id;
  return hasRole(member.actor, 'manager') ? undefined : member.actor.id;
}

/** The subject of an action that may name a person, and is otherwise its maker's own. */
export async function namedPerson(
  { userId }: { userId?: string },
  member: Member,
): Promise<{ userId: string }> {
  return { userId: userId ? (await reachableUser(member, userId)).id : member.actor.id };
}

export async function listUsers(tx: Transaction): Promise<User[]> {
  return sortedBy('displayName', await tx.select(userColumns).from(users).orderBy(users.id));
}

export async function readTeam({ tx, now }: Member): Promise<Team> {
  return { users: await listUsers(tx), invites: await openInvites(tx, now) };
}

export async function listWorkTypes(tx: Transaction): Promise<WorkType[]> {
  return sortedBy('name', await tx.select(recordColumns(workTypes)).from(workTypes));
}
