// Rows of a card: a fact, a link to another screen, a switch.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, PALETTE, TOUCH_TARGET } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { Note, AppText } from './AppText';
import { Column, Row } from './layout';

export interface FactRowProps {
  label: string;
  value: string;
  strong?: boolean;
}

export function FactRow({ label, value, strong }: FactRowProps): ReactElement {
  return (
    <Row spread accessible>
      {strong ? <AppText weight="medium">{label}</AppText> : <Note>{label}</Note>}
      <AppText size={strong ? 'lead' : 'note'} weight="medium">
        {value}
      </AppText>
    </Row>
  );
}

export interface LinkRowProps extends AppPressableProps {
  label: string;
  value?: string;
}

export function LinkRow({ label, value, style, ...props }: LinkRowProps): ReactElement {
  return (
    <AppPressable style={[styles.row, style]} {...props}>
      <Row spread grow>
        <AppText weight="medium">{label}</AppText>
        {value && (
          <AppText size="note" weight="medium" tone="link">
            {value}
          </AppText>
        )}
      </Row>
      <AppIcon name="chevron-forward" tone="quiet" size={18} />
    </AppPressable>
  );
}

export interface SwitchRowProps extends AppPressableProps {
  label: string;
  note?: string;
  on: boolean;
}

/** The whole row is the switch, since the platforms' own is too small a target. */
export function SwitchRow({ label, note, on, ...props }: SwitchRowProps): ReactElement {
  return (
    <AppPressable role="switch" aria-checked={on} style={styles.row} {...props}>
      <Column gap="none" grow>
        <AppText weight="medium">{label}</AppText>
        {note ? <Note>{note}</Note> : null}
      </Column>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb}>{on && <AppIcon name="checkmark" tone="page" size={16} />}</View>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    minHeight: TOUCH_TARGET.least,
  },
  track: { width: 50, padding: 3, borderRadius: RADIUS.round, backgroundColor: PALETTE.outline },
  trackOn: { backgroundColor: PALETTE.action, alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.round,
    backgroundColor: PALETTE.onAction,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
