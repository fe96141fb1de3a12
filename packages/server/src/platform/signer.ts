import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { type Database, only } from './database/database.ts';
import { serverSecrets } from './tables.ts';

/** Proves that this server, or another on the same database, issued something. */
export interface Signer {
  /** Each purpose has its own key, so a signature made for one is useless for another. */
  keyFor(purpose: string): Buffer;
  sign(purpose: string, text: string): Buffer;
  verify(purpose: string, text: string, signature: Buffer): boolean;
}

/** The secret is made at the first start and kept in the database, so it never has a default. */
export async function openSigner(database: Database): Promise<Signer> {
  const { value: secret } = await database.transaction('sign-in', async (tx) => {
    const fresh = { name: 'signing', value: randomBytes(32).toString('base64url') };
    await tx.insert(serverSecrets).values(fresh).onConflictDoNothing();
    return only(await tx.select().from(serverSecrets).where(eq(serverSecrets.name, fresh.name)));
  });
  const keyFor = (purpose: string): Buffer => createHmac('sha256', secret).update(purpose).digest();
  const sign = (purpose: string, text: string): Buffer =>
    createHmac('sha256', keyFor(purpose)).update(text).digest();
  return {
    keyFor,
    sign,
    verify(purpose, text, signature) {
      const expected = sign(purpose, text);
      return signature.length === expected.length && timingSafeEqual(signature, expected);
    },
  };
}

/** How a link or code is stored. They are random, so a fast hash is enough. */
export function fingerprint(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
