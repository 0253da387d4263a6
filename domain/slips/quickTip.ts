// Random picks and slip numbers, without modulo bias.
import { range } from '../common/counting';
import type { GameKind } from '../games/game';
import { GRID_NAMES, type GridName, type PickCounts } from '../games/grids';
import { KINDS } from '../games/tables';
import { SLIP_NUMBER_LENGTH, type Panel } from './slip';

export type RandomBytes = (count: number) => Uint8Array;

/** A uniform random integer from 0 to `bound - 1`, for a bound of at most 256. */
function randomBelow(bound: number, randomBytes: RandomBytes): number {
  const limit = 256 - (256 % bound);
  for (;;) {
    const [byte] = randomBytes(1);
    if (byte < limit) return byte % bound;
  }
}

export function ascending(numbers: readonly number[]): number[] {
  return [...numbers].sort((a, b) => a - b);
}

function fillGrid(kept: number[], count: number, highest: number, bytes: RandomBytes): number[] {
  const free = range(1, highest).filter((number) => !kept.includes(number));
  const picks = [...kept];
  while (picks.length < count) picks.push(...free.splice(randomBelow(free.length, bytes), 1));
  return ascending(picks);
}

function picksKey(panel: Pick<Panel, GridName>): string {
  return GRID_NAMES.map((grid) => ascending(panel[grid]).join()).join('+');
}

/** Limits the tries, since the kept picks may allow no panel that differs from the others. */
const TRIES_WITH_KEPT_PICKS = 200;

/**
 * Fills a panel around its picks, or draws it anew where nothing is missing, as it does a grid with
 * too many. The result differs from `others`. Where the kept picks allow no such panel, it is
 * returned unchanged.
 */
export function quickTipPanel(
  panel: Panel,
  kind: GameKind,
  needed: PickCounts,
  others: readonly Panel[],
  randomBytes: RandomBytes
): Panel {
  const isFull = GRID_NAMES.every((grid) => panel[grid].length >= needed[grid]);
  const taken = new Set([panel, ...others].map(picksKey));
  const kept = (grid: GridName): number[] =>
    isFull || panel[grid].length > needed[grid] ? [] : panel[grid];
  const fill = (grid: GridName): number[] =>
    fillGrid(kept(grid), needed[grid], KINDS[kind].grids[grid].highest, randomBytes);
  for (let tries = 0; tries < TRIES_WITH_KEPT_PICKS; tries += 1) {
    const picks = { numbers: fill('numbers'), extraNumbers: fill('extraNumbers') };
    if (!taken.has(picksKey(picks))) return { ...panel, ...picks, quickTip: true };
  }
  return panel;
}

export function randomSlipNumber(randomBytes: RandomBytes): string {
  return range(1, SLIP_NUMBER_LENGTH)
    .map(() => randomBelow(10, randomBytes))
    .join('');
}
