import type {
  Break,
  Entry,
  EntryStatus,
  HeldReason,
  LostEdit,
  PunchPosition,
} from '@worktime/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { customers } from '../customers/tables.ts';
import { instant, orgId } from '../platform/database/columns.ts';
import { belongsToUser } from '../team/tables.ts';

/** Running or held: the entries that any later change may have to look at, however old. */
export const isUnsettled = sql`("end" is null or held_reason is not null) and not removed`;

// The constraint against overlap is in the guards migration, as Drizzle cannot express it.
export const entries = pgTable(
  'entries',
  {
    orgId: orgId(),
    id: uuid().notNull(),
    userId: uuid().notNull(),
    start: instant().notNull(),
    end: instant(),
    breaks: jsonb().$type<Break[]>().notNull(),
    breakMinutes: integer().notNull(),
    workType: text(),
    customerId: uuid(),
    note: text().notNull(),
    emergency: boolean().notNull(),
    status: text().$type<EntryStatus>().notNull(),
    heldReason: text().$type<HeldReason>(),
    noLocation: boolean().notNull(),
    wrongClock: boolean().notNull(),
    addedAfterApproval: boolean().notNull(),
    corrected: boolean().notNull(),
    removed: boolean().notNull(),
    lastEdits: jsonb().$type<Entry['lastEdits']>().notNull(),
    lostEdits: jsonb().$type<LostEdit[]>().notNull(),
    version: integer().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    belongsToUser(table),
    foreignKey({
      columns: [table.orgId, table.customerId],
      foreignColumns: [customers.orgId, customers.id],
    }),
    index('entries_by_person').on(table.orgId, table.userId, table.start),
    index('entries_unsettled').on(table.orgId, table.userId).where(isUnsettled),
    index('entries_submitted')
      .on(table.orgId)
      .where(sql`status = 'submitted' and not removed`),
    uniqueIndex('entries_one_timer')
      .on(table.orgId, table.userId)
      .where(sql`"end" is null and held_reason is null and not removed`),
    check(
      'entries_counted_times',
      sql`held_reason is not null or "end" is null or ("end" > start and "end" - start <= interval '24 hours')`,
    ),
  ],
);

/** Apart from entries and outside the audit, so that coordinates can expire without a trace. */
export const punchPositions = pgTable(
  'punch_positions',
  {
    orgId: orgId(),
    entryId: uuid().notNull(),
    punch: text().$type<PunchPosition['punch']>().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    accuracyM: doublePrecision(),
    storedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.entryId, table.punch] }),
    foreignKey({
      columns: [table.orgId, table.entryId],
      foreignColumns: [entries.orgId, entries.id],
    }),
  ],
);
