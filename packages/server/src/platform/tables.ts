import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, orgId } from './database/columns.ts';

export const serverSecrets = pgTable('server_secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});

/** Written by a trigger, and append-only for the server's roles. */
export const audit = pgTable(
  'audit',
  {
    orgId: orgId(),
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    tableName: text().notNull(),
    rowId: uuid().notNull(),
    actorId: uuid(),
    action: text().notNull(),
    reason: text().notNull(),
    at: instant().notNull(),
    before: jsonb(),
    after: jsonb(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    index().on(table.orgId, table.rowId),
  ],
);
