import type { LocalDate } from '../time/date.ts';
import type { Instant } from '../time/instant.ts';

/** Something that a person should hear of. `by` is the name of whoever caused it. */
export type News =
  | { kind: 'week_approved'; monday: LocalDate; by: string }
  | { kind: 'week_rejected'; monday: LocalDate; by: string; comment: string }
  | { kind: 'entry_corrected'; entryId: string; date: LocalDate; by: string; reason: string }
  | { kind: 'entry_removed'; entryId: string; date: LocalDate; by: string; reason: string }
  | { kind: 'edit_lost'; entryId: string; date: LocalDate; by: string }
  | { kind: 'absence_approved' | 'absence_rejected'; from: LocalDate; to: LocalDate; by: string }
  | { kind: 'timer_running'; entryId: string; start: Instant };

/** News and its receiver, as an action hands it to the server. */
export interface Notice {
  userId: string;
  news: News;
}

export interface Notification {
  id: string;
  news: News;
  createdAt: Instant;
  readAt: Instant | null;
}

/** The screen of the app that the news is about. */
export function pathOfNews(news: News): string {
  if ('monday' in news) return `/timesheet?week=${news.monday}`;
  if (news.kind === 'timer_running') return '/';
  return 'entryId' in news ? `/entries/${news.entryId}` : '/absences';
}
