// The link in the editor's title bar. With large text it takes two lines, to leave the title room.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../hooks/useI18n';
import { textScale } from '../../theme/textSize';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';

export function HowToPlayLink({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useI18n();
  return (
    <AppPressable
      onPress={onPress}
      style={[styles.link, textScale() > 1 && styles.narrow]}
      testID="how-to-play"
    >
      <AppText size="note" weight="medium" tone="link" align="right" maxFontScale={1.1}>
        {t('editor.howToPlay')}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET.least, paddingRight: SPACING.s, justifyContent: 'center' },
  narrow: { width: 52, paddingRight: 0 },
});
