import {
  approveWeek,
  countedPeriod,
  type Entry,
  type LocalDate,
  rejectWeek,
  submitWeek,
  type WeekChanges,
  weekOf,
} from '@worktime/domain';
import { entriesIn, saveEntries } from '../entries/store.ts';
import { handler } from '../pipeline/handler.ts';
import type { Member } from '../pipeline/member.ts';
import { namedPerson } from '../team/store.ts';
import { approvalNotes } from './tables.ts';

const onWeek = {
  subject: namedPerson,
  async load(
    { monday }: { monday: LocalDate },
    { tx, organisation }: Member,
    userId: string,
  ): Promise<{ entries: readonly Entry[] }> {
    return {
      entries: await entriesIn(tx, userId, countedPeriod(weekOf(monday)), organisation.timezone),
    };
  },
  async save({ entries, note }: WeekChanges, { tx }: Member): Promise<void> {
    await saveEntries(tx, entries);
    if (note) await tx.insert(approvalNotes).values(note);
  },
};

export const approvalHandlers = {
  submit: handler({ ...onWeek, name: 'week.submit', action: submitWeek }),
  approve: handler({ ...onWeek, name: 'week.approve', action: approveWeek }),
  reject: handler({ ...onWeek, name: 'week.reject', action: rejectWeek }),
};
