import { type Instant, toInstant } from '@worktime/domain';
import { getTableColumns, type HasDefault, type NotNull, sql, type Table } from 'drizzle-orm';
import { customType, type PgUUIDBuilderInitial, uuid } from 'drizzle-orm/pg-core';

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (text) => toInstant(Date.parse(text)),
});

/** Filled in from the transaction's organisation, so no insert can name another. */
export const orgId = (): HasDefault<NotNull<PgUUIDBuilderInitial<''>>> =>
  uuid()
    .notNull()
    .default(sql`nullif(current_setting('worktime.org', true), '')::uuid`);

/** A tenant table's columns as the domain knows them. */
export function recordColumns<Some extends Table>(
  table: Some,
): Omit<Some['_']['columns'], 'orgId'> {
  const { orgId: _tenant, ...columns } = getTableColumns(table);
  return columns;
}
