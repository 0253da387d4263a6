// The ticket numbers that already play a lottery's draws, as a slip of their own or as an add-on.
import type { BasketItem } from '../basket/basket';
import type { Draw } from '../content/draw';
import { drawGameId, type Game } from '../games/game';
import { openDatesIn, type RunningOrder } from '../orders/orderWatch';
import { planOrder } from '../orders/wins';
import type { Play } from './slip';
import { firstDrawDateOf } from './term';

/** The dates on which a slip number plays one lottery. */
export interface NumberInPlay {
  slipNumber: string;
  dates: readonly string[];
}

export interface KnownSlips {
  items: readonly BasketItem[];
  orders: readonly RunningOrder[];
  games: readonly Game[];
  /** Those of the game that is asked about. */
  draws: readonly Draw[];
}

export function numbersInPlay(game: Game, known: KnownSlips, now: number): NumberInPlay[] {
  const lottery = drawGameId(game);
  const planned = (slip: Play, firstDrawDate: string | undefined): NumberInPlay[] => {
    const plan = firstDrawDate ? planOrder({ slip, firstDrawDate }, known.games) : null;
    const own = plan?.participations.filter((part) => part.lottery.id === lottery) ?? [];
    return own.map(({ dates }) => ({ slipNumber: slip.slipNumber, dates }));
  };
  const inBasket = known.items.flatMap(({ slip, firstDrawDate }) =>
    planned(slip, slip.annual ? firstDrawDateOf(slip, known.draws, now) : firstDrawDate)
  );
  const onTickets = known.orders.flatMap((order): NumberInPlay[] => {
    const { slip, firstDrawDate } = order.running;
    const dates = openDatesIn(order, lottery);
    return dates ? [{ slipNumber: slip.slipNumber, dates }] : planned(slip, firstDrawDate);
  });
  return [...inBasket, ...onTickets];
}

export function sharedDates(ticket: NumberInPlay, others: readonly NumberInPlay[]): string[] {
  const taken = new Set(others.flatMap((o) => (o.slipNumber === ticket.slipNumber ? o.dates : [])));
  return ticket.dates.filter((date) => taken.has(date));
}
