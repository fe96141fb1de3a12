import { expect, test } from 'vitest';
import { newEmail, PASSWORD, Person } from '../testing/person.ts';
import { sharedServer } from '../testing/shared.ts';

const server = sharedServer();
const invite = (by, email = newEmail(), role = 'employee') =>
  by.call('POST /invites', { email, role });
const lookUp = (inviteCode) => server.anonymous().send('POST /auth/invitation', { inviteCode });
const names = async (person, path) =>
  (await person.ok(`GET ${path}`)).items.map(({ name }) => name);

test('of five parallel invites, one gets the last seat', async () => {
  const owner = await server.firm({ tier: 'simple' });
  await owner.hire();
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => invite(owner)));
  expect(replies.map(({ code }) => code).filter(Boolean)).toEqual(Array(4).fill('tier_limit'));
});

test('a renewed invite keeps its seat and code, and a revoked or expired one frees its seat', async () => {
  const owner = await server.firm({ tier: 'simple' });
  const [renewed, revoked] = [(await invite(owner)).body, (await invite(owner)).body];
  server.setTime('2027-01-25T10:00Z');
  expect((await invite(owner, renewed.email, 'manager')).body).toMatchObject({
    id: renewed.id,
    code: renewed.code,
  });
  await owner.ok(`DELETE /invites/${revoked.id}`);
  expect((await lookUp(revoked.code)).code).toBe('invite_invalid');
  expect((await invite(owner)).status).toBe(201);

  server.setTime('2027-02-08T09:59Z');
  expect((await lookUp(renewed.code.toLowerCase().replaceAll('-', ' '))).body).toEqual({
    email: renewed.email,
    role: 'manager',
    organisationName: 'Putki Oy',
  });
  expect((await invite(owner)).code).toBe('tier_limit');
  server.setTime('2027-02-08T10:00Z');
  expect((await lookUp(renewed.code)).code).toBe('invite_invalid');
  expect((await invite(owner)).status).toBe(201);
});

test('of people who use one code at the same moment, one gets in', async () => {
  const owner = await server.firm();
  const details = { displayName: 'W', inviteCode: (await invite(owner)).body.code };
  await Promise.allSettled([1, 2, 3].map(() => Person.register(server, details)));
  expect((await owner.ok('GET /users')).items).toHaveLength(2);
});

test('a downgrade and a reactivation each need a free seat', async () => {
  const owner = await server.firm();
  const [leaver] = [await owner.hire(), await owner.hire(), await owner.hire()];
  const downgrade = () => owner.call('PATCH /organisation', { tier: 'simple' });
  const setActive = (active) => owner.call(`PATCH /users/${leaver.id}`, { active });
  expect(await downgrade()).toMatchObject({ status: 403, code: 'tier_limit' });
  await setActive(false);
  expect((await downgrade()).body.tier).toBe('simple');
  expect((await setActive(true)).code).toBe('tier_limit');
  await owner.ok('PATCH /organisation', { tier: 'full' });
  await setActive(true);
  expect((await leaver.ok('GET /me')).active).toBe(true);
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

test('a leaver who is invited back gets their old records, but only with their own password', async () => {
  const owner = await server.firm();
  const worker = await owner.hire();
  const entry = await worker.work('2027-01-11 08:00', '12:00');
  await owner.ok(`PATCH /users/${worker.id}`, { active: false });
  const { email } = worker;
  await expect(owner.hire({ email, password: 'someone else’s' })).rejects.toThrow('email_taken');
  expect(await (await owner.hire({ email })).entries()).toEqual([entry]);
});

test('wages and contracts hold from their dates, and one with a wrong date can be taken back', async () => {
  const owner = await server.firm();
  const path = `/users/${(await owner.hire()).id}`;
  expect(await owner.ok(`GET ${path}`)).toMatchObject({
    hourlyWageCents: null,
    weeklyContractHours: 40,
  });
  const first = { hourlyWageCents: 1800, weeklyContractHours: 37.5 };
  const raised = { hourlyWageCents: 1900, weeklyContractHours: 30 };
  await owner.ok(`PATCH ${path}`, first);
  expect(await owner.ok(`PATCH ${path}`, { ...raised, validFrom: '2027-02-01' })).toMatchObject(
    first,
  );
  server.setTime('2027-02-01T00:00+02:00');
  expect(await owner.ok(`GET ${path}`)).toMatchObject(raised);
  expect(await owner.ok(`DELETE ${path}/wages/2027-02-01`)).toMatchObject({
    ...raised,
    hourlyWageCents: 1800,
  });
});

test('a manager changes neither their own wage, the owner nor the tier, and is demoted at once', async () => {
  const owner = await server.firm();
  const manager = await owner.hire({}, 'manager');
  expect((await manager.call(`PATCH /users/${manager.id}`, { hourlyWageCents: 9000 })).code).toBe(
    'own_record',
  );
  expect(await manager.ok('PATCH /me', { hourlyWageCents: 9000, role: 'owner' })).toMatchObject({
    hourlyWageCents: null,
    role: 'manager',
  });
  expect((await manager.call(`PATCH /users/${owner.id}`, { active: false })).code).toBe(
    'forbidden',
  );
  expect((await manager.call('PATCH /organisation', { tier: 'simple' })).code).toBe('forbidden');
  expect((await owner.call(`PATCH /users/${owner.id}`, { active: false })).code).toBe(
    'owner_fixed',
  );
  await owner.ok(`PATCH /users/${manager.id}`, { role: 'employee' });
  expect((await manager.send('GET /users')).status).toBe(403);
});

test('a template seeds work types in the owner’s language, and they can be edited', async () => {
  const owner = await server.firm({ industry: 'industry' }, { language: 'fi' });
  expect(await names(owner, '/work-types')).toEqual([
    'Koulutus',
    'Kunnossapito',
    'Tuotanto',
    'Varasto',
  ]);
  expect((await owner.call('POST /work-types', { name: 'varasto' })).code).toBe('name_taken');
  const [{ id }] = (await owner.ok('GET /work-types')).items;
  await owner.ok(`PATCH /work-types/${id}`, { name: 'Äänieristys' });
  expect((await names(owner, '/work-types')).at(-1)).toBe('Äänieristys');
});

test('C16: a customer’s new rate leaves the old one in place, and employees see neither', async () => {
  const owner = await server.firm();
  const { id } = await owner.ok('POST /customers', {
    name: 'Kohde',
    billingRateCents: 5800,
    validFrom: '2026-12-01',
  });
  expect(
    await owner.ok(`PATCH /customers/${id}`, { billingRateCents: 6200, validFrom: '2027-01-01' }),
  ).toMatchObject({
    billingRateCents: 6200,
    billingRates: [
      { validFrom: '2026-12-01', value: 5800 },
      { validFrom: '2027-01-01', value: 6200 },
    ],
  });
  expect((await (await owner.hire()).ok('GET /customers')).items).toEqual([
    { id, name: 'Kohde', archived: false },
  ]);
});
