// The numbers that already play a game's draws: in the basket, or on a known ticket.
import { useMemo } from 'react';

import type { Game } from '../domain/games/game';
import { numbersInPlay, type NumberInPlay } from '../domain/slips/numbersInPlay';
import { useBasket } from '../stores/appStores';
import { useDraws, useGames } from './useOffer';
import { useRunningOrders } from './useRunningOrders';

export function useNumbersInPlay(
  game: Game,
  now: number,
  exceptItemId: string | undefined
): NumberInPlay[] {
  const games = useGames();
  const draws = useDraws(game);
  const items = useBasket((state) => state.records);
  const orders = useRunningOrders();
  return useMemo(() => {
    const others = items.filter(({ id }) => id !== exceptItemId);
    return numbersInPlay(game, { items: others, orders, games, draws }, now);
  }, [game, games, draws, items, orders, now, exceptItemId]);
}
