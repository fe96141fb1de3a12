import {
  applyIntent,
  type Intent,
  type LocalDate,
  orThrow,
  type QueuedAction,
  type Refusal,
  replay,
  type Snapshot,
  type SyncReply,
  typedContext,
} from '@worktime/domain';
import { type Connection, endsSession } from './connection.ts';
import { deliverBatch, handOver } from './delivery.ts';
import { type Device, type Kept, type LocalStore, nothingKept } from './device.ts';
import { Deactivated, Unreachable } from './http.ts';
import { Observable } from './observable.ts';

const RETRY_AFTER_MS = [5000, 30_000];
/** After those, for ever. */
const RETRY_EVERY_MS = 120_000;
/** With nothing to send, how often to look for what others have changed. */
const REFRESH_EVERY_MS = 300_000;

export interface SyncState extends Kept {
  /** The snapshot with the queue applied: what the screens show. Null before the first sync. */
  view: Snapshot | null;
  queue: QueuedAction[];
  /** Why the last attempt failed, if it did. */
  failure: Unreachable['kind'] | null;
}

/** Keeps one user's actions on the device, shows their effect at once, and gets them to the server. */
export class SyncEngine {
  readonly state = new Observable<SyncState>({
    ...nothingKept,
    view: null,
    queue: [],
    failure: null,
  });
  readonly connection: Connection;
  readonly #device: Device;
  readonly #store: LocalStore;
  readonly #onRefused: (refusal: Refusal) => Promise<void>;
  readonly #stopWatching: () => void;
  #cancelTimer: (() => void) | undefined;
  #running: Promise<void> | undefined;
  #wanted = false;
  #failures = 0;
  #olderWeek: LocalDate | undefined;
  #stopped = false;

  /** `onRefused` is called when the server has ended this sign-in. */
  constructor(
    device: Device,
    store: LocalStore,
    connection: Connection,
    onRefused: (refusal: Refusal) => Promise<void>,
  ) {
    this.#device = device;
    this.#store = store;
    this.connection = connection;
    this.#onRefused = onRefused;
    this.#stopWatching = store.watch(() => void this.load());
  }

  /** Shows what is on disk. */
  load(): Promise<void> {
    return this.#inTurn(() => this.#read());
  }

  /**
   * Resolves when the intents are on disk, all or none, and only then shows them. Rejects with a
   * `Refusal` if they break a rule that can be seen from here.
   */
  async act(...intents: Intent[]): Promise<void> {
    const at = this.#device.now();
    await this.#inTurn(async () => {
      await this.#read();
      const { view } = this.state.get();
      if (!view) throw new Unreachable('offline');
      const context = typedContext({ actor: view.user, organisation: view.organisation }, at);
      intents.reduce((before, intent) => orThrow(applyIntent(before, intent, context)), view);
      await this.#store.append(
        intents.map((intent) => ({ ...intent, at, clientId: this.#device.newId() })),
      );
      await this.#read();
    });
    void this.sync();
  }

  /** Tries now. Resolves when all that waited has been tried, and never rejects. */
  sync(): Promise<void> {
    this.#wanted = true;
    this.#running ??= this.#run().finally(() => (this.#running = undefined));
    return this.#running;
  }

  /** Brings a week from before the snapshot's into it. */
  reachBackTo(monday: LocalDate): Promise<void> {
    this.#olderWeek = monday;
    return this.sync();
  }

  async dismiss(clientId: string): Promise<void> {
    await this.#store.settle([], (kept) => ({
      ...kept,
      refused: kept.refused.filter(({ action }) => action.clientId !== clientId),
    }));
    await this.load();
  }

  stop(): void {
    this.#stopped = true;
    this.#cancelTimer?.();
    this.#stopWatching();
  }

  #inTurn(work: () => Promise<void>): Promise<void> {
    return this.#device.exclusively(`store ${this.connection.userId}`, work);
  }

  async #read(): Promise<void> {
    const stored = await this.#store.read();
    const view = stored.snapshot && replay(stored.snapshot, stored.queue, this.#device.now());
    this.state.set({ ...this.state.get(), ...stored, view });
  }

  async #run(): Promise<void> {
    while (this.#wanted && !this.#stopped) {
      this.#wanted = false;
      this.#cancelTimer?.();
      const failure = await this.#attempt().then(
        () => null,
        (error: unknown) => (error instanceof Unreachable ? error.kind : 'server_error'),
      );
      this.state.set({ ...this.state.get(), failure });
      const wait = failure ? (RETRY_AFTER_MS[this.#failures] ?? RETRY_EVERY_MS) : REFRESH_EVERY_MS;
      this.#failures = failure ? this.#failures + 1 : 0;
      if (!this.#stopped) this.#cancelTimer = this.#device.after(wait, () => void this.sync());
    }
  }

  async #attempt(): Promise<void> {
    try {
      const { left } = await this.#device.exclusively(`sync ${this.connection.userId}`, () =>
        deliverBatch(this.#store, {
          post: (actions) => this.#post(actions),
          keep: (reply) => this.#keep(reply),
        }),
      );
      if (left > 0) this.#wanted = true;
      await this.load();
    } catch (error) {
      if (!endsSession(error)) throw error;
      if (error instanceof Deactivated) await handOver(this.#device, this.#store, error.handover);
      if (!this.#stopped) await this.#onRefused(error);
    }
  }

  #post(actions: QueuedAction[]): Promise<SyncReply> {
    const { userId } = this.connection;
    return this.connection.request('POST /sync', () => ({
      userId,
      sentAt: this.#device.now(),
      actions,
      snapshot: true,
      olderWeek: this.#olderWeek,
    }));
  }

  #keep({ snapshot }: SyncReply): Partial<Kept> {
    if (snapshot?.user.id !== this.connection.userId) throw new Unreachable('offline');
    // A reply that comes after sign-out must not put the user's data back on the device.
    if (this.#stopped) return {};
    const now = this.#device.now();
    return {
      snapshot,
      syncedAt: now,
      clockErrorMs: Date.parse(now) - Date.parse(snapshot.takenAt),
    };
  }
}
