import {
  Calendar,
  countedPeriod,
  hasRecords,
  personRecord,
  type PersonRecord,
  type RecordScope,
  Refusal,
  sumMinutes,
  type User,
  type WorkingTimeRecord,
} from '@worktime/domain';
import { and, inArray } from 'drizzle-orm';
import { absencesIn } from '../absences/store.ts';
import { approvalNotesIn } from '../approvals/store.ts';
import { listCustomerNames } from '../customers/store.ts';
import { startsIn } from '../entries/store.ts';
import { entries } from '../entries/tables.ts';
import type { Member } from '../pipeline/member.ts';
import { askedPerson, listUsers, readUser } from '../team/store.ts';
import { byPerson } from './timesheets.ts';

/** People are read in groups, so that no query nears the time limit and punches get their turn. */
const PEOPLE_AT_ONCE = 20;

const recorded = {
  id: entries.id,
  userId: entries.userId,
  start: entries.start,
  end: entries.end,
  breaks: entries.breaks,
  breakMinutes: entries.breakMinutes,
  status: entries.status,
  heldReason: entries.heldReason,
  removed: entries.removed,
  workType: entries.workType,
  customerId: entries.customerId,
  note: entries.note,
  emergency: entries.emergency,
  corrected: entries.corrected,
};

export async function workingTimeRecord(
  member: Member,
  scope: RecordScope & { userId?: string },
): Promise<WorkingTimeRecord> {
  const { tx, organisation, now } = member;
  const asked = await askedPerson(member, scope.userId);
  const users = asked ? [await readUser(tx, asked)] : await listUsers(tx);
  const customerNames = Object.fromEntries(
    (await listCustomerNames(tx)).map((each) => [each.id, each.name]),
  );
  const customer = scope.customerId ? customerNames[scope.customerId] : null;
  if (customer === undefined) throw new Refusal('not_found', { customerId: 'invalid' });

  const people: PersonRecord[] = [];
  for (let first = 0; first < users.length; first += PEOPLE_AT_ONCE) {
    people.push(...(await recordsOf(users.slice(first, first + PEOPLE_AT_ONCE), scope, member)));
  }
  return {
    organisationName: organisation.name,
    timezone: organisation.timezone,
    createdAt: now,
    from: scope.from,
    to: scope.to,
    scope: { customer, workType: scope.workType ?? null },
    customerNames,
    minutes: sumMinutes(people),
    people: asked ? people : people.filter(hasRecords),
  };
}

async function recordsOf(
  users: User[],
  scope: RecordScope,
  { tx, organisation }: Member,
): Promise<PersonRecord[]> {
  const ids = users.map((user) => user.id);
  const inPeriod = startsIn(countedPeriod(scope), organisation.timezone);
  const worked = byPerson(
    await tx
      .select(recorded)
      .from(entries)
      .where(and(inArray(entries.userId, ids), inPeriod)),
  );
  const absences = byPerson(await absencesIn(tx, scope, ids));
  const notes = byPerson(await approvalNotesIn(tx, scope, ids));
  return users.map((user) => {
    const source = {
      user,
      entries: worked(user.id),
      absences: absences(user.id),
      approvalNotes: notes(user.id),
    };
    return personRecord(source, scope, Calendar.of(organisation.timezone));
  });
}
