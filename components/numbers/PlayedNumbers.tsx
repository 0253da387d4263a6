// A slip's panels and its number, before any draw.
import type { ReactElement } from 'react';

import type { GameKind } from '../../domain/game';
import { isBlank } from '../../domain/grids';
import type { Play } from '../../domain/slip';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/phrases';
import { Column } from '../common/layout';
import { Note } from '../common/Txt';
import { Balls } from './Balls';
import { Digits } from './Digits';

export interface PlayedNumbersProps {
  play: Play;
  kind: GameKind | undefined;
  /** Further panels are only counted. */
  mostPanels?: number;
}

export function PlayedNumbers({
  play,
  kind = 'lotto',
  mostPanels = Infinity,
}: PlayedNumbersProps): ReactElement {
  const { t } = useWording();
  const { panels, slipNumber } = play;
  if (panels.every(isBlank)) return <Digits digits={slipNumber} />;
  const hidden = panels.length - mostPanels;
  return (
    <Column gap="xs">
      {panels.slice(0, mostPanels).map(({ numbers, extraNumbers }, position) => (
        <Balls key={position} kind={kind} numbers={numbers} extraNumbers={extraNumbers} />
      ))}
      <Note size="small">
        {joined([
          hidden > 0 && t('slip.morePanels', { count: hidden }),
          `${t('slip.number')} ${slipNumber}`,
        ])}
      </Note>
    </Column>
  );
}
