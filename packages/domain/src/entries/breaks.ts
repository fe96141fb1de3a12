import {
  byStart,
  type Instant,
  minutesBetween,
  type Span,
  toMinute,
  totalMinutes,
} from '../time/instant.ts';
import type { Break, EntryTimes } from './entry.ts';

export function openBreak({ breaks }: Pick<EntryTimes, 'breaks'>): Break | undefined {
  return breaks.find((each) => each.end === null);
}

export function clockedMinutes(breaks: readonly Break[]): number {
  return breaks.reduce(
    (sum, { start, end }) => sum + (end === null ? 0 : Math.max(0, minutesBetween(start, end))),
    0,
  );
}

export function untimedMinutes(times: Pick<EntryTimes, 'breaks' | 'breakMinutes'>): number {
  return times.breakMinutes - clockedMinutes(times.breaks);
}

/**
 * The stretches of an entry that were worked. Break minutes without times come out of the middle,
 * which settles how much of the work was evening, night or Sunday.
 */
export function workedSpans(times: EntryTimes & { end: Instant }): Span[] {
  const spans: Span[] = [];
  let from = toMinute(times.start);
  for (const { start, end } of [...times.breaks].sort(byStart)) {
    spans.push({ start: from, end: toMinute(start) });
    from = toMinute(end ?? times.end);
  }
  spans.push({ start: from, end: toMinute(times.end) });
  return withoutMiddle(spans, untimedMinutes(times)).filter((span) => span.end > span.start);
}

function withoutMiddle(spans: Span[], minutes: number): Span[] {
  if (minutes === 0) return spans;
  let before = Math.floor((totalMinutes(spans) - minutes) / 2);
  let left = minutes;
  return spans.flatMap(({ start, end }) => {
    const cutStart = Math.min(end, start + before);
    const cutEnd = Math.min(end, cutStart + left);
    before -= cutStart - start;
    left -= cutEnd - cutStart;
    if (cutStart === cutEnd) return [{ start, end }];
    return [
      { start, end: cutStart },
      { start: cutEnd, end },
    ];
  });
}
