import { describe, expect, it } from 'vitest';
import { clockAt, forHistories, plainCount, workedMinutes } from '../testing/plain-count.ts';
import { person } from '../testing/records.ts';
import { calendar } from '../testing/time.ts';
import { addDays, isWithin, weekOf } from '../time/date.ts';
import { minutesBetween } from '../time/instant.ts';
import { countedPeriod, countHours } from './count.ts';
import { payClasses, sumMinutes } from './minutes.ts';
import { personRecord } from './record.ts';
import { timesheetOf } from './timesheet.ts';
import { weekWarnings } from './warnings.ts';

/** Given only the entries that the server would load for the scope. */
function recordOf({ entries, contracts }, scope) {
  const loaded = entries.filter(({ start }) =>
    isWithin(calendar.dateOf(start), countedPeriod(scope)),
  );
  const user = person('worker', { contracts });
  return personRecord({ user, entries: loaded, absences: [], approvalNotes: [] }, scope, calendar);
}

const plainTotal = ({ entries, contracts }, test) =>
  sumMinutes(plainCount(entries, contracts).filter(test));

describe('for any three weeks of work', () => {
  it('the count agrees with a minute-by-minute count', () => {
    return forHistories(({ entries, contracts }) => {
      expect(countHours(entries.toReversed(), contracts, calendar)).toEqual(
        plainCount(entries, contracts),
      );
    });
  });

  it('every worked minute is in exactly one pay class', () => {
    return forHistories(({ entries, contracts }) => {
      for (const { minutes } of countHours(entries, contracts, calendar)) {
        expect(payClasses.reduce((sum, kind) => sum + minutes[kind], 0)).toBe(minutes.worked);
      }
    });
  });

  it('a period cut in two adds up to the whole', () => {
    return forHistories((history, day) => {
      const [from, cut, next, to] = [0, day, day + 1, 20].map((days) =>
        addDays(history.monday, days),
      );
      const halves = [recordOf(history, { from, to: cut }), recordOf(history, { from: next, to })];
      expect(sumMinutes(halves)).toEqual(recordOf(history, { from, to }).minutes);
    });
  });

  it("a customer's hours keep the classes that they have among all the work", () => {
    return forHistories((history, day) => {
      const scope = {
        from: addDays(history.monday, day),
        to: addDays(history.monday, 20),
        customerId: 'a',
      };
      const inScope = ({ entry, date }) => entry.customerId === 'a' && date >= scope.from;
      const record = recordOf(history, scope);
      expect(record.minutes).toEqual(plainTotal(history, inScope));
      expect(record.unapprovedMinutes).toBe(
        plainTotal(history, (piece) => inScope(piece) && piece.entry.status === 'draft').worked,
      );
    });
  });

  it('each row checks as end − start − break, and rows and days add up to the total', () => {
    return forHistories((history) => {
      const scope = { from: history.monday, to: addDays(history.monday, 20), detail: 'entries' };
      const { rows, days, minutes } = recordOf(history, scope);
      for (const row of rows.filter(({ heldReason }) => !heldReason)) {
        expect(minutesBetween(row.start, row.end) - row.breakMinutes).toBe(row.minutes.worked);
        expect(row.breakMinutes).toBeGreaterThanOrEqual(0);
        expect(row.breakMinutes).toBeLessThanOrEqual(
          history.entries.find(({ id }) => id === row.entryId).breakMinutes,
        );
      }
      expect([sumMinutes(rows), sumMinutes(days)]).toEqual([minutes, minutes]);
    });
  });

  it('the timesheet and its days agree with a minute-by-minute count', () => {
    return forHistories((history) => {
      const monday = addDays(history.monday, 7);
      const user = person('worker', { contracts: history.contracts });
      const sheet = timesheetOf(
        { ...history, user, absences: [], approvalNotes: [] },
        monday,
        calendar,
      );
      const expected = plainTotal(history, ({ date }) => isWithin(date, weekOf(monday)));
      expect([sheet.minutes, sumMinutes(sheet.days)]).toEqual([expected, expected]);
    });
  });
});

/** The lengths of the rests between worked minutes, from `start` up to `end`. */
function restsIn(minutes, start, end) {
  const edges = [start - 1, ...minutes.filter((minute) => minute >= start && minute < end), end];
  return edges.slice(1).map((minute, index) => minute - edges[index] - 1);
}

/** Runs `check` on the first week, with the runs of work that lie between rests of 11 hours. */
function forWarnings(check) {
  return forHistories(({ entries, monday }) => {
    const minutes = entries.flatMap(workedMinutes);
    const runs = [];
    for (const [index, minute] of minutes.entries()) {
      if (index === 0 || minute - minutes[index - 1] > 660) runs.push([]);
      runs.at(-1).push(minute);
    }
    const warnings = weekWarnings(entries, monday, calendar);
    check({
      warnings,
      minutes,
      monday,
      runs: runs.filter(([start]) => isWithin(clockAt(start).date, weekOf(monday))),
      has: (code, date) => warnings.some((each) => each.code === code && each.date === date),
    });
  });
}

describe('the warnings of any week', () => {
  it('tell of every shift without 11 free hours in its first 24', () => {
    return forWarnings(({ runs, minutes, has }) => {
      const tired = runs.filter(
        ([start]) => Math.max(...restsIn(minutes, start, start + 1440)) < 660,
      );
      expect(tired.filter(([start]) => !has('daily_rest', clockAt(start).date))).toEqual([]);
    });
  });

  it('tell of a well-rested day only when it has over 6 hours and no 30-minute break', () => {
    return forWarnings(({ runs, minutes, has }) => {
      for (const run of runs.filter((each) => each.at(-1) - each[0] < 780)) {
        const { date } = clockAt(run[0]);
        if (minutes.find((minute) => clockAt(minute).date === date) !== run[0]) continue;
        if (minutes.some((minute) => minute > run.at(-1) && clockAt(minute).date === date))
          continue;
        const longestBreak = Math.max(...restsIn(run, run[0], run.at(-1) + 1));
        expect(has('break', date)).toBe(run.length > 360 && longestBreak < 30);
        expect(has('daily_rest', date)).toBe(false);
      }
    });
  });

  it('accept 35 free hours inside the week, and never less than half of that', () => {
    return forWarnings(({ minutes, monday, has }) => {
      const { start, end } = calendar.spanOf(weekOf(monday));
      const longest = restsIn(minutes, start, end).reduce((a, b) => Math.max(a, b));
      // Between the two, the answer depends on the neighbouring weeks.
      if (longest < 2100 && longest >= 1050) return;
      expect(has('weekly_rest', monday)).toBe(longest < 1050);
    });
  });

  it('say each thing once', () => {
    return forWarnings(({ warnings }) => {
      expect(new Set(warnings.map(({ code, date }) => code + date)).size).toBe(warnings.length);
    });
  });
});
