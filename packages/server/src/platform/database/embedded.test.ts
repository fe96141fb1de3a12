import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { createLog } from '../log.ts';
import { openEmbedded } from './embedded.ts';

const folder = fs.mkdtempSync(join(tmpdir(), 'worktime-test-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

test('each commit reaches the disk, a second server is refused, and the data survives a restart', async () => {
  const database = await openEmbedded(folder, createLog());
  await expect(openEmbedded(folder, createLog())).rejects.toThrow('Another server is using');

  const fsync = vi.spyOn(fs, 'fsyncSync');
  syncBuiltinESMExports();
  for (const name of ['a', 'b', 'c']) {
    fsync.mockClear();
    await database.transaction('sign-in', (tx) =>
      tx.execute(`insert into server_secrets values ('${name}', '')`),
    );
    expect(fsync).toHaveBeenCalled();
  }
  await database.close();

  const reopened = await openEmbedded(folder, createLog());
  const { rows } = await reopened.transaction('sign-in', (tx) =>
    tx.execute('select name from server_secrets'),
  );
  await reopened.close();
  expect(rows).toHaveLength(3);
});

test('upkeep vacuums and checkpoints by itself', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const database = await openEmbedded(folder, createLog());
  const state = async () => {
    let rows;
    await database.setUp(async (db) => {
      ({ rows } =
        await db.execute(`select reltuples::int as counted, checkpoint_lsn::text as checkpoint
        from pg_class, pg_control_checkpoint() where relname = 'magic_links'`));
    });
    return rows[0];
  };
  const before = await state();
  vi.advanceTimersByTime(10 * 60_000);
  await expect
    .poll(state, { timeout: 30_000 })
    .not.toMatchObject({ checkpoint: before.checkpoint });
  // A table's row count is -1 until it has been vacuumed.
  expect([before.counted, (await state()).counted]).toEqual([-1, 0]);
  await database.close();
  vi.useRealTimers();
});
