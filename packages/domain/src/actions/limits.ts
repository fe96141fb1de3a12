import { daysBetween } from '../time/date.ts';
import type { FieldProblem } from './refusal.ts';

/** What one request may hold. Each is well above real use. */
export const limits = {
  nameLength: 200,
  noteLength: 2000,
  shortestPassword: 8,
  longestPassword: 200,
  breaksInEntry: 100,
  rateCents: 99_999_999,
  absenceDays: 3 * 366,
  reportDays: 3653,
  actionsInBatch: 500,
  pageSize: 1000,
  defaultPageSize: 100,
} as const;

export function checkPeriod(from: string, to: string, longestDays: number): FieldProblem | null {
  if (to < from) return 'before_start';
  return daysBetween(from, to) < longestDays ? null : 'too_big';
}
