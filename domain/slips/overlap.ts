// Whether a slip plays numbers that already play in the same draws.
import { sumOf } from '../common/counting';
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

/** Equal wherever `numbersKey` is, seldom elsewhere, and far quicker to work out. */
function fingerprint(slip: Play, game: Game): number {
  if (!hasGrid(game.kind)) return Number(slip.slipNumber);
  return sumOf(slip.panels, ({ numbers }) => sumOf(numbers, (n) => n * n * n) ** 2);
}

export interface EntryRegister {
  add: (entry: Entry, game: Game) => void;
  overlaps: (entry: Entry, game: Game) => boolean;
}

/** Numbers are compared only where the fingerprints are equal, and dates where the numbers are. */
export function entryRegister(): EntryRegister {
  const byFingerprint = new Map<number, { entry: Entry; game: Game }[]>();
  return {
    add(entry, game) {
      const print = fingerprint(entry.slip, game);
      const alike = byFingerprint.get(print) ?? [];
      alike.push({ entry, game });
      byFingerprint.set(print, alike);
    },
    overlaps(entry, game) {
      const alike = byFingerprint.size > 0 && byFingerprint.get(fingerprint(entry.slip, game));
      if (!alike) return false;
      const key = numbersKey(entry.slip, game);
      const dates = new Set(entry.dates());
      return alike.some(
        (other) =>
          numbersKey(other.entry.slip, other.game) === key &&
          other.entry.dates().some((date) => dates.has(date))
      );
    },
  };
}
