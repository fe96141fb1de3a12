import type { Context } from '../actions/action.ts';
import { Refusal } from '../actions/refusal.ts';
import { cutToMinute } from '../time/instant.ts';
import { clockedMinutes, openBreak, untimedMinutes } from './breaks.ts';
import {
  type EntryAction,
  type EntryChanges,
  knownCustomer,
  newEntry,
  saving,
  type TimeState,
} from './changes.ts';
import { differs, merge, type Values, withLostEdit } from './conflicts.ts';
import {
  type Break,
  type Entry,
  type HeldReason,
  isLocked,
  type Position,
  type PunchPosition,
} from './entry.ts';
import { hasOtherTimer, timeFault } from './faults.ts';
import type { EntryInput } from './schemas.ts';

// A punch tells what has already happened, so a broken rule holds the entry and refuses nothing.

export const clockIn: EntryAction<EntryInput<'entry.clockIn'>> = {
  who: 'employee',
  recordsTime: true,
  decide(state, { id, workType = null, customerId: named = null, position }, context) {
    if (state.entries.some((entry) => entry.id === id)) return new Refusal('id_taken');
    const customerId = knownCustomer(named, state, context);
    if (customerId instanceof Refusal) return customerId;
    const start = cutToMinute(context.at);
    const entry = newEntry(
      { id, userId: context.actor.id, start, workType, customerId },
      state,
      context,
    );
    entry.noLocation = context.organisation.requireLocation && !position;
    entry.wrongClock = context.clockIsWrong;
    entry.heldReason = holdAfterPunch(entry, state, context);
    return { ...saving(entry, state, context), position: keptPosition('in', position, context) };
  },
};

export const clockOut: EntryAction<EntryInput<'entry.clockOut'>> = {
  who: 'employee',
  recordsTime: true,
  decide(state, { id, breakMinutes, position, forgotten }, context) {
    const entry = ownEntry(state, id, context);
    if (entry instanceof Refusal) return entry;
    // Someone has already given the real end that this clock-out asks for.
    if (forgotten && entry.end !== null) return { record: entry, entries: [] };
    const end = cutToMinute(context.at);
    const values = {
      end,
      breaks: entry.breaks.filter((each) => each.end !== null || each.start !== end),
      breakMinutes: Math.max(breakMinutes ?? entry.breakMinutes, clockedMinutes(entry.breaks)),
    };
    const stopped: Entry = forgotten ? { ...entry, heldReason: 'forgotten' } : entry;
    // Against an end that is only a placeholder there is no race to lose.
    const replacesForgotten = !forgotten && entry.heldReason === 'forgotten';
    const changes = replacesForgotten
      ? punch({ ...entry, heldReason: null }, values, {}, state, context)
      : punch(stopped, values, { end: null }, state, context);
    return { ...changes, position: keptPosition('out', position, context) };
  },
};

export const startBreak: EntryAction<EntryInput<'entry.startBreak'>> = {
  who: 'employee',
  recordsTime: true,
  decide(state, { id }, context) {
    const entry = ownEntry(state, id, context);
    if (entry instanceof Refusal) return entry;
    if (openBreak(entry)) return { record: entry, entries: [] };
    const breaks = [...entry.breaks, { start: cutToMinute(context.at), end: null }];
    return punchBreaks(entry, breaks, state, context);
  },
};

export const endBreak: EntryAction<EntryInput<'entry.endBreak'>> = {
  who: 'employee',
  recordsTime: true,
  decide(state, { id }, context) {
    const entry = ownEntry(state, id, context);
    if (entry instanceof Refusal) return entry;
    const open = openBreak(entry);
    if (!open) return { record: entry, entries: [] };
    const ended = { start: open.start, end: cutToMinute(context.at) };
    const others = entry.breaks.filter((each) => each !== open);
    return punchBreaks(
      entry,
      ended.start === ended.end ? others : [...others, ended],
      state,
      context,
    );
  },
};

/** A punch never waits for a position; one that comes a moment later is attached with this. */
export const locate: EntryAction<EntryInput<'entry.locate'>> = {
  who: 'employee',
  recordsTime: true,
  decide(state, input, context) {
    const entry = ownEntry(state, input.id, context);
    if (entry instanceof Refusal) return entry;
    const position = keptPosition(input.punch, input.position, context);
    const clearsFlag = input.punch === 'in' && entry.noLocation && !isLocked(entry);
    if (!clearsFlag) return { record: entry, entries: [], position };
    return { ...saving({ ...entry, noLocation: false }, state, context), position };
  },
};

function ownEntry({ entries }: TimeState, id: string, { actor }: Context): Entry | Refusal {
  const entry = entries.find((each) => each.id === id);
  if (!entry) return new Refusal('not_found');
  if (entry.userId !== actor.id) return new Refusal('forbidden');
  return entry.removed ? new Refusal('removed') : entry;
}

function punchBreaks(
  entry: Entry,
  breaks: Break[],
  state: TimeState,
  context: Context,
): EntryChanges {
  const clocked = clockedMinutes(breaks);
  // Minutes typed for an entry that has since been closed stand for this same break.
  const breakMinutes =
    entry.end === null ? clocked + untimedMinutes(entry) : Math.max(clocked, entry.breakMinutes);
  const changes = punch(entry, { breaks, breakMinutes }, {}, state, context);
  // A late break must not stand in for whoever closed the entry, when a clock-out races them.
  if (entry.end !== null) changes.record.lastEdits = entry.lastEdits;
  return changes;
}

function punch(
  entry: Entry,
  values: Values,
  base: Values,
  state: TimeState,
  context: Context,
): EntryChanges {
  if (isLocked(entry)) {
    if (!differs('times', values, entry)) return { record: entry, entries: [] };
    return { ...saving(withLostEdit(entry, values, context), state, context), conflict: 'locked' };
  }
  const { entry: merged, lost, notices } = merge(entry, values, base, context);
  if (lost) return { ...saving(merged, state, context), conflict: 'edit_lost' };
  const punched: Entry = {
    ...merged,
    status: merged.status === 'running' && merged.end !== null ? 'draft' : merged.status,
    wrongClock: merged.wrongClock || context.clockIsWrong,
    heldReason: holdAfterPunch(merged, state, context),
  };
  return { ...saving(punched, state, context), notices };
}

function holdAfterPunch(entry: Entry, { entries }: TimeState, context: Context): HeldReason | null {
  if (context.actor.deactivatedAt !== null) return 'after_leaving';
  // Only a person's answer lifts these two.
  if (entry.heldReason === 'forgotten' || entry.heldReason === 'after_leaving') {
    return entry.heldReason;
  }
  if (entry.end !== null) return timeFault(entry, entries, context.now);
  return hasOtherTimer(entry, entries) ? 'second_timer' : entry.heldReason;
}

/** Coordinates are kept only while the organisation requires them. */
function keptPosition(
  which: PunchPosition['punch'],
  position: Position | null | undefined,
  { organisation }: Context,
): PunchPosition | undefined {
  return position && organisation.requireLocation ? { ...position, punch: which } : undefined;
}
