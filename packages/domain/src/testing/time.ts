import { DateTime } from 'luxon';
import { Calendar } from '../time/calendar.ts';

export const ZONE = 'Europe/Helsinki';
export const calendar = Calendar.of(ZONE);

/** The instant of `2027-01-11 08:00` in Helsinki. */
export function local(text) {
  return DateTime.fromSQL(text, { zone: ZONE }).toJSDate().toISOString();
}
