import { id, input, monday, note, requiredNote } from '../actions/fields.ts';

const decision = input.merge({ monday, userId: id, version: 'string <= 100' });

export const approvalInputs = {
  'week.submit': input.merge({ monday, 'userId?': id }),
  'week.approve': decision.merge({ 'comment?': note }),
  'week.reject': decision.merge({ comment: requiredNote }),
};

export type ApprovalInput<Name extends keyof typeof approvalInputs> =
  (typeof approvalInputs)[Name]['infer'];
