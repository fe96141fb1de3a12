import { type Changes, createCustomer, type Customer, updateCustomer } from '@worktime/domain';
import { handler, type Subject } from '../pipeline/handler.ts';
import type { Member } from '../pipeline/member.ts';
import { listCustomers, saveCustomer } from './store.ts';

const onCustomers = {
  subject: (): Subject => 'organisation',
  load: (_input: unknown, { tx }: Member) => listCustomers(tx),
  save: ({ record }: Changes<Customer>, { tx }: Member) => saveCustomer(tx, record),
};

export const customerHandlers = {
  create: handler({ ...onCustomers, name: 'customer.create', action: createCustomer }),
  update: handler({ ...onCustomers, name: 'customer.update', action: updateCustomer }),
};
