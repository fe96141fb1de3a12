import type { Language } from '@worktime/domain';
import { createInstance, type ResourceKey, type TFunction } from 'i18next';
import { catalogue } from './catalogue.ts';
import { type Formats, formatsFor } from './formats.ts';
import type { English, Message, Messages } from './messages.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English<typeof catalogue> };
    strictKeyChecks: true;
  }
}

/** All that a screen, a mail or a printout needs to speak one language. */
export interface Words {
  language: Language;
  t: TFunction;
  format: Formats;
}

function textsOf(tree: Messages, column: 0 | 1): ResourceKey {
  const isMessage = (node: Message | Messages): node is Message => Array.isArray(node);
  return Object.fromEntries(
    Object.entries(tree).map(([key, node]) => [
      key,
      isMessage(node) ? node[column] : textsOf(node, column),
    ]),
  );
}

const i18next = createInstance();
void i18next.init({
  initAsync: false,
  lng: 'en',
  resources: {
    en: { translation: textsOf(catalogue, 0) },
    fi: { translation: textsOf(catalogue, 1) },
  },
  // Texts go to React, plain-text mail and PDF, none of which reads markup.
  interpolation: { escapeValue: false },
});

export function wordsFor(language: Language, timezone: string): Words {
  return { language, t: i18next.getFixedT(language), format: formatsFor(language, timezone) };
}
