import { Refusal, type SignedIn } from '@worktime/domain';
import { recall, remember, withCredentials } from './credentials.ts';
import type { Device } from './device.ts';
import { type Options, type Route, send, Unreachable } from './http.ts';

/** The server, as one user. It never acts as another, whoever signs in on the device later. */
export class Connection {
  readonly userId: string;
  readonly #device: Device;
  #accessToken: string | undefined;
  #refreshing: Promise<string> | undefined;

  constructor(device: Device, userId: string, accessToken?: string) {
    this.#device = device;
    this.userId = userId;
    this.#accessToken = accessToken;
  }

  /** `body` may be a function, which is called anew for each attempt. */
  async request<Answer>(
    route: Route,
    body?: object | (() => object),
    options?: Options<Answer>,
  ): Promise<Answer> {
    const attempt = (accessToken: string): Promise<Answer> =>
      send(this.#device, route, typeof body === 'function' ? (body as () => object)() : body, {
        ...options,
        accessToken,
      });
    if (this.#accessToken) {
      try {
        return await attempt(this.#accessToken);
      } catch (error) {
        if (!endsSession(error)) throw error;
      }
    }
    this.#refreshing ??= this.#refresh().finally(() => (this.#refreshing = undefined));
    const accessToken = await this.#refreshing;
    return attempt(accessToken).catch((error: unknown) => {
      // Only a refused refresh signs anyone out. This token may simply have expired on its way.
      throw endsSession(error) ? new Unreachable('unavailable') : error;
    });
  }

  #refresh(): Promise<string> {
    return withCredentials(this.#device, async () => {
      this.#accessToken = undefined;
      const held = await recall(this.#device, 'credentials');
      if (held?.userId !== this.userId) throw new Refusal('signed_out');
      const fresh = await send<Partial<SignedIn>>(this.#device, 'POST /auth/refresh', {
        refreshToken: held.refreshToken,
      });
      if (!fresh.accessToken || !fresh.user) throw new Unreachable('offline');
      if (fresh.user.id !== this.userId) throw new Refusal('signed_out');
      // Stored before use: the server accepts only this token and the one before it.
      await remember(this.#device, 'credentials', {
        userId: this.userId,
        refreshToken: fresh.refreshToken,
      });
      this.#accessToken = fresh.accessToken;
      return fresh.accessToken;
    });
  }
}

export function endsSession(error: unknown): error is Refusal {
  return error instanceof Refusal && (error.code === 'signed_out' || error.code === 'deactivated');
}
