// The lotteries that a slip can take part in, their classes, and where a draw holds their results.
import { range } from '../common/counting';
import type { Draw, PayoutRow } from '../content/draw';
import { drawGameId, findGame, type AddOnTerms, type Game, type GameKind } from './game';

export const WIN_RULES = [
  'lotto',
  'jackpot',
  'keno',
  'annuity',
  'winnersChance',
  'digits',
] as const;
export type WinRule = (typeof WIN_RULES)[number];

export interface Lottery {
  id: string;
  name: string;
  rule: WinRule;
  /** The game whose draws carry the result. */
  drawnWith: string;
}

/** Hits in the main grid and beside it (the super number, or extra numbers), class 1 first. */
// prettier-ignore
export const HIT_CLASSES: Record<'lotto' | 'jackpot', readonly (readonly [number, number])[]> = {
  lotto: [[6, 1], [6, 0], [5, 1], [5, 0], [4, 1], [4, 0], [3, 1], [3, 0], [2, 1]],
  jackpot: [[5, 2], [5, 1], [5, 0], [4, 2], [4, 1], [3, 2], [4, 0], [2, 2], [3, 1], [3, 0], [1, 2], [2, 1]],
};

/** The length of each ending drawn. Classes count up from the shortest. */
export const ENDING_LENGTHS: Record<'annuity' | 'winnersChance', readonly number[]> = {
  annuity: [1, 2, 3, 4, 5, 6, 6, 7],
  winnersChance: [5, 5, 6, 7, 7, 7],
};

const DIGIT_LENGTHS = new Map([
  ['game77', 7],
  ['super6', 6],
  ['plus5', 5],
]);

const MAIN_RULES: Record<GameKind, WinRule> = {
  lotto: 'lotto',
  jackpot: 'jackpot',
  keno: 'keno',
  annuity: 'annuity',
  annuityYear: 'annuity',
};

export function mainLottery(game: Game, games: readonly Game[] = []): Lottery {
  const id = drawGameId(game);
  const { name } = findGame(games, id) ?? game;
  return { id, name, rule: MAIN_RULES[game.kind], drawnWith: id };
}

/** An add-on that this table does not name matches digits from the right, as game 77 does. */
export function addOnLottery(id: string, { name, drawnWith }: AddOnTerms): Lottery {
  return { id, name, drawnWith, rule: playsEndings(id) ? id : 'digits' };
}

export function playsEndings(rule: string): rule is 'annuity' | 'winnersChance' {
  return rule === 'annuity' || rule === 'winnersChance';
}

function usesOwnTable({ rule }: Lottery): boolean {
  return rule !== 'digits' && rule !== 'winnersChance';
}

/** The add-ons whose results a game's draws carry. `withdrawn` adds those no longer on offer. */
export function addOnsDrawnWith(
  gameId: string,
  games: readonly Game[],
  { withdrawn = false } = {}
): Lottery[] {
  const all = games.flatMap((game) =>
    (withdrawn ? Object.keys(game.addOnTerms) : game.addOns).map((id) =>
      addOnLottery(id, game.addOnTerms[id])
    )
  );
  const carried = all.filter((lottery) => lottery.drawnWith === gameId && !usesOwnTable(lottery));
  return [...new Map(carried.map((lottery) => [lottery.id, lottery])).values()];
}

export function payoutTable(lottery: Lottery, draw: Draw): PayoutRow[] {
  return usesOwnTable(lottery) ? draw.payouts : (draw.addOnPayouts?.[lottery.id] ?? []);
}

/** The digit strings drawn for a lottery that the slip number plays. */
export function drawnDigits({ id, rule }: Lottery, draw: Draw): string[] {
  if (playsEndings(rule)) return draw.endings?.[rule] ?? [];
  return rule === 'digits' && draw.addOnResults[id] ? [draw.addOnResults[id]] : [];
}

/** The length that each of those strings must have, shortest first. */
export function digitLengths(lottery: Lottery, draw: Draw): readonly number[] {
  const { id, rule } = lottery;
  if (playsEndings(rule)) return ENDING_LENGTHS[rule];
  if (rule !== 'digits') return [];
  return [DIGIT_LENGTHS.get(id) ?? drawnDigits(lottery, draw)[0]?.length ?? 1];
}

/** How many final digits a class of such a lottery needs, given the lengths drawn. */
export function digitsOfClass(rule: WinRule, lengths: readonly number[], winClass: number): number {
  return rule === 'digits' ? lengths[0] - winClass + 1 : lengths[0] + winClass - 1;
}

export function kenoClass(type: number, hits: number): number {
  return type * 100 + hits;
}

export function splitKenoClass(winClass: number): { type: number; hits: number } {
  return { type: Math.floor(winClass / 100), hits: winClass % 100 };
}

/** Every class that a final payout table must hold. `game` is the one that the draw belongs to. */
export function classesOf(lottery: Lottery, draw: Draw, game: Game): number[] {
  const { rule } = lottery;
  if (rule === 'lotto' || rule === 'jackpot') return range(1, HIT_CLASSES[rule].length);
  if (rule === 'keno') return (game.prizePlan ?? []).map((prize) => prize.class);
  const lengths = digitLengths(lottery, draw);
  return range(1, rule === 'digits' ? lengths[0] : new Set(lengths).size);
}
