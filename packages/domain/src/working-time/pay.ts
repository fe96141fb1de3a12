import { type Dated, valueOn } from '../time/dated.ts';
import { HOUR } from '../time/instant.ts';
import type { Countable, Piece } from './count.ts';
import { rulesOn } from './rules.ts';

export const payKinds = ['base', 'daily50', 'daily100', 'weekly50', 'sunday'] as const;
export type PayKind = (typeof payKinds)[number];

export interface PayLine {
  kind: PayKind;
  minutes: number;
  hourlyWageCents: number;
  /** Of the hourly wage: 100 for base pay, and for a premium only the increase. */
  percent: number;
  cents: number;
}

export interface Pay {
  lines: PayLine[];
  totalCents: number;
}

/** Rounds half up. BigInt, since ten years at the highest wage pass what a float holds exactly. */
export function amountCents(minutes: number, hourlyCents: number, percent = 100): number {
  const divisor = BigInt(HOUR * 100);
  const exact = BigInt(minutes) * BigInt(hourlyCents) * BigInt(percent);
  return Number((2n * exact + divisor) / (2n * divisor));
}

/**
 * Base pay and the premiums of 20 §, a line for each kind and wage. Each line is rounded once and
 * the total adds the lines. Null without a wage, because a missing figure is not a zero.
 */
export function statutoryPay(
  pieces: readonly Piece<Countable>[],
  wages: Dated<number>,
): Pay | null {
  if (wages.length === 0) return null;
  const lines: PayLine[] = [];
  for (const kind of payKinds) {
    for (const piece of pieces) {
      const minutes = piece.minutes[kind === 'base' ? 'worked' : kind];
      if (minutes === 0) continue;
      const hourlyWageCents = valueOn(wages, piece.date) ?? 0;
      const percent = kind === 'base' ? 100 : rulesOn(piece.date).premiumPercent[kind];
      const line = lines.find(
        (each) =>
          each.kind === kind &&
          each.hourlyWageCents === hourlyWageCents &&
          each.percent === percent,
      );
      if (line) line.minutes += minutes;
      else lines.push({ kind, minutes, hourlyWageCents, percent, cents: 0 });
    }
  }
  for (const line of lines)
    line.cents = amountCents(line.minutes, line.hourlyWageCents, line.percent);
  return { lines, totalCents: lines.reduce((sum, line) => sum + line.cents, 0) };
}
