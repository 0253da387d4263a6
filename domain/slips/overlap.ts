// Whether a slip plays numbers that already play in the same draws.
import { drawGameId, findGame, type Game } from '../games/game';
import { hasGrid } from '../games/grids';
import { openDatesIn, type RunningOrder } from '../orders/orderWatch';
import { ascending } from './quickTip';
import type { Play } from './slip';
import { playedDates } from './term';

/** A slip in the basket or an entered order, with the dates of its own lottery's draws. */
export interface Entry {
  slip: Play;
  dates: () => readonly string[];
}

/** The orders that may have draws to come. */
export function orderEntries(orders: readonly RunningOrder[], games: readonly Game[]): Entry[] {
  return orders.flatMap((order): Entry[] => {
    const { slip, firstDrawDate } = order.running;
    const game = findGame(games, slip.gameId);
    if (!game) return [];
    const dates = (): string[] =>
      openDatesIn(order, drawGameId(game)) ?? playedDates(slip, game, firstDrawDate);
    return [{ slip, dates }];
  });
}

const picksBySlip = new WeakMap<Play, string>();

function picksOf(slip: Play): string {
  const picks =
    picksBySlip.get(slip) ??
    slip.panels
      .map((panel) => `${ascending(panel.numbers)}+${ascending(panel.extraNumbers)}`)
      .sort()
      .join(' ');
  picksBySlip.set(slip, picks);
  return picks;
}

/** Equal for slips that win and lose together: the same panels, or else the same ticket number. */
function numbersKey(slip: Play, game: Game): string {
  return `${drawGameId(game)} ${hasGrid(game.kind) ? picksOf(slip) : slip.slipNumber}`;
}

export interface EntryRegister {
  add: (entry: Entry, game: Game) => void;
  overlaps: (entry: Entry, game: Game) => boolean;
}

/** Dates are worked out only for entries whose numbers are equal. */
export function entryRegister(): EntryRegister {
  const byNumbers = new Map<string, Entry[]>();
  return {
    add(entry, game) {
      const key = numbersKey(entry.slip, game);
      const equals = byNumbers.get(key) ?? [];
      equals.push(entry);
      byNumbers.set(key, equals);
    },
    overlaps(entry, game) {
      const equals = byNumbers.get(numbersKey(entry.slip, game));
      if (!equals) return false;
      const dates = new Set(entry.dates());
      return equals.some((other) => other.dates().some((date) => dates.has(date)));
    },
  };
}
