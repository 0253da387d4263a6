// A digit string, with its matching final digits boxed.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../hooks/useI18n';
import { SPACING, PALETTE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';

export function Digits({
  digits,
  matched = 0,
}: {
  digits: string;
  matched?: number;
}): ReactElement {
  const { t } = useI18n();
  const spelled = [...digits].join(' ');
  const cut = digits.length - matched;
  return (
    <Row
      gap="none"
      accessible
      role="img"
      aria-label={matched ? t('slip.digitsHit', { digits: spelled, count: matched }) : spelled}
    >
      <AppText weight="medium" style={styles.digits}>
        {digits.slice(0, cut)}
      </AppText>
      {matched > 0 && (
        <AppText weight="bold" tone="page" style={[styles.digits, styles.matched]} testID="hit">
          {digits.slice(cut)}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  digits: { letterSpacing: 3, flexShrink: 0 },
  matched: {
    backgroundColor: PALETTE.good,
    borderRadius: SPACING.xs,
    paddingLeft: 3,
    overflow: 'hidden',
  },
});
