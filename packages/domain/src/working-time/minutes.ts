/** Every worked minute falls in exactly one of these. */
export const payClasses = ['regular', 'additional', 'daily50', 'daily100', 'weekly50'] as const;

/** These lie over the pay classes, and add nothing to the time worked. */
export const overlays = ['evening', 'night', 'sunday'] as const;

export const minuteKinds = ['worked', ...payClasses, ...overlays] as const;
export type MinuteKind = (typeof minuteKinds)[number];
export type Minutes = Record<MinuteKind, number>;

export function noMinutes(): Minutes {
  return {
    worked: 0,
    regular: 0,
    additional: 0,
    daily50: 0,
    daily100: 0,
    weekly50: 0,
    evening: 0,
    night: 0,
    sunday: 0,
  };
}

export function sumMinutes(parts: readonly { minutes: Minutes }[]): Minutes {
  const sum = noMinutes();
  for (const { minutes } of parts) for (const kind of minuteKinds) sum[kind] += minutes[kind];
  return sum;
}

export function overtimeOf({ daily50, daily100, weekly50 }: Minutes): number {
  return daily50 + daily100 + weekly50;
}
