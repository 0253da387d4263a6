// An annual ticket's year: how far it is, what can follow it, and what it overlaps.
import { datesOn, shiftDate } from '../common/dates';
import type { Game } from '../games/game';
import type { PlayedDraw } from '../orders/receipt';
import type { Play } from './slip';

/** From this many draws before its end, a ticket says when it ends. */
const ENDING_WITHIN_DRAWS = 4;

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
    isEnding: coming.length <= ENDING_WITHIN_DRAWS,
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

/** The same number and share from `firstDrawDate` on. Add-ons are chosen anew. */
export function followOnPlay(ticket: Play, firstDrawDate: string): Play {
  return { ...ticket, weeks: 1, addOns: [], annual: { ...ticket.annual, firstDrawDate } };
}
