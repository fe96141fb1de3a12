import {
  currentTimer,
  type Entry,
  type Intent,
  isForgotten,
  minutesBetween,
  openBreak,
  type PunchPosition,
} from '@worktime/domain';
import { impactAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import type { Job } from '../entries/job.ts';
import { device } from '../platform/device.ts';
import { currentPosition } from '../platform/position.ts';
import { useWorkspace } from '../workspace/workspace.ts';

export interface Punch {
  /** Clocks in. A running timer ends at the same moment, which makes it a switch of job. */
  start: (job: Job) => Promise<void>;
  stop: (timer: Entry) => Promise<void>;
  startBreak: (timer: Entry) => Promise<void>;
  endBreak: (timer: Entry) => Promise<void>;
}

export function usePunch(): Punch {
  const { engine, entries, organisation } = useWorkspace();

  /** The punch is saved first. A position follows as its own action, if one comes. */
  const punch = async (
    intents: Intent[],
    located?: { id: string; punch: PunchPosition['punch'] },
  ): Promise<void> => {
    await engine.act(...intents);
    if (Platform.OS !== 'web') void impactAsync().catch(() => undefined);
    if (!organisation.requireLocation || !located) return;
    void currentPosition()
      .then(
        (position) =>
          position && engine.act({ type: 'entry.locate', data: { ...located, position } }),
      )
      .catch(() => undefined);
  };

  return {
    start(job) {
      const now = device.now();
      const timer = currentTimer(entries, now);
      // A switch in the timer's first minute corrects its job, and leaves no empty entry behind.
      if (timer && minutesBetween(timer.start, now) === 0)
        return punch([{ type: 'entry.update', data: { id: timer.id, ...job } }]);
      const id = device.newId();
      const closing = entries
        .filter((entry) => isForgotten(entry, now))
        .map((entry): Intent => ({
          type: 'entry.clockOut',
          data: { id: entry.id, forgotten: true },
        }));
      if (timer && openBreak(timer))
        closing.push({ type: 'entry.endBreak', data: { id: timer.id } });
      if (timer) closing.push({ type: 'entry.clockOut', data: { id: timer.id } });
      return punch([...closing, { type: 'entry.clockIn', data: { id, ...job } }], {
        id,
        punch: 'in',
      });
    },
    stop: ({ id }) => punch([{ type: 'entry.clockOut', data: { id } }], { id, punch: 'out' }),
    startBreak: ({ id }) => punch([{ type: 'entry.startBreak', data: { id } }]),
    endBreak: ({ id }) => punch([{ type: 'entry.endBreak', data: { id } }]),
  };
}
