// What a slip costs, and how that adds up. Every price comes from the Game record.
import { sumOf } from '../common/counting';
import type { Game } from '../games/game';
import { picksNeeded, rowCount } from '../games/grids';
import { KINDS } from '../games/tables';
import { shareOf, type Play } from './slip';
import { spanOf } from './term';

export interface AddOnCost {
  id: string;
  name: string;
  priceCents: number;
  per: 'draw' | 'week';
  times: number;
  totalCents: number;
}

export interface SlipCost {
  panels: number;
  rowsPerPanel: number;
  draws: number;
  /** All panels, for one draw. */
  perDrawCents: number;
  stakeCents: number;
  addOns: AddOnCost[];
  feeCents: number;
  totalCents: number;
}

export function priceSlip(play: Play, game: Game): SlipCost {
  const { weeks, draws } = spanOf(play, game);
  const rowsPerPanel = rowCount(game.kind, picksNeeded(game, play.system, {}));
  const { panelPrice } = KINDS[game.kind];
  const perDrawCents = sumOf(
    play.panels,
    (panel) => panelPrice(game, panel, rowsPerPanel) / shareOf(play)
  );
  const addOns = game.addOns
    .filter((id) => play.addOns.includes(id))
    .map((id): AddOnCost => {
      const { name, priceCents, per } = game.addOnTerms[id];
      const times = per === 'week' ? weeks : draws;
      return { id, name, priceCents, per, times, totalCents: priceCents * times };
    });
  const stakeCents = perDrawCents * draws;
  const { feeCents } = game;
  const totalCents = stakeCents + sumOf(addOns, (addOn) => addOn.totalCents) + feeCents;
  const panels = play.panels.length;
  return { panels, rowsPerPanel, draws, perDrawCents, stakeCents, addOns, feeCents, totalCents };
}

/** One panel for one draw, or an annual ticket's smallest share for its term. Without the fee. */
export function lowestPrice(game: Game): number {
  return KINDS[game.kind].lowestPrice(game);
}
