import { randomUUID } from 'node:crypto';
import { local } from '../../packages/domain/src/testing/time.ts';
import { action } from '../../packages/server/src/testing/person.ts';
import { expect, test } from './fixtures.ts';

test('the last job is filled in, and a recent one is a single tap away', async ({
  world,
  firm: { owner, worker },
}) => {
  const customer = await owner.ok('POST /customers', { name: 'Koivukuja 4' });
  await worker.work('2027-01-11 08:00', '10:00', { workType: 'Installation' });
  await worker.work('2027-01-11 10:00', '12:00', {
    workType: 'Service call',
    customerId: customer.id,
  });
  const app = await world.signedIn(worker);
  await app.press('Clock in');
  await world.setTime('2027-01-12 10:15');
  await app.press('Installation');
  await app.sees('At work since 10:15');
  await app.synced();
  expect(await worker.entries('2027-01-12')).toMatchObject([
    {
      workType: 'Service call',
      customerId: customer.id,
      end: local('2027-01-12 10:15'),
      heldReason: null,
    },
    {
      workType: 'Installation',
      customerId: null,
      start: local('2027-01-12 10:15'),
      heldReason: null,
    },
  ]);
});

test('a position follows the punch and clears its flag', async ({
  world,
  firm: { owner, worker },
}) => {
  await owner.ok('PATCH /organisation', { requireLocation: true, locationPurpose: 'Site billing' });
  const app = await world.signedIn(worker, {
    permissions: ['geolocation'],
    geolocation: { latitude: 60.1699, longitude: 24.9384, accuracy: 12 },
  });
  await app.press('Clock in');
  await expect.poll(() => worker.entries()).toMatchObject([{ noLocation: false }]);
  await app.press(/07:00–/);
  await app.sees('60.16990° N, 24.93840° E (±12 m)');
});

test('a forgotten timer lets today start at once, and asks when its day ended', async ({
  world,
  firm: { worker },
}) => {
  const app = await world.signedIn(worker);
  await app.press('Clock in');
  await world.setTime('2027-01-13 07:20');
  await app.sees(/The clock-out seems to have been forgotten/);
  await app.press('Clock in');
  await app.sees('At work since 07:20');
  await app.fill({ 'When did the work end?': '1530' });
  await app.press('Save');
  await expect
    .poll(() => worker.entries())
    .toMatchObject([
      { end: local('2027-01-12 15:30'), heldReason: null },
      { status: 'running', heldReason: null },
    ]);
});

test('clocking out during a break asks when the break ended', async ({
  world,
  firm: { worker },
}) => {
  const app = await world.signedIn(worker);
  await app.press('Clock in');
  await world.setTime('2027-01-12 11:00');
  await app.press('Start break');
  await world.setTime('2027-01-12 15:30');
  await app.press('Clock out');
  await app.fill({ 'When did the break end?': '11.30' });
  await app.press('Save');
  await expect.poll(() => worker.entries()).toMatchObject([{ breakMinutes: 30, heldReason: null }]);
});

test('a late overlap needs attention, and the manager settles it', async ({
  world,
  firm: { owner, worker },
}) => {
  await worker.work('2027-01-11 08:00', '12:00');
  const id = randomUUID();
  await worker.sync([
    action('entry.clockIn', '2027-01-11 11:00', { id }),
    action('entry.clockOut', '2027-01-11 13:00', { id }),
  ]);
  const employee = await world.signedIn(worker);
  await employee.sees(/It overlaps another entry/);

  const manager = await world.signedIn(owner);
  await manager.press(/^Approvals/);
  await manager.press('Fix the times');
  await manager.fill({ Start: '12', 'Reason for the correction': 'Started at noon' });
  await manager.press('Save');
  await manager.sees('Nothing to approve');
  expect((await worker.ok('GET /weeks/2027-01-11')).minutes.worked).toBe(300);
});

test('the editor refuses a time that the clocks skip, and asks about one that comes twice', async ({
  world,
  firm: { worker },
}) => {
  const app = await world.signedIn(worker);
  await app.press('Timesheet');
  await app.addEntry({ Date: '28.3.2027', Start: '3:30', End: '8' });
  await app.sees(/This time does not exist/);
  await app.fill({ Date: '30.10.2027', Start: '22', End: '330' });
  await app.sees(/Ends the next day, Sun 31 Oct/);
  await app.press('Save');
  await app.choose('The second (winter time)');
  await app.press('Save');
  await expect
    .poll(() => worker.entries('2027-10-30', '2027-10-30'))
    .toMatchObject([{ end: '2027-10-31T01:30:00.000Z' }]);
});

test('leaving the editor asks before it drops what was typed', async ({ world, firm }) => {
  const app = await world.signedIn(firm.worker);
  await app.open('/entries/new');
  await app.fill({ Start: 'seven' });
  await app.press('Save');
  await app.sees('Type a time such as 7, 730 or 7:30.');
  await app.press('Back');
  await app.press('Keep editing');
  await expect(app.field('Start')).toHaveValue('seven');
  await app.press('Back');
  await app.press('Discard');
  await app.sees('Not clocked in');
});

test('a week older than the device keeps is fetched, and can be edited', async ({
  world,
  firm: { worker },
}) => {
  await worker.work('2026-03-02 08:00', '12:00');
  const app = await world.signedIn(worker);
  await app.open('/timesheet?week=2026-03-02');
  await app.press(/08:00–12:00/);
  await app.fill({ End: '13' });
  await app.press('Save');
  await expect(app.figure('Worked')).toContainText('5.0 h');
  await expect
    .poll(() => worker.entries('2026-03-02'))
    .toMatchObject([{ end: local('2026-03-02 13:00') }]);
});
