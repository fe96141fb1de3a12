import { checkReach, type Entry, type EntryHistory, orThrow, Refusal } from '@worktime/domain';
import { fields } from '@worktime/domain/schemas';
import { and, eq, sql } from 'drizzle-orm';
import type { Member } from '../pipeline/member.ts';
import { actionRoute, memberRoute } from '../pipeline/routes.ts';
import { pageOfRows, rowsForPage } from '../platform/http/page.ts';
import type { Route } from '../platform/http/route.ts';
import { askedPerson } from '../team/store.ts';
import { entryHandlers } from './handlers.ts';
import { revisionsOf } from './history.ts';
import { positionsOf } from './positions.ts';
import { entryColumns, findEntry, startsIn } from './store.ts';
import { entries } from './tables.ts';

const byId = fields.input.merge({ id: fields.id });

async function reachableEntry({ tx, actor }: Member, id: string): Promise<Entry> {
  const entry = await findEntry(tx, id);
  if (!entry) throw new Refusal('not_found');
  orThrow(checkReach(actor, entry.userId));
  return entry;
}

export const entryRoutes: Route[] = [
  memberRoute({
    method: 'GET',
    path: '/entries',
    summary:
      'The entries that start in a period, running and held ones too. A manager gets everyone’s',
    who: 'employee',
    input: fields.page
      .merge({ ...fields.period, 'userId?': fields.id })
      .narrow(fields.isReportable),
    async handle(query, member) {
      const userId = await askedPerson(member, query.userId);
      const last = query.after ? await reachableEntry(member, query.after) : undefined;
      const rows = await member.tx
        .select(entryColumns)
        .from(entries)
        .where(
          and(
            startsIn(query, member.organisation.timezone),
            userId ? eq(entries.userId, userId) : undefined,
            last && sql`(${entries.start}, ${entries.id}) > (${last.start}, ${last.id})`,
          ),
        )
        .orderBy(entries.start, entries.id)
        .limit(rowsForPage(query));
      return pageOfRows(rows, query);
    },
  }),
  memberRoute({
    method: 'GET',
    path: '/entries/:id',
    summary: 'One entry',
    who: 'employee',
    input: byId,
    handle: ({ id }, member) => reachableEntry(member, id),
  }),
  memberRoute({
    method: 'GET',
    path: '/entries/:id/history',
    summary: 'An entry with every change to it, and the positions of its punches',
    who: 'employee',
    input: byId,
    handle: async ({ id }, member): Promise<EntryHistory> => ({
      entry: await reachableEntry(member, id),
      revisions: await revisionsOf(member.tx, id),
      positions: await positionsOf(member.tx, id),
    }),
  }),
  actionRoute({
    method: 'POST',
    path: '/entries',
    summary: 'Add an entry. A manager adds one for someone else with userId and a reason',
    status: 201,
    handler: entryHandlers.create,
  }),
  actionRoute({
    method: 'PATCH',
    path: '/entries/:id',
    summary: 'Change an entry. A manager corrects a locked or someone else’s one with a reason',
    handler: entryHandlers.update,
  }),
  actionRoute({
    method: 'DELETE',
    path: '/entries/:id',
    summary: 'Remove an entry. Its history stays',
    handler: entryHandlers.remove,
  }),
];
