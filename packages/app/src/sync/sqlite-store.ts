import type { QueuedAction } from '@worktime/domain';
import { type Kept, type LocalStore, nothingKept } from './device.ts';
import { takingTurns } from './turns.ts';

/** The part of expo-sqlite that the store uses. Tests give it Node's SQLite. */
export interface Sqlite {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: string[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: string[]): Promise<Row[]>;
  withTransactionAsync(work: () => Promise<void>): Promise<void>;
}

/** A phone's store. Open each database once: its one connection must run one transaction at a time. */
export async function sqliteStore(db: Sqlite): Promise<LocalStore> {
  await db.execAsync(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma secure_delete = on;
    create table if not exists queue (position integer primary key, client_id text not null unique, json text not null);
    create table if not exists kept (only_row integer primary key check (only_row = 1), json text not null);
  `);
  const exclusively = takingTurns();
  const write = (work: () => Promise<void>): Promise<void> =>
    exclusively('db', () => db.withTransactionAsync(work));
  const select = async <Value>(from: string): Promise<Value[]> =>
    (await db.getAllAsync<{ json: string }>(`select json from ${from}`, [])).map(
      ({ json }) => JSON.parse(json) as Value,
    );
  const readKept = async (): Promise<Kept> => (await select<Kept>('kept'))[0] ?? nothingKept;

  return {
    read: () =>
      exclusively('db', async () => ({
        ...(await readKept()),
        queue: await select<QueuedAction>('queue order by position'),
      })),
    append: (actions) =>
      write(async () => {
        for (const action of actions) {
          await db.runAsync('insert into queue (client_id, json) values (?, ?)', [
            action.clientId,
            JSON.stringify(action),
          ]);
        }
      }),
    settle: (answered, change) =>
      write(async () => {
        await db.runAsync('delete from queue where client_id in (select value from json_each(?))', [
          JSON.stringify(answered),
        ]);
        await db.runAsync('insert or replace into kept values (1, ?)', [
          JSON.stringify(change(await readKept())),
        ]);
      }),
    // A phone runs one copy of the app, so nobody else writes.
    watch: () => () => undefined,
  };
}
