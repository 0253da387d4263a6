import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList } from 'react-native';

import * as gameCard from '../components/games/GameCard';
import winCases from '../domain/__tests__/cases/wins.json';
import { evaluateOrder, planOrder } from '../domain/orders/wins';
import { OPERATOR } from '../operator';
import { deviceKeyValue } from '../services/storage/device';
import { app, setUpPhoneApp } from '../testing/phoneApp';
import { phone } from '../testing/phoneState';
import { annualSlip, GAMES, slipOf } from '../testing/samples';
import { recordsOf, storesOn } from '../testing/stores';

setUpPhoneApp();

const shows = (text) => expect(screen.getAllByText(text, { exact: false })[0]).toBeOnTheScreen();

test('with 12 panels, each number tap shows in its cell, the counter and the cost', async () => {
  await app.start();
  await app.tap('jackpot-lotto', 'quick-tips', 'quick-tips-12', 'panel-1');
  await app.tap('clear-panel', 'number-1', 'number-2');
  expect(screen.getByTestId('number-2')).toBeChecked();
  shows('2 of 6 picked');
  expect(screen.getByTestId('slip-cost')).toHaveTextContent('€13.20');
  await app.tap('number-3', 'number-4', 'number-5', 'number-6');
  expect(screen.getAllByRole('checkbox', { name: /^\d+$/, checked: true })).toHaveLength(6);
  expect(screen.getByTestId('slip-cost')).toHaveTextContent('€14.40');
  expect(app.spoken).toEqual(expect.arrayContaining(['6 of 6 picked', '€14.40']));
});

test('a smaller system or Keno type keeps every pick and says how many to remove', async () => {
  await app.start();
  await app.tap('jackpot-lotto', 'mode-system', 'system-008', 'quick-tip');
  expect(screen.getByTestId('slip-cost')).toHaveTextContent('€33.60');
  await app.tap('mode-system', 'mode-normal', 'add-to-basket');
  shows('Pick 6 numbers: remove 2');
  await app.tap('back', 'jackpot-lotto', 'panel-1');
  expect(screen.getAllByRole('checkbox', { name: /^\d+$/, checked: true })).toHaveLength(8);
  await app.tap('back', 'jackpot-keno', 'quick-tip', 'choose-kenoType', 'kenoType-7');
  shows('Pick 7 numbers: remove 3');
  expect(await app.stored('basket')).toEqual([]);
});

test('a slip added after the deadline says that it applies to the next draw', async () => {
  await app.start();
  await app.tap('jackpot-lotto', 'quick-tip');
  app.setClock('2027-01-06T18:00:00+01:00');
  await app.tap('add-to-basket');
  shows(/^Entry closes at 18:00.*, slip applies to the next draw/);
});

test('a failed write is shown, and the slip stays in the editor', async () => {
  await app.start();
  app.disk.capBytes = app.disk.usedBytes;
  await app.tap('jackpot-lotto', 'quick-tip', 'add-to-basket');
  shows('Basket: the change could not be saved');
  app.disk.capBytes = Infinity;
  await app.tap('add-to-basket', 'basket-remove', 'undo');
  expect(await app.stored('basket')).toHaveLength(1);
});

test('a basket that cannot be read is not called empty', async () => {
  app.disk.unreadable = /^basket\/page/;
  await app.start(1);
  shows('The stored data cannot be read');
  expect(screen.queryByTestId('basket-empty')).toBeNull();
  app.disk.unreadable = undefined;
  await app.tap('Try again');
  expect(screen.getByTestId('basket-item')).toBeOnTheScreen();
});

test('the stores work on AsyncStorage', async () => {
  await storesOn(deviceKeyValue).favourites.getState().save('Friday', slipOf());
  const restarted = storesOn(deviceKeyValue);
  expect(await recordsOf(restarted.favourites)).toMatchObject([{ name: 'Friday' }]);
  await restarted.deleteLocalData();
  expect(await deviceKeyValue.keys()).toEqual([]);
});

test('a screen that throws shows a way back, and the basket is intact', async () => {
  await app.start(2);
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const broken = jest.spyOn(gameCard, 'GameCard').mockImplementation(() => JSON.parse('{'));
  await app.tap('tab-games');
  shows('Something went wrong');
  await app.tap('Back to Home', 'tab-basket');
  expect(screen.getAllByTestId('basket-item')).toHaveLength(2);
  [quiet, broken].forEach((spy) => spy.mockRestore());
});

test("a favourite shows today's cost, and one that became invalid cannot be added", async () => {
  const { save } = storesOn(app.disk.connect()).favourites.getState();
  await save('System', slipOf({ system: '007' }));
  await save('Plain', slipOf());
  await app.api.publish({ games: [{ ...GAMES.lotto, panelPrice: 150, systems: [] }] });
  await app.start();
  await app.tap('tab-favourites');
  ['€1.50', 'Cost €1.20 when saved', 'System 007 is no longer on offer.'].forEach(shows);
  expect(screen.getAllByTestId('favourite-add')[1]).toBeDisabled();
  await app.tap('favourite-add');
  expect(await app.stored('basket')).toMatchObject([
    { slip: { costCents: 150 }, firstDrawDate: '2027-01-06' },
  ]);
});

test('the carousel turns every 6 seconds, and keeps still while touched', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  const item = (id, order) => ({
    id,
    order,
    title: id,
    body: '',
    imageUrl: '',
    validFrom: '2027-01-01T00:00:00Z',
    validTo: '2027-02-01T00:00:00Z',
  });
  await app.api.publish({ news: [item('a', 0), item('b', 1)] });
  const shownAfter = async (ms) => {
    await app.rest(() => jest.advanceTimersByTime(ms));
    return screen.getByTestId(/^shown-news-/, { includeHiddenElements: true }).props.testID.at(-1);
  };
  await app.start();
  expect([await shownAfter(5999), await shownAfter(1)]).toEqual(['a', 'b']);
  await app.rest(() => fireEvent(screen.getByTestId('news-carousel'), 'touchStart'));
  expect(await shownAfter(20_000)).toBe('b');
  await app.rest(() => fireEvent(screen.getByTestId('news-carousel'), 'touchEnd'));
  expect(await shownAfter(6000)).toBe('a');
  await app.tap('tab-games');
  expect(await shownAfter(20_000)).toBe('a');
});

describe('the win check', () => {
  const orderNamed = (name) => winCases.orders.find((order) => order.name.startsWith(name));

  function operatorKnows(order, draws = winCases.draws) {
    const find = (gameId, date) => draws.find(({ id }) => id === `${gameId}-${date}`);
    const data = order
      ? evaluateOrder(planOrder(order, Object.values(GAMES)), find, Date.now())
      : { status: 'notFound', winCents: 0, detail: null };
    app.intercept = async ({ url }, send) =>
      url === '/receipt-checks' ? { status: 200, data, headers: {} } : send();
  }

  async function check(order, draws) {
    operatorKnows(order, draws);
    await app.start();
    await app.tap('tab-check', 'check-manual');
    await app.type('order-number', '1234 5678');
    await app.tap('check-order');
  }

  test.each([
    ['drawn, payouts not final', 'Drawn', ['Payouts to follow']],
    ['one draw won, one open', '€20.90', ['Won so far']],
    ['system 010', '€354,537.70', ['24 × Class 4']],
    ['Keno pays for no hit', '€10.00', ['Type 10, 0 correct']],
    ["winner's chance", 'Win', ['+ €5,000 a month for 10 years']],
    ['annual half', '€600,000.00', ['+ €2,500 a month for 20 years', 'Class 7']],
    ['annual whole', '€100,000.00', ['Class 6', '52 of 52 drawn']],
    [
      'annual ticket with one draw to go',
      '€10.00',
      ['Won so far', `Result not available, ask ${OPERATOR.name}`],
    ],
    ['a whole year without a win', 'No win', ['Ended']],
  ])('"%s" reads %s', async (name, verdict, details) => {
    await check(orderNamed(name));
    expect(screen.getByTestId('verdict')).toHaveTextContent(verdict);
    details.forEach(shows);
  });

  test('a ticket shows both classes of one draw, keeps them when a refresh fails, and takes a correction', async () => {
    const order = orderNamed('annual fifth');
    await check(order);
    const firstDraw = within(screen.getAllByTestId('ticket-draw').at(-1));
    expect(firstDraw.getByText('Class 2 · Class 1')).toBeOnTheScreen();
    expect(within(screen.getByTestId('wins')).getAllByText(/Sat 11 Oct 2025/)).toHaveLength(2);
    expect(firstDraw.getByTestId('hit')).toHaveTextContent('40');
    await app.tap('save-check', 'toggle-draws');
    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(52);

    app.intercept = async () => ({ status: 502, data: {}, headers: {} });
    await app.launch();
    await app.tap('tab-check', 'open-history', 'history-open');
    ['€9.00', 'Could not refresh', 'As of 6 Jan 2027'].forEach(shows);
    operatorKnows(
      order,
      winCases.draws.map((draw) =>
        draw.id === 'annuity-2025-10-11'
          ? { ...draw, endings: { annuity: draw.endings.annuity.with(1, '41') } }
          : draw
      )
    );
    await app.tap('Try again');
    expect(screen.getByTestId('verdict')).toHaveTextContent('€4.00');
    expect(await app.stored('checks')).toMatchObject([{ winCents: 400 }]);
  });

  test('an order from a handover stays pending while the operator does not know it, and warns of an overlap', async () => {
    operatorKnows(undefined);
    await app.start([annualSlip()]);
    await app.pay(await app.handOver());
    await app.redirect('success');
    await app.tap('to-history', 'history-open');
    expect(screen.getByTestId('verdict')).toHaveTextContent('Draw pending');
    shows('Sat 9 Jan 2027 to Sat 1 Jan 2028');
    await app.tap(
      'back',
      'back',
      'tab-games',
      'play-annuityYear',
      'first-draw',
      'start-2027-01-23'
    );
    await app.type('digit-3', '001 23 40');
    shows('This number already plays 50 of these draws');
    await app.tap('add-to-basket');
    expect(await app.stored('basket')).toHaveLength(1);
  });

  test('a follow-on date that is not on sale yet says from when', async () => {
    app.setClock('2026-09-07T10:00:00+02:00');
    await app.api.publish({
      games: [
        { ...GAMES.annuityYear, annual: { ...GAMES.annuityYear.annual, startWithinDraws: 2 } },
      ],
    });
    await check(
      orderNamed('annual fifth'),
      winCases.draws.filter(({ drawAt }) => drawAt < '2026-09-07')
    );
    shows(
      'A ticket starting on Sat 10 Oct 2026 is on sale once entry has closed for the draw of Sat 26 Sep 2026'
    );
    expect(screen.queryByTestId('follow-on')).toBeNull();
  });
});

test('German is the default, and the help line can be called behind a declined gate', async () => {
  phone.language = 'fr';
  await app.launch();
  await app.tap('age-no', '0800 1 37 27 00 anrufen');
  expect(phone.openedLinks).toEqual(['tel:08001372700']);
});
