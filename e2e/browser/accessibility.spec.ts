import { randomUUID } from 'node:crypto';
import { AxeBuilder } from '@axe-core/playwright';
import { action } from '../../packages/server/src/testing/person.ts';
import { expect, test, WIDE } from './fixtures.ts';

const looks = {
  'a phone in light': {},
  'a wide screen in dark': { ...WIDE, colorScheme: 'dark' },
};

for (const [look, options] of Object.entries(looks)) {
  test(`axe finds no WCAG fault on ${look}`, async ({ world, firm: { owner, worker } }) => {
    const { id } = await worker.work('2027-01-04 07:00', '19:00');
    await worker.ok('POST /weeks/2027-01-04/submit');
    await worker.ok('POST /absences', {
      type: 'vacation',
      fromDate: '2027-02-01',
      toDate: '2027-02-05',
    });
    await owner.work('2027-01-11 07:00', '19:00');
    await owner.sync([action('entry.clockIn', '2027-01-08 08:00', { id: randomUUID() })]);
    const app = await world.freshInstall(options);
    const check = async (proof) => {
      await app.sees(proof);
      const { violations } = await new AxeBuilder({ page: app.page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        .analyze();
      expect
        .soft(
          violations.flatMap((rule) =>
            rule.nodes.map(({ html }) => `${app.page.url()} ${rule.id}: ${html.slice(0, 160)}`),
          ),
        )
        .toEqual([]);
    };
    await app.press('English');
    await check('New here?');
    await app.press('Create an organisation');
    await check('Another field');
    await app.press('Back to sign-in');
    await app.signIn(owner);
    const screens = {
      '/': 'Get started',
      '/timesheet': '07:00–19:00',
      '/entries/new': 'Break (min)',
      [`/entries/${id}`]: 'History',
      '/absences/new': 'Annual leave',
      '/approvals': 'Submitted weeks',
      '/reports': 'People',
      '/team': 'Ville Worker',
      [`/team/${worker.id}`]: 'Valid from',
      '/customers': 'No customers yet',
      '/sync': 'Everything is sent',
      '/settings': 'Work types',
    };
    for (const [path, proof] of Object.entries(screens)) {
      await app.open(path);
      await check(proof);
    }
  });
}

test('a keyboard alone can choose an option and send a form', async ({ world, firm }) => {
  const app = await world.signedIn(firm.worker, WIDE);
  await app.open('/absences/new');
  await app.page.getByRole('radio', { name: 'Annual leave' }).focus();
  for (const key of ['Tab', 'Space', 'Tab', 'Tab', 'Tab', 'Enter'])
    await app.page.keyboard.press(key);
  await expect
    .poll(async () => (await firm.worker.ok('GET /absences?from=2027-01-12&to=2027-01-12')).items)
    .toMatchObject([{ type: 'sick' }]);
});
