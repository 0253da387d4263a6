// When to tell the holder of an annual ticket that it ends.
import { shiftDate } from '../common/dates';
import { findGame, type Game } from '../games/game';
import { knownFollowOn } from '../slips/annualTicket';
import { playedDates } from '../slips/term';
import { openDatesIn, type RunningOrder } from './orderWatch';

const DAYS_BEFORE_LAST_DRAW = 5;
/** 11:00 or 12:00 in Germany, whichever way its clocks stand. */
const TIME_OF_DAY = 'T10:00:00Z';

export interface EndReminder {
  gameId: string;
  orderNumber: string;
  lastDate: string;
  date: string;
  fireAt: number;
}

/**
 * One reminder for each ticket whose follow-on has not been bought, soonest first. It comes a few
 * days before the last draw, but never before the follow-on is on sale.
 */
export function planEndReminders(
  orders: readonly RunningOrder[],
  games: readonly Game[],
  now: number
): EndReminder[] {
  return orders
    .flatMap((order) => {
      const { slip, firstDrawDate } = order.running;
      const game = findGame(games, slip.gameId);
      if (!game?.annual) return [];
      const dates =
        openDatesIn(order, game.annual.drawsOf) ?? playedDates(slip, game, firstDrawDate);
      const lastDate = dates[dates.length - 1];
      if (!lastDate || knownFollowOn(slip, lastDate, { items: [], orders, draws: [] }, now))
        return [];
      const usual = shiftDate(lastDate, -DAYS_BEFORE_LAST_DRAW);
      const saleOpensAfter = dates.at(-game.annual.startWithinDraws) ?? '';
      const date = saleOpensAfter < usual ? usual : shiftDate(saleOpensAfter, 1);
      const fireAt = Date.parse(date + TIME_OF_DAY);
      return { gameId: game.id, orderNumber: order.orderNumber, lastDate, date, fireAt };
    })
    .filter(({ fireAt }) => fireAt > now)
    .sort((a, b) => a.fireAt - b.fireAt);
}
