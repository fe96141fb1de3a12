import {
  type ApprovalOverview,
  Calendar,
  type LocalDate,
  needsAttention,
  summaryOf,
  type WeekSummary,
} from '@worktime/domain';
import { eq, sql } from 'drizzle-orm';
import { selectAbsences } from '../absences/store.ts';
import { absences } from '../absences/tables.ts';
import { selectEntries } from '../entries/store.ts';
import { entries, isUnsettled } from '../entries/tables.ts';
import type { Member } from '../pipeline/member.ts';
import { listUsers } from '../team/store.ts';
import { timesheetsOf } from '../working-time/timesheets.ts';

/** All that waits for a manager: submitted weeks, absence requests and entries that need attention. */
export async function approvalOverview(member: Member): Promise<ApprovalOverview> {
  const { tx, organisation, now } = member;
  const calendar = Calendar.of(organisation.timezone);
  const users = await listUsers(tx);
  const names = new Map(users.map((user) => [user.id, user.displayName]));
  const named = <Item extends { userId: string }>(item: Item): Item & { displayName: string } => ({
    ...item,
    displayName: names.get(item.userId) ?? '',
  });

  const submitted = await tx
    .select({ userId: entries.userId, start: entries.start })
    .from(entries)
    .where(sql`status = 'submitted' and not removed`);
  const byPerson = Map.groupBy(submitted, ({ userId }) => userId);
  const weeks = users.flatMap((user) => {
    const mondays = new Set(byPerson.get(user.id)?.map(({ start }) => calendar.mondayOf(start)));
    return [...mondays].map((monday) => ({ user, monday }));
  });
  const timesheets = await timesheetsOf(
    member,
    weeks.toSorted((a, b) => a.monday.localeCompare(b.monday)),
  );
  const unsettled = await selectEntries(tx, isUnsettled);
  return {
    weeks: timesheets.filter(({ status }) => status === 'submitted').map(summaryOf),
    absences: (await selectAbsences(tx, eq(absences.status, 'submitted'))).map(named),
    attention: unsettled.filter((entry) => needsAttention(entry, now)).map(named),
  };
}

/** Everyone's week, which shows who has not submitted. Leavers stay while they have hours in it. */
export async function teamWeek(member: Member, monday: LocalDate): Promise<WeekSummary[]> {
  const users = await listUsers(member.tx);
  const timesheets = await timesheetsOf(
    member,
    users.map((user) => ({ user, monday })),
  );
  return timesheets
    .filter((sheet, index) => users[index]?.active || sheet.entries.length > 0)
    .map(summaryOf);
}
