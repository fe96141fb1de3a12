import { describe, expect, it } from 'vitest';
import { absence, contract, MONDAY, person, week, work } from '../testing/records.ts';
import { calendar, local } from '../testing/time.ts';
import { weekOf } from '../time/date.ts';
import { hasRecords, personRecord } from './record.ts';
import { timesheetOf } from './timesheet.ts';

const source = (values) => ({
  user: person('worker'),
  entries: [],
  absences: [],
  approvalNotes: [],
  ...values,
});
const recordOf = (values, scope = {}) =>
  personRecord(source(values), { ...weekOf(MONDAY), ...scope }, calendar);

describe("a person's record", () => {
  it('B10: never counts sick leave as work, and does not name it', () => {
    const absences = [absence('2027-01-13', '2027-01-13', { status: 'approved' })];
    const { minutes, away } = recordOf({ entries: week([8, 8, 0, 8, 8, 8]), absences });
    expect(minutes).toMatchObject({ worked: 2400, regular: 2400, weekly50: 0 });
    expect(away).toEqual([
      { from: '2027-01-13', to: '2027-01-13', minutes: 480, selfApproved: false },
    ]);
  });

  it('cuts approved absences to the period, at a fifth of the week for each weekday', () => {
    const absences = [
      absence('2027-01-14', '2027-01-25', { status: 'approved', decidedBy: 'worker' }),
      absence(MONDAY, MONDAY),
    ];
    const user = person('worker', { contracts: [contract(37.5)] });
    expect(recordOf({ user, absences }).away).toEqual([
      { from: '2027-01-14', to: '2027-01-17', minutes: 900, selfApproved: true },
    ]);
  });

  it('C8: starts the year on 1 January, in a week that began the year before', () => {
    const entries = week([8, 8, 8, 8, 8, 8], '2026-12-28');
    expect(recordOf({ entries }, { from: '2027-01-01', to: '2027-12-31' }).minutes).toMatchObject({
      worked: 960,
      regular: 480,
      weekly50: 480,
    });
  });

  it('gives the overtime to the work that came last', () => {
    const entries = [
      work(MONDAY, '07:00-15:00'),
      work(MONDAY, '15:00-17:00', { workType: 'Repair', emergency: true }),
    ];
    expect(recordOf({ entries }, { workType: 'Repair' })).toMatchObject({
      minutes: { worked: 120, daily50: 120 },
      emergencyMinutes: 120,
    });
  });

  it('lists held and running entries outside the totals', () => {
    const states = [{ heldReason: 'overlap' }, { end: null }, { end: null, removed: true }];
    const record = recordOf(
      { entries: states.map((state) => work(MONDAY, '07:00-15:00', state)) },
      { detail: 'entries' },
    );
    expect(record).toMatchObject({
      minutes: { worked: 0 },
      uncountedEntries: 2,
      rows: { length: 2 },
    });
    expect([hasRecords(record), hasRecords(recordOf({}))]).toEqual([true, false]);
  });

  it('cuts rows at midnight', () => {
    const entries = [work(MONDAY, '22:00-06:00', { breakMinutes: 30 })];
    expect(recordOf({ entries }, { detail: 'entries' }).rows).toMatchObject([
      { end: local('2027-01-12 00:00'), breakMinutes: 0, minutes: { worked: 120 } },
      { start: local('2027-01-12 00:00'), breakMinutes: 30, minutes: { worked: 330 } },
    ]);
  });
});

describe('a timesheet', () => {
  it('lists an entry in the week that it starts, and counts its hours on their own days', () => {
    const time = source({ entries: [work('2027-01-17', '22:00-06:00')] });
    const [first, second] = [MONDAY, '2027-01-18'].map((monday) =>
      timesheetOf(time, monday, calendar),
    );
    expect(first).toMatchObject({
      minutes: { worked: 120 },
      entries: [{ minutes: { worked: 480 } }],
    });
    expect(second).toMatchObject({ minutes: { worked: 360 }, entries: [] });
    expect(second.days[0].carriedMinutes).toBe(360);
  });

  it('C1: marks the day on which the clocks change', () => {
    const { days } = timesheetOf(source({}), '2026-10-19', calendar);
    expect(days.filter((day) => day.clocksChange)).toMatchObject([{ date: '2026-10-25' }]);
  });

  it('values requested absences, and not rejected ones', () => {
    const absences = [
      absence(MONDAY, MONDAY, { status: 'rejected' }),
      absence('2027-01-15', '2027-01-19'),
    ];
    const { days } = timesheetOf(source({ absences }), MONDAY, calendar);
    expect(days.map((day) => day.absenceMinutes)).toEqual([0, 0, 0, 0, 480, 0, 0]);
  });
});
