import type { Absence, Period } from '@worktime/domain';
import { and, eq, gte, inArray, lte, type SQL } from 'drizzle-orm';
import { recordColumns } from '../platform/database/columns.ts';
import type { Transaction } from '../platform/database/database.ts';
import { absences } from './tables.ts';

export function selectAbsences(tx: Transaction, condition: SQL | undefined): Promise<Absence[]> {
  return tx
    .select(recordColumns(absences))
    .from(absences)
    .where(condition)
    .orderBy(absences.fromDate, absences.id);
}

/** The absences that touch the period: everyone's, or those of the people named. */
export function absencesIn(
  tx: Transaction,
  { from, to }: Period,
  userIds?: string[],
): Promise<Absence[]> {
  const people = userIds && inArray(absences.userId, userIds);
  return selectAbsences(tx, and(gte(absences.toDate, from), lte(absences.fromDate, to), people));
}

export async function saveAbsence(tx: Transaction, absence: Absence): Promise<void> {
  await tx
    .insert(absences)
    .values(absence)
    .onConflictDoUpdate({
      target: [absences.orgId, absences.id],
      set: absence,
      setWhere: eq(absences.userId, absence.userId),
    });
}
