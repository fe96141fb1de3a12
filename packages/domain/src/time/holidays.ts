import { addDays, type LocalDate, SATURDAY, weekdayOf } from './date.ts';

export type Holiday =
  | 'newYear'
  | 'epiphany'
  | 'goodFriday'
  | 'easterSunday'
  | 'easterMonday'
  | 'mayDay'
  | 'ascension'
  | 'pentecost'
  | 'midsummer'
  | 'allSaints'
  | 'independence'
  | 'christmas'
  | 'boxingDay';

/**
 * The days that earn Sunday pay: the church holidays (kirkkolaki 652/2023, 1:6 §), May Day
 * (act 272/1944, 2 §) and Independence Day (act 388/1937, 4 §). The eves are not among them.
 */
export function holidaysOf(year: number): Map<LocalDate, Holiday> {
  const easter = easterSunday(year);
  return new Map([
    [`${year}-01-01`, 'newYear'],
    [`${year}-01-06`, 'epiphany'],
    [addDays(easter, -2), 'goodFriday'],
    [easter, 'easterSunday'],
    [addDays(easter, 1), 'easterMonday'],
    [`${year}-05-01`, 'mayDay'],
    [addDays(easter, 39), 'ascension'],
    [addDays(easter, 49), 'pentecost'],
    [saturdayFrom(`${year}-06-20`), 'midsummer'],
    [saturdayFrom(`${year}-10-31`), 'allSaints'],
    [`${year}-12-06`, 'independence'],
    [`${year}-12-25`, 'christmas'],
    [`${year}-12-26`, 'boxingDay'],
  ]);
}

function saturdayFrom(date: LocalDate): LocalDate {
  return addDays(date, (SATURDAY - weekdayOf(date) + 7) % 7);
}

/** The Gregorian computus: the first Sunday after the church's spring full moon. */
function easterSunday(year: number): LocalDate {
  const lunarYear = year % 19;
  const century = Math.floor(year / 100);
  const drift = century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25);
  const moon = (19 * lunarYear + 15 + drift) % 30;
  const comesEarly = moon === 29 || (moon === 28 && lunarYear > 10);
  const fullMoon = addDays(`${year}-03-21`, comesEarly ? moon - 1 : moon);
  return addDays(fullMoon, 7 - (weekdayOf(fullMoon) % 7));
}
