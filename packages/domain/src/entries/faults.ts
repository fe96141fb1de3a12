import { Refusal } from '../actions/refusal.ts';
import {
  byStart,
  DAY,
  type Instant,
  minutesBetween,
  type Span,
  toMinute,
} from '../time/instant.ts';
import { openBreak } from './breaks.ts';
import type { Entry, EntryTimes, TimeFault } from './entry.ts';
import { FORGOTTEN_AFTER } from './timer.ts';

export const LONGEST_ENTRY = DAY;

/** The first rule that the entry's times break, by themselves or among the person's others. */
export function timeFault(entry: Entry, all: readonly Entry[], now: Instant): TimeFault | null {
  const own = ownFault(entry);
  if (own) return own;
  if (hasOtherTimer(entry, all)) return 'second_timer';
  const span = claimedSpan(entry, now);
  const overlaps = rivalsOf(entry, all)
    .map((rival) => claimedSpan(rival, now))
    .some((other) => other.start < span.end && span.start < other.end);
  return overlaps ? 'overlap' : null;
}

export function hasOtherTimer(entry: Entry, all: readonly Entry[]): boolean {
  return entry.end === null && rivalsOf(entry, all).some((rival) => rival.end === null);
}

export function refusalFor(fault: TimeFault): Refusal {
  return new Refusal(fault, { [faultyField[fault]]: 'invalid' });
}

const faultyField: Record<TimeFault, keyof EntryTimes> = {
  overlap: 'start',
  second_timer: 'end',
  not_after_start: 'end',
  too_long: 'end',
  open_break: 'breaks',
  break_misplaced: 'breaks',
  break_too_long: 'breakMinutes',
};

function ownFault(times: EntryTimes): TimeFault | null {
  if (times.end === null) return breaksAreInOrder(times) ? null : 'break_misplaced';
  const length = minutesBetween(times.start, times.end);
  if (length <= 0) return 'not_after_start';
  if (length > LONGEST_ENTRY) return 'too_long';
  if (openBreak(times)) return 'open_break';
  if (!breaksAreInOrder(times)) return 'break_misplaced';
  return times.breakMinutes < length ? null : 'break_too_long';
}

function breaksAreInOrder({ start, end, breaks }: EntryTimes): boolean {
  const inner = [...breaks].sort(byStart).flatMap((each) => [each.start, each.end]);
  const moments = [start, ...inner, end].filter((moment) => moment !== null);
  return moments.every((moment, index) => moment >= (moments[index - 1] ?? moment));
}

function rivalsOf(entry: Entry, all: readonly Entry[]): Entry[] {
  return all.filter((other) => other.id !== entry.id && !other.removed && !other.heldReason);
}

/** A timer claims the time up to now, but a forgotten one does not block the days after it. */
function claimedSpan({ start, end }: EntryTimes, now: Instant): Span {
  const from = toMinute(start);
  if (end !== null) return { start: from, end: toMinute(end) };
  return { start: from, end: Math.max(from, Math.min(toMinute(now), from + FORGOTTEN_AFTER)) };
}
