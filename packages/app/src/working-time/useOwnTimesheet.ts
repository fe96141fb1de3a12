import { type LocalDate, type Timesheet, timesheetOf } from '@worktime/domain';
import { useMemo } from 'react';
import { useWorkspace } from '../workspace/workspace.ts';

/** Counted on the device, so it is right offline and includes what still waits in the queue. */
export function useOwnTimesheet(monday: LocalDate): Timesheet {
  const workspace = useWorkspace();
  return useMemo(() => timesheetOf(workspace, monday, workspace.calendar), [workspace, monday]);
}
