// A digit string, with its matching final digits boxed.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { GAP, INK } from '../../theme/tokens';
import { Row } from '../common/layout';
import { Txt } from '../common/Txt';

export function Digits({
  digits,
  matched = 0,
}: {
  digits: string;
  matched?: number;
}): ReactElement {
  const { t } = useWording();
  const spelled = [...digits].join(' ');
  const cut = digits.length - matched;
  return (
    <Row
      gap="none"
      accessible
      role="img"
      aria-label={matched ? t('slip.digitsHit', { digits: spelled, count: matched }) : spelled}
    >
      <Txt weight="medium" style={styles.digits}>
        {digits.slice(0, cut)}
      </Txt>
      {matched > 0 && (
        <Txt weight="bold" tone="page" style={[styles.digits, styles.matched]} testID="hit">
          {digits.slice(cut)}
        </Txt>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  digits: { letterSpacing: 3, flexShrink: 0 },
  matched: { backgroundColor: INK.good, borderRadius: GAP.xs, paddingLeft: 3, overflow: 'hidden' },
});
