import {
  checkSubmittable,
  isWithin,
  mondayOf,
  orThrow,
  weekNumberOf,
  weekOf,
} from '@worktime/domain';
import { type ReactNode, useEffect } from 'react';
import { StatusBadge } from '../entries/EntryBadges.tsx';
import { PendingBadge } from '../sync-status/SyncStatus.tsx';
import { Band, Inset } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { confirm } from '../ui/confirm.tsx';
import { showToast } from '../ui/feedback.ts';
import { Row, Stack } from '../ui/Layout.tsx';
import { Page } from '../ui/Page.tsx';
import { Empty, Failed, Loading } from '../ui/States.tsx';
import { useIsWide } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';
import { useActions } from '../workspace/actions.ts';
import { type ScreenProps, useGo } from '../workspace/navigation.ts';
import { useToday, useWorkspace } from '../workspace/workspace.ts';
import { TimesheetView } from './TimesheetView.tsx';
import { useOwnTimesheet } from './useOwnTimesheet.ts';
import { WeekPicker } from './WeekPicker.tsx';

export function TimesheetScreen({ route }: ScreenProps<'Timesheet'>): ReactNode {
  const { t, format } = useWords();
  const go = useGo();
  const isWide = useIsWide();
  const today = useToday();
  const { engine, sync, from, olderWeek } = useWorkspace();
  const { enqueue } = useActions();
  const monday = mondayOf(route.params?.week ?? today);
  const timesheet = useOwnTimesheet(monday);
  const isOnDevice = monday >= from || monday === olderWeek;
  useEffect(() => {
    if (monday < from) void engine.reachBackTo(monday);
  }, [engine, monday, from]);

  const submit = async (): Promise<void> => {
    orThrow(checkSubmittable(timesheet.entries));
    const title = t('timesheet.submitQuestion', weekNumberOf(monday));
    const text = t('timesheet.submitText', { hours: format.hours(timesheet.minutes.worked) });
    if (!(await confirm({ title, text, yes: t('timesheet.submit') }))) return;
    await enqueue('week.submit', { monday });
    showToast(t('timesheet.submitted'));
  };
  const date = isWithin(today, weekOf(monday)) ? today : monday;
  const hasEntries = isOnDevice && timesheet.entries.length > 0;
  const isOpen = timesheet.status === 'draft' || timesheet.status === 'rejected';
  const submitButton = hasEntries && isOpen && (
    <Button
      kind="primary"
      icon="send"
      grow={!isWide}
      label={t('timesheet.submit')}
      onPress={submit}
    />
  );
  const addButtons = (
    <>
      <Button
        icon="add"
        grow={!isWide}
        label={t('entry.add')}
        onPress={() => go.to('NewEntry', { date })}
      />
      <Button
        icon="absence"
        grow={!isWide}
        label={t('absences.add')}
        onPress={() => go.to('NewAbsence', { date })}
      />
    </>
  );
  const picker = <WeekPicker monday={monday} onChange={(week) => go.setParams({ week })} />;

  return (
    <Page
      title={t('timesheet.title')}
      aside={
        <>
          <PendingBadge />
          {hasEntries && <StatusBadge status={timesheet.status} />}
        </>
      }
      footer={!isWide && submitButton}
    >
      {isWide ? (
        <Row gap="s" wrap>
          {picker}
          <Stack grow />
          {addButtons}
          {submitButton}
        </Row>
      ) : (
        picker
      )}
      {!isOnDevice &&
        (sync.failure ? (
          <Failed text={t('timesheet.olderOffline')} onRetry={() => engine.sync()} />
        ) : (
          <Loading />
        ))}
      {isOnDevice &&
      !hasEntries &&
      timesheet.absences.length === 0 &&
      timesheet.minutes.worked === 0 ? (
        <Band>
          <Empty
            icon="calendar"
            title={t('timesheet.emptyTitle')}
            text={t('timesheet.emptyText')}
          />
        </Band>
      ) : (
        isOnDevice && <TimesheetView timesheet={timesheet} layout={isWide ? 'table' : 'list'} />
      )}
      {!isWide && (
        <Inset>
          <Row gap="s" wrap>
            {addButtons}
          </Row>
        </Inset>
      )}
    </Page>
  );
}
