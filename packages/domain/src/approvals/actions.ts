import {
  type Action,
  type Changes,
  checkOversight,
  checkReach,
  type Context,
} from '../actions/action.ts';
import { Refusal } from '../actions/refusal.ts';
import { entriesOfWeek, nextVersion, withEntries } from '../entries/changes.ts';
import { type Entry, isLocked } from '../entries/entry.ts';
import type { News } from '../notifications/notification.ts';
import { Calendar } from '../time/calendar.ts';
import { type LocalDate, weekOf } from '../time/date.ts';
import { countHours, totalOf } from '../working-time/count.ts';
import type { ApprovalInput } from './schemas.ts';
import { type ApprovalNote, type WeekStatus, weekStatus, weekVersion } from './week.ts';

export interface WeekState {
  userId: string;
  monday: LocalDate;
  status: WeekStatus;
  version: string;
}

export interface WeekChanges extends Changes<WeekState> {
  entries: Entry[];
  note?: ApprovalNote;
}

/** The state is one person's entries, for at least that week and the day before it. */
type WeekAction<Input> = Action<{ entries: readonly Entry[] }, Input, WeekChanges>;

export const submitWeek: WeekAction<ApprovalInput<'week.submit'>> = {
  who: 'employee',
  decide({ entries }, { monday, userId: named }, context) {
    const userId = named ?? context.actor.id;
    const week = entriesOfWeek(entries, monday, Calendar.of(context.organisation.timezone));
    const refusal = checkReach(context.actor, userId) ?? checkSubmittable(week);
    if (refusal) return refusal;
    const open = week.filter((entry) => !isLocked(entry));
    return withStatus('submitted', open, { userId, monday, week }, context);
  },
};

export const approveWeek: WeekAction<ApprovalInput<'week.approve'>> = {
  who: 'manager',
  decide: ({ entries }, input, context) => decideWeek('approved', entries, input, context),
};

export const rejectWeek: WeekAction<ApprovalInput<'week.reject'>> = {
  who: 'manager',
  decide: ({ entries }, input, context) => decideWeek('rejected', entries, input, context),
};

export function checkSubmittable(week: readonly Entry[]): Refusal | null {
  if (week.length === 0) return new Refusal('week_empty');
  if (week.some((entry) => entry.heldReason)) return new Refusal('week_has_held');
  return week.some((entry) => entry.end === null) ? new Refusal('week_has_timer') : null;
}

function decideWeek(
  decision: ApprovalNote['decision'],
  entries: readonly Entry[],
  { userId, monday, version, comment = '' }: ApprovalInput<'week.approve'>,
  context: Context,
): WeekChanges | Refusal {
  const { actor, organisation, now } = context;
  const calendar = Calendar.of(organisation.timezone);
  const week = entriesOfWeek(entries, monday, calendar);
  const refusal = checkOversight(actor, userId);
  if (refusal) return refusal;
  if (version !== weekVersion(week)) return new Refusal('week_changed');
  if (weekStatus(week) !== 'submitted') return new Refusal('week_not_submitted');

  const submitted = week.filter((entry) => entry.status === 'submitted');
  const workedMinutes = totalOf(countHours(entries, [], calendar), weekOf(monday)).worked;
  const by = actor.displayName;
  const news: News =
    decision === 'approved'
      ? { kind: 'week_approved', monday, by }
      : { kind: 'week_rejected', monday, by, comment };
  return {
    ...withStatus(decision, submitted, { userId, monday, week }, context),
    note: {
      userId,
      monday,
      decision,
      comment,
      managerId: actor.id,
      managerName: by,
      workedMinutes,
      at: now,
    },
    notices: userId === actor.id ? [] : [{ userId, news }],
  };
}

function withStatus(
  status: WeekStatus,
  moving: Entry[],
  { userId, monday, week }: { userId: string; monday: LocalDate; week: Entry[] },
  { now }: Context,
): WeekChanges {
  const entries = moving.map((entry) => nextVersion({ ...entry, status }, now));
  const after = withEntries(week, entries);
  return {
    entries,
    record: { userId, monday, status: weekStatus(after), version: weekVersion(after) },
  };
}
