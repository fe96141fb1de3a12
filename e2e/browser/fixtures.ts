import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { simpleParser } from 'mailparser';
import { local } from '../../packages/domain/src/testing/time.ts';
import { PASSWORD } from '../../packages/server/src/testing/person.ts';
import { startTestServer } from '../../packages/server/src/testing/server.ts';

export { expect };

export const WIDE = { viewport: { width: 1440, height: 900 } };

/** The app in one browser tab, used as a person would: by the names on the screen. */
class App {
  constructor(page, server) {
    this.page = page;
    this.server = server;
  }

  open(path = '/') {
    return this.page.goto(`${this.server.url}/app${path}`);
  }

  /** Screens that the user has left stay in the page, hidden. */
  #inView(locator) {
    return locator.and(this.page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: typeof name === 'string' }).last();
  }

  press(name) {
    return this.button(name).click();
  }

  choose(name) {
    return this.page.getByRole('radio', { name }).click();
  }

  field(label) {
    return this.#inView(this.page.getByLabel(label, { exact: true }));
  }

  async fill(values) {
    for (const [label, text] of Object.entries(values)) await this.field(label).fill(text);
  }

  text(text) {
    return this.#inView(this.page.getByText(text, { exact: typeof text === 'string' }));
  }

  sees(text) {
    return expect(this.text(text).first()).toBeVisible();
  }

  figure(name) {
    return this.page.getByRole('group', { name, exact: true });
  }

  async signIn({ email }) {
    await this.fill({ 'E-mail address': email, Password: PASSWORD });
    await this.press('Sign in');
    await expect(this.page.getByRole('navigation')).toBeVisible();
  }

  async addEntry(values) {
    await this.press('Add entry');
    await this.fill(values);
    await this.press('Save');
  }

  synced() {
    return expect(this.button('Pending sync')).toBeHidden();
  }

  /** Resolves once the browser holds the copy of the app that it opens offline. */
  async installed() {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  }
}

export const test = base.extend({
  server: [
    async ({ browserName: _unused }, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** The browsers of one test, whose clocks move together with the server's. */
  world: async ({ browser, server }, provide) => {
    const contexts = [];
    const errors = [];
    const world = {
      async setTime(time) {
        server.setTime(local(time));
        for (const context of contexts) {
          await context.clock.setFixedTime(server.clock.now);
          for (const page of context.pages())
            await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
        }
      },
      async tab(context) {
        const page = await context.newPage();
        page.on('pageerror', (error) => errors.push(error.message));
        return new App(page, server);
      },
      /** A browser that has never opened the app. */
      async freshInstall(options = {}, path = '/') {
        const context = await browser.newContext(options);
        contexts.push(context);
        await context.clock.setFixedTime(server.clock.now);
        const app = await world.tab(context);
        await app.open(path);
        return app;
      },
      async signedIn(person, options = {}) {
        const app = await world.freshInstall(options);
        await app.press('English');
        await app.signIn(person);
        return app;
      },
      async mailTo(address) {
        const folder = join(server.settings.dataDir, 'mail');
        const names = (await readdir(folder).catch(() => [])).sort((a, b) => a.localeCompare(b));
        const mails = await Promise.all(
          names.map(async (name) => simpleParser(await readFile(join(folder, name)))),
        );
        return mails.filter((mail) => mail.to?.text === address);
      },
    };
    await world.setTime('2027-01-12 07:00');
    await provide(world);
    for (const context of contexts) await context.close();
    expect(errors).toEqual([]);
  },

  /** A simple-tier firm with one employee. It is Tuesday 12 January 2027. */
  firm: async ({ server, world: _clock }, provide) => {
    const owner = await server.firm(
      { tier: 'simple', industry: 'hvac_construction' },
      { displayName: 'Olga Owner' },
    );
    await provide({ owner, worker: await owner.hire({ displayName: 'Ville Worker' }) });
  },
});
