import {
  addDays,
  type ApprovalOverview,
  isUnsubmitted,
  mondayOf,
  weekNumberOf,
  weekOf,
  type WeekSummary,
} from '@worktime/domain';
import type { ReactNode } from 'react';
import { Banner, Inset } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { Choice } from '../ui/Choice.tsx';
import { Row, Stack } from '../ui/Layout.tsx';
import { LongList } from '../ui/LongList.tsx';
import { Scroll } from '../ui/Page.tsx';
import { Empty } from '../ui/States.tsx';
import { Text } from '../ui/Text.tsx';
import { useIsWide } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';
import { WeekPicker } from '../working-time/WeekPicker.tsx';
import { MorePage } from '../workspace/frames.tsx';
import { type ScreenProps, useGo } from '../workspace/navigation.ts';
import { Loaded, useRemote } from '../workspace/remote.tsx';
import { useToday } from '../workspace/workspace.ts';
import { PersonWeek, usePersonWeek, WeekDecisions } from './PersonWeek.tsx';
import { WaitingList } from './WaitingList.tsx';
import { weekKey, WeekRow } from './WeekRow.tsx';

export function ApprovalsScreen({ route }: ScreenProps<'Approvals'>): ReactNode {
  const { t, format } = useWords();
  const go = useGo();
  const isWide = useIsWide();
  const lastWeek = addDays(mondayOf(useToday()), -7);
  const { teamWeek, userId, week } = route.params ?? {};
  const monday = mondayOf(teamWeek ?? lastWeek);
  const overview = useRemote<ApprovalOverview>('/approvals');
  const team = useRemote<{ people: WeekSummary[] }>(`/weeks/${monday}/team`);

  // With nothing chosen the first waiting week is open, so that a clerk can approve one after another.
  const open =
    userId && week
      ? { userId, monday: mondayOf(week) }
      : teamWeek
        ? undefined
        : overview.data?.weeks[0];
  const detail = usePersonWeek(isWide ? open?.userId : undefined, open?.monday);
  const list = {
    openKey: isWide && open ? weekKey(open) : undefined,
    onOpen(summary: WeekSummary): void {
      const params = { userId: summary.userId, week: summary.monday };
      if (isWide) go.setParams(params);
      else go.to('PersonWeek', params);
    },
  };
  const showTeam = (other: string | undefined): void =>
    go.setParams({ teamWeek: other, userId: undefined, week: undefined });
  const missing = team.data?.people.filter(isUnsubmitted).length ?? 0;
  const reminder = missing > 0 && (
    <Banner text={t('approvals.missing', { count: missing, ...weekNumberOf(monday) })}>
      <Button label={t('approvals.showWho')} onPress={() => showTeam(monday)} />
    </Banner>
  );
  const views = [
    { value: false, label: t('approvals.waiting') },
    { value: true, label: t('approvals.everyone') },
  ];
  const lists = (
    <Stack gap="l" style={isWide ? { width: '42%' } : { flex: 1 }}>
      <Inset>
        <Choice
          label={t('approvals.title')}
          options={views}
          value={teamWeek !== undefined}
          onChange={(byWeek) => showTeam(byWeek ? monday : undefined)}
        />
      </Inset>
      {teamWeek ? (
        <>
          <WeekPicker monday={monday} onChange={showTeam} />
          <Loaded from={team}>
            {({ people }) => (
              <LongList
                items={people}
                keyOf={weekKey}
                row={(each) => <WeekRow week={each} showsStatus {...list} />}
              />
            )}
          </Loaded>
        </>
      ) : (
        <Loaded from={overview}>
          {(data) => <WaitingList overview={data} above={reminder} {...list} />}
        </Loaded>
      )}
    </Stack>
  );
  const pane = open ? (
    <Loaded from={detail}>
      {(timesheet) => (
        <>
          <Row gap="s" wrap>
            <Stack gap="none" grow style={{ minWidth: 160 }}>
              <Text size="heading" level={2}>
                {timesheet.displayName}
              </Text>
              <Text
                size="small"
                colour="muted"
              >{`${t('timesheet.week', weekNumberOf(timesheet.monday))} · ${format.period(weekOf(timesheet.monday))}`}</Text>
            </Stack>
            <WeekDecisions
              timesheet={timesheet}
              onDecided={() => teamWeek ?? showTeam(undefined)}
            />
          </Row>
          <Scroll>
            <Stack gap="l">
              <PersonWeek timesheet={timesheet} layout="list" />
            </Stack>
          </Scroll>
        </>
      )}
    </Loaded>
  ) : (
    teamWeek && <Empty icon="calendar" text={t('approvals.pick')} />
  );
  return (
    <MorePage title={t('approvals.title')} fixed>
      {isWide ? (
        <Row gap="xl" grow style={{ alignItems: 'stretch' }}>
          {lists}
          <Stack gap="l" grow>
            {pane}
          </Stack>
        </Row>
      ) : (
        lists
      )}
    </MorePage>
  );
}
