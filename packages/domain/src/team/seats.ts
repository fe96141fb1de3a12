import { Refusal } from '../actions/refusal.ts';
import type { Tier } from './organisation.ts';
import type { Invite, User } from './user.ts';

export const SIMPLE_TIER_SEATS = 2;

export interface Team {
  users: User[];
  /** Only those that can still be accepted. */
  invites: Invite[];
}

export function seatsTaken({ users, invites }: Team): number {
  return users.filter((user) => user.active && user.role !== 'owner').length + invites.length;
}

/** Guards inviting, reactivating and downgrading alike. An invite keeps its seat when accepted. */
export function checkSeats(tier: Tier, seats: number): Refusal | null {
  return tier === 'simple' && seats > SIMPLE_TIER_SEATS ? new Refusal('tier_limit') : null;
}
