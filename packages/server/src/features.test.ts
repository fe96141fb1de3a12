import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { routes } from './features.ts';
import { PASSWORD } from './testing/person.ts';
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

test('every route that takes an id answers 404 to another firm’s', async () => {
  const [owner, stranger] = [await server.firm(), await server.firm()];
  const records = await recordsOf(owner);
  for (const { method, path } of routes.filter((route) => route.path.includes(':id'))) {
    const call = `${method} ${pathOf(path, records[path.split('/')[1]].id)}`;
    const { status } = await stranger.call(call, method === 'GET' ? undefined : { reason: 'x' });
    expect([call, status]).toEqual([call, 404]);
  }
});

test('no input, however odd, makes a route fail', async () => {
  const owner = await server.firm();
  const records = await recordsOf(owner);
  const day = '2027-01-11';
  // Each request is a valid one with one field spoiled, so that it gets past the other checks.
  const valid = {
    from: day,
    to: day,
    fromDate: day,
    toDate: day,
    monday: day,
    validFrom: day,
    start: '2027-01-13T08:00Z',
    end: '2027-01-13T09:00Z',
    sentAt: server.clock.now,
    email: 'a@example.com',
    password: PASSWORD,
    inviteCode: 'x',
    token: 'x',
    language: 'fi',
    name: 'x',
    displayName: 'x',
    comment: 'x',
    version: 'x',
    kind: 'wages',
    type: 'sick',
    userId: owner.id,
    role: 'employee',
    actions: [],
  };
  const odd = fc.oneof(
    fc.constantFrom('', ' ', 'a\0b', '\uD800', '%', "'", '__proto__', 'x'.repeat(3000), owner.id),
    fc.constantFrom('2000-01-03', '2999-12-30', '1970-01-01T00:00+23:00', '2999-12-31T23:59-23:00'),
    fc.constantFrom(-1, 0, 0.001, 2 ** 31, 1e308, null, true, [], [{}], { toString: 1 }),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const { paths } = await owner.ok('GET /openapi.json');
  let seed = 0;
  for (const { method, path } of routes) {
    const { parameters, requestBody } =
      paths[path.replaceAll(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    const inBody = Object.keys(requestBody?.content['application/json'].schema.properties ?? {});
    for (const field of [...parameters.map(({ name }) => name), ...inBody]) {
      for (const value of await fc.sample(odd, { seed: seed++, numRuns: 8 })) {
        const input = { ...valid, id: records[path.split('/')[1]]?.id, [field]: value };
        const text = (name) =>
          encodeURIComponent(
            (typeof input[name] === 'string'
              ? input[name]
              : JSON.stringify(input[name])
            ).toWellFormed(),
          );
        const query = Object.keys(input)
          .filter((name) => name !== 'id')
          .map((name) => `${name}=${text(name)}`)
          .join('&');
        const call = `${method} ${path.replaceAll(/:(\w+)/g, (_, name) => text(name))}`;
        const { status } = await (method === 'GET'
          ? owner.call(`${call}?${query}`)
          : owner.call(call, input));
        expect(status, `${call} with ${field} = ${text(field)}`).toBeLessThan(500);
      }
    }
  }
});

test('a body over the limit is refused, and a refusal speaks the caller’s language', async () => {
  const large = await server.anonymous().send('POST /auth/login', ' '.repeat(8 * 1024 * 1024 + 1));
  expect([large.status, large.code]).toEqual([413, 'too_large']);
  const finn = await server.firm({}, { language: 'fi' });
  const message = async (person, language) =>
    (await person.send('POST /auth/login', {}, { 'Accept-Language': language })).body.error.message;
  const inFinnish = await message(server.anonymous(), 'fi-FI,fi;q=0.9');
  expect(inFinnish).not.toBe(await message(server.anonymous(), 'en'));
  expect((await finn.send('POST /entries', {})).body.error.message).toBe(inFinnish);
});

test('/health answers, and tells that mail is not set up', async () => {
  expect(await server.anonymous().ok('GET /health')).toEqual({ status: 'ok', mail: false });
});

/** One record of each kind, by the first part of its path. */
async function recordsOf(owner) {
  const worker = await owner.hire();
  await owner.ok(`PATCH /users/${worker.id}`, { hourlyWageCents: 2000, validFrom: '2027-01-11' });
  return {
    users: worker,
    entries: await owner.work('2027-01-11 08:00', '12:00'),
    invites: await owner.ok('POST /invites', { email: 'b@example.com', role: 'employee' }),
    customers: await owner.ok('POST /customers', { name: 'Kohde' }),
    absences: await owner.ok('POST /absences', {
      type: 'sick',
      fromDate: '2027-01-12',
      toDate: '2027-01-12',
    }),
    'work-types': await owner.ok('POST /work-types', { name: 'Asennus' }),
  };
}
