// The numbers of the add-ons that were drawn with a draw.
import type { ReactElement } from 'react';

import type { Draw } from '../../domain/content/draw';
import { hasResult } from '../../domain/games/hits';
import { addOnsDrawnWith, drawnDigits } from '../../domain/games/lotteries';
import { RULES } from '../../domain/games/tables';
import { useGames } from '../../hooks/useOffer';
import { Note } from '../common/AppText';
import { Row } from '../common/layout';
import { Digits } from './Digits';

export function AddOnDigits({ draw }: { draw: Draw }): ReactElement[] {
  return addOnsDrawnWith(draw.gameId, useGames(), { withdrawn: true })
    .filter((lottery) => RULES[lottery.rule].result === 'number' && hasResult(lottery, draw))
    .map((lottery) => (
      <Row key={lottery.id} spread testID={`numbers-${lottery.id}`}>
        <Note>{lottery.name}</Note>
        <Digits digits={drawnDigits(lottery, draw)[0]} />
      </Row>
    ));
}
