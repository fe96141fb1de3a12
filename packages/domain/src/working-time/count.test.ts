import { describe, expect, it } from 'vitest';
import { contract, MONDAY, week, work } from '../testing/records.ts';
import { calendar, local } from '../testing/time.ts';
import { countHours } from './count.ts';
import { noMinutes, sumMinutes } from './minutes.ts';

const TUESDAY = '2027-01-12';
const count = (entries, contracts = []) => sumMinutes(countHours(entries, contracts, calendar));
const hours = (figures) =>
  Object.fromEntries(Object.entries(figures).map(([kind, value]) => [kind, value * 60]));
const only = (figures) => ({ ...noMinutes(), ...hours(figures) });

describe('a week of general hours', () => {
  it.each([
    ['B2', [10, 10, 10, 10], { worked: 40, regular: 32, daily50: 8 }],
    ['B3', [10, 8, 8, 8, 8, 6], { worked: 48, regular: 40, daily50: 2, weekly50: 6 }],
    ['B5', [7, 7, 7, 7, 7, 7], { worked: 42, regular: 40, weekly50: 2 }],
    [
      'B7',
      [8, 8, 8, 8, 8, 0, 11],
      { worked: 51, regular: 40, daily50: 2, daily100: 1, weekly50: 8, sunday: 11 },
    ],
    ['B8', [8, 8, 8, 8, 8, 8, 8], { worked: 56, regular: 40, weekly50: 16, sunday: 8 }],
    ['B9', [8, 8, 8, 8, 0, 0, 8], { worked: 40, regular: 40, sunday: 8 }],
  ])('%s: classifies days of %j hours', (_, days, expected) => {
    expect(count(week(days))).toEqual(only(expected));
  });

  it('B1: takes an untimed break out of the middle of the day', () => {
    expect(count([work(MONDAY, '07:00-18:30', { breakMinutes: 30 })])).toEqual(
      only({ worked: 11, regular: 8, daily50: 2, daily100: 1, evening: 0.5 }),
    );
  });

  it('takes a clocked break out where it was clocked', () => {
    const breaks = [{ start: local(`${MONDAY} 18:00`), end: local(`${MONDAY} 18:30`) }];
    const entry = work(MONDAY, '12:00-19:00', { breaks, breakMinutes: 30 });
    expect(count([entry])).toEqual(only({ worked: 6.5, regular: 6.5, evening: 0.5 }));
  });

  it('B11: counts a midweek holiday as Sunday work, and keeps the 40 hours', () => {
    expect(count(week([8, 8, 8, 8, 8], '2027-01-04'))).toEqual(
      only({ worked: 40, regular: 40, sunday: 8 }),
    );
  });

  it('leaves out held, running and removed entries', () => {
    const states = [{ heldReason: 'overlap' }, { end: null }, { removed: true }];
    expect(count(states.map((state) => work(MONDAY, '08:00-16:00', state)))).toEqual(noMinutes());
  });
});

describe('a shorter contract', () => {
  it.each([
    ['A1', contract(30, 6), [8], { worked: 8, regular: 6, additional: 2 }],
    ['A2', contract(37.5, 7.5), [8], { worked: 8, regular: 7.5, additional: 0.5 }],
    ['A3', contract(37.5), [8, 8, 8, 8, 8], { worked: 40, regular: 37.5, additional: 2.5 }],
    [
      'B12',
      contract(37.5),
      [7.5, 7.5, 7.5, 7.5, 7.5, 5],
      { worked: 42.5, regular: 37.5, additional: 2.5, weekly50: 2.5 },
    ],
    ['zero hours', contract(0), [9], { worked: 9, additional: 8, daily50: 1 }],
  ])('%s: gives additional work before overtime', (_, agreed, days, expected) => {
    expect(count(week(days), [agreed])).toEqual(only(expected));
  });

  it('C16: applies from its own date', () => {
    const contracts = [contract(40), contract(30, 6, TUESDAY)];
    expect(count(week([8, 8]), contracts)).toEqual(
      only({ worked: 16, regular: 14, additional: 2 }),
    );
  });
});

describe('a threshold', () => {
  it.each([
    ['daily50', [], 8, []],
    ['daily100', [], 10, []],
    ['weekly50', [8, 8, 8, 8, 4], 4, []],
    ['additional', [8, 8, 8, 8], 5.5, [contract(37.5)]],
    ['additional', [], 6, [contract(30, 6)]],
  ])('gives %s only from the minute after %j and %d hours', (kind, before, last, contracts) => {
    const past = (minutes) => count(week([...before, last + minutes / 60]), contracts)[kind];
    expect([past(-1), past(0), past(1)]).toEqual([0, 0, 1]);
  });

  it.each([
    ['17:59-18:00', 0, 0],
    ['18:00-18:01', 1, 0],
    ['21:59-22:00', 1, 0],
    ['22:00-23:00', 0, 0],
    ['23:00-23:01', 0, 1],
    ['05:59-06:00', 0, 1],
    ['06:00-06:01', 0, 0],
  ])('gives %s %i evening and %i night minutes', (times, evening, night) => {
    expect(count([work(MONDAY, times)])).toMatchObject({ evening, night });
  });

  it.each([
    ['a Saturday night', '2027-01-16', '23:00-00:01', 1],
    ['a Sunday night', '2027-01-17', '23:59-01:00', 1],
    ['a holiday on a Sunday, once', '2026-12-06', '08:00-09:00', 60],
    ['Easter Saturday', '2027-03-27', '08:00-09:00', 0],
    ['Midsummer Eve', '2027-06-25', '08:00-09:00', 0],
    ['Christmas Eve', '2027-12-24', '08:00-09:00', 0],
    ["New Year's Eve", '2027-12-31', '08:00-09:00', 0],
  ])('counts the Sunday minutes of %s', (_, date, times, sunday) => {
    expect(count([work(date, times)]).sunday).toBe(sunday);
  });
});

describe('work over midnight', () => {
  it.each([
    ['B14', TUESDAY, '14:00-02:00', { worked: 12, regular: 10, daily50: 2, evening: 4, night: 3 }],
    ['B15', TUESDAY, '20:00-08:00', { worked: 12, regular: 12, evening: 2, night: 7 }],
    ['B18, C1', '2027-03-27', '22:00-06:00', { worked: 7, regular: 7, night: 6, sunday: 5 }],
    ['A9, B19', '2027-10-30', '22:00-06:00', { worked: 9, regular: 9, night: 8, sunday: 7 }],
    ['C1', '2026-10-24', '22:00-06:00', { worked: 9, regular: 9, night: 8, sunday: 7 }],
  ])('%s: counts %s %s by calendar days and real time', (_, date, times, expected) => {
    expect(count([work(date, times)])).toEqual(only(expected));
  });

  it("C5: adds the night's end to the next day's work, in whatever order entries come", () => {
    const entries = [work(TUESDAY, '16:00-21:00'), work(MONDAY, '21:00-05:00')];
    expect(countHours(entries, [], calendar)).toMatchObject([
      { date: MONDAY, minutes: hours({ worked: 3, daily50: 0 }) },
      { date: TUESDAY, minutes: hours({ worked: 5, daily50: 0 }) },
      { date: TUESDAY, minutes: hours({ worked: 5, daily50: 2 }) },
    ]);
  });

  it('C6: gives the same overtime on every run', () => {
    const entries = [work(TUESDAY, '00:20-09:20')];
    expect([1, 2, 3].map(() => count(entries).daily50)).toEqual([60, 60, 60]);
  });

  it('starts a new week at midnight on Monday', () => {
    const entries = [...week([8, 8, 8, 8, 8]), work('2027-01-17', '22:00-06:00')];
    expect(count(entries)).toMatchObject(hours({ regular: 46, weekly50: 2 }));
  });
});
