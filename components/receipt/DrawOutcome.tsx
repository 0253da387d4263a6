// What came of one draw, in a line. Only a final draw may say that it paid nothing.
import type { ReactElement } from 'react';

import { playsGrid } from '../../domain/games/hits';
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

export function DrawOutcome({ detail, draw }: PlayedDrawProps): ReactElement | null {
  const i18n = useI18n();
  const { t } = i18n;
  const { state } = draw;
  const { rule } = lotteryOf(detail, draw);
  const wins = winsIn(detail, draw);
  // A panel's classes stand beside that panel.
  const classes = playsGrid(rule) ? [] : wins.map((w) => className(i18n, rule, w.class, w.count));
  if (state !== 'final')
    return (
      <Note tone={state === 'upcoming' ? 'quiet' : 'waiting'}>
        {joinParts([...classes, t(`check.drawState.${state}`)])}
      </Note>
    );
  if (wins.length === 0) return <Note>{t('check.noPrize')}</Note>;
  return classes.length > 0 ? <Note tone="good">{joinParts(classes)}</Note> : null;
}
