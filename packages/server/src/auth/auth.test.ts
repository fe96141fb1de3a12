import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { expect, test, vi } from 'vitest';
import { newEmail, PASSWORD } from '../testing/person.ts';
import { sharedServer } from '../testing/shared.ts';
import { mailMagicLink } from './magic-link.ts';

const server = sharedServer();
const post = (path, body, headers) => server.anonymous().send(`POST /auth/${path}`, body, headers);
const refresh = (refreshToken) => post('refresh', { refreshToken });
const login = (email, password = PASSWORD) => post('login', { email, password });
const wait = (minutes) => server.setTime(Date.parse(server.clock.now) + minutes * 60_000);
const DAY = 24 * 60;

async function tokensMailedTo(email) {
  const folder = join(server.settings.dataDir, 'mail');
  const names = await readdir(folder).catch(() => []);
  const mails = await Promise.all(
    names
      .toSorted((a, b) => a.localeCompare(b))
      .map(async (name) => simpleParser(await readFile(join(folder, name)))),
  );
  return mails
    .filter(({ to }) => to?.text === email)
    .flatMap(({ text }) => text?.match(/(?<=token=)[\w-]+/) ?? []);
}

async function askForLink({ email }) {
  const { length } = await tokensMailedTo(email);
  expect((await post('magic', { email })).status).toBe(202);
  return vi.waitUntil(async () => (await tokensMailedTo(email))[length], { timeout: 30_000 });
}

test('an address registers once, and signs in however it and its ä are typed', async () => {
  const password = 'pitkä salasana';
  const { email, id, orgId } = await server.firm({}, { password });
  const typed = await login(` ${email.toUpperCase()}`, password.normalize('NFD'));
  expect(typed.body.user).toEqual({ id, orgId, role: 'owner' });
  await expect(server.firm({}, { email })).rejects.toThrow('email_taken');
  await expect(server.firm({}, { email, password })).rejects.toThrow('email_taken');
});

test('a refused registration names its fields and leaves no account behind', async () => {
  const details = { email: newEmail(), displayName: 'A', language: 'fi', inviteCode: 'WRONG' };
  const weak = await post('register', { ...details, password: 'short' });
  expect([weak.status, weak.body.error.fields]).toEqual([400, { password: 'too_short' }]);
  expect((await post('register', { ...details, password: 'another one' })).code).toBe(
    'invite_invalid',
  );
  expect((await server.firm({}, { email: details.email })).email).toBe(details.email);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const wrong = await login((await server.firm()).email, 'wrong password');
  expect([wrong.status, wrong.code]).toEqual([401, 'wrong_credentials']);
  expect((await login(newEmail())).body).toEqual(wrong.body);
});

test('an access token lasts 15 minutes', async () => {
  const owner = await server.firm();
  wait(14);
  expect((await owner.send('GET /me')).status).toBe(200);
  wait(1);
  expect((await owner.send('GET /me')).code).toBe('signed_out');
});

test('a refresh token rotates, forgives a lost reply, and ends the session if an older one returns', async () => {
  const owner = await server.firm();
  const second = (await refresh(owner.refreshToken)).body.refreshToken;
  expect((await refresh(owner.refreshToken)).body.refreshToken).toBe(second);
  const third = (await refresh(second)).body.refreshToken;
  expect((await refresh(owner.refreshToken)).status).toBe(401);
  expect([(await refresh(third)).status, (await owner.send('GET /me')).status]).toEqual([401, 401]);
});

test('parallel refreshes all get the same working token', async () => {
  const { refreshToken } = await server.firm();
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => refresh(refreshToken)));
  const tokens = replies.map(({ body }) => body.refreshToken);
  expect(tokens).toEqual(Array(5).fill(tokens[0]));
  expect((await refresh(tokens[0])).status).toBe(200);
});

test('an altered refresh token is refused, and ends nobody’s session', async () => {
  const { refreshToken } = await server.firm();
  expect((await refresh(refreshToken.replace('.0.', '.7.'))).code).toBe('signed_out');
  expect((await refresh(refreshToken)).status).toBe(200);
});

test('a session ends after 30 idle days, and after 180 days in any case', async () => {
  const idle = await server.firm();
  wait(30 * DAY + 1);
  expect((await refresh(idle.refreshToken)).code).toBe('signed_out');

  let { refreshToken } = await server.firm();
  for (let month = 0; month < 6; month++) {
    wait(30 * DAY);
    ({ refreshToken } = (await refresh(refreshToken)).body);
    expect(refreshToken).toBeDefined();
  }
  wait(1);
  expect((await refresh(refreshToken)).code).toBe('signed_out');
});

test('signing out ends that device’s tokens at once, and no other’s', async () => {
  const owner = await server.firm();
  const other = (await login(owner.email)).body;
  await post('logout', { refreshToken: owner.refreshToken });
  expect((await owner.send('GET /me')).status).toBe(401);
  expect((await refresh(owner.refreshToken)).status).toBe(401);
  expect((await refresh(other.refreshToken)).status).toBe(200);
});

test('the web’s refresh token is an HttpOnly cookie that works only with our header', async () => {
  const web = { 'X-Refresh-Token': 'cookie' };
  const { email } = await server.firm();
  const { body, headers } = await post('login', { email, password: PASSWORD }, web);
  const [Cookie, ...attributes] = headers.get('Set-Cookie').split('; ');
  expect(Object.keys(body)).toEqual(['accessToken', 'user']);
  expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/auth']));
  expect((await post('refresh', {}, { Cookie })).status).toBe(401);
  expect((await post('refresh', {}, { Cookie, ...web })).status).toBe(200);
  const logout = await post('logout', {}, { Cookie, ...web });
  expect(logout.headers.get('Set-Cookie')).toContain('Max-Age=0');
  expect((await post('refresh', {}, { Cookie, ...web })).status).toBe(401);
});

test('a mailed link works once, and an address’s first proof voids what came before it', async () => {
  const owner = await server.firm();
  const token = await askForLink(owner);
  const replies = await Promise.all([1, 2].map(() => post('magic/verify', { token })));
  expect(new Set(replies.map(({ body, code }) => code ?? body.user.id))).toEqual(
    new Set([owner.id, 'link_expired']),
  );
  expect((await login(owner.email)).code).toBe('wrong_credentials');
  expect((await owner.send('GET /me')).code).toBe('signed_out');
});

test('a later link leaves the password and other devices alone, unless it sets a new password', async () => {
  const { email } = await server.firm();
  const verify = async (more) =>
    post('magic/verify', { token: await askForLink({ email }), ...more });
  const phone = server.anonymous().adopt((await verify({ password: PASSWORD })).body);
  const statuses = async () => [(await login(email)).status, (await phone.send('GET /me')).status];
  expect((await verify()).status).toBe(200);
  expect(await statuses()).toEqual([200, 200]);
  await verify({ password: 'a new password' });
  expect(await statuses()).toEqual([401, 401]);
  expect((await login(email, 'a new password')).status).toBe(200);
});

test('a link expires in 30 minutes', async () => {
  const token = await askForLink(await server.firm());
  wait(30);
  expect((await post('magic/verify', { token })).code).toBe('link_expired');
});

test('an unknown address is answered like a known one, and gets no mail', async () => {
  const email = newEmail();
  expect(await post('magic', { email })).toMatchObject({ status: 202, body: {} });
  await mailMagicLink.run({ email }, server.services);
  expect(await tokensMailedTo(email)).toEqual([]);
});
