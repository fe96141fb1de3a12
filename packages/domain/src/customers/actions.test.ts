import { describe, expect, it } from 'vitest';
import { answer, by, manager, since } from '../testing/records.ts';
import { createCustomer, updateCustomer } from './actions.ts';

const customer = {
  id: 'a',
  name: 'Koti',
  archived: false,
  billingRates: [since('2026-01-01', 5800)],
};

describe('a customer', () => {
  it('has no rate until one is set', () => {
    expect(createCustomer.decide([], { id: 'a', name: 'Koti' }, by(manager)).record).toEqual({
      ...customer,
      billingRates: [],
    });
  });

  it('C16: keeps the old rate for earlier work', () => {
    const { record } = updateCustomer.decide(
      [customer],
      { id: 'a', billingRateCents: 6200 },
      by(manager),
    );
    expect(record.billingRates).toEqual([since('2026-01-01', 5800), since('2027-01-18', 6200)]);
  });

  it("cannot take another's name", () => {
    expect(answer(createCustomer.decide([customer], { id: 'b', name: 'koti' }, by(manager)))).toBe(
      'name_taken',
    );
  });
});
