// A row of played or drawn numbers. A hit is filled and ticked.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GameKind } from '../../domain/game';
import { ascending } from '../../domain/quickTip';
import { useWording } from '../../hooks/useWording';
import { CORNER, GAME_LOOK, INK } from '../../theme/tokens';
import { Glyph } from '../common/Glyph';
import { Row } from '../common/layout';
import { Txt } from '../common/Txt';

export interface BallsProps {
  kind: GameKind;
  numbers: readonly number[];
  extraNumbers?: readonly number[];
  superNumber?: number | null;
  /** Given for played numbers once their draw has a result. */
  marked?: { hits: readonly number[]; extraHits: readonly number[] };
}

export function Balls({
  kind,
  numbers,
  extraNumbers = [],
  superNumber,
  marked,
}: BallsProps): ReactElement {
  const { t } = useWording();
  const { color } = GAME_LOOK[kind];
  const beside = superNumber == null ? extraNumbers : [superNumber];
  const balls = [
    ...ascending(numbers).map((number) => ({
      number,
      extra: false,
      hit: marked?.hits.includes(number),
    })),
    ...ascending(beside).map((number) => ({
      number,
      extra: true,
      hit: marked?.extraHits.includes(number),
    })),
  ];
  const spoken = balls.map(({ number, hit }, position) => {
    const name = hit ? t('slip.hit', { number }) : number;
    if (position !== numbers.length) return name;
    return `${t(superNumber == null ? 'slip.extraNumbers' : 'slip.superNumber')}: ${name}`;
  });
  return (
    <Row wrap gap="xs" accessible role="img" aria-label={spoken.join('; ')}>
      {balls.map(({ number, extra, hit }, position) => {
        const extraFill = extra && !marked ? color : undefined;
        const fill = hit ? INK.good : extraFill;
        const ball = (
          <Txt
            key={position}
            size="note"
            weight="medium"
            align="center"
            tone={fill ? 'page' : 'text'}
            style={[
              styles.ball,
              fill && { backgroundColor: fill, borderColor: fill },
              extra && { borderColor: color },
            ]}
          >
            {number}
          </Txt>
        );
        if (extra && superNumber != null)
          return (
            <Row key={position} gap="xs">
              <Txt size="small" tone="quiet">
                {t('slip.superNumber')}
              </Txt>
              {ball}
            </Row>
          );
        if (!hit) return ball;
        return (
          <View key={position} testID="hit">
            {ball}
            <View style={styles.tick}>
              <Glyph name="checkmark" tone="page" size={12} />
            </View>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  ball: {
    minWidth: 30,
    paddingHorizontal: 2,
    paddingVertical: 3.5,
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: INK.input,
    backgroundColor: INK.input,
    overflow: 'hidden',
  },
  tick: {
    position: 'absolute',
    top: -3,
    right: -3,
    borderRadius: CORNER.round,
    backgroundColor: INK.text,
  },
});
