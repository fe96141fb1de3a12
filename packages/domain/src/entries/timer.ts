import { byStart, HOUR, type Instant, minutesBetween, totalMinutes } from '../time/instant.ts';
import { workedSpans } from './breaks.ts';
import type { Entry } from './entry.ts';

/** A timer this old raises a reminder, and is from then on taken to be forgotten. */
export const FORGOTTEN_AFTER = 16 * HOUR;

export function isRunning(entry: Entry): boolean {
  return entry.end === null && !entry.removed;
}

export function isForgotten(entry: Entry, now: Instant): boolean {
  return isRunning(entry) && minutesBetween(entry.start, now) >= FORGOTTEN_AFTER;
}

/** The timer that the big button controls. A forgotten one never keeps today from starting. */
export function currentTimer(entries: readonly Entry[], now: Instant): Entry | undefined {
  const timers = entries.filter((entry) => isRunning(entry) && !isForgotten(entry, now));
  return timers.find((timer) => timer.heldReason === null) ?? timers.sort(byStart).at(-1);
}

export function needsAttention(entry: Entry, now: Instant): boolean {
  return !entry.removed && (entry.heldReason !== null || isForgotten(entry, now));
}

export function workedSoFar(timer: Entry, now: Instant): number {
  return totalMinutes(workedSpans({ ...timer, end: now }));
}
