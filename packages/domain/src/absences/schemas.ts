import { type } from 'arktype';
import { date, id, input, note } from '../actions/fields.ts';
import { checkPeriod, limits } from '../actions/limits.ts';
import { absenceTypes } from './absence.ts';

const decision = input.merge({ id, 'comment?': note });

export const absenceInputs = {
  'absence.request': input
    .merge({
      id,
      type: type.enumerated(...absenceTypes),
      fromDate: date,
      toDate: date,
      'note?': note,
      'userId?': id,
    })
    .narrow(({ fromDate, toDate }, check) => {
      const problem = checkPeriod(fromDate, toDate, limits.absenceDays);
      return !problem || check.reject({ path: ['toDate'], message: problem });
    }),
  'absence.withdraw': input.merge({ id }),
  'absence.approve': decision,
  'absence.reject': decision,
};

export type AbsenceInput<Name extends keyof typeof absenceInputs> =
  (typeof absenceInputs)[Name]['infer'];
