import type { Instant } from '@worktime/domain';
import type { Logger } from 'pino';
import type { Database } from './database/database.ts';
import type { Jobs } from './jobs.ts';
import type { Mailer } from './mail.ts';
import type { Signer } from './signer.ts';

/** All that the features need from outside themselves. */
export interface Services {
  database: Database;
  jobs: Jobs;
  mailer: Mailer;
  signer: Signer;
  log: Logger;
  now: () => Instant;
  /** A page of the web app, as users reach it. */
  appLink: (path: string) => string;
}
