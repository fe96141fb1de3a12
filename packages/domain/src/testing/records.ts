import { typedContext } from '../actions/context.ts';
import { Refusal } from '../actions/refusal.ts';
import { addDays } from '../time/date.ts';
import { fromMinute, toMinute } from '../time/instant.ts';
import { local, ZONE } from './time.ts';

/** Starts a week with no holiday and no clock change. */
export const MONDAY = '2027-01-11';
export const NOW = local('2027-01-18 09:00');

export function person(id, values = {}) {
  const identity = { id, orgId: 'firm', email: `${id}@example.fi`, displayName: id };
  const standing = { role: 'employee', language: 'fi', active: true, deactivatedAt: null };
  return { ...identity, ...standing, wages: [], contracts: [], ...values };
}

export const owner = person('owner', { role: 'owner' });
export const manager = person('manager', { role: 'manager' });
export const worker = person('worker');

/** The context of something that `actor` does at `NOW`. */
export function by(actor, tier = 'full') {
  const organisation = { tier, timezone: ZONE, requireLocation: false, locationPurpose: '' };
  return typedContext({ actor, organisation }, NOW);
}

/** A refusal's code, or `ok`. */
export function answer(outcome) {
  return outcome instanceof Refusal ? outcome.code : 'ok';
}

export function entryBetween(start, end, values = {}) {
  return {
    id: start,
    userId: worker.id,
    start,
    end,
    breaks: [],
    breakMinutes: 0,
    workType: null,
    customerId: null,
    note: '',
    emergency: false,
    status: 'draft',
    heldReason: null,
    corrected: false,
    removed: false,
    lostEdits: [],
    version: 1,
    updatedAt: start,
    ...values,
  };
}

/** `work(MONDAY, '22:00-06:00')` ends on the next day. */
export function work(date, times, values = {}) {
  const [from, to] = times.split('-');
  const endDate = to > from ? date : addDays(date, 1);
  return entryBetween(local(`${date} ${from}`), local(`${endDate} ${to}`), values);
}

/** Hours for each day from Monday on, each starting at 07:00. */
export function week(hours, monday = MONDAY) {
  return hours.flatMap((length, index) => {
    const start = local(`${addDays(monday, index)} 07:00`);
    const end = fromMinute(toMinute(start) + Math.round(length * 60));
    return length === 0 ? [] : [entryBetween(start, end)];
  });
}

export function absence(fromDate, toDate, values = {}) {
  const request = { id: fromDate, userId: worker.id, type: 'sick', fromDate, toDate, note: '' };
  return { ...request, status: 'submitted', decidedBy: null, comment: '', ...values };
}

export function since(validFrom, value) {
  return { validFrom, value };
}

export function contract(weekly, daily = null, validFrom = '2020-01-01') {
  return since(validFrom, { weeklyMinutes: weekly * 60, dailyMinutes: daily && daily * 60 });
}
