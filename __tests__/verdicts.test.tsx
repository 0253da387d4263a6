// A verdict on the phone follows the backend, and says so whenever it may not.
import { screen } from '@testing-library/react-native';

import { OPERATOR } from '../operator';
import * as operator from '../server/receipts/operator';
import { app, setUpPhoneApp } from '../testing/phoneApp';
import {
  answering,
  comeBackAt,
  correct,
  drawsOf,
  holding,
  publish,
  pullDown,
  refusal,
} from '../testing/published';
import { annualSlip, panel, slipOf } from '../testing/samples';

setUpPhoneApp();

const PICKS = [11, 12, 13, 14, 15, 16];
const CAR = { date: '2027-01-02', description: 'A car', amountCents: 0 };
const lost = (date) => ({ ...drawsOf('lotto', date)[0], numbers: [1, 2, 3, 4, 5, 6] });
const won = (date) => ({ ...lost(date), numbers: [1, 2, 3, 11, 12, 13], superNumber: 9 });
const orderOn = (firstDrawDate) => ({
  slip: slipOf({ panels: [panel(PICKS)], drawDays: ['sat'] }),
  firstDrawDate,
});

let orders;
let asked;
let lookUps;
beforeEach(() => {
  [orders, asked] = [{}, []];
  lookUps = jest.spyOn(operator, 'lookUpOrder').mockImplementation(async (_, orderNumber) => {
    asked.push(orderNumber);
    if (orders[orderNumber] === 'broken') throw operator.operatorFailure('notJson');
    return orders[orderNumber] ?? null;
  });
});
afterEach(() => lookUps.mockRestore());

const has = (testId, text) =>
  expect(screen.getAllByTestId(testId)[0]).toHaveTextContent(text, { exact: false });
const openHistory = () => app.tap('tab-check', 'open-history');

async function check(orderNumber) {
  await app.tap('tab-check', 'check-manual');
  await app.type('order-number', orderNumber);
  await app.tap('check-order');
}

/** Starts the app and saves these orders, the last at the top of the history. */
async function saved(known) {
  Object.assign(orders, known);
  await app.start();
  for (const orderNumber of Object.keys(known)) {
    await check(orderNumber);
    await app.tap('save-check', 'back');
  }
  asked.length = 0;
}

test('a correction of any age reaches the history, marked, and costs other orders nothing', async () => {
  await publish([lost('2025-03-01'), lost('2025-03-08')]);
  await saved({ 10000001: orderOn('2025-03-08'), 10000002: orderOn('2025-03-01') });
  await publish(drawsOf('keno', '2027-01-05'));
  app.disk.unreadable = /^checks(\/id|\.order)\//;
  await app.launch();
  // A quiet start asks about no order, and does not read the history.
  expect([asked, screen.queryByTestId('storage-fault')]).toEqual([[], null]);

  app.disk.unreadable = undefined;
  await correct(won('2025-03-01'));
  await app.launch();
  expect(asked).toEqual(['10000002']);
  await openHistory();
  has('history-item', /€10\.50Win · Sat 1 Mar 2025New winCorrected/);
  await app.tap('history-open');
  has('verdict', '€10.50');
  has('corrected-notice', `${OPERATOR.name} has corrected the result of a draw`);
  has('played-draw', 'Sat 1 Mar 2025 · Corrected');
});

test('an order is asked about as soon as its draw has news, on whatever screen', async () => {
  await saved({ 10000001: orderOn('2027-01-02'), 10000002: orderOn('2027-01-09') });
  orders[10000003] = orderOn('2027-01-02');
  await check('10000003');
  has('order-verdict', 'DrawnResult to follow');
  asked.length = 0;
  await publish([won('2027-01-02')]);
  await comeBackAt('2027-01-06T10:01:00+01:00');
  has('verdict', '€10.50');
  expect(asked.sort()).toEqual(['10000001', '10000003']);
  expect(await app.stored('checks')).toMatchObject([{ status: 'pending' }, { status: 'win' }]);
});

test('a known answer is marked as being checked, with its time, also after "Try again"', async () => {
  await publish([lost('2027-01-02')]);
  await saved({ 10000001: orderOn('2027-01-02') });
  await openHistory();
  let release = holding(/receipt-checks/);
  await app.tap('history-open');
  has('verdict', 'No win');
  has('checking-notice', /Being checked …As of 6 Jan 2027, \d\d:00/);
  await release();
  expect(screen.queryByTestId('checking-notice')).toBeNull();

  answering(/receipt-checks/, () => refusal(502));
  await app.tap('back', 'history-open');
  has('stale-notice', 'Could not refresh');
  release = holding(/receipt-checks/);
  await app.tap('Try again');
  has('checking-notice', 'Being checked');
  // The answer on its way is overtaken by a correction.
  await correct(won('2027-01-02'));
  await app.foreground();
  await release();
  has('verdict', '€10.50');
});

test('a special prize turns up by itself in the weeks after the last draw, and then asking ends', async () => {
  await publish([lost('2027-01-02')]);
  await saved({ 10000001: orderOn('2027-01-02') });
  orders[10000001] = { ...orders[10000001], extraPrizes: [CAR] };
  const days = [];
  for (const day of ['01-07', '01-10', '01-11', '01-17', '01-31', '02-28', '03-01', '09-01']) {
    await comeBackAt(`2027-${day}T12:00:00Z`);
    if (asked.splice(0).length > 0) days.push(day);
  }
  expect(days).toEqual(['01-10', '01-17', '01-31', '02-28']);
  await openHistory();
  has('history-item', /Win · Sat 2 JanNew win/);
  await app.tap('history-open');
  has('verdict', 'Win');
  has('prize', 'A carNon-cash prize');
  expect(screen.queryByText('€0.00')).toBeNull();
});

test('a running ticket that has won a car does not read €0.00', async () => {
  orders[10000001] = { slip: annualSlip(), firstDrawDate: '2027-01-02', extraPrizes: [CAR] };
  await app.start();
  await check('10000001');
  expect(screen.getByTestId('verdict')).toHaveTextContent('Win');
  expect(screen.queryByText(/€0\.00|No wins/)).toBeNull();
});

test('failing orders keep no other from its refresh, and the history says what is old', async () => {
  const numbers = ['10000001', '10000002', '10000003', '10000004'];
  await saved(Object.fromEntries(numbers.map((number) => [number, orderOn('2027-01-02')])));
  await publish([won('2027-01-02')]);
  const broken = ['10000001', '10000002', '10000004'];
  broken.forEach((number) => (orders[number] = 'broken'));
  await app.launch();
  await openHistory();
  has('stale-notice', /Could not refreshAs of 6 Jan 2027, \d\d:00Try again/);
  expect(screen.getAllByTestId('history-item')[1]).toHaveTextContent(
    /Drawn · Result to followNot refreshed · As of 6 Jan 2027/
  );
  expect(screen.getAllByText('€10.50')).toHaveLength(1);

  broken.forEach((number) => (orders[number] = orderOn('2027-01-02')));
  await app.tap('Try again');
  expect(screen.getAllByText('€10.50')).toHaveLength(4);
  expect(screen.queryByTestId('stale-notice')).toBeNull();

  answering(/draw-changes/, () => refusal(500));
  orders[10000004].extraPrizes = [{ ...CAR, amountCents: 50_000 }];
  await pullDown();
  has('history-item', '€510.50');
  has('stale-notice', 'Could not refresh');
});

test('an order that the operator no longer lists keeps its result, and says so', async () => {
  await publish([won('2027-01-02')]);
  await saved({ 10000001: orderOn('2027-01-02') });
  orders = {};
  await openHistory();
  await pullDown();
  has('history-item', /Win.*no longer lists this order, please ask them/);
  has('history-item', '€10.50');
});

test('Delete local data stops a refresh in flight', async () => {
  await saved({ 10000001: orderOn('2027-01-02'), 10000002: orderOn('2027-01-02') });
  await publish([won('2027-01-02')]);
  const release = holding(/receipt-checks|^\/draws/);
  await app.foreground();
  await app.tap('tab-home', 'open-settings', 'delete-data', 'confirm-delete');
  await release();
  expect([asked.length, [...app.disk.values.keys()]]).toEqual([1, []]);
});

test('an answer that contradicts itself is a failed check', async () => {
  await publish([won('2027-01-02')]);
  orders[10000001] = orderOn('2027-01-02');
  answering(/receipt-checks/, async (send) => {
    const answer = await send();
    return { ...answer, data: { ...answer.data, status: 'noWin' } };
  });
  await app.start();
  await check('10000001');
  has('check-error', 'This says nothing about a win');
  const release = holding(/receipt-checks/);
  await app.tap('retry');
  expect(screen.getByLabelText('Loading …')).toBeOnTheScreen();
  await release();
  has('verdict', '€10.50');
});

test('a busy backend is asked again by itself, and the player is told', async () => {
  await publish([won('2027-01-02')]);
  orders[10000001] = orderOn('2027-01-02');
  answering(/receipt-checks/, () => refusal(503, { 'retry-after': '100' }));
  await app.start();
  await check('10000001');
  expect(screen.getByText('Many checks are running. Yours follows by itself.')).toBeOnTheScreen();
  app.intercept = undefined;
  const [endPause] = setTimeout.mock.calls.find(([, ms]) => ms >= 100_000 && ms < 200_000);
  await app.rest(endPause);
  await app.rest();
  has('verdict', '€10.50');
});
