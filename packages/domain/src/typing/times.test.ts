import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calendar, local } from '../testing/time.ts';
import { fromMinute, minutesBetween, toMinute } from '../time/instant.ts';
import { instantsFrom } from './times.ts';

describe('a clock time typed after a start', () => {
  it.each([
    ['later that day', '2027-01-11 08:00', 16, [8]],
    ['the start itself', '2027-01-11 08:00', 8, [0]],
    ['the next morning', '2027-01-11 22:00', 6, [8]],
    ['midnight', '2027-01-11 22:00', 0, [2]],
    ['skipped the next morning', '2027-03-27 22:00', 3.5, []],
    ['skipped that day', '2027-03-28 01:00', 3.5, []],
    ['passed twice', '2027-10-30 22:00', 3.5, [5.5, 6.5]],
  ])('can be %s', (_, from, hour, hoursLater) => {
    const start = local(from);
    const ends = instantsFrom(start, hour * 60, calendar);
    expect(ends.map((end) => minutesBetween(start, end) / 60)).toEqual(hoursLater);
  });

  it('finds any end within 22 hours again, across both clock changes', () => {
    const days = fc.constantFrom('2027-03-27', '2027-10-30');
    const isFound = (day, offset, length) => {
      const [start, end] = [offset, offset + length].map((minutes) =>
        fromMinute(toMinute(day) + minutes),
      );
      const ends = instantsFrom(start, calendar.clockTimeOf(end), calendar);
      expect(ends).toContain(end);
    };
    return fc.assert(fc.property(days, fc.nat(2880), fc.nat(1320), isFound), {
      seed: 1,
      numRuns: 1000,
    });
  });
});
