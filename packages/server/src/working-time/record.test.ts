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

test('C17, C18: neither editing a Sunday’s note nor downloading the record changes a figure', async () => {
  const owner = await server.firm();
  await owner.ok(`PATCH /users/${owner.id}`, { hourlyWageCents: 2015 });
  const { id } = await owner.work('2027-01-10 08:00', '12:00');
  const before = await owner.ok(record);
  expect(before.people).toMatchObject([
    { minutes: { worked: 240, sunday: 240 }, pay: { totalCents: 16_120 } },
  ]);
  for (const note of ['a', 'b']) await owner.ok(`PATCH /entries/${id}`, { note });
  const entries = await owner.entries();
  for (const format of ['csv', 'pdf']) await owner.ok(`${record}&format=${format}`);
  expect([await owner.ok(record), await owner.entries()]).toEqual([before, entries]);
});

test('overtime is counted on all of a week’s work before the period or the scope cuts it', async () => {
  const owner = await server.firm();
  const { id: customerId } = await owner.ok('POST /customers', { name: 'Kohde' });
  for (const day of [25, 26, 27, 28, 29]) await owner.work(`2027-01-${day} 08:00`, '16:00');
  await owner.work('2027-01-30 08:00', '10:00', { customerId, workType: 'Huolto' });
  for (const call of [
    `${record}&customerId=${customerId}`,
    `${record}&workType=Huolto`,
    'GET /reports/working-time?from=2027-01-30&to=2027-01-30',
  ])
    expect((await owner.ok(call)).minutes).toMatchObject({
      worked: 120,
      weekly50: 120,
      regular: 0,
    });
});

test('an employee gets only their own record, and a manager also that of a leaver', async () => {
  const owner = await server.firm();
  const worker = await owner.hire({ displayName: 'A' });
  for (const person of [owner, worker]) await person.work('2027-01-11 08:00', '12:00');
  expect((await worker.ok(record)).people).toMatchObject([{ userId: worker.id }]);
  await owner.ok(`PATCH /users/${worker.id}`, { active: false });
  expect((await owner.ok(record)).people).toMatchObject([
    { userId: worker.id },
    { userId: owner.id },
  ]);
});

test('C19: the English CSV has commas and decimal points, and no text in it is a formula', async () => {
  const owner = await server.firm({}, { displayName: '+Owner' });
  await owner.ok(`PATCH /users/${owner.id}`, { hourlyWageCents: 2015 });
  const { id: customerId } = await owner.ok('POST /customers', { name: '@Koti' });
  await owner.work('2027-01-11 08:00', '15:30', { customerId, workType: '-1', note: 'a\nb' });
  const [header, entry, pay] = String(await owner.ok(`${record}&format=csv`)).split('\r\n');
  expect(header).toMatch(/^\uFEFFEmployee,Row,Date,/);
  expect(entry).toMatch(/^'\+Owner,Entry,2027-01-11,08:00,15:30,0,450,7\.5,.*,'-1,'@Koti,"a\nb",/);
  expect(pay).toMatch(/^'\+Owner,Base pay,.*,7\.5,20\.15,151\.13$/);
});

test('with the longest names and notes, each PDF page has its number and its person, and no text is lost', async () => {
  const owner = await server.firm({ name: 'Putki '.repeat(33) }, { displayName: 'Mäkelä' });
  await owner.ok(`PATCH /users/${owner.id}`, { hourlyWageCents: 2000 });
  await (await owner.hire({ displayName: 'Aalto' })).work('2027-01-11 08:00', '12:00');
  for (const day of [10, 11, 12])
    await owner.work(`2027-01-${day} 08:00`, '12:00', { note: 'Ж'.repeat(2000) });
  await owner.work('2027-01-13 08:00', '12:00', { note: 'Ж\u2028'.repeat(1000) });
  const { text: pages } = await extractText(new Uint8Array(await owner.ok(`${record}&format=pdf`)));
  for (const [index, page] of pages.entries()) expect(page).toContain(`Page ${index + 1}`);
  // The summary and Aalto's page come first.
  for (const page of pages.slice(2)) expect(page).toContain('Mäkelä');
  const text = pages.join('\n');
  expect(text.match(/Ж/g)).toHaveLength(7000);
  expect(text).toMatch(
    /Base pay 16:00 .*20\.00 .*320\.00\nSunday premium.* 4:00 .*80\.00\nTotal .*400\.00/,
  );
});
