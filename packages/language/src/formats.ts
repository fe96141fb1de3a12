import {
  Calendar,
  type ClockTime,
  HOUR,
  type Instant,
  type Language,
  type LocalDate,
  type Period,
} from '@worktime/domain';
import { DateTime } from 'luxon';

export interface Formats {
  /** `8,0` or `7,33`: hours without their unit, for tables. */
  decimalHours: (minutes: number) => string;
  /** `8,0 h` */
  hours: (minutes: number) => string;
  /** `7:20`, from which a reader can check an amount. */
  exactHours: (minutes: number) => string;
  /** `1 234,50 €` or `€1,234.50` */
  money: (cents: number) => string;
  /** `1234,50`, as it is typed into a field. */
  typedMoney: (cents: number) => string;
  /** `07:30` */
  clock: (time: ClockTime) => string;
  time: (instant: Instant) => string;
  /** `07:30–16:00`, or `07:30–` while it runs. */
  times: (start: Instant, end: Instant | null) => string;
  /** `6.1.2027` or `6 Jan 2027` */
  date: (date: LocalDate) => string;
  /** `6.1.2027` in both languages, as it is typed into a field. */
  typedDate: (date: LocalDate) => string;
  /** `ke 6.1.` or `Wed 6 Jan` */
  day: (date: LocalDate) => string;
  /** `keskiviikko 6. tammikuuta` */
  longDay: (date: LocalDate) => string;
  weekday: (date: LocalDate) => string;
  month: (date: LocalDate) => string;
  period: (period: Period) => string;
  /** `ke 6.1. 07:30` */
  moment: (instant: Instant) => string;
  /** `6.1.2027 07:30` */
  timestamp: (instant: Instant) => string;
  /** `60,16990° N, 24,93840° E` */
  coordinates: (lat: number, lon: number) => string;
}

const styles = {
  fi: {
    locale: 'fi-FI',
    date: 'd.M.yyyy',
    dayAndMonth: 'd.M.',
    day: 'ccc d.M.',
    longDay: 'cccc d. MMMM',
  },
  en: {
    locale: 'en-GB',
    date: 'd MMM yyyy',
    dayAndMonth: 'd MMM',
    day: 'ccc d MMM',
    longDay: 'cccc d MMMM',
  },
} as const;

export function formatsFor(language: Language, timezone: string): Formats {
  const style = styles[language];
  const calendar = Calendar.of(timezone);
  const numbers = (options: Intl.NumberFormatOptions): Intl.NumberFormat =>
    new Intl.NumberFormat(style.locale, options);
  const hours = numbers({ minimumFractionDigits: 1, maximumFractionDigits: 2 });
  const euros = numbers({ style: 'currency', currency: 'EUR' });
  const plain = numbers({ minimumFractionDigits: 2, useGrouping: false });
  const degrees = numbers({ minimumFractionDigits: 5 });
  const dateAs = (pattern: string) => (date: LocalDate) =>
    DateTime.fromISO(date, { zone: 'utc', locale: style.locale }).toFormat(pattern);
  const twoDigits = (value: number): string => String(value).padStart(2, '0');

  const format: Formats = {
    decimalHours: (minutes) => hours.format(minutes / HOUR),
    hours: (minutes) => `${format.decimalHours(minutes)}\u00A0h`,
    exactHours: (minutes) => `${Math.floor(minutes / HOUR)}:${twoDigits(minutes % HOUR)}`,
    money: (cents) => euros.format(cents / 100),
    typedMoney: (cents) => plain.format(cents / 100),
    clock: (time) => format.exactHours(time).padStart(5, '0'),
    time: (instant) => format.clock(calendar.clockTimeOf(instant)),
    times: (start, end) => `${format.time(start)}–${end ? format.time(end) : ''}`,
    date: dateAs(style.date),
    typedDate: dateAs(styles.fi.date),
    day: dateAs(style.day),
    longDay: dateAs(style.longDay),
    weekday: dateAs('ccc'),
    month: dateAs('LLLL yyyy'),
    period({ from, to }) {
      if (from === to) return format.date(to);
      const sameYear = from.slice(0, 4) === to.slice(0, 4);
      return `${dateAs(sameYear ? style.dayAndMonth : style.date)(from)}–${format.date(to)}`;
    },
    coordinates: (lat, lon) =>
      `${degrees.format(Math.abs(lat))}° ${lat < 0 ? 'S' : 'N'}, ${degrees.format(Math.abs(lon))}° ${lon < 0 ? 'W' : 'E'}`,
    moment: (instant) => `${format.day(calendar.dateOf(instant))} ${format.time(instant)}`,
    timestamp: (instant) => `${format.date(calendar.dateOf(instant))} ${format.time(instant)}`,
  };
  return format;
}
