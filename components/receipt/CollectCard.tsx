// How and by when a win is collected, in the operator's words.
import type { ReactElement } from 'react';

import type { Winnings } from '../../domain/orders/orderSummary';
import { useI18n } from '../../hooks/useI18n';
import { OPERATOR } from '../../operator';
import { Heading, Note } from '../common/AppText';
import { AppCard } from '../common/layout';

export function CollectCard({ won }: { won: Winnings }): ReactElement | null {
  const { t, language } = useI18n();
  if (won.count === 0) return null;
  const { collectHow, collectBy, annuity } = OPERATOR.texts[language];
  return (
    <AppCard gap="xs" testID="collect">
      <Heading>{t('order.collect')}</Heading>
      <Note>{collectHow}</Note>
      {won.annuities.length > 0 && <Note>{annuity}</Note>}
      <Note>{collectBy}</Note>
    </AppCard>
  );
}
