// A lottery's result in one draw, and what a slip hit there.
import type { Draw } from '../content/draw';
import type { Play } from '../slips/slip';
import { drawnDigits } from './lotteries';
import type { DrawnValues, Lottery, SlipHits } from './specs';
import { GAME_KINDS, KINDS, RULES, type GameKind, type WinRule } from './tables';

export function playsGrid(rule: WinRule): boolean {
  return RULES[rule].result === 'balls';
}

/** The kind of game whose panels a rule matches. Undefined for a rule of the slip number. */
export function gridKindOf(rule: WinRule): GameKind | undefined {
  return playsGrid(rule) ? GAME_KINDS.find((kind) => KINDS[kind].rule === rule) : undefined;
}

/** Whether the draw holds this lottery's whole result. */
export function hasResult(lottery: Lottery, draw: Draw): boolean {
  return draw.status !== 'upcoming' && RULES[lottery.rule].hasResult(lottery, draw);
}

/** For a draw that `hasResult`. A class may be listed that the draw's table does not pay. */
export function slipHits(lottery: Lottery, play: Play, draw: DrawnValues): SlipHits {
  return RULES[lottery.rule].hits(lottery, play, draw);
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

/** What a slip hit, from the lottery's part of the draw alone. */
export function hitsOnResult(
  { id, name, rule }: Pick<Lottery, 'id' | 'name' | 'rule'>,
  play: Play,
  { digits, ...balls }: DrawnResult
): SlipHits {
  const draw = { ...balls, addOnResults: { [id]: digits[0] }, endings: { [rule]: digits } };
  return slipHits({ id, name, rule, drawnWith: id }, play, draw);
}
