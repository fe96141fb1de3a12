import { type News, weekNumberOf, weekOf } from '@worktime/domain';
import type { Words } from './words.ts';

/** A notification's words: the same in the app's list, in a push message and in mail. */
export function describeNews(news: News, { t, format }: Words): { title: string; body: string } {
  switch (news.kind) {
    case 'week_approved':
    case 'week_rejected': {
      const { week } = weekNumberOf(news.monday);
      const facts = { comment: '', ...news, period: format.period(weekOf(news.monday)) };
      return {
        title: t(`news.${news.kind}.title`, { week }),
        body: t(`news.${news.kind}.body`, facts),
      };
    }
    case 'entry_corrected':
    case 'entry_removed':
    case 'edit_lost': {
      const facts = { reason: '', ...news, date: format.date(news.date) };
      return { title: t(`news.${news.kind}.title`), body: t(`news.${news.kind}.body`, facts) };
    }
    case 'absence_approved':
    case 'absence_rejected': {
      const facts = { by: news.by, period: format.period(news) };
      return { title: t(`news.${news.kind}.title`), body: t(`news.${news.kind}.body`, facts) };
    }
    case 'timer_running':
      return {
        title: t('news.timer_running.title'),
        body: t('news.timer_running.body', { start: format.moment(news.start) }),
      };
  }
}
