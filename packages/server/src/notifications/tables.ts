import type { News } from '@worktime/domain';
import { bigint, index, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant, orgId } from '../platform/database/columns.ts';
import { belongsToUser } from '../team/tables.ts';

export const notifications = pgTable(
  'notifications',
  {
    orgId: orgId(),
    id: uuid().notNull().defaultRandom(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid().notNull(),
    news: jsonb().$type<News>().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    belongsToUser(table),
    index('notifications_by_person').on(table.orgId, table.userId, table.position),
  ],
);
