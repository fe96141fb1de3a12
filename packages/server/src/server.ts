import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { type Instant, toInstant } from '@worktime/domain';
import type { Logger } from 'pino';
import { jobs as allJobs, routes } from './features.ts';
import type { Database } from './platform/database/database.ts';
import { stopRendering } from './platform/files/render.ts';
import { createApp } from './platform/http/app.ts';
import { openJobs } from './platform/jobs.ts';
import { createLog } from './platform/log.ts';
import { createMailer } from './platform/mail.ts';
import type { Services } from './platform/services.ts';
import { type Settings, StartError } from './platform/settings.ts';
import { openSigner } from './platform/signer.ts';

export interface Server {
  url: string;
  services: Services;
  stop(): Promise<void>;
}

/** Migrates, then serves. The clock is an argument so that tests and the demo can set the time. */
export async function startServer(
  settings: Settings,
  {
    now = () => toInstant(Date.now()),
    log = createLog(),
  }: { now?: () => Instant; log?: Logger } = {},
): Promise<Server> {
  const database = await openDatabase(settings, log);
  const signer = await openSigner(database);
  const jobs = await openJobs(database, allJobs, log);
  const http = createServer();
  const stop = async (): Promise<void> => {
    await new Promise((closed) => http.close(closed));
    await Promise.all([jobs.stop(), stopRendering()]);
    await database.close();
  };

  await once(http.listen(settings.port, settings.host), 'listening').catch(async (error: Error) => {
    await stop();
    throw new StartError(
      `Cannot listen on HOST ${settings.host}, PORT ${settings.port}: ${error.message}`,
    );
  });
  const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host;
  const url = `http://${host}:${(http.address() as AddressInfo).port}`;
  const appLink = (path: string): string =>
    `${settings.devAppOrigin ?? settings.publicUrl ?? url}/app${path}`;
  const services = { database, jobs, signer, log, now, appLink, mailer: createMailer(settings) };
  const listener = getRequestListener(createApp(routes, services, settings).fetch);
  http.on('request', (request, response) => void listener(request, response));
  await jobs.work(services);
  return { url, services, stop };
}

async function openDatabase({ databaseUrl, dataDir }: Settings, log: Logger): Promise<Database> {
  // Loaded only when used, as the embedded database is large.
  if (databaseUrl)
    return (await import('./platform/database/postgres.ts')).openPostgres(databaseUrl, log);
  return (await import('./platform/database/embedded.ts')).openEmbedded(dataDir, log);
}
