// The win rule of an add-on, and what the back office refuses about it.
import type { AddOnTerms, Game, GameFault } from './game';
import { faultUnless } from './shared/plainKind';
import type { Lottery } from './specs';
import { RULES } from './tables';

type AddOnRule = Pick<Lottery, 'rule' | 'digits'>;

/** The ids whose terms need not state a rule. */
const KNOWN_ADD_ONS = new Map<string, AddOnRule>([
  ['game77', { rule: 'digits', digits: 7 }],
  ['super6', { rule: 'digits', digits: 6 }],
  ['plus5', { rule: 'digits', digits: 5 }],
  ['annuity', { rule: 'annuity' }],
  ['winnersChance', { rule: 'winnersChance' }],
]);

/** What the terms state, and else what the id is known for. Undefined where neither gives a rule. */
export function addOnRule(id: string, terms: AddOnTerms): AddOnRule | undefined {
  const known = KNOWN_ADD_ONS.get(id);
  const rule = terms.rule ?? known?.rule;
  return (
    rule && { rule, digits: terms.digits ?? (rule === known?.rule ? known.digits : undefined) }
  );
}

/** Games that share an add-on share its result, so they cannot read it in two ways. */
function agree(a: AddOnRule, b: AddOnRule): boolean {
  return a.rule === b.rule && (a.digits === b.digits || a.digits === 'any' || b.digits === 'any');
}

export function addOnRuleFaults(
  id: string,
  terms: AddOnTerms,
  offer: readonly Game[]
): GameFault[] {
  const own = addOnRule(id, terms);
  if (!own) return [];
  const field = `addOnTerms.${id}`;
  const isDigits = RULES[own.rule].result === 'number';
  if (isDigits !== Boolean(own.digits)) {
    const message = isDigits
      ? 'Needs the length of its number, 1 to 7'
      : 'Only for the rule digits';
    return [{ field: `${field}.digits`, message }];
  }
  const carrier = offer.find((game) => game.id === terms.drawnWith);
  const isDrawnThere = isDigits || !carrier || carrier.kind === 'annuity';
  const differing = offer.find(({ addOnTerms }) => {
    const other = addOnTerms[id]?.drawnWith === terms.drawnWith && addOnRule(id, addOnTerms[id]);
    return other && !agree(own, other);
  });
  return [
    ...faultUnless(isDrawnThere, `${field}.drawnWith`, 'Not an annuity lottery'),
    ...faultUnless(!differing, field, `Has another rule or length in ${differing?.id}`),
  ];
}
