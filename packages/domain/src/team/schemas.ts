import { type } from 'arktype';
import { cents, date, email, id, input, name, note } from '../actions/fields.ts';
import { industries, tiers } from './organisation.ts';
import { languages } from './user.ts';

export const language = type.enumerated(...languages);
export const tier = type.enumerated(...tiers);
export const industry = type.enumerated(...industries);

const staffRole = type("'employee' | 'manager'");

export const teamInputs = {
  'organisation.update': input.merge({
    'name?': name,
    'tier?': tier,
    'requireLocation?': 'boolean',
    'locationPurpose?': note,
  }),
  'invite.create': input.merge({ id, email, role: staffRole }),
  'invite.revoke': input.merge({ id }),
  'user.update': input.merge({
    id,
    'displayName?': name,
    'role?': staffRole,
    'active?': 'boolean',
    'hourlyWageCents?': cents,
    'weeklyContractHours?': '0 <= number <= 168',
    'dailyContractHours?': '0 < number <= 24 | null',
    'validFrom?': date,
  }),
  'user.removeTerms': input.merge({ id, kind: "'wages' | 'contracts'", validFrom: date }),
  'profile.update': input.merge({ 'displayName?': name, 'language?': language }),
  'workType.create': input.merge({ id, name }),
  'workType.update': input.merge({ id, 'name?': name, 'archived?': 'boolean' }),
};

export type TeamInput<Name extends keyof typeof teamInputs> = (typeof teamInputs)[Name]['infer'];
