import { GAMES, NOW } from '../../testing/samples';
import { isConsistent } from '../orders/answerConsistency';
import { evaluateOrder, planOrder } from '../orders/wins';
import winCases from './cases/wins.json';

function answerTo(order) {
  const find = (gameId, date) => winCases.draws.find(({ id }) => id === `${gameId}-${date}`);
  return JSON.parse(
    JSON.stringify(evaluateOrder(planOrder(order, Object.values(GAMES)), find, NOW))
  );
}

test('every worked case is believed', () => {
  expect(winCases.orders.filter((order) => !isConsistent(answerTo(order)))).toEqual([]);
});

test.each([
  ['"No win" with prizes', (a) => (a.status = 'noWin')],
  ['pending with every draw final', (a) => (a.status = 'pending')],
  ['a sum that is not that of the prizes', (a) => (a.winCents += 1)],
  ['a verdict before a draw is final', (a) => (a.detail.draws[0].state = 'drawn')],
  ['a final draw without numbers', (a) => delete a.detail.draws[0].result],
  ['a prize from a draw not played', (a) => (a.detail.prizes[0].date = '2020-01-01')],
  ['a draw of an unnamed lottery', (a) => (a.detail.draws[0].lottery = 'bingo')],
  ['an add-on without a draw', (a) => a.detail.lotteries.push({ id: 'game77', rule: 'digits' })],
  ['a panel without a result', (a) => a.detail.slip.panels.push(a.detail.slip.panels[0])],
  ['a hit that is not marked', (a) => a.detail.draws[0].result.panels[0].hits.pop()],
  ['"Not found" with a sum', (a) => Object.assign(a, { status: 'notFound', detail: null })],
  [
    '"No win" over a winning panel',
    (a) => Object.assign(a, { status: 'noWin', winCents: 0, detail: { ...a.detail, prizes: [] } }),
  ],
  [
    '"No win" over hits that are given no class',
    (a) => {
      a.detail.draws.forEach(({ result }) => result.panels.forEach((p) => (p.classes = [])));
      Object.assign(a, { status: 'noWin', winCents: 0, detail: { ...a.detail, prizes: [] } });
    },
  ],
])('%s is not', (_, spoil) => {
  const answer = answerTo(winCases.orders.find(({ name }) => name.startsWith('system 010')));
  spoil(answer);
  expect(isConsistent(answer)).toBe(false);
});

test('no worked win is believed once its classes and prizes are dropped, where the rules fix them', () => {
  const stripped = winCases.orders
    .map(answerTo)
    .filter(({ status, detail }) => status === 'win' && detail.gameKind !== 'keno')
    .filter(({ detail }) => detail.prizes.length > 0)
    .map(({ detail }) => {
      detail.draws.forEach(({ result }) => result.panels.forEach((p) => (p.classes = [])));
      return { status: 'noWin', winCents: 0, detail: { ...detail, prizes: [], extraPrizes: [] } };
    });
  expect(stripped.length).toBeGreaterThan(10);
  expect(stripped.filter(isConsistent)).toEqual([]);
});
