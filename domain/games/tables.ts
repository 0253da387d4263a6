// Every kind of game and every win rule. Other code asks these tables and compares no names.
import { annuityKind, annuityRule } from './kinds/annuity';
import { annuityYearKind } from './kinds/annuityYear';
import { jackpotKind, jackpotRule } from './kinds/jackpot';
import { kenoKind, kenoRule } from './kinds/keno';
import { lottoKind, lottoRule } from './kinds/lotto';
import { digitsRule } from './rules/digits';
import { winnersChanceRule } from './rules/winnersChance';
import type { KindSpec, RuleSpec } from './specs';

export const GAME_KINDS = ['lotto', 'jackpot', 'annuity', 'annuityYear', 'keno'] as const;
export type GameKind = (typeof GAME_KINDS)[number];

export const KINDS: Record<GameKind, KindSpec> = {
  lotto: lottoKind,
  jackpot: jackpotKind,
  annuity: annuityKind,
  annuityYear: annuityYearKind,
  keno: kenoKind,
};

/** The rules that an add-on can have. All of them play the slip number. */
export const ADD_ON_RULES = ['annuity', 'winnersChance', 'digits'] as const;
export const WIN_RULES = ['lotto', 'jackpot', 'keno', ...ADD_ON_RULES] as const;
export type WinRule = (typeof WIN_RULES)[number];

export const RULES: Record<WinRule, RuleSpec> = {
  lotto: lottoRule,
  jackpot: jackpotRule,
  keno: kenoRule,
  annuity: annuityRule,
  winnersChance: winnersChanceRule,
  digits: digitsRule,
};
