// On the web: another window has taken over the stored data.
import type { ReactElement } from 'react';

import { AppButton } from '../../components/common/buttons';
import { Page } from '../../components/common/Page';
import { useI18n } from '../../hooks/useI18n';

export function OtherWindowScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Page title={t('frame.otherWindow')}>
      <AppButton kind="main" label={t('frame.useHere')} onPress={() => window.location.reload()} />
    </Page>
  );
}
