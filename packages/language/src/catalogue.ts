import * as absences from './catalogue/absences.ts';
import * as approvals from './catalogue/approvals.ts';
import * as auth from './catalogue/auth.ts';
import * as entries from './catalogue/entries.ts';
import * as industries from './catalogue/industries.ts';
import * as mail from './catalogue/mail.ts';
import * as notifications from './catalogue/notifications.ts';
import * as refusals from './catalogue/refusals.ts';
import * as shell from './catalogue/shell.ts';
import * as team from './catalogue/team.ts';
import * as timesheet from './catalogue/timesheet.ts';
import * as workingTime from './catalogue/working-time.ts';
import type { Messages } from './messages.ts';

/** Every text of the product. Each export of these files is the first part of a message key. */
export const catalogue = {
  ...absences,
  ...approvals,
  ...auth,
  ...entries,
  ...industries,
  ...mail,
  ...notifications,
  ...refusals,
  ...shell,
  ...team,
  ...timesheet,
  ...workingTime,
} satisfies Messages;
