import type { LocalDate } from './date.ts';

/** A value that has changed over time, oldest first. History never moves: a change adds a step. */
export type Dated<Value> = { validFrom: LocalDate; value: Value }[];

/** The first value also covers all earlier days. */
export function valueOn<Value>(steps: Dated<Value>, date: LocalDate): Value | undefined {
  let valid = steps[0];
  for (const step of steps) if (step.validFrom <= date) valid = step;
  return valid?.value;
}

export function withValueFrom<Value>(
  steps: Dated<Value>,
  validFrom: LocalDate,
  value: Value,
): Dated<Value> {
  return [
    ...steps.filter((step) => step.validFrom < validFrom),
    { validFrom, value },
    ...steps.filter((step) => step.validFrom > validFrom),
  ];
}
