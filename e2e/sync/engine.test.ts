import { randomUUID } from 'node:crypto';
import { timesheetOf } from '@worktime/domain';
import { expect, test } from 'vitest';
import { calendar, local } from '../../packages/domain/src/testing/time.ts';
import { sharedServer } from '../../packages/server/src/testing/shared.ts';
import { networks, Phone } from './phone.ts';

const server = sharedServer();

async function offlinePhone() {
  const owner = await server.firm();
  const worker = await owner.hire();
  const phone = new Phone(server);
  await phone.signIn(worker);
  phone.network = () => networks.down;
  return { owner, worker, phone };
}

test('retries come at 5 s, 30 s and then every 2 min, and no bad answer signs anyone out', async () => {
  const { phone } = await offlinePhone();
  server.setTime('2027-01-21T10:00Z');
  const waits = [];
  for (const network of ['portal', 'portalWith401', 'throttled', 'failing', 'losesReply', 'down']) {
    phone.network = () => networks[network];
    await phone.engine.sync();
    waits.push(...[...phone.timers].map(({ ms }) => ms / 1000));
  }
  expect(waits).toEqual([5, 30, 120, 120, 120, 120]);
});

test('C15: a week offline, with restarts and a refused refresh, arrives once when its owner returns', async () => {
  const { worker, phone } = await offlinePhone();
  const day = { clockIn: '07:00', startBreak: '11:00', endBreak: '11:30', clockOut: '16:30' };
  for (const date of [25, 26, 27, 28, 29]) {
    const id = randomUUID();
    for (const [punch, time] of Object.entries(day)) {
      server.setTime(local(`2027-01-${date} ${time}`));
      await phone.restart();
      await phone.act(`entry.${punch}`, { id });
    }
  }
  const totals = { worked: 45 * 60, daily50: 5 * 60 };
  expect(timesheetOf(phone.state.view, '2027-01-25', calendar).minutes).toMatchObject(totals);

  server.setTime('2027-03-15T10:00Z');
  phone.network = () => networks.good;
  await phone.engine.sync();
  expect(phone.session.state.get()).toMatchObject({ status: 'signedOut', hasUnsent: true });
  await phone.signIn(worker);
  expect((await worker.ok('GET /weeks/2027-01-25')).minutes).toMatchObject(totals);
});

test('a leaver’s phone hands in its punches before it is signed out', async () => {
  const { owner, worker, phone } = await offlinePhone();
  await phone.act('entry.clockIn', { id: randomUUID() });
  server.setTime('2027-01-20T15:00Z');
  await owner.ok(`PATCH /users/${worker.id}`, { active: false });
  phone.network = () => networks.good;
  await phone.engine.sync();
  expect(phone.session.state.get()).toEqual({
    status: 'signedOut',
    hasUnsent: false,
    because: 'deactivated',
  });
  expect((await owner.ok('GET /approvals')).attention).toMatchObject([
    { heldReason: 'after_leaving' },
  ]);
});
