import { workedSpans } from '../entries/breaks.ts';
import { type Entry, type EntryTimes, isCounted } from '../entries/entry.ts';
import type { Calendar, Day } from '../time/calendar.ts';
import { addDays, isWithin, type LocalDate, type Period, SUNDAY, weekOf } from '../time/date.ts';
import type { Dated } from '../time/dated.ts';
import { byStart, sharedMinutes, type Span } from '../time/instant.ts';
import { type Contract, contractOn } from './contract.ts';
import { type Minutes, noMinutes, sumMinutes } from './minutes.ts';
import { rulesOn, type Window } from './rules.ts';

export type Countable = EntryTimes & Pick<Entry, 'heldReason' | 'removed'>;

/** The part of one entry that was worked on one calendar day. */
export interface Piece<Source extends Countable = Entry> {
  entry: Source;
  date: LocalDate;
  minutes: Minutes;
}

/** How far into its day and week the walk has come. */
interface Tally {
  day: Day | null;
  today: number;
  /** Leaves out daily overtime, which is not counted again for the week (16 §). */
  thisWeek: number;
  regularThisWeek: number;
}

/**
 * Classifies one person's counted time. The minutes are walked in time order, so the last ones of a
 * day or week are its overtime. Pass whole weeks (`countedPeriod`), and filter only afterwards.
 */
export function countHours<Source extends Countable>(
  entries: readonly Source[],
  contracts: Dated<Contract>,
  calendar: Calendar,
): Piece<Source>[] {
  const pieces: Piece<Source>[] = [];
  const tally: Tally = { day: null, today: 0, thisWeek: 0, regularThisWeek: 0 };
  for (const entry of entries.filter(isCounted).sort(byStart)) {
    let piece: Piece<Source> | undefined;
    for (const span of workedSpans(entry)) {
      for (let start = span.start; start < span.end;) {
        const day = calendar.dayAt(start);
        const end = Math.min(span.end, day.end);
        if (piece?.date !== day.date) {
          piece = { entry, date: day.date, minutes: noMinutes() };
          pieces.push(piece);
        }
        enter(tally, day);
        addPayClasses(piece.minutes, end - start, tally, day.date, contracts);
        addOverlays(piece.minutes, { start, end }, day, calendar);
        start = end;
      }
    }
  }
  return pieces;
}

/** The days whose entries decide how the hours of `period` are classified. */
export function countedPeriod({ from, to }: Period): Period {
  // An entry can run into Monday from the Sunday before it, or from Saturday when Sunday is 23 h.
  return { from: addDays(weekOf(from).from, -2), to };
}

export function totalOf(pieces: readonly Piece<Countable>[], period: Period): Minutes {
  return sumMinutes(pieces.filter((piece) => isWithin(piece.date, period)));
}

function enter(tally: Tally, day: Day): void {
  if (tally.day === day) return;
  if (tally.day?.monday !== day.monday) {
    tally.thisWeek = 0;
    tally.regularThisWeek = 0;
  }
  tally.today = 0;
  tally.day = day;
}

function addPayClasses(
  minutes: Minutes,
  length: number,
  tally: Tally,
  date: LocalDate,
  contracts: Dated<Contract>,
): void {
  const rules = rulesOn(date);
  const contract = contractOn(contracts, date);
  // Each threshold keeps the first minutes of the stretch and passes the rest to a higher class.
  const upTo = (most: number, room: number): number => Math.max(0, Math.min(most, room));
  const dayRoom = rules.dailyOvertimeAfter - tally.today;
  const belowHigherTier = upTo(length, dayRoom + rules.dailyLowerTier);
  const withinDay = upTo(length, dayRoom);
  const withinWeek = upTo(withinDay, rules.weeklyOvertimeAfter - tally.thisWeek);
  const contractRoom = Math.min(
    contract.weeklyMinutes - tally.regularThisWeek,
    (contract.dailyMinutes ?? Infinity) - tally.today,
  );
  const regular = upTo(withinWeek, contractRoom);

  minutes.worked += length;
  minutes.daily100 += length - belowHigherTier;
  minutes.daily50 += belowHigherTier - withinDay;
  minutes.weekly50 += withinDay - withinWeek;
  minutes.additional += withinWeek - regular;
  minutes.regular += regular;
  tally.today += length;
  tally.thisWeek += withinDay;
  tally.regularThisWeek += regular;
}

function addOverlays(minutes: Minutes, span: Span, day: Day, calendar: Calendar): void {
  const rules = rulesOn(day.date);
  const within = (windows: readonly Window[]): number => {
    let shared = 0;
    for (const [from, to] of windows) {
      const window = { start: calendar.minuteAt(day, from), end: calendar.minuteAt(day, to) };
      shared += sharedMinutes(span, window);
    }
    return shared;
  };
  minutes.evening += within(rules.evening);
  minutes.night += within(rules.night);
  if (day.holiday || day.weekday === SUNDAY) minutes.sunday += span.end - span.start;
}
