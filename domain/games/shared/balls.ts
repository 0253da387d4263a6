// What the rules share in which panels are matched with drawn balls.
import { binomial } from '../../common/counting';
import type { Panel } from '../../slips/slip';
import type { ClassCount, DrawnValues, Grid, Grids, PanelHits, RuleSpec } from '../specs';

export function matchedBalls(panel: Panel, draw: DrawnValues): Omit<PanelHits, 'classes'> {
  return {
    hits: panel.numbers.filter((number) => draw.numbers.includes(number)),
    extraHits: panel.extraNumbers.filter((number) => draw.extraNumbers.includes(number)),
  };
}

/** How many of the rows among `picks` hold exactly `wanted` of the `hits`. */
export function rowsWithHits(grid: Grid, picks: number[], hits: number[], wanted: number): number {
  return binomial(hits.length, wanted) * binomial(picks.length - hits.length, grid.row - wanted);
}

/** `rows` counts the winning rows of each class, class 1 first. */
export function wonClasses(rows: readonly number[]): ClassCount[] {
  return rows.flatMap((count, position) => (count > 0 ? [{ class: position + 1, count }] : []));
}

export function hitChance(grid: Grid, hits: number, picks: number = grid.row): number {
  const { highest, drawn } = grid;
  const ways = binomial(drawn, hits) * binomial(highest - drawn, picks - hits);
  return ways / binomial(highest, picks);
}

export function ballsRule(
  grids: Grids
): Omit<RuleSpec, 'hits' | 'classes' | 'condition' | 'chance'> {
  return {
    result: 'balls',
    hasSuperNumber: false,
    paidFrom: 'payouts',
    bestClass: 1,
    followsPrizePlan: false,
    drawnDigits: () => [],
    digitLengths: () => [],
    hasResult: (_, draw) =>
      draw.numbers.length === grids.numbers.drawn &&
      draw.extraNumbers.length === grids.extraNumbers.drawn,
    amountAtStake: (amountCents) => amountCents,
  };
}
