// Where an order stands, which of its wins are known before the payouts, and which are new.
import { i18nFor } from '../../i18n/i18n';
import { standingPhrase } from '../../i18n/orderPhrases';
import { scheduledDraw } from '../../server/content/schedule';
import { drawOf } from '../../testing/draws';
import { annualSlip, GAMES, slipOf } from '../../testing/samples';
import { isConsistent } from '../orders/answerConsistency';
import { summaryOf } from '../orders/orderSummary';
import { notableDraws, winsOf } from '../orders/orderWins';
import { withAnswer, withSeen } from '../orders/receiptCheck';
import { evaluateOrder, planOrder } from '../orders/wins';
import cases from './cases/wins.json';

const BLANK = { id: 'a', orderNumber: '10000001', source: 'scan', status: 'pending', detail: null };
const LATE = Date.parse('2026-10-08T12:00:00Z');
const orderNamed = (name) => cases.orders.find((order) => order.name.startsWith(name));

function answerTo(order, draws, now = LATE) {
  const find = (gameId, date) =>
    draws.find(({ id }) => id === `${gameId}-${date}`) ?? scheduledDraw(GAMES[gameId], date);
  return evaluateOrder(planOrder(order, Object.values(GAMES)), find, now);
}

test.each(cases.orders.filter(({ expected }) => expected.status !== 'pending'))(
  'before the payouts, "$name" names the classes that it will be paid, and no prize',
  (order) => {
    const unpaid = { status: 'drawn', payouts: [], addOnPayouts: {} };
    const early = answerTo(
      order,
      cases.draws.map((draw) => ({ ...draw, ...unpaid }))
    );
    expect(early).toMatchObject({ status: 'pending', winCents: 0, detail: { prizes: [] } });
    expect(isConsistent(early)).toBe(true);
    const named = winsOf(early.detail).map(
      ({ draw, ...win }) => `${draw.lottery} ${draw.date} ${win.class} ${win.count}`
    );
    expect(named.sort()).toEqual(
      order.expected.prizes.map((p) => `${p.lottery} ${p.date} ${p.class} ${p.count}`).sort()
    );
  }
);

test('numbers published before their draw name no class', () => {
  const order = orderNamed('system 010');
  expect(winsOf(answerTo(order, cases.draws, Date.parse(order.firstDrawDate)).detail)).toEqual([]);
});

describe('the standing', () => {
  const saturday = { slip: slipOf({ drawDays: ['sat'] }), firstDrawDate: '2027-01-09' };
  const threeWeeks = { ...saturday, slip: { ...saturday.slip, weeks: 3 } };
  const ticket = { slip: annualSlip(), firstDrawDate: '2026-01-31' };
  const lost = (day, status) =>
    drawOf(`lotto-2027-01-${day}`, status, { numbers: [11, 12, 13, 14, 15, 16] });
  const reads = (check, now) => standingPhrase(i18nFor('de'), summaryOf(check), now);

  test.each([
    ['Ziehung steht aus · ab Sa, 09.01.', threeWeeks, '2027-01-06', []],
    ['Ziehung steht aus · Sa, 09.01.', saturday, '2027-01-09T18:24Z', []],
    ['Gezogen · Ergebnis folgt', saturday, '2027-01-09T18:25Z', []],
    ['Gezogen · Quoten folgen', saturday, '2027-01-10', [lost('09', 'drawn')]],
    ['Ergebnis nicht verfügbar', saturday, '2027-01-17', []],
    ['Kein Gewinn · Sa, 09.01.', saturday, '2027-01-11', [lost('09')]],
    ['1 von 3 · bis 23.01.', threeWeeks, '2027-01-10', [lost('09', 'drawn')]],
    ['31 von 52 · bis 23.01. · Ein Ergebnis ist nicht verfügbar', ticket, '2026-08-30', []],
    ['Kein Gewinn · Beendet', threeWeeks, '2027-01-25', ['09', '16', '23'].map((d) => lost(d))],
  ])('reads "%s"', (words, order, time, draws) => {
    const now = Date.parse(time);
    expect(reads(withAnswer(BLANK, answerTo(order, draws, now), now), now)).toBe(words);
  });

  test('never calls a past draw pending, however old the check', () => {
    const asked = Date.parse('2027-01-06');
    const described = withAnswer(BLANK, answerTo(saturday, [], asked), asked);
    expect(reads(described, Date.parse('2027-01-10'))).toBe('Gezogen · Ergebnis folgt');
    const entered = { ...BLANK, entered: saturday };
    expect(
      ['08', '09', '10'].map((day) => reads(entered, Date.parse(`2027-01-${day}T20:00Z`)))
    ).toEqual([
      'Ziehung steht aus · ab Sa, 09.01.',
      'Die Ziehung ist heute',
      'Ergebnis nicht verfügbar',
    ]);
  });
});

test('a win is new until it is seen, and again once its amount is corrected', () => {
  const order = orderNamed('annual fifth');
  const upTo = (date) => cases.draws.filter(({ drawAt }) => drawAt < date);
  const next = (check, draws) => withAnswer(check, answerTo(order, draws), LATE);
  const newCents = (check) => summaryOf(check).newlyWon.amountCents;
  const first = next(BLANK, upTo('2026-01'));
  expect([newCents(first), newCents(next(first, upTo('2026-01')))]).toEqual([700, 700]);
  const last = next(withSeen(first, first.unseen), cases.draws);
  expect(newCents(last)).toBe(200);
  // What came after the screen was drawn has not been seen.
  expect(newCents(withSeen(next(first, cases.draws), first.unseen))).toBe(200);
  const seen = withSeen(last, last.unseen);
  expect(summaryOf(next(seen, cases.draws)).hasUnseenResult).toBe(false);
  const doubled = cases.draws.map((draw) => ({
    ...draw,
    payouts: draw.payouts?.map((row) => ({ ...row, amountCents: row.amountCents * 2 })),
  }));
  expect(newCents(next(seen, doubled))).toBe(1800);
});

test('of a year, only the wins and the latest draw stay unfolded', () => {
  const dates = (name) =>
    notableDraws(answerTo(orderNamed(name), cases.draws).detail).map(({ date }) => date);
  expect(dates('annual fifth')).toEqual(['2026-10-03', '2025-10-11']);
  expect(dates('a whole year without')).toHaveLength(1);
});
