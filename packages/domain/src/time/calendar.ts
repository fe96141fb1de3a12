import { DateTime } from 'luxon';
import { addDays, type LocalDate, mondayOf, type Period, weekdayOf } from './date.ts';
import { type Holiday, holidaysOf } from './holidays.ts';
import {
  DAY,
  fromMinute,
  HOUR,
  type Instant,
  type Minute,
  MINUTE_MS,
  type Span,
  toInstant,
  toMinute,
} from './instant.ts';

/** Minutes past midnight on the wall clock: 7:30 is 450. */
export type ClockTime = number;

/** A local day as real elapsed time: 23 or 25 hours long when the clocks change. */
export interface Day extends Span {
  date: LocalDate;
  monday: LocalDate;
  weekday: number;
  holiday: Holiday | null;
}

/** One zone's days. Luxon is asked once for each day, and the rest is integer arithmetic. */
export class Calendar {
  static readonly #byZone = new Map<string, Calendar>();

  readonly zone: string;
  readonly #days = new Map<number, Day>();

  private constructor(zone: string) {
    this.zone = zone;
  }

  static of(zone: string): Calendar {
    const calendar = Calendar.#byZone.get(zone) ?? new Calendar(zone);
    Calendar.#byZone.set(zone, calendar);
    return calendar;
  }

  day(date: LocalDate): Day {
    return this.#numbered(toMinute(date) / DAY);
  }

  dayAt(minute: Minute): Day {
    const utcDay = Math.floor(minute / DAY);
    const day = this.#numbered(utcDay);
    if (minute < day.start) return this.#numbered(utcDay - 1);
    return minute < day.end ? day : this.#numbered(utcDay + 1);
  }

  dateOf(instant: Instant): LocalDate {
    return this.dayAt(toMinute(instant)).date;
  }

  mondayOf(instant: Instant): LocalDate {
    return this.dayAt(toMinute(instant)).monday;
  }

  spanOf({ from, to }: Period): Span {
    return { start: this.day(from).start, end: this.day(to).end };
  }

  clockTimeOf(instant: Instant): ClockTime {
    const minute = toMinute(instant);
    const day = this.dayAt(minute);
    if (!changesClocks(day)) return minute - day.start;
    const local = DateTime.fromISO(instant, { zone: this.zone });
    return local.hour * HOUR + local.minute;
  }

  /** When the wall clock first shows `time` on that day. A skipped time moves on with the clocks. */
  minuteAt(day: Day, time: ClockTime): Minute {
    if (!changesClocks(day)) return day.start + time;
    return time === DAY ? day.end : this.#firstMinute(day.date, time);
  }

  /** Every moment when the wall clock shows `time`: none in spring's gap, two in autumn's fold. */
  instantsAt(date: LocalDate, time: ClockTime): Instant[] {
    const local = this.#local(date, time);
    if (local.hour * HOUR + local.minute !== time) return [];
    return local
      .getPossibleOffsets()
      .map((reading) => toInstant(reading.toMillis()))
      .sort();
  }

  /** Left to itself, luxon reads a repeated time by the season in which it is asked. */
  #firstMinute(date: LocalDate, time: ClockTime): Minute {
    const readings = this.#local(date, time).getPossibleOffsets();
    return Math.min(...readings.map((reading) => reading.toMillis())) / MINUTE_MS;
  }

  #local(date: LocalDate, time: ClockTime): DateTime {
    const wallClock = fromMinute(toMinute(date) + time).slice(0, 16);
    return DateTime.fromISO(wallClock, { zone: this.zone });
  }

  #numbered(daysSince1970: number): Day {
    const known = this.#days.get(daysSince1970);
    if (known) return known;
    const date = fromMinute(daysSince1970 * DAY).slice(0, 10);
    const day = {
      date,
      monday: mondayOf(date),
      weekday: weekdayOf(date),
      holiday: holidaysOf(Number(date.slice(0, 4))).get(date) ?? null,
      start: this.#firstMinute(date, 0),
      end: this.#firstMinute(addDays(date, 1), 0),
    };
    this.#days.set(daysSince1970, day);
    return day;
  }
}

export function changesClocks(day: Day): boolean {
  return day.end - day.start !== DAY;
}
