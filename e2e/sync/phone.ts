import { randomUUID } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';
import { Session } from '../../packages/app/src/sync/session.ts';
import { sqliteStore } from '../../packages/app/src/sync/sqlite-store.ts';
import { takingTurns } from '../../packages/app/src/sync/turns.ts';
import { PASSWORD } from '../../packages/server/src/testing/person.ts';

/** What can become of a request. `send` really delivers it. */
export const networks = {
  good: (send) => send(),
  down: () => Promise.reject(new TypeError('No route')),
  losesReply: (send) => send().then(networks.down),
  repeats: (send) => send().then(send),
  portal: async () => new Response('<h1>Accept our terms</h1>'),
  portalWith401: async () => new Response('<h1>Log in</h1>', { status: 401 }),
  throttled: async () => new Response('', { status: 429 }),
  failing: async () => new Response('', { status: 502 }),
};

/** The app's real session, engine and SQLite store, with a network and a clock that a test controls. */
export class Phone {
  network = () => networks.good;
  clockErrorMs = 0;
  /** Every action that reached the disk, with its maker. */
  made = [];
  timers = new Set();

  constructor(server) {
    const vault = new Map();
    const stores = new Map();
    this.device = {
      vault: {
        read: async (key) => vault.get(key) ?? null,
        write: async (key, value) => void vault.set(key, value),
      },
      openStore: (userId) =>
        stores.get(userId) ?? stores.set(userId, this.#openStore(userId)).get(userId),
      exclusively: takingTurns(),
      usesCookie: false,
      fetch: (path, request) => this.network()(() => fetch(server.url + path, request)),
      now: () => new Date(Date.parse(server.clock.now) + this.clockErrorMs).toISOString(),
      newId: randomUUID,
      after: (ms, run) => {
        const timer = { ms, run };
        this.timers.add(timer);
        return () => this.timers.delete(timer);
      },
    };
    this.session = new Session(this.device);
  }

  get engine() {
    return this.session.state.get().engine;
  }

  get state() {
    return this.engine?.state.get();
  }

  async signIn({ email }) {
    await this.session.signIn('POST /auth/login', { email, password: PASSWORD });
    await this.engine.sync();
  }

  async restart() {
    this.engine?.stop();
    this.session = new Session(this.device);
    await this.session.restore();
    await this.session.wake();
  }

  async act(type, data) {
    await this.engine.act({ type, data });
    await this.engine?.sync();
  }

  async #openStore(userId) {
    const db = new DatabaseSync(':memory:');
    const store = await sqliteStore({
      execAsync: async (sql) => db.exec(sql),
      runAsync: async (sql, parameters) => db.prepare(sql).run(...parameters),
      getAllAsync: async (sql, parameters) => db.prepare(sql).all(...parameters),
      withTransactionAsync: (work) => work(),
    });
    const append = (actions) =>
      store
        .append(actions)
        .then(() => void this.made.push(...actions.map((action) => ({ ...action, userId }))));
    return { ...store, append };
  }
}
