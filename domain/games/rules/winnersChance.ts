// The winner's chance, an add-on of the annuity lottery: endings of five to seven digits.
import { endingsRule } from '../shared/slipNumber';
import type { RuleSpec } from '../specs';

export const winnersChanceRule: RuleSpec = endingsRule([5, 5, 6, 7, 7, 7]);
