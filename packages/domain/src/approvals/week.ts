import type { Entry, EntryStatus } from '../entries/entry.ts';
import type { LocalDate } from '../time/date.ts';
import type { Instant } from '../time/instant.ts';

// A week has no row of its own: it is the entries that start in it.

export type WeekStatus = Exclude<EntryStatus, 'running'>;

export interface ApprovalNote {
  userId: string;
  monday: LocalDate;
  decision: 'approved' | 'rejected';
  comment: string;
  managerId: string;
  managerName: string;
  /** The week's total as it was decided, so that a later change shows. */
  workedMinutes: number;
  at: Instant;
}

export function weekStatus(entries: readonly Pick<Entry, 'status'>[]): WeekStatus {
  const has = (status: EntryStatus): boolean => entries.some((entry) => entry.status === status);
  if (has('rejected')) return 'rejected';
  if (entries.length === 0 || has('draft') || has('running')) return 'draft';
  return has('submitted') ? 'submitted' : 'approved';
}

/** Differs after any change to the week's entries, so a decision names what was on the screen. */
export function weekVersion(entries: readonly Pick<Entry, 'version' | 'updatedAt'>[]): string {
  const versions = entries.reduce((sum, entry) => sum + entry.version, 0);
  const latest = Math.max(0, ...entries.map((entry) => Date.parse(entry.updatedAt)));
  return `${entries.length}.${versions}.${latest}`;
}
