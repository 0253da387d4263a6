// The translator and the formats of one language.
import { createInstance, type TFunction } from 'i18next';

import type { Language } from '../domain/handover';
import { remembered } from '../utils/remembered';
import { formatsFor, type Formats } from './formats';
import { de, en } from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const translator = createInstance();

void translator.init({
  lng: 'de',
  resources: { de: { translation: de }, en: { translation: en } },
  initAsync: false,
  // Nothing here is HTML, and escaping would turn "Oma's 6/49" into entities.
  interpolation: { escapeValue: false },
});

export interface Wording {
  language: Language;
  t: TFunction;
  format: Formats;
}

const wordings: Partial<Record<Language, Wording>> = {};

function buildWording(language: Language): Wording {
  // A look-up with plurals and placeholders costs more than rendering the text that it gives.
  const t = remembered(
    translator.getFixedT(language) as (key: never) => string
  ) as unknown as TFunction;
  return { language, t, format: formatsFor(language, t) };
}

export function wordingFor(language: Language): Wording {
  return (wordings[language] ??= buildWording(language));
}
