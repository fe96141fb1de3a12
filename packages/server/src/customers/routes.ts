import { Calendar, type Customer, hasRole, valueOn } from '@worktime/domain';
import { fields } from '@worktime/domain/schemas';
import type { Member } from '../pipeline/member.ts';
import { actionRoute, memberRoute } from '../pipeline/routes.ts';
import { pageOfList } from '../platform/http/page.ts';
import type { Route } from '../platform/http/route.ts';
import { customerHandlers } from './handlers.ts';
import { listCustomerNames, listCustomers } from './store.ts';

function withRate(
  customer: Customer,
  { organisation, now }: Member,
): Customer & { billingRateCents: number | null } {
  const today = Calendar.of(organisation.timezone).dateOf(now);
  return { ...customer, billingRateCents: valueOn(customer.billingRates, today) ?? null };
}

export const customerRoutes: Route[] = [
  memberRoute({
    method: 'GET',
    path: '/customers',
    summary: 'The customers. Only managers get their rates',
    who: 'employee',
    input: fields.page,
    async handle(query, member) {
      if (!hasRole(member.actor, 'manager'))
        return pageOfList(await listCustomerNames(member.tx), query);
      const customers = await listCustomers(member.tx);
      return pageOfList(
        customers.map((customer) => withRate(customer, member)),
        query,
      );
    },
  }),
  actionRoute({
    method: 'POST',
    path: '/customers',
    summary: 'Add a customer',
    status: 201,
    handler: customerHandlers.create,
    present: withRate,
  }),
  actionRoute({
    method: 'PATCH',
    path: '/customers/:id',
    summary: 'Rename or archive a customer, or set its rate from a date',
    handler: customerHandlers.update,
    present: withRate,
  }),
];
