import * as fc from 'fast-check';

import { i18nFor } from '../../i18n/i18n';
import { obstacleText } from '../../i18n/obstaclePhrases';
import { scheduledDraws } from '../../server/content/schedule';
import { annualSlip, GAMES, many, NOW, panel, slipOf } from '../../testing/samples';
import { itemProblems } from '../basket/handover';
import { datesOn, shiftDate } from '../common/dates';
import { drawGameId } from '../games/game';
import { hasGrid } from '../games/grids';
import { receiptDetailSchema } from '../orders/receipt';
import { evaluateOrder, planOrder } from '../orders/wins';
import { priceSlip } from '../slips/cost';
import { newDraft, withQuickTips } from '../slips/draft';
import { mayReplay, replayOf } from '../slips/replay';
import { buildSlip } from '../slips/slipBuilding';
import { firstDrawDateOf } from '../slips/term';
import { slipFaults } from '../slips/validation';

const OFFER = Object.values(GAMES);
const calendar = (game, from = '2027-01-01', to = '2027-03-01') =>
  scheduledDraws(GAMES[drawGameId(game)], from, to);

/** The check of an order, as the backend describes it. */
function described(slip, firstDrawDate) {
  const drawOn = (gameId, date) => scheduledDraws(GAMES[gameId], date, date)[0];
  const { detail } = evaluateOrder(planOrder({ slip, firstDrawDate }, OFFER), drawOn, NOW);
  return { detail: receiptDetailSchema.parse(detail) };
}

const soldPlays = fc.constantFrom(...OFFER).chain((game) =>
  fc
    .record({
      system: fc.constantFrom(null, ...game.systems.map(({ id }) => id)),
      drawDays: fc.subarray(game.drawDays, { minLength: 1 }),
      weeks: fc.integer({ min: 1, max: game.annual ? 1 : 5 }),
      addOns: fc.subarray(game.addOns),
      share: fc.constantFrom(...(game.annual?.shares ?? [1])),
      keno: fc.record({
        kenoType: fc.integer({ min: 2, max: 10 }),
        stakeCents: fc.constantFrom(...(game.stakes ?? [0])),
      }),
      panels: fc.integer({ min: 1, max: game.maxPanels }),
      daysAgo: fc.integer({ min: -7, max: 400 }),
      seed: fc.integer({ min: 1, max: 2 ** 31 - 2 }),
    })
    .map(({ share, keno, panels, daysAgo, seed, ...choices }) => {
      let state = seed;
      const bytes = (count) =>
        Uint8Array.from(many(count, () => (state = (state * 48_271) % (2 ** 31 - 1))));
      const [firstDrawDate] = datesOn(choices.drawDays, shiftDate('2027-01-06', -daysAgo), 1);
      const draft = {
        ...newDraft(game, [], NOW, bytes),
        ...choices,
        ...(game.stakes && { panels: [panel([], keno)] }),
        ...(game.annual && { annual: { share, firstDrawDate } }),
      };
      const play = hasGrid(game.kind) ? withQuickTips(draft, game, panels, bytes) : draft;
      return { game, play, firstDrawDate };
    })
    .filter(({ play }) => slipFaults(play, game).length === 0)
);

test("replaying any valid order gives the same play at today's cost, for the next open draw", () => {
  const property = fc.property(soldPlays, fc.nat(20), fc.boolean(), (sold, rise, isDescribed) => {
    const { game, play, firstDrawDate } = sold;
    const slip = buildSlip(play, game, { id: 'sold' }, 0);
    const check = isDescribed
      ? described(slip, firstDrawDate)
      : { entered: { slip, firstDrawDate } };
    const panelPrice = game.panelPrice + 20 * rise;
    const today = { ...game, panelPrice, feeCents: rise, maxCostCents: null };

    const replay = replayOf(check, today, NOW);
    const undatedAnnual = play.annual && { annual: { ...play.annual, firstDrawDate: null } };
    expect(replay.play).toEqual({ ...play, ...undatedAnnual });
    expect(replay.costCents).toBe(priceSlip(play, today).totalCents);

    const again = buildSlip(replay.play, today, { id: 'again' }, NOW);
    const draws = calendar(game);
    const first = firstDrawDateOf(again, draws, NOW);
    expect(again.costCents).toBe(replay.costCents);
    expect(first).toBe(datesOn(play.drawDays, '2027-01-06', 1)[0]);
    expect(itemProblems({ id: 'a', slip: again, firstDrawDate: first }, today, draws, NOW)).toEqual(
      []
    );
  });
  fc.assert(property, { seed: 14, numRuns: 150 });
});

test('an order that the offer no longer allows keeps its choices, and has no price', () => {
  const slip = slipOf({ addOns: ['super6'] });
  const game = { ...GAMES.lotto, addOns: [] };
  expect(replayOf(described(slip, '2026-12-30'), game, NOW)).toMatchObject({
    play: { addOns: ['super6'] },
    costCents: undefined,
  });
});

test('only draws that are still to come count as open', () => {
  const check = described(slipOf({ weeks: 3 }), '2026-12-30');
  expect(replayOf(check, GAMES.lotto, NOW).openDates).toEqual(['2027-01-06', '2027-01-13']);
});

test('an annual ticket is played again only once it has ended without a follow-on', () => {
  const from = (first) => replayOf(described(annualSlip(), first), GAMES.annuityYear, NOW);
  expect(mayReplay(from('2026-01-17'), false)).toBe(false);
  expect(mayReplay(from('2026-01-10'), false)).toBe(true);
  expect(mayReplay(from('2026-01-10'), true)).toBe(false);
});

const kenoPanel = panel([1, 2], { kenoType: 2, stakeCents: 500 });
const twoPanels = many(2, () => panel([1, 2, 3, 4, 5, 6]));

test.each([
  [slipOf({ system: '007' }), { systems: [] }, 'System 007 wird nicht mehr angeboten.'],
  [
    slipOf({ addOns: ['super6'] }),
    { addOns: [], addOnTerms: {} },
    'SUPER 6 wird zu diesem Spiel nicht mehr angeboten.',
  ],
  [slipOf({ addOns: ['winnersChance'] }), {}, 'ist nur noch zusammen mit GlücksSpirale spielbar.'],
  [slipOf(), { drawDays: ['sat'] }, 'Der Ziehungstag „Mi“ wird nicht mehr angeboten.'],
  [slipOf({ panels: twoPanels }), { maxPanels: 1 }, 'ist 1. Dieser Spielschein hat 2.'],
  [slipOf({ weeks: 8 }), {}, 'höchstens 5 Wochen laufen. Dieser läuft 8.'],
  [slipOf({ weeks: 5 }), { maxCostCents: 500 }, 'höchstens 5,00 € kosten. Dieser würde 6,00 €'],
  [
    slipOf({ gameId: 'keno', panels: [kenoPanel, kenoPanel] }),
    { stakes: [100] },
    'Ein Einsatz von 5 € wird nicht mehr angeboten.',
  ],
  [annualSlip(5), { annual: { ...GAMES.annuityYear.annual, shares: [1] } }, '„Fünftel'],
])('a blocked slip names its one obstacle: %#', (slip, change, expected) => {
  const text = obstacleText(i18nFor('de'), slip, { ...GAMES[slip.gameId], ...change }, OFFER);
  expect(text.replaceAll('\u00a0', ' ').split('\n')).toEqual([expect.stringContaining(expected)]);
});
