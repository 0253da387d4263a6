// A favourite against today's offer, and its way into the basket.
import type { Game } from '../domain/games/game';
import { priceSlip } from '../domain/slips/cost';
import type { Favourite } from '../domain/slips/favourite';
import { firstDrawDateOf } from '../domain/slips/term';
import { slipFaults, type SlipProblem } from '../domain/slips/validation';
import { newId } from '../services/randomness';
import { useBasket, useContent } from '../stores/appStores';
import { drawsOf, gamesOf } from '../stores/contentStore';
import { useOpenTab } from './routes';
import { currentTime } from './useNow';
import { useGame } from './useOffer';

export interface FavouriteToday {
  game: Game | undefined;
  costCents: number;
  problem: SlipProblem | 'unknownGame' | undefined;
  addToBasket: () => Promise<void>;
}

export function useFavouriteToday({ slip }: Favourite): FavouriteToday {
  const game = useGame(slip.gameId);
  const offerIsKnown = useContent((state) => gamesOf(state).length > 0);
  const openTab = useOpenTab();
  const missing = offerIsKnown ? 'unknownGame' : undefined;
  const problem = game ? slipFaults(slip, game).at(0)?.problem : missing;
  const costCents = game && !problem ? priceSlip(slip, game).totalCents : slip.costCents;
  return {
    game,
    costCents,
    problem,
    async addToBasket() {
      const firstDrawDate = firstDrawDateOf(
        slip,
        drawsOf(useContent.getState(), game),
        currentTime()
      );
      const shown = { slip: { ...slip, id: newId(), costCents }, firstDrawDate };
      if (await useBasket.getState().add(shown)) openTab('Basket');
    },
  };
}
