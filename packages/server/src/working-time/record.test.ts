import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { DEMO_PASSWORD, seedDemo } from '../demo/firm.ts';
import { sharedServer } from '../testing/shared.ts';

const server = sharedServer();
const record = 'GET /reports/working-time?from=2027-01-01&to=2027-01-31';

test('a raise leaves earlier days at the old wage', async () => {
  const owner = await server.firm();
  for (const day of [11, 18])
    await owner.work(`2027-01-${day} 07:00`, '18:30', { breakMinutes: 30 });
  await owner.ok(`PATCH /users/${owner.id}`, { hourlyWageCents: 2000, validFrom: '2027-01-12' });
  await owner.ok(`PATCH /users/${owner.id}`, { hourlyWageCents: 3000, validFrom: '2027-01-15' });
  const [person] = (await owner.ok(`${record}&detail=days`)).people;
  expect(person.days[0].minutes).toMatchObject({
    worked: 660,
    regular: 480,
    daily50: 120,
    daily100: 60,
    evening: 30,
  });
  expect(person.pay.totalCents).toBe(26_000 + 39_000);
});

test('the files keep users’ text as text, and tell of an absence only that it was one', async () => {
  const owner = await server.firm({}, { displayName: 'Пётр Mäkelä' });
  await owner.work('2027-01-11 08:00', '15:30', {
    note: `=2+3 ${'pitkä teksti '.repeat(150)}loppu`,
  });
  await owner.ok('POST /weeks/2027-01-11/submit');
  await owner.decide('approve', owner, '2027-01-11');
  const { id } = await owner.ok('POST /absences', {
    type: 'sick',
    fromDate: '2027-01-12',
    toDate: '2027-01-12',
    note: 'Flunssa',
  });
  await owner.ok(`POST /absences/${id}/approve`);

  const csv = String(await owner.ok(`${record}&format=csv&lang=fi`));
  expect(csv).toMatch(
    /^\uFEFFTyöntekijä;.*Пётр Mäkelä;Kirjaus;11\.1\.2027;08:00;15:30;0;450;7,5;.*;'=2\+3/s,
  );
  const { text } = await extractText(
    new Uint8Array(await owner.ok(`${record}&format=pdf&lang=en`)),
    { mergePages: true },
  );
  for (const fact of [
    'Пётр Mäkelä',
    '7:30',
    'loppu',
    'Away',
    'approved by the owner',
    'payslips complete',
  ])
    expect(text).toContain(fact);
  expect(csv + text).not.toMatch(/sick|sairaus|Flunssa/i);
});

test('the demo firm is made through the API, and has weeks that wait', async () => {
  await seedDemo(server.url, server.clock.now, server.setTime);
  const owner = server.anonymous();
  owner.adopt(
    await owner.ok('POST /auth/login', { email: 'omistaja@example.com', password: DEMO_PASSWORD }),
  );
  expect((await owner.ok('GET /approvals')).weeks).toHaveLength(2);
});
