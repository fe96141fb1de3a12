import { type ApprovalNote, mondayOf, type Period } from '@worktime/domain';
import { and, between, eq, inArray } from 'drizzle-orm';
import { recordColumns } from '../platform/database/columns.ts';
import type { Transaction } from '../platform/database/database.ts';
import { users } from '../team/tables.ts';
import { approvalNotes } from './tables.ts';

const { id: _order, ...noteColumns } = recordColumns(approvalNotes);

/** The decisions on the weeks that touch the period, oldest first. */
export function approvalNotesIn(
  tx: Transaction,
  { from, to }: Period,
  userIds: string[],
): Promise<ApprovalNote[]> {
  return tx
    .select({ ...noteColumns, managerName: users.displayName })
    .from(approvalNotes)
    .innerJoin(users, eq(users.id, approvalNotes.managerId))
    .where(
      and(
        inArray(approvalNotes.userId, userIds),
        between(approvalNotes.monday, mondayOf(from), to),
      ),
    )
    .orderBy(approvalNotes.id);
}
