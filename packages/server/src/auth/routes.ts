import { type Handover, type Invitation, orThrow, Refusal, type SignedIn } from '@worktime/domain';
import { authInputs } from '@worktime/domain/schemas';
import type { Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { refusalResponse } from '../platform/http/errors.ts';
import { publicRoute, type Route } from '../platform/http/route.ts';
import type { Services } from '../platform/services.ts';
import { findInvite } from '../team/invites.ts';
import { signInWithPassword } from './accounts.ts';
import { mailMagicLink, signInWithLink } from './magic-link.ts';
import { register } from './register.ts';
import { IDLE_DAYS, revokeSession, rotateSession, type Session } from './sessions.ts';
import { accessToken, readRefreshToken, type RefreshToken, writeRefreshToken } from './tokens.ts';

const COOKIE = 'worktime_refresh';
const COOKIE_PATH = '/auth';

export const authRoutes: Route[] = [
  publicRoute({
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account, with a new organisation or an invite code',
    status: 201,
    input: authInputs.register,
    handle: async (input, services, request) =>
      signedIn(await register(input, services), request, services),
  }),
  publicRoute({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    input: authInputs.login,
    handle: async ({ email, password }, services, request) =>
      signedIn(await signInWithPassword(email, password, services), request, services),
  }),
  publicRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    input: authInputs.refresh,
    async handle({ refreshToken }, services, request) {
      const token = presentedToken(refreshToken, request, services);
      if (!token) throw new Refusal('signed_out');
      return signedIn(orThrow(await rotateSession(token, services)), request, services);
    },
  }),
  publicRoute({
    method: 'POST',
    path: '/auth/logout',
    summary: 'Sign this device out',
    input: authInputs.refresh,
    async handle({ refreshToken }, services, request) {
      const token = presentedToken(refreshToken, request, services);
      if (token) {
        await services.database.transaction(token, (tx) =>
          revokeSession(tx, token.sessionId, services.now()),
        );
      }
      if (wantsCookie(request)) deleteCookie(request, COOKIE, { path: COOKIE_PATH });
      return {};
    },
  }),
  publicRoute({
    method: 'POST',
    path: '/auth/magic',
    summary: 'Mail a one-time sign-in link, if the address has an account',
    status: 202,
    input: authInputs.magic,
    async handle({ email }, { database, jobs }) {
      await database.transaction('sign-in', (tx) => jobs.send(tx, mailMagicLink, { email }));
      return {};
    },
  }),
  publicRoute({
    method: 'POST',
    path: '/auth/magic/verify',
    summary: 'Sign in with the token of a mailed link, and optionally set a new password',
    input: authInputs.magicSignIn,
    handle: async (input, services, request) =>
      signedIn(await signInWithLink(input, services), request, services),
  }),
  publicRoute({
    method: 'POST',
    path: '/auth/invitation',
    summary: 'See what an invite code is for',
    input: authInputs.invitation,
    async handle({ inviteCode }, { database, now }): Promise<Invitation> {
      const invite = await database.transaction('sign-in', (tx) =>
        findInvite(tx, inviteCode, now()),
      );
      return { email: invite.email, role: invite.role, organisationName: invite.organisationName };
    },
  }),
];

/** Another site cannot set a header on a request to us, so this is also the guard against CSRF. */
function wantsCookie(request: Context): boolean {
  return request.req.header('X-Refresh-Token') === 'cookie';
}

function presentedToken(
  inBody: string | undefined,
  request: Context,
  { signer }: Services,
): RefreshToken | null {
  return readRefreshToken(
    (wantsCookie(request) ? getCookie(request, COOKIE) : inBody) ?? '',
    signer,
  );
}

async function signedIn(
  session: Session,
  request: Context,
  services: Services,
): Promise<SignedIn | Response> {
  const { id, orgId, role, active } = session.user;
  const token = await accessToken({ userId: id, orgId, sessionId: session.sessionId }, services);
  if (!active) {
    const handover: Handover = { userId: id, accessToken: token };
    return refusalResponse(request, new Refusal('deactivated'), { handover });
  }
  const refreshToken = writeRefreshToken(session, services.signer);
  const answer = { accessToken: token, user: { id, orgId, role } };
  if (!wantsCookie(request)) return { ...answer, refreshToken };
  setCookie(request, COOKIE, refreshToken, {
    path: COOKIE_PATH,
    httpOnly: true,
    sameSite: 'Strict',
    secure: services.appLink('').startsWith('https:'),
    maxAge: IDLE_DAYS * 86_400,
  });
  return answer;
}
