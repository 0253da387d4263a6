// Rows, columns and cards, spaced by the theme.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING, PALETTE } from '../../theme/tokens';

export interface BoxProps extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes the room that its row has left. */
  grow?: boolean;
}

export interface RowProps extends BoxProps {
  /** Breaks into lines where large text needs it. */
  wrap?: boolean;
  /** Spreads its children with `space-between`, and wraps. */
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

export function AppCard({ style, ...props }: BoxProps): ReactElement {
  return <Column style={[CARD_STYLE, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={styles.rule} />;
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: SPACING.xs },
  s: { gap: SPACING.s },
  sm: { gap: SPACING.sm },
  m: { gap: SPACING.m },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  card: { backgroundColor: PALETTE.card, borderRadius: RADIUS.card, padding: SPACING.m },
  rule: { height: 1, backgroundColor: PALETTE.input },
});

/** For a card that is pressed as a whole. */
export const CARD_STYLE = styles.card;
