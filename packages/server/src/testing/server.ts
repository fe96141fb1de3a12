import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { createLog } from '../platform/log.ts';
import { startServer } from '../server.ts';
import { Person } from './person.ts';

/** Set to run the server's tests on PostgreSQL. Each test server gets a database of its own there. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

export async function onPostgres(statement, url = postgresUrl) {
  const client = new Client(url);
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty data folder and, on PostgreSQL, an empty database. */
export async function freshStorage() {
  const dataDir = await mkdtemp(join(tmpdir(), 'worktime-test-'));
  const name = `worktime_test_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) await onPostgres(`create database ${name}`);
  return {
    dataDir,
    databaseUrl: postgresUrl && new URL(name, postgresUrl).href,
    async remove() {
      if (postgresUrl) await onPostgres(`drop database ${name} with (force)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

/** The real server on a real database and a free port, with a clock that stands until it is set. */
export async function startTestServer(overrides = {}) {
  const storage = await freshStorage();
  const { dataDir, databaseUrl } = storage;
  const clock = { now: '2027-01-20T10:00:00.000Z' };
  const settings = { port: 0, host: '127.0.0.1', dataDir, databaseUrl, ...overrides };
  const server = await startServer(settings, { now: () => clock.now, log: createLog('error') });
  const testServer = {
    ...server,
    settings,
    clock,
    setTime(time) {
      clock.now = new Date(time).toISOString();
    },
    /** Reads or writes as the tables' owner, past every policy. */
    async query(statement) {
      let rows;
      await server.services.database.setUp(async (db) => {
        ({ rows } = await db.execute(statement));
      });
      return rows;
    },
    anonymous: () => new Person(testServer),
    /** A new organisation. Resolves to its owner. */
    firm: (organisation = {}, owner = {}) =>
      Person.register(testServer, {
        displayName: 'Owner',
        organisation: { name: 'Putki Oy', tier: 'full', industry: 'other', ...organisation },
        ...owner,
      }),
    async stop() {
      await server.stop();
      await storage.remove();
    },
  };
  return testServer;
}
