// What the rules share in which the slip number is matched with drawn digits.
import { range } from '../../common/counting';
import type { DrawnValues, Lottery, RuleSpec, SlipHits } from '../specs';

export const SLIP_NUMBER_RULE = {
  hasSuperNumber: false,
  paidFrom: 'addOnPayouts',
  followsPrizePlan: false,
  amountAtStake: (amountCents) => amountCents,
} satisfies Partial<RuleSpec>;

export function digitHits(matchedDigits: number, won: readonly number[]): SlipHits {
  const classes = won.map((winClass) => ({ class: winClass, count: 1 }));
  return { matchedDigits, panels: [{ hits: [], extraHits: [], classes }] };
}

function drawnEndings({ rule }: Lottery, draw: DrawnValues): string[] {
  return draw.endings?.[rule] ?? [];
}

/** Endings of these lengths are drawn, and every match pays. Class 1 is the shortest. */
export function endingsRule(lengths: readonly number[]): RuleSpec {
  const [shortest] = lengths;
  const classCount = new Set(lengths).size;
  return {
    ...SLIP_NUMBER_RULE,
    result: 'endings',
    bestClass: classCount,
    drawnDigits: drawnEndings,
    digitLengths: () => lengths,
    hasResult(lottery, draw) {
      const drawn = drawnEndings(lottery, draw).map(({ length }) => length);
      return drawn.sort().join() === lengths.join();
    },
    hits(lottery, { slipNumber }, draw) {
      const matched = drawnEndings(lottery, draw)
        .filter((ending) => slipNumber.endsWith(ending))
        .map(({ length }) => length);
      const won = matched.map((length) => length - shortest + 1);
      return digitHits(Math.max(0, ...matched), won);
    },
    classes: () => range(1, classCount),
    condition: (winClass) => ({ by: 'digits', digits: shortest + winClass - 1 }),
    chance(winClass) {
      const digits = shortest + winClass - 1;
      return lengths.filter((length) => length === digits).length / 10 ** digits;
    },
  };
}
