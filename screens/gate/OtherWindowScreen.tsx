// On the web: another window has taken over the stored data.
import type { ReactElement } from 'react';

import { Action } from '../../components/common/buttons';
import { Page } from '../../components/common/Page';
import { useWording } from '../../hooks/useWording';

export function OtherWindowScreen(): ReactElement {
  const { t } = useWording();
  return (
    <Page title={t('frame.otherWindow')}>
      <Action kind="main" label={t('frame.useHere')} onPress={() => window.location.reload()} />
    </Page>
  );
}
