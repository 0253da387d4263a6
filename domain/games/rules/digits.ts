// Add-ons such as game 77: one number is drawn and matched from the right. Class 1 is a full match.
import { range } from '../../common/counting';
import type { Draw } from '../../content/draw';
import { digitHits, SLIP_NUMBER_RULE } from '../shared/slipNumber';
import type { Lottery, RuleSpec } from '../specs';

function lengthOf({ id, digits }: Lottery, draw: Draw): number {
  return typeof digits === 'number' ? digits : (draw.addOnResults[id]?.length ?? 1);
}

export const digitsRule: RuleSpec = {
  ...SLIP_NUMBER_RULE,
  result: 'number',
  bestClass: 1,
  drawnDigits: ({ id }, draw) => (draw.addOnResults[id] ? [draw.addOnResults[id]] : []),
  digitLengths: (lottery, draw) => [lengthOf(lottery, draw)],
  hasResult: (lottery, draw) => draw.addOnResults[lottery.id]?.length === lengthOf(lottery, draw),
  hits({ id }, { slipNumber }, draw) {
    const drawn = draw.addOnResults[id];
    let matched = 0;
    while (matched < drawn.length && slipNumber.endsWith(drawn.slice(-matched - 1))) matched += 1;
    return digitHits(matched, matched > 0 ? [drawn.length - matched + 1] : []);
  },
  classes: (_, [length]) => range(1, length),
  condition: (winClass, [length]) => ({ by: 'digits', digits: length - winClass + 1 }),
  // Below a full match, the next digit must miss.
  chance: (winClass, [length]) => (winClass === 1 ? 1 : 0.9) / 10 ** (length - winClass + 1),
};
