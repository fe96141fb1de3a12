import { describe, expect, it } from 'vitest';
import { holidaysOf } from './holidays.ts';

describe('the holidays', () => {
  it.each([
    [2026, '01-01 01-06 04-03 04-05 04-06 05-01 05-14 05-24 06-20 10-31 12-06 12-25 12-26'],
    [2027, '01-01 01-06 03-26 03-28 03-29 05-01 05-06 05-16 06-26 11-06 12-06 12-25 12-26'],
    [2028, '01-01 01-06 04-14 04-16 04-17 05-01 05-25 06-04 06-24 11-04 12-06 12-25 12-26'],
  ])('of %i are these 13 days, and no eve', (year, days) => {
    expect([...holidaysOf(year).keys()]).toEqual(days.split(' ').map((day) => `${year}-${day}`));
  });

  it('put Easter on its known dates, the earliest, the latest and the exceptions included', () => {
    const known = `1954-04-18 1981-04-19 2000-04-23 2008-03-23 2011-04-24 2016-03-27 2019-04-21
      2020-04-12 2021-04-04 2022-04-17 2023-04-09 2024-03-31 2025-04-20 2029-04-01 2030-04-21
      2031-04-13 2032-03-28 2033-04-17 2034-04-09 2035-03-25 2036-04-13 2037-04-05 2038-04-25
      2039-04-10 2040-04-01 2049-04-18 2076-04-19 2100-03-28 2285-03-22`.split(/\s+/);
    const wrong = known.filter(
      (date) => holidaysOf(Number(date.slice(0, 4))).get(date) !== 'easterSunday',
    );
    expect(wrong).toEqual([]);
  });
});
