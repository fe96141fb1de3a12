import {
  HOUR,
  type LocalDate,
  minuteKinds,
  type PersonRecord,
  type WorkingTimeRecord,
} from '@worktime/domain';
import {
  describeApproval,
  describeAway,
  describeRowEnd,
  describeRowStatus,
  type Words,
} from '@worktime/language';
import { csvFile, type CsvRow } from '../platform/files/csv.ts';
import type { FileBytes } from '../platform/files/render.ts';

/** One flat table with no subtotals. Each kind of row has its own figure columns, so any column can be summed. */
export function recordCsv(record: WorkingTimeRecord, words: Words): FileBytes {
  const { t } = words;
  const inHours = (title: string): string => `${title} (h)`;
  const headers = {
    person: t('record.person'),
    kind: t('record.row'),
    date: t('record.date'),
    start: t('record.start'),
    end: t('record.end'),
    breakMinutes: t('entry.breakMinutes'),
    workedMinutes: `${t('hours.worked')} (min)`,
    ...Object.fromEntries(minuteKinds.map((kind) => [kind, inHours(t(`hours.${kind}`))])),
    emergency: inHours(t('hours.emergency')),
    status: t('record.status'),
    workType: t('entry.workType'),
    customer: t('entry.customerId'),
    note: t('entry.note'),
    away: inHours(t('record.away')),
    payHours: inHours(t('record.pay')),
    wage: `${t('record.wage')} (€)`,
    amount: `${t('record.amount')} (€)`,
  };
  const rows = record.people.flatMap((person) =>
    [...entryRows(person, record, words), ...otherRows(person, words)].map((row) => ({
      ...row,
      person: person.displayName,
    })),
  );
  return csvFile(headers, rows, words.language);
}

function hours(minutes: number): number {
  return Math.round((minutes * 100) / HOUR) / 100;
}

/** Excel reads an ISO date in every English locale, whichever order of day and month it uses. */
function spreadsheetDate(date: LocalDate, { language, format }: Words): string {
  return language === 'fi' ? format.date(date) : date;
}

function entryRows(person: PersonRecord, record: WorkingTimeRecord, words: Words): CsvRow[] {
  const kind = words.t('entry.title');
  return (person.rows ?? []).map((row) => ({
    kind,
    date: spreadsheetDate(row.date, words),
    start: words.format.time(row.start),
    end: describeRowEnd(row, words),
    breakMinutes: row.breakMinutes,
    workedMinutes: row.minutes.worked,
    ...Object.fromEntries(minuteKinds.map((each) => [each, hours(row.minutes[each])])),
    emergency: row.emergency ? hours(row.minutes.worked) : 0,
    status: describeRowStatus(row, words),
    workType: row.workType,
    customer: row.customerId && record.customerNames[row.customerId],
    note: row.note,
  }));
}

function otherRows({ away, pay, approvals }: PersonRecord, words: Words): CsvRow[] {
  const { t, format } = words;
  const absences = away.map((time) => ({
    kind: t('record.away'),
    date: spreadsheetDate(time.from, words),
    note: describeAway(time, words),
    away: hours(time.minutes),
  }));
  const decisions = approvals.map((note) => ({
    kind: t('action.week.approve'),
    date: spreadsheetDate(note.monday, words),
    note: describeApproval(note, words),
  }));
  const payLines = pay?.lines.map((line) => ({
    kind: t(`pay.${line.kind}`),
    note: format.exactHours(line.minutes),
    payHours: hours(line.minutes),
    wage: line.hourlyWageCents / 100,
    amount: line.cents / 100,
  }));
  return [
    ...absences,
    ...decisions,
    ...(payLines ?? [{ kind: t('record.pay'), note: t('record.noWage') }]),
  ];
}
