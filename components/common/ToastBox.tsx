// The frame of a toast, with its tone's icon.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ToastMessage } from '../../stores/toastStore';
import { RADIUS, SPACING, PALETTE, TOUCH_TARGET } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { Row, type RowProps } from './layout';
import { TONE_ICONS } from './messages';

export const LEAST_HEIGHT = TOUCH_TARGET.button + SPACING.s;

const TEST_IDS = { good: 'toast-good', quiet: 'toast-quiet', error: 'toast-wrong' };

export function ToastBox({
  tone,
  children,
  ...props
}: RowProps & Pick<ToastMessage, 'tone'>): ReactElement {
  return (
    <Row testID={TEST_IDS[tone]} style={[styles.box, { borderColor: PALETTE[tone] }]} {...props}>
      <AppIcon name={TONE_ICONS[tone]} tone={tone} />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    alignSelf: 'stretch',
    minHeight: LEAST_HEIGHT,
    marginHorizontal: SPACING.s,
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    backgroundColor: PALETTE.input,
  },
});
