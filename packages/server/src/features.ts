import { absenceRoutes } from './absences/routes.ts';
import { approvalRoutes } from './approvals/routes.ts';
import { mailMagicLink } from './auth/magic-link.ts';
import { authRoutes } from './auth/routes.ts';
import { customerRoutes } from './customers/routes.ts';
import { expirePositions } from './entries/positions.ts';
import { entryRoutes } from './entries/routes.ts';
import { mailNotification } from './notifications/mail.ts';
import { checkPushReceipts, pushNotification } from './notifications/push.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { remindOfTimers } from './notifications/timer-reminder.ts';
import { healthRoute } from './platform/health.ts';
import type { Route } from './platform/http/route.ts';
import type { Job } from './platform/jobs.ts';
import { syncRoute } from './sync/routes.ts';
import { mailInvite } from './team/invites.ts';
import { teamRoutes } from './team/routes.ts';
import { workingTimeRoutes } from './working-time/routes.ts';

export const routes: Route[] = [
  healthRoute,
  ...authRoutes,
  syncRoute,
  ...teamRoutes,
  ...customerRoutes,
  ...entryRoutes,
  ...approvalRoutes,
  ...absenceRoutes,
  ...workingTimeRoutes,
  ...notificationRoutes,
];

export const jobs: Job[] = [
  mailMagicLink,
  mailInvite,
  mailNotification,
  pushNotification,
  checkPushReceipts,
  remindOfTimers,
  expirePositions,
];
