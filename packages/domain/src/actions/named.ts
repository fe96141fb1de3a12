import type { Changes } from './action.ts';
import { Refusal } from './refusal.ts';

/** An item that people pick from a list by its name. */
export interface Named {
  id: string;
  name: string;
  archived: boolean;
}

/** Two items of one name could not be told apart in a picker. */
export function saveNamed<Item extends Named>(list: Item[], record: Item): Changes<Item> | Refusal {
  const name = record.name.toLowerCase();
  const isTwin = (other: Item): boolean =>
    other.id !== record.id && !other.archived && other.name.toLowerCase() === name;
  const taken = !record.archived && list.some(isTwin);
  return taken ? new Refusal('name_taken', { name: 'invalid' }) : { record };
}
