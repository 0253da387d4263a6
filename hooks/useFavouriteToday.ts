// A favourite against today's offer, and its way into the basket.
import type { Game } from '../domain/games/game';
import type { Favourite } from '../domain/slips/favourite';
import { slipToday, type SlipToday } from '../domain/slips/slipBuilding';
import { newId } from '../services/randomness';
import { useContent } from '../stores/appStores';
import { gamesOf } from '../stores/contentStore';
import { useAddToBasket } from './useAddToBasket';
import { useGame } from './useOffer';

export interface FavouriteToday extends SlipToday {
  game: Game | undefined;
  addToBasket: () => Promise<void>;
}

export function useFavouriteToday({ slip }: Favourite): FavouriteToday {
  const game = useGame(slip.gameId);
  const offerIsKnown = useContent((state) => gamesOf(state).length > 0);
  const add = useAddToBasket();
  const { costCents, problem } = slipToday(slip, game, offerIsKnown);
  return {
    game,
    costCents,
    problem,
    addToBasket: () => add({ slip: { ...slip, id: newId(), costCents } }),
  };
}
