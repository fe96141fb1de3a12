export const home = {
  title: ['Home', 'Etusivu'],
  clockIn: ['Clock in', 'Leimaa sisään'],
  clockOut: ['Clock out', 'Leimaa ulos'],
  startBreak: ['Start break', 'Aloita tauko'],
  endBreak: ['End break', 'Lopeta tauko'],
  switchJob: ['Switch job', 'Vaihda työtä'],
  switchTo: ['Switch now', 'Vaihda nyt'],
  switchHint: [
    'The running entry ends now, and a new one starts.',
    'Käynnissä oleva kirjaus päättyy nyt, ja uusi alkaa.',
  ],
  recentJobs: ['Recent jobs', 'Viimeksi tehdyt'],
  otherJob: ['Another job', 'Muu työ'],
  noJob: ['No work type or customer', 'Ei työlajia eikä asiakasta'],
  off: ['Not clocked in', 'Et ole leimannut sisään'],
  workingSince: ['At work since {{time}}', 'Töissä klo {{time}} alkaen'],
  breakSince: ['On a break since {{time}}', 'Tauolla klo {{time}} alkaen'],
  today: ['Today', 'Tänään'],
  thisWeek: ['This week', 'Tämä viikko'],
  nothingToday: [
    'No entries today. Clock in when you start.',
    'Tänään ei ole kirjauksia. Leimaa sisään, kun aloitat.',
  ],
  locationNotice: [
    'Your position is recorded at each clock-in and clock-out: {{purpose}}',
    'Sijaintisi tallennetaan sisään ja ulos leimattaessa: {{purpose}}',
  ],
  weekReturned: [
    'Week {{week}} was returned to you.',
    'Viikko {{week}} palautettiin korjattavaksi.',
  ],
  weekUnsent: ['Week {{week}} has not been submitted.', 'Viikko {{week}} on lähettämättä.'],
  openWeek: ['Open the week', 'Avaa viikko'],
  steps: {
    title: ['Get started', 'Näin pääset alkuun'],
    invite: ['Invite your first employee', 'Kutsu ensimmäinen työntekijä'],
    customer: ['Add a customer', 'Lisää asiakas'],
    punch: ['Try clocking in', 'Kokeile leimausta'],
    done: ['Done', 'Tehty'],
  },
} as const;

export const timesheet = {
  title: ['Timesheet', 'Tuntilista'],
  week: ['Week {{week}}', 'Viikko {{week}}'],
  previous: ['Previous week', 'Edellinen viikko'],
  next: ['Next week', 'Seuraava viikko'],
  choose: ['Choose a week', 'Valitse viikko'],
  ofContract: ['Contract {{hours}}', 'Sopimus {{hours}}'],
  awayHours: ['away {{hours}}', 'poissa {{hours}}'],
  chart: ['Hours by day', 'Tunnit päivittäin'],
  clocksChange: [
    'The clocks change: hours are real elapsed time',
    'Kelloja siirretään: tunnit ovat todellista kulunutta aikaa',
  ],
  fromYesterday: [
    '{{hours}} from an entry begun the day before',
    '{{hours}} edellisenä päivänä alkaneesta kirjauksesta',
  ],
  emptyTitle: ['No hours this week', 'Viikolla ei ole tunteja'],
  emptyText: [
    'Clock in on Home, or add an entry by hand.',
    'Leimaa sisään etusivulla tai lisää kirjaus käsin.',
  ],
  submit: ['Submit week', 'Lähetä viikko'],
  submitFor: ['Submit on their behalf', 'Lähetä hänen puolestaan'],
  submitQuestion: ['Submit week {{week}}?', 'Lähetetäänkö viikko {{week}}?'],
  submitText: [
    '{{hours}} go for approval. After that only a manager can change them.',
    '{{hours}} lähtee hyväksyttäväksi. Sen jälkeen vain esihenkilö voi muuttaa tunteja.',
  ],
  submitted: ['Week submitted', 'Viikko lähetetty'],
  approvedBy: ['Approved by {{name}} on {{at}}.', 'Hyväksyjä {{name}}, {{at}}.'],
  returnedBy: ['Returned by {{name}}: {{comment}}', '{{name}} palautti viikon: {{comment}}'],
  changedSince: [
    'Changed since approval: {{before}} then, {{now}} now.',
    'Muuttunut hyväksynnän jälkeen: silloin {{before}}, nyt {{now}}.',
  ],
  olderOffline: [
    'This week is too old to be kept on the device. It opens when you are online.',
    'Näin vanhaa viikkoa ei säilytetä laitteella. Se aukeaa, kun yhteys toimii.',
  ],
} as const;
