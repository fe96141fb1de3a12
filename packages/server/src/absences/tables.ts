import type { Absence, AbsenceType } from '@worktime/domain';
import { date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { orgId } from '../platform/database/columns.ts';
import { belongsToUser } from '../team/tables.ts';

export const absences = pgTable(
  'absences',
  {
    orgId: orgId(),
    id: uuid().notNull(),
    userId: uuid().notNull(),
    type: text().$type<AbsenceType>().notNull(),
    fromDate: date().notNull(),
    toDate: date().notNull(),
    note: text().notNull(),
    status: text().$type<Absence['status']>().notNull(),
    decidedBy: uuid(),
    comment: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    belongsToUser(table),
    index('absences_by_person').on(table.orgId, table.userId, table.toDate),
  ],
);
