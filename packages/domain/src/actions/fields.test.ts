import { describe, expect, it } from 'vitest';
import * as fields from './fields.ts';
import { actionInputs } from './inputs.ts';

const { input, validate, ...schemas } = fields;
const ID = '0f8fad5b-d9cb-469f-a165-70867728950e';
const check = (field, value) => validate(input.merge({ value: schemas[field] }), { value });

describe('a field', () => {
  it.each([
    ['id', ID.toUpperCase(), ID],
    ['date', '2028-02-29', '2028-02-29'],
    ['monday', '2027-01-11', '2027-01-11'],
    ['instant', '2027-01-06T08:00+02:00', '2027-01-06T06:00:00.000Z'],
    ['instant', '1970-01-01T00:00:01.123456Z', '1970-01-01T00:00:01.123Z'],
    ['note', ' a\0b\n\uD800 🔧 ', 'ab\n\uFFFD 🔧'],
    ['name', ' Ma\u0308ki \n Oy\0', 'Mäki Oy'],
    ['email', ' Aino@Example.FI ', 'aino@example.fi'],
    ['cents', 0, 0],
  ])('%s reads %j', (field, value, read) => {
    expect(check(field, value)).toEqual({ value: read });
  });

  it.each([
    ['id', '7', 'invalid'],
    ['date', '2027-02-30', 'invalid'],
    ['date', '', 'required'],
    ['monday', '2027-01-12', 'invalid'],
    ['monday', 'soon', 'invalid'],
    ['instant', '2027-02-30T08:00Z', 'invalid'],
    ['instant', '2027-13-01T08:00Z', 'invalid'],
    ['instant', '2027-01-06T25:00Z', 'invalid'],
    ['instant', '2027-01-06T08:00:00', 'invalid'],
    ['name', ' \0 ', 'required'],
    ['name', 'x'.repeat(201), 'too_long'],
    ['requiredNote', '\n', 'required'],
    ['email', 'a\0@example.fi', 'invalid'],
    ['cents', -1, 'too_small'],
    ['cents', 1e8, 'too_big'],
    ['cents', 1.5, 'invalid'],
    ['cents', Number.NaN, 'invalid'],
  ])('%s refuses bad value %#', (field, value, problem) => {
    expect(check(field, value).fields).toEqual({ value: problem });
  });
});

describe('validation', () => {
  const schema = actionInputs['absence.request'];
  const request = { id: ID, type: 'sick', fromDate: '2027-01-11', toDate: '2027-01-11' };

  it('drops keys that the schema does not name', () => {
    expect(validate(schema, { ...request, status: 'approved' })).toEqual(request);
  });

  it('drops them from merged and nested schemas too', () => {
    const update = { name: 'Oy', id: ID, timezone: 'UTC' };
    expect(validate(actionInputs['organisation.update'], update)).toEqual({ name: 'Oy' });
    const nested = input.merge({ items: input.merge({ id: fields.id }).array(), free: 'object' });
    expect(validate(nested, { items: [update], free: update })).toEqual({
      items: [{ id: ID }],
      free: update,
    });
  });

  it('names every field at fault', () => {
    expect(validate(schema, { id: ID, type: 'nap', toDate: '2027-02-30' }).fields).toEqual({
      type: 'invalid',
      fromDate: 'required',
      toDate: 'invalid',
    });
  });

  it.each([
    ['2027-01-10', 'before_start'],
    ['2037-01-11', 'too_big'],
  ])('refuses an absence that ends on %s', (toDate, problem) => {
    expect(validate(schema, { ...request, toDate }).fields).toEqual({ toDate: problem });
  });

  it('wants a comment with a rejected week', () => {
    const decision = { monday: '2027-01-11', userId: ID, version: '1', comment: ' ' };
    expect(validate(actionInputs['week.reject'], decision).fields).toEqual({ comment: 'required' });
  });

  it.each([[null], [undefined], ['text'], [7], [[]]])(
    'refuses %j as the input of any action',
    (body) => {
      const codes = Object.values(actionInputs).map((each) => validate(each, body).code);
      expect(new Set(codes)).toEqual(new Set(['invalid']));
    },
  );
});
