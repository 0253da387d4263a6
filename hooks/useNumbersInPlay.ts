// The numbers that already play a game's draws: in the basket, or on a known ticket.
import { useMemo } from 'react';

import { drawGameId, type Game } from '../domain/games/game';
import { openDatesIn } from '../domain/orders/orderWatch';
import { planOrder } from '../domain/orders/wins';
import type { NumberInPlay } from '../domain/slips/annualTicket';
import type { Play } from '../domain/slips/slip';
import { firstDrawDateOf } from '../domain/slips/term';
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
    const lottery = drawGameId(game);
    const planned = (slip: Play, firstDrawDate: string | undefined): NumberInPlay[] => {
      const plan = firstDrawDate ? planOrder({ slip, firstDrawDate }, games) : null;
      const own = plan?.participations.filter((part) => part.lottery.id === lottery) ?? [];
      return own.map(({ dates }) => ({ slipNumber: slip.slipNumber, dates }));
    };
    const inBasket = items
      .filter(({ id }) => id !== exceptItemId)
      .flatMap(({ slip, firstDrawDate }) =>
        planned(slip, slip.annual ? firstDrawDateOf(slip, draws, now) : firstDrawDate)
      );
    const onTickets = orders.flatMap((order): NumberInPlay[] => {
      const { slip, firstDrawDate } = order.running;
      const dates = openDatesIn(order, lottery);
      return dates ? [{ slipNumber: slip.slipNumber, dates }] : planned(slip, firstDrawDate);
    });
    return [...inBasket, ...onTickets];
  }, [game, games, draws, items, orders, now, exceptItemId]);
}
