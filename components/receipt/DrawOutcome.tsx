// What one draw paid. Only a final draw may say that it paid nothing.
import type { ReactElement } from 'react';

import type { PlayedDraw, ReceiptDetail } from '../../domain/receipt';
import { lotteryOf, prizesIn } from '../../domain/receiptCheck';
import { useWording } from '../../hooks/useWording';
import { className } from '../../i18n/phrases';
import { Note } from '../common/Txt';
import { PrizeLine } from '../results/PrizeLine';

export function DrawOutcome({
  detail,
  draw,
}: {
  detail: ReceiptDetail;
  draw: PlayedDraw;
}): ReactElement {
  const wording = useWording();
  const { t } = wording;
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
          label={className(wording, rule, prize.class, prize.count)}
          prize={prize}
          withoutAmount={t('check.askForPrize')}
          tone="good"
        />
      ))}
    </>
  );
}
