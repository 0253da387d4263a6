// Prizes from special draws, which only the operator knows.
import type { ReactElement } from 'react';

import type { ReceiptDetail } from '../../domain/receipt';
import { useWording } from '../../hooks/useWording';
import { Tile } from '../common/layout';
import { Heading } from '../common/Txt';
import { PrizeLine } from '../results/PrizeLine';

export function SpecialPrizes({ detail }: { detail: ReceiptDetail }): ReactElement | null {
  const { t, format } = useWording();
  if (detail.extraPrizes.length === 0) return null;
  return (
    <Tile>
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
    </Tile>
  );
}
