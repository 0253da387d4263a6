// The card that leads a result: one large amount or verdict, and any annuity beside it.
import type { ReactElement, ReactNode } from 'react';

import type { Prize } from '../../domain/orders/receipt';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useI18n } from '../../hooks/useI18n';
import { annuityPhrase } from '../../i18n/phrases';
import { Note, AppText } from '../common/AppText';
import { AppCard } from '../common/layout';

/** The longest amount that the largest size fits on a 320 px screen. */
const LARGE_CHARACTERS = 9;

export interface AmountCardProps {
  label: string;
  headline: string;
  isAmount?: boolean;
  prizes?: readonly Prize[];
  children?: ReactNode;
}

export function AmountCard({
  label,
  headline,
  isAmount,
  prizes = [],
  children,
}: AmountCardProps): ReactElement {
  const i18n = useI18n();
  const spoken = useAnnouncement(`${label}: ${headline}`, 'alert');
  const annuities = prizes.flatMap(({ annuity, count }) =>
    annuity ? Array.from({ length: count }, () => annuity) : []
  );
  return (
    <AppCard gap="xs">
      <Note align="center">{label}</Note>
      <AppText
        size={isAmount && headline.length <= LARGE_CHARACTERS ? 'amount' : 'title'}
        weight="bold"
        align="center"
        maxFontScale={1.1}
        testID="verdict"
        {...spoken}
      >
        {headline}
      </AppText>
      {annuities.map((annuity, position) => (
        <AppText key={position} weight="medium" tone="good" align="center">
          {annuityPhrase(i18n, annuity)}
        </AppText>
      ))}
      {children}
    </AppCard>
  );
}
