import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database, Transaction } from './database/database.ts';
import type { Services } from './services.ts';

/** Work that happens after a request, is retried when it fails, and runs on one server only. */
export interface Job<Data extends object = object> {
  name: string;
  /** A cron expression, for a job that runs by itself. */
  schedule?: string;
  run(data: Data, services: Services): Promise<void>;
}

export interface Jobs {
  /** The job exists only if the transaction commits. */
  send<Data extends object>(
    tx: Transaction,
    job: Job<Data>,
    data: Data,
    options?: { afterSeconds: number },
  ): Promise<void>;
  work(services: Services): Promise<void>;
  stop(): Promise<void>;
}

const DAY_SECONDS = 86_400;

/** From 5 s up to an hour apart, which outlasts a mail server that is down for a day. */
const retries = { retryLimit: 40, retryDelay: 5, retryBackoff: true, retryDelayMax: 3600 };

export async function openJobs(database: Database, all: Job[], log: Logger): Promise<Jobs> {
  const boss = new PgBoss(database.jobStore);
  boss.on('error', (error) => log.error({ err: error }, 'The job queue failed'));
  await database.setUp(async (db) => {
    await boss.start();
    for (const { name, schedule } of all) {
      const policy = schedule ? { retryLimit: 0 } : retries;
      await boss.createQueue(name, { ...policy, deleteAfterSeconds: DAY_SECONDS });
      if (schedule) await boss.schedule(name, schedule);
    }
    const roles = sql.raw('worktime_tenant, worktime_sign_in');
    await db.execute(sql`grant usage on schema pgboss to ${roles}`);
    await db.execute(sql`grant select, insert on all tables in schema pgboss to ${roles}`);
  });
  return {
    async send(tx, job, data, options) {
      await boss.send(job.name, data, {
        db: fromDrizzle(tx, sql),
        startAfter: options?.afterSeconds,
      });
    },
    async work(services) {
      for (const job of all) {
        const pace = job.schedule
          ? { pollingIntervalSeconds: 30 }
          : { pollingIntervalSeconds: 1, batchSize: 20, burstWhenBatchFull: true };
        await boss.work<object>(job.name, { ...pace, perJobResults: true }, async (batch) => {
          const results = [];
          for (const { id, data } of batch)
            results.push({ id, status: await attempt(job, data, services) });
          return results;
        });
      }
    },
    stop: () => boss.stop(),
  };
}

async function attempt(
  job: Job,
  data: object,
  services: Services,
): Promise<'completed' | 'failed'> {
  try {
    await job.run(data, services);
    return 'completed';
  } catch (error) {
    services.log.warn({ err: error, job: job.name }, 'A job failed');
    return 'failed';
  }
}
