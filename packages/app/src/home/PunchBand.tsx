import {
  currentTimer,
  type Entry,
  MINUTE_MS,
  toInstant,
  minutesBetween,
  openBreak,
  workedSoFar,
} from '@worktime/domain';
import { type ReactNode, useState } from 'react';
import {
  customerOptions,
  describeJob,
  type Job,
  recentJobs,
  workTypeOptions,
} from '../entries/job.ts';
import { device } from '../platform/device.ts';
import { useBand } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { Row, Stack } from '../ui/Layout.tsx';
import { Select } from '../ui/Select.tsx';
import { Text } from '../ui/Text.tsx';
import { useIsWide } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';
import { useNow, useWorkspace } from '../workspace/workspace.ts';
import { usePunch } from './usePunch.ts';

/** A second tap this soon is the same tap bouncing, and would undo the first. */
const BOUNCE_MS = 350;

/** The timer and the big button. Its colour tells the state from across a room. */
export function PunchBand(): ReactNode {
  const { t, format } = useWords();
  const workspace = useWorkspace();
  const punch = usePunch();
  const timer = currentTimer(workspace.entries, useNow());
  const pause = timer && openBreak(timer);
  const [choice, setChoice] = useState<Job>();
  const job = choice ?? recentJobs(workspace)[0] ?? { workType: null, customerId: null };
  const band = useBand(pause ? 'amber' : timer ? 'berry' : 'night');
  const [lastTap, setLastTap] = useState(0);
  const steadily = (act: () => Promise<void>) => async (): Promise<void> => {
    const tap = Date.parse(device.now());
    if (Math.abs(tap - lastTap) < BOUNCE_MS) return;
    setLastTap(tap);
    await act();
    setChoice(undefined);
  };

  const state = timer
    ? t(pause ? 'home.breakSince' : 'home.workingSince', {
        time: format.time((pause ?? timer).start),
      })
    : t('home.off');
  return (
    <Stack gap="l" pad={useIsWide() ? 'xl' : 'l'} style={band}>
      <Stack gap="xs">
        <Text size="strong" colour="onDeep" aria-live="polite">
          {state}
        </Text>
        <Stopwatch timer={timer} lateByMs={lastTap % MINUTE_MS} />
      </Stack>
      {timer ? (
        <Stack style={{ minHeight: 56, justifyContent: 'center' }}>
          <Text size="heading" colour="white">
            {describeJob(timer, workspace) || t('home.noJob')}
          </Text>
        </Stack>
      ) : (
        <Row gap="s">
          <Select
            deep
            grow
            label={t('entry.workType')}
            none={t('common.none')}
            options={workTypeOptions(workspace)}
            value={job.workType}
            onChange={(workType) => setChoice({ ...job, workType })}
          />
          {workspace.customers.length > 0 && (
            <Select
              deep
              grow
              label={t('entry.customerId')}
              none={t('common.none')}
              options={customerOptions(workspace)}
              value={job.customerId}
              onChange={(customerId) => setChoice({ ...job, customerId })}
            />
          )}
        </Row>
      )}
      <Stack gap="s">
        {!timer && (
          <Button
            huge
            kind="primary"
            icon="play"
            label={t('home.clockIn')}
            onPress={steadily(() => punch.start(job))}
          />
        )}
        {timer && !pause && (
          <Button
            huge
            kind="bright"
            icon="stop"
            label={t('home.clockOut')}
            onPress={steadily(() => punch.stop(timer))}
          />
        )}
        {timer && !pause && (
          <Button
            kind="deep"
            icon="pause"
            label={t('home.startBreak')}
            onPress={steadily(() => punch.startBreak(timer))}
          />
        )}
        {timer && pause && (
          <Button
            huge
            kind="bright"
            icon="play"
            label={t('home.endBreak')}
            onPress={steadily(() => punch.endBreak(timer))}
          />
        )}
        {timer && pause && (
          <Button
            kind="deep"
            icon="stop"
            label={t('home.clockOut')}
            onPress={steadily(() => punch.stop(timer))}
          />
        )}
      </Stack>
    </Stack>
  );
}

/**
 * The only part that redraws every second. A punch drops its seconds, so `lateByMs` puts them back:
 * the display then starts from zero at the tap.
 */
function Stopwatch({ timer, lateByMs }: { timer: Entry | undefined; lateByMs: number }): ReactNode {
  const { format } = useWords();
  const now = useNow(timer ? 1000 : MINUTE_MS);
  const pause = timer && openBreak(timer);
  const shown = toInstant(
    Math.max(Date.parse(now) - lateByMs, Date.parse((pause ?? timer)?.start ?? now)),
  );
  const minutes = timer && (pause ? minutesBetween(pause.start, shown) : workedSoFar(timer, shown));
  return (
    <Text role={timer && 'timer'} size="timer" colour="white" maxFontSizeMultiplier={1.3}>
      {minutes === undefined ? format.time(now) : format.exactHours(minutes)}
      {timer && (
        <Text size="title" colour="onDeep">
          {shown.slice(16, 19)}
        </Text>
      )}
    </Text>
  );
}
