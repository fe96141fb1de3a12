import {
  minuteKinds,
  type Minutes,
  type PersonRecord,
  type WorkingTimeRecord,
} from '@worktime/domain';
import {
  describeApproval,
  describeAway,
  describeCaveats,
  describeRowDetails,
  describeRowEnd,
  describeRowStatus,
  type Words,
} from '@worktime/language';
import { type Column, PdfDocument, type Row } from '../platform/files/pdf.ts';
import type { FileBytes } from '../platform/files/render.ts';

/** In characters: about three lines of the details column. */
const LONGEST_IN_COLUMN = 100;

export function recordPdf(record: WorkingTimeRecord, words: Words): Promise<FileBytes> {
  const { t, format } = words;
  const title = t('record.title');
  const period = format.period(record);
  const created = t('record.created', { at: format.timestamp(record.createdAt) });
  const pdf = new PdfDocument({
    title: `${title} ${period}`,
    language: words.language,
    header: [record.organisationName, `${title} · ${period}`],
    footer: (page) => [`${t('record.basis')} · ${created}`, t('record.page', { page })],
  });

  pdf.page();
  pdf.heading(title, 'large');
  const { customer, workType } = record.scope;
  const scope = [
    customer && `${t('entry.customerId')}: ${customer}`,
    workType && `${t('entry.workType')}: ${workType}`,
  ];
  pdf.paragraph([record.organisationName, period, ...scope].filter(Boolean).join(' · '));
  pdf.paragraph(`${t('record.method')} ${t('record.exactUnits')}`, 'faint');
  if (record.people.length === 0) pdf.paragraph(t('record.nothing'));
  const isOfMany = record.people.length > 1;
  if (isOfMany) summary(pdf, record, words);
  for (const person of record.people) {
    if (isOfMany) pdf.page(person.displayName);
    pdf.heading(person.displayName, isOfMany ? 'large' : 'small');
    hoursOf(pdf, person, record, words);
    payOf(pdf, person, words);
    notesOf(pdf, person, words);
  }
  return pdf.finish();
}

function hourColumns({ t }: Words, width: number): Column[] {
  return [...minuteKinds, 'emergency' as const].map((kind) => ({
    title: t(`record.short.${kind}`),
    width,
    align: 'right',
  }));
}

function hourCells(minutes: Minutes, emergency: number, { format }: Words, zero = ''): string[] {
  return [...minuteKinds.map((kind) => minutes[kind]), emergency].map((each) =>
    each ? format.exactHours(each) : zero,
  );
}

function summary(pdf: PdfDocument, record: WorkingTimeRecord, words: Words): void {
  const { t, format } = words;
  const { people } = record;
  const sum = (of: (person: PersonRecord) => number): number =>
    people.reduce((total, person) => total + of(person), 0);
  const rows: Row[] = people.map(({ displayName, minutes, emergencyMinutes, pay }) => ({
    cells: [
      displayName,
      ...hourCells(minutes, emergencyMinutes, words),
      pay ? format.money(pay.totalCents) : t('record.wageMissing'),
    ],
  }));
  // A total that left someone out would look like the whole.
  const totalPay = people.every(({ pay }) => pay)
    ? format.money(sum(({ pay }) => pay?.totalCents ?? 0))
    : '';
  const totals = hourCells(
    record.minutes,
    sum((person) => person.emergencyMinutes),
    words,
    '0:00',
  );
  pdf.heading(t('record.summary'), 'small');
  pdf.table(
    [
      { title: t('record.person') },
      ...hourColumns(words, 54),
      { title: t('record.pay'), width: 80, align: 'right' },
    ],
    [...rows, { cells: [t('record.total'), ...totals, totalPay], style: 'total' }],
  );
  const caveats = {
    unapprovedMinutes: sum((person) => person.unapprovedMinutes),
    uncountedEntries: sum((person) => person.uncountedEntries),
  };
  for (const caveat of describeCaveats(caveats, words)) pdf.paragraph(caveat);
}

function hoursOf(
  pdf: PdfDocument,
  person: PersonRecord,
  record: WorkingTimeRecord,
  words: Words,
): void {
  const { t, format } = words;
  const columns: Column[] = [
    { title: t('record.date'), width: 56 },
    { title: t('record.times'), width: 56 },
    { title: t('record.break'), width: 34, align: 'right' },
    ...hourColumns(words, 41),
    { title: '', width: 6 },
    { title: t('record.status'), width: 54 },
    { title: t('record.details') },
  ];
  const rows = (person.rows ?? []).map((row): Row => {
    const details = describeRowDetails(row, record, words);
    const fits = details.length <= LONGEST_IN_COLUMN;
    return {
      cells: [
        record.from.slice(0, 4) === record.to.slice(0, 4)
          ? format.day(row.date)
          : format.date(row.date),
        `${format.time(row.start)}–${describeRowEnd(row, words)}`,
        row.breakMinutes ? format.exactHours(row.breakMinutes) : '',
        ...hourCells(row.minutes, row.emergency ? row.minutes.worked : 0, words),
        '',
        describeRowStatus(row, words),
        fits ? details : '',
      ],
      below: fits ? undefined : details,
      style: row.minutes.worked === 0 ? 'faint' : undefined,
    };
  });
  const totals = hourCells(person.minutes, person.emergencyMinutes, words, '0:00');
  pdf.table(columns, [...rows, { cells: [t('record.total'), '', '', ...totals], style: 'total' }]);
  for (const caveat of describeCaveats(person, words)) pdf.paragraph(caveat);
}

function payOf(pdf: PdfDocument, { pay }: PersonRecord, { t, format }: Words): void {
  pdf.heading(t('record.pay'), 'small');
  if (!pay) return pdf.paragraph(t('record.noWage'));
  const rows = pay.lines.map((line) => ({
    cells: [
      t(`pay.${line.kind}`),
      format.exactHours(line.minutes),
      format.hours(line.minutes),
      format.money(line.hourlyWageCents),
      format.money(line.cents),
    ],
  }));
  pdf.table(
    [
      { title: '', width: 200 },
      { title: t('record.times'), width: 60, align: 'right' },
      { title: t('record.payHours'), width: 70, align: 'right' },
      { title: t('record.wage'), width: 80, align: 'right' },
      { title: t('record.amount'), width: 80, align: 'right' },
    ],
    [
      ...rows,
      { cells: [t('record.total'), '', '', '', format.money(pay.totalCents)], style: 'total' },
    ],
  );
}

function notesOf(pdf: PdfDocument, { away, approvals }: PersonRecord, words: Words): void {
  if (away.length > 0) pdf.heading(words.t('record.away'), 'small');
  for (const time of away) pdf.paragraph(describeAway(time, words));
  if (approvals.length > 0) pdf.heading(words.t('record.approvals'), 'small');
  for (const note of approvals) pdf.paragraph(describeApproval(note, words));
}
