// On Home: a pointer to the basket while a handover is unsettled, or has left slips unentered.
import type { ReactElement } from 'react';

import { isUnsettled, unexpectedlyLeft } from '../../domain/basket/settlement';
import { useOpenTab } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useHandover } from '../../stores/appStores';
import { AppButton } from '../common/buttons';
import { Notice } from '../common/messages';

export function HandoverHint(): ReactElement | null {
  const { t } = useI18n();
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
      <AppButton kind="link" label={t('home.toBasket')} onPress={() => openTab('Basket')} />
    </Notice>
  );
}
