// How many picks a panel needs in its game's grids, and how many rows they make.
import { binomial } from '../common/counting';
import type { Panel } from '../slips/slip';
import type { Game } from './game';
import type { GridName, PickCounts } from './specs';
import { KINDS, type GameKind } from './tables';

export type { GridName, PickCounts };

export const GRID_NAMES: readonly GridName[] = ['numbers', 'extraNumbers'];

export function hasGrid(kind: GameKind): boolean {
  return KINDS[kind].grids.numbers.highest > 0;
}

export function picksNeeded(
  game: Game,
  systemId: string | null | undefined,
  panel: Pick<Panel, 'kenoType'>
): PickCounts {
  const system = game.systems.find(({ id }) => id === systemId);
  return KINDS[game.kind].picksNeeded(panel, system);
}

export function isBlank(panel: Panel): boolean {
  return panel.numbers.length + panel.extraNumbers.length === 0;
}

export function isFilled(panel: Panel, needed: PickCounts): boolean {
  return GRID_NAMES.every((grid) => panel[grid].length === needed[grid]);
}

/** How many rows a panel with these counts plays. */
export function rowCount(kind: GameKind, picks: PickCounts): number {
  const { grids } = KINDS[kind];
  return GRID_NAMES.reduce((rows, grid) => rows * binomial(picks[grid], grids[grid].row), 1);
}
