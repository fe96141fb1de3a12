import { randomUUID } from 'node:crypto';
import { currentTimer, isLocked, openBreak, Refusal } from '@worktime/domain';
import { expect, test } from 'vitest';
import { Unreachable } from '../../packages/app/src/sync/http.ts';
import { calendar } from '../../packages/domain/src/testing/time.ts';
import { sharedServer } from '../../packages/server/src/testing/shared.ts';
import { networks, Phone } from './phone.ts';

const server = sharedServer();
const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 2) }, (_, index) => index + 1);
const STEPS = 200;

/** Three phones, two workers and a manager live through bad networks. Then the network heals. */
async function simulate(seed, afterStep = async () => {}) {
  let state = seed * 7919;
  const below = (limit) => (state = (state * 48_271) % 2_147_483_647) % limit;
  const pick = (list) => list[below(list.length || 1)];
  const owner = await server.firm();
  const workers = [await owner.hire(), await owner.hire()];
  const phones = [new Phone(server), new Phone(server), new Phone(server)];
  for (const phone of phones) await phone.signIn(pick(workers));
  const shifted = (instant) =>
    new Date(Date.parse(instant) + (below(121) - 60) * 60_000).toISOString();

  const punch = (phone, { entries }) => {
    const timer = currentTimer(entries, phone.device.now());
    if (!timer) return phone.act('entry.clockIn', { id: randomUUID() });
    return phone.act(
      openBreak(timer)
        ? 'entry.endBreak'
        : pick(['entry.clockOut', 'entry.clockOut', 'entry.startBreak']),
      { id: timer.id },
    );
  };
  const edit = (phone, { entries }) => {
    const entry = pick(entries.filter((each) => each.end && !isLocked(each)));
    return (
      entry &&
      phone.act('entry.update', { id: entry.id, end: shifted(entry.end), base: { end: entry.end } })
    );
  };
  const manage = async () => {
    const worker = pick(workers);
    const entries = await worker.entries('2027-01-01', '2027-12-31');
    const entry = pick(entries);
    if (!entry) return;
    const monday = calendar.mondayOf(entry.start);
    await owner.call(`PATCH /entries/${entry.id}`, {
      end: shifted(entry.end ?? server.clock.now),
      reason: 'Corrected',
    });
    for (const { id } of entries.filter((each) => each.heldReason && below(2)))
      await owner.call(`DELETE /entries/${id}`, { reason: 'Twice' });
    await owner.call(`POST /weeks/${monday}/submit`, { userId: worker.id });
    await owner.decide(pick(['approve', 'approve', 'reject']), worker, monday, { comment: 'Seen' });
  };
  const moves = [
    ...Array(8).fill(punch),
    edit,
    edit,
    manage,
    (phone) => phone.restart(),
    (phone) => phone.session.signOut().then(() => phone.session.wake()),
    (phone) => (phone.clockErrorMs = pick([0, 0, 20, -90, 1440]) * 60_000),
    (phone) => (phone.network = () => networks.down),
    ...Array(2).fill(
      (phone) =>
        (phone.network = () =>
          pick([networks.good, networks.good, networks.good, ...Object.values(networks)])),
    ),
  ];
  for (let step = 0; step < STEPS; step++) {
    server.setTime(Date.parse(server.clock.now) + (1 + below(150)) * 60_000);
    const phone = pick(phones);
    try {
      if (phone.state?.view) await pick(moves)(phone, phone.state.view);
      else {
        phone.network = () => pick([networks.good, networks.losesReply]);
        await phone.signIn(pick(workers));
      }
    } catch (error) {
      if (!(error instanceof Refusal || error instanceof Unreachable)) throw error;
    }
    await afterStep(owner);
  }

  const views = [];
  for (const worker of workers) {
    for (const phone of phones) {
      phone.network = () => networks.good;
      await phone.signIn(worker);
    }
    for (const phone of phones)
      views.push(await phone.engine.sync().then(() => ({ worker, ...phone.state })));
  }
  return brokenPromises(
    owner.orgId,
    phones.flatMap(({ made }) => made),
    views,
  );
}

async function brokenPromises(orgId, made, views) {
  const rows = (sql) => server.query(sql.replaceAll('$org', `org_id = '${orgId}'`));
  const receipts = new Map(
    (await rows('select client_id, user_id from receipts where $org')).map((row) => [
      row.client_id,
      row.user_id,
    ]),
  );
  const entries = new Map(
    (await rows('select id, user_id from entries where $org')).map((row) => [row.id, row.user_id]),
  );
  const onServer = await Promise.all(
    views.map(({ worker }) => worker.entries('2027-01-01', '2027-12-31')),
  );
  const values = (side) =>
    `(${['start', 'end', 'breaks', 'break_minutes', 'removed'].map((name) => `${side}->'${name}'`).join()})`;
  const promises = {
    'the run did something': made.length > STEPS / 4,
    'every queue is empty': views.every(({ queue }) => queue.length === 0),
    'every device equals the server': views.every(
      ({ view }, index) => JSON.stringify(view.entries) === JSON.stringify(onServer[index]),
    ),
    'every action has one receipt, under its maker':
      receipts.size === made.length &&
      made.every(({ clientId, userId }) => receipts.get(clientId) === userId),
    'a repeat is never taken for a new action': views.every(({ refused }) =>
      refused.every(({ code }) => code !== 'id_taken'),
    ),
    'every punch has its entry': made.every(({ data, userId }) => entries.get(data.id) === userId),
    'only the manager removed anything':
      (await rows(`select 1 from audit where $org and after->>'removed' = 'true' and reason = ''`))
        .length === 0,
    'no approved value changed without a correction':
      (
        await rows(
          `select 1 from audit where $org and before->>'status' = 'approved' and reason = '' and ${values('before')} is distinct from ${values('after')}`,
        )
      ).length === 0,
  };
  return Object.keys(promises).filter((promise) => !promises[promise]);
}

test.each(SEEDS)('seed %i keeps every promise', async (seed) => {
  expect(await simulate(seed)).toEqual([]);
});

test('the simulation fails when receipts are lost', async () => {
  const broken = await simulate(1, ({ orgId }) =>
    server.query(`delete from receipts where org_id = '${orgId}'`),
  );
  expect(broken).toContain('a repeat is never taken for a new action');
});
