import {
  differs,
  type Entry,
  entryParts,
  type EntryValues,
  needsReason,
  type Values,
  valuesOf,
} from '@worktime/domain';
import { device } from '../platform/device.ts';
import { useActions } from '../workspace/actions.ts';
import { useWorkspace } from '../workspace/workspace.ts';

type Changed = Omit<Values, 'end'> & { end?: string };

export interface EntryActions {
  create: (
    values: Changed & Pick<EntryValues, 'start'> & { end: string },
    forOther?: { userId: string; reason: string },
  ) => Promise<void>;
  /** `entry` is as the user saw it, so that a change made meanwhile is not silently overwritten. */
  change: (entry: Entry, values: Changed, reason: string) => Promise<void>;
  remove: (entry: Entry, reason: string) => Promise<void>;
}

/** One's own entries go through the queue. A correction needs the server. */
export function useEntryActions(): EntryActions {
  const { user } = useWorkspace();
  const { enqueue, send } = useActions();
  const isCorrection = (entry: Entry): boolean => needsReason(entry, { actor: user });
  return {
    create: (values, forOther) =>
      forOther
        ? send('POST /entries', { ...values, ...forOther })
        : enqueue('entry.create', { ...values, id: device.newId() }),
    async change(entry, values, reason) {
      // A held entry's times are sent even unchanged, which is how a person vouches for them.
      const parts = entryParts.filter(
        (part) => differs(part, values, entry) || (part === 'times' && entry.heldReason),
      );
      if (parts.length === 0) return;
      const pick = (source: Values): Values =>
        parts.reduce((picked, part) => ({ ...picked, ...valuesOf(part, source) }), {});
      const data = { ...(pick(values) as Changed), id: entry.id, base: pick(entry) };
      await (isCorrection(entry)
        ? send(`PATCH /entries/${entry.id}`, { ...data, reason })
        : enqueue('entry.update', data));
    },
    remove: (entry, reason) =>
      isCorrection(entry)
        ? send(`DELETE /entries/${entry.id}`, { reason })
        : enqueue('entry.remove', { id: entry.id }),
  };
}
