import { fields } from '@worktime/domain/schemas';
import { actionRoute, memberRoute } from '../pipeline/routes.ts';
import { only } from '../platform/database/database.ts';
import type { Route } from '../platform/http/route.ts';
import { reachableUser } from '../team/store.ts';
import { timesheetsOf } from '../working-time/timesheets.ts';
import { approvalHandlers } from './handlers.ts';
import { approvalOverview, teamWeek } from './overview.ts';

const week = fields.input.merge({ monday: fields.monday });

export const approvalRoutes: Route[] = [
  memberRoute({
    method: 'GET',
    path: '/weeks/:monday',
    summary: 'One person’s timesheet, with its status, version and warnings',
    who: 'employee',
    input: week.merge({ 'userId?': fields.id }),
    handle: async ({ monday, userId }, member) =>
      only(await timesheetsOf(member, [{ user: await reachableUser(member, userId), monday }])),
  }),
  memberRoute({
    method: 'GET',
    path: '/weeks/:monday/team',
    summary: 'A summary of everyone’s week',
    who: 'manager',
    input: week,
    handle: async ({ monday }, member) => ({ people: await teamWeek(member, monday) }),
  }),
  memberRoute({
    method: 'GET',
    path: '/approvals',
    summary: 'The submitted weeks, absence requests and held entries that wait for a manager',
    who: 'manager',
    input: fields.input,
    handle: (_input, member) => approvalOverview(member),
  }),
  actionRoute({
    method: 'POST',
    path: '/weeks/:monday/submit',
    summary: 'Submit a week: your own or, as a manager, someone else’s',
    handler: approvalHandlers.submit,
  }),
  actionRoute({
    method: 'POST',
    path: '/weeks/:monday/approve',
    summary: 'Approve the version of a week that you have seen',
    handler: approvalHandlers.approve,
  }),
  actionRoute({
    method: 'POST',
    path: '/weeks/:monday/reject',
    summary: 'Return a week with a comment',
    handler: approvalHandlers.reject,
  }),
];
