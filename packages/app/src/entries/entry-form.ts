import {
  type Break,
  type Calendar,
  clockedMinutes,
  type Entry,
  type EntryTimes,
  type Instant,
  instantsFrom,
  type LocalDate,
  parseClockTime,
  parseDate,
  parseMinutes,
  untimedMinutes,
} from '@worktime/domain';
import type { Words } from '@worktime/language';
import type { Job } from './job.ts';

/** An entry as it is typed: wall-clock text. */
export interface EntryForm extends Job {
  date: string;
  start: string;
  end: string;
  breaks: { start: string; end: string }[];
  /** Besides the breaks that have times. */
  breakMinutes: string;
  /** For a clock time that comes twice in the night, which one is meant. */
  readings: Record<string, 'first' | 'second' | undefined>;
  note: string;
  emergency: boolean;
  reason: string;
}

/** Its stored end is only when someone noticed the timer, so a form must ask for the real one. */
export function hasNoRealEnd({ heldReason }: Entry): boolean {
  return heldReason === 'forgotten' || heldReason === 'too_long';
}

export function blankForm(date: LocalDate, job: Job, { format }: Words): EntryForm {
  return {
    ...job,
    date: format.typedDate(date),
    start: '',
    end: '',
    breaks: [],
    breakMinutes: '',
    readings: {},
    note: '',
    emergency: false,
    reason: '',
  };
}

export function formOf(entry: Entry, calendar: Calendar, words: Words): EntryForm {
  const { workType, customerId, note, emergency } = entry;
  const form = blankForm(calendar.dateOf(entry.start), { workType, customerId }, words);
  const text = (field: string, instant: Instant | null): string => {
    if (!instant) return '';
    const readings = calendar.instantsAt(calendar.dateOf(instant), calendar.clockTimeOf(instant));
    if (readings.length > 1)
      form.readings[readingKey(field)] = readings[0] === instant ? 'first' : 'second';
    return words.format.time(instant);
  };
  return {
    ...form,
    start: text('start', entry.start),
    end: text('end', hasNoRealEnd(entry) ? null : entry.end),
    breaks: entry.breaks.map(({ start, end }, index) => ({
      start: text(`breaks.${index}.start`, start),
      end: text(`breaks.${index}.end`, end),
    })),
    breakMinutes: String(untimedMinutes(entry) || ''),
    note,
    emergency,
  };
}

export function readingKey(field: string): string {
  return field.replaceAll('.', '_');
}

export interface ReadTimes {
  /** Null until the date and the start can be read. */
  times: EntryTimes | null;
  /** Fields whose clock time does not exist that night. */
  skipped: string[];
  /** Fields whose clock time comes twice. */
  repeated: { field: string; text: string }[];
}

/** The instants that the form's text means, as far as it has been typed. */
export function readTimes(form: EntryForm, today: LocalDate, calendar: Calendar): ReadTimes {
  const result: ReadTimes = { times: null, skipped: [], repeated: [] };
  const date = parseDate(form.date, today);
  if (!date) return result;
  const instantOf = (field: string, text: string, after?: Instant): Instant | null => {
    const time = parseClockTime(text);
    if (time === null) return null;
    const instants = after ? instantsFrom(after, time, calendar) : calendar.instantsAt(date, time);
    const reading = form.readings[readingKey(field)];
    if (instants.length === 0) result.skipped.push(field);
    if (instants.length > 1) result.repeated.push({ field, text });
    return instants.at(reading === 'second' ? -1 : 0) ?? null;
  };
  const start = instantOf('start', form.start);
  if (!start) return result;
  const end = instantOf('end', form.end, start);
  const breaks = form.breaks.flatMap((typed, index): Break[] => {
    const from = instantOf(`breaks.${index}.start`, typed.start, start);
    return from ? [{ start: from, end: instantOf(`breaks.${index}.end`, typed.end, from) }] : [];
  });
  const breakMinutes = clockedMinutes(breaks) + (parseMinutes(form.breakMinutes) ?? 0);
  return { ...result, times: { start, end, breaks, breakMinutes } };
}
