import { type ArkError, type Traversal, type, type Type } from 'arktype';
import { isLocalDate, type Period, weekdayOf } from '../time/date.ts';
import { toInstant } from '../time/instant.ts';
import { checkPeriod, limits } from './limits.ts';
import { type FieldProblem, fieldProblems, type FieldProblems, Refusal } from './refusal.ts';

// The building blocks of every input schema.

/** The base of an input. `validate` drops the keys that it does not name. */
export const input = type({});

export const id = type('string.uuid').pipe((text) => text.toLowerCase());

export const date = type('string')
  .narrow(isLocalDate)
  .configure({ description: 'a local date', format: 'date' });

export const monday = date
  .narrow((text) => weekdayOf(text) === 1)
  .configure({ description: 'the date of a Monday' });

// Any year from 1970 passes: a phone whose clock has reset must still get its punch in.
const INSTANT = /^(19[7-9]\d|2\d{3})-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

export const instant = type('string')
  .narrow((text) => INSTANT.test(text) && isRealMoment(text))
  .configure({ description: 'an ISO 8601 time with an offset', format: 'date-time' })
  .pipe((text) => toInstant(Date.parse(text)));

/** `Date.parse` alone reads 30 February as a day in March. */
function isRealMoment(text: string): boolean {
  const day = text.slice(0, 10);
  return !Number.isNaN(Date.parse(text)) && toInstant(Date.parse(day)).startsWith(day);
}

/** PostgreSQL stores neither NUL nor half of a surrogate pair, and neither carries meaning. */
function tidy(text: string): string {
  return text
    .replaceAll('\0', '')
    .replaceAll(/\p{Surrogate}/gu, '\uFFFD')
    .trim();
}

export const note = type('string').atMostLength(limits.noteLength).pipe(tidy);

export const requiredNote = note.to('string > 0');

export const name = type('string')
  .atMostLength(limits.nameLength)
  .pipe((text) => tidy(text).replaceAll(/\s+/g, ' ').normalize())
  .to('string > 0');

export const email = type('0 < string <= 254')
  .pipe((text) => text.trim().toLowerCase())
  .to('string.email');

export const cents = type('number.integer >= 0').atMost(limits.rateCents);

export const page = input.merge({
  'limit?': type('string.integer.parse').to(type('number >= 1').atMost(limits.pageSize)),
  'after?': id,
});

export const period = { from: date, to: date };

export function isReportable({ from, to }: Period, check: Traversal): boolean {
  const problem = checkPeriod(from, to, limits.reportDays);
  return !problem || check.reject({ path: ['to'], message: problem });
}

const trimmingSchemas = new WeakMap<Type, Type>();

/**
 * Drops unknown keys at every depth, so no input can set a field such as `status`. It is applied
 * to the finished schema, because `merge` forgets this rule.
 */
function trimming(schema: Type): Type {
  const trimmer = trimmingSchemas.get(schema) ?? schema.onDeepUndeclaredKey('delete');
  trimmingSchemas.set(schema, trimmer);
  return trimmer;
}

/** The validated input, or a refusal that names each field at fault and never echoes a value. */
export function validate<Schema extends Type>(
  schema: Schema,
  value: unknown,
): Schema['infer'] | Refusal {
  if (Array.isArray(value)) return new Refusal('invalid');
  const result: unknown = trimming(schema)(value);
  if (!(result instanceof type.errors)) return result;
  const fields: FieldProblems = {};
  for (const error of result) fields[error.path.join('.') || 'body'] = problemOf(error);
  return new Refusal('invalid', fields);
}

function problemOf(error: ArkError): FieldProblem {
  if (error.code === 'required' || error.data === '') return 'required';
  if (error.code === 'minLength') return 'too_short';
  if (error.code === 'maxLength') return 'too_long';
  if (error.code === 'min') return 'too_small';
  if (error.code === 'max') return 'too_big';
  // A rule across fields gives its problem as the message.
  return fieldProblems.find((problem) => problem === error.message) ?? 'invalid';
}
