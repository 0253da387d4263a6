// One draw of a checked slip: what was drawn, the played numbers with their hits, each panel's class.
import { memo, type ReactElement } from 'react';

import { playsGrid } from '../../domain/hits';
import type { PlayedDraw, ReceiptDetail } from '../../domain/receipt';
import { lotteryOf } from '../../domain/receiptCheck';
import { useWording } from '../../hooks/useWording';
import { className, joined } from '../../i18n/phrases';
import { Column, Row, Rule, Tile } from '../common/layout';
import { Heading, Note } from '../common/Txt';
import { Balls } from '../numbers/Balls';
import { Digits } from '../numbers/Digits';
import { DrawnNumbers } from '../numbers/DrawnNumbers';
import { DrawOutcome } from './DrawOutcome';

export interface PlayedDrawTileProps {
  detail: ReceiptDetail;
  draw: PlayedDraw;
}

export const PlayedDrawTile = memo(function PlayedDrawTile({
  detail,
  draw,
}: PlayedDrawTileProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { name, rule } = lotteryOf(detail, draw);
  const { result } = draw;
  const { panels, slipNumber } = detail.slip;
  return (
    <Tile testID="played-draw">
      <Row spread>
        <Heading>{name}</Heading>
        <Note>{joined([format.date(draw.date), draw.corrected && t('check.corrected')])}</Note>
      </Row>
      {result && (
        <>
          <Note>{t('check.drawn')}</Note>
          <DrawnNumbers rule={rule} result={result} />
          {playsGrid(rule) &&
            result.panels.map((marked, position) => {
              const classes = marked.classes.map((won) =>
                className(wording, rule, won.class, won.count)
              );
              const { numbers, extraNumbers, stakeCents } = panels[position];
              return (
                <Column key={position} gap="xs">
                  <Note tone={classes.length > 0 ? 'good' : 'quiet'}>
                    {joined([
                      t('slip.panel', { number: position + 1 }),
                      stakeCents != null && t('annual.stake', { price: format.prize(stakeCents) }),
                      ...classes,
                    ])}
                  </Note>
                  <Balls
                    kind={rule}
                    numbers={numbers}
                    extraNumbers={extraNumbers}
                    marked={marked}
                  />
                </Column>
              );
            })}
          {(rule === 'lotto' || !playsGrid(rule)) && (
            <Row spread>
              <Note>{t('slip.number')}</Note>
              <Digits digits={slipNumber} matched={result.matchedDigits} />
            </Row>
          )}
          <Rule />
        </>
      )}
      <DrawOutcome detail={detail} draw={draw} />
    </Tile>
  );
});
