import type { Entry } from './entry.ts';

const marks = ['noLocation', 'wrongClock', 'addedAfterApproval', 'corrected'] as const;

/** Something about an entry that its reader should know. A flag changes no figure. */
export type Flag = (typeof marks)[number] | 'conflict';

export function flagsOf(entry: Entry): Flag[] {
  const flags: Flag[] = marks.filter((mark) => entry[mark]);
  return entry.lostEdits.length > 0 ? [...flags, 'conflict'] : flags;
}
