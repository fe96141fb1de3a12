import { readFileSync } from 'node:fs';
import { createServer, request } from 'node:http';
import { local } from '../../packages/domain/src/testing/time.ts';
import { expect, test } from './fixtures.ts';

test('a whole day is worked offline, across reloads, and arrives whole', async ({
  world,
  firm: { worker },
}) => {
  const app = await world.signedIn(worker);
  await app.installed();
  await app.page.context().setOffline(true);
  const at = async (time, punch, then) => {
    await world.setTime(`2027-01-12 ${time}`);
    await app.open();
    await app.press(punch);
    await app.sees(then);
  };
  await at('07:30', 'Clock in', 'At work since 07:30');
  await at('11:00', 'Start break', 'On a break since 11:00');
  await at('11:30', 'End break', 'At work since 07:30');
  await at('13:00', 'Another job', 'Switch now');
  await app.press(/^Work type:/);
  await app.choose('Service call');
  await app.press('Switch now');
  await app.sees('At work since 13:00');
  await at('17:00', 'Clock out', 'Not clocked in');
  await app.press(/07:30–13:00/);
  await app.fill({ Start: '7', Note: 'Boiler room' });
  await app.press('Save');
  await app.sees('Entry saved');

  await app.open('/timesheet');
  await expect(app.figure('Worked')).toContainText('9.5 h');
  await expect(app.figure('Overtime')).toContainText('1.5 h');
  await app.press('Pending sync');
  await app.sees('7 changes are waiting');
  await app.sees(/Waiting since Tue 12 Jan 07:30/);
  expect(await worker.entries()).toEqual([]);

  await app.page.context().setOffline(false);
  await app.sees('Everything is sent');
  expect(await worker.entries()).toMatchObject([
    {
      start: local('2027-01-12 07:00'),
      breakMinutes: 30,
      note: 'Boiler room',
      heldReason: null,
      wrongClock: false,
    },
    { end: local('2027-01-12 17:00'), workType: 'Service call', heldReason: null },
  ]);
});

test('two tabs share one queue and one sign-in', async ({ world, firm: { worker } }) => {
  const first = await world.signedIn(worker);
  const context = first.page.context();
  const second = await world.tab(context);
  await second.open();
  await second.sees('Not clocked in');
  await context.setOffline(true);
  await first.press('Clock in');
  await second.sees('At work since 07:00');
  await world.setTime('2027-01-12 12:00');
  await second.press('Clock out');
  await first.sees('Not clocked in');

  await context.setOffline(false);
  await Promise.all([first.synced(), second.synced()]);
  expect(await worker.entries()).toMatchObject([{ end: local('2027-01-12 12:00'), lostEdits: [] }]);
  await second.open('/settings');
  await second.press('Sign out');
  await first.sees('New here?');
});

test('a new version is taken without losing the queue', async ({
  world,
  server,
  firm: { worker },
}) => {
  // A proxy plays the part of an upgraded server, whose service worker differs, and of a broken /sync.
  const state = { isUpgraded: false, syncIsDown: false };
  const proxy = createServer((incoming, outgoing) => {
    if (state.syncIsDown && incoming.url === '/sync') return outgoing.writeHead(502).end();
    if (state.isUpgraded && incoming.url === '/app/service-worker.js') {
      const script = readFileSync('packages/app/dist/service-worker.js', 'utf8');
      return outgoing
        .writeHead(200, { 'Content-Type': 'text/javascript' })
        .end(`${script}\n// The next version`);
    }
    const { method, headers } = incoming;
    return incoming.pipe(
      request(server.url + incoming.url, { method, headers }, (reply) =>
        reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers)),
      ),
    );
  });
  await new Promise((listening) => proxy.listen(0, '127.0.0.1', listening));
  try {
    const app = await world.freshInstall();
    await app.page.goto(`http://127.0.0.1:${proxy.address().port}/app/`);
    await app.press('English');
    await app.signIn(worker);
    await app.installed();
    Object.assign(state, { isUpgraded: true, syncIsDown: true });
    await app.press('Clock in');
    await app.sees(/Your changes are kept on this device/);

    await app.page.evaluate(async () => {
      await (await navigator.serviceWorker.ready).update();
    });
    await Promise.all([app.page.waitForEvent('load'), app.press('Update')]);
    await app.sees('At work since 07:00');
    await app.sees('Pending sync');
    await expect(app.button('Update')).toBeHidden();
    state.syncIsDown = false;
    await expect.poll(() => worker.entries(), { timeout: 60_000 }).toHaveLength(1);
  } finally {
    proxy.close().closeAllConnections();
  }
});

test('on a shared device, unsent punches wait for their owner', async ({
  world,
  firm: { owner, worker },
}) => {
  const app = await world.signedIn(worker);
  const context = app.page.context();
  await context.setOffline(true);
  await app.press('Clock in');
  await app.press('More');
  await app.press('Settings');
  await app.press('Sign out');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await app.sees(/This device holds unsent punches/);

  await context.setOffline(false);
  await app.signIn(owner);
  await app.sees('Not clocked in');
  await app.open('/settings');
  await app.press('Sign out');
  expect([await worker.entries(), await owner.entries()]).toEqual([[], []]);
  await app.signIn(worker);
  await app.sees('At work since 07:00');
  await expect.poll(() => worker.entries()).toHaveLength(1);
});

test('an edit that loses is shown beside the one that won', async ({
  world,
  firm: { owner, worker },
}) => {
  const { id } = await worker.work('2027-01-11 08:00', '16:00');
  const app = await world.signedIn(worker);
  await app.installed();
  await app.page.context().setOffline(true);
  await app.open(`/entries/${id}`);
  await app.fill({ End: '17' });
  await app.press('Save');
  await app.sees('Pending sync');
  await world.setTime('2027-01-12 09:00');
  await owner.ok(`PATCH /entries/${id}`, { end: local('2027-01-11 15:00'), reason: 'Left early' });

  await app.page.context().setOffline(false);
  await app.press('See why');
  await app.press('Open the entry');
  await app.sees(/Not applied: Mon 11 Jan 08:00–17:00\s+In force: Mon 11 Jan 08:00–15:00/);
});

test('the browser finds the app fit to install on the home screen', async ({ world }) => {
  const app = await world.freshInstall();
  await app.installed();
  const devtools = await app.page.context().newCDPSession(app.page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // A test's browser profile is a private one, in which nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await devtools.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    data: expect.stringContaining('"standalone"'),
  });
});
