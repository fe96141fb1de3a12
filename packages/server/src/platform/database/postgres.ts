import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { StartError } from '../settings.ts';
import {
  type Database,
  drizzleOptions,
  enterScope,
  migrationsFolder,
  sqlState,
  type Transaction,
  Unavailable,
} from './database.ts';

/** Past this the server answers 503, and the device keeps its queue and tries again. */
const PATIENCE_MS = 5000;

/** Classes of error that pass: connection, deadlock, resources, lock, time-out and shutdown. */
const PASSING = /^(08|40|53|55|57)/;

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  const pool = new Pool({
    connectionString,
    statement_timeout: PATIENCE_MS,
    connectionTimeoutMillis: PATIENCE_MS,
    // For a server that has stopped answering, and so cannot enforce its own time-out.
    query_timeout: PATIENCE_MS + 1000,
    options: '-c timezone=UTC -c datestyle=ISO',
  });
  const connectionLost = (error: Error): void =>
    log.warn({ err: error }, 'A database connection was lost');
  pool.on('error', connectionLost);
  pool.on('connect', (client) => client.on('error', connectionLost));
  // One Drizzle for each connection, so that prepared queries outlive their transaction.
  const drizzles = new WeakMap<PoolClient, Transaction>();

  const database: Database = {
    async transaction(scope, work, options) {
      const client = await pool.connect().catch(unavailable);
      const tx = drizzles.get(client) ?? drizzle(client, drizzleOptions);
      drizzles.set(client, tx);
      try {
        const begin = options?.snapshot ? 'begin isolation level repeatable read' : 'begin';
        await client.query(`${begin}; ${enterScope(scope)}`).catch(unavailable);
        const result = await work(tx);
        await client.query('commit').catch(unavailable);
        client.release();
        return result;
      } catch (error) {
        await client.query('rollback').then(
          () => client.release(),
          () => client.release(true),
        );
        throw isPassing(error)
          ? new Unavailable('The database did not answer', { cause: error })
          : error;
      }
    },
    async setUp(work) {
      const client = new Client({ connectionString });
      await client.connect().catch((error: Error) => {
        throw new StartError(`The database of DATABASE_URL cannot be reached: ${error.message}`);
      });
      try {
        await client.query(`select pg_advisory_lock(hashtext('worktime set-up'))`);
        await work(drizzle(client, drizzleOptions));
      } finally {
        await client.end();
      }
    },
    jobStore: { connectionString, max: 2 },
    close: () => pool.end(),
  };
  await database.setUp((db) => migrate(db as NodePgDatabase, { migrationsFolder }));
  return database;
}

function unavailable(cause: unknown): never {
  throw new Unavailable('The database did not answer', { cause });
}

function isPassing(error: unknown): boolean {
  // A query that failed with no word from the server lost its connection or ran out of time.
  return error instanceof DrizzleQueryError && PASSING.test(sqlState(error) ?? '08');
}
