import { byStart, type Entry, type Snapshot } from '@worktime/domain';
import type { Option } from '../ui/Choice.tsx';

/** What an entry's time is spent on. */
export type Job = Pick<Entry, 'workType' | 'customerId'>;

type Lists = Pick<Snapshot, 'customers' | 'workTypes'>;

export function isSameJob(a: Job, b: Job): boolean {
  return a.workType === b.workType && a.customerId === b.customerId;
}

export function customerName(customerId: string | null, { customers }: Lists): string | undefined {
  return customers.find(({ id }) => id === customerId)?.name;
}

export function describeJob(job: Job, lists: Lists): string {
  return [job.workType, customerName(job.customerId, lists)].filter(Boolean).join(' · ');
}

/** `kept` stays on offer although it has been archived or renamed, since an entry still has it. */
export function workTypeOptions({ workTypes }: Lists, kept?: string | null): Option<string>[] {
  const names = workTypes.filter(({ archived }) => !archived).map(({ name }) => name);
  return [...new Set(kept ? [...names, kept] : names)].map((name) => ({
    value: name,
    label: name,
  }));
}

export function customerOptions({ customers }: Lists, kept?: string | null): Option<string>[] {
  return customers
    .filter(({ id, archived }) => !archived || id === kept)
    .map(({ id, name }) => ({ value: id, label: name }));
}

/** The user's jobs, latest first, without what has since been archived. */
export function recentJobs(snapshot: Snapshot): Job[] {
  const current = (options: Option<string>[], value: string | null): string | null =>
    options.some((option) => option.value === value) ? value : null;
  const [workTypes, customers] = [workTypeOptions(snapshot), customerOptions(snapshot)];
  const jobs: Job[] = [];
  for (const entry of [...snapshot.entries].sort(byStart).reverse()) {
    const job = {
      workType: current(workTypes, entry.workType),
      customerId: current(customers, entry.customerId),
    };
    if (!jobs.some((other) => isSameJob(other, job))) jobs.push(job);
  }
  return jobs;
}
