// The texts and formats of the current language. One subscription to the translator serves all.
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translator, wordingFor, type Wording } from '../i18n/wording';

const WordingContext = createContext(wordingFor('de'));

export function WordingProvider({ children }: { children: ReactNode }): ReactElement {
  const { language } = useTranslation(undefined, { i18n: translator }).i18n;
  return (
    <WordingContext value={wordingFor(language === 'en' ? 'en' : 'de')}>{children}</WordingContext>
  );
}

export function useWording(): Wording {
  return useContext(WordingContext);
}
