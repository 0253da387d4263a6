// What a slip hit in one draw, and the classes that follow from it.
import { binomial } from '../common/counting';
import type { Draw } from '../content/draw';
import type { Panel, Play } from '../slips/slip';
import { GRIDS } from './grids';
import {
  digitLengths,
  drawnDigits,
  HIT_CLASSES,
  kenoClass,
  type Lottery,
  type WinRule,
} from './lotteries';

export interface ClassCount {
  class: number;
  count: number;
}

export interface PanelHits {
  hits: number[];
  extraHits: number[];
  classes: ClassCount[];
}

export interface SlipHits {
  /** One entry per panel. A lottery that the slip number plays has a single one, without hits. */
  panels: PanelHits[];
  /** How many of the slip number's final digits matched. */
  matchedDigits: number;
}

/** The rows among `picked` numbers that hold exactly `wanted` of the `hit` ones. */
function rowsWith(wanted: number, hit: number, picked: number, row: number): number {
  return binomial(hit, wanted) * binomial(picked - hit, row - wanted);
}

function gridHits(
  rule: 'lotto' | 'jackpot' | 'keno',
  panel: Panel,
  draw: Draw,
  superHit: boolean
): PanelHits {
  const hits = panel.numbers.filter((number) => draw.numbers.includes(number));
  const extraHits = panel.extraNumbers.filter((number) => draw.extraNumbers.includes(number));
  if (rule === 'keno') {
    const classes = [{ class: kenoClass(panel.numbers.length, hits.length), count: 1 }];
    return { hits, extraHits, classes };
  }
  const { numbers, extraNumbers } = GRIDS[rule];
  const classes = HIT_CLASSES[rule].map(([main, beside], position): ClassCount => {
    const besideRows =
      rule === 'lotto'
        ? Number(Boolean(beside) === superHit)
        : rowsWith(beside, extraHits.length, panel.extraNumbers.length, extraNumbers.row);
    const mainRows = rowsWith(main, hits.length, panel.numbers.length, numbers.row);
    return { class: position + 1, count: mainRows * besideRows };
  });
  return { hits, extraHits, classes: classes.filter(({ count }) => count > 0) };
}

export function playsGrid(rule: WinRule): rule is 'lotto' | 'jackpot' | 'keno' {
  return rule === 'lotto' || rule === 'jackpot' || rule === 'keno';
}

function digitHits(lottery: Lottery, slipNumber: string, draw: Draw): SlipHits {
  const drawn = drawnDigits(lottery, draw);
  const [shortest] = digitLengths(lottery, draw);
  let matchedDigits = 0;
  let won: number[];
  if (lottery.rule === 'digits') {
    const matches = (count: number): boolean => slipNumber.endsWith(drawn[0].slice(-count));
    while (matchedDigits < shortest && matches(matchedDigits + 1)) matchedDigits += 1;
    won = matchedDigits > 0 ? [shortest - matchedDigits + 1] : [];
  } else {
    const lengths = drawn.filter((ending) => slipNumber.endsWith(ending)).map((e) => e.length);
    matchedDigits = Math.max(0, ...lengths);
    won = lengths.map((length) => length - shortest + 1);
  }
  const classes = won.map((winClass) => ({ class: winClass, count: 1 }));
  return { matchedDigits, panels: [{ hits: [], extraHits: [], classes }] };
}

/** Whether the draw holds this lottery's whole result. */
export function hasResult(lottery: Lottery, draw: Draw): boolean {
  const { rule } = lottery;
  if (draw.status === 'upcoming') return false;
  if (!playsGrid(rule)) {
    const lengths = drawnDigits(lottery, draw).map((digits) => digits.length);
    return lengths.sort().join() === digitLengths(lottery, draw).join();
  }
  return (
    draw.numbers.length === GRIDS[rule].numbers.drawn &&
    draw.extraNumbers.length === GRIDS[rule].extraNumbers.drawn &&
    (rule !== 'lotto' || draw.superNumber != null)
  );
}

/** For a draw that `hasResult`. A Keno class is listed whether or not the table pays it. */
export function slipHits(lottery: Lottery, play: Play, draw: Draw): SlipHits {
  const { rule } = lottery;
  if (!playsGrid(rule)) return digitHits(lottery, play.slipNumber, draw);
  const superHit = rule === 'lotto' && play.slipNumber.endsWith(String(draw.superNumber));
  const panels = play.panels.map((panel) => gridHits(rule, panel, draw, superHit));
  return { panels, matchedDigits: Number(superHit) };
}

export interface DrawnResult {
  numbers: number[];
  extraNumbers: number[];
  superNumber?: number | null;
  digits: string[];
}

/** The part of a draw that belongs to this lottery. */
export function drawnResult(lottery: Lottery, draw: Draw): DrawnResult {
  const { numbers, extraNumbers, superNumber } = draw;
  return playsGrid(lottery.rule)
    ? { numbers, extraNumbers, superNumber, digits: [] }
    : { numbers: [], extraNumbers: [], digits: drawnDigits(lottery, draw) };
}
