import * as fc from 'fast-check';
import { Settings } from 'luxon';
import { afterEach, describe, expect, it } from 'vitest';
import { calendar } from '../testing/time.ts';
import { Calendar } from './calendar.ts';
import { monthOf, weekNumberOf, weekOf } from './date.ts';
import { fromMinute, toMinute } from './instant.ts';

const realNow = Settings.now;

afterEach(() => {
  Settings.now = realNow;
  Settings.resetCaches();
});

describe('a calendar', () => {
  it.each([
    ['2027-03-27', 24],
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('makes %s %i hours long', (date, hours) => {
    const { start, end } = calendar.day(date);
    expect(end - start).toBe(hours * 60);
  });

  it('finds 03:30 never in spring and twice in autumn', () => {
    expect(calendar.instantsAt('2027-03-28', 210)).toEqual([]);
    expect(calendar.instantsAt('2027-10-31', 210)).toEqual([
      '2027-10-31T00:30:00.000Z',
      '2027-10-31T01:30:00.000Z',
    ]);
  });

  it.each(['2027-01-06', '2027-07-06'])(
    'takes the first of a repeated time when asked on %s',
    (today) => {
      Settings.now = () => Date.parse(today);
      Settings.resetCaches();
      expect(fromMinute(calendar.minuteAt(calendar.day('2027-10-31'), 210))).toBe(
        '2027-10-31T00:30:00.000Z',
      );
    },
  );

  // The Azores change their clocks at midnight.
  it.each(['Europe/Helsinki', 'Atlantic/Azores', 'Pacific/Auckland'])(
    'reads the clock of %s as Intl does',
    (timeZone) => {
      const zoned = Calendar.of(timeZone);
      const clock = new Intl.DateTimeFormat('sv-SE', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'short',
      });
      const nights = fc.constantFrom('2027-03-27T20:00Z', '2027-10-30T20:00Z', '2027-04-03T10:00Z');
      const agrees = (night, minutes) => {
        const instant = fromMinute(toMinute(night) + minutes);
        const [date, time] = [zoned.dateOf(instant), zoned.clockTimeOf(instant)];
        expect(`${date} ${fromMinute(time).slice(11, 16)}`).toBe(clock.format(new Date(instant)));
        expect(zoned.instantsAt(date, time)).toContain(instant);
      };
      return fc.assert(fc.property(nights, fc.nat(480), agrees), { seed: 1, numRuns: 300 });
    },
  );
});

describe('weeks and months', () => {
  it('C8: put 2 January 2027 in week 53 of 2026', () => {
    expect(weekOf('2027-01-02')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
    expect(weekNumberOf('2027-01-02')).toEqual({ week: 53, year: 2026 });
    expect(weekNumberOf('2027-01-04')).toEqual({ week: 1, year: 2027 });
  });

  it('step from a long month to a leap February', () => {
    expect(monthOf('2028-03-31', -1)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  });
});
