import type { Action, Changes } from '../actions/action.ts';
import { Refusal } from '../actions/refusal.ts';
import { DAY, fromMinute, toMinute } from '../time/instant.ts';
import type { TeamInput } from './schemas.ts';
import { checkSeats, seatsTaken, type Team } from './seats.ts';
import type { Invite } from './user.ts';

export const INVITE_DAYS = 14;

export const createInvite: Action<Team, TeamInput<'invite.create'>, Changes<Invite>> = {
  who: 'manager',
  decide(team, { id, email, role }, { organisation, now }) {
    if (team.users.some((user) => user.active && user.email === email)) {
      return new Refusal('already_member', { email: 'invalid' });
    }
    const expiresAt = fromMinute(toMinute(now) + INVITE_DAYS * DAY);
    // Inviting an address again renews its invite and takes no new seat.
    const open = team.invites.find((invite) => invite.email === email);
    if (open) return { record: { ...open, role, expiresAt } };
    const refusal = checkSeats(organisation.tier, seatsTaken(team) + 1);
    return refusal ?? { record: { id, email, role, expiresAt } };
  },
};

export const revokeInvite: Action<Team, TeamInput<'invite.revoke'>, Changes<Invite>> = {
  who: 'manager',
  decide(team, { id }) {
    const record = team.invites.find((invite) => invite.id === id);
    return record ? { record } : new Refusal('not_found');
  },
};
