import { newEmail, PASSWORD } from '../../packages/server/src/testing/person.ts';
import { expect, test } from './fixtures.ts';

async function mailedLink(world, address, path) {
  const find = async () =>
    (await world.mailTo(address))
      .map(({ text }) => text.match(/\/app(\S+)/)[1])
      .find((link) => link.startsWith(path));
  await expect.poll(find).toBeDefined();
  return find();
}

test('an invited person follows the mailed link, joins and clocks in', async ({ world, firm }) => {
  const email = newEmail();
  await firm.owner.ok('POST /invites', { email, role: 'employee' });
  const app = await world.freshInstall({}, await mailedLink(world, email, '/join'));
  await app.press('Suomi');
  await app.sees('Sinut on kutsuttu yritykseen Putki Oy.');
  await expect(app.field('Sähköpostiosoite')).toHaveValue(email);
  await app.fill({ Nimesi: 'Aino', Salasana: 'lyhyt' });
  await app.press('Liity');
  await app.sees('Tämä on liian lyhyt.');
  await app.fill({ Salasana: PASSWORD });
  await app.press('Liity');
  await app.press('Leimaa sisään');
  await app.sees('Töissä klo 07:00 alkaen');
  await app.press('Lisää');
  await expect(app.button('Tiimi')).toBeHidden();
});

test('a mailed link resets a forgotten password, and works once', async ({
  world,
  firm: { worker },
}) => {
  const app = await world.freshInstall();
  await app.press('English');
  await app.fill({ 'E-mail address': worker.email, Password: 'not my password' });
  await app.press('Sign in');
  await app.sees('The e-mail address or the password is wrong.');
  await app.press('Forgot your password?');
  await app.sees(/Mail is not set up on this server/);
  await app.fill({ 'E-mail address': worker.email });
  await app.press('Send the link');

  const link = await mailedLink(world, worker.email, '/magic');
  for (const outcome of ['Not clocked in', /This link has expired or has been used/]) {
    await app.open(link);
    await app.fill({ 'New password': 'a brand new password' });
    await app.press('Sign in');
    await app.sees(outcome);
  }
  const login = await worker.send('POST /auth/login', {
    email: worker.email,
    password: 'a brand new password',
  });
  expect(login.status).toBe(200);
});

test('no script can read the refresh token, and signing out ends it', async ({ world, firm }) => {
  const app = await world.signedIn(firm.worker);
  const [cookie] = await app.page.context().cookies();
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict' });
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(cookie.value);
  await app.open('/settings');
  await app.press('Sign out');
  await app.sees('New here?');
  await expect.poll(() => app.page.context().cookies()).toEqual([]);
  expect(
    await firm.worker.send('POST /auth/refresh', { refreshToken: cookie.value }),
  ).toMatchObject({ code: 'signed_out' });
});
