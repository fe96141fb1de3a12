import {
  type ActionInput,
  type ActionName,
  type Instant,
  queuedContext,
  type QueuedType,
  Refusal,
  type SyncResult,
} from '@worktime/domain';
import { actionEnvelope, actionInputs, fields, validate } from '@worktime/domain/schemas';
import { absenceHandlers } from '../absences/handlers.ts';
import { approvalHandlers } from '../approvals/handlers.ts';
import type { Claims } from '../auth/tokens.ts';
import { entryHandlers } from '../entries/handlers.ts';
import { type Handler, lockSubject, perform, takeLock } from '../pipeline/handler.ts';
import { asMember, type Member } from '../pipeline/member.ts';
import { sqlState } from '../platform/database/database.ts';
import type { Services } from '../platform/services.ts';
import { teamHandlers } from '../team/handlers.ts';
import { once } from './receipts.ts';

const queueable: Record<QueuedType, Handler> = {
  'entry.clockIn': entryHandlers.clockIn,
  'entry.clockOut': entryHandlers.clockOut,
  'entry.startBreak': entryHandlers.startBreak,
  'entry.endBreak': entryHandlers.endBreak,
  'entry.locate': entryHandlers.locate,
  'entry.create': entryHandlers.create,
  'entry.update': entryHandlers.update,
  'entry.remove': entryHandlers.remove,
  'week.submit': approvalHandlers.submit,
  'absence.request': absenceHandlers.request,
  'absence.withdraw': absenceHandlers.withdraw,
  'profile.update': teamHandlers.updateProfile,
};

const handlers = new Map(Object.entries(queueable));

const identified = fields.input.merge({ clientId: fields.id });

/** PostgreSQL's classes for bad data and broken constraints, which no retry would cure. */
const PERMANENT = /^2[23]/;

export interface Batch {
  claims: Claims;
  sentAt: Instant;
  receivedAt: Instant;
}

/**
 * Applies one action from a queue, whole and once. What can never succeed is answered as a
 * conflict, so that the queue moves on. A passing failure is thrown, and the device tries again.
 */
export async function deliver(
  sent: unknown,
  batch: Batch,
  services: Services,
): Promise<SyncResult> {
  const named = validate(identified, sent);
  if (named instanceof Refusal) return { clientId: clientIdOf(sent), ...conflict(named) };
  const action = sent as object;
  const { clientId } = named;
  const answer = (result: Omit<SyncResult, 'clientId'>): SyncResult => ({
    clientId: clientIdOf(sent),
    ...result,
  });
  const refuse = (refusal: Refusal): Promise<SyncResult> =>
    asMember(batch.claims, services, async (member) => {
      await takeLock(member.tx, member.actor.id, {
        actorId: member.actor.id,
        action: 'refused',
        at: member.now,
      });
      return once(member, clientId, action, () => Promise.resolve(answer(conflict(refusal))));
    });

  const parsed = parse(action);
  if (parsed instanceof Refusal) return refuse(parsed);
  const { handler, input, at } = parsed;
  const apply = async (signedIn: Member): Promise<SyncResult> => {
    const locked = await lockSubject(handler, input, signedIn);
    return once(locked.member, clientId, action, async () => {
      const context = queuedContext(locked.member, {
        at,
        sentAt: batch.sentAt,
        now: batch.receivedAt,
      });
      const { record, refusal } = await perform(handler, input, locked, context);
      return answer({ ...(refusal ? conflict(refusal) : { status: 'stored' }), record });
    });
  };
  try {
    return await asMember(batch.claims, services, apply);
  } catch (error) {
    if (error instanceof Refusal && error.code !== 'signed_out') return refuse(error);
    if (!PERMANENT.test(sqlState(error) ?? '')) throw error;
    services.log.warn({ err: error, action: handler.name }, 'The database refused a queued action');
    return refuse(new Refusal('invalid'));
  }
}

function parse(
  action: object,
): { handler: Handler; input: ActionInput<ActionName>; at: Instant } | Refusal {
  const envelope = validate(actionEnvelope, action);
  if (envelope instanceof Refusal) return envelope;
  const handler = handlers.get(envelope.type);
  if (!handler) return new Refusal('invalid', { type: 'invalid' });
  const input = validate(actionInputs[handler.name], envelope.data);
  return input instanceof Refusal ? input : { handler, input, at: envelope.at };
}

function conflict({ code, fields: faults }: Refusal): Omit<SyncResult, 'clientId'> {
  return { status: 'conflict', code, fields: faults };
}

/** The id as the device wrote it, by which it finds the answer. */
function clientIdOf(sent: unknown): string | null {
  const has = typeof sent === 'object' && sent !== null && 'clientId' in sent;
  return has && typeof sent.clientId === 'string' ? sent.clientId : null;
}
