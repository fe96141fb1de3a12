import { DAY, fromMinute, type Instant, type PunchPosition, toMinute } from '@worktime/domain';
import { eq, lt } from 'drizzle-orm';
import type { Transaction } from '../platform/database/database.ts';
import type { Job } from '../platform/jobs.ts';
import { punchPositions } from './tables.ts';

const KEPT_DAYS = 90;

/** A punch keeps the first position that it gets. */
export async function savePosition(
  tx: Transaction,
  entryId: string,
  position: PunchPosition,
  now: Instant,
): Promise<void> {
  await tx
    .insert(punchPositions)
    .values({ ...position, entryId, storedAt: now })
    .onConflictDoNothing();
}

export async function positionsOf(tx: Transaction, entryId: string): Promise<PunchPosition[]> {
  const rows = await tx
    .select()
    .from(punchPositions)
    .where(eq(punchPositions.entryId, entryId))
    .orderBy(punchPositions.punch);
  return rows.map(({ punch, lat, lon, accuracyM }) => ({
    punch,
    lat,
    lon,
    accuracyM: accuracyM ?? undefined,
  }));
}

export const expirePositions: Job = {
  name: 'expire-positions',
  // Hourly, since a small firm's server may be switched off at night.
  schedule: '17 * * * *',
  async run(_data, { database, now }) {
    const cutOff = fromMinute(toMinute(now()) - KEPT_DAYS * DAY);
    await database.transaction('upkeep', (tx) =>
      tx.delete(punchPositions).where(lt(punchPositions.storedAt, cutOff)),
    );
  },
};
