import {
  Calendar,
  DAY,
  type Entry,
  fromMinute,
  type Instant,
  type Period,
  type Span,
  toMinute,
} from '@worktime/domain';
import { and, eq, gte, lt, not, type SQL, sql } from 'drizzle-orm';
import { recordColumns } from '../platform/database/columns.ts';
import { prepared, type Transaction } from '../platform/database/database.ts';
import { entries, isUnsettled } from './tables.ts';

export const entryColumns = recordColumns(entries);

/** Covers the week of any moment, and every entry that could overlap one that starts then. */
const NEARBY = 8 * DAY;

const placeholder = (name: string): SQL => sql`${sql.placeholder(name)}`;

const selectById = prepared((tx) =>
  tx
    .select(entryColumns)
    .from(entries)
    .where(eq(entries.id, placeholder('id')))
    .prepare('entry'),
);

const selectNamedAndUnsettled = prepared((tx) =>
  tx
    .select(entryColumns)
    .from(entries)
    .where(eq(entries.id, placeholder('id')))
    .unionAll(
      tx
        .select(entryColumns)
        .from(entries)
        .where(and(eq(entries.userId, placeholder('userId')), isUnsettled)),
    )
    .prepare('entries_named_and_unsettled'),
);

/** Each row of the three arrays is one person and a span in which their entries start. */
const selectInSpans = prepared((tx) =>
  tx
    .select(entryColumns)
    .from(entries)
    .innerJoin(
      sql`unnest(${placeholder('userIds')}::uuid[], ${placeholder('starts')}::timestamptz[], ${placeholder('ends')}::timestamptz[])
        as wanted(person, since, until)`,
      and(
        eq(entries.userId, sql`person`),
        gte(entries.start, sql`since`),
        lt(entries.start, sql`until`),
      ),
    )
    .where(not(entries.removed))
    .prepare('entries_in_spans'),
);

export async function findEntry(tx: Transaction, id: string): Promise<Entry | undefined> {
  const [entry] = await selectById(tx).execute({ id });
  return entry;
}

export async function entriesInSpans(
  tx: Transaction,
  spans: (Span & { userId: string })[],
): Promise<Entry[]> {
  const rows = await selectInSpans(tx).execute({
    userIds: spans.map(({ userId }) => userId),
    starts: spans.map(({ start }) => fromMinute(start)),
    ends: spans.map(({ end }) => fromMinute(end)),
  });
  return distinct(rows);
}

/** One person's entries that start in the period. */
export function entriesIn(
  tx: Transaction,
  userId: string,
  period: Period,
  timezone: string,
): Promise<Entry[]> {
  return entriesInSpans(tx, [{ userId, ...Calendar.of(timezone).spanOf(period) }]);
}

/** What an action on one entry must see: that entry, the unsettled ones, and all that lie near them. */
export async function entriesAround(
  tx: Transaction,
  { id, userId, moment }: { id: string; userId: string; moment: Instant },
): Promise<Entry[]> {
  const anchors = await selectNamedAndUnsettled(tx).execute({ id, userId });
  const days = new Set(
    [moment, ...anchors.map(({ start }) => start)].map((each) => toMinute(each.slice(0, 10))),
  );
  const spans = [...days].map((day) => ({ userId, start: day - NEARBY, end: day + NEARBY }));
  return distinct([...anchors, ...(await entriesInSpans(tx, spans))]);
}

export function startsIn(period: Period, timezone: string): SQL | undefined {
  const { start, end } = Calendar.of(timezone).spanOf(period);
  return and(
    gte(entries.start, fromMinute(start)),
    lt(entries.start, fromMinute(end)),
    not(entries.removed),
  );
}

export function selectEntries(tx: Transaction, condition: SQL | undefined): Promise<Entry[]> {
  return tx.select(entryColumns).from(entries).where(condition).orderBy(entries.start, entries.id);
}

export function distinct(rows: Entry[]): Entry[] {
  return [...new Map(rows.map((entry) => [entry.id, entry])).values()];
}

const placeholders = Object.fromEntries(
  Object.entries(entryColumns).map(([name, column]) => [
    name,
    sql`${sql.param(sql.placeholder(name), column)}`,
  ]),
) as Record<keyof Entry, SQL>;

const insertEntry = prepared((tx) =>
  tx.insert(entries).values(placeholders).prepare('entry_insert'),
);

const updateEntry = prepared((tx) => {
  const { id, userId: _fixed, ...changing } = placeholders;
  return tx.update(entries).set(changing).where(eq(entries.id, id)).prepare('entry_update');
});

export async function saveEntries(tx: Transaction, changed: Entry[]): Promise<void> {
  for (const entry of changed) {
    await (entry.version === 1 ? insertEntry : updateEntry)(tx).execute({ ...entry });
  }
}
