// What an order plays, for as long as no draw shows its numbers.
import type { ReactElement } from 'react';

import type { OrderSummary } from '../../domain/orders/orderSummary';
import type { ReceiptCheck } from '../../domain/orders/receiptCheck';
import { orderedPlay } from '../../domain/slips/replay';
import { useI18n } from '../../hooks/useI18n';
import { useGame } from '../../hooks/useOffer';
import { slipOutline, termPhrase } from '../../i18n/phrases';
import { SlipCard } from '../slips/SlipCard';

export interface OrderSlipProps {
  check: ReceiptCheck;
  order: OrderSummary;
}

export function OrderSlip({ check, order }: OrderSlipProps): ReactElement | null {
  const i18n = useI18n();
  const game = useGame(order.gameId);
  const play = orderedPlay(check);
  if (!play) return null;
  const { entered } = check;
  return (
    <SlipCard
      play={play}
      game={game}
      sold={order}
      title={i18n.t('check.yourSlip')}
      notes={[
        slipOutline(i18n, play, game),
        entered && termPhrase(i18n, play, game, entered.firstDrawDate),
      ]}
      testID="order-slip"
    />
  );
}
