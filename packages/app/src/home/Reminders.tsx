import {
  addDays,
  type ApprovalOverview,
  entriesOfWeek,
  mondayOf,
  weekNumberOf,
  weekStatus,
} from '@worktime/domain';
import type { ReactNode } from 'react';
import { Band, Banner, ListRow } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { useWords } from '../ui/words.ts';
import { useGo } from '../workspace/navigation.ts';
import { useRemote } from '../workspace/remote.tsx';
import { useToday, useWorkspace } from '../workspace/workspace.ts';

/** The user's own weeks that came back, and last week if it is still unsent. */
export function WeekReminders(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const { entries, calendar } = useWorkspace();
  const lastWeek = addDays(mondayOf(useToday()), -7);
  const returned = new Set(
    entries
      .filter(({ status }) => status === 'rejected')
      .map(({ start }) => calendar.mondayOf(start)),
  );
  const ofLastWeek = entriesOfWeek(entries, lastWeek, calendar);
  const unsent = ofLastWeek.length > 0 && weekStatus(ofLastWeek) === 'draft' ? [lastWeek] : [];
  return [...returned, ...unsent].map((week) => (
    <Banner
      key={week}
      tone={returned.has(week) ? 'warning' : 'info'}
      text={t(returned.has(week) ? 'home.weekReturned' : 'home.weekUnsent', weekNumberOf(week))}
    >
      <Button label={t('home.openWeek')} onPress={() => go.toTab('Timesheet', { week })} />
    </Banner>
  ));
}

export function WaitingApprovals(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const { data } = useRemote<ApprovalOverview>('/approvals');
  const count = data ? data.weeks.length + data.absences.length + data.attention.length : 0;
  if (count === 0) return null;
  return (
    <Band>
      <ListRow
        icon="approvals"
        title={t('approvals.title')}
        text={t('home.waiting', { count })}
        onPress={() => go.toTab('Approvals')}
      />
    </Band>
  );
}
