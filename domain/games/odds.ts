// The chance of each class, computed from the rules.
import { binomial, sumOf } from '../common/counting';
import type { Draw } from '../content/draw';
import type { Game } from './game';
import { GRIDS, KENO_TYPES, type Grid } from './grids';
import {
  digitsOfClass,
  ENDING_LENGTHS,
  HIT_CLASSES,
  kenoClass,
  mainLottery,
  splitKenoClass,
  type WinRule,
} from './lotteries';
import { atKenoStake, type PrizeAmount } from './prizes';

function hitChance({ highest, drawn, row }: Grid, hits: number, picks: number = row): number {
  const ways = binomial(drawn, hits) * binomial(highest - drawn, picks - hits);
  return ways / binomial(highest, picks);
}

/** The chance that one row wins a class in one draw. A digit lottery needs its `lengths`. */
export function classChance(
  rule: WinRule,
  winClass: number,
  lengths: readonly number[] = ENDING_LENGTHS.annuity
): number {
  if (rule === 'keno') {
    const { type, hits } = splitKenoClass(winClass);
    return hitChance(GRIDS.keno.numbers, hits, type);
  }
  if (rule === 'lotto' || rule === 'jackpot') {
    const [hits, beside] = HIT_CLASSES[rule][winClass - 1] ?? [-1, -1];
    const { numbers, extraNumbers } = GRIDS[rule];
    const superChance = beside ? 0.1 : 0.9;
    const besideChance = rule === 'lotto' ? superChance : hitChance(extraNumbers, beside);
    return hitChance(numbers, hits) * besideChance;
  }
  const digits = digitsOfClass(rule, lengths, winClass);
  if (rule === 'digits') return (winClass === 1 ? 1 : 0.9) / 10 ** digits;
  return lengths.filter((length) => length === digits).length / 10 ** digits;
}

/** The chance of at least one win in so many draws. */
export function chanceWithin(draws: number, chance: number): number {
  return -Math.expm1(draws * Math.log1p(-chance));
}

const TOP_CLASSES: Partial<Record<WinRule, number>> = {
  annuity: Math.max(...ENDING_LENGTHS.annuity),
  keno: kenoClass(Math.max(...KENO_TYPES), Math.max(...KENO_TYPES)),
};

function topClass(game: Game): number {
  return TOP_CLASSES[mainLottery(game).rule] ?? 1;
}

export function topChance(game: Game): number {
  return classChance(mainLottery(game).rule, topClass(game));
}

/** The draw's jackpot, or else the plan's top prize (Keno's at the highest stake), where known. */
export function topPrize(game: Game, draw: Draw | undefined): PrizeAmount | undefined {
  if (draw?.jackpotCents) return { amountCents: draw.jackpotCents };
  const planned = game.prizePlan?.find((prize) => prize.class === topClass(game));
  if (!planned || game.kind !== 'keno') return planned;
  return { amountCents: atKenoStake(planned.amountCents, Math.max(...(game.stakes ?? []))) };
}

/** The part of the annuity lottery's stake that comes back on average, annuities counted in full. */
export function averageReturn(prizePlan: NonNullable<Game['prizePlan']>, price: number): number {
  const expected = sumOf(prizePlan, ({ class: winClass, amountCents, annuity }) => {
    const annuityCents = annuity ? annuity.monthlyCents * 12 * annuity.years : 0;
    return classChance('annuity', winClass) * (amountCents + annuityCents);
  });
  return expected / price;
}
