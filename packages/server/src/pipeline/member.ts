import { type Instant, type Language, type Membership, Refusal } from '@worktime/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { sessions } from '../auth/tables.ts';
import type { Claims } from '../auth/tokens.ts';
import { prepared, type Transaction } from '../platform/database/database.ts';
import type { Services } from '../platform/services.ts';
import { organisations, users } from '../team/tables.ts';

/** A signed-in user inside a transaction on their organisation. */
export interface Member extends Membership {
  language: Language;
  claims: Claims;
  tx: Transaction;
  services: Services;
  now: Instant;
}

const selectMember = prepared((tx) =>
  tx
    .select({
      actor: {
        id: users.id,
        role: users.role,
        displayName: users.displayName,
        deactivatedAt: users.deactivatedAt,
      },
      language: users.language,
      organisation: organisations,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(organisations, eq(organisations.id, users.orgId))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), isNull(sessions.revokedAt)))
    .prepare('member'),
);

/** Role, tier and sign-out are read on every request, so a change to them takes effect at once. */
export async function readMember(
  tx: Transaction,
  claims: Claims,
  services: Services,
): Promise<Member> {
  const [found] = await selectMember(tx).execute({ sessionId: claims.sessionId });
  if (!found) throw new Refusal('signed_out');
  return { ...found, claims, tx, services, now: services.now() };
}

export function asMember<Result>(
  claims: Claims,
  services: Services,
  work: (member: Member) => Promise<Result>,
  options?: { snapshot: true },
): Promise<Result> {
  return services.database.transaction(
    { orgId: claims.orgId },
    async (tx) => work(await readMember(tx, claims, services)),
    options,
  );
}
