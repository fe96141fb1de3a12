import type { EntryStatus, HeldReason } from '@worktime/domain';
import type { Message } from '../messages.ts';

export const status = {
  running: ['Running', 'Käynnissä'],
  draft: ['Draft', 'Luonnos'],
  submitted: ['Submitted', 'Lähetetty'],
  approved: ['Approved', 'Hyväksytty'],
  rejected: ['Returned', 'Palautettu'],
  held: ['Needs attention', 'Tarkistettava'],
} as const satisfies Record<EntryStatus | 'held', Message>;

export const flag = {
  noLocation: ['No location', 'Ei sijaintia'],
  wrongClock: ['Device clock was wrong', 'Laitteen kello oli väärässä'],
  addedAfterApproval: ['Added after approval', 'Lisätty hyväksynnän jälkeen'],
  corrected: ['Corrected', 'Korjattu'],
  conflict: ['Conflicting edit', 'Ristiriitainen muutos'],
} as const;

export const held = {
  overlap: ['It overlaps another entry.', 'Kirjaus menee päällekkäin toisen kanssa.'],
  second_timer: [
    'It was started while another timer was running.',
    'Leimaus alkoi, kun toinen oli jo käynnissä.',
  ],
  not_after_start: [
    'It ended in the minute it started, or before.',
    'Kirjaus päättyi samalla minuutilla kuin alkoi tai sitä ennen.',
  ],
  too_long: ['The timer ran for over 24 hours.', 'Leimaus oli käynnissä yli 24 tuntia.'],
  forgotten: ['The clock-out seems to have been forgotten.', 'Ulosleimaus näyttää unohtuneen.'],
  open_break: ['A break was still on at clock-out.', 'Tauko oli vielä kesken ulos leimattaessa.'],
  break_misplaced: ['A break lies outside the entry.', 'Tauko on kirjauksen ulkopuolella.'],
  break_too_long: ['The breaks fill the whole entry.', 'Tauot täyttävät koko kirjauksen.'],
  after_leaving: [
    'It arrived after the person was deactivated.',
    'Kirjaus saapui, kun henkilö oli jo poistettu käytöstä.',
  ],
} as const satisfies Record<HeldReason, Message>;

export const entry = {
  title: ['Entry', 'Kirjaus'],
  newTitle: ['New entry', 'Uusi kirjaus'],
  add: ['Add entry', 'Lisää kirjaus'],
  addOn: ['Add entry on {{day}}', 'Lisää kirjaus päivälle {{day}}'],
  date: ['Date', 'Päivä'],
  start: ['Start', 'Alku'],
  end: ['End', 'Loppu'],
  times: ['Time', 'Aika'],
  stillRunning: ['Leave empty to keep the timer running.', 'Jätä tyhjäksi, jos työ jatkuu.'],
  endsNextDay: ['Ends the next day, {{day}}.', 'Päättyy seuraavana päivänä, {{day}}'],
  skippedTime: [
    'This time does not exist: the clocks go forward that night.',
    'Tätä kellonaikaa ei ole: kelloja siirretään sinä yönä eteenpäin.',
  ],
  repeatedTime: [
    '{{time}} comes twice that night, as the clocks go back. Which do you mean?',
    'Kello on sinä yönä kahdesti {{time}}, koska kelloja siirretään taaksepäin. Kumpaa tarkoitat?',
  ],
  summerTime: ['The first (summer time)', 'Ensimmäistä (kesäaika)'],
  winterTime: ['The second (winter time)', 'Toista (talviaika)'],
  breakMinutes: ['Break (min)', 'Tauko (min)'],
  otherBreakMinutes: ['Other breaks (min)', 'Muut tauot (min)'],
  breakStart: ['Break start', 'Tauon alku'],
  breakEnd: ['Break end', 'Tauon loppu'],
  addBreak: ['Break times', 'Tauon ajat'],
  removeBreak: ['Remove the break', 'Poista tauko'],
  breaks: ['Breaks', 'Tauot'],
  breakLength: ['{{minutes}}\u00A0min break', 'tauko {{minutes}}\u00A0min'],
  workType: ['Work type', 'Työlaji'],
  customerId: ['Customer', 'Asiakas'],
  note: ['Note', 'Lisätieto'],
  emergency: ['Emergency work', 'Hätätyö'],
  emergencyHint: [
    'Listed separately in the working-time record.',
    'Eritellään työaikakirjanpidossa.',
  ],
  reason: ['Reason for the correction', 'Korjauksen perustelu'],
  reasonHint: [
    'The employee sees it, and the original values are kept.',
    'Työntekijä näkee perustelun, ja alkuperäiset tiedot säilyvät.',
  ],
  correct: ['Correct', 'Korjaa'],
  readOnly: {
    submitted: [
      'This entry waits for approval and is read-only.',
      'Kirjaus odottaa hyväksyntää, eikä sitä voi muokata.',
    ],
    approved: [
      'This entry is approved and read-only.',
      'Kirjaus on hyväksytty, eikä sitä voi muokata.',
    ],
  },
  removeQuestion: ['Remove this entry?', 'Poistetaanko kirjaus?'],
  removeText: ['{{times}} will not count as working time.', '{{times}} ei enää kerrytä työaikaa.'],
  saved: ['Entry saved', 'Kirjaus tallennettu'],
  removed: ['Entry removed', 'Kirjaus poistettu'],
} as const;

export const history = {
  title: ['History', 'Historia'],
  offline: ['The history shows when you are online.', 'Historia näkyy, kun yhteys toimii.'],
  reason: ['Reason: {{reason}}', 'Perustelu: {{reason}}'],
  lost: ['Not applied: {{values}}', 'Ei tullut voimaan: {{values}}'],
  yoursLost: [
    'Your change of {{at}} did not take effect.',
    'Muutoksesi ({{at}}) ei jäänyt voimaan.',
  ],
  othersLost: [
    'Someone else’s change of {{at}} did not take effect.',
    'Toisen käyttäjän muutos ({{at}}) ei jäänyt voimaan.',
  ],
  standing: ['In force: {{values}}', 'Voimassa: {{values}}'],
  position: {
    in: ['Position at clock-in', 'Sijainti sisään leimattaessa'],
    out: ['Position at clock-out', 'Sijainti ulos leimattaessa'],
  },
  released: ['Counted again', 'Palasi laskentaan'],
} as const;

/** What each action is called in an entry's history and in the sync queue. */
export const action = {
  entry: {
    clockIn: ['Clock-in', 'Sisäänleimaus'],
    clockOut: ['Clock-out', 'Ulosleimaus'],
    startBreak: ['Start of a break', 'Tauon alku'],
    endBreak: ['End of a break', 'Tauon loppu'],
    locate: ['Position of a punch', 'Leimauksen sijainti'],
    create: ['Entry added', 'Kirjauksen lisäys'],
    update: ['Entry changed', 'Kirjauksen muutos'],
    remove: ['Entry removed', 'Kirjauksen poisto'],
  },
  week: {
    submit: ['Week submitted', 'Viikon lähetys'],
    approve: ['Week approved', 'Viikon hyväksyntä'],
    reject: ['Week returned', 'Viikon palautus'],
  },
  absence: {
    request: ['Absence requested', 'Poissaolon ilmoitus'],
    withdraw: ['Absence withdrawn', 'Poissaolon peruutus'],
  },
  profile: { update: ['Profile changed', 'Omien tietojen muutos'] },
} as const;

export const attention = {
  title: ['Needs attention', 'Tarkistettavaa'],
  notCounted: [
    'It is in no total until it is settled.',
    'Se ei ole mukana summissa ennen kuin se on selvitetty.',
  ],
  dayEnded: ['When did the work end?', 'Milloin työ päättyi?'],
  breakEnded: ['When did the break end?', 'Milloin tauko päättyi?'],
  didNotReturn: ['Work ended at {{time}}', 'Työ päättyi klo {{time}}'],
  stillWorking: ['It ends now', 'Päättyy nyt'],
  fixTimes: ['Fix the times', 'Korjaa ajat'],
  accept: ['Accept as it is', 'Hyväksy sellaisenaan'],
  discard: ['Discard', 'Hylkää'],
  reason: ['Settled an entry that needed attention', 'Tarkistettava kirjaus selvitetty'],
} as const;
