// What the basket shows is what is paid, however the offer, the clock and the backend behave.
import { screen, within } from '@testing-library/react-native';

import { OPERATOR } from '../operator';
import { completed } from '../testing/backend';
import { app, setUpPhoneApp } from '../testing/phoneApp';
import { phone } from '../testing/phoneState';
import { annualSlip, GAMES, many, panel, slipOf } from '../testing/samples';

setUpPhoneApp();

const shows = (text) => expect(screen.getAllByText(text, { exact: false })[0]).toBeOnTheScreen();
const hides = (text) => expect(screen.queryAllByText(text, { exact: false })).toEqual([]);
const expectTotal = (text) => expect(screen.getByTestId('basket-total')).toHaveTextContent(text);
const setPrice = (panelPrice) => app.api.publish({ games: [{ ...GAMES.lotto, panelPrice }] });
const unreachable = () => Promise.reject(new Error('Network Error'));

/** Holds the answer to `POST /handovers` back until the result is called. */
function delayHandover() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  app.intercept = ({ url }, send) =>
    url === '/handovers' ? app.outsideRest(released).then(send) : send();
  return async () => {
    await app.rest(release);
    await app.rest();
  };
}

async function startSlowPayment(slips) {
  await app.start(slips);
  const basket = await app.handOver();
  await app.api.payment(basket.id);
  await app.closeBrowser();
  return basket;
}

test('a price that was refused and then restored is shown and paid as restored', async () => {
  await app.start([slipOf({ weeks: 5 })]);
  await setPrice(12);
  await app.tap('hand-over');
  expectTotal('€0.60');
  await setPrice(120);
  await app.foreground();
  expectTotal('€6.00');
  expect((await app.handOver()).totalCents).toBe(600);
});

describe("the phone's clock", () => {
  test.each([
    ['6 minutes fast', '2027-01-06T17:57:00+01:00', 6 * 60_000, 'Wed 6 Jan', '2027-01-06'],
    ['20 days fast', '2027-01-06T17:57:00+01:00', 20 * 86_400_000, 'Wed 6 Jan', '2027-01-06'],
    ['3 days slow', '2027-01-06T18:01:00+01:00', -3 * 86_400_000, 'Wed 13 Jan', '2027-01-13'],
  ])('%s, the draw shown is the draw entered', async (_, time, skew, shown, entered) => {
    app.setClock(time);
    jest.setSystemTime(app.api.now + skew);
    await app.start(1);
    if (entered !== '2027-01-06') await app.tap('accept-change');
    hides('New first draw');
    shows(`from ${shown}`);
    expect((await app.handOver()).items[0].firstDrawDate).toBe(entered);
  });

  test.each([
    ['is set forward while the app is in front', [], 'from Wed 6 Jan'],
    ['runs on while the phone sleeps', ['background', 'active'], 'from Wed 13 Jan'],
  ])('%s, without a connection', async (_, [before, after], shown) => {
    app.setClock('2027-01-06T17:57:00+01:00');
    await app.start(1);
    await app.setOnline(false);
    await app.tap('tab-home');
    if (before) await app.rest(() => phone.emit('appState', before));
    jest.setSystemTime(app.api.now + 6 * 60_000);
    if (after) await app.rest(() => phone.emit('appState', after));
    await app.tap('tab-basket');
    shows(shown);
  });

  test('jumps with the real time, as after a sleep in front: the deadline shows at once', async () => {
    app.setClock('2027-01-06T17:57:00+01:00');
    await app.start(1);
    jest.setSystemTime((app.api.now += 6 * 60_000));
    await app.foreground();
    shows('from Wed 13 Jan');
  });

  test('stays corrected at a start without a connection', async () => {
    app.setClock('2027-01-06T17:57:00+01:00');
    jest.setSystemTime(app.api.now + 6 * 60_000);
    await app.start(1);
    phone.online = false;
    await app.launch();
    await app.tap('tab-basket');
    shows('from Wed 6 Jan');
    hides('New first draw');
  });
});

describe('while the basket is being sent', () => {
  test('a slip cannot be removed', async () => {
    await app.start(2);
    const answer = delayHandover();
    await app.tap('hand-over', 'basket-remove');
    expect(screen.getAllByTestId('basket-item')).toHaveLength(2);
    await answer();
    expect((await app.api.redeem(phone.pages[0])).body.totalCents).toBe(240);
  });

  test('a slip that is added stops the handover, and the player reads why', async () => {
    await app.start(1);
    const answer = delayHandover();
    await app.tap('hand-over', 'tab-games', 'play-annuity', 'add-to-basket');
    await answer();
    expect(phone.pages).toEqual([]);
    shows('The basket changed');
    app.intercept = undefined;
    expect((await app.handOver()).items).toHaveLength(2);
  });

  test('deleting local data opens nothing', async () => {
    await app.start(1);
    const answer = delayHandover();
    await app.tap('hand-over', 'tab-home', 'open-settings', 'delete-data', 'confirm-delete');
    await answer();
    expect(screen.getByTestId('age-yes')).toBeOnTheScreen();
    expect([phone.pages, app.disk.values.size]).toEqual([[], 0]);
  });
});

test('a link that could not be opened is not opened for a basket that has changed since', async () => {
  await app.start(1);
  phone.hasBrowser = false;
  await app.tap('hand-over');
  phone.hasBrowser = true;
  await app.tap('basket-edit', 'weeks-2', 'add-to-basket');
  expect(screen.queryByTestId('open-website')).toBeNull();
  expect((await app.handOver()).totalCents).toBe(240);
});

describe('removing a slip that the website has', () => {
  test('cancels its handover first', async () => {
    await app.start(2);
    const { id } = await app.handOver();
    await app.closeBrowser();
    await app.tap('basket-remove');
    expect(await app.api.status(id)).toBe('cancelled');
    expectTotal('€1.20');
  });

  test('is refused in words once it is being paid', async () => {
    await app.start(1);
    const { id } = await app.handOver();
    await app.closeBrowser();
    await app.api.payment(id);
    await app.tap('basket-remove');
    shows('This slip stays until its handover is settled');
    expect(await app.stored('basket')).toHaveLength(1);
  });
});

describe('a success', () => {
  test('names the total, and leaves when another slip is added', async () => {
    await app.start([slipOf(), slipOf({ weeks: 2 })]);
    await app.pay(await app.handOver());
    await app.redirect('success');
    expect(screen.getByTestId('paid-total')).toHaveTextContent(/Total paid.*€3\.60/);
    await app.tap('tab-games', 'play-lotto', 'quick-tip', 'add-to-basket');
    hides('were entered');
  });

  test('stands below a slip that was added while away', async () => {
    await app.start(1);
    const basket = await app.handOver();
    await app.tap('tab-games', 'play-lotto', 'quick-tip', 'add-to-basket');
    await app.pay(basket);
    await app.redirect('success');
    const order = screen.getAllByTestId(/^(basket-item|handover-completed)$/);
    expect(order.map(({ props }) => props.testID)).toEqual(['basket-item', 'handover-completed']);
  });
});

test.each([
  ['one of two was entered', (items) => completed(items.slice(0, 1)), '1 slip was not entered'],
  ['a refusal', () => ({ status: 'refused', message: 'No' }), '2 slips were not entered'],
])('after a kill and %s, Home says what was not entered', async (_, outcomeOf, text) => {
  await app.start(2);
  const { id, items } = await app.handOver();
  await app.kill();
  await app.api.payment(id);
  await app.api.outcome(id, outcomeOf(items));
  await app.launch();
  expect(within(screen.getByTestId('home-hint')).getByText(text)).toBeOnTheScreen();
  expect(app.toasts).toEqual([]);
});

test('slips in a slow payment stay held back while the backend is unreachable', async () => {
  await startSlowPayment(3);
  app.intercept = unreachable;
  await app.launch();
  await app.tap('tab-games', 'play-lotto', 'quick-tip', 'add-to-basket', 'hand-over');
  shows('The basket could not be sent');
  hides('Nothing was charged');
  shows('3 slips are held back');
  expectTotal('€1.20');
  app.intercept = undefined;
  expect((await app.handOver()).totalCents).toBe(120);
});

test('a slip that is edited and edited back during its payment leaves once entered', async () => {
  const { id, items } = await startSlowPayment(1);
  await app.tap('basket-edit', 'weeks-2', 'add-to-basket');
  await app.tap('basket-edit', 'weeks-1', 'add-to-basket');
  await app.api.outcome(id, completed(items));
  await app.foreground();
  expect(screen.getByTestId('basket-empty')).toBeOnTheScreen();
});

test('a slip that is edited back to a version that was entered says so, and is not sent', async () => {
  const { id, items } = await startSlowPayment(1);
  await app.tap('basket-edit', 'weeks-2', 'add-to-basket');
  await app.api.outcome(id, completed(items));
  await app.foreground();
  await app.tap('handover-dismiss', 'basket-edit', 'weeks-1', 'add-to-basket', 'hand-over');
  shows('This slip has already been entered');
  expect(phone.pages).toHaveLength(1);
});

describe('the same numbers for the same draws', () => {
  test('get a note with Remove, which does not block', async () => {
    const other = slipOf({ panels: [panel([1, 2, 3, 4, 5, 7])] });
    await app.start([slipOf(), other, slipOf({ weeks: 2 })]);
    expect(screen.getByTestId('overlap')).toHaveTextContent(/in your basket/);
    expect((await app.handOver()).items).toHaveLength(3);
    await app.closeBrowser();
    await app.tap('remove-overlap');
    expect(screen.queryByTestId('overlap')).toBeNull();
    expectTotal('€2.40');
  });

  test.each([
    ['slip', () => slipOf(), '2027-01-06'],
    ['annual ticket', () => annualSlip(), '2027-01-09'],
  ])('get it beside an entered %s, after a restart too', async (_, make, firstDrawDate) => {
    await app.start([make()]);
    await app.pay(await app.handOver());
    await app.redirect('success');
    await app.rest(() => phone.stores.basket.getState().add({ slip: make(), firstDrawDate }));
    await app.launch();
    await app.tap('tab-basket');
    expect(screen.getByTestId('overlap')).toHaveTextContent(/already entered/);
  });
});

test('while a change waits, the button says so and sends nothing', async () => {
  await app.start(1);
  await setPrice(150);
  await app.foreground();
  app.requests = [];
  await app.tap('hand-over');
  expect(screen.getByTestId('hand-over')).toHaveTextContent(/Review the changes/);
  expect(app.requests).not.toContain('post /handovers');
});

test('a price that rises on the website cancels the payment, and the basket shows it', async () => {
  await app.start(1);
  const { id } = await app.handOver();
  await setPrice(150);
  expect((await app.api.payment(id)).body.code).toBe('offerChanged');
  await app.redirect('cancel');
  await app.rest();
  ['The offer changed', 'The price has changed from €1.20 to €1.50'].forEach(shows);
});

test('"They were entered" asks before it empties the basket', async () => {
  await app.start(1);
  await app.handOver();
  await app.api.db.deleteFrom('handovers').execute();
  await app.closeBrowser();
  await app.tap('They were entered');
  shows('Does your account list these slips?');
  await app.tap('sheet-close');
  expect(await app.stored('basket')).toHaveLength(1);
});

test('a cancel made offline is carried out once online, after a restart too', async () => {
  await app.start(1);
  const { id } = await app.handOver();
  await app.closeBrowser();
  await app.setOnline(false);
  await app.tap('handover-cancel');
  shows('The app cancels this handover as soon as');
  await app.launch();
  await app.setOnline(true);
  expect(await app.api.status(id)).toBe('cancelled');
});

test.each([true, false])(
  'an overdue payment stays so after a restart, online: %s',
  async (online) => {
    await startSlowPayment(1);
    app.setClock('2027-01-06T10:31:00+01:00');
    phone.online = online;
    await app.launch();
    await app.tap('tab-basket');
    shows(`contact ${OPERATOR.name}`);
  }
);

test('a deadline that passed on another day names its date', async () => {
  app.setClock('2027-01-08T10:00:00+01:00');
  await app.start(1);
  shows(/Entry closes at 18:00.* on Wed 6 Jan, slip applies to the next draw/);
});

test("with more than 1,000 slips the footer shows the round's total", async () => {
  await app.start();
  const items = many(1001, (n) => ({ id: `${n}`, slip: slipOf(), addedAt: slipOf().createdAt }));
  await app.rest(() => phone.stores.basket.getState().change(() => items));
  await app.tap('tab-basket');
  shows('1,000 of 1,001 slips');
  expectTotal('€1,200.00');
});

test.each([
  ['offline', () => app.setOnline(false), 'Handing over needs a connection'],
  [
    'held back',
    async () => app.api.payment((await app.handOver()).id),
    'until the handover is settled',
  ],
])('a button that is %s says why beside it', async (_, prepare, reason) => {
  await app.start(1);
  await prepare();
  await app.closeBrowser();
  expect(screen.getByTestId('hand-over')).toBeDisabled();
  expect(screen.getByTestId('basket-status')).toHaveTextContent(reason, { exact: false });
});
