import * as fc from 'fast-check';

import { scheduledDraws } from '../../server/content/schedule';
import { annualSlip, GAMES, NOW, panel, slipOf } from '../../testing/samples';
import { itemProblems } from '../basket/handover';
import { range } from '../common/counting';
import { shiftDate } from '../common/dates';
import { drawGameId } from '../games/game';
import { lowestPrice, priceSlip } from '../slips/cost';
import { firstDrawDateOf, missedDeadline, playedDates, startDates } from '../slips/term';
import { slipFaults } from '../slips/validation';
import cases from './cases/slips.json';
import { combinations } from './combinations';

function calendar(game, now) {
  const today = new Date(now).toISOString().slice(0, 10);
  return scheduledDraws(GAMES[drawGameId(game)], shiftDate(today, -8), shiftDate(today, 56));
}

const problemsOf = (...args) => slipFaults(...args).map(({ problem }) => problem);

test.each(cases.valid)('valid and priced: $name', ({ slip, costCents }) => {
  expect(problemsOf(slip, GAMES[slip.gameId])).toEqual([]);
  expect(priceSlip(slip, GAMES[slip.gameId]).totalCents).toBe(costCents);
});

test.each(cases.invalid)('invalid: $name', ({ slip, problem }) => {
  expect(problemsOf(slip, GAMES[slip.gameId])).toEqual([problem]);
});

test.each(cases.terms)('term: $name', ({ slip, now, firstDrawDate, lastDrawDate, draws }) => {
  const game = GAMES[slip.gameId];
  const dates = playedDates(
    slip,
    game,
    firstDrawDateOf(slip, calendar(game, Date.parse(now)), Date.parse(now))
  );
  expect([dates[0], dates.at(-1), dates.length]).toEqual([firstDrawDate, lastDrawDate, draws]);
});

test('the cost equals a row-by-row, draw-by-draw count', () => {
  const slips = fc.constantFrom(GAMES.lotto, GAMES.jackpot).chain((game) =>
    fc.record({
      game: fc
        .record({ panelPrice: fc.integer({ min: 1, max: 999 }), feeCents: fc.nat(120) })
        .map((prices) => ({ ...game, ...prices })),
      system: fc.option(fc.constantFrom(...game.systems)),
      panels: fc.integer({ min: 1, max: game.maxPanels }),
      drawDays: fc.subarray(game.drawDays, { minLength: 1 }),
      weeks: fc.integer({ min: 1, max: 5 }),
      addOns: fc.subarray(game.addOns),
    })
  );
  const property = fc.property(slips, ({ game, system, panels, drawDays, weeks, addOns }) => {
    const [main, extra] = game.kind === 'lotto' ? [6, 0] : [5, 2];
    const [numbers, extraNumbers] = [
      range(1, system?.numbers ?? main),
      range(1, system?.extraNumbers ?? extra),
    ];
    const rows = combinations(numbers, main).flatMap(() => combinations(extraNumbers, extra));
    let expected = game.feeCents;
    const charge = (per) =>
      addOns.forEach(
        (id) => (expected += game.addOnTerms[id].per === per ? game.addOnTerms[id].priceCents : 0)
      );
    range(1, weeks).forEach(() => {
      charge('week');
      drawDays.forEach(() => {
        charge('draw');
        range(1, panels).forEach(() => rows.forEach(() => (expected += game.panelPrice)));
      });
    });
    const play = {
      panels: range(1, panels).map(() => panel(numbers, { extraNumbers })),
      system: system?.id,
      drawDays,
      weeks,
      addOns,
    };
    expect(priceSlip(play, game).totalCents).toBe(expected);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a slip may cost the limit, but not a cent more', () => {
  expect(problemsOf(slipOf(), { ...GAMES.lotto, maxCostCents: 120 })).toEqual([]);
  expect(problemsOf(slipOf(), { ...GAMES.lotto, maxCostCents: 120, feeCents: 1 })).toEqual([
    'costLimit',
  ]);
});

test('an operator with 53 draws, quarter tickets, a fee and an add-on needs only its Game record', () => {
  const { winnersChance } = GAMES.annuity.addOnTerms;
  const annual = { ...GAMES.annuityYear.annual, draws: 53, shares: [1, 4] };
  const game = {
    ...GAMES.annuityYear,
    annual,
    feeCents: 60,
    addOns: ['winnersChance'],
    addOnTerms: { winnersChance },
  };
  const slip = annualSlip(4, null, { addOns: ['winnersChance'] });
  expect(problemsOf(slip, game)).toEqual([]);
  expect(priceSlip(slip, game).totalCents).toBe(53 * 125 + 53 * 300 + 60);
  expect(lowestPrice(game)).toBe(53 * 125);
});

test('an annual ticket starts only on one of the next open draws', () => {
  const game = GAMES.annuityYear;
  const starts = startDates(game, calendar(game, NOW), NOW);
  expect([starts[0], starts.at(-1), starts.length]).toEqual(['2027-01-09', '2027-02-13', 6]);
  expect(problemsOf(annualSlip(1, '2027-02-13'), game, starts)).toEqual([]);
  for (const date of ['2027-01-02', '2027-01-10', '2027-02-20']) {
    expect(problemsOf(annualSlip(1, date), game, starts)).toEqual(['firstDraw']);
  }
});

test('in the basket, "next draw" moves on, and a chosen draw that closed must be confirmed anew', () => {
  const [game, now] = [GAMES.annuityYear, Date.parse('2027-01-09T19:00:00+01:00')];
  const judged = (date) =>
    itemProblems(
      { id: 'a', slip: annualSlip(5, date), firstDrawDate: '2027-01-09' },
      game,
      calendar(game, now),
      now
    );
  expect(judged(null)).toEqual([
    { itemId: 'a', problem: 'drawClosed', firstDrawDate: '2027-01-16' },
  ]);
  expect(judged('2027-01-09')).toEqual([
    { itemId: 'a', problem: 'firstDraw', firstDrawDate: '2027-01-16' },
  ]);
});

describe('the deadline notice', () => {
  const evening = Date.parse('2027-01-06T20:00:00+01:00');
  const draws = calendar(GAMES.lotto, NOW);
  const notice = (slip, now, more, feed = draws) =>
    missedDeadline(slip, GAMES.lotto, feed, { now, addedAt: now, ...more });

  test('shows on a chosen day after its deadline only', () => {
    expect(notice(slipOf(), NOW)).toBeUndefined();
    expect(notice(slipOf(), evening)).toBe('2027-01-06T18:00:00+01:00');
    expect(notice(slipOf({ drawDays: ['sat'] }), evening)).toBeUndefined();
  });

  test('shows while the feed lacks the draw, between the draw and its publication', () => {
    const feed = draws.filter(({ id }) => id !== 'lotto-2027-01-06');
    expect(notice(slipOf(), evening, {}, feed)).toBe('2027-01-06T18:00:00+01:00');
  });

  test('shows days later if the draw that was shown has closed', () => {
    const friday = Date.parse('2027-01-08T09:00:00+01:00');
    expect(notice(slipOf(), friday, { addedAt: NOW, shownDate: '2027-01-06' })).toBe(
      '2027-01-06T18:00:00+01:00'
    );
    expect(notice(slipOf(), friday, { addedAt: NOW, shownDate: '2027-01-13' })).toBeUndefined();
  });
});
