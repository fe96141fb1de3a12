import { resolve } from 'node:path';
import { type } from 'arktype';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  /** Where users reach the server, for links in mail. By default its own address. */
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** In development, the origin from which Expo serves the app. */
  devAppOrigin?: string;
}

const environment = type({
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('8080'),
  HOST: "string = '127.0.0.1'",
  DATA_DIR: "string = 'data'",
  'DATABASE_URL?': type(/^postgres(ql)?:\/\//).describe('a postgres:// address'),
  'PUBLIC_URL?': type(/^https?:\/\/[^/?#]+\/?$/)
    .narrow((text) => URL.canParse(text))
    .describe('an http(s):// address with no path'),
  'SMTP_URL?': type(/^smtps?:\/\//).describe('an smtp:// or smtps:// address'),
  'MAIL_FROM?': 'string',
  'DEV_APP_ORIGIN?': 'string.url',
});

/** A fault that stops the start, and that whoever runs the server can put right. */
export class StartError extends Error {}

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const env = environment(Object.fromEntries(Object.entries(variables).filter(([, text]) => text)));
  if (env instanceof type.errors) {
    // Not the library's summary, which may quote a value with a password in it.
    const faults = [...env].map(({ path, expected }) => `${path.join('.')} must be ${expected}.`);
    throw new StartError(faults.join('\n'));
  }
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL?.replace(/\/$/, ''),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    devAppOrigin: env.DEV_APP_ORIGIN,
  };
}
