import {
  checkOversight,
  isUnsubmitted,
  type LocalDate,
  mondayOf,
  summaryOf,
  type Timesheet,
} from '@worktime/domain';
import { type ReactNode, useState } from 'react';
import { AbsenceDecision } from '../absences/AbsenceDecision.tsx';
import { StatusBadge } from '../entries/EntryBadges.tsx';
import { Band, Inset } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { showToast } from '../ui/feedback.ts';
import { Page } from '../ui/Page.tsx';
import { PromptDialog } from '../ui/PromptDialog.tsx';
import { Text } from '../ui/Text.tsx';
import { useIsWide } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';
import { TimesheetView } from '../working-time/TimesheetView.tsx';
import { WeekPicker } from '../working-time/WeekPicker.tsx';
import { useActions } from '../workspace/actions.ts';
import { type ScreenProps, useGo } from '../workspace/navigation.ts';
import { Loaded, type Remote, useRemote, withQuery } from '../workspace/remote.tsx';
import { useToday, useWorkspace } from '../workspace/workspace.ts';

export function usePersonWeek(
  userId: string | undefined,
  monday: LocalDate | undefined,
): Remote<Timesheet> {
  return useRemote(userId && monday ? withQuery(`/weeks/${monday}`, { userId }) : null);
}

/** Someone's week as a page of its own. In Approvals on a wide screen it stands beside the list instead. */
export function PersonWeekScreen({ route }: ScreenProps<'PersonWeek'>): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const today = useToday();
  const isWide = useIsWide();
  const monday = mondayOf(route.params?.week ?? today);
  const week = usePersonWeek(route.params?.userId, monday);
  const sheet = week.data;
  const hasDecisions = sheet && sheet.entries.length > 0 && sheet.status !== 'approved';
  return (
    <Page
      title={sheet?.displayName ?? t('timesheet.title')}
      aside={sheet && sheet.entries.length > 0 && <StatusBadge status={sheet.status} />}
      onBack={go.back}
      footer={hasDecisions && <WeekDecisions timesheet={sheet} onDecided={go.back} />}
      reachesBottom
    >
      <WeekPicker monday={monday} onChange={(other) => go.setParams({ week: other })} />
      <Loaded from={week}>
        {(timesheet) => <PersonWeek timesheet={timesheet} layout={isWide ? 'table' : 'list'} />}
      </Loaded>
    </Page>
  );
}

export function PersonWeek({
  timesheet,
  layout,
}: {
  timesheet: Timesheet;
  layout: 'list' | 'table';
}): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const { userId, monday, absences } = timesheet;
  return (
    <>
      <TimesheetView timesheet={timesheet} layout={layout} />
      {absences.length > 0 && (
        <Band title={t('absences.title')}>
          {absences.map((absence) => (
            <AbsenceDecision key={absence.id} absence={absence} />
          ))}
        </Band>
      )}
      <Inset>
        <Button
          icon="absence"
          label={t('absences.add')}
          onPress={() => go.to('NewAbsence', { userId, date: monday })}
        />
      </Inset>
    </>
  );
}

/** Each decision names the version that is on the screen, so a week that has changed since is refused. */
export function WeekDecisions({
  timesheet,
  onDecided,
}: {
  timesheet: Timesheet;
  onDecided: () => void;
}): ReactNode {
  const { t } = useWords();
  const { send } = useActions();
  const { user } = useWorkspace();
  const grow = !useIsWide();
  const [isRejecting, setRejecting] = useState(false);
  const { userId, monday, version, status } = timesheet;
  if (isUnsubmitted(summaryOf(timesheet))) {
    return (
      <Button
        grow={grow}
        icon="send"
        label={t(userId === user.id ? 'timesheet.submit' : 'timesheet.submitFor')}
        onPress={() => send(`POST /weeks/${monday}/submit`, { userId })}
      />
    );
  }
  if (status !== 'submitted') return null;
  if (checkOversight(user, userId))
    return (
      <Text size="small" colour="muted">
        {t('refusal.own_record')}
      </Text>
    );

  const decide = async (decision: 'approve' | 'reject', comment?: string): Promise<void> => {
    await send(`POST /weeks/${monday}/${decision}`, { userId, version, comment });
    showToast(
      decision === 'approve' ? t('approvals.approved', { count: 1 }) : t('approvals.rejected'),
    );
    onDecided();
  };
  return (
    <>
      <Button grow={grow} label={t('approvals.reject')} onPress={() => setRejecting(true)} />
      <Button
        grow={grow}
        kind="primary"
        icon="check"
        label={t('approvals.approve')}
        onPress={() => decide('approve')}
      />
      {isRejecting && (
        <PromptDialog
          multiline
          title={t('approvals.rejectTitle')}
          name="comment"
          label={t('approvals.comment')}
          submit={t('approvals.reject')}
          onSubmit={(comment) => decide('reject', comment)}
          onClose={() => setRejecting(false)}
        />
      )}
    </>
  );
}
