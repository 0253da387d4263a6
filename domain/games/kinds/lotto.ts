// Lotto: 6 from 49, with the slip number's last digit as the super number.
import { range } from '../../common/counting';
import { ballsRule, hitChance, matchedBalls, rowsWithHits, wonClasses } from '../shared/balls';
import { NO_GRID, plainKind } from '../shared/plainKind';
import type { Grids, KindSpec, RuleSpec } from '../specs';

const GRIDS: Grids = { numbers: { highest: 49, row: 6, drawn: 6 }, extraNumbers: NO_GRID };

/** The hits, and whether the super number matches. Class 1 first. */
// prettier-ignore
const CLASSES = [[6, true], [6, false], [5, true], [5, false], [4, true], [4, false], [3, true], [3, false], [2, true]] as const;

export const lottoKind: KindSpec = { ...plainKind(GRIDS), rule: 'lotto' };

const balls = ballsRule(GRIDS);

export const lottoRule: RuleSpec = {
  ...balls,
  hasSuperNumber: true,
  hasResult: (lottery, draw) => balls.hasResult(lottery, draw) && draw.superNumber != null,
  hits(_, play, draw) {
    const superHit = play.slipNumber.endsWith(String(draw.superNumber));
    const panels = play.panels.map((panel) => {
      const matched = matchedBalls(panel, draw);
      const rows = CLASSES.map(([hits, withSuper]) =>
        withSuper === superHit ? rowsWithHits(GRIDS.numbers, panel.numbers, matched.hits, hits) : 0
      );
      return { ...matched, classes: wonClasses(rows) };
    });
    return { panels, matchedDigits: Number(superHit) };
  },
  classes: () => range(1, CLASSES.length),
  condition(winClass) {
    const [hits, withSuper] = CLASSES[winClass - 1] ?? [];
    return { by: withSuper ? 'hitsSuper' : 'hits', hits };
  },
  chance(winClass) {
    const [hits, withSuper] = CLASSES[winClass - 1] ?? [-1, false];
    return hitChance(GRIDS.numbers, hits) * (withSuper ? 0.1 : 0.9);
  },
};
