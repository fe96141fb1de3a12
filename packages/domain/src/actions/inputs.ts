import { absenceInputs } from '../absences/schemas.ts';
import { approvalInputs } from '../approvals/schemas.ts';
import { customerInputs } from '../customers/schemas.ts';
import { entryInputs } from '../entries/schemas.ts';
import { teamInputs } from '../team/schemas.ts';

/** Every action's name and input schema. */
export const actionInputs = {
  ...entryInputs,
  ...approvalInputs,
  ...absenceInputs,
  ...teamInputs,
  ...customerInputs,
};

export type ActionName = keyof typeof actionInputs;
export type ActionInput<Name extends ActionName> = (typeof actionInputs)[Name]['infer'];
