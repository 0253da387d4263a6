// The compact buttons around the grid, which share their row, and one that opens a sheet.
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTE, RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppIcon } from '../common/AppIcon';
import { AppPressable, type AppPressableProps } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';

export function ToolButton({
  label,
  children,
  ...props
}: AppPressableProps & { label: string }): ReactElement {
  return (
    <AppPressable style={styles.tool} {...props}>
      <AppText size="note" weight="medium" align="center">
        {label}
      </AppText>
      {children}
    </AppPressable>
  );
}

export interface SheetButtonProps {
  label: string;
  title: string;
  testID: string;
  /** Rendered only while the sheet is open. */
  children: (close: () => void) => ReactNode;
}

export function SheetButton({ label, title, testID, children }: SheetButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <ToolButton label={label} aria-expanded={open} onPress={() => setOpen(true)} testID={testID}>
        <AppIcon name="chevron-down" tone="quiet" size={14} />
      </ToolButton>
      {open && (
        <Sheet title={title} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET.least,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: PALETTE.input,
  },
});
