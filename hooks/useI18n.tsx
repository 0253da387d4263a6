// The texts and formats of the current language. One subscription to the translator serves all.
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translator, i18nFor, type I18n } from '../i18n/i18n';

const I18nContext = createContext(i18nFor('de'));

export function I18nProvider({ children }: { children: ReactNode }): ReactElement {
  const { language } = useTranslation(undefined, { i18n: translator }).i18n;
  return <I18nContext value={i18nFor(language === 'en' ? 'en' : 'de')}>{children}</I18nContext>;
}

export function useI18n(): I18n {
  return useContext(I18nContext);
}
