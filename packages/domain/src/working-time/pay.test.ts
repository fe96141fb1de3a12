import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MONDAY, since, week, work } from '../testing/records.ts';
import { calendar } from '../testing/time.ts';
import { countHours } from './count.ts';
import { amountCents, statutoryPay } from './pay.ts';

const piecesOf = (entries) => countHours(entries, [], calendar);
const payAt = (cents, pieces) => statutoryPay(pieces, [since('2020-01-01', cents)]);
const euros = ({ lines, totalCents }) => ({
  ...Object.fromEntries(lines.map(({ kind, cents }) => [kind, cents / 100])),
  total: totalCents / 100,
});

describe('statutory pay', () => {
  it('B1: pays 260 for 11 hours at 20', () => {
    const pieces = piecesOf([work(MONDAY, '07:00-18:30', { breakMinutes: 30 })]);
    expect(euros(payAt(2000, pieces))).toEqual({
      base: 220,
      daily50: 20,
      daily100: 20,
      total: 260,
    });
  });

  it('B7: adds each premium of a Sunday from the plain wage', () => {
    const sunday = piecesOf(week([8, 8, 8, 8, 8, 0, 11])).slice(-1);
    expect(euros(payAt(2000, sunday))).toEqual({
      base: 220,
      daily50: 20,
      daily100: 20,
      weekly50: 80,
      sunday: 220,
      total: 560,
    });
  });

  it('A13: pays 220 for 3 daily and 4 weekly overtime hours at 20', () => {
    const pay = euros(payAt(2000, piecesOf(week([11, 8, 8, 8, 8, 4]))));
    expect(pay).toEqual({
      base: 40 * 20 + 140,
      daily50: 20,
      daily100: 20,
      weekly50: 40,
      total: 40 * 20 + 220,
    });
  });

  it('A14: pays 135 for 6 overtime hours and a premium of 120 for a Sunday at 15', () => {
    const pay = euros(payAt(1500, piecesOf(week([10, 10, 10, 0, 0, 0, 8]))));
    expect(pay).toEqual({ base: 38 * 15, daily50: 45, sunday: 120, total: 32 * 15 + 135 + 120 });
  });

  it('C10: rounds a line once, not each entry', () => {
    const pieces = piecesOf([work(MONDAY, '08:00-08:15'), work(MONDAY, '09:00-09:15')]);
    expect(payAt(5490, pieces).totalCents).toBe(2745);
  });

  it('C16: leaves December at its own wage, and changes wage at midnight', () => {
    const wages = [since('2026-12-31', 5800), since('2027-01-01', 6200)];
    const pieces = piecesOf([work('2026-12-30', '08:00-16:00'), work('2026-12-31', '22:00-01:00')]);
    expect(statutoryPay(pieces, wages).lines).toMatchObject([
      { kind: 'base', minutes: 600, cents: 58_000 },
      { kind: 'base', minutes: 60, cents: 6200 },
      { kind: 'sunday', minutes: 60, cents: 6200 },
    ]);
  });

  it("C17: pays the same after edits of a Sunday entry's note", () => {
    const totals = ['', 'a', 'b'].map(
      (note) => payAt(2000, piecesOf([work('2027-01-17', '08:00-12:00', { note })])).totalCents,
    );
    expect(totals).toEqual([16_000, 16_000, 16_000]);
  });

  it('is missing without a wage, not zero', () => {
    expect(statutoryPay(piecesOf(week([8])), [])).toBeNull();
  });
});

describe('an amount', () => {
  it.each([
    ['C9', 50, 6200, 100, 5167],
    ['from minutes, not shown hours', 440, 5000, 100, 36_667],
    ['half a cent up', 60, 2015, 50, 1008],
    ['under half a cent down', 1, 29, 100, 0],
    ['ten years at the highest wage', 5_260_350, 99_999_999, 100, 8_767_249_912_328],
  ])('is rounded exactly: %s', (_, minutes, wage, percent, cents) => {
    expect(amountCents(minutes, wage, percent)).toBe(cents);
  });

  it('is never more than half a cent off', () => {
    const isClose = (minutes, wage, percent) => {
      const error = amountCents(minutes, wage, percent) * 6000 - minutes * wage * percent;
      expect(error).toBeGreaterThan(-3000);
      expect(error).toBeLessThanOrEqual(3000);
    };
    return fc.assert(
      fc.property(fc.nat(20_000), fc.nat(20_000), fc.constantFrom(50, 100), isClose),
      {
        seed: 1,
      },
    );
  });
});
