// A slip's panels and its number, before any draw.
import { Fragment, type ReactElement, type ReactNode } from 'react';

import type { GameKind } from '../../domain/game';
import { isBlank } from '../../domain/grids';
import type { Play } from '../../domain/slip';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/phrases';
import { Column, Row } from '../common/layout';
import { Note } from '../common/Txt';
import { Balls } from './Balls';
import { Digits } from './Digits';

export interface PlayedNumbersProps {
  play: Play;
  kind: GameKind | undefined;
  /** Further panels are only counted. */
  mostPanels?: number;
  /** Stands beside the slip's number. */
  children?: ReactNode;
}

export function PlayedNumbers({
  play,
  kind = 'lotto',
  mostPanels = Infinity,
  children,
}: PlayedNumbersProps): ReactElement {
  const { t, format } = useWording();
  const panels = play.panels.filter((panel) => !isBlank(panel));
  const hidden = panels.length - mostPanels;
  const note = joined([
    hidden > 0 && t('slip.morePanels', { count: hidden }),
    `${t('slip.number')} ${play.slipNumber}`,
  ]);
  return (
    <Column gap="xs">
      {panels
        .slice(0, mostPanels)
        .map(({ numbers, extraNumbers, kenoType, stakeCents }, position) => (
          <Fragment key={position}>
            {kind === 'keno' && (
              <Note size="small">
                {t('slip.keno', { type: kenoType, stake: format.prize(stakeCents ?? 0) })}
              </Note>
            )}
            <Balls kind={kind} numbers={numbers} extraNumbers={extraNumbers} />
          </Fragment>
        ))}
      <Row gap="none">
        <Column grow>
          {panels.length > 0 ? (
            <Note size="small">{note}</Note>
          ) : (
            <Digits digits={play.slipNumber} />
          )}
        </Column>
        {children}
      </Row>
    </Column>
  );
}
