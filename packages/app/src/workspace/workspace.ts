import {
  type Calendar,
  type Instant,
  type LocalDate,
  MINUTE_MS,
  type Snapshot,
} from '@worktime/domain';
import { createContext, use, useEffect, useState } from 'react';
import { device } from '../platform/device.ts';
import { onWake } from '../platform/wake';
import type { SyncEngine, SyncState } from '../sync/engine.ts';

/** What every screen of a signed-in user works with. It needs no network. */
export interface Workspace extends Snapshot {
  engine: SyncEngine;
  sync: SyncState;
  calendar: Calendar;
  isManager: boolean;
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('This screen needs a signed-in user');
  return workspace;
}

/** Redraws its caller as the clock passes each full step. */
export function useNow(stepMs = MINUTE_MS): Instant {
  const [now, setNow] = useState(() => device.now());
  useEffect(() => {
    let cancel: () => void;
    const tick = (): void => {
      const time = device.now();
      setNow(time);
      cancel = device.after(stepMs - (Date.parse(time) % stepMs), tick);
    };
    tick();
    // A sleeping phone runs no timers.
    const stopWaking = onWake(() => setNow(device.now()));
    return () => {
      cancel();
      stopWaking();
    };
  }, [stepMs]);
  return now;
}

export function useToday(): LocalDate {
  return useWorkspace().calendar.dateOf(useNow());
}
