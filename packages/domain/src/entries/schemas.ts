import { type } from 'arktype';
import { id, input, instant, name, note } from '../actions/fields.ts';
import { limits } from '../actions/limits.ts';

const position = input.merge({
  lat: '-90 <= number <= 90',
  lon: '-180 <= number <= 180',
  'accuracyM?': '0 <= number <= 100000000',
});

const breakMinutes = type('0 <= number.integer <= 1000000');

const breaks = input
  .merge({ start: instant, end: instant.or('null') })
  .array()
  .atMostLength(limits.breaksInEntry);

const job = input.merge({
  'workType?': name.or('null'),
  'customerId?': id.or('null'),
});

const values = job.merge({
  'start?': instant,
  'end?': instant,
  'breaks?': breaks,
  'breakMinutes?': breakMinutes,
  'note?': note,
  'emergency?': 'boolean',
});

export const entryInputs = {
  'entry.clockIn': job.merge({ id, 'position?': position.or('null') }),
  'entry.clockOut': input.merge({
    id,
    'breakMinutes?': breakMinutes,
    'position?': position.or('null'),
    /** The person says that this is not when the work ended. */
    'forgotten?': 'boolean',
  }),
  'entry.startBreak': input.merge({ id }),
  'entry.endBreak': input.merge({ id }),
  'entry.locate': input.merge({ id, punch: "'in' | 'out'", position }),
  'entry.create': values.merge({
    id,
    start: instant,
    end: instant,
    'userId?': id,
    'reason?': note,
  }),
  'entry.update': values.merge({
    id,
    /** The values that the editor started from. */
    'base?': values.merge({ 'end?': instant.or('null') }),
    'reason?': note,
  }),
  'entry.remove': input.merge({ id, 'reason?': note }),
};

export type EntryInput<Name extends keyof typeof entryInputs> = (typeof entryInputs)[Name]['infer'];
