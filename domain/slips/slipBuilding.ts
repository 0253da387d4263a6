// Makes the slip that goes into the basket or the favourites, at today's price.
import type { Game } from '../games/game';
import { priceSlip } from './cost';
import type { Play, Slip } from './slip';
import { slipFaults, type SlipProblem } from './validation';

/** `original` is the slip that was edited, or else only the new slip's id. */
export function buildSlip(
  play: Play,
  game: Game,
  original: { id: string; createdAt?: string },
  now: number
): Slip {
  const updatedAt = new Date(now).toISOString();
  const { id, createdAt = updatedAt } = original;
  return { ...play, id, createdAt, updatedAt, costCents: priceSlip(play, game).totalCents };
}

export interface SlipToday {
  costCents: number;
  problem: SlipProblem | 'unknownGame' | undefined;
}

/** A stored slip, priced and validated by today's offer. Without any offer, it stays as it was stored. */
export function slipToday(slip: Slip, game: Game | undefined, offerIsKnown: boolean): SlipToday {
  const stored = slip.costCents;
  if (!game) return { costCents: stored, problem: offerIsKnown ? 'unknownGame' : undefined };
  const problem = slipFaults(slip, game).at(0)?.problem;
  return { costCents: problem ? stored : priceSlip(slip, game).totalCents, problem };
}
