// Playing an order again: the same choices for the next open draw, at today's price.
import { DAY_MS } from '../common/dates';
import type { Game } from '../games/game';
import { ownDraws, type ReceiptCheck } from '../orders/receiptCheck';
import { priceSlip } from './cost';
import { undated } from './favourite';
import { playSchema, type Play } from './slip';
import { playedDates } from './term';
import { slipFaults } from './validation';

export interface Replay {
  play: Play;
  /** Undefined if today's offer does not allow the slip. */
  costCents: number | undefined;
  /** The order's own last draw. */
  lastDate: string;
  /** Its draws that are still to come. */
  openDates: string[];
}

/** The order's slip, as the operator describes it or else as it was entered. */
export function orderedPlay({ detail, entered }: ReceiptCheck): Play | undefined {
  return detail?.slip ?? entered?.slip;
}

function drawsOf({ detail, entered }: ReceiptCheck, game: Game): { date: string; at: number }[] {
  if (detail) return ownDraws(detail).map(({ date, drawAt }) => ({ date, at: Date.parse(drawAt) }));
  const dates = entered ? playedDates(entered.slip, game, entered.firstDrawDate) : [];
  // Until the operator describes the order, a draw counts as past once its day is.
  return dates.map((date) => ({ date, at: Date.parse(date) + DAY_MS }));
}

export function replayOf(check: ReceiptCheck, game: Game, now: number): Replay | undefined {
  const ordered = orderedPlay(check);
  const draws = drawsOf(check, game);
  if (!ordered || draws.length === 0) return undefined;
  const { panels, ...choices } = undated(playSchema.parse(ordered));
  const play = {
    ...choices,
    panels: panels.map((panel, index) => ({ ...panel, index })),
    // An annual ticket's term is the game's, however the operator wrote it down.
    ...(game.annual && { weeks: 1, drawDays: game.drawDays }),
  };
  return {
    play,
    costCents: slipFaults(play, game).length > 0 ? undefined : priceSlip(play, game).totalCents,
    lastDate: draws[draws.length - 1].date,
    openDates: draws.filter(({ at }) => at > now).map(({ date }) => date),
  };
}

/** An annual ticket that is running, or has a follow-on, would only be bought twice. */
export function mayReplay({ play, openDates }: Replay, hasFollowOn: boolean): boolean {
  return !play.annual || (openDates.length === 0 && !hasFollowOn);
}
