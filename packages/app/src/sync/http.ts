import { type FieldProblems, type Handover, Refusal, type RefusalCode } from '@worktime/domain';
import type { Device } from './device.ts';

export type Route = `${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`;

/** No answer from our server that can be trusted. Nothing is concluded from it, and nobody is signed out. */
export class Unreachable extends Error {
  readonly kind: 'offline' | 'unavailable' | 'server_error';

  constructor(kind: Unreachable['kind']) {
    super(kind);
    this.kind = kind;
  }
}

/** The refusal that a leaver gets, with the means to hand in their last punches. */
export class Deactivated extends Refusal {
  readonly handover: Handover;

  constructor(handover: Handover) {
    super('deactivated');
    this.handover = handover;
  }
}

export interface Options<Answer> {
  accessToken?: string;
  timeoutMs?: number;
  /** JSON unless given. */
  read?: (response: Response) => Promise<Answer>;
}

interface RefusalBody {
  error?: { code?: RefusalCode; message?: string; fields?: FieldProblems };
  handover?: Handover;
}

const TIMEOUT_MS = 30_000;

/** One request. It resolves with our server's answer, or throws `Refusal` or `Unreachable`. */
export async function send<Answer>(
  device: Device,
  route: Route,
  body: object | undefined,
  { accessToken, timeoutMs = TIMEOUT_MS, read }: Options<Answer> = {},
): Promise<Answer> {
  const [method, path = ''] = route.split(' ');
  const headers: Record<string, string> = { 'Content-Type': 'application/json' };
  if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
  if (device.usesCookie) headers['X-Refresh-Token'] = 'cookie';
  const timeout = new AbortController();
  const cancel = device.after(timeoutMs, () => timeout.abort());
  try {
    const response = await device.fetch(path, {
      method,
      headers,
      body: JSON.stringify(body),
      signal: timeout.signal,
    });
    if (response.ok) return await (read ? read(response) : (response.json() as Promise<Answer>));
    if (response.status === 503 || response.status === 429) throw new Unreachable('unavailable');
    if (response.status >= 500) throw new Unreachable('server_error');
    throw refusalOf((await response.json()) as RefusalBody);
  } catch (error) {
    // A captive portal's page ends up here too, as it is not JSON.
    throw error instanceof Refusal || error instanceof Unreachable
      ? error
      : new Unreachable('offline');
  } finally {
    cancel();
  }
}

function refusalOf({ error, handover }: RefusalBody): Error {
  if (typeof error?.code !== 'string' || !error.message) return new Unreachable('offline');
  return handover ? new Deactivated(handover) : new Refusal(error.code, error.fields);
}
