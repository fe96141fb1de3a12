import { describe, expect, it } from 'vitest';
import { since } from '../testing/records.ts';
import { valueOn, withValueFrom } from './dated.ts';

const steps = [since('2027-01-01', 1), since('2027-03-01', 3)];

describe('a dated value', () => {
  it.each([
    ['2020-01-01', 1],
    ['2027-02-28', 1],
    ['2027-03-01', 3],
  ])('on %s is %i', (date, value) => {
    expect(valueOn(steps, date)).toBe(value);
  });

  it('is missing when none was ever set', () => {
    expect(valueOn([], '2027-01-01')).toBeUndefined();
  });

  it.each([
    ['2026-01-01', [9, 1, 3]],
    ['2027-02-01', [1, 9, 3]],
    ['2027-03-01', [1, 9]],
  ])('set from %s gives the steps %j', (date, values) => {
    expect(withValueFrom(steps, date, 9).map(({ value }) => value)).toEqual(values);
  });
});
