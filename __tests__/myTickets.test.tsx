// "My tickets" on Home, and what an order's screen says of its wins.
import { screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { OPERATOR } from '../operator';
import * as operator from '../server/receipts/operator';
import { app, setUpPhoneApp } from '../testing/phoneApp';
import { answering, comeBackAt, correct, drawsOf, publish, refusal } from '../testing/published';
import { annualSlip, many, panel, slipOf } from '../testing/samples';
import { storesOn } from '../testing/stores';

setUpPhoneApp();

const SATURDAY = slipOf({
  panels: [panel([1, 2, 3, 4, 5, 6]), panel([11, 12, 13, 14, 15, 16], { index: 1 })],
  drawDays: ['sat'],
  addOns: ['game77'],
});
const lotto = (status, numbers = [11, 12, 13, 14, 40, 41], game77 = '9999990') => {
  const [draw] = drawsOf('lotto', '2027-01-09', '2027-01-09', status);
  return { ...draw, numbers, superNumber: 9, addOnResults: { ...draw.addOnResults, game77 } };
};

const UNREACHABLE = {
  fetchFeed: async () => undefined,
  checkReceipt: async () => ({ kind: 'failed' }),
};

let orders;
let lookUps;
beforeEach(() => {
  orders = {};
  lookUps = jest
    .spyOn(operator, 'lookUpOrder')
    .mockImplementation(async (_, orderNumber) => orders[orderNumber] ?? null);
});
afterEach(() => lookUps.mockRestore());

const has = (testId, text) =>
  expect(screen.getAllByTestId(testId)[0]).toHaveTextContent(text, { exact: false });
const checksSent = () => app.requests.splice(0).filter((r) => r.includes('receipt')).length;

/** Starts the app with these slips entered, as after a handover. */
async function holding(slips, firstDrawDate = '2027-01-09') {
  const entered = slips.map((slip, n) => {
    orders[10000001 + n] = { slip, firstDrawDate };
    return { item: { slip }, order: { orderNumber: `${10000001 + n}`, firstDrawDate } };
  });
  const { checks } = storesOn(app.disk.connect(), { clock: Date.now, backend: UNREACHABLE });
  await checks.getState().addEntered(entered);
  await checks.getState().refresh();
  await app.start();
}

async function startAt(time, draws) {
  await app.kill();
  app.setClock(time);
  if (draws) await publish(draws);
  await app.launch();
}

test('a Saturday slip goes from pending to a win that is new until opened; a start asks only when due', async () => {
  await holding([SATURDAY]);
  has('my-tickets', /LOTTO 6aus49.Draw pending · from Sat 9 Jan/);
  expect(checksSent()).toBe(0);

  await startAt('2027-01-10T10:00:00+01:00', [lotto('drawn')]);
  has('my-tickets', 'Drawn · Payouts to follow2 wins, amounts to follow');
  expect(checksSent()).toBe(1);
  await startAt('2027-01-10T10:20:00+01:00');
  expect(checksSent()).toBe(0);
  await app.tap('my-ticket');
  has('order-verdict', '2 winsDrawn · Payouts to follow');
  has('wins', 'Class 6Amount to followPanel 2 · 4 correct · Sat 9 Jan 2027');
  has('wins', 'Spiel 77, Class 7Amount to follow1 digit');
  expect(screen.queryByText(/No win|No prize|Draw pending|€0\.00/)).toBeNull();
  await app.tap('back', 'tab-games');

  app.setClock('2027-01-11T10:00:00+01:00');
  await publish([lotto('payoutsFinal')]);
  await app.foreground();
  checksSent();
  await app.launch();
  expect(checksSent()).toBe(0);
  has('my-tickets', '€50.00Win · Sat 9 JanNew wins');
  await app.tap('my-tickets-all');
  has(
    'history-item',
    /€50\.00Win · Sat 9 JanNew wins.*stake €4\.90 · Ticket number\s0012340.*Order 10000001/s
  );
  await app.tap('back');
  await app.tap('my-ticket');
  has('wins', 'Class 6€45.00Panel 2 · 4 correct · Sat 9 Jan 2027New');
  has('collect', OPERATOR.texts.en.collectHow + OPERATOR.texts.en.collectBy);
  await app.tap('back');
  expect(screen.queryByTestId('my-tickets')).toBeNull();
  await app.launch();
  expect(screen.queryByTestId('my-tickets')).toBeNull();
});

test('a loss stays on Home until the list has shown it', async () => {
  await holding([SATURDAY]);
  const lost = lotto('payoutsFinal', [30, 31, 32, 33, 34, 35], '9999999');
  await startAt('2027-01-11T10:00:00+01:00', [lost]);
  has('my-tickets', 'No win');
  await app.tap('my-tickets-all', 'back');
  expect(screen.queryByTestId('my-tickets')).toBeNull();
});

test('a win that is corrected or taken back says so on Home, until its order is opened', async () => {
  await holding([SATURDAY, { ...SATURDAY, weeks: 3 }]);
  const won = lotto('payoutsFinal', undefined, '9999999');
  await startAt('2027-01-11T10:00:00+01:00', [won]);
  const rows = () => screen.queryAllByTestId('my-ticket');
  async function correctedTo(draw, ...texts) {
    await correct(draw);
    await app.launch();
    await app.tap('my-tickets-all', 'back');
    expect(rows()).toHaveLength(2);
    texts.forEach((text, at) => expect(rows()[at]).toHaveTextContent(text));
    await openBoth();
  }
  async function openBoth() {
    await app.tap(/^Win ·|^No win/, 'back');
    await app.tap(/^1 of 3/, 'back');
    expect(rows()).toHaveLength(1);
    expect(rows()[0]).not.toHaveTextContent(/New|corrected/);
  }
  await openBoth();

  const payouts = won.payouts.map((row) => (row.class === 6 ? { ...row, amountCents: 3000 } : row));
  const lowered = /€30\.00.*New winAn earlier win was corrected/;
  await correctedTo({ ...won, payouts }, lowered, lowered);
  await correctedTo(
    { ...won, numbers: [30, 31, 32, 33, 34, 35] },
    /No win · Sat 9 JanAn earlier win was corrected/,
    /1 of 3 · until 23 JanAn earlier win was corrected/
  );
});

test('a win without an amount yet that a correction takes back leads Home, and is not a plain loss', async () => {
  const running = slipOf({
    panels: [panel([20, 21, 22, 23, 24, 25])],
    drawDays: ['sat'],
    weeks: 3,
  });
  await holding([SATURDAY, running, running, running]);
  await startAt('2027-01-10T10:00:00+01:00', [lotto('drawn')]);
  await correct(lotto('payoutsFinal', [30, 31, 32, 33, 34, 35], '9999999'));
  await app.launch();
  has('my-ticket', 'No win · Sat 9 JanAn earlier win was corrected');
});

test('a prize that is not money is named on Home, in the list and on the ticket', async () => {
  await holding([annualSlip()]);
  orders[10000001].extraPrizes = [{ date: '2027-01-09', description: 'A car', amountCents: 0 }];
  await startAt('2027-01-10T10:00:00+01:00');
  has('my-ticket', 'New winNon-cash prize');
  await app.tap('my-ticket');
  has('order-verdict', 'WinNon-cash prize');
  await app.tap('back', 'my-tickets-all');
  has('history-item', '1 of 52 · until 1 JanNon-cash prize');
});

test('a second special prize that equals the first is new too', async () => {
  const bonus = { date: '2027-01-02', description: 'Bonus', amountCents: 5000 };
  await holding([annualSlip(5, '2027-01-02')], '2027-01-02');
  orders[10000001].extraPrizes = [bonus];
  await app.tap('my-ticket', 'back');
  orders[10000001].extraPrizes = [bonus, bonus];
  await startAt('2027-01-10T10:00:00+01:00');
  has('my-tickets', /€50\.00.*New win/);
});

test('Home shows the tickets even when the offer cannot be loaded', async () => {
  answering(/\/games/, () => refusal(502));
  await holding([SATURDAY]);
  expect(screen.getByTestId('feed-failed')).toBeOnTheScreen();
  has('my-tickets', 'Draw pending · from Sat 9 Jan');
});

test('on a full disk Home still shows the win that the list shows', async () => {
  await holding([SATURDAY]);
  app.disk.capBytes = app.disk.usedBytes;
  await startAt('2027-01-11T10:00:00+01:00', [lotto('payoutsFinal')]);
  has('my-ticket', '€50.00Win · Sat 9 JanNew wins');
  await app.tap('my-tickets-all');
  has('history-item', '€50.00Win · Sat 9 JanNew wins');
});

test('a single draw’s date stands once in the list, with its year once that is over', async () => {
  await holding([SATURDAY]);
  await startAt('2027-01-11T10:00:00+01:00', [lotto('payoutsFinal')]);
  await app.tap('my-tickets-all');
  expect(screen.getByTestId('history-item')).not.toHaveTextContent(/9 Jan.*9 Jan/s);
  await startAt('2028-01-11T10:00:00+01:00');
  has('my-ticket', 'Win · Sat 9 Jan 2027');
});

test('an annuity shows on Home, in the list and on the ticket, with or without cash', async () => {
  const chance = annualSlip(1, null, { gameId: 'annuity', annual: undefined });
  await holding([annualSlip(), { ...chance, slipNumber: '7654321', addOns: ['winnersChance'] }]);
  const [draw] = drawsOf('annuity', '2027-01-09');
  const endings = {
    annuity: ['9', '99', '999', '9999', '99999', '999999', '888888', '0012340'],
    winnersChance: ['99999', '88888', '654321', '9999999', '8888888', '7777777'],
  };
  await startAt('2027-01-11T10:00:00+01:00', [{ ...draw, endings }]);
  const showsBoth = (cards) => {
    expect(cards).toHaveLength(2);
    expect(cards[0]).toHaveTextContent(/Win · Sat 9 JanNew win\+ €5,000 a month for 10 years/);
    expect(cards[1]).toHaveTextContent(
      /€240,000\.001 of 52 · until 1 JanNew win\+ €1,000 a month for 20 years/
    );
  };
  showsBoth(screen.getAllByTestId('my-ticket'));
  await app.tap('my-tickets-all');
  showsBoth(screen.getAllByTestId('history-item'));
  await app.tap('€240,000.00');
  has('order-verdict', '+ €1,000 a month for 20 years1 of 52 · until 1 Jan');
  has('collect', OPERATOR.texts.en.annuity);
  await app.tap('how-to-play');
  expect(screen.getAllByText('€240,000')).toHaveLength(1);
});

test('Home shows the end from four draws before, and a follow-on in the basket', async () => {
  app.setClock('2027-01-02T12:00:00+01:00');
  await holding([annualSlip()], '2026-02-07');
  has('my-tickets', '47 of 52 · until 30 Jan');
  expect(screen.queryByTestId('my-ticket-ending')).toBeNull();
  await comeBackAt('2027-01-06T12:00:00+01:00');
  has('my-ticket-ending', 'Your ticket ends on Sat 30 Jan 2027Nothing renews by itself.');
  await app.tap('my-ticket', 'follow-on', 'add-to-basket', 'tab-home');
  has('my-ticket-ending', /follow-on.*Sat 6 Feb 2027/);
});

test('a failed look-up does not blame a new order, and one that stays unknown says to ask', async () => {
  await holding([SATURDAY]);
  orders = {};
  answering(/receipt-checks/, () => refusal(502));
  await app.tap('my-ticket');
  has('stale-notice', 'Could not refresh');
  expect(screen.queryByText(/can take a day/)).toBeNull();
  app.intercept = undefined;
  await app.tap('Try again');
  has('not-known-notice', 'can take a day to know a new order');
  await comeBackAt('2027-01-13T10:00:00+01:00');
  has('verdict', 'Result not available');
  has('not-known-notice', 'does not list this order, please ask them');
});

test('with fifty running orders Home draws three and reads none, and the list holds them all', async () => {
  await holding(many(50, () => SATURDAY));
  app.disk.unreadable = /^checks(\/id|\.order)\//;
  await app.launch();
  expect(within(screen.getByTestId('my-tickets')).getAllByTestId('my-ticket')).toHaveLength(3);
  await app.tap('All 50');
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(50);
  expect([screen.queryByTestId('storage-fault'), checksSent()]).toEqual([null, 0]);
});

test('the list reads on as it is scrolled, behind the running orders', async () => {
  await holding(many(30, (n) => ({ ...SATURDAY, weeks: n === 29 ? 2 : 1 })));
  const lost = lotto('payoutsFinal', [30, 31, 32, 33, 34, 35], '9999999');
  await startAt('2027-01-11T10:00:00+01:00', [lost]);
  await app.tap('All 30', 'back');
  await app.launch();
  await app.tap('my-tickets-all');
  const list = () => screen.UNSAFE_getByType(FlatList).props;
  has('history-item', /1 of 2 · until 16 Jan.*Order 10000030/s);
  expect(list().data.length).toBeLessThan(10);
  for (let stretch = 0; stretch < 2; stretch += 1) await app.rest(() => list().onEndReached());
  expect(list().data).toHaveLength(30);
});

test('the list reads on by itself while its cards may be too few to scroll', async () => {
  await holding(many(8, () => SATURDAY));
  const lost = lotto('payoutsFinal', [30, 31, 32, 33, 34, 35], '9999999');
  await startAt('2027-01-11T10:00:00+01:00', [lost]);
  await app.tap('All 8', 'back');
  await app.launch();
  await app.tap('tab-check', 'open-history');
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(8);
});
