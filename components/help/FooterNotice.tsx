// The notice at the foot of a screen, with its ways to Responsible play and About.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStack } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Column, Row } from '../common/layout';

export function FooterNotice(): ReactElement {
  const { t } = useI18n();
  const stack = useStack();
  return (
    <Column gap="none" style={styles.footer}>
      <AppText size="small" tone="quiet" align="center">
        {t('common.footer')}
      </AppText>
      <Row wrap gap="none" style={styles.links}>
        <AppButton
          kind="link"
          label={t('help.title')}
          onPress={() => stack.navigate('ResponsiblePlay')}
          testID="footer-help"
        />
        <AppButton
          kind="link"
          label={t('about.link')}
          onPress={() => stack.navigate('About')}
          testID="footer-about"
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.s },
  links: { justifyContent: 'center', columnGap: SPACING.l },
});
