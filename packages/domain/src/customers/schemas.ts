import { cents, date, id, input, name } from '../actions/fields.ts';

const customer = input.merge({ id, 'billingRateCents?': cents, 'validFrom?': date });

export const customerInputs = {
  'customer.create': customer.merge({ name }),
  'customer.update': customer.merge({ 'name?': name, 'archived?': 'boolean' }),
};

export type CustomerInput<Name extends keyof typeof customerInputs> =
  (typeof customerInputs)[Name]['infer'];
