// Choosing a system by how many numbers it takes in each grid.
import type { Game } from '../games/game';
import { GRID_NAMES, picksNeeded, type GridName, type PickCounts } from '../games/grids';
import { ascending } from './quickTip';

/** Without an id, it is normal play. */
export type WayOfPlaying = PickCounts & { id?: string };

/** Normal play comes first. */
export function waysOfPlaying(game: Game): WayOfPlaying[] {
  return [picksNeeded(game, undefined, {}), ...game.systems];
}

export function countsOnOffer(game: Game, grid: GridName): number[] {
  return ascending([...new Set(waysOfPlaying(game).map((way) => way[grid]))]);
}

/** The way with this count that changes the other count least. Of two such, the smaller. */
export function wayWithCount(
  game: Game,
  current: WayOfPlaying,
  grid: GridName,
  count: number
): WayOfPlaying {
  const [other] = GRID_NAMES.filter((name) => name !== grid);
  const distance = (way: WayOfPlaying): number => Math.abs(way[other] - current[other]);
  const fitting = waysOfPlaying(game).filter((way) => way[grid] === count);
  return fitting.sort((a, b) => distance(a) - distance(b) || a[other] - b[other]).at(0) ?? current;
}
