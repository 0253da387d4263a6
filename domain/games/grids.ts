// The number grids of each kind of game, and how many picks a panel needs.
import { binomial } from '../common/counting';
import type { Panel } from '../slips/slip';
import type { Game, GameKind } from './game';

export const GRID_NAMES = ['numbers', 'extraNumbers'] as const;
export type GridName = (typeof GRID_NAMES)[number];

export interface Grid {
  /** Numbers run from 1 to this. 0 where the game has no such grid. */
  highest: number;
  /** How many numbers make one row. A Keno panel's type decides instead. */
  row: number;
  drawn: number;
}

const NONE: Grid = { highest: 0, row: 0, drawn: 0 };

export const GRIDS: Record<GameKind, Record<GridName, Grid>> = {
  lotto: { numbers: { highest: 49, row: 6, drawn: 6 }, extraNumbers: NONE },
  jackpot: {
    numbers: { highest: 50, row: 5, drawn: 5 },
    extraNumbers: { highest: 12, row: 2, drawn: 2 },
  },
  keno: { numbers: { highest: 70, row: 0, drawn: 20 }, extraNumbers: NONE },
  annuity: { numbers: NONE, extraNumbers: NONE },
  annuityYear: { numbers: NONE, extraNumbers: NONE },
};

export const KENO_TYPES: readonly number[] = [2, 3, 4, 5, 6, 7, 8, 9, 10];

export type PickCounts = Record<GridName, number>;

export function hasGrid(kind: GameKind): boolean {
  return GRIDS[kind].numbers.highest > 0;
}

export function picksNeeded(
  game: Game,
  systemId: string | null | undefined,
  panel: Pick<Panel, 'kenoType'>
): PickCounts {
  const { numbers, extraNumbers } = GRIDS[game.kind];
  if (game.kind === 'keno') return { numbers: panel.kenoType ?? 0, extraNumbers: 0 };
  const system = game.systems.find(({ id }) => id === systemId);
  return system ?? { numbers: numbers.row, extraNumbers: extraNumbers.row };
}

export function isBlank(panel: Panel): boolean {
  return panel.numbers.length + panel.extraNumbers.length === 0;
}

export function isFilled(panel: Panel, needed: PickCounts): boolean {
  return GRID_NAMES.every((grid) => panel[grid].length === needed[grid]);
}

/** How many rows a panel with these counts plays. */
export function rowCount(kind: GameKind, picks: PickCounts): number {
  const grids = GRIDS[kind];
  return GRID_NAMES.reduce((rows, grid) => rows * binomial(picks[grid], grids[grid].row), 1);
}
