import { limits, Refusal } from '@worktime/domain';

export interface PageQuery {
  limit?: number;
  after?: string;
}

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

/** How many rows to read: one past the page tells whether another page follows. */
export function rowsForPage({ limit = limits.defaultPageSize }: PageQuery): number {
  return limit + 1;
}

export function pageOfRows<Item extends { id: string }>(
  rows: Item[],
  query: PageQuery,
): Page<Item> {
  const items = rows.slice(0, rowsForPage(query) - 1);
  return { items, next: rows.length > items.length ? (items.at(-1)?.id ?? null) : null };
}

/** For lists that are short enough to read whole. */
export function pageOfList<Item extends { id: string }>(
  list: Item[],
  query: PageQuery,
): Page<Item> {
  const start = list.findIndex(({ id }) => id === query.after) + 1;
  if (query.after && start === 0) throw new Refusal('invalid', { after: 'invalid' });
  return pageOfRows(list.slice(start), query);
}

const finnish = new Intl.Collator('fi');

/** Sorted here, because the embedded database has no Finnish collation. */
export function sortedBy<Key extends string, Item extends Record<Key, string>>(
  key: Key,
  items: Item[],
): Item[] {
  return items.toSorted((a, b) => finnish.compare(a[key], b[key]));
}
