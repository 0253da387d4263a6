// Keno: each panel has its own type (2 to 10 picks from 70) and its own stake.
import { range } from '../../common/counting';
import type { Game } from '../game';
import { ballsRule, hitChance, matchedBalls } from '../shared/balls';
import { faultUnless, NO_GRID, plainKind } from '../shared/plainKind';
import type { Grids, KindSpec, RuleSpec } from '../specs';

const GRIDS: Grids = { numbers: { highest: 70, row: 0, drawn: 20 }, extraNumbers: NO_GRID };
const HIGHEST_TYPE = 10;
const TYPES = range(2, HIGHEST_TYPE);

function lowestStake(game: Game): number {
  return Math.min(...(game.stakes ?? []));
}

export const kenoKind: KindSpec = {
  ...plainKind(GRIDS),
  rule: 'keno',
  offers: { systems: false, types: TYPES, stakes: true },
  firstChoices: (game, before) => ({
    kenoType: before?.kenoType ?? HIGHEST_TYPE,
    stakeCents: before?.stakeCents ?? lowestStake(game),
  }),
  picksNeeded: (panel) => ({ numbers: panel.kenoType ?? 0, extraNumbers: 0 }),
  panelPrice: (_, panel) => panel.stakeCents ?? 0,
  lowestPrice: lowestStake,
  hasValidType: (panel) => TYPES.includes(panel.kenoType ?? 0),
  hasValidStake: (panel, game) => (game.stakes ?? []).includes(panel.stakeCents ?? 0),
  couldBeSold: ({ numbers, kenoType, stakeCents }) =>
    TYPES.includes(numbers.length) && kenoType === numbers.length && (stakeCents ?? 0) > 0,
  pricingFaults: (game) => faultUnless(game.stakes?.length, 'stakes', 'Keno needs its stakes'),
  offerFaults: (game) =>
    faultUnless(game.prizePlan?.length, 'prizePlan', 'Keno needs its prize plan'),
};

function classOf(type: number, hits: number): number {
  return type * 100 + hits;
}

function splitClass(winClass: number): { type: number; hits: number } {
  return { type: Math.floor(winClass / 100), hits: winClass % 100 };
}

export const kenoRule: RuleSpec = {
  ...ballsRule(GRIDS),
  bestClass: classOf(HIGHEST_TYPE, HIGHEST_TYPE),
  followsPrizePlan: true,
  // A panel's class is listed whether or not the table pays it.
  hits(_, play, draw) {
    const panels = play.panels.map((panel) => {
      const matched = matchedBalls(panel, draw);
      const winClass = classOf(panel.numbers.length, matched.hits.length);
      return { ...matched, classes: [{ class: winClass, count: 1 }] };
    });
    return { panels, matchedDigits: 0 };
  },
  classes: (game) => (game.prizePlan ?? []).map((prize) => prize.class),
  condition: (winClass) => ({ by: 'type', ...splitClass(winClass) }),
  chance(winClass) {
    const { type, hits } = splitClass(winClass);
    return hitChance(GRIDS.numbers, hits, type);
  },
  // The table gives each prize per euro staked.
  amountAtStake: (amountCents, stakeCents) => Math.floor((amountCents * (stakeCents ?? 100)) / 100),
};
