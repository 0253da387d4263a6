// One class with its amount. Cash and annuity stand apart.
import type { ReactElement } from 'react';

import type { PrizeAmount } from '../../domain/prizes';
import { useWording } from '../../hooks/useWording';
import { annuityPhrase } from '../../i18n/phrases';
import type { Tone } from '../../theme/tokens';
import { Column, Row } from '../common/layout';
import { Txt } from '../common/Txt';

export interface PrizeLineProps {
  label: string;
  prize: PrizeAmount;
  note?: string;
  tone?: Tone;
  /** Leaves out decimals where there are none. */
  whole?: boolean;
}

export function PrizeLine({ label, prize, note, tone, whole }: PrizeLineProps): ReactElement {
  const wording = useWording();
  const { amountCents, annuity } = prize;
  const cash = wording.format[whole ? 'prize' : 'money'](amountCents);
  return (
    <Column gap="none" accessible testID="prize">
      <Row spread>
        <Txt size="note">{label}</Txt>
        {(amountCents > 0 || !annuity) && (
          <Txt weight="bold" tone={tone} mostScale={1.7}>
            {cash}
          </Txt>
        )}
      </Row>
      {annuity && (
        <Txt size="note" weight="medium" tone={tone} align="right">
          {annuityPhrase(wording, annuity)}
        </Txt>
      )}
      {note ? (
        <Txt size="small" tone="quiet">
          {note}
        </Txt>
      ) : null}
    </Column>
  );
}
