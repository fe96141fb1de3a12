import { workedSpans } from '../entries/breaks.ts';
import { isCounted } from '../entries/entry.ts';
import type { Calendar } from '../time/calendar.ts';
import { isWithin, type LocalDate, weekOf } from '../time/date.ts';
import { byStart, DAY, sharedMinutes, type Span, totalMinutes } from '../time/instant.ts';
import type { Countable } from './count.ts';
import { type Rules, rulesOn } from './rules.ts';

export interface Warning {
  code: 'break' | 'daily_rest' | 'weekly_rest';
  /** The day on which the shift began, or the week's Monday. */
  date: LocalDate;
}

/** Work from one daily rest to the next. Lunch and a change of site do not start a new shift. */
interface Shift {
  start: number;
  spans: Span[];
  rested: boolean;
}

/** The statutory limits that one person's week breaks. Pass the weeks on both sides of it too. */
export function weekWarnings(
  entries: readonly Countable[],
  monday: LocalDate,
  calendar: Calendar,
): Warning[] {
  const rules = rulesOn(monday);
  const week = weekOf(monday);
  const work = entries.filter(isCounted).sort(byStart).flatMap(workedSpans);
  const warnings: Warning[] = [];
  // A split day can be two shifts, and still gets each warning once.
  const warn = (code: Warning['code'], date: LocalDate): void => {
    const isKnown = warnings.some((each) => each.code === code && each.date === date);
    if (!isKnown) warnings.push({ code, date });
  };
  for (const shift of shiftsOf(work, rules)) {
    const { date } = calendar.dayAt(shift.start);
    if (!isWithin(date, week)) continue;
    if (lacksBreak(shift, rules)) warn('break', date);
    if (!shift.rested) warn('daily_rest', date);
  }
  const rests = [{ start: -Infinity, end: work[0]?.start ?? Infinity }, ...restsAfter(work)];
  if (!rests.some((rest) => isWeeklyRest(rest, calendar.spanOf(week), rules))) {
    warn('weekly_rest', monday);
  }
  return warnings;
}

/** The rest that follows each span of work. The last one has no end. */
function restsAfter(work: readonly Span[]): Span[] {
  return work.map((span, index) => ({ start: span.end, end: work[index + 1]?.start ?? Infinity }));
}

/** 25 § asks for the daily rest within the 24 hours that follow the start of each shift. */
function shiftsOf(work: readonly Span[], rules: Rules): Shift[] {
  const shifts: Shift[] = [];
  let left = work;
  while (left[0]) {
    const window = { start: left[0].start, end: left[0].start + DAY };
    const rests = restsAfter(left).slice(0, left.filter((span) => span.start < window.end).length);
    const lengths = rests.map((rest) => sharedMinutes(rest, window));
    const full = lengths.findIndex((length) => length >= rules.dailyRest);
    const last = full >= 0 ? full : endOfShortRestedShift(rests, rules);
    shifts.push({ start: window.start, spans: left.slice(0, last + 1), rested: full >= 0 });
    left = left.slice(last + 1);
  }
  return shifts;
}

/** Without a full rest, a shift ends at the first gap that is long enough to be a reduced one. */
function endOfShortRestedShift(rests: readonly Span[], rules: Rules): number {
  const reduced = rests.findIndex((rest) => rest.end - rest.start >= rules.shortestReducedRest);
  return reduced >= 0 ? reduced : rests.length - 1;
}

/** 24 §. A gap between two entries is a break like any other. */
function lacksBreak({ spans }: Shift, rules: Rules): boolean {
  const gaps = restsAfter(spans).slice(0, -1);
  const hasBreak = gaps.some((gap) => gap.end - gap.start >= rules.shortestBreak);
  return totalMinutes(spans) > rules.breakNeededAfter && !hasBreak;
}

/**
 * 27 §. A rest that crosses Monday counts at its full length, for the week that holds most of it.
 * One long enough for two weekly rests serves both weeks, if this one holds half of its own.
 */
function isWeeklyRest(rest: Span, week: Span, { weeklyRest }: Rules): boolean {
  const length = rest.end - rest.start;
  const inside = sharedMinutes(rest, week);
  if (inside >= weeklyRest) return true;
  if (length >= 2 * weeklyRest) return 2 * inside >= weeklyRest;
  const winsTie = 2 * inside === length && rest.start >= week.start;
  return length >= weeklyRest && (2 * inside > length || winsTie);
}
