import * as fc from 'fast-check';
import { addDays } from '../time/date.ts';
import { fromMinute, toMinute } from '../time/instant.ts';
import { contract, entryBetween } from './records.ts';
import { ZONE } from './time.ts';

// A slow second opinion: one minute at a time, sharing no rule or calendar with the product.

const HOLIDAYS = [
  '2026-10-31',
  '2026-12-25',
  '2026-12-26',
  '2027-01-01',
  '2027-01-06',
  '2027-03-26',
  '2027-03-29',
];

/** Each begins three weeks that hold a clock change or a New Year. */
const MONDAYS = ['2026-10-12', '2026-12-21', '2027-03-15'];

const wallClock = new Intl.DateTimeFormat('sv-SE', {
  timeZone: ZONE,
  dateStyle: 'short',
  timeStyle: 'short',
});
const readings = new Map();

export function clockAt(minute) {
  if (!readings.has(minute)) {
    const [date, time] = wallClock.format(minute * 60_000).split(' ');
    const weekday = (new Date(date).getUTCDay() + 6) % 7;
    const week = Date.parse(date) - weekday * 86_400_000;
    readings.set(minute, { date, week, hour: Number(time.slice(0, 2)), isSunday: weekday === 6 });
  }
  return readings.get(minute);
}

export function workedMinutes(entry) {
  if (entry.heldReason) return [];
  const pauses = entry.breaks.map(({ start, end }) => [toMinute(start), toMinute(end)]);
  const [start, end] = [toMinute(entry.start), toMinute(entry.end)];
  const minutes = Array.from({ length: end - start }, (_, index) => start + index).filter(
    (minute) => !pauses.some(([from, to]) => from <= minute && minute < to),
  );
  const untimed = entry.breakMinutes - (end - start - minutes.length);
  minutes.splice(Math.floor((minutes.length - untimed) / 2), untimed);
  return minutes;
}

/** The minutes of each kind, for each entry and day. */
export function plainCount(entries, contracts) {
  const pieces = [];
  const days = {};
  const weeks = {};
  for (const entry of entries) {
    for (const minute of workedMinutes(entry)) {
      const { date, week, hour, isSunday } = clockAt(minute);
      const agreed = (contracts.findLast((step) => step.validFrom <= date) ?? contracts[0])?.value;
      const sums = (weeks[week] ??= {
        regular: 0,
        additional: 0,
        weekly50: 0,
        daily50: 0,
        daily100: 0,
      });
      days[date] = (days[date] ?? 0) + 1;
      let kind = 'regular';
      if (days[date] > 600) kind = 'daily100';
      else if (days[date] > 480) kind = 'daily50';
      else if (sums.regular + sums.additional >= 2400) kind = 'weekly50';
      else if (sums.regular >= (agreed?.weeklyMinutes ?? 2400)) kind = 'additional';
      else if (days[date] > (agreed?.dailyMinutes ?? 1440)) kind = 'additional';
      sums[kind] += 1;

      if (pieces.at(-1)?.entry !== entry || pieces.at(-1).date !== date) {
        const classes = { regular: 0, additional: 0, daily50: 0, daily100: 0, weekly50: 0 };
        pieces.push({
          entry,
          date,
          minutes: { worked: 0, ...classes, evening: 0, night: 0, sunday: 0 },
        });
      }
      const { minutes } = pieces.at(-1);
      minutes.worked += 1;
      minutes[kind] += 1;
      if (hour >= 18 && hour < 22) minutes.evening += 1;
      if (hour >= 23 || hour < 6) minutes.night += 1;
      if (isSunday || HOLIDAYS.includes(date)) minutes.sunday += 1;
    }
  }
  return pieces;
}

const stretch = fc.record({
  gap: fc.oneof(fc.nat(60), fc.integer({ min: 480, max: 1000 }), fc.nat(2400)),
  // Work and clocked breaks by turns.
  parts: fc.array(fc.tuple(fc.nat(45), fc.integer({ min: 1, max: 440 })), {
    minLength: 1,
    maxLength: 3,
  }),
  untimed: fc.oneof(fc.constant(0), fc.nat(90)),
  customerId: fc.constantFrom('a', 'b'),
  status: fc.constantFrom('draft', 'approved'),
  heldReason: fc.nat(9).map((draw) => (draw === 5 ? 'forgotten' : null)),
});

function entriesFrom(monday, stretches) {
  let at = toMinute(monday) - 12 * 60;
  const last = toMinute(addDays(monday, 20));
  const entries = stretches.map(({ gap, parts, untimed, ...values }) => {
    const start = (at += gap);
    const breaks = [];
    let clocked = 0;
    for (const [pause, length] of parts) {
      if (pause > 0 && at > start) {
        breaks.push({ start: fromMinute(at), end: fromMinute((at += pause)) });
        clocked += pause;
      }
      at += length;
    }
    const breakMinutes = Math.min(clocked + untimed, at - start - 1);
    return entryBetween(fromMinute(start), fromMinute(at), { ...values, breaks, breakMinutes });
  });
  return entries.filter((entry) => toMinute(entry.end) < last);
}

/** Up to three weeks of one person's entries in time order, under contracts that change. */
export const histories = fc
  .record({
    monday: fc.constantFrom(...MONDAYS),
    stretches: fc.array(stretch, { maxLength: 30, size: 'max' }),
    terms: fc.uniqueArray(
      fc.tuple(fc.nat(20), fc.constantFrom(0, 20, 37.5, 40, 45), fc.constantFrom(null, 4, 7.5, 9)),
      { maxLength: 3, selector: ([day]) => day },
    ),
  })
  .map(({ monday, stretches, terms }) => ({
    monday,
    entries: entriesFrom(monday, stretches),
    contracts: terms
      .toSorted(([a], [b]) => a - b)
      .map(([day, weekly, daily]) => contract(weekly, daily, addDays(monday, day))),
  }));

export function forHistories(check) {
  return fc.assert(fc.property(histories, fc.nat(19), check), { seed: 872, numRuns: 120 });
}
