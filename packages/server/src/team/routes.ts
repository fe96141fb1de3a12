import { Calendar, contractOn, HOUR, type Invite, type User, valueOn } from '@worktime/domain';
import { fields } from '@worktime/domain/schemas';
import type { Member } from '../pipeline/member.ts';
import { actionRoute, memberRoute } from '../pipeline/routes.ts';
import { pageOfList } from '../platform/http/page.ts';
import type { Route } from '../platform/http/route.ts';
import { teamHandlers } from './handlers.ts';
import { openInvites, shared } from './invites.ts';
import { listUsers, listWorkTypes, reachableUser } from './store.ts';

/** A user with the terms that are valid today, in the units that `PATCH /users/:id` takes. */
function withTerms(user: User, { organisation, now }: Member): object {
  const today = Calendar.of(organisation.timezone).dateOf(now);
  const { weeklyMinutes, dailyMinutes } = contractOn(user.contracts, today);
  return {
    ...user,
    hourlyWageCents: valueOn(user.wages, today) ?? null,
    weeklyContractHours: weeklyMinutes / HOUR,
    dailyContractHours: dailyMinutes && dailyMinutes / HOUR,
  };
}

export const teamRoutes: Route[] = [
  memberRoute({
    method: 'GET',
    path: '/organisation',
    summary: 'The organisation and its settings',
    who: 'employee',
    input: fields.input,
    handle: (_input, { organisation }) => Promise.resolve(organisation),
  }),
  actionRoute({
    method: 'PATCH',
    path: '/organisation',
    summary: 'Change the name, the location requirement or, as the owner, the tier',
    handler: teamHandlers.updateOrganisation,
  }),
  memberRoute({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    who: 'employee',
    input: fields.input,
    handle: async (_input, member) => withTerms(await reachableUser(member), member),
  }),
  actionRoute({
    method: 'PATCH',
    path: '/me',
    summary: 'Change your own name or language',
    handler: teamHandlers.updateProfile,
    present: withTerms,
  }),
  memberRoute({
    method: 'GET',
    path: '/users',
    summary: 'Everyone in the organisation, leavers too',
    who: 'manager',
    input: fields.page,
    async handle(query, member) {
      const { items, next } = pageOfList(await listUsers(member.tx), query);
      return { items: items.map((user) => withTerms(user, member)), next };
    },
  }),
  memberRoute({
    method: 'GET',
    path: '/users/:id',
    summary: 'One person',
    who: 'employee',
    input: fields.input.merge({ id: fields.id }),
    handle: async ({ id }, member) => withTerms(await reachableUser(member, id), member),
  }),
  actionRoute({
    method: 'PATCH',
    path: '/users/:id',
    summary: 'Change a role, set a wage or contract hours from a date, deactivate or reactivate',
    handler: teamHandlers.updateUser,
    present: withTerms,
  }),
  actionRoute({
    method: 'DELETE',
    path: '/users/:id/:kind/:validFrom',
    summary: 'Take back a dated wage or contract',
    handler: teamHandlers.removeTerms,
    present: withTerms,
  }),
  memberRoute({
    method: 'GET',
    path: '/invites',
    summary: 'The open invites, with their codes and links',
    who: 'manager',
    input: fields.page,
    async handle(query, { tx, now, services }) {
      const invites = await openInvites(tx, now);
      return pageOfList(
        invites.map((invite) => shared(invite, services)),
        query,
      );
    },
  }),
  actionRoute({
    method: 'POST',
    path: '/invites',
    summary: 'Invite a person, or renew their invite',
    status: 201,
    handler: teamHandlers.createInvite,
    present: (invite: Invite, { services }) => shared(invite, services),
  }),
  actionRoute({
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Revoke an invite',
    handler: teamHandlers.revokeInvite,
  }),
  memberRoute({
    method: 'GET',
    path: '/work-types',
    summary: 'The work types',
    who: 'employee',
    input: fields.page,
    handle: async (query, { tx }) => pageOfList(await listWorkTypes(tx), query),
  }),
  actionRoute({
    method: 'POST',
    path: '/work-types',
    summary: 'Add a work type',
    status: 201,
    handler: teamHandlers.createWorkType,
  }),
  actionRoute({
    method: 'PATCH',
    path: '/work-types/:id',
    summary: 'Rename, archive or restore a work type',
    handler: teamHandlers.updateWorkType,
  }),
];
