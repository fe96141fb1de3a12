import { FORGOTTEN_AFTER, fromMinute, toMinute } from '@worktime/domain';
import { and, eq, isNull, lte, notExists, sql } from 'drizzle-orm';
import { entries, isUnsettled } from '../entries/tables.ts';
import type { Job } from '../platform/jobs.ts';
import { notify } from './store.ts';
import { notifications } from './tables.ts';

/** Reaches people on the web by mail. A phone also schedules its own, which needs no signal. */
export const remindOfTimers: Job = {
  name: 'remind-of-timers',
  schedule: '*/5 * * * *',
  async run(_data, services) {
    const now = services.now();
    const timers = await services.database.transaction('upkeep', (tx) => {
      const reminders = tx
        .select({ id: notifications.id })
        .from(notifications)
        .where(
          and(
            eq(notifications.orgId, entries.orgId),
            eq(notifications.userId, entries.userId),
            sql`${notifications.news} @> jsonb_build_object('kind', 'timer_running', 'entryId', ${entries.id})`,
          ),
        );
      const overdue = lte(entries.start, fromMinute(toMinute(now) - FORGOTTEN_AFTER));
      return tx
        .select({
          orgId: entries.orgId,
          entryId: entries.id,
          userId: entries.userId,
          start: entries.start,
        })
        .from(entries)
        .where(and(isUnsettled, isNull(entries.end), overdue, notExists(reminders)));
    });
    for (const { orgId, userId, entryId, start } of timers) {
      await services.database.transaction({ orgId }, (tx) =>
        notify({ tx, services, now }, { userId, news: { kind: 'timer_running', entryId, start } }),
      );
    }
  },
};
