// What came of one draw, in a line. Only a final draw may say that it paid nothing.
import type { ReactElement } from 'react';

import { winsIn } from '../../domain/orders/orderWins';
import type { PlayedDraw, ReceiptDetail } from '../../domain/orders/receipt';
import { lotteryOf } from '../../domain/orders/receiptCheck';
import { useI18n } from '../../hooks/useI18n';
import { className, joinParts } from '../../i18n/phrases';
import { Note } from '../common/AppText';

export interface PlayedDrawProps {
  detail: ReceiptDetail;
  draw: PlayedDraw;
}

export function DrawOutcome({ detail, draw }: PlayedDrawProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { state } = draw;
  const { rule } = lotteryOf(detail, draw);
  const classes = winsIn(detail, draw).map((win) => className(i18n, rule, win.class, win.count));
  if (state !== 'final')
    return (
      <Note tone={state === 'upcoming' ? 'quiet' : 'waiting'}>
        {joinParts([...classes, t(`check.drawState.${state}`)])}
      </Note>
    );
  if (classes.length === 0) return <Note>{t('check.noPrize')}</Note>;
  return <Note tone="good">{joinParts(classes)}</Note>;
}
