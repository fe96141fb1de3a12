import {
  Calendar,
  type Instant,
  type Invite,
  type Language,
  Refusal,
  type SharedInvite,
} from '@worktime/domain';
import { wordsFor } from '@worktime/language';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Member } from '../pipeline/member.ts';
import { only, type Transaction } from '../platform/database/database.ts';
import type { Job } from '../platform/jobs.ts';
import type { Services } from '../platform/services.ts';
import { fingerprint, type Signer } from '../platform/signer.ts';
import { invites, organisations } from './tables.ts';

/** 32 characters, with no I, O, 0 or 1 to misread. Twelve of them hold 60 bits. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 12;

const inviteColumns = {
  id: invites.id,
  email: invites.email,
  role: invites.role,
  expiresAt: invites.expiresAt,
};

/** Derived from the id, so that a manager can always copy it although only its hash is stored. */
function codeOf(inviteId: string, signer: Signer): string {
  const bytes = signer.sign('invite', inviteId).subarray(0, CODE_LENGTH);
  const code = Array.from(bytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
  return code.replaceAll(/(.{4})(?!$)/g, '$1-');
}

function hashOf(typedCode: string): string {
  return fingerprint(typedCode.toUpperCase().replaceAll(/[^A-Z\d]/g, ''));
}

export function shared(invite: Invite, { signer, appLink }: Services): SharedInvite {
  const code = codeOf(invite.id, signer);
  return { ...invite, code, link: appLink(`/join?code=${code}`) };
}

export function isOpen(now: Instant, condition?: SQL): SQL | undefined {
  return and(gt(invites.expiresAt, now), condition);
}

export function openInvites(tx: Transaction, now: Instant): Promise<Invite[]> {
  return tx.select(inviteColumns).from(invites).where(isOpen(now)).orderBy(invites.email);
}

export async function findInvite(
  tx: Transaction,
  code: string,
  now: Instant,
): Promise<Invite & { orgId: string; organisationName: string }> {
  const [invite] = await tx
    .select({ ...inviteColumns, orgId: invites.orgId, organisationName: organisations.name })
    .from(invites)
    .innerJoin(organisations, eq(organisations.id, invites.orgId))
    .where(isOpen(now, eq(invites.codeHash, hashOf(code))));
  if (!invite) throw new Refusal('invite_invalid', { inviteCode: 'invalid' });
  return invite;
}

export async function saveAndMailInvite(invite: Invite, member: Member): Promise<void> {
  const { tx, services, organisation, actor, language } = member;
  await tx
    .insert(invites)
    .values({ ...invite, codeHash: hashOf(codeOf(invite.id, services.signer)) })
    .onConflictDoUpdate({ target: [invites.orgId, invites.id], set: invite });
  const data = { orgId: organisation.id, inviteId: invite.id, by: actor.displayName, language };
  await services.jobs.send(tx, mailInvite, data);
}

export const mailInvite: Job<{ orgId: string; inviteId: string; by: string; language: Language }> =
  {
    name: 'mail-invite',
    async run({ orgId, inviteId, by, language }, services) {
      const { invite, firm } = await services.database.transaction({ orgId }, async (tx) => ({
        invite: (await openInvites(tx, services.now())).find(({ id }) => id === inviteId),
        firm: only(await tx.select().from(organisations)),
      }));
      if (!invite) return;
      const { t, format } = wordsFor(language, firm.timezone);
      const { code, link } = shared(invite, services);
      const until = format.date(Calendar.of(firm.timezone).dateOf(invite.expiresAt));
      const organisation = firm.name;
      await services.mailer.send({
        to: invite.email,
        subject: t('mail.invite.subject', { organisation }),
        text: t('mail.invite.body', { by, organisation, link, code, until }),
      });
    },
  };
