import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { completed } from '../testing/backend';
import { app, setUpPhoneApp } from '../testing/phoneApp';
import { phone } from '../testing/phoneState';
import { annualSlip, GAMES, itemOf, slipOf } from '../testing/samples';
import { tapHandOver } from '../testing/stores';

setUpPhoneApp();

const SUCCESS = 'app://handover?result=success';
const shows = (text) => expect(screen.getAllByText(text, { exact: false })[0]).toBeOnTheScreen();
const handoverRequests = () => app.requests.filter((request) => request.includes('/handovers'));
const onlyOn = (platform, name, body) => Platform.OS === platform && test(name, body);

async function expectEntered(count) {
  expect(await app.stored('basket')).toEqual([]);
  expect(screen.getByTestId('basket-empty')).toBeOnTheScreen();
  expect(app.toasts).toEqual([count === 1 ? '1 slip entered' : `${count} slips entered`]);
  expect((await app.stored('checks')).map(({ status }) => status)).toEqual(
    Array(count).fill('pending')
  );
}

async function expectKept(count) {
  expect(await app.stored('basket')).toHaveLength(count);
  expect(screen.getAllByTestId('basket-item')).toHaveLength(count);
  expect([app.toasts, await app.stored('checks')]).toEqual([[], []]);
}

async function payAndReturn(count, target) {
  await app.pay(await app.handOver(target));
  await app.redirect('success');
  await expectEntered(count);
}

async function endOnWebsite(outcome) {
  await app.api.outcome((await app.handOver()).id, outcome);
  await app.redirect('cancel');
}

test('1: pay and redirect empties the basket, with one toast and one request', async () => {
  await app.start(3);
  const { orders } = await app.pay(await app.handOver());
  app.requests = [];
  await app.redirect('success');
  await expectEntered(3);
  expect(handoverRequests()).toHaveLength(1);
  orders.forEach(({ orderNumber }) => shows(`Order ${orderNumber}`));
  shows('First draw Wed 6 Jan 2027');
  expect(app.spoken).toEqual(
    expect.arrayContaining(['3 slips entered', 'Your 3 slips were entered'])
  );
});

test('2: cancel on the website keeps the basket', async () => {
  await app.start(2);
  await endOnWebsite({ status: 'cancelled' });
  await expectKept(2);
  shows('Nothing was entered');
});

test('3: a refused player sees the message as plain text until they dismiss it', async () => {
  await app.start(1);
  await endOnWebsite({ status: 'refused', message: '<b>Excluded</b> {{x}}' });
  await app.launch();
  await app.tap('tab-basket');
  await expectKept(1);
  shows('<b>Excluded</b> {{x}}');
  await app.tap('My account');
  expect(phone.pages.at(-1)).toBe('https://lotto.example/account');
  await app.tap('handover-dismiss');
  expect(screen.queryByTestId('handover-refused')).toBeNull();
});

test('4: paying and closing the browser before the redirect counts', async () => {
  await app.start(1);
  await app.pay(await app.handOver());
  await app.closeBrowser();
  await expectEntered(1);
});

test('5: closing without paying keeps the basket, cancels nothing unasked, and a new handover works', async () => {
  await app.start(1);
  const { id } = await app.handOver();
  await app.closeBrowser();
  await expectKept(1);
  shows('Not finished');
  expect(await app.api.status(id)).toBe('opened');
  await payAndReturn(1);
});

onlyOn('android', '6: dismiss arrives first, and the link later', async () => {
  await app.start(1);
  const basket = await app.handOver();
  await app.closeBrowser();
  await app.pay(basket);
  await app.link(SUCCESS);
  await expectEntered(1);
});

onlyOn('android', '7: back to the app, then paying in the tab that is still open', async () => {
  await app.start(1);
  const basket = await app.handOver();
  await app.closeBrowser();
  await app.tap('tab-home');
  shows('A handover is still open');
  await app.tap('To the basket');
  await app.pay(basket);
  await app.foreground();
  await expectEntered(1);
});

test("8: a link that arrives twice and with the browser's result counts once", async () => {
  await app.start(2);
  await app.pay(await app.handOver());
  await app.rest(() => [1, 2].forEach(() => phone.emit('url', { url: SUCCESS })));
  await app.redirect('success');
  await expectEntered(2);
});

test('9: killed while away, and started by the link', async () => {
  await app.start(1);
  const basket = await app.handOver();
  await app.kill();
  await app.pay(basket);
  await app.launch({ link: SUCCESS });
  await expectEntered(1);
});

test('10: killed while away, and started by its icon days later', async () => {
  await app.start(1);
  const basket = await app.handOver();
  await app.kill();
  await app.pay(basket);
  app.setClock('2027-01-11T08:00:00+01:00');
  await app.launch();
  await app.tap('tab-basket');
  await expectEntered(1);
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  '11: killed after %i storage writes of a handover, each slip is entered once',
  async (writes) => {
    await app.start();
    const run = await app.launch();
    await app.rest(() =>
      Promise.all([1, 2].map(() => phone.stores.basket.getState().add({ slip: slipOf() })))
    );
    await app.tap('tab-basket');
    run.writesLeft = writes;
    await app.tap('hand-over');
    const paid = phone.pages.length > 0;
    if (paid) await app.pay((await app.api.redeem(phone.pages[0])).body);
    await app.redirect('success');
    expect(run.killed).toBe(true);
    await app.launch();
    await app.tap('tab-basket');
    await (paid ? expectEntered(2) : payAndReturn(2));
  }
);

test('12: a forged success changes nothing, with no handover or an unpaid one', async () => {
  await app.start(1);
  await app.link(SUCCESS);
  await app.handOver();
  await app.redirect('success');
  await expectKept(1);
  shows('Not finished');
});

test('13: odd links do no harm, and none of their text is shown', async () => {
  await app.start(1);
  await app.handOver();
  for (const url of [
    'app://handover',
    'app://handover?result=evil',
    `${SUCCESS}&message=evil%`,
    'app://handoverX?result=success',
    '%%%',
    '',
  ])
    await app.link(url);
  await expectKept(1);
  expect(screen.queryByText(/evil/)).toBeNull();
});

test('14: a double tap makes one handover', async () => {
  await app.start(1);
  await app.rest(() => [1, 2].forEach(() => fireEvent.press(screen.getByTestId('hand-over'))));
  await app.rest(() => tapHandOver(phone.stores));
  expect([handoverRequests(), phone.pages.length]).toEqual([['post /handovers'], 1]);
});

test.each([
  ['at once', 1, async () => undefined],
  ['after an edit', 2, () => app.tap('basket-edit', 'panel-1', 'quick-tip', 'add-to-basket')],
  ['after an hour', 2, async () => app.setClock('2027-01-06T11:00:00+01:00')],
])(
  '15: a POST whose answer is lost keeps the basket, and a retry works %s',
  async (_, handovers, meanwhile) => {
    await app.start(1);
    app.intercept = (__, send) => send().then(() => Promise.reject(new Error('timeout')));
    await app.tap('hand-over');
    shows('The basket could not be sent');
    await expectKept(1);
    app.intercept = undefined;
    await meanwhile();
    await payAndReturn(1);
    expect(await app.api.db.selectFrom('handovers').select('id').execute()).toHaveLength(handovers);
  }
);

test('16: after a second handover the first tab cannot pay', async () => {
  await app.start(1);
  const first = await app.handOver();
  await app.closeBrowser();
  const second = await app.handOver('handover-continue');
  expect((await app.api.payment(first.id)).body.code).toBe('cancelled');
  await app.pay(second);
  await app.redirect('success');
  await expectEntered(1);
});

test('17: slips that are paying are held back while others go, and completed ones are not sent again', async () => {
  await app.start(1);
  const first = await app.handOver();
  await app.api.payment(first.id);
  await app.closeBrowser();
  shows('Waiting for the website');
  expect(screen.getByTestId('hand-over')).toBeDisabled();
  await app.tap('tab-games', 'play-annuity', 'add-to-basket');
  shows('1 slip is held back');
  const second = await app.handOver();
  expect(second.items.map(({ slip }) => slip.gameId)).toEqual(['annuity']);
  await app.closeBrowser();
  await app.pay(second);
  await app.api.outcome(first.id, completed(first.items));
  await app.tap('hand-over');
  expect([
    phone.pages.length,
    await app.stored('basket'),
    (await app.stored('checks')).length,
  ]).toEqual([2, [], 2]);
});

test('18: a slip added while away stays', async () => {
  await app.start(1);
  const basket = await app.handOver();
  await app.tap('tab-games', 'play-annuity', 'add-to-basket');
  await app.pay(basket);
  await app.redirect('success');
  expect(await app.stored('basket')).toMatchObject([{ slip: { gameId: 'annuity' } }]);
});

test('19: a slip edited while away stays, with a note that its earlier version was entered', async () => {
  await app.start(1);
  const basket = await app.handOver();
  await app.tap('basket-edit', 'weeks-2', 'add-to-basket');
  await app.pay(basket);
  await app.redirect('success');
  expect(await app.stored('basket')).toMatchObject([{ slip: { weeks: 2 } }]);
  expect(await app.stored('checks')).toMatchObject([{ entered: { slip: { weeks: 1 } } }]);
  shows('The earlier version of this slip was entered');
});

test('20: of three slips two are entered, and the third stays with the message', async () => {
  await app.start(3);
  const { id, items } = await app.handOver();
  await app.pay(
    { id, items: [items[0], { ...items[1], firstDrawDate: '2027-01-13' }] },
    { message: 'Limit reached' }
  );
  await app.redirect('success');
  expect(await app.stored('basket')).toMatchObject([{ id: items[2].id }]);
  ['2 of 3 slips entered', 'Limit reached', 'The first draw is not Wed 6 Jan 2027'].forEach(shows);
});

test('21: a changed price opens nothing until it is accepted', async () => {
  await app.start(1);
  await app.api.publish({ games: [{ ...GAMES.lotto, panelPrice: 150 }] });
  await app.tap('hand-over', 'hand-over');
  shows('The price has changed from €1.20 to €1.50');
  expect(phone.pages).toEqual([]);
  await app.tap('accept-change');
  expect((await app.handOver()).totalCents).toBe(150);
});

test('22: a passed deadline opens nothing until the new first draw is accepted', async () => {
  await app.start([slipOf(), annualSlip(5, '2027-01-09')]);
  app.setClock('2027-01-09T19:00:00+01:00');
  await app.foreground();
  await app.tap('hand-over');
  [
    /Entry closes at 18:00.*, slip applies to the next draw/,
    'New first draw: Wed 13 Jan 2027',
    'New first draw: Sat 16 Jan 2027',
  ].forEach(shows);
  expect(phone.pages).toEqual([]);
  await app.tap('accept-all');
  expect((await app.handOver()).items.map(({ firstDrawDate }) => firstDrawDate)).toEqual([
    '2027-01-16',
    '2027-01-13',
  ]);
});

test('23: after a used or late one-time URL the app offers a fresh handover', async () => {
  await app.start(1);
  await app.handOver();
  expect((await app.api.redeem(phone.pages[0])).status).toBe(410);
  await app.closeBrowser();
  await app.tap('handover-continue');
  app.setClock('2027-01-06T10:10:00+01:00');
  expect((await app.api.redeem(phone.pages[1])).status).toBe(410);
  await app.closeBrowser();
  shows('The handover has expired');
  await payAndReturn(1);
});

test('24: offline on return it cannot confirm, and settles by itself once online', async () => {
  await app.start(1);
  await app.pay(await app.handOver());
  await app.setOnline(false);
  await app.redirect('success');
  shows("We can't confirm this yet");
  expect(screen.queryByText('They were entered')).toBeNull();
  await expectKept(1);
  await app.setOnline(true);
  await expectEntered(1);
});

test.each(['open-website', 'hand-over'])(
  '25: without a browser the error is clear, and a retry by %s works',
  async (target) => {
    await app.start(1);
    phone.hasBrowser = false;
    await app.tap('hand-over');
    shows('The website could not be opened');
    await expectKept(1);
    phone.hasBrowser = true;
    await payAndReturn(1, target);
  }
);

test('25: with a browser already open the error is clear, and a retry works', async () => {
  await app.start(1);
  await app.tap('tab-home', 'open-account', 'account-open', 'back', 'tab-basket', 'hand-over');
  shows('The website could not be opened');
  await app.closeBrowser();
  await payAndReturn(1);
});

onlyOn('ios', '26: a link from a banking app closes the sheet', async () => {
  await app.start(1);
  await app.pay(await app.handOver());
  expect(phone.closeSheet).toBeDefined();
  await app.link(SUCCESS);
  expect(phone.closeSheet).toBeUndefined();
  await expectEntered(1);
});

test('27: offline before the tap, the button is disabled', async () => {
  await app.start(1);
  await app.setOnline(false);
  expect(screen.getByTestId('hand-over')).toBeDisabled();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('28: deleting local data during a handover warns first, and a later link does nothing', async () => {
  await app.start(1);
  const basket = await app.handOver();
  await app.closeBrowser();
  await app.tap('tab-home', 'open-settings', 'delete-data');
  shows('A handover is still open. If you delete now');
  await app.tap('confirm-delete');
  expect(app.disk.values.size).toBe(0);
  await app.tap('age-yes');
  await app.pay(basket);
  app.requests = [];
  await app.link(SUCCESS);
  expect([handoverRequests(), app.toasts, await app.stored('checks')]).toEqual([[], [], []]);
  expect(screen.getByTestId('tab-home')).toBeSelected();
});

test('29: a link does not open the age gate', async () => {
  await app.launch({ link: SUCCESS });
  await app.link(SUCCESS);
  expect(screen.getByTestId('age-yes')).toBeOnTheScreen();
  expect(screen.queryByTestId('tab-basket')).toBeNull();
});

test('30: the backend restarts between any two steps', async () => {
  await app.start(1);
  await app.tap('hand-over');
  await app.api.restart();
  const { id, items } = (await app.api.redeem(phone.pages[0])).body;
  await app.api.restart();
  await app.api.payment(id);
  await app.api.restart();
  await app.api.outcome(id, completed(items));
  await app.api.restart();
  await app.redirect('success');
  await expectEntered(1);
});

test('31: the deadline passes on the website: nothing is charged, and the new first draw shows', async () => {
  app.setClock('2027-01-06T17:55:00+01:00');
  await app.start(1);
  const { id } = await app.handOver();
  app.setClock('2027-01-06T18:01:00+01:00');
  expect((await app.api.payment(id)).body.code).toBe('drawClosed');
  await app.redirect('cancel');
  await app.foreground();
  await expectKept(1);
  shows('New first draw: Wed 13 Jan 2027');
});

test("32: after a day's identity check, tomorrow's handover enters each slip once", async () => {
  await app.start(2);
  await endOnWebsite({ status: 'refused', message: 'Identity check pending' });
  shows('Identity check pending');
  app.setClock('2027-01-07T10:00:00+01:00');
  await app.launch();
  await app.tap('tab-basket', 'accept-all');
  await payAndReturn(2);
  expect(screen.queryByText('Identity check pending')).toBeNull();
});

test('33: without its record the app is refused the entered slips, and offers to remove them', async () => {
  await app.start(1);
  const [{ id, slip }] = await app.stored('basket');
  await app.pay(await app.api.opened([itemOf(slip, { id })]));
  await app.tap('hand-over');
  shows('This slip has already been entered');
  expect(phone.pages).toEqual([]);
  await app.tap('remove-sent');
  expect([await app.stored('basket'), app.toasts]).toEqual([[], []]);
});

test.each([
  [['They were entered', 'confirm-entered'], 0],
  [['They were not'], 1],
])('after a 404 the player ends the wait with %j, and gets no toast', async (answer, left) => {
  await app.start(1);
  await app.handOver();
  await app.api.db.deleteFrom('handovers').execute();
  await app.closeBrowser();
  shows("We can't confirm this yet");
  await app.tap(...answer);
  expect([(await app.stored('basket')).length, await app.stored('handover'), app.toasts]).toEqual([
    left,
    [],
    [],
  ]);
});

test('Cancel on an unfinished handover cancels it at the backend', async () => {
  await app.start(1);
  const { id } = await app.handOver();
  await app.closeBrowser();
  await app.tap('handover-cancel');
  expect(await app.api.status(id)).toBe('cancelled');
  await expectKept(1);
});

test('a slip that has become invalid says why, and can be mended in the editor', async () => {
  await app.start([slipOf({ addOns: ['super6'] })]);
  await app.api.publish({ games: [{ ...GAMES.lotto, addOns: ['game77'] }] });
  await app.tap('hand-over');
  shows('An add-on is not on offer');
  await app.tap('basket-edit', 'add-on-super6', 'add-to-basket');
  expect((await app.handOver()).totalCents).toBe(120);
});

describe('a slip that was edited while its earlier version was paid', () => {
  async function payWhileEditing() {
    await app.start(1);
    const basket = await app.handOver();
    await app.tap('basket-edit', 'weeks-2', 'add-to-basket');
    shows('The website has the earlier version');
    await app.closeBrowser();
    await app.pay(basket);
  }

  test('is not sent by a tap that came before the result', async () => {
    await payWhileEditing();
    const { settle } = phone.stores.handover.getState();
    await app.rest(() => Promise.all([settle(), tapHandOver(phone.stores)]));
    expect(phone.pages).toHaveLength(1);
    shows('Your slip was entered');
  });

  test.each([/^basket\/page/, /^handovers\/page/])(
    'keeps its note through a read error on %s',
    async (keys) => {
      await payWhileEditing();
      app.disk.unreadable = keys;
      await app.launch();
      await app.rest(() => tapHandOver(phone.stores));
      expect(phone.pages).toHaveLength(1);
      app.disk.unreadable = undefined;
      await app.launch();
      expect(await app.stored('basket')).toMatchObject([{ enteredIds: [expect.any(String)] }]);
    }
  );

  test('gets its note also where only the backend knew', async () => {
    await app.start(1);
    await app.pay(await app.api.opened(await app.stored('basket')));
    await app.tap('hand-over', 'basket-edit', 'weeks-2', 'add-to-basket');
    shows('The earlier version of this slip was entered');
  });
});

test('an accepted price stays on show while the cached offer is behind', async () => {
  await app.start(1);
  await app.api.publish({ games: [{ ...GAMES.lotto, panelPrice: 150 }] });
  app.setClock('2027-01-06T10:01:00+01:00');
  app.intercept = async ({ url }, send) =>
    url === '/games' ? { status: 503, headers: {} } : send();
  await app.tap('hand-over', 'accept-change');
  expect(screen.getByTestId('basket-total')).toHaveTextContent('€1.50');
  expect(screen.queryByTestId('slip-changes')).toBeNull();
});

test('saving a slip in the editor takes over its new price', async () => {
  await app.start(1);
  await app.api.publish({ games: [{ ...GAMES.lotto, panelPrice: 150 }] });
  await app.tap('hand-over', 'basket-edit', 'add-to-basket');
  expect(screen.queryByTestId('slip-changes')).toBeNull();
  expect((await app.handOver()).totalCents).toBe(150);
});
