import {
  type ApprovalNote,
  type PersonRecord,
  type RecordRow,
  type TimeAway,
  weekNumberOf,
  type WorkingTimeRecord,
} from '@worktime/domain';
import type { Words } from './words.ts';

// The working-time record's phrases, which its screen, PDF and CSV share.

/** A day's last row ends at 24:00, not at the next day's 00:00. */
export function describeRowEnd({ start, end }: RecordRow, { format }: Words): string {
  if (end === null) return '';
  const time = format.time(end);
  return time === '00:00' && end > start ? '24:00' : time;
}

export function describeRowStatus(row: RecordRow, { t }: Words): string {
  const status = t(`status.${row.heldReason ? 'held' : row.status}`);
  return row.corrected ? `${status}, ${t('flag.corrected').toLowerCase()}` : status;
}

export function describeRowDetails(
  row: RecordRow,
  record: WorkingTimeRecord,
  { t }: Words,
): string {
  const customer = row.customerId && record.customerNames[row.customerId];
  const held = row.heldReason && t(`held.${row.heldReason}`);
  return [held, row.workType, customer, row.note].filter(Boolean).join(' · ');
}

export function describeCaveats(
  {
    unapprovedMinutes,
    uncountedEntries,
  }: Pick<PersonRecord, 'unapprovedMinutes' | 'uncountedEntries'>,
  { t, format }: Words,
): string[] {
  return [
    unapprovedMinutes > 0 ? t('record.unapproved', { hours: format.hours(unapprovedMinutes) }) : '',
    uncountedEntries > 0 ? t('record.uncounted', { count: uncountedEntries }) : '',
  ].filter(Boolean);
}

export function describeAway(time: TimeAway, words: Words): string {
  const { format } = words;
  return withSelfApproval(
    `${format.period(time)}: ${format.hours(time.minutes)}`,
    time.selfApproved,
    words,
  );
}

export function describeApproval(note: ApprovalNote, words: Words): string {
  const { week } = weekNumberOf(note.monday);
  const text = words.t('record.approvedBy', {
    week,
    name: note.managerName,
    at: words.format.timestamp(note.at),
  });
  return withSelfApproval(text, note.managerId === note.userId, words);
}

function withSelfApproval(text: string, isOwn: boolean, { t }: Words): string {
  return isOwn ? `${text} (${t('record.selfApproved')})` : text;
}
