export const auth = {
  tagline: ['Working hours, right to the minute.', 'Työtunnit minuutilleen oikein.'],
  points: {
    tap: [
      'Clock in with one tap, even with no signal',
      'Leimaus yhdellä napautuksella, myös ilman verkkoa',
    ],
    hours: [
      'Overtime, evening, night and Sunday hours counted for you',
      'Ylityöt sekä ilta-, yö- ja sunnuntaitunnit valmiiksi laskettuina',
    ],
    record: [
      'The working-time record ready to print',
      'Työaikakirjanpito valmiina tulostettavaksi',
    ],
  },
  signIn: ['Sign in', 'Kirjaudu sisään'],
  signOut: ['Sign out', 'Kirjaudu ulos'],
  email: ['E-mail address', 'Sähköpostiosoite'],
  password: ['Password', 'Salasana'],
  newPassword: ['New password', 'Uusi salasana'],
  passwordHint: ['At least {{length}} characters.', 'Vähintään {{length}} merkkiä.'],
  showPassword: ['Show the password', 'Näytä salasana'],
  hidePassword: ['Hide the password', 'Piilota salasana'],
  yourName: ['Your name', 'Nimesi'],
  useLink: ['Forgot your password?', 'Unohtuiko salasana?'],
  linkTitle: ['Sign in with a link', 'Kirjaudu linkillä'],
  linkText: [
    'We mail you a link that signs you in and lets you choose a new password.',
    'Lähetämme sähköpostiisi linkin, jolla kirjaudut sisään ja voit valita uuden salasanan.',
  ],
  sendLink: ['Send the link', 'Lähetä linkki'],
  linkSent: [
    'If {{email}} has an account, a link is on its way.',
    'Jos osoitteella {{email}} on tili, linkki on matkalla.',
  ],
  noMail: [
    'Mail is not set up on this server. Messages are saved as files, which its administrator can pass on.',
    'Tällä palvelimella ei ole sähköpostia käytössä. Viestit tallentuvat tiedostoiksi, jotka ylläpitäjä voi välittää.',
  ],
  keepPassword: [
    'Leave empty to keep your password.',
    'Jätä tyhjäksi, jos et halua vaihtaa salasanaa.',
  ],
  firstLink: [
    'This is the first link used with this address. To keep the account yours alone, choose its password now. Other devices are signed out.',
    'Tämä on ensimmäinen tällä osoitteella käytetty linkki. Valitse salasana nyt, jotta tili on varmasti vain sinun. Muut laitteet kirjataan ulos.',
  ],
  newHere: ['New here?', 'Oletko uusi käyttäjä?'],
  create: ['Create an organisation', 'Luo yritystili'],
  organisationName: ['Organisation’s name', 'Yrityksen nimi'],
  industry: ['Field of work', 'Toimiala'],
  industryHint: [
    'Work types to start with: {{workTypes}}. A place of work is called “{{site}}”.',
    'Valmiit työlajit: {{workTypes}}. Työskentelypaikan nimitys on ”{{site}}”.',
  ],
  haveInvite: ['I have an invite code', 'Minulla on kutsukoodi'],
  joinTitle: ['Accept an invite', 'Hyväksy kutsu'],
  inviteCode: ['Invite code', 'Kutsukoodi'],
  invitedTo: [
    'You are invited to {{organisation}}.',
    'Sinut on kutsuttu yritykseen {{organisation}}.',
  ],
  join: ['Join', 'Liity'],
  backToSignIn: ['Back to sign-in', 'Takaisin kirjautumiseen'],
  unsentHere: [
    'This device holds unsent punches. They are safe, and go when their owner signs in again.',
    'Laitteella on lähettämättömiä leimauksia. Ne ovat tallessa ja lähtevät, kun niiden tekijä kirjautuu uudelleen.',
  ],
  signOutQuestion: [
    'Sign out with unsent changes?',
    'Kirjaudutaanko ulos, vaikka muutoksia on lähettämättä?',
  ],
  signOutText: [
    'They stay on this device, and go when you sign in here again.',
    'Ne säilyvät tällä laitteella ja lähtevät, kun kirjaudut tällä laitteella uudelleen.',
  ],
  server: ['Server address', 'Palvelimen osoite'],
  serverHint: [
    'Your employer gives you this, for example https://hours.example.fi',
    'Saat osoitteen työnantajaltasi, esimerkiksi https://tunnit.example.fi',
  ],
} as const;
