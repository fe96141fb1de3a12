export type RefusalCode =
  // Any request
  | 'invalid'
  | 'too_large'
  | 'not_found'
  | 'forbidden'
  | 'full_tier_only'
  | 'id_taken'
  // Signing in
  | 'signed_out'
  | 'wrong_credentials'
  | 'deactivated'
  | 'email_taken'
  | 'link_expired'
  | 'invite_invalid'
  // The team
  | 'tier_limit'
  | 'already_member'
  | 'member_elsewhere'
  | 'owner_fixed'
  | 'name_taken'
  // Entries
  | 'overlap'
  | 'second_timer'
  | 'not_after_start'
  | 'too_long'
  | 'open_break'
  | 'break_misplaced'
  | 'break_too_long'
  | 'locked'
  | 'removed'
  | 'edit_lost'
  | 'reason_required'
  // Approvals and absences
  | 'own_record'
  | 'week_empty'
  | 'week_has_timer'
  | 'week_has_held'
  | 'week_changed'
  | 'week_not_submitted'
  | 'absence_overlap'
  // Sync
  | 'wrong_user'
  | 'client_id_reused';

export const fieldProblems = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_small',
  'too_big',
  'before_start',
] as const;
export type FieldProblem = (typeof fieldProblems)[number];

/** The fields at fault, by their path in the input. */
export type FieldProblems = Record<string, FieldProblem>;

/** A "no" that the user can act on. It holds codes; the language package has the sentences. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly fields: FieldProblems | undefined;

  constructor(code: RefusalCode, fields?: FieldProblems) {
    super(code);
    this.code = code;
    this.fields = fields;
  }
}

/** For callers that have nothing to do with a refusal but pass it on. */
export function orThrow<Value>(outcome: Value | Refusal): Value {
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
