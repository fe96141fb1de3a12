import type { Customer, Named } from '@worktime/domain';
import { eq } from 'drizzle-orm';
import { recordColumns } from '../platform/database/columns.ts';
import type { Transaction } from '../platform/database/database.ts';
import { sortedBy } from '../platform/http/page.ts';
import { customers } from './tables.ts';

/** What every member may know of a customer. Rates are for managers. */
const nameColumns = { id: customers.id, name: customers.name, archived: customers.archived };

export async function listCustomers(tx: Transaction): Promise<Customer[]> {
  return sortedBy('name', await tx.select(recordColumns(customers)).from(customers));
}

export async function listCustomerNames(tx: Transaction): Promise<Named[]> {
  return sortedBy('name', await tx.select(nameColumns).from(customers));
}

/** The customer with this id, as a list of one or none. */
export async function customersWithId(
  tx: Transaction,
  id: string | null | undefined,
): Promise<Named[]> {
  return id ? tx.select(nameColumns).from(customers).where(eq(customers.id, id)) : [];
}

export async function saveCustomer(tx: Transaction, customer: Customer): Promise<void> {
  await tx
    .insert(customers)
    .values(customer)
    .onConflictDoUpdate({ target: [customers.orgId, customers.id], set: customer });
}
