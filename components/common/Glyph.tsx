// An icon. It is decoration: the control around it carries the name.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { INK, type Tone } from '../../theme/tokens';

export type GlyphName = keyof typeof Ionicons.glyphMap;

export interface GlyphProps {
  name: GlyphName;
  tone?: Tone;
  size?: number;
}

/** The font is loaded at start, so one text does what the library's component takes three for. */
export function Glyph({ name, tone = 'text', size = 24 }: GlyphProps): ReactElement {
  const look = { width: size, fontSize: size, lineHeight: size, color: INK[tone] };
  return (
    <Text aria-hidden allowFontScaling={false} selectable={false} style={[styles.glyph, look]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), flexShrink: 0 },
});
