// The card that leads a result: one large amount or verdict, and any annuity beside it.
import type { ReactElement, ReactNode } from 'react';

import type { Prize } from '../../domain/receipt';
import { useSpoken } from '../../hooks/useSpoken';
import { useWording } from '../../hooks/useWording';
import { annuityPhrase } from '../../i18n/phrases';
import { Tile } from '../common/layout';
import { Note, Txt } from '../common/Txt';

/** The longest amount that the largest size fits on a 320 px screen. */
const LARGE_CHARACTERS = 9;

export interface AmountTileProps {
  label: string;
  headline: string;
  isAmount?: boolean;
  prizes?: readonly Prize[];
  children?: ReactNode;
}

export function AmountTile({
  label,
  headline,
  isAmount,
  prizes = [],
  children,
}: AmountTileProps): ReactElement {
  const wording = useWording();
  const spoken = useSpoken(`${label}: ${headline}`, 'alert');
  const annuities = prizes.flatMap(({ annuity, count }) =>
    annuity ? Array.from({ length: count }, () => annuity) : []
  );
  return (
    <Tile gap="xs">
      <Note align="center">{label}</Note>
      <Txt
        size={isAmount && headline.length <= LARGE_CHARACTERS ? 'amount' : 'title'}
        weight="bold"
        align="center"
        mostScale={1.1}
        testID="verdict"
        {...spoken}
      >
        {headline}
      </Txt>
      {annuities.map((annuity, position) => (
        <Txt key={position} weight="medium" tone="good" align="center">
          {annuityPhrase(wording, annuity)}
        </Txt>
      ))}
      {children}
    </Tile>
  );
}
