import { expect, test } from 'vitest';
import { local } from '../../../domain/src/testing/time.ts';
import { takeLock } from '../pipeline/handler.ts';
import { sharedServer } from '../testing/shared.ts';

const server = sharedServer();
const january = 'from=2027-01-01&to=2027-01-31';
const at = (time) => local(`2027-01-11 ${time}`);

test('times that break a rule are refused by the field at fault, and nothing is saved', async () => {
  const owner = await server.firm();
  const first = await owner.work('2027-01-11 08:00', '12:00');
  for (const [change, ...refusal] of [
    [{ start: at('11:59') }, 409, 'overlap', 'start'],
    [{ end: at('12:00') }, 400, 'not_after_start', 'end'],
    [{ end: local('2027-01-12 12:01') }, 400, 'too_long', 'end'],
    [{ breakMinutes: 60 }, 400, 'break_too_long', 'breakMinutes'],
    [{ start: '2027-01-11T12:00' }, 400, 'invalid', 'start'],
    [{ customerId: owner.id }, 404, 'not_found', 'customerId'],
  ]) {
    const { status, code, body } = await owner.call('POST /entries', {
      start: at('12:00'),
      end: at('13:00'),
      ...change,
    });
    expect([status, code, ...Object.keys(body.error.fields)]).toEqual(refusal);
  }
  expect(await owner.entries()).toEqual([first]);
});

test('C11: an entry overlaps neither itself nor one that starts as it ends', async () => {
  const owner = await server.firm();
  const { id } = await owner.work('2027-01-11 08:00', '10:15:50');
  await owner.work('2027-01-11 10:15:10', '12:00');
  await owner.ok(`PATCH /entries/${id}`, { note: 'Pumppu' });
  expect(await owner.entries()).toMatchObject([
    { note: 'Pumppu', end: at('10:15') },
    { start: at('10:15') },
  ]);
});

test('of parallel writes for one time, by a worker and their manager, one is saved', async () => {
  const owner = await server.firm();
  const worker = await owner.hire();
  const entry = { start: at('08:00'), end: at('12:00'), userId: worker.id, reason: 'Asked' };
  const replies = await Promise.all(
    [owner, worker, owner, worker, worker].map((each) => each.call('POST /entries', entry)),
  );
  expect(replies.map(({ code }) => code).filter(Boolean)).toEqual(Array(4).fill('overlap'));
  expect(await worker.entries()).toHaveLength(1);
});

test('a correction needs a reason, stays approved, and shows the original to both', async () => {
  const owner = await server.firm();
  const worker = await owner.hire();
  const path = `/entries/${(await worker.work('2027-01-11 08:00', '12:00')).id}`;
  const end = at('13:00');
  expect((await owner.call(`PATCH ${path}`, { end })).code).toBe('reason_required');
  await worker.ok('POST /weeks/2027-01-11/submit');
  await owner.decide('approve', worker, '2027-01-11');
  for (const method of ['PATCH', 'DELETE'])
    expect(await worker.call(`${method} ${path}`, { end })).toMatchObject({
      status: 409,
      code: 'locked',
    });
  expect(await owner.ok(`PATCH ${path}`, { end, reason: 'Stayed late' })).toMatchObject({
    status: 'approved',
    corrected: true,
  });
  for (const reader of [owner, worker])
    expect((await reader.ok(`GET ${path}/history`)).revisions.at(-1)).toMatchObject({
      by: 'Owner',
      reason: 'Stayed late',
      before: { end: at('12:00') },
      after: { end },
    });
});

test('a removed entry frees its time and keeps its history', async () => {
  const owner = await server.firm();
  const { id } = await owner.work('2027-01-11 08:00', '12:00');
  await owner.ok(`DELETE /entries/${id}`);
  const second = await owner.work('2027-01-11 08:00', '12:00');
  expect(await owner.entries()).toEqual([second]);
  expect((await owner.ok(`GET /entries/${id}/history`)).revisions).toMatchObject([
    { action: 'entry.create', before: null },
    { action: 'entry.remove', by: 'Owner' },
  ]);
});

test('pages miss nothing, also where two people start at the same minute', async () => {
  const owner = await server.firm();
  for (const person of [owner, await owner.hire()])
    for (const day of [11, 12]) await person.work(`2027-01-${day} 08:00`, '12:00');
  const first = await owner.ok(`GET /entries?${january}&limit=3`);
  const second = await owner.ok(`GET /entries?${january}&limit=3&after=${first.next}`);
  expect([first.items.length, second.items.length, second.next]).toEqual([3, 1, null]);
  expect([...first.items, ...second.items]).toEqual(
    (await owner.ok(`GET /entries?${january}`)).items,
  );
  expect((await owner.call(`GET /entries?${january}&limit=1001`)).body.error.fields).toEqual({
    limit: 'too_big',
  });
});

test('the database itself refuses an overlap, a second timer, bad times and another firm’s records', async () => {
  const [owner, stranger] = [await server.firm(), await server.firm()];
  const customer = await stranger.ok('POST /customers', { name: 'Theirs' });
  for (const day of [11, 12]) await owner.work(`2027-01-${day} 08:00`, '12:00');
  for (const [change, code] of [
    [`start = '${at('08:00')}', "end" = '${at('09:00')}'`, '23P01'],
    ['"end" = null', '23505'],
    ['"end" = start', '23514'],
    [`customer_id = '${customer.id}'`, '23503'],
    [`org_id = '${stranger.orgId}'`, '42501'],
  ]) {
    const attempt = server.services.database.transaction(owner, async (tx) => {
      await takeLock(tx, owner.id, { actorId: owner.id, action: 'test', at: server.clock.now });
      await tx.execute(`update entries set ${change}`);
    });
    await expect(attempt).rejects.toMatchObject({ cause: { code } });
  }
});
