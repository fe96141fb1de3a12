import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';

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
const { checkPushReceipts } = await import('./push.ts');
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
