// All text: one typeface, six sizes, the theme's tones.
import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { scaledText } from '../../theme/textSize';
import { PALETTE, TEXT_SIZE, TYPEFACE, type Tone } from '../../theme/tokens';

export interface AppTextProps extends TextProps {
  size?: keyof typeof TEXT_SIZE;
  weight?: keyof typeof TYPEFACE;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Caps scaling, for text that is large already or sits in a cell of a grid. */
  maxFontScale?: number;
}

const LARGE_TEXT_SCALE: Partial<Record<keyof typeof TEXT_SIZE, number>> = {
  title: 1.3,
  amount: 1.1,
};
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

/** Registered once per look, so that the web gets a class and not an inline style on every text. */
const looks = new Map<string, TextStyle>();

function lookOf({
  size = 'body',
  weight = 'regular',
  tone = 'text',
  align,
  maxFontScale,
}: AppTextProps): TextStyle {
  const key = [size, weight, tone, align, maxFontScale].join();
  const look =
    looks.get(key) ??
    StyleSheet.create({
      look: {
        ...scaledText(TEXT_SIZE[size], maxFontScale),
        color: PALETTE[tone],
        fontFamily: TYPEFACE[weight] + FALLBACK,
        fontVariant: ['tabular-nums'],
        textAlign: align,
        flexShrink: 1,
        // A browser breaks a word that is too long only within a width that it has been given.
        maxWidth: '100%',
        minWidth: 0,
      },
    }).look;
  looks.set(key, look);
  return look;
}

export function AppText({
  size = 'body',
  weight,
  tone,
  align,
  maxFontScale = LARGE_TEXT_SCALE[size],
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[lookOf({ size, weight, tone, align, maxFontScale }), style]}
      {...props}
    />
  );
}

export function Heading(props: AppTextProps): ReactElement {
  return <AppText role="heading" aria-level={2} weight="medium" {...props} />;
}

export function Note(props: AppTextProps): ReactElement {
  return <AppText size="note" tone="quiet" {...props} />;
}
