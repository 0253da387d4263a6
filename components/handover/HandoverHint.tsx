// On Home: a pointer to the basket while a handover is unsettled.
import type { ReactElement } from 'react';

import { isUnsettled } from '../../domain/settlement';
import { useOpenTab } from '../../hooks/routes';
import { useWording } from '../../hooks/useWording';
import { useHandover } from '../../stores/appStores';
import { Action } from '../common/buttons';
import { Notice } from '../common/messages';

export function HandoverHint(): ReactElement | null {
  const { t } = useWording();
  const openTab = useOpenTab();
  if (!useHandover(({ records }) => records.some(isUnsettled))) return null;
  return (
    <Notice silent tone="waiting" title={t('home.unsettled')} testID="home-hint">
      <Action kind="link" label={t('home.toBasket')} onPress={() => openTab('Basket')} />
    </Notice>
  );
}
