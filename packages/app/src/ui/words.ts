import { DEFAULT_TIMEZONE } from '@worktime/domain';
import { type Words, wordsFor } from '@worktime/language';
import { createContext, use } from 'react';

export const WordsContext = createContext(wordsFor('fi', DEFAULT_TIMEZONE));

export function useWords(): Words {
  return use(WordsContext);
}
