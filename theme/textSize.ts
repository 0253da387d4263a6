// Text sizes that follow the player's setting: the system's on a phone, the browser's on the web.
import { PixelRatio, Platform, type TextStyle } from 'react-native';

const BROWSER_DEFAULT_PX = 16;

/** How many times its normal size text is, for a layout that has to follow it. */
export function textScale(): number {
  if (Platform.OS !== 'web') return PixelRatio.getFontScale();
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;
}

/** A phone scales by itself, up to the text's `maxFontSizeMultiplier`. */
export function scaledText(size: number, most?: number): TextStyle {
  const lineHeight = Math.round(size * (size >= 20 ? 1.2 : 1.35));
  if (Platform.OS !== 'web') return { fontSize: size, lineHeight };
  const css = (px: number): number => {
    const rem = `${px / BROWSER_DEFAULT_PX}rem`;
    return (most ? `min(${rem}, ${px * most}px)` : rem) as unknown as number;
  };
  return { fontSize: css(size), lineHeight: css(lineHeight) };
}
