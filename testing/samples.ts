// Slips and games for tests.
import { randomUUID } from 'node:crypto';

import { priceSlip } from '../domain/slips/cost';
import { SAMPLE_GAMES } from '../server/demo/sampleDraws';

/** A Wednesday morning. Lotto closes at 18:00. */
export const NOW = Date.parse('2027-01-06T10:00:00+01:00');

export const GAMES = Object.fromEntries(SAMPLE_GAMES.map((game) => [game.id, game]));

export function panel(numbers = [], more = {}) {
  return { index: 0, numbers, extraNumbers: [], quickTip: false, ...more };
}

/** A Lotto slip for Wednesday, at its price in the sample offer. */
export function slipOf(change = {}) {
  const play = {
    gameId: 'lotto',
    panels: [panel([1, 2, 3, 4, 5, 6])],
    drawDays: ['wed'],
    weeks: 1,
    addOns: [],
    slipNumber: '0012340',
    ...change,
  };
  const at = new Date(NOW).toISOString();
  const game = GAMES[play.gameId];
  return {
    id: randomUUID(),
    createdAt: at,
    updatedAt: at,
    costCents: game ? priceSlip(play, game).totalCents : 0,
    ...play,
  };
}

export function annualSlip(share = 5, firstDrawDate = null, change = {}) {
  return slipOf({
    gameId: 'annuityYear',
    panels: [panel()],
    drawDays: ['sat'],
    annual: { share, firstDrawDate },
    ...change,
  });
}

/** Twelve panels and every add-on: about the most that a slip takes to store. */
export function fullSlip(seed = 0) {
  const numbersOf = (index) =>
    [0, 1, 2, 3, 4, 5].map((step) => ((seed + index) % 9) + 1 + step * 8);
  const panels = Array.from({ length: 12 }, (_, index) => panel(numbersOf(index), { index }));
  return slipOf({ panels, drawDays: ['wed', 'sat'], weeks: 5, addOns: GAMES.lotto.addOns });
}

export function itemOf(slip = slipOf(), more = {}) {
  return { id: randomUUID(), slip, ...more };
}

export function many(count, make) {
  return Array.from({ length: count }, (_, index) => make(index));
}

export const basketItems = (count) =>
  many(count, (i) => itemOf(fullSlip(i), { addedAt: new Date(NOW).toISOString() }));
