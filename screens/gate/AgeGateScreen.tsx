// The age gate, with About before it is answered, and the help-only view behind "No".
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Page } from '../../components/common/Page';
import { AgeQuestion } from '../../components/help/AgeQuestion';
import { HelpInformation } from '../../components/help/HelpInformation';
import { useI18n } from '../../hooks/useI18n';
import { usePreferences } from '../../stores/appStores';
import { OperatorInfoScreen } from '../settings/OperatorInfoScreen';

export function AgeGateScreen(): ReactElement {
  const { t } = useI18n();
  const [view, setView] = useState<'question' | 'about' | 'declined'>('question');

  // There is no navigator yet, so Android's back button would close the app.
  useEffect(() => {
    if (view !== 'about' || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setView('question');
      return true;
    });
    return () => subscription.remove();
  }, [view]);

  if (view === 'about') return <OperatorInfoScreen onBack={() => setView('question')} />;
  if (view === 'declined') {
    return (
      <Page title={t('gate.declinedTitle')}>
        <AppText weight="medium" role="alert">
          {t('gate.declined')}
        </AppText>
        <HelpInformation />
      </Page>
    );
  }
  return (
    <AgeQuestion
      onYes={() => usePreferences.getState().choose({ ageConfirmed: true })}
      onNo={() => setView('declined')}
      onAbout={() => setView('about')}
    />
  );
}
