import type { Device } from './device.ts';

/** `exclusively` for a device that runs one copy of the app. */
export function takingTurns(): Device['exclusively'] {
  const last = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const turn = (last.get(name) ?? Promise.resolve()).then(work);
    last.set(
      name,
      turn.catch(() => undefined),
    );
    return turn;
  };
}
