// One class with its amount. Cash and annuity stand apart, and no amount reads as zero.
import type { ReactElement, ReactNode } from 'react';

import type { PrizeAmount } from '../../domain/prizes';
import { useWording } from '../../hooks/useWording';
import { annuityPhrase } from '../../i18n/phrases';
import type { Tone } from '../../theme/tokens';
import { Column, Row } from '../common/layout';
import { Txt } from '../common/Txt';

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
  const wording = useWording();
  const { amountCents = 0, annuity } = prize ?? {};
  const cash = wording.format[whole ? 'prize' : 'money'](amountCents);
  return (
    <Column gap="none" accessible testID="prize">
      <Row spread>
        <Txt weight="medium">{label}</Txt>
        {amountCents === 0 && !annuity && withoutAmount && (
          <Txt size="note" weight="medium" tone={tone}>
            {withoutAmount}
          </Txt>
        )}
        {amountCents > 0 && (
          <Txt weight="bold" tone={tone} mostScale={1.7} style={{ marginLeft: 'auto' }}>
            {cash}
          </Txt>
        )}
      </Row>
      {annuity && (
        <Txt size="note" weight="medium" tone={tone} align="right">
          {annuityPhrase(wording, annuity)}
        </Txt>
      )}
      {children}
      {note ? (
        <Txt size="small" tone="quiet">
          {note}
        </Txt>
      ) : null}
    </Column>
  );
}
