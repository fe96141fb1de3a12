import {
  addDays,
  Calendar,
  type LocalDate,
  type Period,
  type Snapshot,
  SNAPSHOT_WEEKS,
  timesheetPeriod,
} from '@worktime/domain';
import { and, eq, not, or, sql } from 'drizzle-orm';
import { selectAbsences } from '../absences/store.ts';
import { absences } from '../absences/tables.ts';
import { approvalNotesIn } from '../approvals/store.ts';
import { listCustomerNames } from '../customers/store.ts';
import { selectEntries, startsIn } from '../entries/store.ts';
import { entries, isUnsettled } from '../entries/tables.ts';
import { countUnread } from '../notifications/store.ts';
import type { Member } from '../pipeline/member.ts';
import { listWorkTypes, readUser } from '../team/store.ts';

const END_OF_TIME = '2999-12-31';

/** Entries that the person must still deal with, however far off their date is. */
const wantsALook = sql`(${isUnsettled}) or status = 'rejected' or (wrong_clock and status = 'draft')`;

export async function takeSnapshot(member: Member, olderWeek: LocalDate | null): Promise<Snapshot> {
  const { tx, actor, organisation, now } = member;
  const from = addDays(Calendar.of(organisation.timezone).mondayOf(now), -7 * SNAPSHOT_WEEKS);
  const periods: Period[] = [{ from: timesheetPeriod(from).from, to: END_OF_TIME }];
  if (olderWeek) periods.push(timesheetPeriod(olderWeek));
  const inPeriods = periods.map((period) => startsIn(period, organisation.timezone));
  const earliest = olderWeek && olderWeek < from ? olderWeek : from;
  return {
    takenAt: now,
    user: await readUser(tx, actor.id),
    organisation,
    from,
    olderWeek,
    entries: await selectEntries(
      tx,
      and(
        eq(entries.userId, actor.id),
        not(entries.removed),
        or(...inPeriods, sql`(${wantsALook})`),
      ),
    ),
    absences: await selectAbsences(tx, eq(absences.userId, actor.id)),
    approvalNotes: await approvalNotesIn(tx, { from: earliest, to: END_OF_TIME }, [actor.id]),
    customers: await listCustomerNames(tx),
    workTypes: await listWorkTypes(tx),
    unreadNotifications: await countUnread(tx, actor.id),
  };
}
