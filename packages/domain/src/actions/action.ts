import type { Notice } from '../notifications/notification.ts';
import type { Organisation } from '../team/organisation.ts';
import { hasRole, type Role, type User } from '../team/user.ts';
import type { Instant } from '../time/instant.ts';
import { Refusal, type RefusalCode } from './refusal.ts';

export type Actor = Pick<User, 'id' | 'role' | 'displayName' | 'deactivatedAt'>;

/** Who acts, when, and how the action arrived. */
export interface Context {
  actor: Actor;
  organisation: Organisation;
  /** Typed input is refused when it breaks a rule. Queued time was already worked, so it is held. */
  delivery: 'typed' | 'queued';
  /** When it was done, by the device's clock. Punches use this as it is. */
  at: Instant;
  /** The same moment with the device's clock error taken out. Conflicts are settled on this. */
  madeAt: Instant;
  clockIsWrong: boolean;
  now: Instant;
}

export interface Access {
  /** The lowest role that may do it. */
  who: Role;
  tier?: 'full';
}

/** What an action leaves behind. A feature adds to this whatever else its store must save. */
export interface Changes<Stored> {
  record: Stored;
  /** Set when the action did not get its way, although something of it is kept. */
  conflict?: RefusalCode;
  notices?: Notice[];
}

export interface Action<State, Input, Result> extends Access {
  /** Records time, so a deactivated user's device may still deliver it. */
  recordsTime?: true;
  decide(state: State, input: Input, context: Context): Result | Refusal;
}

export function checkAccess(
  access: Access,
  { actor, organisation }: Pick<Context, 'actor' | 'organisation'>,
): Refusal | null {
  if (!hasRole(actor, access.who)) return new Refusal('forbidden');
  if (access.tier && access.tier !== organisation.tier) return new Refusal('full_tier_only');
  return null;
}

/** Whether the actor may attempt the action at all, whatever its input. */
export function checkActor(
  action: Access & { recordsTime?: true },
  context: Context,
): Refusal | null {
  const { deactivatedAt } = context.actor;
  const inTime = deactivatedAt === null || (action.recordsTime && context.madeAt < deactivatedAt);
  return inTime ? checkAccess(action, context) : new Refusal('deactivated');
}

/** Employees reach their own records only; managers reach everyone's. */
export function checkReach(actor: Actor, userId: string): Refusal | null {
  return userId === actor.id || hasRole(actor, 'manager') ? null : new Refusal('forbidden');
}

/** Nobody approves, corrects or prices their own work, except the owner, who has no one above. */
export function checkOversight(actor: Actor, userId: string): Refusal | null {
  if (!hasRole(actor, 'manager')) return new Refusal('forbidden');
  return userId === actor.id && actor.role !== 'owner' ? new Refusal('own_record') : null;
}
