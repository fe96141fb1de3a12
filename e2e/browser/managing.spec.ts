import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import { expect, test, WIDE } from './fixtures.ts';

test('a returned week comes back with its comment, and many weeks are approved at once', async ({
  world,
  firm: { owner, worker },
}) => {
  const other = await owner.hire({ displayName: 'Sari Second' });
  for (const person of [worker, other]) await person.work('2027-01-04 08:00', '16:00');
  await worker.ok('POST /weeks/2027-01-04/submit');
  const manager = await world.signedIn(owner, WIDE);
  await manager.open('/approvals');
  await manager.sees('1 person has not submitted week 1.');
  await manager.sees(/over 6 hours of work with no 30-minute break/);
  await manager.press('Return');
  await manager.fill({ 'What should be fixed?': 'Lunch is missing' });
  await manager.press('Return');
  await manager.sees('Nothing to approve');

  const employee = await world.signedIn(worker);
  await employee.press('Open the week');
  await employee.sees('Returned by Olga Owner: Lunch is missing');
  await employee.open('/notifications');
  await employee.sees('Week 1 was returned to you');

  for (const person of [worker, other]) await person.ok('POST /weeks/2027-01-04/submit');
  await manager.page.reload();
  await manager.page.getByRole('checkbox', { name: 'Select all' }).click();
  await manager.press('Approve 2 weeks');
  await manager.sees('Nothing to approve');
  expect((await other.ok('GET /weeks/2027-01-04')).status).toBe('approved');
});

test('a correction needs a reason, and both people see the original values', async ({
  world,
  firm: { owner, worker },
}) => {
  const { id } = await worker.work('2027-01-04 08:00', '16:00');
  await worker.ok('POST /weeks/2027-01-04/submit');
  await owner.decide('approve', worker, '2027-01-04');
  const manager = await world.signedIn(owner, WIDE);
  await manager.open(`/entries/${id}`);
  await manager.press('Correct');
  await manager.fill({ End: '15' });
  await manager.press('Save');
  await manager.sees('Fill this in.');
  await manager.fill({ 'Reason for the correction': 'Left at three' });
  await manager.press('Save');
  await manager.sees('Entry saved');

  for (const app of [manager, await world.signedIn(worker)]) {
    await app.open(`/entries/${id}`);
    await app.sees('Time: Mon 4 Jan 08:00–16:00 → Mon 4 Jan 08:00–15:00');
    await app.sees('Reason: Left at three');
    await app.sees('This entry is approved and read-only.');
  }
});

test('an absence is requested, approved and shown on the timesheet', async ({
  world,
  firm: { owner, worker },
}) => {
  const employee = await world.signedIn(worker);
  await employee.press('Timesheet');
  await employee.press('Add absence');
  await employee.choose('Sick leave');
  await employee.sees('Do not write a diagnosis or symptoms here.');
  await employee.fill({ 'Last day': '13.1.' });
  await employee.press('Send request');
  await employee.sees('Requested');
  await employee.synced();

  const manager = await world.signedIn(owner);
  await manager.open('/approvals');
  await manager.press('Approve');
  await manager.sees('Nothing to approve');
  await employee.page.reload();
  await employee.sees('Approved');
  await employee.sees(/away 16.0\sh/);
});

test('a wage is set, and the record prints with hours and pay', async ({
  world,
  firm: { owner, worker },
}) => {
  await worker.work('2027-01-11 07:00', '18:30', { breakMinutes: 30 });
  const manager = await world.signedIn(owner, WIDE);
  await manager.open('/team');
  await manager.press('Ville Worker');
  await manager.fill({ 'Hourly wage (€)': '20,00' });
  await manager.press('Save');
  await manager.sees('€20.00');

  const download = async (app, button) => {
    const [file] = await Promise.all([app.page.waitForEvent('download'), app.press(button)]);
    return readFile(await file.path());
  };
  for (const app of [manager, await world.signedIn(worker)]) {
    await app.open('/reports');
    await app.sees('€260.00');
    const { text } = await extractText(new Uint8Array(await download(app, 'Download PDF')), {
      mergePages: true,
    });
    for (const fact of ['Working-time record', 'Ville Worker', '07:00–18:30', '11:00', '€260.00'])
      expect(text).toContain(fact);
    expect(String(await download(app, 'Download CSV'))).toContain(
      'Ville Worker,Entry,2027-01-11,07:00,18:30,30,660,11',
    );
  }
});

test('customers, work types and the location requirement reach the punch', async ({
  world,
  firm,
}) => {
  const app = await world.signedIn(firm.owner);
  await app.press('Add a customer');
  await app.fill({ Name: 'Koivukuja 4' });
  await app.press('Save');
  await app.sees('Saved');
  await app.open('/settings');
  await app.press('Add work type');
  await app.fill({ Name: 'Pressure test' });
  await app.press('Save');
  await app.page.getByRole('checkbox', { name: /Record a position/ }).click();
  await app.press('Save');
  await app.sees('Fill this in.');
  await app.fill({ 'Purpose, shown to staff': 'Site billing' });
  await app.press('Save');
  await expect(app.button('Save')).toBeHidden();

  await app.press('Home');
  await app.sees(/Site billing/);
  for (const [picker, choice] of [
    [/^Work type:/, 'Pressure test'],
    [/^Customer:/, 'Koivukuja 4'],
  ]) {
    await app.press(picker);
    await app.choose(choice);
  }
  await app.press('Clock in');
  await app.sees('Pressure test · Koivukuja 4');
});

test('an employee who opens a manager’s address is told that it is not theirs', async ({
  world,
  firm,
}) => {
  const app = await world.signedIn(firm.worker);
  await app.open('/team');
  await app.sees('Your role does not allow this.');
});

test('a manager adds an entry for someone, and finds it in the record of a typed period', async ({
  world,
  firm,
}) => {
  const app = await world.signedIn(firm.owner, WIDE);
  await app.open('/team');
  await app.press('Ville Worker');
  await app.press('Open timesheet');
  await app.press('Previous week');
  await app.press('Add entry on Mon 4 Jan');
  await app.fill({ Start: '8', End: '12', 'Reason for the correction': 'No phone that day' });
  await app.press('Save');
  await app.sees('Corrected');

  await app.open('/reports');
  await app.fill({ From: '5.1.' });
  await app.field('To').focus();
  await app.sees('No working time was recorded in this period.');
  await app.choose('This year');
  await expect(app.field('From')).toHaveValue('1.1.2027');
  await expect(app.figure('Worked')).toContainText('4.0 h');
});
