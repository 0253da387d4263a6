// The annuity lottery: the slip number plays eight endings, and the longest pays an annuity.
import { faultUnless, NO_GRID, plainKind } from '../shared/plainKind';
import { endingsRule } from '../shared/slipNumber';
import type { KindSpec, RuleSpec } from '../specs';

/** A class is the length of its ending. */
const ENDING_LENGTHS = [1, 2, 3, 4, 5, 6, 6, 7];

export const annuityKind: KindSpec = {
  ...plainKind({ numbers: NO_GRID, extraNumbers: NO_GRID }),
  rule: 'annuity',
  offerFaults({ prizePlan }) {
    const lengths = (prizePlan ?? []).flatMap((prize) =>
      Array<number>(Math.min(prize.numbersDrawn ?? 1, 10)).fill(prize.class)
    );
    const matches = lengths.sort().join() === ENDING_LENGTHS.join();
    return faultUnless(
      matches,
      'prizePlan',
      'Needs classes 1 to 7, with numbersDrawn 2 in class 6'
    );
  },
};

export const annuityRule: RuleSpec = { ...endingsRule(ENDING_LENGTHS), paidFrom: 'payouts' };
