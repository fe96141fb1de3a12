import type { AuthInput, RefusalCode, SignedIn } from '@worktime/domain';
import { Connection } from './connection.ts';
import { recall, remember, withCredentials } from './credentials.ts';
import { handOver } from './delivery.ts';
import { type Device, nothingKept } from './device.ts';
import { SyncEngine } from './engine.ts';
import { Deactivated, send, Unreachable } from './http.ts';
import { Observable } from './observable.ts';

export type SessionState =
  | { status: 'starting' }
  | { status: 'signedOut'; hasUnsent: boolean; because?: RefusalCode }
  | { status: 'signedIn'; engine: SyncEngine };

interface WaysIn {
  'POST /auth/login': AuthInput<'login'>;
  'POST /auth/register': AuthInput<'register'>;
  'POST /auth/magic/verify': AuthInput<'magicSignIn'>;
}

const SIGN_OUT_TIMEOUT_MS = 5000;

/** Who uses the device now. Signing out removes tokens and cached data, and never an unsent action. */
export class Session {
  readonly state = new Observable<SessionState>({ status: 'starting' });
  readonly #device: Device;

  constructor(device: Device) {
    this.#device = device;
  }

  get #engine(): SyncEngine | undefined {
    const state = this.state.get();
    return state.status === 'signedIn' ? state.engine : undefined;
  }

  /** Follows what the device has stored: at launch, and when another tab signs in or out. Needs no network. */
  async restore(): Promise<void> {
    const held = await recall(this.#device, 'credentials');
    if (held && held.userId === this.#engine?.connection.userId) return;
    await (held ? this.#begin(held.userId) : this.#showSignedOut());
  }

  /** The network is back, or the app has come to the front. */
  async wake(): Promise<void> {
    await (this.#engine?.sync() ?? withCredentials(this.#device, () => this.#tellOfSignOut()));
  }

  async signIn<Way extends keyof WaysIn>(way: Way, input: WaysIn[Way]): Promise<void> {
    const device = this.#device;
    const previous = this.#engine?.connection.userId;
    try {
      const { user, accessToken } = await withCredentials(device, async () => {
        await this.#tellOfSignOut();
        const reply = await send<Partial<SignedIn>>(device, way, input);
        if (!reply.user) throw new Unreachable('offline');
        await remember(device, 'credentials', {
          userId: reply.user.id,
          refreshToken: reply.refreshToken,
        });
        // The old cookie is gone, and a later sign-out call would end the new one.
        if (device.usesCookie) await remember(device, 'abandoned', null);
        return { user: reply.user, accessToken: reply.accessToken };
      });
      if (previous && previous !== user.id) await this.#putAway(previous);
      await this.#begin(user.id, accessToken);
    } catch (error) {
      if (error instanceof Deactivated) {
        const { userId } = error.handover;
        await handOver(device, await device.openStore(userId), error.handover);
        await this.#putAway(userId);
        if (!previous) await this.#showSignedOut();
      }
      throw error;
    }
  }

  async signOut(because?: RefusalCode): Promise<void> {
    const device = this.#device;
    const engine = this.#engine;
    if (!engine) return;
    const { userId } = engine.connection;
    await this.#putAway(userId);
    await withCredentials(device, async () => {
      const held = await recall(device, 'credentials');
      if (held?.userId !== userId) return;
      await remember(device, 'abandoned', held);
      await remember(device, 'credentials', null);
    });
    if (this.#engine === engine) await this.#showSignedOut(because);
    void this.wake();
  }

  async #begin(userId: string, accessToken?: string): Promise<void> {
    const device = this.#device;
    const connection = new Connection(device, userId, accessToken);
    const engine = new SyncEngine(device, await device.openStore(userId), connection, ({ code }) =>
      this.signOut(code),
    );
    await engine.load();
    this.#engine?.stop();
    this.state.set({ status: 'signedIn', engine });
    void engine.sync();
  }

  /** Clears what the server had sent to this user, and notes whether they leave anything unsent. */
  async #putAway(userId: string): Promise<void> {
    if (this.#engine?.connection.userId === userId) this.#engine.stop();
    const store = await this.#device.openStore(userId);
    await store.settle([], ({ refused }) => ({ ...nothingKept, refused }));
    const { queue } = await store.read();
    const others = ((await recall(this.#device, 'unsentBy')) ?? []).filter((id) => id !== userId);
    await remember(this.#device, 'unsentBy', queue.length > 0 ? [...others, userId] : others);
  }

  async #showSignedOut(because?: RefusalCode): Promise<void> {
    this.#engine?.stop();
    const unsentBy = (await recall(this.#device, 'unsentBy')) ?? [];
    this.state.set({ status: 'signedOut', hasUnsent: unsentBy.length > 0, because });
  }

  /** Until the server hears of it the refresh token still works, so this is retried. */
  async #tellOfSignOut(): Promise<void> {
    const abandoned = await recall(this.#device, 'abandoned');
    if (!abandoned) return;
    const body = { refreshToken: abandoned.refreshToken };
    await send(this.#device, 'POST /auth/logout', body, { timeoutMs: SIGN_OUT_TIMEOUT_MS }).then(
      () => remember(this.#device, 'abandoned', null),
      () => undefined,
    );
  }
}
