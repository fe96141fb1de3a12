import { describe, expect, it } from 'vitest';
import { absence, answer, by, manager, owner, person, worker } from '../testing/records.ts';
import { approveAbsence, rejectAbsence, requestAbsence, withdrawAbsence } from './actions.ts';

const leave = (values) => absence('2027-01-11', '2027-01-13', values);
const request = (input, actor = worker, absences = []) =>
  requestAbsence.decide({ absences }, input, by(actor));
const act = (action, stored, actor) =>
  action.decide({ absences: [stored] }, { id: stored.id }, by(actor));

describe('a new absence', () => {
  it("waits for a decision when it is one's own, a manager's too", () => {
    expect(request(leave())).toEqual({ record: leave() });
    expect(request(leave({ userId: 'manager' }), manager).record.status).toBe('submitted');
  });

  it('is approved at once when a manager writes it down, and the news hides its type', () => {
    const { record, notices } = request(leave(), manager);
    expect(record).toMatchObject({ status: 'approved', decidedBy: 'manager' });
    expect(notices).toEqual([
      {
        userId: 'worker',
        news: { kind: 'absence_approved', from: '2027-01-11', to: '2027-01-13', by: 'manager' },
      },
    ]);
  });

  it('is not made for a colleague', () => {
    expect(answer(request(leave(), person('colleague')))).toBe('forbidden');
  });

  it.each([
    ['2027-01-13', 'submitted', 'absence_overlap'],
    ['2027-01-13', 'approved', 'absence_overlap'],
    ['2027-01-13', 'rejected', 'ok'],
    ['2027-01-13', 'withdrawn', 'ok'],
    ['2027-01-14', 'approved', 'ok'],
    ['2027-01-11', 'withdrawn', 'id_taken'],
  ])('from %s, beside one that is %s, is answered %s', (from, status, expected) => {
    expect(answer(request(absence(from, '2027-01-15'), worker, [leave({ status })]))).toBe(
      expected,
    );
  });
});

describe('a requested absence', () => {
  it.each([
    ['withdrawn', withdrawAbsence, {}, worker],
    ['approved', approveAbsence, {}, manager],
    ['approved', approveAbsence, { userId: 'owner' }, owner],
    ['rejected', rejectAbsence, { status: 'approved' }, manager],
  ])('can become %s', (status, action, values, actor) => {
    expect(act(action, leave(values), actor).record.status).toBe(status);
  });

  it.each([
    ['locked', withdrawAbsence, { status: 'approved' }, worker],
    ['forbidden', withdrawAbsence, {}, manager],
    ['removed', approveAbsence, { status: 'withdrawn' }, manager],
    ['own_record', approveAbsence, { userId: 'manager' }, manager],
  ])('can refuse a change as %s', (code, action, values, actor) => {
    expect(answer(act(action, leave(values), actor))).toBe(code);
  });

  it('sends no second notice when approved twice', () => {
    const approved = leave({ status: 'approved', decidedBy: 'owner' });
    expect(act(approveAbsence, approved, manager)).toEqual({ record: approved });
  });

  it('is not approved after a rejection if another has taken its days', () => {
    const absences = [leave({ status: 'rejected' }), absence('2027-01-12', '2027-01-12')];
    expect(answer(approveAbsence.decide({ absences }, { id: leave().id }, by(manager)))).toBe(
      'absence_overlap',
    );
  });
});
