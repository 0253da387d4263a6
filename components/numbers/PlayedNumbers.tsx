// A slip's first panels and its number, before any draw. A tap shows all of its panels.
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { GameKind } from '../../domain/games/game';
import { isBlank } from '../../domain/games/grids';
import type { Panel, Play } from '../../domain/slips/slip';
import { useI18n } from '../../hooks/useI18n';
import { holdSecondTap } from '../../services/secondTap';
import { SPACING } from '../../theme/tokens';
import { AppPressable } from '../common/AppPressable';
import { AppText, Note } from '../common/AppText';
import { Column, Row } from '../common/layout';
import { Balls } from './Balls';
import { Digits } from './Digits';

const FIRST_PANELS = 2;

export interface PlayedNumbersProps {
  play: Play;
  kind: GameKind | undefined;
}

export function PlayedNumbers({ play, kind = 'lotto' }: PlayedNumbersProps): ReactElement {
  const { t, format } = useI18n();
  const [showsAll, setShowsAll] = useState(false);
  const panels = play.panels.filter((panel) => !isBlank(panel));
  if (panels.length === 0) return <Digits digits={play.slipNumber} />;

  const row = (
    { numbers, extraNumbers, kenoType, stakeCents }: Panel,
    at: number
  ): ReactElement => (
    <Row key={at} gap="xs" testID="card-row">
      {panels.length > 1 && (
        <Note maxFontScale={1.3} style={styles.place}>
          {at + 1}
        </Note>
      )}
      <Column gap="none" grow>
        {stakeCents != null && (
          <Note>{t('slip.keno', { type: kenoType, stake: format.prize(stakeCents) })}</Note>
        )}
        <Balls kind={kind} numbers={numbers} extraNumbers={extraNumbers} />
      </Column>
    </Row>
  );
  const rows = (showsAll ? panels : panels.slice(0, FIRST_PANELS)).map(row);
  const slipNumber = <Note>{`${t('slip.number')} ${play.slipNumber}`}</Note>;
  const further = panels.length - FIRST_PANELS;
  if (further <= 0) {
    return (
      <Column gap="xs">
        {rows}
        {slipNumber}
      </Column>
    );
  }

  function toggle(): void {
    holdSecondTap();
    setShowsAll(!showsAll);
  }

  return (
    <AppPressable aria-expanded={showsAll} onPress={toggle} style={styles.rows} testID="all-rows">
      {rows}
      <AppText size="note" weight="medium" tone="link">
        {showsAll ? t('replay.fewerPanels') : t('replay.allPanels', { count: panels.length })}
      </AppText>
      {slipNumber}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xs },
  place: { width: 22, flexShrink: 0 },
});
