import type { Device } from './device.ts';

/** Who is signed in on this device. In a browser the refresh token is in a cookie instead. */
export interface Credentials {
  userId: string;
  refreshToken?: string;
}

interface Stored {
  credentials: Credentials;
  /** A sign-out that the server has not heard of yet. */
  abandoned: Credentials;
  /** The users who left unsent actions here. */
  unsentBy: string[];
}

export async function recall<Key extends keyof Stored>(
  { vault }: Device,
  key: Key,
): Promise<Stored[Key] | null> {
  return JSON.parse((await vault.read(key)) ?? 'null') as Stored[Key] | null;
}

export function remember<Key extends keyof Stored>(
  { vault }: Device,
  key: Key,
  value: Stored[Key] | null,
): Promise<void> {
  return vault.write(key, value && JSON.stringify(value));
}

/** Refreshing, signing in and signing out take turns, so that none overwrites another's token. */
export function withCredentials<Result>(
  device: Device,
  work: () => Promise<Result>,
): Promise<Result> {
  return device.exclusively('credentials', work);
}
