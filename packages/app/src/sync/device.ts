import type { Instant, QueuedAction, RefusalCode, Snapshot } from '@worktime/domain';

// What the sync engine needs from the phone or the browser. `platform/device` provides it.

/** An action that the server answered with a conflict. It stays until its maker has seen why. */
export interface RefusedAction {
  action: QueuedAction;
  code: RefusalCode;
}

/** What the server last said. */
export interface Kept {
  snapshot: Snapshot | null;
  refused: RefusedAction[];
  syncedAt: Instant | null;
  /** How far this device's clock is ahead of the server's. */
  clockErrorMs: number;
}

export const nothingKept: Kept = { snapshot: null, refused: [], syncedAt: null, clockErrorMs: 0 };

/** One user's storage on this device. Each write is one transaction, on disk when it resolves. */
export interface LocalStore {
  read(): Promise<Kept & { queue: QueuedAction[] }>;
  append(actions: QueuedAction[]): Promise<void>;
  /** Takes the answered actions out of the queue, and changes what is kept. */
  settle(answered: string[], change: (kept: Kept) => Kept): Promise<void>;
  /** Tells of writes by another tab. Returns the way to stop. */
  watch(listener: () => void): () => void;
}

/** Small values that belong to the device and not to one user's store. */
export interface Vault {
  read(key: string): Promise<string | null>;
  write(key: string, value: string | null): Promise<void>;
}

export interface Device {
  vault: Vault;
  openStore(userId: string): Promise<LocalStore>;
  /** Runs one `work` of that name at a time, across tabs too. */
  exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** In a browser the refresh token is a cookie that scripts cannot read. */
  usesCookie: boolean;
  fetch(path: string, request: RequestInit): Promise<Response>;
  now(): Instant;
  newId(): string;
  /** Returns the way to cancel. */
  after(ms: number, run: () => void): () => void;
}
