// The head of a card about a game: its badge, a title with notes, and something at the end.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GameKind } from '../../domain/game';
import { CORNER, GAME_LOOK, INK } from '../../theme/tokens';
import { Column, Row } from '../common/layout';
import { Note, Txt } from '../common/Txt';

export interface GameLineProps {
  kind: GameKind | undefined;
  title: string;
  notes?: readonly (string | false | undefined)[];
  /** Stands beside the title, or under it where there is no room. */
  end?: ReactNode;
  children?: ReactNode;
}

export function GameLine({ kind, title, notes = [], end, children }: GameLineProps): ReactElement {
  const { color, mark } = kind ? GAME_LOOK[kind] : { color: INK.quiet, mark: '?' };
  return (
    <Row style={styles.line}>
      <View aria-hidden style={[styles.badge, { backgroundColor: color }]}>
        <Txt size="small" weight="bold" tone="page" mostScale={1}>
          {mark}
        </Txt>
      </View>
      <Column gap="none" grow>
        <Row spread>
          <Txt weight="medium" mostScale={1.6} style={styles.title}>
            {title}
          </Txt>
          {end}
        </Row>
        {notes.map((note, position) => (note ? <Note key={position}>{note}</Note> : null))}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { gap: 12 },
  title: { flexGrow: 1, flexBasis: 120 },
  badge: {
    width: 40,
    height: 40,
    borderRadius: CORNER.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
