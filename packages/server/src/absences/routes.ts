import { fields } from '@worktime/domain/schemas';
import { actionRoute, memberRoute } from '../pipeline/routes.ts';
import { pageOfList } from '../platform/http/page.ts';
import type { Route } from '../platform/http/route.ts';
import { askedPerson } from '../team/store.ts';
import { absenceHandlers } from './handlers.ts';
import { absencesIn } from './store.ts';

export const absenceRoutes: Route[] = [
  memberRoute({
    method: 'GET',
    path: '/absences',
    summary: 'The absences that touch a period. A manager gets everyone’s',
    who: 'employee',
    input: fields.page
      .merge({ ...fields.period, 'userId?': fields.id })
      .narrow(fields.isReportable),
    async handle(query, member) {
      const userId = await askedPerson(member, query.userId);
      return pageOfList(await absencesIn(member.tx, query, userId ? [userId] : undefined), query);
    },
  }),
  actionRoute({
    method: 'POST',
    path: '/absences',
    summary: 'Request an absence. One that a manager enters with userId is approved at once',
    status: 201,
    handler: absenceHandlers.request,
  }),
  actionRoute({
    method: 'POST',
    path: '/absences/:id/withdraw',
    summary: 'Withdraw your own request',
    handler: absenceHandlers.withdraw,
  }),
  actionRoute({
    method: 'POST',
    path: '/absences/:id/approve',
    summary: 'Approve an absence',
    handler: absenceHandlers.approve,
  }),
  actionRoute({
    method: 'POST',
    path: '/absences/:id/reject',
    summary: 'Reject an absence, or take back its approval',
    handler: absenceHandlers.reject,
  }),
];
