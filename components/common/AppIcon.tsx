// An icon. It is decoration: the control around it carries the name.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { PALETTE, type Tone } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface AppIconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** The font is loaded at start, so a plain Text is enough, and cheaper than the library's component. */
export function AppIcon({ name, tone = 'text', size = 24 }: AppIconProps): ReactElement {
  const look = { width: size, fontSize: size, lineHeight: size, color: PALETTE[tone] };
  return (
    <Text aria-hidden allowFontScaling={false} selectable={false} style={[styles.icon, look]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: Ionicons.getFontFamily(), flexShrink: 0 },
});
