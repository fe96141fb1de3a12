import type { Action, Changes, Context } from '../actions/action.ts';
import { saveNamed } from '../actions/named.ts';
import { Refusal } from '../actions/refusal.ts';
import { Calendar } from '../time/calendar.ts';
import { withValueFrom } from '../time/dated.ts';
import type { Customer } from './customer.ts';
import type { CustomerInput } from './schemas.ts';

type CustomerAction<Input> = Action<Customer[], Input, Changes<Customer>>;

export const createCustomer: CustomerAction<CustomerInput<'customer.create'>> = {
  who: 'manager',
  decide(customers, input, context) {
    const customer = { id: input.id, name: input.name, archived: false, billingRates: [] };
    return saveNamed(customers, changed(customer, input, context));
  },
};

export const updateCustomer: CustomerAction<CustomerInput<'customer.update'>> = {
  who: 'manager',
  decide(customers, input, context) {
    const customer = customers.find(({ id }) => id === input.id);
    if (!customer) return new Refusal('not_found');
    return saveNamed(customers, changed(customer, input, context));
  },
};

function changed(
  customer: Customer,
  input: CustomerInput<'customer.update'>,
  { organisation, now }: Context,
): Customer {
  const { name = customer.name, archived = customer.archived, billingRateCents } = input;
  const validFrom = input.validFrom ?? Calendar.of(organisation.timezone).dateOf(now);
  const billingRates =
    billingRateCents === undefined
      ? customer.billingRates
      : withValueFrom(customer.billingRates, validFrom, billingRateCents);
  return { id: customer.id, name, archived, billingRates };
}
