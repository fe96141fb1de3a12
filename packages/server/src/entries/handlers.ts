import {
  clockIn,
  clockOut,
  type Context,
  createEntry,
  endBreak,
  type Entry,
  type EntryChanges,
  type Instant,
  locate,
  removeEntry,
  startBreak,
  type TimeState,
  updateEntry,
} from '@worktime/domain';
import { customersWithId } from '../customers/store.ts';
import { handler, type Subject } from '../pipeline/handler.ts';
import type { Member } from '../pipeline/member.ts';
import { namedPerson } from '../team/store.ts';
import { savePosition } from './positions.ts';
import { entriesAround, findEntry, saveEntries } from './store.ts';

interface NamesEntry {
  id: string;
  start?: Instant;
  customerId?: string | null;
}

const onEntries = {
  async load(
    input: NamesEntry,
    { tx }: Member,
    userId: string,
    { at }: Context,
  ): Promise<TimeState> {
    return {
      entries: await entriesAround(tx, { id: input.id, userId, moment: input.start ?? at }),
      customers: await customersWithId(tx, input.customerId),
    };
  },
  async save({ record, entries, position }: EntryChanges, { tx, now }: Member): Promise<void> {
    await saveEntries(tx, entries);
    if (position) await savePosition(tx, record.id, position, now);
  },
  copy: ({ entries }: TimeState, input: NamesEntry): Entry | undefined =>
    entries.find(({ id }) => id === input.id),
};

const onOwnEntry = {
  ...onEntries,
  subject: (_input: NamesEntry, { actor }: Member): Subject => ({ userId: actor.id }),
};

const onAnyEntry = {
  ...onEntries,
  async subject({ id }: NamesEntry, { tx, actor }: Member): Promise<Subject> {
    return { userId: (await findEntry(tx, id))?.userId ?? actor.id };
  },
};

export const entryHandlers = {
  clockIn: handler({ ...onOwnEntry, name: 'entry.clockIn', action: clockIn }),
  clockOut: handler({ ...onOwnEntry, name: 'entry.clockOut', action: clockOut }),
  startBreak: handler({ ...onOwnEntry, name: 'entry.startBreak', action: startBreak }),
  endBreak: handler({ ...onOwnEntry, name: 'entry.endBreak', action: endBreak }),
  locate: handler({ ...onOwnEntry, name: 'entry.locate', action: locate }),
  create: handler({
    ...onEntries,
    subject: namedPerson,
    name: 'entry.create',
    action: createEntry,
  }),
  update: handler({ ...onAnyEntry, name: 'entry.update', action: updateEntry }),
  remove: handler({ ...onAnyEntry, name: 'entry.remove', action: removeEntry }),
};
