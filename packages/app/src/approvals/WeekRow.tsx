import { isUnsubmitted, weekNumberOf, type WeekSummary } from '@worktime/domain';
import type { ReactNode } from 'react';
import { StatusBadge } from '../entries/EntryBadges.tsx';
import { Badge } from '../ui/Badge.tsx';
import { ListRow } from '../ui/Band.tsx';
import { Row } from '../ui/Layout.tsx';
import { Text } from '../ui/Text.tsx';
import { useWords } from '../ui/words.ts';
import { describeExtras } from '../working-time/Figures.tsx';
import { describeWarning } from '../working-time/TimesheetView.tsx';

export interface WeekListProps {
  /** The week that is open beside the list. */
  openKey: string | undefined;
  onOpen: (week: WeekSummary) => void;
}

export function weekKey({ userId, monday }: Pick<WeekSummary, 'userId' | 'monday'>): string {
  return `${userId} ${monday}`;
}

export function WeekRow({
  week,
  showsStatus,
  openKey,
  onOpen,
}: WeekListProps & { week: WeekSummary; showsStatus?: boolean }): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const text = [
    !showsStatus && t('timesheet.week', weekNumberOf(week.monday)),
    describeExtras(week.minutes, words),
    week.absenceMinutes > 0 &&
      t('timesheet.awayHours', { hours: format.hours(week.absenceMinutes) }),
  ];
  const status =
    week.entryCount === 0 ? (
      <Badge label={t('approvals.noHours')} />
    ) : isUnsubmitted(week) && week.status === 'draft' ? (
      <Badge tone="warning" label={t('approvals.notSubmitted')} />
    ) : (
      <StatusBadge status={week.status} />
    );
  return (
    <ListRow
      title={week.displayName}
      text={text.filter(Boolean).join(' · ')}
      aside={<Text size="strong">{format.hours(week.minutes.worked)}</Text>}
      isCurrent={weekKey(week) === openKey}
      onPress={() => onOpen(week)}
    >
      {week.warnings.map((warning) => (
        <Text key={warning.code + warning.date} size="small" colour="warning">
          {describeWarning(warning, words)}
        </Text>
      ))}
      {(showsStatus || week.flaggedEntries > 0) && (
        <Row gap="xs" wrap>
          {showsStatus && status}
          {week.flaggedEntries > 0 && (
            <Badge tone="warning" label={t('approvals.flagged', { count: week.flaggedEntries })} />
          )}
        </Row>
      )}
    </ListRow>
  );
}
