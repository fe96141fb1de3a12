import { type Absence, absenceMinutesOn, periodOf } from '../absences/absence.ts';
import type { ApprovalNote } from '../approvals/week.ts';
import type { Entry } from '../entries/entry.ts';
import type { User } from '../team/user.ts';
import type { Calendar } from '../time/calendar.ts';
import {
  datesOf,
  isWithin,
  type LocalDate,
  type Period,
  periodsOverlap,
  weekOf,
} from '../time/date.ts';
import { byStart, fromMinute, type Instant, toMinute } from '../time/instant.ts';
import { type Countable, countHours, type Piece } from './count.ts';
import { type Minutes, noMinutes, sumMinutes } from './minutes.ts';
import { type Pay, statutoryPay } from './pay.ts';

// The working-time record of 32 §: each person's hours, and the pay for them.

export type RecordedEntry = Countable &
  Pick<Entry, 'id' | 'status' | 'workType' | 'customerId' | 'note' | 'emergency' | 'corrected'>;

export interface RecordScope extends Period {
  customerId?: string;
  workType?: string;
  /** Each level adds to the totals and to the level before it. */
  detail?: 'days' | 'entries';
}

/** An entry's part on one day. A held or running entry has one row, whose minutes are all zero. */
export interface RecordRow extends Omit<RecordedEntry, 'id' | 'breaks' | 'removed'> {
  entryId: string;
  date: LocalDate;
  minutes: Minutes;
}

/** An approved absence, without its type: a printout does not tell who was ill. */
export interface TimeAway extends Period {
  minutes: number;
  selfApproved: boolean;
}

export interface PersonRecord {
  userId: string;
  displayName: string;
  minutes: Minutes;
  emergencyMinutes: number;
  unapprovedMinutes: number;
  /** Held and running entries, which are in no total. */
  uncountedEntries: number;
  pay: Pay | null;
  away: TimeAway[];
  approvals: ApprovalNote[];
  days?: { date: LocalDate; minutes: Minutes }[];
  rows?: RecordRow[];
}

export interface WorkingTimeRecord extends Period {
  organisationName: string;
  timezone: string;
  createdAt: Instant;
  /** The names of what the record is narrowed to. */
  scope: { customer: string | null; workType: string | null };
  customerNames: Record<string, string>;
  minutes: Minutes;
  people: PersonRecord[];
}

export interface RecordSource {
  user: Pick<User, 'id' | 'displayName' | 'contracts' | 'wages'>;
  /** All that start in `countedPeriod` of the scope, whatever else the scope says. */
  entries: readonly RecordedEntry[];
  absences: readonly Absence[];
  approvalNotes: readonly ApprovalNote[];
}

export function personRecord(
  source: RecordSource,
  scope: RecordScope,
  calendar: Calendar,
): PersonRecord {
  const { user, entries } = source;
  const inScope = (entry: RecordedEntry, date: LocalDate): boolean =>
    isWithin(date, scope) &&
    (scope.customerId === undefined || entry.customerId === scope.customerId) &&
    (scope.workType === undefined || entry.workType === scope.workType);
  // Overtime depends on all of a person's work, so the scope is applied only after counting.
  const pieces = countHours(entries, user.contracts, calendar).filter(({ entry, date }) =>
    inScope(entry, date),
  );
  const uncounted = entries.filter(
    (entry) =>
      !entry.removed &&
      (entry.end === null || entry.heldReason !== null) &&
      inScope(entry, calendar.dateOf(entry.start)),
  );
  const workedWhere = (test: (entry: RecordedEntry) => boolean): number =>
    pieces.reduce((sum, { entry, minutes }) => sum + (test(entry) ? minutes.worked : 0), 0);
  const isNarrowed = scope.customerId !== undefined || scope.workType !== undefined;
  return {
    userId: user.id,
    displayName: user.displayName,
    minutes: sumMinutes(pieces),
    emergencyMinutes: workedWhere((entry) => entry.emergency),
    unapprovedMinutes: workedWhere((entry) => entry.status !== 'approved'),
    uncountedEntries: uncounted.length,
    pay: statutoryPay(pieces, user.wages),
    away: isNarrowed ? [] : timeAway(source, scope),
    approvals: source.approvalNotes.filter(
      (note) => note.decision === 'approved' && periodsOverlap(weekOf(note.monday), scope),
    ),
    days: scope.detail && daysOf(pieces),
    rows: scope.detail === 'entries' ? rowsOf(pieces, uncounted, calendar) : undefined,
  };
}

export function hasRecords(person: PersonRecord): boolean {
  return person.minutes.worked > 0 || person.uncountedEntries > 0 || person.away.length > 0;
}

function daysOf(pieces: readonly Piece<Countable>[]): NonNullable<PersonRecord['days']> {
  const days: NonNullable<PersonRecord['days']> = [];
  for (const { date, minutes } of pieces) {
    const day = days.at(-1);
    if (day?.date === date) day.minutes = sumMinutes([day, { minutes }]);
    else days.push({ date, minutes });
  }
  return days;
}

function rowsOf(
  pieces: readonly Piece<RecordedEntry>[],
  uncounted: readonly RecordedEntry[],
  calendar: Calendar,
): RecordRow[] {
  const counted = pieces.map(({ entry, date, minutes }) => {
    // Cut at midnight, so that a reader can check each row: end − start − break = worked.
    const day = calendar.day(date);
    const start = Math.max(day.start, toMinute(entry.start));
    const end = Math.min(day.end, toMinute(entry.end ?? entry.start));
    const times = { start: fromMinute(start), end: fromMinute(end) };
    return { ...rowOf(entry, date, minutes), ...times, breakMinutes: end - start - minutes.worked };
  });
  const others = uncounted.map((entry) => rowOf(entry, calendar.dateOf(entry.start), noMinutes()));
  return [...counted, ...others].sort(byStart);
}

function rowOf(entry: RecordedEntry, date: LocalDate, minutes: Minutes): RecordRow {
  const { id, start, end, breakMinutes, status, heldReason } = entry;
  const { workType, customerId, note, emergency, corrected } = entry;
  const work = { workType, customerId, note, emergency, corrected };
  return { entryId: id, date, start, end, breakMinutes, minutes, status, heldReason, ...work };
}

function timeAway({ user, absences }: RecordSource, period: Period): TimeAway[] {
  return absences
    .filter((absence) => absence.status === 'approved' && periodsOverlap(periodOf(absence), period))
    .map(({ fromDate, toDate, decidedBy }) => {
      const from = fromDate > period.from ? fromDate : period.from;
      const to = toDate < period.to ? toDate : period.to;
      const days = datesOf({ from, to }).map((date) => absenceMinutesOn(date, user.contracts));
      const minutes = days.reduce((sum, each) => sum + each, 0);
      return { from, to, minutes, selfApproved: decidedBy === user.id };
    });
}
