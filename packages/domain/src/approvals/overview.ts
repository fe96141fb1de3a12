import type { Absence } from '../absences/absence.ts';
import type { Entry } from '../entries/entry.ts';
import { flagsOf } from '../entries/flags.ts';
import type { Timesheet } from '../working-time/timesheet.ts';

/** A person's week in a manager's list. */
export interface WeekSummary extends Pick<
  Timesheet,
  'userId' | 'displayName' | 'monday' | 'status' | 'version' | 'minutes' | 'warnings'
> {
  entryCount: number;
  flaggedEntries: number;
  absenceMinutes: number;
}

export type WithName<Item> = Item & { displayName: string };

export interface ApprovalOverview {
  weeks: WeekSummary[];
  absences: WithName<Absence>[];
  attention: WithName<Entry>[];
}

export function summaryOf(timesheet: Timesheet): WeekSummary {
  const { userId, displayName, monday, status, version, minutes, warnings, entries, days } =
    timesheet;
  return {
    userId,
    displayName,
    monday,
    status,
    version,
    minutes,
    warnings,
    entryCount: entries.length,
    flaggedEntries: entries.filter((entry) => flagsOf(entry).length > 0).length,
    absenceMinutes: days.reduce((sum, day) => sum + day.absenceMinutes, 0),
  };
}

/** Has hours that no manager has been asked to approve. */
export function isUnsubmitted({
  status,
  entryCount,
}: Pick<WeekSummary, 'status' | 'entryCount'>): boolean {
  return entryCount > 0 && (status === 'draft' || status === 'rejected');
}
