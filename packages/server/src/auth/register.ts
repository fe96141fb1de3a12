import { randomUUID } from 'node:crypto';
import {
  type AuthInput,
  DEFAULT_TIMEZONE,
  type Instant,
  Refusal,
  type Role,
} from '@worktime/domain';
import { wordsFor } from '@worktime/language';
import { eq } from 'drizzle-orm';
import { takeLock } from '../pipeline/handler.ts';
import {
  enterScope,
  only,
  sqlState,
  type Transaction,
  UNIQUE_VIOLATION,
} from '../platform/database/database.ts';
import type { Services } from '../platform/services.ts';
import { findInvite, isOpen } from '../team/invites.ts';
import { accounts, invites, organisations, users, workTypes } from '../team/tables.ts';
import { findAccount } from './accounts.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { openSession, type Session, sessionUser } from './sessions.ts';

type Registration = AuthInput<'register'>;

const emailTaken = (): Refusal => new Refusal('email_taken', { email: 'invalid' });

/** Makes an account, or takes a leaver's old one, and gives it a new firm or a place in one. */
export async function register(input: Registration, services: Services): Promise<Session> {
  const { email, password, displayName, language } = input;
  const now = services.now();
  const known = await services.database.transaction('sign-in', (tx) => findAccount(tx, email));
  if (known && !(await verifyPassword(password, known.passwordHash))) throw emailTaken();
  const account = known ?? { id: randomUUID(), email, passwordHash: await hashPassword(password) };

  try {
    return await services.database.transaction('sign-in', async (tx) => {
      if (!known) await tx.insert(accounts).values(account);
      const id = randomUUID();
      const role = input.organisation
        ? await foundOrganisation(tx, input.organisation, { id, language, now })
        : await acceptInvite(tx, input.inviteCode ?? '', { id, now });
      const member = { displayName, language, role, active: true, deactivatedAt: null };
      // Someone who returns to the same firm gets their old records back.
      const saved = await tx
        .insert(users)
        .values({ ...member, id, accountId: account.id, email, wages: [], contracts: [] })
        .onConflictDoUpdate({
          target: [users.orgId, users.accountId],
          set: member,
          setWhere: eq(users.active, false),
        })
        .returning(sessionUser);
      if (saved.length === 0) throw emailTaken();
      return openSession(tx, only(saved), now);
    });
  } catch (error) {
    // The address was registered a moment ago, or its account is active in another firm.
    throw sqlState(error) === UNIQUE_VIOLATION ? emailTaken() : error;
  }
}

async function foundOrganisation(
  tx: Transaction,
  details: NonNullable<Registration['organisation']>,
  owner: { id: string; language: Registration['language']; now: Instant },
): Promise<Role> {
  const orgId = randomUUID();
  await enterOrganisation(tx, orgId, owner);
  await tx.insert(organisations).values({
    ...details,
    id: orgId,
    timezone: DEFAULT_TIMEZONE,
    requireLocation: false,
    locationPurpose: '',
    createdAt: owner.now,
  });
  const { t } = wordsFor(owner.language, DEFAULT_TIMEZONE);
  const names = t(`industry.${details.industry}.workTypes`).split(', ');
  await tx
    .insert(workTypes)
    .values(names.map((name) => ({ id: randomUUID(), name, archived: false })));
  return 'owner';
}

/** The invite's seat passes to the new member, so the count of seats does not change. */
async function acceptInvite(
  tx: Transaction,
  code: string,
  user: { id: string; now: Instant },
): Promise<Role> {
  const invite = await findInvite(tx, code, user.now);
  await enterOrganisation(tx, invite.orgId, user);
  const [spent] = await tx
    .delete(invites)
    .where(isOpen(user.now, eq(invites.id, invite.id)))
    .returning();
  if (!spent) throw new Refusal('invite_invalid', { inviteCode: 'invalid' });
  return spent.role;
}

async function enterOrganisation(
  tx: Transaction,
  orgId: string,
  user: { id: string; now: Instant },
): Promise<void> {
  await tx.execute(enterScope({ orgId }));
  await takeLock(tx, orgId, { actorId: user.id, action: 'auth.register', at: user.now });
}
