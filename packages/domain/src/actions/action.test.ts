import { describe, expect, it } from 'vitest';
import { answer, by, manager, NOW, owner, person, worker } from '../testing/records.ts';
import { local } from '../testing/time.ts';
import { checkActor, checkOversight, checkReach } from './action.ts';
import { queuedContext } from './context.ts';

describe('access', () => {
  it.each([
    [worker, 'worker', 'ok', 'forbidden'],
    [worker, 'other', 'forbidden', 'forbidden'],
    [manager, 'worker', 'ok', 'ok'],
    [manager, 'manager', 'ok', 'own_record'],
    [owner, 'owner', 'ok', 'ok'],
  ])(
    'of $role to a record is judged for reach and oversight (%#)',
    (actor, userId, reach, oversight) => {
      expect([checkReach(actor, userId), checkOversight(actor, userId)].map(answer)).toEqual([
        reach,
        oversight,
      ]);
    },
  );

  it('needs the role and the tier', () => {
    const contexts = [by(worker), by(manager, 'simple'), by(manager), by(owner)];
    const answers = contexts.map((context) =>
      answer(checkActor({ who: 'manager', tier: 'full' }, context)),
    );
    expect(answers).toEqual(['forbidden', 'full_tier_only', 'ok', 'ok']);
  });

  it.each([
    [true, '07:59', 'ok'],
    [true, '08:00', 'deactivated'],
    [undefined, '07:59', 'deactivated'],
  ])(
    'after leaving at 08:00 is only for earlier punches (%s, %s)',
    (recordsTime, time, expected) => {
      const leaver = person('leaver', { deactivatedAt: local('2027-01-18 08:00') });
      const context = queuedContext(by(leaver), {
        at: local(`2027-01-18 ${time}`),
        sentAt: NOW,
        now: NOW,
      });
      expect(answer(checkActor({ who: 'employee', recordsTime }, context))).toBe(expected);
    },
  );
});

describe("a device's clock error", () => {
  it.each([
    ['08:00', '09:05', '07:55', false],
    ['08:00', '09:06', '07:54', true],
    ['07:00', '08:00', '08:00', true],
    ['10:00', '09:00', '09:00', false],
  ])('never shifts a punch at %s, sent at %s', (punched, sent, made, clockIsWrong) => {
    const [at, sentAt, madeAt] = [punched, sent, made].map((time) => local(`2027-01-18 ${time}`));
    expect(queuedContext(by(worker), { at, sentAt, now: NOW })).toMatchObject({
      at,
      madeAt,
      clockIsWrong,
    });
  });
});
