// The head of a card about a game: its badge, a title with notes, and something at the end.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GameKind } from '../../domain/games/game';
import { RADIUS, GAME_LOOK, PALETTE, SPACING } from '../../theme/tokens';
import { Note, AppText } from '../common/AppText';
import { Column, Row } from '../common/layout';

export interface GameLineProps {
  kind: GameKind | undefined;
  title: string;
  notes?: readonly (string | false | undefined)[];
  /** Stands beside the title, or under it where there is no room. */
  end?: ReactNode;
  children?: ReactNode;
}

export function GameLine({ kind, title, notes = [], end, children }: GameLineProps): ReactElement {
  const { color, mark } = kind ? GAME_LOOK[kind] : { color: PALETTE.quiet, mark: '?' };
  return (
    <Row style={styles.line}>
      <View aria-hidden style={[styles.badge, { backgroundColor: color }]}>
        <AppText size="small" weight="bold" tone="page" maxFontScale={1}>
          {mark}
        </AppText>
      </View>
      <Column gap="none" grow>
        <Row spread>
          <AppText weight="medium" maxFontScale={1.6} style={styles.title}>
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
