import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Settings } from './settings.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** False when mail goes to files, which the app then tells its users. */
  isSetUp: boolean;
  send(mail: Mail): Promise<void>;
}

export function createMailer({ smtpUrl, mailFrom, publicUrl, dataDir }: Settings): Mailer {
  const from = mailFrom ?? `noreply@${publicUrl ? new URL(publicUrl).hostname : 'localhost'}`;
  if (smtpUrl) {
    const smtp = createTransport(smtpUrl, { from });
    return {
      isSetUp: true,
      async send(mail) {
        await smtp.sendMail(mail);
      },
    };
  }
  const composer = createTransport({ streamTransport: true, buffer: true }, { from });
  const folder = join(dataDir, 'mail');
  return {
    isSetUp: false,
    async send(mail) {
      const { message } = await composer.sendMail(mail);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(join(folder, `${Date.now()}-${randomUUID()}.eml`), message);
    },
  };
}
