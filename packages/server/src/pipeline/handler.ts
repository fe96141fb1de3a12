import {
  type Action,
  type ActionInput,
  type ActionName,
  type Changes,
  checkActor,
  type Context,
  Refusal,
} from '@worktime/domain';
import { sql } from 'drizzle-orm';
import { notify } from '../notifications/store.ts';
import { prepared } from '../platform/database/database.ts';
import { type Member, readMember } from './member.ts';

/** What an action may change: one person's records, or what the whole organisation shares. */
export type Subject = { userId: string } | 'organisation';

/** Joins an action of the domain to the tables that it reads and writes. */
export interface Handler<
  Name extends ActionName = ActionName,
  State = unknown,
  Result extends Changes<unknown> = Changes<unknown>,
> {
  name: Name;
  action: Action<State, ActionInput<Name>, Result>;
  subject(input: ActionInput<Name>, member: Member): Subject | Promise<Subject>;
  /** `subjectId` is the person's id, or the organisation's. */
  load(
    input: ActionInput<Name>,
    member: Member,
    subjectId: string,
    context: Context,
  ): Promise<State>;
  save(changes: Result, member: Member): Promise<unknown>;
  /** The server's copy of what a refused action was about. */
  copy?(state: State, input: ActionInput<Name>, member: Member): unknown;
}

export function handler<Name extends ActionName, State, Result extends Changes<unknown>>(
  definition: Handler<Name, State, Result>,
): Handler<Name, State, Result> {
  return definition;
}

export interface Outcome {
  record: unknown;
  refusal?: Refusal;
}

/** Also tells the audit trigger who is doing what, and why. */
const lockAndSign = prepared((tx) =>
  tx
    .select({
      lock: sql`pg_advisory_xact_lock(hashtextextended(${sql.placeholder('subjectId')}, 0))`,
      audit: sql`set_config('worktime.audit', ${sql.placeholder('audit')}, true)`,
    })
    .from(sql`(select) as nothing`)
    .prepare('lock_and_sign'),
);

export async function takeLock(
  tx: Member['tx'],
  subjectId: string,
  audit: { actorId: string; action: string; reason?: string; at: string },
): Promise<void> {
  await lockAndSign(tx).execute({ subjectId, audit: JSON.stringify(audit) });
}

/** The first half of the one write path: from here to the commit, nobody else changes the subject. */
export async function lockSubject(
  handler: Handler,
  input: ActionInput<ActionName>,
  member: Member,
): Promise<{ member: Member; subjectId: string }> {
  const { tx, actor, organisation, now } = member;
  const subject = await handler.subject(input, member);
  const subjectId = subject === 'organisation' ? organisation.id : subject.userId;
  const reason = 'reason' in input ? input.reason : undefined;
  await takeLock(tx, subjectId, { actorId: actor.id, action: handler.name, reason, at: now });
  if (subject !== 'organisation') return { member, subjectId };
  // The tier or a role may have changed while this waited for the lock.
  return { member: await readMember(tx, member.claims, member.services), subjectId };
}

/** The second half: load, decide, save and notify. A refusal is returned before anything is written. */
export async function perform(
  handler: Handler,
  input: ActionInput<ActionName>,
  { member, subjectId }: { member: Member; subjectId: string },
  context: Context,
): Promise<Outcome> {
  const denied = checkActor(handler.action, context);
  if (denied) return { record: undefined, refusal: denied };
  const state = await handler.load(input, member, subjectId, context);
  const changes = handler.action.decide(state, input, context);
  if (changes instanceof Refusal) {
    const isHidden = changes.code === 'forbidden' || changes.code === 'id_taken';
    return {
      record: isHidden ? undefined : handler.copy?.(state, input, member),
      refusal: changes,
    };
  }
  await handler.save(changes, member);
  for (const notice of changes.notices ?? []) await notify(member, notice);
  return { record: changes.record, refusal: changes.conflict && new Refusal(changes.conflict) };
}
