import { currentTimer, daysBetween, mondayOf, needsAttention, workedSoFar } from '@worktime/domain';
import type { ReactNode } from 'react';
import { AttentionCard } from '../entries/AttentionCard.tsx';
import { EntryRow } from '../entries/EntryRow.tsx';
import { PendingBadge, SyncBanners } from '../sync-status/SyncStatus.tsx';
import { Band, Banner } from '../ui/Band.tsx';
import { Row, Stack } from '../ui/Layout.tsx';
import { Page } from '../ui/Page.tsx';
import { Text } from '../ui/Text.tsx';
import { useIsWide } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';
import { useOwnTimesheet } from '../working-time/useOwnTimesheet.ts';
import { WeekBars } from '../working-time/HourBars.tsx';
import { useNow, useWorkspace } from '../workspace/workspace.ts';
import { FirstSteps } from './FirstSteps.tsx';
import { PunchBand } from './PunchBand.tsx';
import { WaitingApprovals, WeekReminders } from './Reminders.tsx';
import { SwitchJob } from './SwitchJob.tsx';

/** How long a new owner's Home offers the first steps. */
const NEW_FOR_DAYS = 14;

export function HomeScreen(): ReactNode {
  const { t, format } = useWords();
  const { entries, calendar, organisation, user, isManager } = useWorkspace();
  const now = useNow();
  const today = calendar.dateOf(now);
  const timesheet = useOwnTimesheet(mondayOf(today));
  const timer = currentTimer(entries, now);
  const todays = timesheet.entries.filter(({ start }) => calendar.dateOf(start) === today);
  const workedToday = timesheet.days.find(({ date }) => date === today)?.minutes.worked ?? 0;
  const ticking = timer && calendar.dateOf(timer.start) === today ? workedSoFar(timer, now) : 0;
  const isNewOwner =
    user.role === 'owner' &&
    daysBetween(calendar.dateOf(organisation.createdAt), today) < NEW_FOR_DAYS;

  const punching = (
    <>
      <PunchBand />
      {entries
        .filter((entry) => needsAttention(entry, now))
        .map((entry) => (
          <AttentionCard key={entry.id} entry={entry} />
        ))}
      <SyncBanners />
      {organisation.requireLocation && (
        <Banner
          tone="neutral"
          icon="position"
          text={t('home.locationNotice', { purpose: organisation.locationPurpose })}
        />
      )}
      {timer && <SwitchJob timer={timer} />}
    </>
  );
  const overview = (
    <>
      <WeekReminders />
      {isManager && <WaitingApprovals />}
      {isNewOwner && <FirstSteps />}
      <Band
        title={t('home.today')}
        aside={<Text size="heading">{format.hours(workedToday + ticking)}</Text>}
        padded={todays.length === 0}
      >
        {todays.length === 0 && <Text colour="muted">{t('home.nothingToday')}</Text>}
        {todays.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </Band>
      <Band
        title={t('home.thisWeek')}
        aside={<Text size="heading">{format.hours(timesheet.minutes.worked + ticking)}</Text>}
        padded
      >
        <WeekBars timesheet={timesheet} />
      </Band>
    </>
  );
  return (
    <Page title={t('home.title')} subtitle={format.longDay(today)} aside={<PendingBadge />}>
      {useIsWide() ? (
        <Row gap="xl" top>
          <Stack gap="l" grow>
            {punching}
          </Stack>
          <Stack gap="l" grow>
            {overview}
          </Stack>
        </Row>
      ) : (
        <>
          {punching}
          {overview}
        </>
      )}
    </Page>
  );
}
