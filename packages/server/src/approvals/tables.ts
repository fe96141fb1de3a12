import type { ApprovalNote } from '@worktime/domain';
import { bigint, date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, orgId } from '../platform/database/columns.ts';
import { belongsToUser } from '../team/tables.ts';

export const approvalNotes = pgTable(
  'approval_notes',
  {
    orgId: orgId(),
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid().notNull(),
    monday: date().notNull(),
    decision: text().$type<ApprovalNote['decision']>().notNull(),
    comment: text().notNull(),
    managerId: uuid().notNull(),
    workedMinutes: integer().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    belongsToUser(table),
    belongsToUser({ orgId: table.orgId, userId: table.managerId }),
    index('approval_notes_by_person').on(table.orgId, table.userId, table.monday),
  ],
);
