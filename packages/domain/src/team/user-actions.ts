import { type Action, type Changes, checkOversight, type Context } from '../actions/action.ts';
import { Refusal } from '../actions/refusal.ts';
import { Calendar } from '../time/calendar.ts';
import { withValueFrom } from '../time/dated.ts';
import { HOUR } from '../time/instant.ts';
import { contractOn } from '../working-time/contract.ts';
import type { TeamInput } from './schemas.ts';
import { checkSeats, seatsTaken, type Team } from './seats.ts';
import type { User } from './user.ts';

export const updateUser: Action<Team, TeamInput<'user.update'>, Changes<User>> = {
  who: 'manager',
  decide(team, input, context) {
    const user = overseenUser(team, input.id, context);
    if (user instanceof Refusal) return user;
    const { displayName = user.displayName, role = user.role, active = user.active } = input;
    if (user.role === 'owner' && (role !== 'owner' || !active)) return new Refusal('owner_fixed');
    const noSeat =
      active && !user.active && checkSeats(context.organisation.tier, seatsTaken(team) + 1);
    if (noSeat) return noSeat;
    const deactivatedAt = active ? null : (user.deactivatedAt ?? context.now);
    const terms = termsAfter(user, input, context);
    return { record: { ...user, displayName, role, active, deactivatedAt, ...terms } };
  },
};

/** Takes back a wage or contract that was entered with the wrong date. */
export const removeTerms: Action<Team, TeamInput<'user.removeTerms'>, Changes<User>> = {
  who: 'manager',
  decide(team, { id, kind, validFrom }, context) {
    const user = overseenUser(team, id, context);
    if (user instanceof Refusal) return user;
    const kept = user[kind].filter((step) => step.validFrom !== validFrom);
    if (kept.length === user[kind].length) return new Refusal('not_found');
    return { record: { ...user, [kind]: kept } };
  },
};

export const updateProfile: Action<User, TeamInput<'profile.update'>, Changes<User>> = {
  who: 'employee',
  decide: (user, { displayName = user.displayName, language = user.language }) => ({
    record: { ...user, displayName, language },
  }),
};

function overseenUser(team: Team, id: string, { actor }: Context): User | Refusal {
  const user = team.users.find((each) => each.id === id);
  if (!user) return new Refusal('not_found');
  if (user.role === 'owner' && actor.role !== 'owner') return new Refusal('forbidden');
  return checkOversight(actor, id) ?? user;
}

function termsAfter(
  { wages, contracts }: User,
  input: TeamInput<'user.update'>,
  { organisation, now }: Context,
): Pick<User, 'wages' | 'contracts'> {
  const { hourlyWageCents, weeklyContractHours: weekly, dailyContractHours: daily } = input;
  const validFrom = input.validFrom ?? Calendar.of(organisation.timezone).dateOf(now);
  const contract = { ...contractOn(contracts, validFrom) };
  if (weekly !== undefined) contract.weeklyMinutes = Math.round(weekly * HOUR);
  if (daily !== undefined) contract.dailyMinutes = daily && Math.round(daily * HOUR);
  const keepsContract = weekly === undefined && daily === undefined;
  return {
    wages: hourlyWageCents === undefined ? wages : withValueFrom(wages, validFrom, hourlyWageCents),
    contracts: keepsContract ? contracts : withValueFrom(contracts, validFrom, contract),
  };
}
