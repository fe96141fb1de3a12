import { type EntryRevision, type RevisedFields, toInstant } from '@worktime/domain';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../platform/database/database.ts';
import { audit } from '../platform/tables.ts';
import { users } from '../team/tables.ts';

/** An entry as the audit trigger stores it: under the table's own column names. */
interface AuditedEntry extends Pick<
  RevisedFields,
  'start' | 'end' | 'breaks' | 'note' | 'emergency' | 'status' | 'removed'
> {
  break_minutes: number;
  work_type: string | null;
  customer_id: string | null;
  held_reason: RevisedFields['heldReason'];
}

export async function revisionsOf(tx: Transaction, entryId: string): Promise<EntryRevision[]> {
  const rows = await tx
    .select({ audit, by: users.displayName })
    .from(audit)
    .innerJoin(users, eq(users.id, audit.actorId))
    .where(and(eq(audit.rowId, entryId), eq(audit.tableName, 'entries')))
    .orderBy(audit.id);
  return rows.map(({ by, audit: { at, action, reason, before, after } }) => ({
    at,
    by,
    action,
    reason,
    before: before ? revisedFields(before as AuditedEntry) : null,
    after: revisedFields(after as AuditedEntry),
  }));
}

function revisedFields(row: AuditedEntry): RevisedFields {
  const { breaks, note, emergency, status, removed } = row;
  return {
    start: toInstant(Date.parse(row.start)),
    end: row.end && toInstant(Date.parse(row.end)),
    breaks,
    breakMinutes: row.break_minutes,
    workType: row.work_type,
    customerId: row.customer_id,
    note,
    emergency,
    status,
    heldReason: row.held_reason,
    removed,
  };
}
