import type { EntryPart, EntryValues } from '@worktime/domain';
import type { Words } from '@worktime/language';
import type { Workspace } from '../workspace/workspace.ts';
import { customerName } from './job.ts';

export interface Described {
  label: string;
  text: string;
  isBlank: boolean;
}

/** One part of an entry in words, for the read-only view, the history and conflicts alike. */
export function describePart(
  part: EntryPart,
  values: EntryValues,
  workspace: Workspace,
  words: Words,
): Described {
  const { t } = words;
  const text = {
    times: describeTimes(values, workspace, words),
    workType: values.workType,
    customerId: customerName(values.customerId, workspace),
    note: values.note,
    emergency: values.emergency && t('common.yes'),
  }[part];
  return {
    label: t(`entry.${part}`),
    text: text || (part === 'emergency' ? t('common.no') : '–'),
    isBlank: !text,
  };
}

function describeTimes(
  { start, end, breaks, breakMinutes }: EntryValues,
  { calendar }: Workspace,
  { t, format }: Words,
): string {
  const clocked = breaks.map((each) => format.times(each.start, each.end)).join(', ');
  const pause =
    breakMinutes > 0 || clocked ? `, ${t('entry.breakLength', { minutes: breakMinutes })}` : '';
  const endsLater = end !== null && calendar.dateOf(end) !== calendar.dateOf(start);
  const times = endsLater
    ? `${format.moment(start)} – ${format.moment(end)}`
    : `${format.day(calendar.dateOf(start))} ${format.times(start, end)}`;
  return `${times}${pause}${clocked && ` (${clocked})`}`;
}
