import type { Contract, Dated, Industry, Invite, Language, Role, Tier } from '@worktime/domain';
import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  foreignKey,
  type ForeignKeyBuilder,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, orgId } from '../platform/database/columns.ts';

export const organisations = pgTable('organisations', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  tier: text().$type<Tier>().notNull(),
  industry: text().$type<Industry>().notNull(),
  timezone: text().notNull(),
  requireLocation: boolean().notNull(),
  locationPurpose: text().notNull(),
  createdAt: instant().notNull(),
});

/** Apart from `users`, so that a leaver's address can join another firm while their records stay. */
export const accounts = pgTable('accounts', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text(),
  emailProvenAt: instant(),
});

export const users = pgTable(
  'users',
  {
    orgId: orgId().references(() => organisations.id),
    id: uuid().notNull(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    email: text().notNull(),
    displayName: text().notNull(),
    role: text().$type<Role>().notNull(),
    language: text().$type<Language>().notNull(),
    active: boolean().notNull(),
    deactivatedAt: instant(),
    wages: jsonb().$type<Dated<number>>().notNull(),
    contracts: jsonb().$type<Dated<Contract>>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    unique('users_once_in_a_firm').on(table.accountId, table.orgId),
    uniqueIndex('users_one_firm_at_a_time')
      .on(table.accountId)
      .where(sql`active`),
    uniqueIndex('users_one_owner')
      .on(table.orgId)
      .where(sql`role = 'owner'`),
  ],
);

/** Foreign keys ignore row-level security, so each one includes the organisation. */
export function belongsToUser(table: {
  orgId: AnyPgColumn;
  userId: AnyPgColumn;
}): ForeignKeyBuilder {
  return foreignKey({
    columns: [table.orgId, table.userId],
    foreignColumns: [users.orgId, users.id],
  });
}

export const invites = pgTable(
  'invites',
  {
    orgId: orgId().references(() => organisations.id),
    id: uuid().notNull(),
    email: text().notNull(),
    role: text().$type<Invite['role']>().notNull(),
    codeHash: text().notNull().unique('invites_code'),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);

export const workTypes = pgTable(
  'work_types',
  {
    orgId: orgId().references(() => organisations.id),
    id: uuid().notNull(),
    name: text().notNull(),
    archived: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);
