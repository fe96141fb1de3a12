import { argon2, randomBytes, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';

/** OWASP's Argon2id setting. Each hash names its own, so this can grow. */
const cost = { memory: 19_456, passes: 2, parallelism: 1 };

/** Hashing shares Node's thread pool with token checks, which a sign-in rush would starve. */
const twoAtOnce = pLimit(2);

function derive(password: string, nonce: Buffer, withCost: typeof cost): Promise<Buffer> {
  // Keyboards differ in how they compose ä and ö.
  const message = password.normalize('NFKC');
  return twoAtOnce(() =>
    promisify(argon2)('argon2id', { message, nonce, tagLength: 32, ...withCost }),
  );
}

export async function hashPassword(password: string): Promise<string> {
  const nonce = randomBytes(16);
  const tag = await derive(password, nonce, cost);
  const { memory, passes, parallelism } = cost;
  return ['argon2id', memory, passes, parallelism, nonce.toString('hex'), tag.toString('hex')].join(
    '$',
  );
}

/** Takes as long with no hash as with one, so that timing does not tell who has an account. */
export async function verifyPassword(
  password: string,
  hash: string | null | undefined,
): Promise<boolean> {
  if (!hash) {
    await hashPassword(password);
    return false;
  }
  const [, memory, passes, parallelism, nonce = '', tag = ''] = hash.split('$');
  const itsCost = {
    memory: Number(memory),
    passes: Number(passes),
    parallelism: Number(parallelism),
  };
  const derived = await derive(password, Buffer.from(nonce, 'hex'), itsCost);
  return timingSafeEqual(derived, Buffer.from(tag, 'hex'));
}
