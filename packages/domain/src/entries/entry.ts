import type { Instant } from '../time/instant.ts';

export type EntryStatus = 'running' | 'draft' | 'submitted' | 'approved' | 'rejected';

/** A rule that an entry's times can break. */
export type TimeFault =
  | 'overlap'
  | 'second_timer'
  | 'not_after_start'
  | 'too_long'
  | 'open_break'
  | 'break_misplaced'
  | 'break_too_long';

/** Why an entry needs attention. A held entry is kept, and counts in no total until settled. */
export type HeldReason = TimeFault | 'forgotten' | 'after_leaving';

export interface Break {
  start: Instant;
  end: Instant | null;
}

export interface EntryTimes {
  start: Instant;
  end: Instant | null;
  /** The breaks that were clocked. */
  breaks: Break[];
  /** All break time: the clocked breaks, and any minutes typed without times. */
  breakMinutes: number;
}

/** What a person can edit. */
export interface EntryValues extends EntryTimes {
  workType: string | null;
  customerId: string | null;
  note: string;
  /** Emergency work (19 §), which the record lists separately. */
  emergency: boolean;
}

/** Edits conflict part by part. The times are one part, as only together do they make sense. */
export type EntryPart = 'times' | 'workType' | 'customerId' | 'note' | 'emergency';

export interface Edit {
  by: string;
  at: Instant;
}

/** Values that lost to a later edit or came too late for a locked entry. */
export interface LostEdit extends Edit {
  values: Partial<EntryValues>;
}

export interface Entry extends EntryValues {
  id: string;
  userId: string;
  status: EntryStatus;
  heldReason: HeldReason | null;
  /** Location was required at clock-in, and the device gave none. */
  noLocation: boolean;
  /** A punch came from a device whose clock was off. The punch itself is never shifted. */
  wrongClock: boolean;
  addedAfterApproval: boolean;
  /** A manager has added or changed it, with a reason. */
  corrected: boolean;
  removed: boolean;
  lastEdits: Partial<Record<EntryPart, Edit>>;
  lostEdits: LostEdit[];
  version: number;
  updatedAt: Instant;
}

export interface Position {
  lat: number;
  lon: number;
  accuracyM?: number;
}

export interface PunchPosition extends Position {
  punch: 'in' | 'out';
}

/** One step of an entry's audit trail. */
export interface EntryRevision {
  at: Instant;
  by: string;
  action: string;
  reason: string;
  before: RevisedFields | null;
  after: RevisedFields;
}

export type RevisedFields = EntryValues & Pick<Entry, 'status' | 'heldReason' | 'removed'>;

export interface EntryHistory {
  entry: Entry;
  revisions: EntryRevision[];
  positions: PunchPosition[];
}

/** Once submitted, an entry changes only by a manager's correction. */
export function isLocked({ status }: Pick<Entry, 'status'>): boolean {
  return status === 'submitted' || status === 'approved';
}

export function isCounted<Some extends Pick<Entry, 'end' | 'heldReason' | 'removed'>>(
  entry: Some,
): entry is Some & { end: Instant } {
  return entry.end !== null && entry.heldReason === null && !entry.removed;
}
