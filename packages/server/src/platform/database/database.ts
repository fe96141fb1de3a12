import { fileURLToPath } from 'node:url';
import { DrizzleQueryError } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { ConstructorOptions } from 'pg-boss';
import { escapeLiteral } from 'pg';

/** What the two drivers' results have in common. */
interface RawResult extends PgQueryResultHKT {
  type: { rows: unknown[] };
}

export type Transaction = PgDatabase<RawResult>;

/**
 * Whose rows a transaction can reach. Row-level security enforces it, so queries name no
 * organisation: one firm's rows, the few that signing in needs, or those that upkeep jobs need.
 */
export type Scope = { orgId: string } | 'sign-in' | 'upkeep';

export interface Database {
  transaction<Result>(
    scope: Scope,
    work: (tx: Transaction) => Promise<Result>,
    options?: { snapshot: true },
  ): Promise<Result>;
  /** Runs as the tables' owner, and on one server at a time. */
  setUp(work: (db: Transaction) => Promise<void>): Promise<void>;
  jobStore: ConstructorOptions;
  close(): Promise<void>;
}

/** The database did not answer in time. The same request may well succeed later. */
export class Unavailable extends Error {}

export const drizzleOptions = { casing: 'snake_case' } as const;

export const migrationsFolder = fileURLToPath(new URL('../../../migrations', import.meta.url));

/** Literal SQL, so that it can travel with `begin` in one round trip. */
export function enterScope(scope: Scope): string {
  if (scope === 'sign-in') return 'set local role worktime_sign_in';
  if (scope === 'upkeep') return 'set local role worktime_upkeep';
  const orgId = escapeLiteral(scope.orgId);
  return `select set_config('role', 'worktime_tenant', true), set_config('worktime.org', ${orgId}, true)`;
}

/** For the paths that every punch takes: a connection builds and plans the query only once. */
export function prepared<Query>(build: (tx: Transaction) => Query): (tx: Transaction) => Query {
  const built = new WeakMap<Transaction, Query>();
  return (tx) => {
    const query = built.get(tx) ?? build(tx);
    built.set(tx, query);
    return query;
  };
}

/** The row of a query that always returns one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('A query returned no row');
  return row;
}

/** PostgreSQL's five-character error code, if that is where the error came from. */
export function sqlState(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const isFromServer = cause instanceof Error && 'severity' in cause && 'code' in cause;
  return isFromServer ? String(cause.code) : undefined;
}

export const UNIQUE_VIOLATION = '23505';
