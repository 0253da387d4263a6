// One option among several, and the group that names them.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, PALETTE, TOUCH_TARGET, type Tone } from '../../theme/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Row } from './layout';

export interface ChipProps extends AppPressableProps {
  label: string;
  note?: string;
  /** Left out for a chip that is a plain button. */
  chosen?: boolean;
  grow?: boolean;
  icon?: IconName;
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
    <AppPressable
      role={role ?? (chosen === undefined ? 'button' : 'radio')}
      style={[styles.chip, chosen && styles.chosen, grow && styles.grow]}
      {...state}
      {...props}
    >
      <Row gap="none" style={styles.content}>
        <AppText size="note" weight="medium" tone={tone} align="center">
          {label}
        </AppText>
        {icon && <AppIcon name={icon} tone={tone} size={12} />}
      </Row>
      {note && (
        <AppText size="small" tone="quiet" align="center" style={styles.content}>
          {note}
        </AppText>
      )}
    </AppPressable>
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
    minWidth: TOUCH_TARGET.least,
    minHeight: TOUCH_TARGET.least,
    maxWidth: '100%',
    padding: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: PALETTE.input,
    backgroundColor: PALETTE.input,
  },
  chosen: { borderColor: PALETTE.link, backgroundColor: PALETTE.page },
  grow: { flexGrow: 1 },
  content: { maxWidth: '100%' },
  group: { alignItems: 'stretch', gap: 6, maxWidth: '100%' },
});
