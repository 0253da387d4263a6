// One draw of a checked slip: what was drawn, the played numbers with their hits, each panel's class.
import { memo, type ReactElement } from 'react';

import { gridKindOf } from '../../domain/games/hits';
import { RULES } from '../../domain/games/tables';
import type { PlayedDraw, ReceiptDetail } from '../../domain/orders/receipt';
import { lotteryOf } from '../../domain/orders/receiptCheck';
import { useI18n } from '../../hooks/useI18n';
import { className, joinParts } from '../../i18n/phrases';
import { Heading, Note } from '../common/AppText';
import { Column, Row, Divider, AppCard } from '../common/layout';
import { Balls } from '../numbers/Balls';
import { Digits } from '../numbers/Digits';
import { DrawnNumbers } from '../numbers/DrawnNumbers';
import { DrawOutcome } from './DrawOutcome';

export interface PlayedDrawCardProps {
  detail: ReceiptDetail;
  draw: PlayedDraw;
}

export const PlayedDrawCard = memo(function PlayedDrawCard({
  detail,
  draw,
}: PlayedDrawCardProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const { name, rule } = lotteryOf(detail, draw);
  const kind = gridKindOf(rule);
  const { result } = draw;
  const { panels, slipNumber } = detail.slip;
  return (
    <AppCard testID="played-draw">
      <Row spread>
        <Heading>{name}</Heading>
        <Note>{joinParts([format.date(draw.date), draw.corrected && t('check.corrected')])}</Note>
      </Row>
      {result && (
        <>
          <Note>{t('check.drawn')}</Note>
          <DrawnNumbers rule={rule} result={result} />
          {kind &&
            result.panels.map((marked, position) => {
              const classes = marked.classes.map((won) =>
                className(i18n, rule, won.class, won.count)
              );
              const { numbers, extraNumbers, stakeCents } = panels[position];
              return (
                <Column key={position} gap="xs">
                  <Note tone={classes.length > 0 ? 'good' : 'quiet'}>
                    {joinParts([
                      t('slip.panel', { number: position + 1 }),
                      stakeCents != null && t('annual.stake', { price: format.prize(stakeCents) }),
                      ...classes,
                    ])}
                  </Note>
                  <Balls
                    kind={kind}
                    numbers={numbers}
                    extraNumbers={extraNumbers}
                    marked={marked}
                  />
                </Column>
              );
            })}
          {(!kind || RULES[rule].hasSuperNumber) && (
            <Row spread>
              <Note>{t('slip.number')}</Note>
              <Digits digits={slipNumber} matched={result.matchedDigits} />
            </Row>
          )}
          <Divider />
        </>
      )}
      <DrawOutcome detail={detail} draw={draw} />
    </AppCard>
  );
});
