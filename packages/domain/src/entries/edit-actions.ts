import { checkOversight, checkReach, type Context } from '../actions/action.ts';
import { Refusal } from '../actions/refusal.ts';
import { weekStatus } from '../approvals/week.ts';
import type { Notice } from '../notifications/notification.ts';
import { Calendar } from '../time/calendar.ts';
import { byStart, cutToMinute } from '../time/instant.ts';
import { clockedMinutes, untimedMinutes } from './breaks.ts';
import {
  entriesOfSameWeek,
  type EntryAction,
  isInApprovedWeek,
  knownCustomer,
  newEntry,
  saving,
  type TimeState,
} from './changes.ts';
import { differs, entryParts, merge, type Values, valuesOf, withLostEdit } from './conflicts.ts';
import { type Entry, type EntryTimes, isLocked } from './entry.ts';
import { refusalFor, timeFault } from './faults.ts';
import type { EntryInput } from './schemas.ts';

export const createEntry: EntryAction<EntryInput<'entry.create'>> = {
  who: 'employee',
  recordsTime: true,
  decide(state, input, context) {
    const { id, userId = context.actor.id, reason } = input;
    if (state.entries.some((entry) => entry.id === id)) return new Refusal('id_taken');
    const isCorrection = userId !== context.actor.id;
    const refusal = isCorrection && checkCorrection(userId, reason, context);
    if (refusal) return refusal;
    const values = tidyValues(input, { breaks: [], breakMinutes: 0 }, state, context);
    if (values instanceof Refusal) return values;

    const draft = newEntry({ id, userId, start: input.start, ...values }, state, context);
    if (isCorrection) {
      // A manager's addition joins the week as it stands, so an approved week stays approved.
      const status = weekStatus(entriesOfSameWeek(draft.start, state.entries, context));
      Object.assign(draft, { status, corrected: true });
    }
    const entry = checked(draft, state, context);
    if (entry instanceof Refusal) return entry;
    const notices = correctionNotices('entry_corrected', entry, reason, context);
    return { ...saving(entry, state, context), notices };
  },
};

export const updateEntry: EntryAction<EntryInput<'entry.update'>> = {
  who: 'employee',
  decide(state, input, context) {
    const entry = reachableEntry(state, input.id, context);
    if (entry instanceof Refusal) return entry;
    const values = tidyValues(input, entry, state, context);
    if (values instanceof Refusal) return values;
    const refusal = checkChange(entry, input.reason, context);
    if (refusal?.code === 'locked' && context.delivery === 'queued') {
      const changesNothing = !entryParts.some((part) => differs(part, values, entry));
      const kept = changesNothing ? entry : withLostEdit(entry, values, context);
      return { ...saving(kept, state, context), conflict: 'locked' };
    }
    if (refusal) return refusal;

    const {
      entry: merged,
      applied,
      lost,
      notices,
    } = merge(entry, values, input.base ?? {}, context);
    // Giving a held entry's times again, even unchanged, is how a person vouches for them.
    const givesTimes = Object.keys(valuesOf('times', values)).length > 0;
    const vouches = entry.heldReason !== null && givesTimes && !differs('times', values, entry);
    const retimed = applied.includes('times') || vouches;
    const edited = retimed
      ? checked(withNewTimes(merged, entry, state, context), state, context)
      : merged;
    if (edited instanceof Refusal) return edited;

    const corrects = needsReason(entry, context) && (retimed || applied.length > 0);
    if (corrects)
      notices.push(...correctionNotices('entry_corrected', edited, input.reason, context));
    const changes = saving({ ...edited, corrected: entry.corrected || corrects }, state, context);
    return { ...changes, notices, conflict: lost ? 'edit_lost' : undefined };
  },
};

/** The row stays, so that the trail shows who removed what. */
export const removeEntry: EntryAction<EntryInput<'entry.remove'>> = {
  who: 'employee',
  decide(state, { id, reason }, context) {
    const entry = reachableEntry(state, id, context);
    if (entry instanceof Refusal) return entry;
    const refusal = checkChange(entry, reason, context);
    if (refusal) return refusal;
    const notices = correctionNotices('entry_removed', entry, reason, context);
    return { ...saving({ ...entry, removed: true }, state, context), notices };
  },
};

/** A change to someone else's entry, or to a locked one, is a correction and needs a reason. */
export function needsReason(entry: Entry, { actor }: Pick<Context, 'actor'>): boolean {
  return entry.userId !== actor.id || isLocked(entry);
}

function reachableEntry({ entries }: TimeState, id: string, { actor }: Context): Entry | Refusal {
  const entry = entries.find((each) => each.id === id);
  if (!entry) return new Refusal('not_found');
  return checkReach(actor, entry.userId) ?? (entry.removed ? new Refusal('removed') : entry);
}

function checkChange(entry: Entry, reason: string | undefined, context: Context): Refusal | null {
  if (!needsReason(entry, context)) return null;
  const refusal = checkCorrection(entry.userId, reason, context);
  return refusal && isLocked(entry) ? new Refusal('locked', refusal.fields) : refusal;
}

function checkCorrection(
  userId: string,
  reason: string | undefined,
  { actor }: Context,
): Refusal | null {
  const unexplained = reason ? null : new Refusal('reason_required', { reason: 'required' });
  return checkOversight(actor, userId) ?? unexplained;
}

/** The editable values in `input`: times cut to the minute, breaks in step with their total. */
function tidyValues(
  input: Values,
  current: Pick<EntryTimes, 'breaks' | 'breakMinutes'>,
  state: TimeState,
  context: Context,
): Values | Refusal {
  const values: Values = {};
  for (const part of entryParts) Object.assign(values, valuesOf(part, input));
  if (input.start) values.start = cutToMinute(input.start);
  if (input.end) values.end = cutToMinute(input.end);
  if (input.breaks) {
    values.breaks = input.breaks
      .map(({ start, end }) => ({ start: cutToMinute(start), end: end && cutToMinute(end) }))
      .sort(byStart);
    const clocked = clockedMinutes(values.breaks);
    values.breakMinutes = Math.max(
      clocked,
      input.breakMinutes ?? clocked + untimedMinutes(current),
    );
  } else if ((input.breakMinutes ?? Infinity) < clockedMinutes(current.breaks)) {
    // The clocked times cannot be right if they exceed the new total.
    values.breaks = [];
  }
  if (!input.customerId) return values;
  const customerId = knownCustomer(input.customerId, state, context);
  return customerId instanceof Refusal ? customerId : { ...values, customerId };
}

function withNewTimes(entry: Entry, before: Entry, state: TimeState, context: Context): Entry {
  const moved = entry.start !== before.start && !isLocked(entry);
  return {
    ...entry,
    status: entry.status === 'running' && entry.end !== null ? 'draft' : entry.status,
    addedAfterApproval: moved
      ? isInApprovedWeek(entry.start, state.entries, context)
      : entry.addedAfterApproval,
  };
}

/** Times that break a rule are refused while being typed, and held when they come from a queue. */
function checked(entry: Entry, { entries }: TimeState, context: Context): Entry | Refusal {
  if (context.actor.deactivatedAt !== null) {
    const isOwn = entry.userId === context.actor.id;
    return isOwn ? { ...entry, heldReason: 'after_leaving' } : new Refusal('deactivated');
  }
  const fault = timeFault(entry, entries, context.now);
  if (fault && (context.delivery === 'typed' || isLocked(entry))) return refusalFor(fault);
  return { ...entry, heldReason: fault };
}

function correctionNotices(
  kind: 'entry_corrected' | 'entry_removed',
  { id, userId, start }: Entry,
  reason: string | undefined,
  { actor, organisation }: Context,
): Notice[] {
  if (userId === actor.id || !reason) return [];
  const date = Calendar.of(organisation.timezone).dateOf(start);
  return [{ userId, news: { kind, entryId: id, date, by: actor.displayName, reason } }];
}
