import type { Named } from '../actions/named.ts';
import type { Dated } from '../time/dated.ts';

export interface Customer extends Named {
  /** Cents an hour. Employees never receive these. */
  billingRates: Dated<number>;
}
