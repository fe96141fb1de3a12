import type { Dated } from '@worktime/domain';
import { boolean, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { orgId } from '../platform/database/columns.ts';
import { organisations } from '../team/tables.ts';

export const customers = pgTable(
  'customers',
  {
    orgId: orgId().references(() => organisations.id),
    id: uuid().notNull(),
    name: text().notNull(),
    archived: boolean().notNull(),
    billingRates: jsonb().$type<Dated<number>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);
