// The age gate, and the help-only view behind "No".
import { useState, type ReactElement } from 'react';

import { Action } from '../../components/common/buttons';
import { Row } from '../../components/common/layout';
import { Page } from '../../components/common/Page';
import { Note, Txt } from '../../components/common/Txt';
import { HelpInformation } from '../../components/help/HelpInformation';
import { useWording } from '../../hooks/useWording';
import { usePreferences } from '../../stores/appStores';

export function AgeGateScreen(): ReactElement {
  const { t } = useWording();
  const [declined, setDeclined] = useState(false);
  if (declined) {
    return (
      <Page title={t('gate.declinedTitle')}>
        <Txt weight="medium" role="alert">
          {t('gate.declined')}
        </Txt>
        <HelpInformation />
      </Page>
    );
  }
  const answers = (
    <Row>
      <Action grow label={t('gate.no')} onPress={() => setDeclined(true)} testID="age-no" />
      <Action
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
      <Txt>{t('gate.text')}</Txt>
      <HelpInformation />
      <Note size="small" align="center">
        {t('common.footer')}
      </Note>
    </Page>
  );
}
