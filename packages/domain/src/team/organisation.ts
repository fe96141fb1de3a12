import type { Instant } from '../time/instant.ts';

export const tiers = ['simple', 'full'] as const;
export type Tier = (typeof tiers)[number];

export const industries = ['industry', 'hvac_construction', 'cleaning_property', 'other'] as const;
export type Industry = (typeof industries)[number];

export const DEFAULT_TIMEZONE = 'Europe/Helsinki';

export interface Organisation {
  id: string;
  name: string;
  tier: Tier;
  industry: Industry;
  timezone: string;
  requireLocation: boolean;
  /** Why punches take a position. Staff see it, and location cannot be required without it. */
  locationPurpose: string;
  createdAt: Instant;
}

export interface WorkType {
  id: string;
  name: string;
  archived: boolean;
}
