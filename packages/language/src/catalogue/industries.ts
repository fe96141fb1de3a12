import type { Industry } from '@worktime/domain';
import type { Message } from '../messages.ts';

/** Each industry's template: its name, its own word for a site, and the work types it starts with. */
export const industry = {
  industry: {
    name: ['Industry', 'Teollisuus'],
    site: ['Workplace', 'Työpiste'],
    workTypes: [
      'Production, Maintenance, Warehouse, Training',
      'Tuotanto, Kunnossapito, Varasto, Koulutus',
    ],
  },
  hvac_construction: {
    name: ['HVAC and construction', 'LVI ja rakentaminen'],
    site: ['Building site', 'Työmaa'],
    workTypes: [
      'Installation, Service call, Site work, Site meeting, Warranty work',
      'Asennus, Huoltokäynti, Työmaatyö, Työmaakokous, Takuutyö',
    ],
  },
  cleaning_property: {
    name: ['Cleaning and property services', 'Siivous ja kiinteistöpalvelut'],
    site: ['Property', 'Kohde'],
    workTypes: [
      'Routine cleaning, Deep cleaning, Property maintenance, Outdoor work, Moving between properties',
      'Ylläpitosiivous, Perussiivous, Kiinteistöhuolto, Ulkotyöt, Siirtymä kohteiden välillä',
    ],
  },
  other: {
    name: ['Another field', 'Muu ala'],
    site: ['Site', 'Kohde'],
    workTypes: ['Customer work, Office work, Training', 'Asiakastyö, Toimistotyö, Koulutus'],
  },
} as const satisfies Record<Industry, Record<'name' | 'site' | 'workTypes', Message>>;
