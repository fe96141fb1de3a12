import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test, vi } from 'vitest';

const listen = (server) => new Promise((done) => server.listen(0, '127.0.0.1', done));

// A stand-in for Expo's push service. Its library reads the address once, so the server is imported after it.
const pushes = [];
const expo = createServer((request, response) => void answerAsExpo(request, response));
async function answerAsExpo(request, response) {
  const body = await json(request);
  const dead = { status: 'error', message: 'Gone', details: { error: 'DeviceNotRegistered' } };
  if (body.ids)
    return response.end(
      JSON.stringify({ data: Object.fromEntries(body.ids.map((id) => [id, dead])) }),
    );
  pushes.push(...body);
  return response.end(
    JSON.stringify({
      data: body.map(({ to }) => (to.includes('dead') ? dead : { status: 'ok', id: randomUUID() })),
    }),
  );
}
await listen(expo);
process.env.EXPO_BASE_URL = `http://127.0.0.1:${expo.address().port}`;
const { sharedServer } = await import('../testing/shared.ts');
const { action } = await import('../testing/person.ts');
const { checkPushReceipts, pushNotification } = await import('./push.ts');
const { notify } = await import('./store.ts');
const { remindOfTimers } = await import('./timer-reminder.ts');

const mails = [];
const refuseOnce = new Set();
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onData: (stream, _session, done) =>
    simpleParser(stream, (_error, mail) => {
      const isRefused = refuseOnce.delete(mail.subject);
      if (!isRefused) mails.push(mail);
      done(isRefused ? new Error('Busy') : null);
    }),
});
await listen(smtp);
const server = sharedServer(() => ({ smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}` }));
afterAll(() => [expo, smtp].forEach((each) => each.close()));

const patience = { timeout: 40_000 };
const tokensOf = async ({ id }) =>
  (
    await server.query(
      `select push_token from sessions where user_id = '${id}' and push_token is not null`,
    )
  ).length;

test('a decision reaches its person in their language: listed, pushed, and mailed after a failure', async () => {
  const owner = await server.firm();
  const worker = await owner.hire({ language: 'fi' });
  await worker.ok('POST /notifications/push-token', { token: 'ExponentPushToken[dead]' });
  await worker.work('2027-01-11 08:00', '12:00');
  await worker.ok('POST /weeks/2027-01-11/submit');
  const title = 'Viikko 2 palautettiin korjattavaksi';
  refuseOnce.add(title);
  await owner.call('POST /weeks/2027-01-11/reject', {
    userId: worker.id,
    version: 'stale',
    comment: 'Refused, so never told',
  });
  await owner.decide('reject', worker, '2027-01-11', { comment: 'Tauko puuttuu' });

  expect((await worker.ok('GET /notifications')).items).toMatchObject([
    { news: { comment: 'Tauko puuttuu' }, readAt: null },
  ]);
  await expect
    .poll(() => mails.find(({ subject }) => subject === title)?.text, patience)
    .toContain('Tauko puuttuu');
  expect(pushes).toMatchObject([{ title, data: { path: '/timesheet?week=2027-01-11' } }]);
  expect(await tokensOf(worker)).toBe(0);
});

test('a token that Expo’s receipt calls dead is removed', async () => {
  const owner = await server.firm();
  const token = 'ExponentPushToken[uninstalled]';
  await owner.ok('POST /notifications/push-token', { token });
  expect(await tokensOf(owner)).toBe(1);
  await checkPushReceipts.run(
    { orgId: owner.orgId, tokenOfTicket: { ticket: token } },
    server.services,
  );
  expect(await tokensOf(owner)).toBe(0);
});

test('a timer is reminded of once, at 16 hours', async () => {
  const owner = await server.firm();
  await owner.sync([action('entry.clockIn', '2027-01-20 08:00', { id: randomUUID() })]);
  const counts = [];
  for (const time of ['21:59', '22:00', '22:05']) {
    server.setTime(`2027-01-20T${time}Z`);
    await remindOfTimers.run({}, server.services);
    counts.push((await owner.ok('GET /notifications')).items.length);
  }
  expect(counts).toEqual([0, 1, 1]);
});

const news = (by) => ({ kind: 'week_approved', monday: '2027-01-11', by });
const tell = ({ id, orgId }, by, afterwards = () => {}) =>
  server.services.database.transaction({ orgId }, async (tx) => {
    await notify(
      { tx, services: server.services, now: server.clock.now },
      { userId: id, news: news(by) },
    );
    afterwards();
  });

test('news of a change that rolls back is neither listed nor queued', async () => {
  const owner = await server.firm();
  const jobs = () =>
    server.query(`select name from pgboss.job where data->>'orgId' = '${owner.orgId}'`);
  const failing = tell(owner, 'A', () => {
    throw new Error('Rolled back');
  });
  await expect(failing).rejects.toThrow('Rolled back');
  expect([(await owner.ok('GET /notifications')).items, await jobs()]).toEqual([[], []]);
  await tell(owner, 'A');
  expect(await jobs()).toHaveLength(2);
});

test('the list is newest first and in pages, and reading it marks only one’s own', async () => {
  const owner = await server.firm();
  const worker = await owner.hire();
  for (const by of ['A', 'B']) await tell(owner, by);
  await tell(worker, 'C');
  await owner.ok('POST /notifications/read');
  const { items, next } = await owner.ok('GET /notifications?limit=1');
  expect(items).toMatchObject([{ news: news('B'), readAt: server.clock.now }]);
  expect(await owner.ok(`GET /notifications?after=${next}`)).toMatchObject({
    items: [{ news: news('A') }],
    next: null,
  });
  expect((await worker.ok('GET /notifications')).items).toMatchObject([{ readAt: null }]);
});

test('a phone’s token passes to its next user, and goes at sign-out', async () => {
  const owner = await server.firm();
  const worker = await owner.hire();
  for (const person of [owner, worker])
    await person.ok('POST /notifications/push-token', { token: 'ExponentPushToken[shared]' });
  expect([await tokensOf(owner), await tokensOf(worker)]).toEqual([0, 1]);
  await worker.ok('POST /auth/logout', { refreshToken: worker.refreshToken });
  expect(await tokensOf(worker)).toBe(0);
});

test('nothing is pushed to a phone whose sign-in has expired', async () => {
  const owner = await server.firm();
  await owner.ok('POST /notifications/push-token', { token: 'ExponentPushToken[old]' });
  server.setTime('2027-03-01T10:00Z');
  await owner.ok('POST /notifications/push-token', { token: 'ExponentPushToken[new]' });
  await tell(owner, 'A');
  const [{ id }] = (await owner.ok('GET /notifications')).items;
  await pushNotification.run({ orgId: owner.orgId, id }, server.services);
  const receivers = pushes.map(({ to }) => to);
  expect(receivers).toContain('ExponentPushToken[new]');
  expect(receivers).not.toContain('ExponentPushToken[old]');
});

test('an invite’s code and a sign-in link arrive over SMTP, and both work', async () => {
  const owner = await server.firm();
  const mailed = (email, pattern) =>
    vi.waitUntil(() => mails.find(({ to }) => to.text === email)?.text.match(pattern)[0], patience);
  await owner.ok('POST /invites', { email: 'new@example.com', role: 'employee' });
  await owner.ok('POST /auth/magic', { email: owner.email });
  const inviteCode = await mailed('new@example.com', /(?<=code=)[\w-]+/);
  expect((await owner.ok('POST /auth/invitation', { inviteCode })).email).toBe('new@example.com');
  const token = await mailed(owner.email, /(?<=token=)[\w-]+/);
  expect((await owner.ok('POST /auth/magic/verify', { token })).user.id).toBe(owner.id);
});
