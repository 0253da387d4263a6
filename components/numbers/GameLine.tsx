// The head of a card about a game: its badge, a title with notes, and something at the end.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Game } from '../../domain/games/game';
import type { OrderSummary } from '../../domain/orders/orderSummary';
import { spanOf } from '../../domain/slips/term';
import { RADIUS, GAME_LOOK, PALETTE, SPACING } from '../../theme/tokens';
import { Note, AppText } from '../common/AppText';
import { Column, Row } from '../common/layout';

export interface GameLineProps {
  game: Game | undefined;
  /** A checked order, which says what was sold whatever is on offer today. */
  sold?: OrderSummary;
  title: string;
  /** For a player's own text: it gets the whole width before it wraps, so that no word breaks. */
  titleFirst?: boolean;
  notes?: readonly (string | false | undefined)[];
  /** Stands beside the title, or under it where there is no room. */
  end?: ReactNode;
  children?: ReactNode;
}

function drawCount(game: Game | undefined, sold: GameLineProps['sold']): number | undefined {
  if (sold?.term) return sold.term.dateCount;
  return game && spanOf({ drawDays: game.drawDays, weeks: 1 }, game).draws;
}

export function GameLine({
  game,
  sold,
  title,
  titleFirst,
  notes = [],
  end,
  children,
}: GameLineProps): ReactElement {
  const kind = sold?.gameKind ?? game?.kind;
  const { color, mark } = kind ? GAME_LOOK[kind] : { color: PALETTE.quiet, mark: '?' };
  return (
    <Row style={styles.line}>
      <View aria-hidden style={[styles.badge, { backgroundColor: color }]} testID="game-badge">
        <AppText size="small" weight="bold" tone="page" maxFontScale={1}>
          {mark ?? drawCount(game, sold)}
        </AppText>
      </View>
      <Column gap="none" grow>
        <Row spread>
          <AppText weight="medium" maxFontScale={1.6} style={!titleFirst && styles.title}>
            {title}
          </AppText>
          {end}
        </Row>
        {notes.map((note, position) => (note ? <Note key={position}>{note}</Note> : null))}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { gap: SPACING.sm },
  title: { flexGrow: 1, flexBasis: 120 },
  badge: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
