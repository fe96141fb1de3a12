export const role = {
  employee: ['Employee', 'Työntekijä'],
  manager: ['Manager', 'Esihenkilö'],
  owner: ['Owner', 'Omistaja'],
} as const;

export const tier = {
  title: ['Tier', 'Versio'],
  inUse: ['The organisation’s tier', 'Yrityksen versio'],
  change: ['Change tier', 'Vaihda versiota'],
  simple: ['Simple', 'Kevyt'],
  full: ['Full', 'Laaja'],
  simpleText: [
    'Free. Working-time records for the owner and two others.',
    'Maksuton. Työaikakirjanpito omistajalle ja kahdelle muulle.',
  ],
  fullText: ['For a team of any size.', 'Kaikenkokoisille tiimeille.'],
  downgradeRefused: [
    'The simple tier has room for two people besides the owner, and you have {{seats}} with open invites included. Deactivate people or revoke invites in Team first.',
    'Kevyeen versioon mahtuu omistajan lisäksi kaksi henkilöä, ja teitä on avoimet kutsut mukaan lukien {{seats}}. Poista ensin henkilöitä käytöstä tai peru kutsuja Tiimi-sivulla.',
  ],
} as const;

export const team = {
  title: ['Team', 'Tiimi'],
  seats: [
    '{{taken}} of {{seats}} seats of the simple tier are in use.',
    'Kevyen version paikoista on käytössä {{taken}}/{{seats}}.',
  ],
  people: ['People', 'Henkilöt'],
  former: ['Deactivated', 'Poistettu käytöstä'],
  invites: ['Open invites', 'Avoimet kutsut'],
  invite: ['Invite', 'Kutsu'],
  inviteTitle: ['Invite a person', 'Kutsu henkilö'],
  sendInvite: ['Send invite', 'Lähetä kutsu'],
  inviteMailed: [
    'The invite was mailed to {{email}}. You can also pass on the link or the code yourself.',
    'Kutsu lähetettiin osoitteeseen {{email}}. Voit myös välittää linkin tai koodin itse.',
  ],
  inviteNotMailed: [
    'Mail is not set up on this server, so pass on the link or the code yourself.',
    'Tällä palvelimella ei ole sähköpostia käytössä, joten välitä linkki tai koodi itse.',
  ],
  validUntil: ['Valid until {{date}}', 'Voimassa {{date}} asti'],
  copyLink: ['Copy link', 'Kopioi linkki'],
  copyCode: ['Copy code', 'Kopioi koodi'],
  copied: ['Copied', 'Kopioitu'],
  revoke: ['Revoke', 'Peru kutsu'],
  revokeQuestion: ['Revoke the invite of {{email}}?', 'Perutaanko kutsu osoitteelle {{email}}?'],
  emptyTitle: ['No employees yet', 'Ei vielä työntekijöitä'],
  emptyText: [
    'Invite the first one by e-mail, or hand them the link.',
    'Kutsu ensimmäinen sähköpostilla tai anna hänelle linkki.',
  ],
  name: ['Name', 'Nimi'],
  role: ['Role', 'Rooli'],
  roleHint: [
    'A manager sees everyone’s hours and wages, and approves them.',
    'Esihenkilö näkee kaikkien tunnit ja palkat ja hyväksyy tunnit.',
  ],
  wage: ['Hourly wage', 'Tuntipalkka'],
  wageField: ['Hourly wage (€)', 'Tuntipalkka (€)'],
  contract: ['Contract hours', 'Sopimustunnit'],
  weeklyHours: ['Hours a week', 'Tuntia viikossa'],
  dailyHours: ['Hours a day, if agreed', 'Päivässä, jos sovittu'],
  perWeek: ['{{hours}} a week', '{{hours}} viikossa'],
  perDay: ['{{hours}} a day', '{{hours}} päivässä'],
  validFrom: ['Valid from', 'Voimassa alkaen'],
  validFromHint: [
    'Earlier days keep their earlier value. The first value also covers all earlier work.',
    'Aiempien päivien arvo ei muutu. Ensimmäinen arvo koskee myös kaikkea aiempaa työtä.',
  ],
  keepsDefault: [
    'Before that day the contract was {{hours}} a week',
    'Sitä ennen sopimus oli {{hours}} viikossa',
  ],
  from: ['from {{date}}', '{{date}} alkaen'],
  removeTerms: ['Remove {{terms}}', 'Poista {{terms}}'],
  removeTermsQuestion: ['Remove {{terms}}?', 'Poistetaanko {{terms}}?'],
  removeTermsText: [
    'Those days are then counted by the value before it.',
    'Nuo päivät lasketaan sen jälkeen edellisen arvon mukaan.',
  ],
  openTimesheet: ['Open timesheet', 'Avaa tuntilista'],
  deactivate: ['Deactivate', 'Poista käytöstä'],
  deactivateQuestion: ['Deactivate {{name}}?', 'Poistetaanko {{name}} käytöstä?'],
  deactivateText: [
    'They can no longer sign in. Their hours stay in the record, and their seat is freed.',
    'Hän ei voi enää kirjautua. Tunnit säilyvät kirjanpidossa, ja paikka vapautuu.',
  ],
  reactivate: ['Reactivate', 'Ota takaisin käyttöön'],
} as const;

export const customers = {
  title: ['Customers', 'Asiakkaat'],
  one: ['Customer', 'Asiakas'],
  add: ['Add customer', 'Lisää asiakas'],
  rate: ['Hourly rate', 'Tuntihinta'],
  rateField: ['Hourly rate (€, no VAT)', 'Tuntihinta (€, alv 0 %)'],
  emptyTitle: ['No customers yet', 'Ei vielä asiakkaita'],
  emptyText: [
    'Add one, and people can choose it when they clock in.',
    'Lisää asiakas, niin sen voi valita leimatessa.',
  ],
} as const;

export const settings = {
  title: ['Settings', 'Asetukset'],
  profile: ['Your profile', 'Omat tiedot'],
  language: ['Language', 'Kieli'],
  organisation: ['Organisation', 'Yritys'],
  location: ['Location', 'Sijainti'],
  requireLocation: [
    'Record a position at clock-in and clock-out',
    'Tallenna sijainti sisään ja ulos leimattaessa',
  ],
  requireLocationHint: [
    'Use this only where the work needs it, and tell your staff first. Positions are deleted after 90 days.',
    'Käytä vain, jos työ sitä edellyttää, ja kerro asiasta ensin henkilöstölle. Sijainnit poistetaan 90 päivän kuluttua.',
  ],
  locationPurpose: ['Purpose, shown to staff', 'Käyttötarkoitus, joka näytetään henkilöstölle'],
  workTypes: ['Work types', 'Työlajit'],
  addWorkType: ['Add work type', 'Lisää työlaji'],
  workTypeHint: [
    'Earlier entries keep the name that they were made with.',
    'Aiemmissa kirjauksissa säilyy nimi, jolla ne tehtiin.',
  ],
} as const;
