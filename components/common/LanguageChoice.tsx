// The switch between the app's languages, each named in its own.
import type { ReactElement } from 'react';

import { languageSchema } from '../../domain/common/language';
import { useI18n } from '../../hooks/useI18n';
import { usePreferences } from '../../stores/appStores';
import { Chip, ChipGroup } from './Chip';

const LANGUAGE_NAMES = { de: 'Deutsch', en: 'English' };

export function LanguageChoice(): ReactElement {
  const { t, language: current } = useI18n();
  return (
    <ChipGroup label={t('settings.language')}>
      {languageSchema.options.map((language) => (
        <Chip
          key={language}
          grow
          label={LANGUAGE_NAMES[language]}
          chosen={language === current}
          onPress={() => usePreferences.getState().choose({ language })}
          testID={`language-${language}`}
        />
      ))}
    </ChipGroup>
  );
}
