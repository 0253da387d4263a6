// The notice at the foot of a screen, with its way to Responsible play.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStack } from '../../hooks/routes';
import { useWording } from '../../hooks/useWording';
import { GAP } from '../../theme/tokens';
import { Action } from '../common/buttons';
import { Column } from '../common/layout';
import { Txt } from '../common/Txt';

export function FooterNotice(): ReactElement {
  const { t } = useWording();
  const stack = useStack();
  return (
    <Column gap="none" style={styles.footer}>
      <Txt size="small" tone="quiet" align="center">
        {t('common.footer')}
      </Txt>
      <Action
        kind="link"
        label={t('help.title')}
        onPress={() => stack.navigate('ResponsiblePlay')}
        style={styles.link}
        testID="footer-help"
      />
    </Column>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: GAP.s }, link: { alignSelf: 'center' } });
