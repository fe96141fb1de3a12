import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../time/date.ts';
import { parseClockTime, parseDate, parseHours, parseHundredths, parseMinutes } from './parse.ts';

const TODAY = '2027-01-06';
const two = (value) => String(value).padStart(2, '0');
const parsers = {
  'clock time': parseClockTime,
  date: (text) => parseDate(text, TODAY),
  amount: parseHundredths,
  hours: parseHours,
  minutes: parseMinutes,
};

describe('typed text', () => {
  it.each([
    [
      'clock time',
      { 7: 420, 12: 720, 130: 90, '0730': 450, '7.30': 450, ' 7,30 ': 450, '24:00': 0 },
    ],
    [
      'date',
      {
        '6.1.2027': TODAY,
        '6. 1. 27': TODAY,
        '6/1/2027': TODAY,
        [TODAY]: TODAY,
        '6.1': TODAY,
        '30.12.': '2026-12-30',
        '29.2.': '2028-02-29',
      },
    ],
    [
      'amount',
      {
        '18,5': 1850,
        '18.50 €': 1850,
        '€18': 1800,
        '1 200': 120_000,
        '1\u00A0200,05': 120_005,
        '20.15': 2015,
        '18,': 1800,
        0: 0,
      },
    ],
    ['hours', { '37,5': 2250, '37.5 h': 2250, '37:30': 2250, '7,33': 440 }],
    ['minutes', { 30: 30, '30 min': 30, '1:15': 75, 0: 0 }],
  ])('is read as %s', (kind, examples) => {
    const read = Object.keys(examples).map((text) => [text, parsers[kind](text)]);
    expect(Object.fromEntries(read)).toEqual(examples);
  });

  it.each([
    ['clock time', ['', '25', '24:01', '7:60', '7.5', '-7', '12345']],
    ['date', ['', '6', '30.2.2027', '29.2.2027', '1.13.', '6.1.202', '2027-02-30', '1 1.2.2027']],
    ['amount', ['', '-1', '1,234', '1.200,50', '1e3', '18 50', '18€50', '18, 5 0']],
    ['hours', ['', 'h', '7:5', '7:60', '7 30', '7h30', '7 €']],
    ['minutes', ['', '0,5', '-5', '1 h', '1 15']],
  ])('is not guessed to be %s', (kind, texts) => {
    expect(texts.filter((text) => parsers[kind](text) !== null)).toEqual([]);
  });

  it.each([
    ['clock time', 1439, (time) => [`${Math.floor(time / 60)}${two(time % 60)}`, time]],
    ['clock time', 1439, (time) => [`${two(Math.floor(time / 60))}:${two(time % 60)}`, time]],
    [
      'date',
      20_000,
      (days) => [addDays(TODAY, days).split('-').toReversed().join('.'), addDays(TODAY, days)],
    ],
    [
      'amount',
      99_999_999,
      (cents) => [
        (cents / 100).toLocaleString('fi', { style: 'currency', currency: 'EUR' }),
        cents,
      ],
    ],
    ['hours', 10_080, (minutes) => [(minutes / 60).toFixed(2), minutes]],
    ['minutes', 1440, (minutes) => [`${Math.floor(minutes / 60)}:${two(minutes % 60)}`, minutes]],
  ])('gives back any %s that was written out', (kind, most, write) => {
    const comesBack = ([text, value]) => {
      expect(parsers[kind](text)).toBe(value);
    };
    return fc.assert(fc.property(fc.nat(most).map(write), comesBack), { seed: 1, numRuns: 500 });
  });
});
