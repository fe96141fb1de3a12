/** A moment in UTC, always as `2027-01-06T06:00:00.000Z`, so that two of them compare as text. */
export type Instant = string;

/** Minutes since 1970. Working time is counted on these integers. */
export type Minute = number;

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: Minute;
  end: Minute;
}

export const HOUR = 60;
export const DAY = 24 * HOUR;
export const MINUTE_MS = 60_000;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function toMinute(instant: Instant): Minute {
  return Math.floor(Date.parse(instant) / MINUTE_MS);
}

export function fromMinute(minute: Minute): Instant {
  return toInstant(minute * MINUTE_MS);
}

/** Punches drop their seconds, so that out at 10:15 and in at 10:15 do not overlap. */
export function cutToMinute(instant: Instant): Instant {
  return fromMinute(toMinute(instant));
}

export function minutesBetween(start: Instant, end: Instant): number {
  return toMinute(end) - toMinute(start);
}

export function sharedMinutes(a: Span, b: Span): number {
  return Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));
}

export function totalMinutes(spans: readonly Span[]): number {
  return spans.reduce((sum, span) => sum + span.end - span.start, 0);
}

export function byStart(a: { start: Instant }, b: { start: Instant }): number {
  return Number(a.start > b.start) - Number(a.start < b.start);
}
