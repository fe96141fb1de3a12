import type { News } from '@worktime/domain';
import type { Message } from '../messages.ts';

export const news = {
  week_approved: {
    title: ['Week {{week}} is approved', 'Viikko {{week}} on hyväksytty'],
    body: [
      '{{by}} approved your hours for {{period}}.',
      '{{by}} hyväksyi tuntisi ajalta {{period}}.',
    ],
  },
  week_rejected: {
    title: ['Week {{week}} was returned to you', 'Viikko {{week}} palautettiin korjattavaksi'],
    body: [
      '{{by}} returned your hours for {{period}}: {{comment}}',
      '{{by}} palautti tuntisi ajalta {{period}}: {{comment}}',
    ],
  },
  entry_corrected: {
    title: ['Your hours were corrected', 'Tuntejasi korjattiin'],
    body: [
      '{{by}} corrected your hours of {{date}}: {{reason}}',
      '{{by}} korjasi päivän {{date}} tuntejasi: {{reason}}',
    ],
  },
  entry_removed: {
    title: ['An entry of yours was removed', 'Kirjauksesi poistettiin'],
    body: [
      '{{by}} removed your entry of {{date}}: {{reason}}',
      '{{by}} poisti päivän {{date}} kirjauksesi: {{reason}}',
    ],
  },
  edit_lost: {
    title: ['Your change was replaced', 'Muutoksesi korvattiin'],
    body: [
      '{{by}} changed the entry of {{date}} after you did. Your values are kept in its history.',
      '{{by}} muutti päivän {{date}} kirjausta sinun jälkeesi. Antamasi tiedot näkyvät sen historiassa.',
    ],
  },
  absence_approved: {
    title: ['Your absence is approved', 'Poissaolosi on hyväksytty'],
    body: [
      '{{by}} approved your absence of {{period}}.',
      '{{by}} hyväksyi poissaolosi {{period}}.',
    ],
  },
  absence_rejected: {
    title: ['Your absence was rejected', 'Poissaolosi hylättiin'],
    body: ['{{by}} rejected your absence of {{period}}.', '{{by}} hylkäsi poissaolosi {{period}}.'],
  },
  timer_running: {
    title: ['Did you forget to clock out?', 'Unohditko leimata ulos?'],
    body: [
      'Your timer has been running since {{start}}.',
      'Leimauksesi on yhä käynnissä. Se alkoi {{start}}.',
    ],
  },
} as const satisfies Record<News['kind'], Record<'title' | 'body', Message>>;

export const notifications = {
  title: ['Notifications', 'Ilmoitukset'],
  unread: ['New', 'Uusi'],
  emptyTitle: ['No notifications yet', 'Ei vielä ilmoituksia'],
  emptyText: [
    'Submit a week or request an absence, and the decision will show here.',
    'Kun lähetät viikon tai ilmoitat poissaolon, päätös näkyy täällä.',
  ],
} as const;
