// One option among several, and the group that names them.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER, GAP, INK, TARGET, type Tone } from '../../theme/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Row } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

export interface ChipProps extends TappableProps {
  label: string;
  note?: string;
  /** Left out for a chip that is a plain button. */
  chosen?: boolean;
  grow?: boolean;
  icon?: GlyphName;
  tone?: Tone;
}

export function Chip({
  label,
  note,
  chosen,
  grow,
  icon,
  tone,
  role,
  ...props
}: ChipProps): ReactElement {
  const state = role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen };
  return (
    <Tappable
      role={role ?? (chosen === undefined ? 'button' : 'radio')}
      style={[styles.chip, chosen && styles.chosen, grow && styles.grow]}
      {...state}
      {...props}
    >
      <Row gap="none" style={styles.content}>
        <Txt size="note" weight="medium" tone={tone} align="center">
          {label}
        </Txt>
        {icon && <Glyph name={icon} tone={tone} size={12} />}
      </Row>
      {note && (
        <Txt size="small" tone="quiet" align="center" style={styles.content}>
          {note}
        </Txt>
      )}
    </Tappable>
  );
}

export interface ChipGroupProps {
  label: string;
  role?: 'radiogroup' | 'group' | 'tablist';
  children: ReactNode;
}

export function ChipGroup({ label, role = 'radiogroup', children }: ChipGroupProps): ReactElement {
  return (
    <Row wrap role={role} aria-label={label} style={styles.group}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: TARGET.least,
    minHeight: TARGET.least,
    maxWidth: '100%',
    padding: GAP.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    borderWidth: 2,
    borderColor: INK.input,
    backgroundColor: INK.input,
  },
  chosen: { borderColor: INK.link, backgroundColor: INK.page },
  grow: { flexGrow: 1 },
  content: { maxWidth: '100%' },
  group: { alignItems: 'stretch', gap: 6 },
});
