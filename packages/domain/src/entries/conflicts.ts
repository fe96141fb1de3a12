import type { Context } from '../actions/action.ts';
import type { Notice } from '../notifications/notification.ts';
import { Calendar } from '../time/calendar.ts';
import type { Entry, EntryPart, EntryValues } from './entry.ts';

export type Values = Partial<EntryValues>;

const fieldsOf: Record<EntryPart, (keyof EntryValues)[]> = {
  times: ['start', 'end', 'breaks', 'breakMinutes'],
  workType: ['workType'],
  customerId: ['customerId'],
  note: ['note'],
  emergency: ['emergency'],
};

export const entryParts: EntryPart[] = ['times', 'workType', 'customerId', 'note', 'emergency'];

export function valuesOf(part: EntryPart, source: Values): Values {
  const given = fieldsOf[part].filter((field) => source[field] !== undefined);
  return Object.fromEntries(given.map((field) => [field, source[field]]));
}

/** Whether `values` says something else about this part than `entry` does. */
export function differs(part: EntryPart, values: Values, entry: EntryValues): boolean {
  const text = ({ breaks, ...rest }: Values): string =>
    JSON.stringify([rest, breaks?.map(({ start, end }) => [start, end])]);
  const current = valuesOf(part, entry);
  return text({ ...current, ...valuesOf(part, values) }) !== text(current);
}

export interface Merge {
  entry: Entry;
  /** The parts that took the new values. */
  applied: EntryPart[];
  /** Whether any of the new values lost. */
  lost: boolean;
  notices: Notice[];
}

/**
 * Applies an edit part by part. Where `base`, the values that the editor saw, still holds, no clock
 * is consulted. Otherwise two edits raced: the later one wins, and the other stays on the entry.
 */
export function merge(entry: Entry, values: Values, base: Values, context: Context): Merge {
  const edit = { by: context.actor.id, at: context.madeAt };
  const result: Merge = { entry, applied: [], lost: false, notices: [] };
  for (const part of entryParts.filter((each) => differs(each, values, entry))) {
    const rival = differs(part, base, entry) ? entry.lastEdits[part] : undefined;
    if (rival && rival.at > edit.at) {
      result.entry = withLostEdit(result.entry, valuesOf(part, values), context);
      result.lost = true;
      continue;
    }
    const { lastEdits, lostEdits } = result.entry;
    result.entry = {
      ...result.entry,
      ...valuesOf(part, values),
      lastEdits: { ...lastEdits, [part]: edit },
      lostEdits: rival ? [...lostEdits, { ...rival, values: valuesOf(part, entry) }] : lostEdits,
    };
    result.applied.push(part);
    if (rival && !result.notices.some(({ userId }) => userId === rival.by)) {
      result.notices.push(editLost(rival.by, entry, context));
    }
  }
  return result;
}

export function withLostEdit(entry: Entry, values: Values, { actor, madeAt }: Context): Entry {
  return { ...entry, lostEdits: [...entry.lostEdits, { by: actor.id, at: madeAt, values }] };
}

function editLost(userId: string, entry: Entry, { actor, organisation }: Context): Notice {
  const date = Calendar.of(organisation.timezone).dateOf(entry.start);
  return { userId, news: { kind: 'edit_lost', entryId: entry.id, date, by: actor.displayName } };
}
