// Rows, columns and cards, spaced by the theme.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CORNER, GAP, INK } from '../../theme/tokens';

export interface BoxProps extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes the room that its row has left. */
  grow?: boolean;
}

export interface RowProps extends BoxProps {
  /** Breaks into lines where large text needs it. */
  wrap?: boolean;
  /** Pushes its ends apart. It wraps too. */
  spread?: boolean;
}

export function Column({ gap = 's', grow, style, ...props }: BoxProps): ReactElement {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...props} />;
}

export function Row({ wrap, spread, style, ...props }: RowProps): ReactElement {
  return (
    <Column style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
  );
}

export function Tile({ style, ...props }: BoxProps): ReactElement {
  return <Column style={[TILE, style]} {...props} />;
}

export function Rule(): ReactElement {
  return <View style={styles.rule} />;
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: GAP.xs },
  s: { gap: GAP.s },
  m: { gap: GAP.m },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  tile: { backgroundColor: INK.card, borderRadius: CORNER.card, padding: GAP.m },
  rule: { height: 1, backgroundColor: INK.input },
});

/** For a card that is pressed as a whole. */
export const TILE = styles.tile;
