import type { Dated } from '../time/dated.ts';
import type { Instant } from '../time/instant.ts';
import type { Contract } from '../working-time/contract.ts';

/** From least to most: each role may do all that the one before it may. */
export const roles = ['employee', 'manager', 'owner'] as const;
export type Role = (typeof roles)[number];

export const languages = ['fi', 'en'] as const;
export type Language = (typeof languages)[number];

/** A person's membership of one organisation. Their password belongs to their account. */
export interface User {
  id: string;
  orgId: string;
  email: string;
  displayName: string;
  role: Role;
  language: Language;
  active: boolean;
  deactivatedAt: Instant | null;
  /** Cents an hour. */
  wages: Dated<number>;
  contracts: Dated<Contract>;
}

export interface Invite {
  id: string;
  email: string;
  role: Exclude<Role, 'owner'>;
  expiresAt: Instant;
}

export function hasRole(user: { role: Role }, lowest: Role): boolean {
  return roles.indexOf(user.role) >= roles.indexOf(lowest);
}
