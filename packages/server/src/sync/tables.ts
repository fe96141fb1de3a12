import type { SyncResult } from '@worktime/domain';
import { json, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant, orgId } from '../platform/database/columns.ts';
import { belongsToUser } from '../team/tables.ts';

/** One for each action that a queue has delivered. It commits with the action's effect. */
export const receipts = pgTable(
  'receipts',
  {
    orgId: orgId(),
    userId: uuid().notNull(),
    clientId: uuid().notNull(),
    /** As it was sent, so that a refused one is not lost. `json`, since `jsonb` refuses some text. */
    action: json().$type<object>().notNull(),
    result: json().$type<SyncResult>().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.userId, table.clientId] }),
    belongsToUser(table),
  ],
);
