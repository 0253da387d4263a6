// On Home: a pointer to the basket while a handover is unsettled, or has left slips unentered.
import type { ReactElement } from 'react';

import { isUnsettled, unexpectedlyLeft } from '../../domain/settlement';
import { useOpenTab } from '../../hooks/routes';
import { useWording } from '../../hooks/useWording';
import { useHandover } from '../../stores/appStores';
import { Action } from '../common/buttons';
import { Notice } from '../common/messages';

export function HandoverHint(): ReactElement | null {
  const { t } = useWording();
  const openTab = useOpenTab();
  const unsettled = useHandover(({ records }) => records.some(isUnsettled));
  const count = useHandover(({ records }) => unexpectedlyLeft(records));
  const [title, text] = [
    count > 0 && t('handover.notEntered', { count }),
    unsettled && t('home.unsettled'),
  ].filter((line) => line !== false);
  if (!title) return null;
  return (
    <Notice silent tone="waiting" title={title} text={text} testID="home-hint">
      <Action kind="link" label={t('home.toBasket')} onPress={() => openTab('Basket')} />
    </Notice>
  );
}
