import {
  type ApprovalOverview,
  checkOversight,
  Refusal,
  weekNumberOf,
  type WeekSummary,
} from '@worktime/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AbsenceDecision } from '../absences/AbsenceDecision.tsx';
import { AttentionCard } from '../entries/AttentionCard.tsx';
import { Band, Inset } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { Checkbox } from '../ui/Choice.tsx';
import { showToast } from '../ui/feedback.ts';
import { Row, Stack } from '../ui/Layout.tsx';
import { LongList } from '../ui/LongList.tsx';
import { Footer } from '../ui/Page.tsx';
import { Empty } from '../ui/States.tsx';
import { Text } from '../ui/Text.tsx';
import { space, TARGET } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';
import { useActions } from '../workspace/actions.ts';
import { useWorkspace } from '../workspace/workspace.ts';
import { weekKey, type WeekListProps, WeekRow } from './WeekRow.tsx';

/** A tick is for one version of a week, so it goes if the week changes. */
const tickOf = (week: WeekSummary): string => `${weekKey(week)} ${week.version}`;

export function WaitingList({
  overview,
  above,
  ...list
}: WeekListProps & { overview: ApprovalOverview; above: ReactNode }): ReactNode {
  const { t } = useWords();
  const { user, engine } = useWorkspace();
  const { refresh } = useActions();
  const [ticks, setTicks] = useState<ReadonlySet<string>>(new Set());
  const { weeks, absences, attention } = overview;
  const decidable = weeks.filter(({ userId }) => !checkOversight(user, userId));
  const ticked = decidable.filter((week) => ticks.has(tickOf(week)));
  const tick = (week: WeekSummary, isOn: boolean): void =>
    setTicks(
      new Set([...ticked.filter((other) => other !== week), ...(isOn ? [week] : [])].map(tickOf)),
    );

  const approveTicked = async (): Promise<void> => {
    let count = 0;
    try {
      for (const { userId, monday, version, displayName } of ticked) {
        // One week that has changed does not stop the others.
        await engine.connection.request(`POST /weeks/${monday}/approve`, { userId, version }).then(
          () => (count += 1),
          (error: unknown) => {
            if (!(error instanceof Refusal)) throw error;
            showToast(`${displayName}: ${t(`refusal.${error.code}`)}`, 'error');
          },
        );
      }
    } finally {
      if (count > 0) showToast(t('approvals.approved', { count }));
      refresh();
    }
  };

  const header = (
    <Stack gap="l" style={{ paddingBottom: space.xs }}>
      {above}
      {attention.map((entry) => (
        <AttentionCard key={entry.id} entry={entry} name={entry.displayName} />
      ))}
      {absences.length > 0 && (
        <Band title={t('approvals.absences')}>
          {absences.map((absence) => (
            <AbsenceDecision key={absence.id} absence={absence} name={absence.displayName} />
          ))}
        </Band>
      )}
      {weeks.length + absences.length + attention.length === 0 && (
        <Band>
          <Empty
            icon="approvals"
            title={t('approvals.emptyTitle')}
            text={t('approvals.emptyText')}
          />
        </Band>
      )}
      {weeks.length > 0 && (
        <Inset>
          <Row>
            <Text size="heading" level={2} grow>
              {t('approvals.weeks')}
            </Text>
            {decidable.length > 1 && (
              <Checkbox
                label={t('approvals.selectAll')}
                checked={ticked.length === decidable.length}
                onChange={(isOn) => setTicks(new Set(isOn ? decidable.map(tickOf) : []))}
              />
            )}
          </Row>
        </Inset>
      )}
    </Stack>
  );
  const row = (week: WeekSummary): ReactNode => (
    <Row gap="none">
      <View style={{ width: TARGET, marginLeft: space.xs }}>
        {decidable.includes(week) && (
          <Checkbox
            bare
            label={t('approvals.select', { name: week.displayName, ...weekNumberOf(week.monday) })}
            checked={ticks.has(tickOf(week))}
            onChange={(isOn) => tick(week, isOn)}
          />
        )}
      </View>
      <Stack grow>
        <WeekRow week={week} {...list} />
      </Stack>
    </Row>
  );
  return (
    <Stack gap="none" grow>
      <LongList items={weeks} keyOf={weekKey} header={header} row={row} />
      {ticked.length > 0 && (
        <Footer>
          <Button
            grow
            kind="primary"
            icon="check"
            label={t('approvals.approveSelected', { count: ticked.length })}
            onPress={approveTicked}
          />
        </Footer>
      )}
    </Stack>
  );
}
