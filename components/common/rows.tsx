// Rows of a card: a fact, a link to another screen, a switch.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, GAP, INK, TARGET } from '../../theme/tokens';
import { Glyph } from './Glyph';
import { Column, Row } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Note, Txt } from './Txt';

export interface FactRowProps {
  label: string;
  value: string;
  strong?: boolean;
}

export function FactRow({ label, value, strong }: FactRowProps): ReactElement {
  return (
    <Row spread accessible>
      {strong ? <Txt weight="medium">{label}</Txt> : <Note>{label}</Note>}
      <Txt size={strong ? 'lead' : 'note'} weight="medium">
        {value}
      </Txt>
    </Row>
  );
}

export interface LinkRowProps extends TappableProps {
  label: string;
  value?: string;
}

export function LinkRow({ label, value, style, ...props }: LinkRowProps): ReactElement {
  return (
    <Tappable style={[styles.row, style]} {...props}>
      <Row spread grow>
        <Txt weight="medium">{label}</Txt>
        {value && (
          <Txt size="note" weight="medium" tone="link">
            {value}
          </Txt>
        )}
      </Row>
      <Glyph name="chevron-forward" tone="quiet" size={18} />
    </Tappable>
  );
}

export interface SwitchRowProps extends TappableProps {
  label: string;
  note?: string;
  on: boolean;
}

/** The whole row is the switch, since the platforms' own is too small a target. */
export function SwitchRow({ label, note, on, ...props }: SwitchRowProps): ReactElement {
  return (
    <Tappable role="switch" aria-checked={on} style={styles.row} {...props}>
      <Column gap="none" grow>
        <Txt weight="medium">{label}</Txt>
        {note ? <Note>{note}</Note> : null}
      </Column>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb}>{on && <Glyph name="checkmark" tone="page" size={16} />}</View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.s, minHeight: TARGET.least },
  track: { width: 50, padding: 3, borderRadius: CORNER.round, backgroundColor: INK.outline },
  trackOn: { backgroundColor: INK.action, alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: CORNER.round,
    backgroundColor: INK.onAction,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
