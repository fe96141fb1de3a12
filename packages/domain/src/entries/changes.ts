import type { Action, Changes, Context } from '../actions/action.ts';
import { Refusal } from '../actions/refusal.ts';
import { Calendar } from '../time/calendar.ts';
import { byStart, type Instant } from '../time/instant.ts';
import type { Entry, EntryValues, PunchPosition } from './entry.ts';
import { timeFault } from './faults.ts';

/** What an action on one person's time needs to know. */
export interface TimeState {
  /** At least the named entry, the running and held ones, and all in the weeks around those. */
  entries: readonly Entry[];
  customers: readonly { id: string }[];
}

export interface EntryChanges extends Changes<Entry> {
  /** In an order that keeps the database's constraints true at every step. */
  entries: Entry[];
  position?: PunchPosition;
}

export type EntryAction<Input> = Action<TimeState, Input, EntryChanges>;

export function newEntry(
  fields: Pick<Entry, 'id' | 'userId' | 'start'> & Partial<EntryValues>,
  { entries }: TimeState,
  context: Context,
): Entry {
  return {
    end: null,
    breaks: [],
    breakMinutes: 0,
    workType: null,
    customerId: null,
    note: '',
    emergency: false,
    ...fields,
    status: fields.end ? 'draft' : 'running',
    heldReason: null,
    noLocation: false,
    wrongClock: false,
    addedAfterApproval: isInApprovedWeek(fields.start, entries, context),
    corrected: false,
    removed: false,
    lastEdits: {},
    lostEdits: [],
    version: 0,
    updatedAt: context.now,
  };
}

export function entriesOfWeek(
  entries: readonly Entry[],
  monday: string,
  calendar: Calendar,
): Entry[] {
  return entries.filter((entry) => !entry.removed && calendar.mondayOf(entry.start) === monday);
}

export function entriesOfSameWeek(
  start: Instant,
  entries: readonly Entry[],
  { organisation }: Context,
): Entry[] {
  const calendar = Calendar.of(organisation.timezone);
  return entriesOfWeek(entries, calendar.mondayOf(start), calendar);
}

export function isInApprovedWeek(
  start: Instant,
  entries: readonly Entry[],
  context: Context,
): boolean {
  return entriesOfSameWeek(start, entries, context).some(({ status }) => status === 'approved');
}

/** A customer that does not exist is a typing error, but no reason to lose time from a queue. */
export function knownCustomer(
  customerId: string | null,
  { customers }: TimeState,
  { delivery }: Context,
): string | null | Refusal {
  if (customerId === null || customers.some(({ id }) => id === customerId)) return customerId;
  return delivery === 'queued' ? null : new Refusal('not_found', { customerId: 'invalid' });
}

export function nextVersion(entry: Entry, now: Instant): Entry {
  return { ...entry, version: entry.version + 1, updatedAt: now };
}

/** The changes that save `entry`, and release the held entries that fit once it is saved. */
export function saving(entry: Entry, state: TimeState, { now }: Context): EntryChanges {
  const record = nextVersion(entry, now);
  const entries = [record];
  let all = withEntries(state.entries, entries);
  for (const held of all.filter(liftsByItself).sort(byStart)) {
    if (held.id === record.id) continue;
    const heldReason = timeFault(held, all, now);
    if (heldReason === held.heldReason) continue;
    const rechecked = nextVersion({ ...held, heldReason }, now);
    entries.push(rechecked);
    all = withEntries(all, [rechecked]);
  }
  return { record, entries };
}

export function withEntries(entries: readonly Entry[], changed: readonly Entry[]): Entry[] {
  return [...entries.filter((entry) => !changed.some(({ id }) => id === entry.id)), ...changed];
}

function liftsByItself({ heldReason, removed }: Entry): boolean {
  return !removed && (heldReason === 'overlap' || heldReason === 'second_timer');
}
