// The notice at the foot of a screen, with its way to Responsible play.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStack } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Column } from '../common/layout';

export function FooterNotice(): ReactElement {
  const { t } = useI18n();
  const stack = useStack();
  return (
    <Column gap="none" style={styles.footer}>
      <AppText size="small" tone="quiet" align="center">
        {t('common.footer')}
      </AppText>
      <AppButton
        kind="link"
        label={t('help.title')}
        onPress={() => stack.navigate('ResponsiblePlay')}
        style={styles.link}
        testID="footer-help"
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.s },
  link: { alignSelf: 'center' },
});
