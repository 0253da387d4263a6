// A row of played or drawn numbers. A hit is filled and ticked.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GameKind } from '../../domain/games/game';
import { ascending } from '../../domain/slips/quickTip';
import { useI18n } from '../../hooks/useI18n';
import { RADIUS, GAME_LOOK, PALETTE } from '../../theme/tokens';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';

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
  const { t } = useI18n();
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
        const fill = hit ? PALETTE.good : extraFill;
        const ball = (
          <AppText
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
          </AppText>
        );
        if (extra && superNumber != null)
          return (
            <Row key={position} gap="xs">
              <AppText size="small" tone="quiet">
                {t('slip.superNumber')}
              </AppText>
              {ball}
            </Row>
          );
        if (!hit) return ball;
        return (
          <View key={position} testID="hit">
            {ball}
            <View style={styles.tick}>
              <AppIcon name="checkmark" tone="page" size={12} />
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
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: PALETTE.input,
    backgroundColor: PALETTE.input,
    overflow: 'hidden',
  },
  tick: {
    position: 'absolute',
    top: -3,
    right: -3,
    borderRadius: RADIUS.round,
    backgroundColor: PALETTE.text,
  },
});
