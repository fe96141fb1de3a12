import { DateTime } from 'luxon';
import { DAY, MINUTE_MS } from './instant.ts';

/** A calendar day with no zone, as `2027-01-06`. */
export type LocalDate = string;

/** Both days are included. */
export interface Period {
  from: LocalDate;
  to: LocalDate;
}

export const FRIDAY = 5;
export const SATURDAY = 6;
export const SUNDAY = 7;

const DAY_MS = DAY * MINUTE_MS;

export function isLocalDate(text: string): boolean {
  return /^2\d{3}-\d\d-\d\d$/.test(text) && DateTime.fromISO(text, { zone: 'utc' }).isValid;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay() || SUNDAY;
}

export function mondayOf(date: LocalDate): LocalDate {
  return addDays(date, 1 - weekdayOf(date));
}

export function weekOf(date: LocalDate): Period {
  const from = mondayOf(date);
  return { from, to: addDays(from, 6) };
}

/** The ISO week, whose year can differ from the date's: 1 January 2027 is in week 53 of 2026. */
export function weekNumberOf(date: LocalDate): { week: number; year: number } {
  const day = DateTime.fromISO(date, { zone: 'utc' });
  return { week: day.weekNumber, year: day.weekYear };
}

/** The month of `date`, or the one that lies `shift` months from it. */
export function monthOf(date: LocalDate, shift = 0): Period {
  const month = DateTime.fromISO(date, { zone: 'utc' }).startOf('month').plus({ months: shift });
  return { from: month.toFormat('yyyy-MM-dd'), to: month.endOf('month').toFormat('yyyy-MM-dd') };
}

export function datesOf({ from, to }: Period): LocalDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, days) => addDays(from, days));
}

export function isWithin(date: LocalDate, { from, to }: Period): boolean {
  return from <= date && date <= to;
}

export function periodsOverlap(a: Period, b: Period): boolean {
  return a.from <= b.to && b.from <= a.to;
}
