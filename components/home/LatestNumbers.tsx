// A game's latest winning numbers.
import type { ReactElement } from 'react';

import type { Game } from '../../domain/game';
import { drawnResult, hasResult } from '../../domain/hits';
import { mainLottery } from '../../domain/lotteries';
import { useStack } from '../../hooks/routes';
import { useDraws } from '../../hooks/useOffer';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/phrases';
import { GAP } from '../../theme/tokens';
import { TILE } from '../common/layout';
import { Tappable } from '../common/Tappable';
import { Note } from '../common/Txt';
import { DrawnNumbers } from '../numbers/DrawnNumbers';

export function LatestNumbers({ game }: { game: Game }): ReactElement | null {
  const { format } = useWording();
  const stack = useStack();
  const lottery = mainLottery(game);
  const draw = useDraws(game)
    .filter((each) => hasResult(lottery, each))
    .at(-1);
  if (!draw) return null;
  return (
    <Tappable
      onPress={() => stack.navigate('Results', { gameId: game.id })}
      style={[TILE, { gap: GAP.s }]}
      testID={`latest-${game.id}`}
    >
      <Note>{joined([game.name, format.day(draw.drawAt)])}</Note>
      <DrawnNumbers rule={lottery.rule} result={drawnResult(lottery, draw)} />
    </Tappable>
  );
}
