import { runCommand, stopSignal } from './platform/process.ts';
import { readSettings } from './platform/settings.ts';
import { startServer } from './server.ts';

await runCommand(async () => {
  const settings = readSettings(process.env);
  console.log(
    settings.databaseUrl
      ? 'Connecting to PostgreSQL…'
      : `Opening the database in ${settings.dataDir}…`,
  );
  const server = await startServer(settings);
  const stopped = stopSignal();
  if (!settings.smtpUrl)
    console.log(`SMTP_URL is not set, so mail is saved in ${settings.dataDir}/mail.`);
  console.log(`Work Time Monitoring is at ${server.services.appLink('/')}`);
  await stopped;
  await server.stop();
});
