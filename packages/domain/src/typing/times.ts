import type { Calendar, ClockTime } from '../time/calendar.ts';
import { addDays } from '../time/date.ts';
import type { Instant } from '../time/instant.ts';

/**
 * What a clock time can mean when it is typed as following `start`: that day or, if it is earlier
 * on the clock, the next. None when the clocks skip it, and two when they pass it twice.
 */
export function instantsFrom(start: Instant, time: ClockTime, calendar: Calendar): Instant[] {
  const date = calendar.dateOf(start);
  const sameDay = calendar.instantsAt(date, time).filter((instant) => instant >= start);
  const isSameDay = sameDay.length > 0 || time >= calendar.clockTimeOf(start);
  return isSameDay ? sameDay : calendar.instantsAt(addDays(date, 1), time);
}
