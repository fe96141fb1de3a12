import type { ClockTime } from '../time/calendar.ts';
import type { LocalDate } from '../time/date.ts';
import { type Dated, valueOn } from '../time/dated.ts';
import { DAY, HOUR } from '../time/instant.ts';

/** A stretch of the wall clock within one day. */
export type Window = readonly [from: ClockTime, to: ClockTime];

/** Durations are minutes. */
export interface Rules {
  dailyOvertimeAfter: number;
  /** How much daily overtime earns the lower premium. */
  dailyLowerTier: number;
  weeklyOvertimeAfter: number;
  premiumPercent: Record<'daily50' | 'daily100' | 'weekly50' | 'sunday', number>;
  evening: readonly Window[];
  night: readonly Window[];
  breakNeededAfter: number;
  shortestBreak: number;
  dailyRest: number;
  /** The least that daily rest may ever be cut to. A shorter gap does not end a shift. */
  shortestReducedRest: number;
  weeklyRest: number;
}

/** Sections are those of the Working Time Act (työaikalaki 872/2019). */
const act2019: Rules = {
  dailyOvertimeAfter: 8 * HOUR, // 5 and 16 §
  dailyLowerTier: 2 * HOUR, // 20 §
  weeklyOvertimeAfter: 40 * HOUR, // 5 and 16 §
  premiumPercent: { daily50: 50, daily100: 100, weekly50: 50, sunday: 100 }, // 20 §
  // The Act knows no evening. This is a common window in collective agreements.
  evening: [[18 * HOUR, 22 * HOUR]],
  // 8 §
  night: [
    [0, 6 * HOUR],
    [23 * HOUR, DAY],
  ],
  breakNeededAfter: 6 * HOUR, // 24 §
  shortestBreak: 30, // 24 §
  dailyRest: 11 * HOUR, // 25 §
  shortestReducedRest: 5 * HOUR, // 25 §
  weeklyRest: 35 * HOUR, // 27 §
};

const statutoryRules: Dated<Rules> = [{ validFrom: '2020-01-01', value: act2019 }];

export function rulesOn(date: LocalDate): Rules {
  return valueOn(statutoryRules, date) ?? act2019;
}
