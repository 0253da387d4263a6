// Why today's offer no longer allows a stored slip: what was withdrawn, or which limit it passes.
import type { Weekday } from '../common/dates';
import type { Game } from '../games/game';
import { priceSlip } from './cost';
import { MAX_WEEKS, shareOf, type Play } from './slip';
import { slipFaults, type SlipFault, type SlipProblem } from './validation';

export type Obstacle =
  | { kind: 'system'; id: string }
  | { kind: 'addOn'; id: string }
  | { kind: 'addOnNeeds'; id: string; requires: string }
  | { kind: 'drawDay'; day: Weekday }
  | { kind: 'stake'; stakeCents: number }
  | { kind: 'share'; share: number }
  | { kind: 'panelLimit' | 'weekLimit'; most: number; count: number }
  | { kind: 'costLimit'; mostCents: number; costCents: number }
  /** A fault that no change of the offer explains. */
  | { kind: 'other'; problem: SlipProblem };

function addOnObstacles({ addOns }: Play, game: Game): Obstacle[] {
  return addOns.flatMap((id): Obstacle[] => {
    if (!game.addOns.includes(id)) return [{ kind: 'addOn', id }];
    const { requires } = game.addOnTerms[id];
    return requires && !addOns.includes(requires) ? [{ kind: 'addOnNeeds', id, requires }] : [];
  });
}

function causesOf({ problem, panel = 0 }: SlipFault, play: Play, game: Game): Obstacle[] {
  const { panels, system, weeks } = play;
  switch (problem) {
    case 'system':
      return system ? [{ kind: 'system', id: system }] : [];
    case 'addOn':
      return addOnObstacles(play, game);
    case 'drawDays':
      return play.drawDays
        .filter((day) => !game.drawDays.includes(day))
        .map((day) => ({ kind: 'drawDay', day }));
    case 'stake':
      return [{ kind: 'stake', stakeCents: panels[panel].stakeCents ?? 0 }];
    case 'share':
      return [{ kind: 'share', share: shareOf(play) }];
    case 'panelCount':
      return [{ kind: 'panelLimit', most: game.maxPanels, count: panels.length }];
    case 'weeks':
      return [{ kind: 'weekLimit', most: MAX_WEEKS, count: weeks }];
    case 'costLimit': {
      const costCents = priceSlip(play, game).totalCents;
      return [{ kind: 'costLimit', mostCents: game.maxCostCents ?? 0, costCents }];
    }
    default:
      return [];
  }
}

/** Empty for a slip that may be played. Several panels can have the same obstacle. */
export function obstaclesOf(play: Play, game: Game): Obstacle[] {
  return slipFaults(play, game).flatMap((fault): Obstacle[] => {
    const causes = causesOf(fault, play, game);
    return causes.length > 0 ? causes : [{ kind: 'other', problem: fault.problem }];
  });
}
