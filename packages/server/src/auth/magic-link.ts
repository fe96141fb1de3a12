import { randomBytes } from 'node:crypto';
import { type AuthInput, DEFAULT_TIMEZONE, fromMinute, Refusal, toMinute } from '@worktime/domain';
import { wordsFor } from '@worktime/language';
import { and, eq, gt } from 'drizzle-orm';
import { enterScope, only } from '../platform/database/database.ts';
import type { Job } from '../platform/jobs.ts';
import type { Services } from '../platform/services.ts';
import { fingerprint } from '../platform/signer.ts';
import { accounts } from '../team/tables.ts';
import { findAccount, membershipOf } from './accounts.ts';
import { hashPassword } from './passwords.ts';
import { openSession, revokeSessionsOf, type Session } from './sessions.ts';
import { magicLinks } from './tables.ts';

const LINK_MINUTES = 30;

/** The look-up happens here and not in the request, whose timing would tell who has an account. */
export const mailMagicLink: Job<{ email: string }> = {
  name: 'mail-magic-link',
  async run({ email }, { database, mailer, now, appLink }) {
    const token = randomBytes(32).toString('base64url');
    const receiver = await database.transaction('sign-in', async (tx) => {
      const account = await findAccount(tx, email);
      const user = account && (await membershipOf(tx, account.id));
      if (!account || !user) return null;
      const expiresAt = fromMinute(toMinute(now()) + LINK_MINUTES);
      await tx
        .insert(magicLinks)
        .values({ tokenHash: fingerprint(token), accountId: account.id, expiresAt });
      return { language: user.language, isFirst: account.emailProvenAt === null };
    });
    if (!receiver) return;
    const { t } = wordsFor(receiver.language, DEFAULT_TIMEZONE);
    const link = appLink(`/magic?token=${token}${receiver.isFirst ? '&first=1' : ''}`);
    const text = t('mail.magic.body', { link, minutes: LINK_MINUTES });
    await mailer.send({ to: email, subject: t('mail.magic.subject'), text });
  },
};

export async function signInWithLink(
  { token, password }: AuthInput<'magicSignIn'>,
  { database, now: clock }: Services,
): Promise<Session> {
  const now = clock();
  const newHash = password === undefined ? undefined : await hashPassword(password);
  return database.transaction('sign-in', async (tx) => {
    const [link] = await tx
      .delete(magicLinks)
      .where(and(eq(magicLinks.tokenHash, fingerprint(token)), gt(magicLinks.expiresAt, now)))
      .returning();
    const user = link && (await membershipOf(tx, link.accountId));
    if (!link || !user) throw new Refusal('link_expired');
    const itself = eq(accounts.id, link.accountId);
    const account = only(await tx.select().from(accounts).where(itself));
    // Anyone can register any address, so its first proof voids what was set up before it.
    const resets = newHash !== undefined || account.emailProvenAt === null;
    if (resets) {
      const emailProvenAt = account.emailProvenAt ?? now;
      await tx
        .update(accounts)
        .set({ passwordHash: newHash ?? null, emailProvenAt })
        .where(itself);
      await tx.delete(magicLinks).where(eq(magicLinks.accountId, account.id));
    }
    await tx.execute(enterScope(user));
    if (resets) await revokeSessionsOf(tx, user.id, now);
    return openSession(tx, user, now);
  });
}
