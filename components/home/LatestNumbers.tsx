// A game's latest winning numbers.
import type { ReactElement } from 'react';

import type { Game } from '../../domain/games/game';
import { drawnResult, hasResult } from '../../domain/games/hits';
import { mainLottery } from '../../domain/games/lotteries';
import { useStack } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useDraws } from '../../hooks/useOffer';
import { joinParts } from '../../i18n/phrases';
import { SPACING } from '../../theme/tokens';
import { AppPressable } from '../common/AppPressable';
import { Note } from '../common/AppText';
import { CARD_STYLE } from '../common/layout';
import { AddOnDigits } from '../numbers/AddOnDigits';
import { DrawnNumbers } from '../numbers/DrawnNumbers';

export function LatestNumbers({ game }: { game: Game }): ReactElement | null {
  const { format } = useI18n();
  const stack = useStack();
  const lottery = mainLottery(game);
  const draw = useDraws(game)
    .filter((each) => hasResult(lottery, each))
    .at(-1);
  if (!draw) return null;
  return (
    <AppPressable
      onPress={() => stack.navigate('Results', { gameId: game.id })}
      style={[CARD_STYLE, { gap: SPACING.s }]}
      testID={`latest-${game.id}`}
    >
      <Note>{joinParts([game.name, format.day(draw.drawAt)])}</Note>
      <DrawnNumbers rule={lottery.rule} result={drawnResult(lottery, draw)} />
      <AddOnDigits draw={draw} />
    </AppPressable>
  );
}
