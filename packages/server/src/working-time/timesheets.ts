import {
  Calendar,
  type LocalDate,
  type Timesheet,
  timesheetOf,
  timesheetPeriod,
  type User,
  weekOf,
} from '@worktime/domain';
import { absencesIn } from '../absences/store.ts';
import { approvalNotesIn } from '../approvals/store.ts';
import { entriesInSpans } from '../entries/store.ts';
import type { Member } from '../pipeline/member.ts';

export function byPerson<Item extends { userId: string }>(
  items: Item[],
): (userId: string) => Item[] {
  const groups = Map.groupBy(items, ({ userId }) => userId);
  return (userId) => groups.get(userId) ?? [];
}

/** The timesheets of these weeks, in the same order, from three queries however many they are. */
export async function timesheetsOf(
  { tx, organisation }: Member,
  weeks: { user: User; monday: LocalDate }[],
): Promise<Timesheet[]> {
  const mondays = weeks.map(({ monday }) => monday).sort();
  const [first, last] = [mondays[0], mondays.at(-1)];
  if (!first || !last) return [];
  const calendar = Calendar.of(organisation.timezone);
  const period = { from: first, to: weekOf(last).to };
  const userIds = [...new Set(weeks.map(({ user }) => user.id))];
  const spans = weeks.map(({ user, monday }) => ({
    userId: user.id,
    ...calendar.spanOf(timesheetPeriod(monday)),
  }));

  const entries = byPerson(await entriesInSpans(tx, spans));
  const absences = byPerson(await absencesIn(tx, period, userIds));
  const notes = byPerson(await approvalNotesIn(tx, period, userIds));
  return weeks.map(({ user, monday }) => {
    const person = {
      user,
      entries: entries(user.id),
      absences: absences(user.id),
      approvalNotes: notes(user.id),
    };
    return timesheetOf(person, monday, calendar);
  });
}
