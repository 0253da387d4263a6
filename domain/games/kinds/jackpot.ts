// The jackpot lottery: 5 from 50, and 2 extra numbers from 12.
import { range } from '../../common/counting';
import { ballsRule, hitChance, matchedBalls, rowsWithHits, wonClasses } from '../shared/balls';
import { plainKind } from '../shared/plainKind';
import type { Grids, KindSpec, RuleSpec } from '../specs';

const GRIDS: Grids = {
  numbers: { highest: 50, row: 5, drawn: 5 },
  extraNumbers: { highest: 12, row: 2, drawn: 2 },
};

/** The hits among the numbers and among the extra numbers. Class 1 first. */
// prettier-ignore
const CLASSES = [[5, 2], [5, 1], [5, 0], [4, 2], [4, 1], [3, 2], [4, 0], [2, 2], [3, 1], [3, 0], [1, 2], [2, 1]];

export const jackpotKind: KindSpec = { ...plainKind(GRIDS), rule: 'jackpot' };

export const jackpotRule: RuleSpec = {
  ...ballsRule(GRIDS),
  hits(_, play, draw) {
    const panels = play.panels.map((panel) => {
      const matched = matchedBalls(panel, draw);
      const rows = CLASSES.map(
        ([hits, extra]) =>
          rowsWithHits(GRIDS.numbers, panel.numbers, matched.hits, hits) *
          rowsWithHits(GRIDS.extraNumbers, panel.extraNumbers, matched.extraHits, extra)
      );
      return { ...matched, classes: wonClasses(rows) };
    });
    return { panels, matchedDigits: 0 };
  },
  classes: () => range(1, CLASSES.length),
  condition(winClass) {
    const [hits, extra] = CLASSES[winClass - 1] ?? [];
    return { by: 'hitsExtra', hits, extra };
  },
  chance(winClass) {
    const [hits, extra] = CLASSES[winClass - 1] ?? [-1, -1];
    return hitChance(GRIDS.numbers, hits) * hitChance(GRIDS.extraNumbers, extra);
  },
};
