// What one draw paid. Only a final draw may say that it paid nothing.
import type { ReactElement } from 'react';

import type { PlayedDraw, ReceiptDetail } from '../../domain/orders/receipt';
import { lotteryOf, prizesIn } from '../../domain/orders/receiptCheck';
import { useI18n } from '../../hooks/useI18n';
import { className } from '../../i18n/phrases';
import { Note } from '../common/AppText';
import { PrizeLine } from '../results/PrizeLine';

export function DrawOutcome({
  detail,
  draw,
}: {
  detail: ReceiptDetail;
  draw: PlayedDraw;
}): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { state } = draw;
  if (state !== 'final')
    return (
      <Note tone={state === 'upcoming' ? 'quiet' : 'waiting'}>{t(`check.drawState.${state}`)}</Note>
    );
  const prizes = prizesIn(detail, draw);
  if (prizes.length === 0) return <Note>{t('check.noPrize')}</Note>;
  const { rule } = lotteryOf(detail, draw);
  return (
    <>
      {prizes.map((prize) => (
        <PrizeLine
          key={prize.class}
          label={className(i18n, rule, prize.class, prize.count)}
          prize={prize}
          withoutAmount={t('check.askForPrize')}
          tone="good"
        />
      ))}
    </>
  );
}
