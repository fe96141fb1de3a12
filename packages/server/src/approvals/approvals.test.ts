import { expect, test } from 'vitest';
import { sharedServer } from '../testing/shared.ts';

const server = sharedServer();
const monday = '2027-01-11';
const leave = { type: 'sick', fromDate: '2027-01-15', toDate: '2027-01-18' };

test('approval names the version seen, locks the entries, and is not a manager’s own to give', async () => {
  const owner = await server.firm();
  const manager = await owner.hire({}, 'manager');
  const { id } = await manager.work('2027-01-11 08:00', '12:00');
  const { version } = await manager.ok('POST /weeks/2027-01-11/submit');
  expect((await manager.decide('approve', manager, '2027-01-11')).status).toBe(403);
  await owner.ok(`PATCH /entries/${id}`, { note: 'Checked', reason: 'Asked' });
  expect(
    (await owner.call('POST /weeks/2027-01-11/approve', { userId: manager.id, version })).code,
  ).toBe('week_changed');
  expect((await owner.decide('approve', manager, '2027-01-11')).body.status).toBe('approved');
  expect((await manager.call(`PATCH /entries/${id}`, { note: 'Mine', reason: 'x' })).code).toBe(
    'locked',
  );
});

test('a rejected week opens for editing with its comment, and can be submitted again', async () => {
  const owner = await server.firm();
  const worker = await owner.hire();
  expect((await worker.call(`POST /weeks/${monday}/submit`)).code).toBe('week_empty');
  const { id } = await worker.work('2027-01-11 08:00', '16:00');
  expect((await owner.decide('approve', worker, monday)).code).toBe('week_not_submitted');
  await worker.ok(`POST /weeks/${monday}/submit`);
  expect(
    (await owner.decide('reject', worker, monday, { comment: ' ' })).body.error.fields,
  ).toEqual({ comment: 'required' });
  await owner.decide('reject', worker, monday, { comment: 'No break?' });
  expect(await worker.ok(`GET /weeks/${monday}`)).toMatchObject({
    status: 'rejected',
    warnings: [{ code: 'break' }],
    approvalNotes: [{ comment: 'No break?', managerName: 'Owner' }],
  });
  await worker.ok(`PATCH /entries/${id}`, { breakMinutes: 30 });
  await worker.ok(`POST /weeks/${monday}/submit`);
  expect(await worker.ok(`GET /weeks/${monday}`)).toMatchObject({
    status: 'submitted',
    warnings: [],
  });
});

test('of two decisions on one version, one stands and only that is told', async () => {
  const owner = await server.firm();
  const worker = await owner.hire();
  await worker.work('2027-01-11 08:00', '12:00');
  const { version } = await worker.ok(`POST /weeks/${monday}/submit`);
  const replies = await Promise.all(
    ['approve', 'reject'].map((decision) =>
      owner.call(`POST /weeks/${monday}/${decision}`, { userId: worker.id, version, comment: 'x' }),
    ),
  );
  expect(replies.map(({ code }) => code).filter(Boolean)).toEqual(['week_changed']);
  expect((await worker.ok('GET /notifications')).items).toHaveLength(1);
});

test('a manager sees what waits and who has not submitted, leavers with hours included', async () => {
  const owner = await server.firm();
  const [early, late, gone] = [
    await owner.hire({ displayName: 'A' }),
    await owner.hire({ displayName: 'B' }),
    await owner.hire(),
  ];
  for (const person of [early, late]) await person.work('2027-01-11 08:00', '12:00');
  await early.ok(`POST /weeks/${monday}/submit`);
  await early.ok('POST /absences', leave);
  for (const { id } of [late, gone]) await owner.ok(`PATCH /users/${id}`, { active: false });
  expect(await owner.ok('GET /approvals')).toMatchObject({
    weeks: [{ userId: early.id, monday, minutes: { worked: 240 } }],
    absences: [{ displayName: 'A' }],
    attention: [],
  });
  expect((await owner.ok(`GET /weeks/${monday}/team`)).people).toMatchObject([
    { userId: early.id, status: 'submitted' },
    { userId: late.id, status: 'draft', entryCount: 1 },
    { userId: owner.id, entryCount: 0 },
  ]);
});

test('an absence is worth a fifth of the contract’s week on weekdays, and is never worked time', async () => {
  const owner = await server.firm();
  const worker = await owner.hire();
  await owner.ok(`PATCH /users/${worker.id}`, { weeklyContractHours: 37.5 });
  const { id } = await worker.ok('POST /absences', leave);
  expect((await owner.ok(`POST /absences/${id}/approve`)).status).toBe('approved');
  const { days, minutes } = await worker.ok(`GET /weeks/${monday}`);
  expect([days.map((day) => day.absenceMinutes), minutes.worked]).toEqual([
    [0, 0, 0, 0, 450, 0, 0],
    0,
  ]);
  expect((await worker.ok('GET /absences?from=2027-01-18&to=2027-01-18')).items).toMatchObject([
    { id },
  ]);
  expect((await worker.ok('GET /notifications')).items.map(({ news }) => news)).toEqual([
    { kind: 'absence_approved', from: leave.fromDate, to: leave.toDate, by: 'Owner' },
  ]);
});

test('an absence blocks its days until rejected or withdrawn, and is not a manager’s own to approve', async () => {
  const owner = await server.firm();
  const manager = await owner.hire({}, 'manager');
  const { id } = await manager.ok('POST /absences', leave);
  expect((await manager.call('POST /absences', leave)).code).toBe('absence_overlap');
  expect((await manager.call(`POST /absences/${id}/approve`)).code).toBe('own_record');
  await owner.ok(`POST /absences/${id}/approve`);
  expect((await manager.call(`POST /absences/${id}/withdraw`)).code).toBe('locked');
  await owner.ok(`POST /absences/${id}/reject`);
  const again = await manager.ok('POST /absences', leave);
  await manager.ok(`POST /absences/${again.id}/withdraw`);
  expect((await owner.ok('POST /absences', { ...leave, userId: manager.id })).status).toBe(
    'approved',
  );
});
