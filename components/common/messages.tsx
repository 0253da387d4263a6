// Ways to tell the player something in place: a pill, an error line, a notice, a whole state.
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useSpoken } from '../../hooks/useSpoken';
import { useWording } from '../../hooks/useWording';
import { CORNER, GAP, INK, wash, type Tone } from '../../theme/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Column, Row } from './layout';
import { Heading, Note, Txt } from './Txt';

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: wash(tone) }]}>
      <Txt size="small" weight="medium" tone={tone} mostScale={1.4}>
        {label}
      </Txt>
    </View>
  );
}

export function ErrorLine({ text }: { text: string | undefined }): ReactElement | null {
  const spoken = useSpoken(text, 'alert');
  if (!text) return null;
  return (
    <Row gap="xs" style={styles.shrink} {...spoken}>
      <Glyph name="alert-circle-outline" tone="wrong" size={16} />
      <Txt size="note" tone="wrong">
        {text}
      </Txt>
    </Row>
  );
}

export const TONE_GLYPHS = {
  quiet: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  waiting: 'time-outline',
  wrong: 'alert-circle-outline',
} as const;

export interface NoticeProps {
  tone: keyof typeof TONE_GLYPHS;
  title?: string;
  text?: string;
  icon?: GlyphName;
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
  const spoken = useSpoken(!silent && [title, text].filter(Boolean).join('. '), 'alert');
  return (
    <Column testID={testID} style={[styles.notice, { backgroundColor: wash(tone) }]}>
      <Row style={styles.top} {...(!silent && spoken)}>
        <Glyph name={icon ?? TONE_GLYPHS[tone]} tone={tone} size={20} />
        <Column gap="none" grow>
          {title ? (
            <Txt size="note" weight="medium">
              {title}
            </Txt>
          ) : null}
          {text ? <Txt size="note">{text}</Txt> : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

export interface BlankStateProps {
  icon: GlyphName;
  title: string;
  text?: string;
  testID?: string;
  children?: ReactNode;
}

/** An empty or failed state. Its children say what to do next. */
export function BlankState({ icon, title, text, testID, children }: BlankStateProps): ReactElement {
  const spoken = useSpoken(title);
  return (
    <Column gap="m" testID={testID} style={styles.blank}>
      <Column style={styles.centred} {...spoken}>
        <Glyph name={icon} tone="quiet" size={44} />
        <Heading size="lead" align="center" mostScale={1.6} style={styles.whole}>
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

export function Busy(): ReactElement {
  const { t } = useWording();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={INK.link} style={styles.blank} />
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: GAP.xs,
    paddingHorizontal: GAP.s,
    paddingVertical: 2,
    maxWidth: '100%',
    flexShrink: 1,
  },
  notice: { borderRadius: CORNER.control, padding: 12 },
  top: { alignItems: 'flex-start' },
  shrink: { flexShrink: 1 },
  blank: { paddingVertical: GAP.xl },
  centred: { alignItems: 'center' },
  whole: { alignSelf: 'stretch' },
});
