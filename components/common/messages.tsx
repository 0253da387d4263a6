// Ways to tell the player something in place: a pill, an error line, a notice, a whole state.
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useI18n } from '../../hooks/useI18n';
import { RADIUS, SPACING, PALETTE, tint, type Tone } from '../../theme/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { Heading, Note, AppText } from './AppText';
import { Column, Row } from './layout';

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tint(tone) }]}>
      <AppText size="small" weight="medium" tone={tone} maxFontScale={1.4}>
        {label}
      </AppText>
    </View>
  );
}

export function ErrorLine({ text }: { text: string | undefined }): ReactElement | null {
  const spoken = useAnnouncement(text, 'alert');
  if (!text) return null;
  return (
    <Row gap="xs" style={styles.shrink} {...spoken}>
      <AppIcon name="alert-circle-outline" tone="error" size={16} />
      <AppText size="note" tone="error">
        {text}
      </AppText>
    </Row>
  );
}

export const TONE_ICONS = {
  quiet: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  waiting: 'time-outline',
  error: 'alert-circle-outline',
} as const;

export interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  title?: string;
  text?: string;
  icon?: IconName;
  /** For a notice that repeats down a list, which a screen reader should not call out. */
  silent?: boolean;
  testID?: string;
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  text,
  icon,
  silent,
  testID,
  children,
}: NoticeProps): ReactElement {
  const spoken = useAnnouncement(!silent && [title, text].filter(Boolean).join('. '), 'alert');
  return (
    <Column testID={testID} style={[styles.notice, { backgroundColor: tint(tone) }]}>
      <Row style={styles.top} {...(!silent && spoken)}>
        <AppIcon name={icon ?? TONE_ICONS[tone]} tone={tone} size={20} />
        <Column gap="none" grow>
          {title ? (
            <AppText size="note" weight="medium">
              {title}
            </AppText>
          ) : null}
          {text ? <AppText size="note">{text}</AppText> : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  testID?: string;
  children?: ReactNode;
}

/** An empty or failed state. Its children say what to do next. */
export function EmptyState({ icon, title, text, testID, children }: EmptyStateProps): ReactElement {
  const spoken = useAnnouncement(title);
  return (
    <Column gap="m" testID={testID} style={styles.blank}>
      <Column style={styles.centred} {...spoken}>
        <AppIcon name={icon} tone="quiet" size={44} />
        <Heading size="lead" align="center" maxFontScale={1.6} style={styles.whole}>
          {title}
        </Heading>
        {text && (
          <Note align="center" style={styles.whole}>
            {text}
          </Note>
        )}
      </Column>
      {children}
    </Column>
  );
}

export function Spinner(): ReactElement {
  const { t } = useI18n();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={PALETTE.link} style={styles.blank} />
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: SPACING.xs,
    paddingHorizontal: SPACING.s,
    paddingVertical: 2,
    maxWidth: '100%',
    flexShrink: 1,
  },
  notice: { borderRadius: RADIUS.control, padding: SPACING.sm },
  top: { alignItems: 'flex-start' },
  shrink: { flexShrink: 1 },
  blank: { paddingVertical: SPACING.xl },
  centred: { alignItems: 'center' },
  whole: { alignSelf: 'stretch' },
});
