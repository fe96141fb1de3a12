import type { LocalDate } from '../time/date.ts';
import { type Dated, valueOn } from '../time/dated.ts';
import { rulesOn } from './rules.ts';

/** The regular hours of an employment contract. */
export interface Contract {
  weeklyMinutes: number;
  dailyMinutes: number | null;
}

/** Without a contract, regular hours are the most that the Act allows. */
export function contractOn(contracts: Dated<Contract>, date: LocalDate): Contract {
  const agreed = valueOn(contracts, date);
  return agreed ?? { weeklyMinutes: rulesOn(date).weeklyOvertimeAfter, dailyMinutes: null };
}
