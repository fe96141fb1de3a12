import type { FieldProblem, RefusalCode } from '@worktime/domain';
import type { Message } from '../messages.ts';

export const refusal = {
  invalid: [
    'Some of the details are missing or wrong.',
    'Osa tiedoista puuttuu tai on virheellisiä.',
  ],
  too_large: ['The request is too large.', 'Pyyntö on liian suuri.'],
  not_found: ['That was not found.', 'Tietoa ei löytynyt.'],
  forbidden: ['Your role does not allow this.', 'Roolisi ei salli tätä.'],
  full_tier_only: ['This is part of the full tier.', 'Tämä kuuluu laajaan versioon.'],
  id_taken: ['This has already been saved.', 'Tämä on jo tallennettu.'],
  signed_out: ['Sign in again.', 'Kirjaudu uudelleen.'],
  wrong_credentials: [
    'The e-mail address or the password is wrong.',
    'Sähköpostiosoite tai salasana on väärin.',
  ],
  deactivated: [
    'Your employer has closed your access.',
    'Työnantajasi on sulkenut käyttöoikeutesi.',
  ],
  email_taken: [
    'This address already has an account. Sign in, or give that account’s password if you have left its organisation.',
    'Tällä osoitteella on jo tili. Kirjaudu sisään tai, jos olet lähtenyt aiemmasta yrityksestä, anna tilin salasana.',
  ],
  link_expired: [
    'This link has expired or has been used. Ask for a new one.',
    'Linkki on vanhentunut tai jo käytetty. Tilaa uusi.',
  ],
  invite_invalid: [
    'This invite code is wrong, used or expired. Ask your manager for a new one.',
    'Kutsukoodi on väärä, käytetty tai vanhentunut. Pyydä esihenkilöltäsi uusi.',
  ],
  tier_limit: [
    'The simple tier has room for two people besides the owner, open invites included. More than that needs the full tier.',
    'Kevyeen versioon mahtuu omistajan lisäksi kaksi henkilöä, avoimet kutsut mukaan lukien. Useampi vaatii laajan version.',
  ],
  already_member: ['This person is already in the team.', 'Henkilö on jo tiimissä.'],
  member_elsewhere: [
    'This person now works in another organisation.',
    'Henkilö kuuluu nyt toiseen yritykseen.',
  ],
  owner_fixed: [
    'The owner cannot be deactivated or given another role.',
    'Omistajaa ei voi poistaa käytöstä eikä hänen rooliaan vaihtaa.',
  ],
  name_taken: ['That name is already in use.', 'Nimi on jo käytössä.'],
  overlap: [
    'This time overlaps another entry.',
    'Aika menee päällekkäin toisen kirjauksen kanssa.',
  ],
  second_timer: ['Another timer is already running.', 'Toinen leimaus on jo käynnissä.'],
  not_after_start: ['The end must be after the start.', 'Lopun on oltava alun jälkeen.'],
  too_long: ['An entry can last 24 hours at most.', 'Kirjaus voi kestää enintään 24 tuntia.'],
  open_break: ['Give the time when the break ended.', 'Anna tauon päättymisaika.'],
  break_misplaced: [
    'Breaks must lie within the entry and must not overlap.',
    'Taukojen on oltava kirjauksen sisällä, eivätkä ne saa mennä päällekkäin.',
  ],
  break_too_long: [
    'Breaks must be shorter than the entry.',
    'Taukojen on oltava kirjausta lyhyemmät.',
  ],
  locked: [
    'This has been submitted or approved. Only a manager can correct it, with a reason.',
    'Tämä on jo lähetetty tai hyväksytty. Vain esihenkilö voi korjata sen, ja korjaus on perusteltava.',
  ],
  removed: ['This has been removed.', 'Tämä on poistettu.'],
  edit_lost: [
    'The same entry was changed later elsewhere, and that change stands. Yours is kept in the entry’s history.',
    'Samaa kirjausta muutettiin myöhemmin muualla, ja se muutos jäi voimaan. Oma muutoksesi näkyy kirjauksen historiassa.',
  ],
  reason_required: ['Give a reason.', 'Kirjoita perustelu.'],
  own_record: [
    'Another manager or the owner decides on your own time and terms.',
    'Omista tunneistasi ja ehdoistasi päättää toinen esihenkilö tai omistaja.',
  ],
  week_empty: ['The week has no entries.', 'Viikolla ei ole kirjauksia.'],
  week_has_timer: [
    'Clock out before submitting the week.',
    'Leimaa ulos ennen viikon lähettämistä.',
  ],
  week_has_held: [
    'Settle the entries that need attention first.',
    'Selvitä ensin tarkistettavat kirjaukset.',
  ],
  week_changed: [
    'The week changed after you opened it. Check it again.',
    'Viikko muuttui sen jälkeen, kun avasit sen. Tarkista se uudelleen.',
  ],
  week_not_submitted: ['The week is not waiting for approval.', 'Viikko ei odota hyväksyntää.'],
  absence_overlap: [
    'These days overlap another absence.',
    'Päivät menevät päällekkäin toisen poissaolon kanssa.',
  ],
  wrong_user: ['These changes belong to another user.', 'Muutokset kuuluvat toiselle käyttäjälle.'],
  client_id_reused: [
    'A different change was already sent under this id.',
    'Samalla tunnisteella on jo lähetetty eri muutos.',
  ],
} as const satisfies Record<RefusalCode, Message>;

export const fieldProblem = {
  required: ['Fill this in.', 'Täytä tämä kenttä.'],
  invalid: ['Check this value.', 'Tarkista tämä tieto.'],
  too_short: ['This is too short.', 'Tämä on liian lyhyt.'],
  too_long: ['This is too long.', 'Tämä on liian pitkä.'],
  too_small: ['This is too small.', 'Arvo on liian pieni.'],
  too_big: ['This is past the limit.', 'Arvo ylittää ylärajan.'],
  before_start: ['This is before the start.', 'Tämä on ennen alkua.'],
} as const satisfies Record<FieldProblem, Message>;

export const failure = {
  unavailable: [
    'The server is busy. Try again in a moment.',
    'Palvelin on ruuhkautunut. Yritä hetken kuluttua uudelleen.',
  ],
  server_error: [
    'Something went wrong on the server. Try again.',
    'Palvelimella tapahtui virhe. Yritä uudelleen.',
  ],
  offline: [
    'No connection to the server. Try again when you are online.',
    'Palvelimeen ei saada yhteyttä. Yritä uudelleen, kun verkko toimii.',
  ],
  device: [
    'This could not be saved on the device. Free some space and try again.',
    'Tallennus laitteelle ei onnistunut. Vapauta tilaa ja yritä uudelleen.',
  ],
} as const;
