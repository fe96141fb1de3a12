import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { local } from '../../domain/src/testing/time.ts';
import { routes } from './features.ts';
import { newEmail, PASSWORD, Person } from './testing/person.ts';
import { sharedServer } from './testing/shared.ts';

const server = sharedServer();
const january = 'from=2027-01-01&to=2027-01-31';
const pathOf = (path, id = randomUUID()) =>
  path
    .replace(':id', id)
    .replace(/:monday|:validFrom/, '2027-01-11')
    .replace(':kind', 'wages');

test('every route that needs a token refuses a stranger, and every manager’s route an employee', async () => {
  const employee = await (await server.firm()).hire();
  for (const { method, path, who } of routes.filter((route) => route.needsToken)) {
    const call = `${method} ${pathOf(path)}`;
    expect([call, (await server.anonymous().send(call)).status]).toEqual([call, 401]);
    const { status } = await employee.send(call);
    expect([call, status === 403, status < 500]).toEqual([call, who === 'manager', true]);
  }
});

test('another firm’s ids are not found, and a colleague’s are forbidden', async () => {
  const [owner, stranger] = [await server.firm(), await server.firm()];
  const [worker, colleague] = [await owner.hire(), await owner.hire()];
  const entry = await worker.work('2027-01-11 08:00', '12:00');
  const absence = await worker.ok('POST /absences', {
    type: 'sick',
    fromDate: '2027-01-12',
    toDate: '2027-01-12',
  });
  const customer = await owner.ok('POST /customers', { name: 'Kohde', billingRateCents: 5000 });
  for (const [call, body] of [
    [`GET /entries/${entry.id}/history`],
    [`PATCH /entries/${entry.id}`, { note: 'x', reason: 'x' }],
    [`DELETE /entries/${entry.id}`, { reason: 'x' }],
    [`GET /entries?${january}&userId=${worker.id}`],
    [`GET /absences?${january}&userId=${worker.id}`],
    [`GET /reports/working-time?${january}&userId=${worker.id}&format=csv`],
    [`GET /weeks/2027-01-11?userId=${worker.id}`],
    ['POST /weeks/2027-01-11/submit', { userId: worker.id }],
    [`POST /absences/${absence.id}/withdraw`],
    [`GET /users/${worker.id}`],
    [`PATCH /users/${worker.id}`, { active: false }],
    [`PATCH /customers/${customer.id}`, { name: 'x' }],
  ]) {
    const statuses = [
      (await stranger.call(call, body)).status,
      (await colleague.call(call, body)).status,
    ];
    expect([call, statuses]).toEqual([call, [404, 403]]);
  }
  expect((await worker.ok('GET /customers')).items).toEqual([
    { id: customer.id, name: 'Kohde', archived: false },
  ]);
  expect((await colleague.ok(`GET /entries?${january}`)).items).toEqual([]);
});

test('every tenant table has forced row-level security, and the audit cannot be edited', async () => {
  const tables = await server.query(`select relname, relforcerowsecurity as forced from pg_class c
    join pg_attribute on attrelid = c.oid and attname = 'org_id' where relkind = 'r'`);
  expect(tables.length).toBeGreaterThan(10);
  expect(tables.filter(({ forced }) => !forced)).toEqual([]);
  const { orgId } = await server.firm();
  for (const statement of ['delete from audit', `update audit set reason = 'x'`]) {
    const attempt = server.services.database.transaction({ orgId }, (tx) => tx.execute(statement));
    await expect(attempt).rejects.toMatchObject({ cause: { code: '42501' } });
  }
});

test('bad input names its fields, and every route is in the OpenAPI document', async () => {
  const owner = await server.firm();
  const bad = await owner.call('POST /entries', {
    start: '2027-02-30T08:00:00Z',
    note: 'x'.repeat(2001),
  });
  expect([bad.status, bad.body.error.fields]).toEqual([
    400,
    { start: 'invalid', end: 'required', note: 'too_long' },
  ]);
  expect((await owner.call('POST /entries', '{broken')).status).toBe(400);
  expect(await owner.ok('PATCH /organisation', { timezone: 'UTC' })).toMatchObject({
    timezone: 'Europe/Helsinki',
  });
  const { paths } = await owner.ok('GET /openapi.json');
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(routes.length);
});

test('a refresh token rotates, forgives a lost reply, and ends the session if an older one returns', async () => {
  const owner = await server.firm();
  const refresh = (refreshToken) => owner.send('POST /auth/refresh', { refreshToken });
  const second = (await refresh(owner.refreshToken)).body.refreshToken;
  expect((await refresh(owner.refreshToken)).body.refreshToken).toBe(second);
  const third = (await refresh(second)).body.refreshToken;
  expect((await refresh(owner.refreshToken)).status).toBe(401);
  expect([(await refresh(third)).status, (await owner.send('GET /me')).status]).toEqual([401, 401]);
});

test('a leaver is out at the next request, and can join another firm with the same address', async () => {
  const [owner, other] = [await server.firm(), await server.firm()];
  const worker = await owner.hire();
  const { code } = await other.ok('POST /invites', { email: worker.email, role: 'employee' });
  const joining = {
    email: worker.email,
    password: PASSWORD,
    displayName: 'W',
    language: 'fi',
    inviteCode: code.toLowerCase(),
  };
  expect((await worker.send('POST /auth/register', joining)).code).toBe('email_taken');
  await owner.ok(`PATCH /users/${worker.id}`, { active: false });
  expect((await worker.send('GET /me')).code).toBe('deactivated');
  expect((await Person.register(server, joining)).orgId).toBe(other.orgId);
  expect((await worker.send('POST /auth/register', { ...joining, email: newEmail() })).code).toBe(
    'invite_invalid',
  );
  expect((await owner.call(`PATCH /users/${worker.id}`, { active: true })).code).toBe(
    'member_elsewhere',
  );
});

test('of parallel requests, one gets the last seat and one gets an overlapping time', async () => {
  const owner = await server.firm({ tier: 'simple' });
  await owner.hire();
  const codes = async (call) =>
    (await Promise.all([1, 2, 3, 4, 5].map(call))).map(({ code }) => code).filter(Boolean);
  expect(
    await codes(() => owner.call('POST /invites', { email: newEmail(), role: 'employee' })),
  ).toEqual(Array(4).fill('tier_limit'));
  const times = { start: local('2027-01-11 08:00'), end: local('2027-01-11 12:00') };
  expect(await codes(() => owner.call('POST /entries', times))).toEqual(Array(4).fill('overlap'));
});

test('approval names the version seen, locks the entries, and is not a manager’s own to give', async () => {
  const owner = await server.firm();
  const manager = await owner.hire({}, 'manager');
  const { id } = await manager.work('2027-01-11 08:00', '12:00');
  const { version } = await manager.ok('POST /weeks/2027-01-11/submit');
  expect((await manager.decide('approve', manager, '2027-01-11')).status).toBe(403);
  await owner.ok(`PATCH /entries/${id}`, { note: 'Checked', reason: 'Asked' });
  expect(
    (await owner.call('POST /weeks/2027-01-11/approve', { userId: manager.id, version })).code,
  ).toBe('week_changed');
  expect((await owner.decide('approve', manager, '2027-01-11')).body.status).toBe('approved');
  expect((await manager.call(`PATCH /entries/${id}`, { note: 'Mine', reason: 'x' })).code).toBe(
    'locked',
  );
});

test('a list comes in pages that miss nothing', async () => {
  const owner = await server.firm();
  for (const day of [11, 12, 13]) await owner.work(`2027-01-${day} 08:00`, '12:00');
  const first = await owner.ok(`GET /entries?${january}&limit=2`);
  const second = await owner.ok(`GET /entries?${january}&limit=2&after=${first.next}`);
  expect([[...first.items, ...second.items], second.next]).toEqual([await owner.entries(), null]);
});
