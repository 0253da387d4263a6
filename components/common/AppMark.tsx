// The app's mark, with its name and its operator's.
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useI18n } from '../../hooks/useI18n';
import { OPERATOR } from '../../operator';
import { AppText, Note } from './AppText';

const MARK_SIZE = 168;

export function AppMark(): ReactElement {
  const { t, language } = useI18n();
  return (
    <View style={styles.block}>
      <Image aria-hidden source={require('../../assets/mark.png')} style={styles.mark} />
      <AppText size="lead" weight="medium" align="center" maxFontScale={1.3}>
        {OPERATOR.texts[language].appName}
      </AppText>
      <Note align="center">{t('about.by', { name: OPERATOR.name })}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center' },
  // The picture is also Android's adaptive icon, whose outer sixth is empty on every side.
  mark: { width: MARK_SIZE, height: MARK_SIZE, marginVertical: -MARK_SIZE / 6 },
});
