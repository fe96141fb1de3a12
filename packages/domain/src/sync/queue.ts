import { requestAbsence, withdrawAbsence } from '../absences/actions.ts';
import type { Absence } from '../absences/absence.ts';
import { type Action, type Changes, checkActor, type Context } from '../actions/action.ts';
import { queuedContext } from '../actions/context.ts';
import type { ActionInput } from '../actions/inputs.ts';
import { Refusal } from '../actions/refusal.ts';
import { submitWeek } from '../approvals/actions.ts';
import { withEntries } from '../entries/changes.ts';
import { createEntry, removeEntry, updateEntry } from '../entries/edit-actions.ts';
import type { Entry } from '../entries/entry.ts';
import { clockIn, clockOut, endBreak, locate, startBreak } from '../entries/punch-actions.ts';
import { updateProfile } from '../team/user-actions.ts';
import type { Instant } from '../time/instant.ts';
import type { Snapshot } from './protocol.ts';

/** The actions that work offline. A released name keeps its input for ever; a change adds a name. */
export type QueuedType =
  | 'entry.clockIn'
  | 'entry.clockOut'
  | 'entry.startBreak'
  | 'entry.endBreak'
  | 'entry.locate'
  | 'entry.create'
  | 'entry.update'
  | 'entry.remove'
  | 'week.submit'
  | 'absence.request'
  | 'absence.withdraw'
  | 'profile.update';

/** What a person asks for. */
export type Intent<Type extends QueuedType = QueuedType> = {
  [Each in Type]: { type: Each; data: ActionInput<Each> };
}[Type];

/** An intent as it waits in a device's queue. `clientId` names this one action. */
export type QueuedAction = Intent & { clientId: string; at: Instant };

type Step<Input> = (snapshot: Snapshot, input: Input, context: Context) => Snapshot | Refusal;

const steps: { [Type in QueuedType]: Step<ActionInput<Type>> } = {
  'entry.clockIn': step(clockIn, saveEntries),
  'entry.clockOut': step(clockOut, saveEntries),
  'entry.startBreak': step(startBreak, saveEntries),
  'entry.endBreak': step(endBreak, saveEntries),
  'entry.locate': step(locate, saveEntries),
  'entry.create': step(createEntry, saveEntries),
  'entry.update': step(updateEntry, saveEntries),
  'entry.remove': step(removeEntry, saveEntries),
  'week.submit': step(submitWeek, saveEntries),
  'absence.request': step(requestAbsence, saveAbsence),
  'absence.withdraw': step(withdrawAbsence, saveAbsence),
  'profile.update': (snapshot, input, context) => {
    const changes = updateProfile.decide(snapshot.user, input, context);
    return changes instanceof Refusal ? changes : { ...snapshot, user: changes.record };
  },
};

/** Runs on the device the same decision that the server will make. */
export function applyIntent<Type extends QueuedType>(
  snapshot: Snapshot,
  { type, data }: Intent<Type>,
  context: Context,
): Snapshot | Refusal {
  return steps[type](snapshot, data, context);
}

/** What the device shows: the server's last word, with the waiting actions on top. */
export function replay(snapshot: Snapshot, queue: readonly QueuedAction[], now: Instant): Snapshot {
  const membership = { actor: snapshot.user, organisation: snapshot.organisation };
  return queue.reduce((view, action) => {
    const context = queuedContext(membership, { at: action.at, sentAt: now, now });
    const next = applyIntent(view, action, context);
    return next instanceof Refusal ? view : next;
  }, snapshot);
}

function step<Input, Result>(
  action: Action<Snapshot, Input, Result>,
  save: (snapshot: Snapshot, changes: Result) => Snapshot,
): Step<Input> {
  return (snapshot, input, context) => {
    const changes = checkActor(action, context) ?? action.decide(snapshot, input, context);
    return changes instanceof Refusal ? changes : save(snapshot, changes);
  };
}

function saveEntries(snapshot: Snapshot, changes: { entries: Entry[] }): Snapshot {
  const entries = withEntries(snapshot.entries, changes.entries);
  return { ...snapshot, entries: entries.filter((entry) => !entry.removed) };
}

function saveAbsence(snapshot: Snapshot, { record }: Changes<Absence>): Snapshot {
  const others = snapshot.absences.filter(({ id }) => id !== record.id);
  return { ...snapshot, absences: [...others, record] };
}
