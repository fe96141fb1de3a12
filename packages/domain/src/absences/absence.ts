import { FRIDAY, type LocalDate, type Period, weekdayOf } from '../time/date.ts';
import type { Dated } from '../time/dated.ts';
import { type Contract, contractOn } from '../working-time/contract.ts';

export const absenceTypes = ['sick', 'vacation', 'unpaid', 'other'] as const;
export type AbsenceType = (typeof absenceTypes)[number];

export interface Absence {
  id: string;
  userId: string;
  type: AbsenceType;
  fromDate: LocalDate;
  toDate: LocalDate;
  note: string;
  status: 'submitted' | 'approved' | 'rejected' | 'withdrawn';
  decidedBy: string | null;
  /** The manager's words on the decision. */
  comment: string;
}

export function periodOf({ fromDate, toDate }: Pick<Absence, 'fromDate' | 'toDate'>): Period {
  return { from: fromDate, to: toDate };
}

/** Requested or approved: the person expects to be away. */
export function isStanding({ status }: Pick<Absence, 'status'>): boolean {
  return status === 'submitted' || status === 'approved';
}

/** A day away is worth a fifth of the contract's week, Monday to Friday. It is never worked time. */
export function absenceMinutesOn(date: LocalDate, contracts: Dated<Contract>): number {
  if (weekdayOf(date) > FRIDAY) return 0;
  return Math.round(contractOn(contracts, date).weeklyMinutes / FRIDAY);
}
