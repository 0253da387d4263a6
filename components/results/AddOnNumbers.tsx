// Under a game's own numbers: its add-ons' numbers, or the way to the draw that counts for them.
import type { ReactElement } from 'react';

import { drawDate, type Draw } from '../../domain/content/draw';
import {
  addOnsElsewhere,
  drawWithin,
  pastDrawsIn,
  type AddOnsElsewhere,
  type DateSpan,
} from '../../domain/content/pastDraws';
import type { Game } from '../../domain/games/game';
import { useI18n } from '../../hooks/useI18n';
import { useDraws, useGames } from '../../hooks/useOffer';
import { LinkRow } from '../common/rows';
import { AddOnDigits } from '../numbers/AddOnDigits';

export type OpenDraw = (gameId: string, span: DateSpan | undefined) => void;

function OtherDraw({
  carrier,
  lotteries,
  span,
  onOpen,
}: AddOnsElsewhere & { onOpen: OpenDraw }): ReactElement {
  const { format } = useI18n();
  const known = drawWithin(pastDrawsIn([useDraws(carrier)]), span);
  return (
    <LinkRow
      label={lotteries.map(({ name }) => name).join(', ')}
      value={format.day(known?.drawAt ?? span.to)}
      onPress={() => onOpen(carrier.id, span)}
      testID={`add-ons-with-${carrier.id}`}
    />
  );
}

export interface AddOnNumbersProps {
  game: Game;
  draw: Draw;
  onOpen: OpenDraw;
}

export function AddOnNumbers({ game, draw, onOpen }: AddOnNumbersProps): ReactElement {
  const games = useGames();
  return (
    <>
      <AddOnDigits draw={draw} />
      {addOnsElsewhere(game, games, drawDate(draw)).map((addOns) => (
        <OtherDraw key={addOns.carrier.id} {...addOns} onOpen={onOpen} />
      ))}
    </>
  );
}
