import type { ClockTime } from '../time/calendar.ts';
import { daysBetween, isLocalDate, type LocalDate } from '../time/date.ts';
import { DAY, HOUR } from '../time/instant.ts';

// What people type into a field. Each parser answers null rather than guess.

/** `7`, `730`, `0730`, `7.30`, `7:30` or `7,30`. `24:00` is midnight. */
export function parseClockTime(text: string): ClockTime | null {
  const match = /^(\d{1,2}?)(?:[.:,]?([0-5]\d))?$/.exec(text.trim());
  if (!match) return null;
  const time = Number(match[1]) * HOUR + Number(match[2] ?? 0);
  return time <= DAY ? time % DAY : null;
}

/** `6.1.2027`, `6.1.27`, `6/1/2027`, `2027-01-06`, or `6.1.` in the year that puts it nearest. */
export function parseDate(text: string, today: LocalDate): LocalDate | null {
  const typed = text.trim().replaceAll(/\s*([./,])\s*/g, '$1');
  if (isLocalDate(typed)) return typed;
  const match = /^(\d{1,2})[./,](\d{1,2})(?:[./,](\d\d|\d{4})?)?$/.exec(typed);
  if (!match) return null;
  const [, day = '', month = '', year] = match;
  const thisYear = Number(today.slice(0, 4));
  const years = year ? [year.padStart(4, '20')] : [thisYear, thisYear - 1, thisYear + 1];
  const distance = (date: LocalDate): number => Math.abs(daysBetween(today, date));
  const candidates = years
    .map((each) => `${each}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
    .filter(isLocalDate)
    .sort((a, b) => distance(a) - distance(b));
  return candidates[0] ?? null;
}

/** `18,5`, `18.50 €` or `1 200`, in hundredths. Digits are read as text, so no float is rounded. */
export function parseHundredths(text: string): number | null {
  // A space only parts thousands: `18 50` is a slip, and must not become a wage of 1850.
  const typed = text.replaceAll(/^\s*€|€\s*$|\s(?=\d{3}\b)/g, '').trim();
  const match = /^(\d{1,9})(?:[.,](\d{0,2}))?$/.exec(typed);
  return match && Number(match[1]) * 100 + Number((match[2] ?? '').padEnd(2, '0'));
}

/** `37,5`, `37.5 h` or `37:30`, in minutes. */
export function parseHours(text: string): number | null {
  const typed = text.replace(/h\s*$/i, '').trim();
  const exact = /^(\d{1,3}):([0-5]\d)$/.exec(typed);
  if (exact) return Number(exact[1]) * HOUR + Number(exact[2]);
  const hundredths = typed.includes('€') ? null : parseHundredths(typed);
  return hundredths === null ? null : Math.round((hundredths * HOUR) / 100);
}

/** `30`, `30 min` or `1:15`. */
export function parseMinutes(text: string): number | null {
  const whole = /^(\d{1,4})\s*(?:min)?$/i.exec(text.trim());
  if (whole) return Number(whole[1]);
  return text.includes(':') ? parseHours(text) : null;
}
