// The chance of each class, computed from the rules.
import { sumOf } from '../common/counting';
import type { Draw } from '../content/draw';
import type { Game } from './game';
import type { PrizeAmount } from './prizes';
import { KINDS, RULES, type WinRule } from './tables';

/** The chance that one row wins a class in one draw. The rule `digits` needs its `lengths`. */
export function classChance(
  rule: WinRule,
  winClass: number,
  lengths: readonly number[] = []
): number {
  return RULES[rule].chance(winClass, lengths);
}

/** The chance of at least one win in so many draws. */
export function chanceWithin(draws: number, chance: number): number {
  return -Math.expm1(draws * Math.log1p(-chance));
}

export function topChance(game: Game): number {
  const { rule } = KINDS[game.kind];
  return classChance(rule, RULES[rule].bestClass);
}

export interface TopPrize extends PrizeAmount {
  /** A jackpot is known only once the draw's stakes are counted. */
  estimated?: boolean;
  /** Set where the amount depends on the stake. */
  stakeCents?: number;
}

/** The draw's jackpot, or else the plan's top prize (at the highest stake), where known. */
export function topPrize(game: Game, draw: Draw | undefined): TopPrize | undefined {
  if (draw?.jackpotCents) return { amountCents: draw.jackpotCents, estimated: true };
  const { rule, offers } = KINDS[game.kind];
  const { bestClass, amountAtStake } = RULES[rule];
  const planned = game.prizePlan?.find((prize) => prize.class === bestClass);
  if (!planned || !offers.stakes) return planned;
  const stakeCents = Math.max(...(game.stakes ?? []));
  return { amountCents: amountAtStake(planned.amountCents, stakeCents), stakeCents };
}

/** The part of the annuity lottery's stake that comes back on average, annuities counted in full. */
export function averageReturn(prizePlan: NonNullable<Game['prizePlan']>, price: number): number {
  const expected = sumOf(prizePlan, ({ class: winClass, amountCents, annuity }) => {
    const annuityCents = annuity ? annuity.monthlyCents * 12 * annuity.years : 0;
    return classChance('annuity', winClass) * (amountCents + annuityCents);
  });
  return expected / price;
}
