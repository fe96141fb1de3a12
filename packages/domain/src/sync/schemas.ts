import { type } from 'arktype';
import { id, input, instant, monday } from '../actions/fields.ts';
import { limits } from '../actions/limits.ts';

/** Actions are checked one by one, so that a malformed one cannot block those behind it. */
export const syncRequest = input.merge({
  userId: id,
  sentAt: instant,
  actions: type('unknown[]').atMostLength(limits.actionsInBatch),
  'snapshot?': 'boolean',
  'olderWeek?': monday,
});

export const actionEnvelope = input.merge({
  clientId: id,
  type: 'string <= 100',
  at: instant,
  data: 'object',
});
