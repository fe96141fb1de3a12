import { describe, expect, it } from 'vitest';
import { MONDAY, work } from '../testing/records.ts';
import { calendar } from '../testing/time.ts';
import { addDays } from '../time/date.ts';
import { weekWarnings } from './warnings.ts';

/** Each item is one day's entries, from Monday on. */
const entriesOf = (days) =>
  days.flatMap((day, index) =>
    day
      .split(' ')
      .filter(Boolean)
      .map((times) => work(addDays(MONDAY, index), times)),
  );
const datesOf = (code, entries, monday = MONDAY) =>
  weekWarnings(entries, monday, calendar)
    .filter((each) => each.code === code)
    .map(({ date }) => date);
const days = (count, times = '07:00-15:00') => Array(count).fill(times);

describe('the break warning', () => {
  it.each([
    ['08:00-14:00', []],
    ['08:00-14:01', [MONDAY]],
    ['08:00-12:00 12:30-16:00', []],
    ['08:00-12:00 12:29-16:00', [MONDAY]],
    ['08:00-10:00 10:15-13:00 13:15-16:00', [MONDAY]],
    ['20:00-04:00', [MONDAY]],
  ])('for %s falls on %j', (day, dates) => {
    expect(datesOf('break', entriesOf([day]))).toEqual(dates);
  });

  it.each([
    [29, [MONDAY]],
    [30, []],
  ])('for %i untimed minutes falls on %j', (breakMinutes, dates) => {
    expect(datesOf('break', [work(MONDAY, '08:00-16:00', { breakMinutes })])).toEqual(dates);
  });
});

describe('the daily rest warning', () => {
  it.each([
    ['A5: 11 hours', ['13:00-21:00', '08:00-12:00'], []],
    ['A5: a minute less', ['13:00-21:00', '07:59-12:00'], [MONDAY]],
    ['B21: a 14-hour day before a day off', ['06:00-20:00'], [MONDAY]],
    ['a 13-hour day', ['06:00-19:00'], []],
    ['B22: a split day', ['07:00-10:00 15:00-18:00', '07:00-15:00'], []],
    ['lunch', ['08:00-12:00 13:00-17:00', '08:00-12:00 13:00-17:00'], []],
    ['a late split day, once', ['07:00-10:00 15:00-22:00', '07:00-15:00'], [MONDAY]],
  ])('judges %s', (_, week, dates) => {
    expect(datesOf('daily_rest', entriesOf(week))).toEqual(dates);
  });
});

describe('the weekly rest warning', () => {
  it.each([
    ['no work', [], []],
    ['B8: seven days', days(7), [MONDAY]],
    ['A7: 22 hours at most', [...days(3), ...days(4, '13:00-15:00')], [MONDAY]],
    ['35 hours', [...days(2), '07:00-20:00', '', ...days(4)], []],
    ['a minute less', [...days(2), '07:00-20:01', '', ...days(4)], [MONDAY]],
    ['B24: 41 hours over Monday', [...days(6, '07:00-14:00'), '', ...days(1)], []],
  ])('judges %s', (_, week, dates) => {
    expect(datesOf('weekly_rest', entriesOf(week))).toEqual(dates);
  });

  it.each([
    ['mostly before', [...days(6), '', ...days(8)], '2027-01-18'],
    ['mostly after', [...days(7), '', ...days(7)], MONDAY],
    ['evenly around', [...days(6), '05:00-06:00', '18:00-20:00', ...days(7)], '2027-01-18'],
  ])('lets a rest %s the turn of the week serve one week only', (_, weeks, warned) => {
    const dates = [MONDAY, '2027-01-18'].flatMap((monday) =>
      datesOf('weekly_rest', entriesOf(weeks), monday),
    );
    expect(dates).toEqual([warned]);
  });
});
