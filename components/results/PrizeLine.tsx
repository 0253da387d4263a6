// One class with its amount. Cash and annuity stand apart, and no amount reads as zero.
import type { ReactElement, ReactNode } from 'react';

import type { PrizeAmount } from '../../domain/games/prizes';
import { useI18n } from '../../hooks/useI18n';
import { annuityPhrase } from '../../i18n/phrases';
import type { Tone } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/layout';

export interface PrizeLineProps {
  label: string;
  /** Left out while the amount is not known. */
  prize?: PrizeAmount;
  /** Shown for a prize that is neither cash nor an annuity. */
  withoutAmount?: string;
  note?: string;
  tone?: Tone;
  /** Leaves out decimals where there are none. */
  whole?: boolean;
  children?: ReactNode;
}

export function PrizeLine({
  label,
  prize,
  withoutAmount,
  note,
  tone,
  whole,
  children,
}: PrizeLineProps): ReactElement {
  const i18n = useI18n();
  const { amountCents = 0, annuity } = prize ?? {};
  const cash = i18n.format[whole ? 'prize' : 'money'](amountCents);
  return (
    <Column gap="none" accessible testID="prize">
      <Row spread>
        <AppText weight="medium">{label}</AppText>
        {amountCents === 0 && !annuity && withoutAmount && (
          <AppText size="note" weight="medium" tone={tone}>
            {withoutAmount}
          </AppText>
        )}
        {amountCents > 0 && (
          <AppText weight="bold" tone={tone} maxFontScale={1.7} style={{ marginLeft: 'auto' }}>
            {cash}
          </AppText>
        )}
      </Row>
      {annuity && (
        <AppText size="note" weight="medium" tone={tone} align="right">
          {annuityPhrase(i18n, annuity)}
        </AppText>
      )}
      {children}
      {note ? (
        <AppText size="small" tone="quiet">
          {note}
        </AppText>
      ) : null}
    </Column>
  );
}
