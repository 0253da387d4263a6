// The translator and the formats of one language.
import { createInstance, type TFunction } from 'i18next';

import type { Language } from '../domain/common/language';
import { memoize } from '../utils/memoize';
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

export interface I18n {
  language: Language;
  t: TFunction;
  format: Formats;
}

const byLanguage: Partial<Record<Language, I18n>> = {};

function buildI18n(language: Language): I18n {
  // A look-up with plurals and placeholders costs more than rendering the text that it gives.
  const t = memoize(
    translator.getFixedT(language) as (key: never) => string
  ) as unknown as TFunction;
  return { language, t, format: formatsFor(language, t) };
}

export function i18nFor(language: Language): I18n {
  return (byLanguage[language] ??= buildI18n(language));
}
