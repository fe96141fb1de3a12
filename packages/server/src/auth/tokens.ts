import { webcrypto } from 'node:crypto';
import { Refusal } from '@worktime/domain';
import type { Context } from 'hono';
import { jwtVerify, SignJWT } from 'jose';
import type { Services } from '../platform/services.ts';
import type { Signer } from '../platform/signer.ts';

const ACCESS_SECONDS = 15 * 60;

export interface Claims {
  userId: string;
  orgId: string;
  sessionId: string;
}

const accessKeys = new WeakMap<Signer, Promise<webcrypto.CryptoKey>>();

/** Imported once, since importing costs more than checking a token. */
function accessKey(signer: Signer): Promise<webcrypto.CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key =
    accessKeys.get(signer) ??
    webcrypto.subtle.importKey('raw', new Uint8Array(signer.keyFor('access')), algorithm, false, [
      'sign',
      'verify',
    ]);
  accessKeys.set(signer, key);
  return key;
}

export async function accessToken(claims: Claims, { signer, now }: Services): Promise<string> {
  const issuedAt = Math.floor(Date.parse(now()) / 1000);
  return new SignJWT({ org: claims.orgId, sid: claims.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(claims.userId)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + ACCESS_SECONDS)
    .sign(await accessKey(signer));
}

export async function readClaims(request: Context, { signer, now }: Services): Promise<Claims> {
  const token = request.req.header('Authorization')?.replace(/^Bearer /i, '') ?? '';
  const key = await accessKey(signer);
  try {
    const { payload } = await jwtVerify<{ sub: string; org: string; sid: string }>(token, key, {
      algorithms: ['HS256'],
      currentDate: new Date(now()),
    });
    return { userId: payload.sub, orgId: payload.org, sessionId: payload.sid };
  } catch {
    throw new Refusal('signed_out');
  }
}

export interface RefreshToken {
  orgId: string;
  sessionId: string;
  counter: number;
}

export function writeRefreshToken(
  { orgId, sessionId, counter }: RefreshToken,
  signer: Signer,
): string {
  const text = `${orgId}.${sessionId}.${counter}`;
  return `${text}.${signer.sign('refresh', text).toString('base64url')}`;
}

export function readRefreshToken(token: string, signer: Signer): RefreshToken | null {
  const [orgId = '', sessionId = '', counter = '', signature = ''] = token.split('.');
  const text = `${orgId}.${sessionId}.${counter}`;
  const isOurs = signer.verify('refresh', text, Buffer.from(signature, 'base64url'));
  return isOurs ? { orgId, sessionId, counter: Number(counter) } : null;
}
