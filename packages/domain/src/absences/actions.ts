import {
  type Action,
  type Changes,
  checkOversight,
  checkReach,
  type Context,
} from '../actions/action.ts';
import { Refusal } from '../actions/refusal.ts';
import { periodsOverlap } from '../time/date.ts';
import { type Absence, isStanding, periodOf } from './absence.ts';
import type { AbsenceInput } from './schemas.ts';

/** The state is one person's absences. */
type AbsenceAction<Input> = Action<{ absences: readonly Absence[] }, Input, Changes<Absence>>;

export const requestAbsence: AbsenceAction<AbsenceInput<'absence.request'>> = {
  who: 'employee',
  decide({ absences }, input, context) {
    const { id, type, fromDate, toDate, note = '', userId = context.actor.id } = input;
    if (absences.some((absence) => absence.id === id)) return new Refusal('id_taken');
    const record: Absence = {
      id,
      userId,
      type,
      fromDate,
      toDate,
      note,
      status: 'submitted',
      decidedBy: null,
      comment: '',
    };
    const refusal = checkReach(context.actor, userId) ?? checkOverlap(record, absences);
    if (refusal) return refusal;
    // What a manager writes down for someone else needs no second decision.
    return userId === context.actor.id ? { record } : decided('approved', record, '', context);
  },
};

export const withdrawAbsence: AbsenceAction<AbsenceInput<'absence.withdraw'>> = {
  who: 'employee',
  decide({ absences }, { id }, { actor }) {
    const absence = absences.find((each) => each.id === id);
    if (!absence) return new Refusal('not_found');
    if (absence.userId !== actor.id) return new Refusal('forbidden');
    if (absence.status === 'approved') return new Refusal('locked');
    return { record: { ...absence, status: 'withdrawn' } };
  },
};

export const approveAbsence = decision('approved');

/** Also takes back an approval, when plans change. */
export const rejectAbsence = decision('rejected');

function decision(status: 'approved' | 'rejected'): AbsenceAction<AbsenceInput<'absence.approve'>> {
  return {
    who: 'manager',
    decide({ absences }, { id, comment = '' }, context) {
      const absence = absences.find((each) => each.id === id);
      if (!absence) return new Refusal('not_found');
      if (absence.status === 'withdrawn') return new Refusal('removed');
      const refusal =
        checkOversight(context.actor, absence.userId) ??
        checkOverlap({ ...absence, status }, absences);
      if (refusal) return refusal;
      return absence.status === status
        ? { record: absence }
        : decided(status, absence, comment, context);
    },
  };
}

function decided(
  status: 'approved' | 'rejected',
  absence: Absence,
  comment: string,
  { actor }: Context,
): Changes<Absence> {
  const { userId } = absence;
  // The type stays out of the news: it goes by mail and push, and sick leave is health data.
  const news = { kind: `absence_${status}` as const, ...periodOf(absence), by: actor.displayName };
  return {
    record: { ...absence, status, comment, decidedBy: actor.id },
    notices: userId === actor.id ? [] : [{ userId, news }],
  };
}

function checkOverlap(absence: Absence, absences: readonly Absence[]): Refusal | null {
  const clashes = (other: Absence): boolean =>
    other.id !== absence.id &&
    isStanding(other) &&
    periodsOverlap(periodOf(other), periodOf(absence));
  const overlaps = isStanding(absence) && absences.some(clashes);
  return overlaps ? new Refusal('absence_overlap', { fromDate: 'invalid' }) : null;
}
