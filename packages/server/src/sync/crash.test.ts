import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { Person } from '../testing/person.ts';
import { freshStorage } from '../testing/server.ts';

const KILLS = Number(process.env.KILLS ?? 3);
const HOUR_MS = 3_600_000;

async function startProcess({ dataDir, databaseUrl }) {
  const env = { PORT: '0', DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  const child = spawn(process.execPath, ['packages/server/src/main.ts'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await new Promise((started, failed) => {
    child.once('exit', () => failed(new Error('The server did not start')));
    child.stdout.on('data', (output) => /http:\/\/[\d.:]+/.exec(output)?.forEach(started));
  });
  return { url, kill: () => Promise.all([once(child, 'exit'), child.kill('SIGKILL')]) };
}

test(
  `${KILLS} kills in the middle of writing lose no answered action and repeat none`,
  { timeout: 60_000 + KILLS * 20_000 },
  async () => {
    const storage = await freshStorage();
    const server = await startProcess(storage);
    const organisation = { name: 'Putki Oy', tier: 'simple', industry: 'other' };
    const worker = await Person.register(server, { displayName: 'Owner', organisation });
    const answered = [];
    let waiting;
    // An answered action is never sent again, so one that the crash lost would stay lost.
    const deliver = async () => {
      const at = (hours) =>
        new Date(Date.parse('2020-01-01') + (2 * answered.length + hours) * HOUR_MS).toISOString();
      const id = randomUUID();
      waiting ??= ['entry.clockIn', 'entry.clockOut'].map((type, hours) => ({
        clientId: randomUUID(),
        type,
        at: at(hours),
        data: { id },
      }));
      const { results } = await worker.ok('POST /sync', {
        userId: worker.id,
        sentAt: new Date().toISOString(),
        actions: waiting,
      });
      answered.push({
        id: waiting[0].data.id,
        statuses: results.map(({ status }) => status),
        version: 2,
        heldReason: null,
      });
      waiting = undefined;
    };
    try {
      for (let kill = 0; kill < KILLS; kill++) {
        await deliver();
        const writing = (async () => {
          for (;;) await deliver();
        })().catch((error) => error);
        await setTimeout(20 + ((kill * 37) % 130));
        await server.kill();
        expect(await writing).toBeInstanceOf(TypeError);
        Object.assign(server, await startProcess(storage));
      }
      await deliver();
      const stored = [];
      for (let after = ''; after !== null;) {
        const page = await worker.ok(
          `GET /entries?from=2020-01-01&to=2026-12-31&limit=1000${after}`,
        );
        stored.push(...page.items);
        after = page.next && `&after=${page.next}`;
      }
      expect(
        stored.map(({ id, version, heldReason }) => ({
          id,
          statuses: ['stored', 'stored'],
          version,
          heldReason,
        })),
      ).toEqual(answered);
    } finally {
      await server.kill();
      await storage.remove();
    }
  },
);
