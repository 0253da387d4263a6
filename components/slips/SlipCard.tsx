// A slip as the basket, the favourites and an order show it: what it plays, and its numbers.
import type { ReactElement, ReactNode } from 'react';

import type { Play } from '../../domain/slips/slip';
import { useI18n } from '../../hooks/useI18n';
import { AppText } from '../common/AppText';
import { AppCard } from '../common/layout';
import { GameLine, type GameLineProps } from '../numbers/GameLine';
import { PlayedNumbers } from '../numbers/PlayedNumbers';

export interface SlipCardProps extends Omit<GameLineProps, 'end' | 'children'> {
  play: Play;
  costCents?: number | null;
  testID?: string;
  /** Notices and buttons, under the numbers. */
  children?: ReactNode;
}

export function SlipCard({
  play,
  costCents,
  testID,
  children,
  ...head
}: SlipCardProps): ReactElement {
  const { format } = useI18n();
  return (
    <AppCard testID={testID}>
      <GameLine
        {...head}
        end={costCents != null && <AppText weight="bold">{format.money(costCents)}</AppText>}
      />
      <PlayedNumbers play={play} kind={head.sold?.gameKind ?? head.game?.kind} />
      {children}
    </AppCard>
  );
}
