// A slip's panels and its number, before any draw.
import { Fragment, type ReactElement, type ReactNode } from 'react';

import type { GameKind } from '../../domain/games/game';
import { isBlank } from '../../domain/games/grids';
import { KINDS } from '../../domain/games/tables';
import type { Play } from '../../domain/slips/slip';
import { useI18n } from '../../hooks/useI18n';
import { joinParts } from '../../i18n/phrases';
import { Note } from '../common/AppText';
import { Column, Row } from '../common/layout';
import { Balls } from './Balls';
import { Digits } from './Digits';

export interface PlayedNumbersProps {
  play: Play;
  kind: GameKind | undefined;
  /** Further panels are only counted. */
  maxPanels?: number;
  /** Stands beside the slip's number. */
  children?: ReactNode;
}

export function PlayedNumbers({
  play,
  kind = 'lotto',
  maxPanels = Infinity,
  children,
}: PlayedNumbersProps): ReactElement {
  const { t, format } = useI18n();
  const panels = play.panels.filter((panel) => !isBlank(panel));
  const hidden = panels.length - maxPanels;
  const note = joinParts([
    hidden > 0 && t('slip.morePanels', { count: hidden }),
    `${t('slip.number')} ${play.slipNumber}`,
  ]);
  return (
    <Column gap="xs">
      {panels
        .slice(0, maxPanels)
        .map(({ numbers, extraNumbers, kenoType, stakeCents }, position) => (
          <Fragment key={position}>
            {KINDS[kind].offers.stakes && (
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
