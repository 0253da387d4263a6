// Buttons with a label, with an icon alone, and as a text link.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER, GAP, INK, TARGET, type Tone } from '../../theme/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

const TONES = { main: 'onAction', plain: 'text', danger: 'wrong', link: 'link' } as const;

export interface ActionProps extends TappableProps {
  label: string;
  icon?: GlyphName;
  kind?: keyof typeof TONES;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Action({
  label,
  icon,
  kind = 'plain',
  grow,
  style,
  ...props
}: ActionProps): ReactElement {
  const isLink = kind === 'link';
  return (
    <Tappable style={[styles.action, styles[kind], grow && styles.grow, style]} {...props}>
      {icon && <Glyph name={icon} tone={TONES[kind]} size={isLink ? 18 : 20} />}
      <Txt
        weight="medium"
        size={isLink ? 'note' : 'body'}
        tone={TONES[kind]}
        mostScale={isLink ? undefined : 1.6}
        align={isLink ? undefined : 'center'}
      >
        {label}
      </Txt>
    </Tappable>
  );
}

export interface GlyphActionProps extends TappableProps {
  label: string;
  icon: GlyphName;
  tone?: Tone;
  filled?: boolean;
}

export function GlyphAction({
  label,
  icon,
  tone,
  filled,
  style,
  ...props
}: GlyphActionProps): ReactElement {
  return (
    <Tappable aria-label={label} style={[styles.glyph, filled && styles.filled, style]} {...props}>
      <Glyph name={icon} tone={tone} />
    </Tappable>
  );
}

const box = { minHeight: TARGET.button, paddingHorizontal: 12, paddingVertical: GAP.s } as const;

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.s,
    borderRadius: CORNER.control,
    maxWidth: '100%',
  },
  main: { ...box, backgroundColor: INK.action },
  plain: { ...box, backgroundColor: INK.input },
  danger: { ...box, backgroundColor: INK.input },
  link: { minHeight: TARGET.least, minWidth: TARGET.least, gap: GAP.xs, alignSelf: 'flex-start' },
  grow: { flexGrow: 1, flexShrink: 1 },
  glyph: {
    width: TARGET.least,
    height: TARGET.least,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: {
    width: TARGET.button,
    height: TARGET.button,
    borderRadius: CORNER.control,
    backgroundColor: INK.input,
  },
});
