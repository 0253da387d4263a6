import * as fc from 'fast-check';

import { SAMPLE_GAMES } from '../../server/demo/sampleDraws';
import { annualSlip, GAMES, panel, slipOf } from '../../testing/samples';
import { range } from '../common/counting';
import { drawIdOf } from '../content/draw';
import { averageReturn, chanceWithin, classChance } from '../games/odds';
import { evaluateOrder, planOrder } from '../orders/wins';
import cases from './cases/wins.json';
import { combinations } from './combinations';

const NOW = Date.parse('2026-10-08T12:00:00Z');
const drawOf = (id) => cases.draws.find((draw) => draw.id === id);

function evaluate(order, draws = cases.draws, games = SAMPLE_GAMES) {
  return evaluateOrder(
    planOrder(order, games),
    (gameId, date) => draws.find(({ id }) => id === drawIdOf(gameId, date)),
    NOW
  );
}

test.each(cases.orders)('$name', ({ expected, ...order }) => {
  const { status, winCents, detail } = evaluate(order);
  expect({ status, winCents }).toEqual({ status: expected.status, winCents: expected.winCents });
  expect(new Set(detail.prizes)).toEqual(new Set(expected.prizes));
});

test.each([
  [
    'lotto',
    'lotto-2026-10-03',
    'sat',
    ['6+1', '6+0', '5+1', '5+0', '4+1', '4+0', '3+1', '3+0', '2+1'],
  ],
  [
    'jackpot',
    'jackpot-2026-01-02',
    'fri',
    ['5+2', '5+1', '5+0', '4+2', '4+1', '3+2', '4+0', '2+2', '3+1', '3+0', '1+2', '2+1'],
  ],
])('%s system wins equal a row-by-row count', (gameId, drawId, day, classes) => {
  const draw = drawOf(drawId);
  const [row, extraRow] = gameId === 'lotto' ? [6, 0] : [5, 2];
  const pool = [...new Set([...draw.numbers, ...range(1, 12)])];
  const exactly = (items, count) =>
    fc.shuffledSubarray(items, { minLength: count, maxLength: count });
  const panels = fc
    .constantFrom(...GAMES[gameId].systems)
    .chain((system) =>
      fc.tuple(exactly(pool, system.numbers), exactly(range(1, 12), system.extraNumbers))
    );
  const hitsIn = (picks, drawn) => picks.filter((number) => drawn.includes(number)).length;
  const property = fc.property(panels, fc.nat(1), ([numbers, extraNumbers], lastDigit) => {
    const expected = {};
    for (const main of combinations(numbers, row)) {
      for (const extra of combinations(extraNumbers, extraRow)) {
        const beside =
          gameId === 'lotto'
            ? Number(lastDigit === draw.superNumber)
            : hitsIn(extra, draw.extraNumbers);
        const winClass = classes.indexOf(`${hitsIn(main, draw.numbers)}+${beside}`) + 1;
        if (winClass) expected[winClass] = (expected[winClass] ?? 0) + 1;
      }
    }
    const slip = slipOf({
      gameId,
      drawDays: [day],
      panels: [panel(numbers, { extraNumbers })],
      slipNumber: `000000${lastDigit}`,
    });
    const { prizes } = evaluate({ slip, firstDrawDate: drawId.slice(-10) }).detail;
    expect(Object.fromEntries(prizes.map((prize) => [prize.class, prize.count]))).toEqual(expected);
  });
  fc.assert(property, { seed: 4, numRuns: 150 });
});

test("a share's prizes are the whole ticket's divided by it", () => {
  const endings = cases.draws.flatMap((draw) => draw.endings?.annuity ?? []);
  const property = fc.property(
    fc.constantFrom(...endings),
    fc.constantFrom(2, 3, 4, 5, 7),
    (ending, share) => {
      const prizesOf = (part) =>
        evaluate({
          slip: annualSlip(part, null, { slipNumber: ending.padStart(7, '1') }),
          firstDrawDate: '2025-10-11',
        }).detail.prizes;
      const divided = prizesOf(1).map((prize) => ({
        ...prize,
        amountCents: Math.floor(prize.amountCents / share),
        annuity: prize.annuity && {
          ...prize.annuity,
          monthlyCents: Math.floor(prize.annuity.monthlyCents / share),
        },
      }));
      expect(divided).not.toEqual([]);
      expect(prizesOf(share)).toEqual(divided);
    }
  );
  fc.assert(property, { seed: 5, numRuns: 60 });
});

describe('nothing but final draws reads "No win"', () => {
  const final = drawOf('lotto-2026-10-03');
  const loser = {
    slip: slipOf({ drawDays: ['sat'], addOns: ['game77'], slipNumber: '0000001' }),
    firstDrawDate: '2026-10-03',
  };

  test('the control: a complete final draw does', () =>
    expect(evaluate(loser).status).toBe('noWin'));

  test.each([
    ['payouts not final', { status: 'drawn' }],
    ['a result published before its draw', { drawAt: '2026-10-09T19:25:00+02:00' }],
    ['a class missing', { payouts: final.payouts.slice(1) }],
    ['no super number', { superNumber: undefined }],
    ['five numbers', { numbers: final.numbers.slice(1) }],
    ["no add-on's result", { addOnResults: {} }],
    ["an add-on's result cut short", { addOnResults: { game77: '634877' } }],
    ["no add-on's table", { addOnPayouts: {} }],
  ])('%s', (_, change) =>
    expect(evaluate(loser, [{ ...final, ...change }]).status).toBe('pending')
  );

  test('a draw without a result is awaited for a week, then missing', () => {
    const states = evaluate(
      { slip: slipOf({ drawDays: ['sat'], weeks: 3 }), firstDrawDate: '2026-09-26' },
      []
    ).detail.draws;
    expect(states.map(({ state }) => state)).toEqual(['missing', 'awaited', 'upcoming']);
  });

  test('a special-draw prize is a win', () => {
    const extraPrizes = [{ date: '2026-10-03', description: 'Car', amountCents: 0 }];
    expect(evaluate({ ...loser, extraPrizes }).status).toBe('win');
  });

  test.each([
    { panels: [] },
    { panels: [panel([1, 2, 3])] },
    { panels: [panel([1, 2, 3, 4, 5, 50])] },
    { slipNumber: '12340' },
    { drawDays: ['wed'] },
    { weeks: 0 },
    { addOns: ['constructor'] },
    { gameId: 'bingo' },
  ])('an order that nobody could have sold is not evaluated: %j', (change) => {
    expect(planOrder({ ...loser, slip: { ...loser.slip, ...change } }, SAMPLE_GAMES)).toBeNull();
  });
});

test('add-ons play their own draws', () => {
  const slip = slipOf({
    gameId: 'jackpot',
    panels: [panel([1, 2, 3, 4, 5], { extraNumbers: [1, 2] })],
    drawDays: ['tue', 'fri'],
    weeks: 2,
    addOns: ['game77', 'annuity'],
  });
  expect(
    planOrder({ slip, firstDrawDate: '2027-01-08' }, SAMPLE_GAMES).participations.map(({ dates }) =>
      dates.map((date) => date.slice(8)).join()
    )
  ).toEqual(['08,12,15,19', '09,13,16,20', '09,16']);
});

test('an order keeps its term and its withdrawn add-on, which pays a share ticket in full', () => {
  const { winnersChance } = GAMES.annuity.addOnTerms;
  const games = [GAMES.annuity, { ...GAMES.annuityYear, addOnTerms: { winnersChance } }];
  const slip = annualSlip(5, null, { addOns: ['winnersChance'], slipNumber: '0055555' });
  const { status, winCents, detail } = evaluate(
    { slip, firstDrawDate: '2025-10-11', drawCount: 1 },
    cases.draws,
    games
  );
  expect([status, winCents, detail.draws.length]).toEqual(['win', 1_000_000, 2]);
});

test.each([
  ['lotto', 1, 139_838_160],
  ['lotto', 2, 15_537_573],
  ['lotto', 8, 63],
  ['lotto', 9, 76],
  ['jackpot', 1, 139_838_160],
  ['jackpot', 2, 6_991_908],
  ['jackpot', 12, 49],
  ['keno', 1010, 2_147_181],
  ['annuity', 1, 10],
  ['annuity', 6, 500_000],
  ['annuity', 7, 10_000_000],
])('the odds of %s class %i are 1 in %i', (rule, winClass, published) => {
  expect(Math.round(1 / classChance(rule, winClass))).toBe(published);
});

test("an annual ticket's odds over its term, and its average return", () => {
  expect(Math.round(1 / chanceWithin(52, classChance('annuity', 7)))).toBe(192_308);
  expect(averageReturn(GAMES.annuity.prizePlan, 500)).toBeCloseTo(0.398);
});
