import type { Action, Changes } from '../actions/action.ts';
import { saveNamed } from '../actions/named.ts';
import { Refusal } from '../actions/refusal.ts';
import type { Organisation, WorkType } from './organisation.ts';
import type { TeamInput } from './schemas.ts';
import { checkSeats, seatsTaken, type Team } from './seats.ts';

export const updateOrganisation: Action<
  Team,
  TeamInput<'organisation.update'>,
  Changes<Organisation>
> = {
  who: 'manager',
  decide(team, input, { actor, organisation }) {
    const record = { ...organisation, ...input };
    if (record.tier !== organisation.tier) {
      if (actor.role !== 'owner') return new Refusal('forbidden');
      const noSeats = checkSeats(record.tier, seatsTaken(team));
      if (noSeats) return noSeats;
    }
    if (record.requireLocation && !record.locationPurpose) {
      return new Refusal('invalid', { locationPurpose: 'required' });
    }
    return { record };
  },
};

export const createWorkType: Action<WorkType[], TeamInput<'workType.create'>, Changes<WorkType>> = {
  who: 'manager',
  decide: (workTypes, { id, name }) => saveNamed(workTypes, { id, name, archived: false }),
};

/** Entries hold a work type's name as it was, so renaming one leaves history alone. */
export const updateWorkType: Action<WorkType[], TeamInput<'workType.update'>, Changes<WorkType>> = {
  who: 'manager',
  decide(workTypes, input) {
    const workType = workTypes.find(({ id }) => id === input.id);
    return workType ? saveNamed(workTypes, { ...workType, ...input }) : new Refusal('not_found');
  },
};
