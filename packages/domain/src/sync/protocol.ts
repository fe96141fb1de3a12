import type { Absence } from '../absences/absence.ts';
import type { Named } from '../actions/named.ts';
import type { FieldProblems, RefusalCode } from '../actions/refusal.ts';
import type { ApprovalNote } from '../approvals/week.ts';
import type { Entry } from '../entries/entry.ts';
import type { Organisation, WorkType } from '../team/organisation.ts';
import type { User } from '../team/user.ts';
import type { LocalDate } from '../time/date.ts';
import type { Instant } from '../time/instant.ts';

export const SNAPSHOT_WEEKS = 8;

/** What one user's device needs to work offline. */
export interface Snapshot {
  takenAt: Instant;
  user: User;
  organisation: Organisation;
  /** The Monday from which every week is complete. */
  from: LocalDate;
  /** One older week, when the device asked for it. */
  olderWeek: LocalDate | null;
  /** Those weeks, and whatever is running, held or returned from before them. */
  entries: Entry[];
  absences: Absence[];
  approvalNotes: ApprovalNote[];
  customers: Named[];
  workTypes: WorkType[];
  unreadNotifications: number;
}

export interface SyncResult {
  clientId: string | null;
  status: 'stored' | 'conflict';
  code?: RefusalCode;
  fields?: FieldProblems;
  /** The server's copy of what the action was about, where there is one. */
  record?: unknown;
}

export interface SyncReply {
  results: SyncResult[];
  snapshot?: Snapshot;
}
