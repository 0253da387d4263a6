// An annual ticket's year: how far it is, what can follow it, and what it overlaps.
import { datesOn, DAY_MS, shiftDate } from '../common/dates';
import type { Game } from '../games/game';
import type { PlayedDraw } from '../orders/receipt';
import type { KnownSlips } from './numbersInPlay';
import type { Play } from './slip';
import { firstDrawDateOf } from './term';

/** From this many draws before its end, a ticket says when it ends. */
const ENDING_WITHIN_DRAWS = 4;

export function isTicketEnding(drawsToCome: number): boolean {
  return drawsToCome <= ENDING_WITHIN_DRAWS;
}

export interface TicketProgress {
  drawn: number;
  total: number;
  next: PlayedDraw | undefined;
  lastDate: string;
  isEnding: boolean;
}

export function ticketProgress(draws: readonly PlayedDraw[], now: number): TicketProgress {
  const coming = draws.filter((draw) => !draw.result && Date.parse(draw.drawAt) > now);
  return {
    drawn: draws.length - coming.length,
    total: draws.length,
    next: coming[0],
    lastDate: draws[draws.length - 1].date,
    isEnding: isTicketEnding(coming.length),
  };
}

export type FollowOn =
  | { kind: 'onSale'; firstDrawDate: string }
  /** `opensAfter` is the draw whose deadline brings the date into the start window. */
  | { kind: 'notYet'; firstDrawDate: string; opensAfter: string }
  /** The draw right after the last one has closed, so a gap cannot be avoided. */
  | { kind: 'missed'; firstDrawDate: string };

/** The ticket that starts right after `lastDate`, given the start dates on sale now. */
export function followOn(
  lastDate: string,
  game: Game,
  starts: readonly string[]
): FollowOn | undefined {
  if (starts.length === 0) return undefined;
  const [firstDrawDate] = datesOn(game.drawDays, shiftDate(lastDate, 1), 1);
  if (firstDrawDate < starts[0]) return { kind: 'missed', firstDrawDate: starts[0] };
  if (starts.includes(firstDrawDate)) return { kind: 'onSale', firstDrawDate };
  let [opensAfter, entering] = [starts[0], starts[starts.length - 1]];
  for (;;) {
    [entering] = datesOn(game.drawDays, shiftDate(entering, 1), 1);
    if (entering >= firstDrawDate) return { kind: 'notYet', firstDrawDate, opensAfter };
    [opensAfter] = datesOn(game.drawDays, shiftDate(opensAfter, 1), 1);
  }
}

export interface KnownFollowOn {
  firstDrawDate: string;
  /** One in the basket plays only once it has been handed over and paid. */
  place: 'entered' | 'basket';
  /** The day of its first draw is over. */
  hasStarted?: boolean;
}

/**
 * The follow-on that the player has already: a ticket of the same game and number, at any share,
 * that starts in this one's last weeks or later. A bought one counts before one in the basket.
 */
export function knownFollowOn(
  ticket: Play,
  lastDate: string,
  { items, orders, draws }: Omit<KnownSlips, 'games'>,
  now: number
): KnownFollowOn | undefined {
  const endingFrom = shiftDate(lastDate, -7 * (ENDING_WITHIN_DRAWS - 1));
  const isAlike = ({ slip }: { slip: Play }): boolean =>
    slip.gameId === ticket.gameId && slip.slipNumber === ticket.slipNumber;
  const earliest = (starts: (string | undefined)[]): string | undefined =>
    starts.filter((start) => start && start >= endingFrom).sort()[0];
  const bought = orders.map(({ running }) => running).filter(isAlike);
  const entered = earliest(bought.map(({ firstDrawDate }) => firstDrawDate));
  if (entered) {
    const hasStarted = Date.parse(entered) + DAY_MS <= now;
    return { firstDrawDate: entered, place: 'entered', hasStarted };
  }
  const planned = earliest(
    items
      .filter(isAlike)
      .map((item) => firstDrawDateOf(item.slip, draws, now) ?? item.firstDrawDate)
  );
  return planned ? { firstDrawDate: planned, place: 'basket' } : undefined;
}

/** The same number and share from `firstDrawDate` on. Add-ons are chosen anew. */
export function followOnPlay(ticket: Play, firstDrawDate: string): Play {
  return { ...ticket, weeks: 1, addOns: [], annual: { ...ticket.annual, firstDrawDate } };
}
