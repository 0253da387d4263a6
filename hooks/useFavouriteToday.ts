// A favourite against today's offer, and its way into the basket.
import type { Game } from '../domain/games/game';
import type { Favourite } from '../domain/slips/favourite';
import { slipToday, type SlipToday } from '../domain/slips/slipBuilding';
import { firstDrawDateOf } from '../domain/slips/term';
import { newId } from '../services/randomness';
import { useBasket, useContent } from '../stores/appStores';
import { drawsOf, gamesOf } from '../stores/contentStore';
import { useOpenTab } from './routes';
import { currentTime } from './useNow';
import { useGame } from './useOffer';

export interface FavouriteToday extends SlipToday {
  game: Game | undefined;
  addToBasket: () => Promise<void>;
}

export function useFavouriteToday({ slip }: Favourite): FavouriteToday {
  const game = useGame(slip.gameId);
  const offerIsKnown = useContent((state) => gamesOf(state).length > 0);
  const openTab = useOpenTab();
  const { costCents, problem } = slipToday(slip, game, offerIsKnown);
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
