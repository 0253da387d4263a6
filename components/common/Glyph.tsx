// An icon. It is decoration: the control around it carries the name.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { INK, type Tone } from '../../theme/tokens';

export type GlyphName = ComponentProps<typeof Ionicons>['name'];

export interface GlyphProps {
  name: GlyphName;
  tone?: Tone;
  size?: number;
}

export function Glyph({ name, tone = 'text', size = 24 }: GlyphProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={INK[tone]} style={{ lineHeight: size }} />
    </View>
  );
}
