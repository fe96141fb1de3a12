import type { Organisation } from '../team/organisation.ts';
import { type Instant, MINUTE_MS, toInstant } from '../time/instant.ts';
import type { Actor, Context } from './action.ts';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export interface Membership {
  actor: Actor;
  organisation: Organisation;
}

export function typedContext({ actor, organisation }: Membership, now: Instant): Context {
  return { actor, organisation, delivery: 'typed', at: now, madeAt: now, clockIsWrong: false, now };
}

/** `at` and `sentAt` come from the device's clock, whose error shows in how `sentAt` misses `now`. */
export function queuedContext(
  { actor, organisation }: Membership,
  { at, sentAt, now }: { at: Instant; sentAt: Instant; now: Instant },
): Context {
  const errorMs = Date.parse(sentAt) - Date.parse(now);
  return {
    actor,
    organisation,
    delivery: 'queued',
    at,
    madeAt: toInstant(Math.min(Date.parse(at) - errorMs, Date.parse(now))),
    clockIsWrong: isClockWrong(errorMs),
    now,
  };
}

export function isClockWrong(errorMs: number): boolean {
  return Math.abs(errorMs) > CLOCK_TOLERANCE_MS;
}
