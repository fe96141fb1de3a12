import { parseClockTime, parseDate, parseHours, parseHundredths } from '@worktime/domain';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatsFor } from './formats.ts';

const formats = ['fi', 'en'].map((language) => formatsFor(language, 'Europe/Helsinki'));

describe('a format', () => {
  it.each([
    ['hours', 480, '8,0\u00A0h', '8.0\u00A0h'],
    ['decimalHours', 440, '7,33', '7.33'],
    ['exactHours', 50, '0:50', '0:50'],
    ['exactHours', 9605, '160:05', '160:05'],
    ['money', 123_450, '1\u00A0234,50\u00A0€', '€1,234.50'],
    ['typedMoney', 123_450, '1234,50', '1234.50'],
    ['time', '2027-07-06T04:30:00.000Z', '07:30', '07:30'],
    ['date', '2027-01-06', '6.1.2027', '6 Jan 2027'],
    ['day', '2027-01-06', 'ke 6.1.', 'Wed 6 Jan'],
    ['timestamp', '2026-12-31T22:30:00.000Z', '1.1.2027 00:30', '1 Jan 2027 00:30'],
    ['period', { from: '2027-01-11', to: '2027-01-17' }, '11.1.–17.1.2027', '11 Jan–17 Jan 2027'],
    [
      'period',
      { from: '2026-12-28', to: '2027-01-03' },
      '28.12.2026–3.1.2027',
      '28 Dec 2026–3 Jan 2027',
    ],
  ])('%s writes %j as %s and %s', (name, value, fi, en) => {
    expect(formats.map((format) => format[name](value))).toEqual([fi, en]);
  });

  it('that fills a field reads back unchanged', () => {
    const readsBack = (format, cents, minutes, date) => {
      expect(parseHundredths(format.typedMoney(cents))).toBe(cents);
      expect(parseHours(format.hours(minutes))).toBe(minutes);
      expect(parseClockTime(format.clock(minutes % 1440))).toBe(minutes % 1440);
      expect(parseDate(format.typedDate(date), '2027-01-06')).toBe(date);
    };
    const dates = fc
      .nat(9999)
      .map((days) => new Date(Date.UTC(2020, 0, days)).toISOString().slice(0, 10));
    return fc.assert(
      fc.property(
        fc.constantFrom(...formats),
        fc.nat(99_999_999),
        fc.nat(10_080),
        dates,
        readsBack,
      ),
      { seed: 1 },
    );
  });
});
