import { needsAttention, type Timesheet, type Warning } from '@worktime/domain';
import type { Words } from '@worktime/language';
import type { ReactNode } from 'react';
import { AttentionCard } from '../entries/AttentionCard.tsx';
import { Band, Banner } from '../ui/Band.tsx';
import { Row, Stack } from '../ui/Layout.tsx';
import { useWords } from '../ui/words.ts';
import { useNow } from '../workspace/workspace.ts';
import { Figures } from './Figures.tsx';
import { WeekBars } from './HourBars.tsx';
import { DayList, DayTable } from './TimesheetDays.tsx';

/** One person's week, as its owner and their manager both see it. */
export function TimesheetView({
  timesheet,
  layout,
}: {
  timesheet: Timesheet;
  layout: 'list' | 'table';
}): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const now = useNow();
  const { minutes, days, warnings, entries } = timesheet;
  const away = days.reduce((sum, day) => sum + day.absenceMinutes, 0);
  const note = [
    t('timesheet.ofContract', { hours: format.hours(timesheet.contractMinutes) }),
    away > 0 && t('timesheet.awayHours', { hours: format.hours(away) }),
  ]
    .filter(Boolean)
    .join(' · ');
  const figures = <Figures minutes={minutes} note={note} />;
  const bars = <WeekBars timesheet={timesheet} />;
  return (
    <>
      <Decision timesheet={timesheet} />
      {entries
        .filter((entry) => needsAttention(entry, now))
        .map((entry) => (
          <AttentionCard key={entry.id} entry={entry} />
        ))}
      <Band padded>
        {layout === 'table' ? (
          <Row gap="xxl">
            <Stack grow>{figures}</Stack>
            <Stack grow>{bars}</Stack>
          </Row>
        ) : (
          <>
            {figures}
            {minutes.worked + away > 0 && bars}
          </>
        )}
      </Band>
      {warnings.length > 0 && (
        <Banner
          tone="warning"
          text={warnings.map((warning) => describeWarning(warning, words)).join('\n')}
        />
      )}
      {layout === 'table' ? <DayTable timesheet={timesheet} /> : <DayList timesheet={timesheet} />}
    </>
  );
}

export function describeWarning({ code, date }: Warning, { t, format }: Words): string {
  return t(`warning.${code}`, { day: format.day(date) });
}

/** What a manager last decided, and whether the hours have moved since. */
function Decision({
  timesheet: { approvalNotes, status, minutes },
}: {
  timesheet: Timesheet;
}): ReactNode {
  const { t, format } = useWords();
  const last = approvalNotes.at(-1);
  const approval = approvalNotes.filter(({ decision }) => decision === 'approved').at(-1);
  return (
    <>
      {last?.decision === 'rejected' && status !== 'approved' && (
        <Banner
          tone={status === 'submitted' ? 'neutral' : 'danger'}
          text={t('timesheet.returnedBy', { name: last.managerName, comment: last.comment })}
        />
      )}
      {approval && status === 'approved' && (
        <Banner
          tone="success"
          text={t('timesheet.approvedBy', {
            name: approval.managerName,
            at: format.timestamp(approval.at),
          })}
        />
      )}
      {approval && approval.workedMinutes !== minutes.worked && (
        <Banner
          text={t('timesheet.changedSince', {
            before: format.hours(approval.workedMinutes),
            now: format.hours(minutes.worked),
          })}
        />
      )}
    </>
  );
}
