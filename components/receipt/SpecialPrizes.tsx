// Prizes from special draws, which only the operator knows.
import type { ReactElement } from 'react';

import type { ReceiptDetail } from '../../domain/orders/receipt';
import { useI18n } from '../../hooks/useI18n';
import { Heading } from '../common/AppText';
import { AppCard } from '../common/layout';
import { PrizeLine } from '../results/PrizeLine';

export function SpecialPrizes({ detail }: { detail: ReceiptDetail }): ReactElement | null {
  const { t, format } = useI18n();
  if (detail.extraPrizes.length === 0) return null;
  return (
    <AppCard>
      <Heading>{t('check.special')}</Heading>
      {detail.extraPrizes.map((prize, position) => (
        <PrizeLine
          key={position}
          label={prize.description}
          note={format.date(prize.date)}
          prize={prize}
          withoutAmount={t('check.inKind')}
          tone="good"
        />
      ))}
    </AppCard>
  );
}
