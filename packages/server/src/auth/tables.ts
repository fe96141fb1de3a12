import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, orgId } from '../platform/database/columns.ts';
import { accounts, belongsToUser } from '../team/tables.ts';

export const magicLinks = pgTable('magic_links', {
  tokenHash: text().primaryKey(),
  accountId: uuid()
    .notNull()
    .references(() => accounts.id),
  expiresAt: instant().notNull(),
});

/** One signed-in device. Its refresh token names this row and its counter. */
export const sessions = pgTable(
  'sessions',
  {
    orgId: orgId(),
    id: uuid().notNull(),
    userId: uuid().notNull(),
    counter: integer().notNull(),
    createdAt: instant().notNull(),
    refreshedAt: instant().notNull(),
    revokedAt: instant(),
    /** Where Expo delivers this device's notifications. It goes with the sign-in. */
    pushToken: text(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    belongsToUser(table),
    index().on(table.orgId, table.userId),
  ],
);
