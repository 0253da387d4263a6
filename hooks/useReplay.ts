// Whether an order can be played again, and the way to do so.
import type { ReceiptCheck } from '../domain/orders/receiptCheck';
import { mayReplay, orderedPlay, replayOf } from '../domain/slips/replay';
import type { Slip } from '../domain/slips/slip';
import { buildSlip } from '../domain/slips/slipBuilding';
import { newId } from '../services/randomness';
import { useStack } from './routes';
import { useAddToBasket } from './useAddToBasket';
import { useKnownFollowOn } from './useKnownFollowOn';
import { currentTime, useNow } from './useNow';
import { useGame } from './useOffer';

export interface ReplayOffer {
  /** Undefined if today's offer does not allow the slip. `playAgain` then opens the editor. */
  costCents: number | undefined;
  newSlip: () => Slip;
  playAgain: () => unknown;
}

/** Undefined too for a game that is not on offer. */
export function useReplay(check: ReceiptCheck | undefined): ReplayOffer | undefined {
  const stack = useStack();
  const add = useAddToBasket();
  const now = useNow();
  const game = useGame(check && orderedPlay(check)?.gameId);
  const replay = check && game && replayOf(check, game, now);
  const followOn = useKnownFollowOn(replay?.play, replay?.lastDate, now);
  if (!game || !replay || !mayReplay(replay, followOn !== undefined)) return undefined;
  const { play, costCents, openDates } = replay;
  const newSlip = (): Slip => buildSlip(play, game, { id: newId() }, currentTime());
  return {
    costCents,
    newSlip,
    playAgain() {
      const repeats = openDates.length > 0 ? { slip: play, dates: openDates } : undefined;
      if (costCents === undefined)
        return stack.navigate('Editor', { gameId: game.id, preset: play, repeats });
      return add({ slip: newSlip(), repeats });
    },
  };
}
