import { type Absence, absenceMinutesOn, isStanding, periodOf } from '../absences/absence.ts';
import { type ApprovalNote, type WeekStatus, weekStatus, weekVersion } from '../approvals/week.ts';
import { entriesOfWeek } from '../entries/changes.ts';
import type { Entry } from '../entries/entry.ts';
import type { User } from '../team/user.ts';
import { type Calendar, changesClocks } from '../time/calendar.ts';
import {
  addDays,
  datesOf,
  isWithin,
  type LocalDate,
  type Period,
  periodsOverlap,
  weekOf,
} from '../time/date.ts';
import type { Holiday } from '../time/holidays.ts';
import { byStart } from '../time/instant.ts';
import { contractOn } from './contract.ts';
import { countHours, totalOf } from './count.ts';
import { type Minutes, sumMinutes } from './minutes.ts';
import { type Warning, weekWarnings } from './warnings.ts';

export interface TimesheetDay {
  date: LocalDate;
  holiday: Holiday | null;
  clocksChange: boolean;
  minutes: Minutes;
  /** The part of the day's work that belongs to an entry begun before midnight. */
  carriedMinutes: number;
  /** What a requested or approved absence is worth on this day. */
  absenceMinutes: number;
}

/** An entry with all its minutes, also those after midnight. */
export type CountedEntry = Entry & { minutes: Minutes };

/** One person's week. The phone and the server make it with the same function. */
export interface Timesheet {
  userId: string;
  displayName: string;
  monday: LocalDate;
  status: WeekStatus;
  version: string;
  minutes: Minutes;
  contractMinutes: number;
  warnings: Warning[];
  days: TimesheetDay[];
  entries: CountedEntry[];
  absences: Absence[];
  /** Oldest first. */
  approvalNotes: ApprovalNote[];
}

/** One person's records. They may cover more than is asked for. */
export interface PersonTime {
  user: Pick<User, 'id' | 'displayName' | 'contracts'>;
  entries: readonly Entry[];
  absences: readonly Absence[];
  approvalNotes: readonly ApprovalNote[];
}

/** The days whose entries a week's timesheet depends on: rests reach into both neighbours. */
export function timesheetPeriod(monday: LocalDate): Period {
  return { from: addDays(monday, -7), to: addDays(monday, 13) };
}

export function timesheetOf(person: PersonTime, monday: LocalDate, calendar: Calendar): Timesheet {
  const { user } = person;
  const week = weekOf(monday);
  const around = timesheetPeriod(monday);
  const nearby = person.entries.filter((entry) => isWithin(calendar.dateOf(entry.start), around));
  const pieces = countHours(nearby, user.contracts, calendar);
  const carried = pieces.filter(({ entry, date }) => calendar.dateOf(entry.start) !== date);
  const entries = entriesOfWeek(nearby, monday, calendar).sort(byStart);
  const absences = person.absences.filter(
    (absence) => absence.status !== 'withdrawn' && periodsOverlap(periodOf(absence), week),
  );
  const isAway = (date: LocalDate): boolean =>
    absences.some((absence) => isStanding(absence) && isWithin(date, periodOf(absence)));
  return {
    userId: user.id,
    displayName: user.displayName,
    monday,
    status: weekStatus(entries),
    version: weekVersion(entries),
    minutes: totalOf(pieces, week),
    contractMinutes: contractOn(user.contracts, monday).weeklyMinutes,
    warnings: weekWarnings(nearby, monday, calendar),
    days: datesOf(week).map((date) => ({
      date,
      holiday: calendar.day(date).holiday,
      clocksChange: changesClocks(calendar.day(date)),
      minutes: totalOf(pieces, { from: date, to: date }),
      carriedMinutes: totalOf(carried, { from: date, to: date }).worked,
      absenceMinutes: isAway(date) ? absenceMinutesOn(date, user.contracts) : 0,
    })),
    entries: entries.map((entry) => ({
      ...entry,
      minutes: sumMinutes(pieces.filter((piece) => piece.entry === entry)),
    })),
    absences,
    approvalNotes: person.approvalNotes.filter((note) => note.monday === monday),
  };
}
