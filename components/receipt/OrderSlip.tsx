// What an order plays, for as long as no draw shows its numbers.
import type { ReactElement } from 'react';

import type { ReceiptCheck } from '../../domain/orders/receiptCheck';
import { useI18n } from '../../hooks/useI18n';
import { useGame } from '../../hooks/useOffer';
import { slipOutline, termPhrase } from '../../i18n/phrases';
import { Heading, Note } from '../common/AppText';
import { AppCard } from '../common/layout';
import { PlayedNumbers } from '../numbers/PlayedNumbers';

export function OrderSlip({ check }: { check: ReceiptCheck }): ReactElement | null {
  const i18n = useI18n();
  const { detail, entered } = check;
  const slip = detail?.slip ?? entered?.slip;
  const game = useGame(slip?.gameId);
  if (!slip) return null;
  return (
    <AppCard>
      <Heading>{i18n.t('check.yourSlip')}</Heading>
      <Note>{slipOutline(i18n, slip, game)}</Note>
      {entered && <Note>{termPhrase(i18n, slip, game, entered.firstDrawDate)}</Note>}
      <PlayedNumbers play={slip} kind={detail?.gameKind ?? game?.kind} />
    </AppCard>
  );
}
