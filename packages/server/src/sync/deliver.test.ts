import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { expect, test } from 'vitest';
import { local } from '../../../domain/src/testing/time.ts';
import { action } from '../testing/person.ts';
import { postgresUrl } from '../testing/server.ts';
import { sharedServer } from '../testing/shared.ts';

const server = sharedServer();
const outcomes = (results) => results.map(({ status, code }) => code ?? status);

function day(from, to, id = randomUUID()) {
  return [
    action('entry.clockIn', `2027-01-${from}`, { id }),
    action('entry.clockOut', `2027-01-${to}`, { id }),
  ];
}

test('C12, C13: a repeat changes nothing, and a late clock-out keeps its own time', async () => {
  const worker = await server.firm();
  const [clockIn, clockOut] = day('19 07:00', '19 15:30');
  await Promise.all([worker.sync([clockIn]), worker.sync([clockIn])]);
  const results = await worker.sync([
    clockIn,
    clockOut,
    clockOut,
    { ...clockOut, at: local('2027-01-19 23:00') },
  ]);
  expect(outcomes(results)).toEqual(['stored', 'stored', 'stored', 'client_id_reused']);
  expect(await worker.entries()).toMatchObject([{ end: local('2027-01-19 15:30'), version: 2 }]);
});

test('C22: bad actions block nothing, and a payload sets no status and leaves no position behind', async () => {
  const worker = await server.firm();
  const data = {
    id: randomUUID(),
    status: 'approved',
    customerId: randomUUID(),
    position: { lat: 60.1699, lon: 24.9 },
  };
  const at = '2027-01-19 07:00';
  const results = await worker.sync([
    null,
    action('no.such\0', at, {}),
    action('entry.clockOut', at, { id: randomUUID() }),
    action('entry.clockIn', at, data),
  ]);
  expect(outcomes(results)).toEqual(['invalid', 'invalid', 'not_found', 'stored']);
  expect(await worker.entries()).toMatchObject([{ status: 'running', customerId: null }]);
  expect(JSON.stringify(await server.query('select * from receipts'))).not.toContain('60.1699');
  expect(
    (
      await worker.call('POST /sync', {
        userId: randomUUID(),
        sentAt: server.clock.now,
        actions: [],
      })
    ).code,
  ).toBe('wrong_user');
});

test('time that breaks a rule is held, counts in no total, and an overlap lifts once it fits', async () => {
  const worker = await server.firm();
  const { id } = await worker.work('2027-01-11 08:00', '12:00');
  const timers = [day('19 07:00', '19 08:00')[0], day('19 07:05', '19 08:00')[0]];
  await worker.sync([...day('11 11:00', '11 13:00'), ...day('12 07:00', '13 07:20'), ...timers]);
  const holds = async () => (await worker.entries()).map(({ heldReason }) => heldReason);
  expect(await holds()).toEqual([null, 'overlap', 'too_long', null, 'second_timer']);
  expect((await worker.ok('GET /weeks/2027-01-11')).minutes.worked).toBe(240);
  expect((await worker.call('POST /weeks/2027-01-11/submit')).code).toBe('week_has_held');
  await worker.ok(`PATCH /entries/${id}`, { end: local('2027-01-11 11:00') });
  expect(await holds()).toEqual([null, null, 'too_long', null, 'second_timer']);
});

test('an approved entry wins, and a punch for its week is a draft added after approval', async () => {
  const owner = await server.firm();
  const worker = await owner.hire();
  const { id } = await worker.work('2027-01-11 08:00', '12:00');
  await worker.ok('POST /weeks/2027-01-11/submit');
  await owner.decide('approve', worker, '2027-01-11');
  const results = await worker.sync([
    action('entry.update', '2027-01-20 11:00', { id, note: 'Late' }),
    ...day('12 08:00', '12 10:00'),
  ]);
  expect(outcomes(results)).toEqual(['locked', 'stored', 'stored']);
  expect(await worker.entries()).toMatchObject([
    { status: 'approved', note: '', lostEdits: [{ values: { note: 'Late' } }] },
    { status: 'draft', addedAfterApproval: true },
  ]);
});

test.each([
  [
    'C14: the later stop wins',
    '19 19:40',
    '2027-01-20 12:00',
    { end: local('2027-01-19 19:40'), lostEdits: [{ values: { end: local('2027-01-19 15:00') } }] },
  ],
  [
    'a clock that is six hours fast does not win',
    '19 19:40',
    '2027-01-20 18:00',
    { end: local('2027-01-19 15:00'), lostEdits: [{ values: { end: local('2027-01-19 19:40') } }] },
  ],
])('%s, and the other value is kept', async (_name, stop, deviceNow, expected) => {
  const owner = await server.firm();
  const worker = await owner.hire();
  const [clockIn, clockOut] = day('19 07:00', stop);
  await worker.sync([clockIn]);
  server.setTime(local('2027-01-19 15:05'));
  await owner.ok(`PATCH /entries/${clockIn.data.id}`, {
    end: local('2027-01-19 15:00'),
    reason: 'Went home',
  });
  server.setTime(local('2027-01-20 12:00'));
  await worker.sync([clockOut], { sentAt: local(deviceNow) });
  expect(await worker.entries()).toMatchObject([expected]);
});

test('a wrong clock is flagged and shifts no punch', async () => {
  const worker = await server.firm();
  await worker.sync(day('19 07:00', '19 15:00'), { sentAt: local('2027-01-20 12:06') });
  expect(await worker.entries()).toMatchObject([
    { wrongClock: true, start: local('2027-01-19 07:00') },
  ]);
});

test('a leaver’s earlier punches arrive held, and nothing else does', async () => {
  const owner = await server.firm();
  const worker = await owner.hire();
  await owner.ok(`PATCH /users/${worker.id}`, { active: false });
  server.setTime(local('2027-01-21 12:00'));
  const { handover } = (
    await worker.send('POST /auth/refresh', { refreshToken: worker.refreshToken })
  ).body;
  worker.accessToken = handover.accessToken;
  const results = await worker.sync([
    ...day('19 07:00', '19 15:00'),
    day('21 07:00', '21 08:00')[0],
    action('week.submit', '2027-01-19 16:00', { monday: '2027-01-18' }),
  ]);
  expect(outcomes(results)).toEqual(['stored', 'stored', 'deactivated', 'deactivated']);
  expect((await owner.ok('GET /approvals')).attention).toMatchObject([
    { userId: worker.id, heldReason: 'after_leaving' },
  ]);
});

// The embedded database has one connection, so nothing else can hold a lock in it.
test.runIf(postgresUrl)(
  'a database slower than 5 s gives 503, and the retry is stored once',
  async () => {
    const worker = await server.firm();
    const batch = {
      userId: worker.id,
      sentAt: server.clock.now,
      actions: day('19 07:00', '19 15:00'),
    };
    const blocker = new Client(server.settings.databaseUrl);
    await blocker.connect();
    await blocker.query('begin; lock table entries');
    const { status } = await worker.call('POST /sync', batch);
    await blocker.end();
    expect(status).toBe(503);
    expect(outcomes((await worker.ok('POST /sync', batch)).results)).toEqual(['stored', 'stored']);
  },
);
