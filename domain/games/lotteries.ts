// The lotteries that a slip can take part in, their classes, and where a draw holds their results.
import type { Draw, PayoutRow } from '../content/draw';
import { addOnRule } from './addOns';
import { drawGameId, findGame, type AddOnTerms, type Game } from './game';
import type { Lottery } from './specs';
import { KINDS, RULES, type GameKind, type WinRule } from './tables';

export type { Lottery };

export function mainLottery(game: Game, games: readonly Game[] = []): Lottery {
  const id = drawGameId(game);
  const { name } = findGame(games, id) ?? game;
  return { id, name, rule: KINDS[game.kind].rule, drawnWith: id };
}

/** For the terms of a game without `pricingFaults`. */
export function addOnLottery(id: string, terms: AddOnTerms): Lottery {
  const rule = addOnRule(id, terms);
  if (!rule) throw new Error(`The add-on ${id} has no rule`);
  return { id, name: terms.name, drawnWith: terms.drawnWith, ...rule };
}

export function playsEndings(rule: WinRule): boolean {
  return RULES[rule].result === 'endings';
}

export function hasSuperNumber(kind: GameKind): boolean {
  return RULES[KINDS[kind].rule].hasSuperNumber;
}

function usesGameTable({ rule }: Lottery): boolean {
  return RULES[rule].paidFrom === 'payouts';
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
  const carried = all.filter((lottery) => lottery.drawnWith === gameId && !usesGameTable(lottery));
  return [...new Map(carried.map((lottery) => [lottery.id, lottery])).values()];
}

export function payoutTable(lottery: Lottery, draw: Draw): PayoutRow[] {
  return usesGameTable(lottery) ? draw.payouts : (draw.addOnPayouts?.[lottery.id] ?? []);
}

/** The digit strings drawn for a lottery that the slip number plays. */
export function drawnDigits(lottery: Lottery, draw: Draw): string[] {
  return RULES[lottery.rule].drawnDigits(lottery, draw);
}

/** The length that each of those strings must have, shortest first. */
export function digitLengths(lottery: Lottery, draw: Draw): readonly number[] {
  return RULES[lottery.rule].digitLengths(lottery, draw);
}

/** Every class that a final payout table must hold. `game` is the one that the draw belongs to. */
export function classesOf(lottery: Lottery, draw: Draw, game: Game): number[] {
  return RULES[lottery.rule].classes(game, digitLengths(lottery, draw));
}

export function bestClassFirst(rule: WinRule, classes: readonly number[]): number[] {
  return [...classes].sort((a, b) => (RULES[rule].bestClass === 1 ? a - b : b - a));
}

/** The panel type that a class belongs to, in a game whose panels have one. */
export function typeOfClass(rule: WinRule, winClass: number): number | undefined {
  const condition = RULES[rule].condition(winClass, []);
  return condition.by === 'type' ? condition.type : undefined;
}
