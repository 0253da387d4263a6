// Buttons with a label, with an icon alone, and as a text link.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, PALETTE, TOUCH_TARGET, type Tone } from '../../theme/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';

const TONES = { main: 'onAction', plain: 'text', danger: 'error', link: 'link' } as const;

export interface AppButtonProps extends AppPressableProps {
  label: string;
  icon?: IconName;
  kind?: keyof typeof TONES;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function AppButton({
  label,
  icon,
  kind = 'plain',
  grow,
  style,
  ...props
}: AppButtonProps): ReactElement {
  const isLink = kind === 'link';
  return (
    <AppPressable style={[styles.action, styles[kind], grow && styles.grow, style]} {...props}>
      {icon && <AppIcon name={icon} tone={TONES[kind]} size={isLink ? 18 : 20} />}
      <AppText
        weight="medium"
        size={isLink ? 'note' : 'body'}
        tone={TONES[kind]}
        maxFontScale={isLink ? undefined : 1.6}
        align={isLink ? undefined : 'center'}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

export interface IconButtonProps extends AppPressableProps {
  label: string;
  icon: IconName;
  tone?: Tone;
}

export function IconButton({ label, icon, tone, style, ...props }: IconButtonProps): ReactElement {
  return (
    <AppPressable aria-label={label} style={[styles.icon, style]} {...props}>
      <AppIcon name={icon} tone={tone} />
    </AppPressable>
  );
}

const box = {
  minHeight: TOUCH_TARGET.button,
  paddingHorizontal: SPACING.sm,
  paddingVertical: SPACING.s,
} as const;

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    borderRadius: RADIUS.control,
    maxWidth: '100%',
  },
  main: { ...box, backgroundColor: PALETTE.action },
  plain: { ...box, backgroundColor: PALETTE.input },
  danger: { ...box, backgroundColor: PALETTE.input },
  link: {
    minHeight: TOUCH_TARGET.least,
    minWidth: TOUCH_TARGET.least,
    gap: SPACING.xs,
    alignSelf: 'flex-start',
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  icon: {
    width: TOUCH_TARGET.least,
    height: TOUCH_TARGET.least,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
