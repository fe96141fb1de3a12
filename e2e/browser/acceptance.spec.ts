import { newEmail, PASSWORD } from '../../packages/server/src/testing/person.ts';
import { expect, test, WIDE } from './fixtures.ts';

test('check 1: a simple-tier firm invites two employees, and the third is refused', async ({
  world,
}) => {
  const app = await world.freshInstall();
  await app.press('English');
  await app.press('Create an organisation');
  await app.fill({
    'Your name': 'Olga',
    'E-mail address': newEmail(),
    Password: PASSWORD,
    'Organisation’s name': 'Putki Oy',
  });
  await app.choose('HVAC and construction');
  await app.choose(/^Simple/);
  await app.press('Create an organisation');

  await app.press('Invite your first employee');
  for (const turn of [1, 2]) {
    await app.fill({ 'E-mail address': newEmail() });
    await app.press('Send invite');
    await app.sees(/Mail is not set up on this server/);
    await app.press('Done');
    if (turn === 1) {
      await app.press('More');
      await app.press('Team');
    }
    await app.sees(`${turn} of 2 seats of the simple tier are in use.`);
    await app.press('Invite a person');
  }
  await app.fill({ 'E-mail address': 'third@example.com' });
  await app.press('Send invite');
  await app.sees(/The simple tier has room for two people besides the owner/);
  await expect(app.field('E-mail address')).toHaveValue('third@example.com');
});

test('check 2: 08:00 to 16:30 with a 30 min break is 8.0 h and no overtime', async ({
  world,
  firm,
}) => {
  const app = await world.signedIn(firm.worker);
  for (const [time, punch, then] of [
    ['08:00', 'Clock in', 'At work since 08:00'],
    ['11:30', 'Start break', 'On a break since 11:30'],
    ['12:00', 'End break', 'At work since 08:00'],
    ['16:30', 'Clock out', 'Not clocked in'],
  ]) {
    await world.setTime(`2027-01-12 ${time}`);
    await app.press(punch);
    await app.sees(then);
  }
  await app.press('Timesheet');
  await expect(app.figure('Worked')).toContainText('8.0 h');
  await expect(app.figure('Overtime')).toContainText('0.0 h');
  await app.synced();
  const week = await firm.worker.ok('GET /weeks/2027-01-11');
  expect(week.minutes).toMatchObject({ worked: 480, regular: 480 });
});

test('check 3: 07:00 to 18:30 with a 30 min break is 11.0 h, 3.0 h overtime and 0.5 h evening', async ({
  world,
  firm,
}) => {
  const app = await world.signedIn(firm.worker);
  await app.press('Timesheet');
  await app.addEntry({ Date: '11.1.', Start: '7', End: '1830', 'Break (min)': '30' });
  const entry = app.button(/07:00–18:30/);
  await expect(entry).toContainText('11.0 h');
  await expect(entry).toContainText('Overtime 3.0 h · Evening 0.5 h');
});

test('check 4: an overlapping entry is not saved', async ({ world, firm }) => {
  await firm.worker.work('2027-01-12 08:00', '12:00');
  const app = await world.signedIn(firm.worker);
  await app.press('Timesheet');
  await app.addEntry({ Start: '11:00', End: '13:00' });
  await app.sees('This time overlaps another entry.');
  await expect(app.field('End')).toHaveValue('13:00');
  expect(await firm.worker.entries()).toHaveLength(1);
});

test('check 5: a punch made offline syncs once, and a retry does not repeat it', async ({
  world,
  firm,
}) => {
  const app = await world.signedIn(firm.worker);
  const context = app.page.context();
  await context.setOffline(true);
  await app.press('Clock in');
  await app.sees('At work since 07:00');
  await app.sees('Pending sync');
  expect(await firm.worker.entries()).toEqual([]);

  // The first delivery reaches the server and its reply is lost, so the app must send it again.
  const deliveries = [];
  await context.route('**/sync', async (route) => {
    const { actions } = route.request().postDataJSON();
    if (actions.length > 0) deliveries.push(actions[0].clientId);
    const response = await route.fetch();
    await (actions.length > 0 && deliveries.length === 1
      ? route.abort()
      : route.fulfill({ response }));
  });
  await context.setOffline(false);
  await expect.poll(() => firm.worker.entries()).toHaveLength(1);
  await world.setTime('2027-01-12 07:01');
  await app.synced();
  expect(deliveries).toEqual([deliveries[0], deliveries[0]]);
  expect(await firm.worker.entries()).toMatchObject([{ status: 'running', heldReason: null }]);
});

test('check 6: once the manager has approved a week, its entries are read-only', async ({
  world,
  firm,
}) => {
  await firm.worker.work('2027-01-11 08:00', '14:00');
  const worker = await world.signedIn(firm.worker);
  await worker.press('Timesheet');
  await worker.press('Submit week');
  await worker.page.getByRole('dialog').getByRole('button', { name: 'Submit week' }).click();
  await worker.sees('Submitted');
  await worker.synced();

  const manager = await world.signedIn(firm.owner, WIDE);
  await manager.page.getByRole('navigation').getByRole('button', { name: 'Approvals' }).click();
  await manager.press('Approve');
  await manager.sees('Nothing to approve');

  await worker.page.reload();
  await worker.sees(/Approved by Olga Owner/);
  await worker.press(/08:00–14:00/);
  await worker.sees('This entry is approved and read-only.');
  await expect(worker.page.getByRole('textbox')).toHaveCount(0);
  await expect(worker.page.getByRole('button', { name: /^(Save|Remove|Correct)$/ })).toHaveCount(0);
});

test('check 8: with location required and denied, the punch is saved and flagged', async ({
  world,
  firm,
}) => {
  await firm.owner.ok('PATCH /organisation', {
    requireLocation: true,
    locationPurpose: 'Site billing',
  });
  const app = await world.signedIn(firm.worker, { permissions: [] });
  await app.sees(/Site billing/);
  await app.press('Clock in');
  await app.sees('No location');
  await app.synced();
  expect(await firm.worker.entries()).toMatchObject([{ status: 'running', noLocation: true }]);
});

test('check 10: switching to English changes every screen, and decimals use a point', async ({
  world,
  firm,
}) => {
  await firm.owner.work('2027-01-11 07:00', '14:30');
  await firm.owner.ok('PATCH /me', { language: 'fi' });
  const app = await world.signedIn(firm.owner, WIDE);
  const menu = (name) => app.page.getByRole('navigation').getByRole('button', { name }).click();
  await menu('Tuntilista');
  await expect(app.figure('Tehdyt tunnit')).toContainText('7,5 h');
  await menu('Asetukset');
  await app.choose('English');

  const screens = {
    Home: '7.5 h',
    Timesheet: '7.5 h',
    Absences: 'No absences yet',
    Notifications: 'No notifications yet',
    Approvals: 'Nothing to approve',
    Reports: '7.5 h',
    Team: '40.0 h a week',
    Customers: 'No customers yet',
    Sync: 'Everything is sent',
    Settings: 'Work types',
  };
  for (const [screen, proof] of Object.entries(screens)) {
    await menu(screen);
    await app.sees(proof);
    expect(await app.page.getByRole('main').innerText()).not.toMatch(/[äö]|\d,\d/);
  }
  expect(await firm.owner.ok('GET /me')).toMatchObject({ language: 'en' });
});

test('check 12: a firm with three employees cannot switch to the simple tier', async ({
  world,
  server,
}) => {
  const owner = await server.firm({ tier: 'full' });
  for (let hired = 0; hired < 3; hired++) await owner.hire();
  const app = await world.signedIn(owner);
  await app.open('/settings');
  await app.choose(/^Simple/);
  await app.press('Change tier');
  await app.sees(/room for two people besides the owner, and you have 3/);
  expect(await owner.ok('GET /organisation')).toMatchObject({ tier: 'full' });
});
