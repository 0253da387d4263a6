// The age gate, and the help-only view behind "No".
import { useState, type ReactElement } from 'react';

import { Note, AppText } from '../../components/common/AppText';
import { AppButton } from '../../components/common/buttons';
import { Row } from '../../components/common/layout';
import { Page } from '../../components/common/Page';
import { HelpInformation } from '../../components/help/HelpInformation';
import { useI18n } from '../../hooks/useI18n';
import { usePreferences } from '../../stores/appStores';

export function AgeGateScreen(): ReactElement {
  const { t } = useI18n();
  const [declined, setDeclined] = useState(false);
  if (declined) {
    return (
      <Page title={t('gate.declinedTitle')}>
        <AppText weight="medium" role="alert">
          {t('gate.declined')}
        </AppText>
        <HelpInformation />
      </Page>
    );
  }
  const answers = (
    <Row>
      <AppButton grow label={t('gate.no')} onPress={() => setDeclined(true)} testID="age-no" />
      <AppButton
        grow
        kind="main"
        label={t('gate.yes')}
        onPress={() => usePreferences.getState().choose({ ageConfirmed: true })}
        testID="age-yes"
      />
    </Row>
  );
  return (
    <Page title={t('gate.title')} footer={answers}>
      <AppText>{t('gate.text')}</AppText>
      <HelpInformation />
      <Note size="small" align="center">
        {t('common.footer')}
      </Note>
    </Page>
  );
}
