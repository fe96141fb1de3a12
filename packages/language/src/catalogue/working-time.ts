import type { Holiday, MinuteKind, PayKind } from '@worktime/domain';
import type { Message } from '../messages.ts';

export const hours = {
  worked: ['Worked', 'Tehdyt tunnit'],
  regular: ['Regular', 'Säännöllinen'],
  additional: ['Additional work', 'Lisätyö'],
  daily50: ['Daily overtime 50\u00A0%', 'Vrk-ylityö 50\u00A0%'],
  daily100: ['Daily overtime 100\u00A0%', 'Vrk-ylityö 100\u00A0%'],
  weekly50: ['Weekly overtime 50\u00A0%', 'Viikkoylityö 50\u00A0%'],
  plain: ['Not overtime', 'Muu työaika'],
  overtime: ['Overtime', 'Ylityö'],
  evening: ['Evening', 'Iltatyö'],
  night: ['Night', 'Yötyö'],
  sunday: ['Sunday', 'Sunnuntaityö'],
  emergency: ['Emergency work', 'Hätätyö'],
} as const satisfies Record<MinuteKind | 'plain' | 'overtime' | 'emergency', Message>;

export const warning = {
  break: [
    '{{day}}: over 6 hours of work with no 30-minute break',
    '{{day}}: yli 6 tuntia työtä ilman 30 minuutin taukoa',
  ],
  daily_rest: [
    '{{day}}: daily rest is under 11 hours',
    '{{day}}: vuorokausilepo jää alle 11 tunnin',
  ],
  weekly_rest: ['Weekly rest is under 35 hours', 'Viikkolepo jää alle 35 tunnin'],
} as const;

export const holiday = {
  newYear: ['New Year’s Day', 'Uudenvuodenpäivä'],
  epiphany: ['Epiphany', 'Loppiainen'],
  goodFriday: ['Good Friday', 'Pitkäperjantai'],
  easterSunday: ['Easter Sunday', 'Pääsiäispäivä'],
  easterMonday: ['Easter Monday', 'Toinen pääsiäispäivä'],
  mayDay: ['May Day', 'Vappu'],
  ascension: ['Ascension Day', 'Helatorstai'],
  pentecost: ['Pentecost', 'Helluntai'],
  midsummer: ['Midsummer Day', 'Juhannuspäivä'],
  allSaints: ['All Saints’ Day', 'Pyhäinpäivä'],
  independence: ['Independence Day', 'Itsenäisyyspäivä'],
  christmas: ['Christmas Day', 'Joulupäivä'],
  boxingDay: ['Boxing Day', 'Tapaninpäivä'],
} as const satisfies Record<Holiday, Message>;

export const pay = {
  base: ['Base pay', 'Peruspalkka'],
  daily50: ['Daily overtime premium 50\u00A0%', 'Vuorokautisen ylityön korotus 50\u00A0%'],
  daily100: ['Daily overtime premium 100\u00A0%', 'Vuorokautisen ylityön korotus 100\u00A0%'],
  weekly50: ['Weekly overtime premium 50\u00A0%', 'Viikoittaisen ylityön korotus 50\u00A0%'],
  sunday: ['Sunday premium 100\u00A0%', 'Sunnuntaityökorotus 100\u00A0%'],
} as const satisfies Record<PayKind, Message>;

export const record = {
  title: ['Working-time record', 'Työaikakirjanpito'],
  fileName: ['working-time-record', 'tyoaikakirjanpito'],
  basis: ['Working Time Act 872/2019, section 32', 'Työaikalaki 872/2019, 32 §'],
  created: ['Created {{at}}', 'Laadittu {{at}}'],
  page: ['Page {{page}}', 'Sivu {{page}}'],
  method: [
    'Hours are counted by the general rules of the Act, by calendar day and week. A collective agreement may differ. Evening (18–22), night (23–06) and Sunday hours are included in the hours worked.',
    'Tunnit on laskettu lain yleistyöajan mukaan kalenterivuorokausittain ja -viikoittain. Työehtosopimus voi poiketa tästä. Iltatyö (18–22), yötyö (23–06) ja sunnuntaityö sisältyvät tehtyihin tunteihin.',
  ],
  exactUnits: ['Times are hours and minutes.', 'Ajat ovat tunteja ja minuutteja.'],
  summary: ['Summary', 'Yhteenveto'],
  person: ['Employee', 'Työntekijä'],
  row: ['Row', 'Rivi'],
  date: ['Date', 'Päivä'],
  times: ['Time', 'Aika'],
  start: ['Start', 'Alku'],
  end: ['End', 'Loppu'],
  break: ['Break', 'Tauko'],
  status: ['Status', 'Tila'],
  details: ['Details', 'Lisätiedot'],
  total: ['Total', 'Yhteensä'],
  pay: ['Pay', 'Korvaukset'],
  payHours: ['Hours', 'Tunnit'],
  wage: ['Hourly wage', 'Tuntipalkka'],
  amount: ['Amount', 'Summa'],
  noWage: [
    'No hourly wage is set, so the payslips complete this record with the pay.',
    'Tuntipalkkaa ei ole asetettu, joten palkkalaskelmat täydentävät tämän kirjanpidon korvausten osalta.',
  ],
  wageMissing: ['No wage set', 'Palkka puuttuu'],
  unapproved: [
    '{{hours}} of these hours are not approved yet.',
    'Tunneista {{hours}} on vielä hyväksymättä.',
  ],
  uncounted_one: [
    '{{count}} entry is running or needs attention, and is in no total.',
    '{{count}} kirjaus on käynnissä tai tarkistettavana, eikä se ole mukana summissa.',
  ],
  uncounted_other: [
    '{{count}} entries are running or need attention, and are in no total.',
    '{{count}} kirjausta on käynnissä tai tarkistettavana, eivätkä ne ole mukana summissa.',
  ],
  away: ['Away', 'Poissa'],
  approvals: ['Approvals', 'Hyväksynnät'],
  approvedBy: ['Week {{week}}: {{name}}, {{at}}', 'Viikko {{week}}: {{name}}, {{at}}'],
  selfApproved: ['approved by the owner for themselves', 'omistajan itse hyväksymä'],
  nothing: ['No working time was recorded in this period.', 'Jaksolle ei ole kirjattu työaikaa.'],
  short: {
    worked: ['Worked', 'Tehty'],
    regular: ['Regular', 'Säänn.'],
    additional: ['Addit.', 'Lisätyö'],
    daily50: ['Daily OT 50\u00A0%', 'Vrk-ylit. 50\u00A0%'],
    daily100: ['Daily OT 100\u00A0%', 'Vrk-ylit. 100\u00A0%'],
    weekly50: ['Week OT 50\u00A0%', 'Vk-ylit. 50\u00A0%'],
    evening: ['Evening', 'Ilta'],
    night: ['Night', 'Yö'],
    sunday: ['Sunday', 'Sunn.'],
    emergency: ['Emerg.', 'Hätätyö'],
  },
} as const;
