import { describe, expect, it } from 'vitest';
import {
  answer,
  by,
  contract,
  manager,
  NOW,
  owner,
  person,
  since,
  worker,
} from '../testing/records.ts';
import { local } from '../testing/time.ts';
import { createInvite, revokeInvite } from './invite-actions.ts';
import { createWorkType, updateOrganisation, updateWorkType } from './organisation-actions.ts';
import { seatsTaken } from './seats.ts';
import { removeTerms, updateUser } from './user-actions.ts';

const leaver = person('leaver', { active: false, deactivatedAt: local('2026-12-31 16:00') });
const invite = { id: 'invite', email: 'invited@example.fi', role: 'employee', expiresAt: NOW };
const oneSeat = { users: [owner, worker, leaver], invites: [] };
const twoSeats = { ...oneSeat, invites: [invite] };
const threeSeats = { users: [owner, manager, worker], invites: [invite] };
const inviting = (email) => ({ id: 'new', email, role: 'manager' });

describe('seats', () => {
  it('are taken by invites and by active members other than the owner', () => {
    expect([oneSeat, twoSeats, threeSeats].map(seatsTaken)).toEqual([1, 2, 3]);
  });

  it.each([
    ['inviting', createInvite, inviting('new@example.fi')],
    ['reactivating', updateUser, { id: 'leaver', active: true }],
  ])('limit %s to two in the simple tier only', (_, action, input) => {
    const attempts = [
      [oneSeat, 'simple'],
      [twoSeats, 'simple'],
      [twoSeats, 'full'],
    ];
    const answers = attempts.map(([team, tier]) =>
      answer(action.decide(team, input, by(owner, tier))),
    );
    expect(answers).toEqual(['ok', 'tier_limit', 'ok']);
  });

  it('limit a downgrade, which only the owner makes', () => {
    const downgrade = (team, actor) =>
      answer(updateOrganisation.decide(team, { tier: 'simple' }, by(actor)));
    expect([
      downgrade(twoSeats, owner),
      downgrade(threeSeats, owner),
      downgrade(twoSeats, manager),
    ]).toEqual(['ok', 'tier_limit', 'forbidden']);
  });
});

describe('an invite', () => {
  it('is renewed for 14 days without a new seat', () => {
    expect(
      createInvite.decide(twoSeats, inviting(invite.email), by(owner, 'simple')).record,
    ).toEqual({ ...invite, role: 'manager', expiresAt: local('2027-02-01 09:00') });
  });

  it('is not sent to a member', () => {
    expect(answer(createInvite.decide(oneSeat, inviting(worker.email), by(owner)))).toBe(
      'already_member',
    );
  });

  it('can be revoked while it is open', () => {
    expect(revokeInvite.decide(twoSeats, invite, by(owner))).toEqual({ record: invite });
    expect(answer(revokeInvite.decide(oneSeat, invite, by(owner)))).toBe('not_found');
  });
});

describe('a member', () => {
  const paid = person('worker', {
    wages: [since('2026-01-01', 1800)],
    contracts: [contract(37.5, 7.5)],
  });
  const team = { users: [owner, manager, paid, leaver], invites: [] };
  const updated = (input) =>
    updateUser.decide(team, { id: 'worker', ...input }, by(manager)).record;

  it('gets a raise from today, and keeps the earlier wage and the contract', () => {
    expect(updated({ hourlyWageCents: 2000 })).toEqual({
      ...paid,
      wages: [...paid.wages, since('2027-01-18', 2000)],
    });
  });

  it.each([
    [{ weeklyContractHours: 30 }, 30, 7.5],
    [{ weeklyContractHours: 0 }, 0, 7.5],
    [{ dailyContractHours: null }, 37.5, null],
  ])('keeps the rest of the contract after %j', (change, weekly, daily) => {
    expect(updated({ ...change, validFrom: '2027-03-01' }).contracts).toEqual([
      contract(37.5, 7.5),
      contract(weekly, daily, '2027-03-01'),
    ]);
  });

  it('keeps the moment of leaving until they return', () => {
    expect(updated({ active: false }).deactivatedAt).toBe(NOW);
    expect(updated({ id: 'leaver', active: false }).deactivatedAt).toBe(leaver.deactivatedAt);
    expect(updated({ id: 'leaver', active: true }).deactivatedAt).toBeNull();
  });

  it.each([
    ['own_record', { id: 'manager', hourlyWageCents: 1 }, manager],
    ['forbidden', { id: 'owner', hourlyWageCents: 1 }, manager],
    ['ok', { id: 'owner', hourlyWageCents: 1 }, owner],
    ['owner_fixed', { id: 'owner', active: false }, owner],
    ['owner_fixed', { id: 'owner', role: 'manager' }, owner],
    ['not_found', { id: 'nobody' }, owner],
  ])('is answered %s for %j', (expected, input, actor) => {
    expect(answer(updateUser.decide(team, input, by(actor)))).toBe(expected);
  });

  it('can have a misdated wage taken back', () => {
    const remove = (validFrom) =>
      removeTerms.decide(team, { id: 'worker', kind: 'wages', validFrom }, by(manager));
    expect(remove('2026-01-01').record).toEqual({ ...paid, wages: [] });
    expect(answer(remove('2026-01-02'))).toBe('not_found');
  });
});

describe('an organisation', () => {
  it('requires location only with a purpose', () => {
    const update = (input) =>
      updateOrganisation.decide(oneSeat, { requireLocation: true, ...input }, by(manager));
    expect(update({}).fields).toEqual({ locationPurpose: 'required' });
    expect(update({ locationPurpose: 'Site safety' }).record.requireLocation).toBe(true);
  });

  it('never has two work types of one name in use', () => {
    const types = [
      { id: 'a', name: 'Sähkö', archived: false },
      { id: 'b', name: 'Sähkö', archived: true },
    ];
    expect(answer(createWorkType.decide(types, { id: 'c', name: 'SÄHKÖ' }))).toBe('name_taken');
    expect(answer(updateWorkType.decide(types, { id: 'b', archived: false }))).toBe('name_taken');
    expect(answer(updateWorkType.decide(types, { id: 'a', name: 'sähkö' }))).toBe('ok');
  });
});
