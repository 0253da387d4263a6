// One draw of a checked slip: what was drawn, the played numbers with their hits, each panel's class.
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gridKindOf } from '../../domain/games/hits';
import { RULES } from '../../domain/games/tables';
import { classesHit } from '../../domain/orders/orderWins';
import { lotteryOf } from '../../domain/orders/receiptCheck';
import { useI18n } from '../../hooks/useI18n';
import { className, joinParts } from '../../i18n/phrases';
import { Heading, Note } from '../common/AppText';
import { Column, Row, Divider, AppCard } from '../common/layout';
import { Balls } from '../numbers/Balls';
import { Digits } from '../numbers/Digits';
import { DrawnNumbers } from '../numbers/DrawnNumbers';
import { DrawOutcome, type PlayedDrawProps } from './DrawOutcome';

export const PlayedDrawCard = memo(function PlayedDrawCard({
  detail,
  draw,
}: PlayedDrawProps): ReactElement {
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
          <Divider />
          {kind &&
            result.panels.map((marked, position) => {
              const { numbers, extraNumbers, stakeCents } = panels[position];
              const classes = classesHit(marked);
              const note = joinParts([
                stakeCents != null && t('annual.stake', { price: format.prize(stakeCents) }),
                ...classes.map((won) => className(i18n, rule, won.class, won.count)),
              ]);
              return (
                <Row key={position} gap="xs" style={styles.panel}>
                  <Note
                    role="img"
                    aria-label={t('slip.panel', { number: position + 1 })}
                    style={styles.number}
                  >
                    {position + 1}
                  </Note>
                  <Column gap="xs" grow>
                    <Balls
                      kind={kind}
                      numbers={numbers}
                      extraNumbers={extraNumbers}
                      marked={marked}
                    />
                    {note ? <Note tone={classes.length > 0 ? 'good' : 'quiet'}>{note}</Note> : null}
                  </Column>
                </Row>
              );
            })}
          {(!kind || RULES[rule].hasSuperNumber) && (
            <Row spread>
              <Note>{t('slip.number')}</Note>
              <Digits digits={slipNumber} matched={result.matchedDigits} />
            </Row>
          )}
        </>
      )}
      <DrawOutcome detail={detail} draw={draw} />
    </AppCard>
  );
});

const styles = StyleSheet.create({
  panel: { alignItems: 'flex-start' },
  number: { minWidth: 18, paddingTop: 5, flexShrink: 0 },
});
