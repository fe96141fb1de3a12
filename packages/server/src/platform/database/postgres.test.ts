import { expect, onTestFinished, test } from 'vitest';
import { expirePositions } from '../../entries/positions.ts';
import { remindOfTimers } from '../../notifications/timer-reminder.ts';
import { freshStorage, onPostgres, postgresUrl, startTestServer } from '../../testing/server.ts';

test.runIf(postgresUrl)(
  'an owner that is no superuser can migrate and serve, with firms kept apart',
  async () => {
    const storage = await freshStorage();
    const url = new URL(storage.databaseUrl);
    const name = url.pathname.slice(1);
    await onPostgres(`create role ${name} login createrole password '${name}'`);
    onTestFinished(async () => {
      await storage.remove();
      await onPostgres(`drop role ${name}`);
    });
    await onPostgres(`alter database ${name} owner to ${name}`);
    Object.assign(url, { username: name, password: name });

    const server = await startTestServer({ databaseUrl: url.href });
    onTestFinished(() => server.stop());
    const [owner, stranger] = [await server.firm(), await server.firm()];
    const { id } = await (await owner.hire()).work('2027-01-11 08:00', '12:00');
    for (const job of [expirePositions, remindOfTimers]) await job.run({}, server.services);
    expect((await owner.call(`GET /entries/${id}`)).status).toBe(200);
    expect((await stranger.call(`GET /entries/${id}`)).status).toBe(404);
  },
);
