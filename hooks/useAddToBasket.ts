// Puts a finished slip into the basket for the next open draw, and shows the basket.
import { findGame } from '../domain/games/game';
import { firstDrawDateOf } from '../domain/slips/term';
import { useBasket, useContent } from '../stores/appStores';
import type { ShownSlip } from '../stores/basketStore';
import { drawsOf, gamesOf } from '../stores/contentStore';
import { useOpenTab } from './routes';
import { currentTime } from './useNow';

export function useAddToBasket(): (shown: Omit<ShownSlip, 'firstDrawDate'>) => Promise<void> {
  const openTab = useOpenTab();
  return async (shown) => {
    const content = useContent.getState();
    const draws = drawsOf(content, findGame(gamesOf(content), shown.slip.gameId));
    const firstDrawDate = firstDrawDateOf(shown.slip, draws, currentTime());
    if (await useBasket.getState().add({ ...shown, firstDrawDate })) openTab('Basket');
  };
}
