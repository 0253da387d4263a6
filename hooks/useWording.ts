// The texts and formats of the current language.
import { useTranslation } from 'react-i18next';

import { wordingFor, type Wording } from '../i18n/wording';

export function useWording(): Wording {
  return wordingFor(useTranslation().i18n.language === 'en' ? 'en' : 'de');
}
