import { describe, expect, it } from 'vitest';
import {
  answer,
  by,
  manager,
  MONDAY,
  owner,
  person,
  week,
  work,
  worker,
} from '../testing/records.ts';
import { approveWeek, rejectWeek, submitWeek } from './actions.ts';
import { weekStatus, weekVersion } from './week.ts';

const day = (values) => work('2027-01-13', '08:00-16:00', values);
const submit = (entries, actor = worker) =>
  submitWeek.decide({ entries }, { monday: MONDAY, userId: 'worker' }, by(actor));
const submitted = submit(week([8, 9])).entries;
const decide = (action, entries, input = {}, actor = manager) =>
  action.decide(
    { entries },
    { monday: MONDAY, userId: 'worker', version: weekVersion(submitted), ...input },
    by(actor),
  );

describe('submitting a week', () => {
  it('moves the entries that start in it, and leaves approved ones alone', () => {
    const nights = ['2027-01-10', '2027-01-17'].map((date) => work(date, '22:00-06:00'));
    expect(submit([...nights, day({ status: 'approved' })])).toMatchObject({
      entries: [{ id: nights[1].id, status: 'submitted', version: 2 }],
      record: { status: 'submitted' },
    });
  });

  it('changes nothing the second time', () => {
    expect(submit(submitted)).toMatchObject({
      entries: [],
      record: { version: weekVersion(submitted) },
    });
  });

  it.each([
    ['week_empty', [day({ removed: true })], worker],
    ['week_has_held', [day({ heldReason: 'overlap' })], worker],
    ['week_has_timer', [day({ end: null, status: 'running' })], worker],
    ['forbidden', [day()], person('colleague')],
    ['ok', [day()], manager],
  ])('can be answered %s', (expected, entries, actor) => {
    expect(answer(submit(entries, actor))).toBe(expected);
  });
});

describe('deciding a week', () => {
  it('approves its entries, notes the total and tells the person', () => {
    expect(decide(approveWeek, submitted)).toMatchObject({
      entries: [{ status: 'approved' }, { status: 'approved' }],
      note: { decision: 'approved', managerId: 'manager', workedMinutes: 17 * 60 },
      notices: [{ userId: 'worker', news: { kind: 'week_approved' } }],
    });
  });

  it('returns it with a comment, to be submitted again', () => {
    const { entries, record, notices } = decide(rejectWeek, submitted, { comment: 'Tuesday?' });
    expect([record.status, notices[0].news.comment]).toEqual(['rejected', 'Tuesday?']);
    expect(submit(entries).record.status).toBe('submitted');
  });

  it('does not undo an earlier approval by returning a late addition', () => {
    const entries = [...submitted, day({ status: 'approved' })];
    const returned = decide(rejectWeek, entries, { version: weekVersion(entries) }).entries;
    expect(returned.map(({ id }) => id)).toEqual(submitted.map(({ id }) => id));
  });

  it.each([
    ['added', [...submitted, day()]],
    ['edited', [submitted[0], { ...submitted[1], version: 3 }]],
    ['removed', [submitted[0], { ...submitted[1], removed: true }]],
  ])('fails when an entry was %s after the manager looked', (_, entries) => {
    expect(answer(decide(approveWeek, entries))).toBe('week_changed');
  });

  it('waits until it is submitted', () => {
    expect(answer(decide(approveWeek, [day()], { version: weekVersion([day()]) }))).toBe(
      'week_not_submitted',
    );
  });

  it("is the owner's alone when the week is one's own", () => {
    expect(answer(decide(approveWeek, submitted, { userId: 'manager' }))).toBe('own_record');
    expect(decide(approveWeek, submitted, { userId: 'owner' }, owner)).toMatchObject({
      note: { userId: 'owner', managerId: 'owner' },
      notices: [],
    });
  });
});

describe("a week's status", () => {
  it.each([
    [[], 'draft'],
    [['approved'], 'approved'],
    [['approved', 'submitted'], 'submitted'],
    [['approved', 'draft'], 'draft'],
    [['submitted', 'running'], 'draft'],
    [['draft', 'rejected'], 'rejected'],
  ])('with entries %j is %s', (statuses, expected) => {
    expect(weekStatus(statuses.map((status) => ({ status })))).toBe(expected);
  });
});
