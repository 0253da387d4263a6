// What a web team relies on: the descriptions, the basket by id, the two commands and the demo website.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS } from '../../domain/common/dates';
import { fieldAtFault } from '../../domain/orders/wins';
import { EXAMPLE_ORDERS } from '../../scripts/apiExamples';
import { describeWebsiteApi } from '../../scripts/describeApi';
import { completed, ENV, testBackend } from '../../testing/backend';
import { annualSlip, fullSlip, GAMES, itemOf } from '../../testing/samples';
import { startDemo } from '../demo/start';
import { orderAnswerSchema, soldOrderOf } from '../receipts/orderAnswer';
import { demoSettingsSchema, readSettings } from '../settings';
import { tryHandover, tryOrder } from '../trials';

const described = (name) => JSON.parse(readFileSync(`docs/${name}`, 'utf8'));

test('the order look-up is described, and every call has an example', () => {
  expect(described('website-openapi.json')).toEqual(describeWebsiteApi());
  for (const order of Object.values(EXAMPLE_ORDERS)) {
    expect(orderAnswerSchema.parse(order)).toEqual(order);
    expect(fieldAtFault(soldOrderOf(order), Object.values(GAMES))).toBeUndefined();
  }
  const withoutExample = Object.entries(described('openapi.json').paths).filter(([, calls]) =>
    Object.values(calls).some(({ responses }) => !JSON.stringify(responses).includes('"example"'))
  );
  expect(withoutExample.map(([path]) => path)).toEqual([]);
});

describe('the backend', () => {
  let [api, log] = [];
  beforeEach(async () => {
    log = [];
    api = await testBackend({
      env: { LOG_LEVEL: 'warn' },
      logStream: { write: (line) => log.push(line) },
    });
  });
  afterEach(() => api.close());

  test('gives the basket again while the handover is live, with price parts that add up', async () => {
    const { id, url } = (await api.create([itemOf(fullSlip())])).body;
    const again = () => api.operator('GET', `/${id}/basket`);
    expect((await again()).status).toBe(410);
    const basket = (await api.redeem(url)).body;
    const { stakeCents, addOns, feeCents } = basket.items[0].price;
    expect(addOns.map((addOn) => addOn.id)).toEqual(GAMES.lotto.addOns);
    expect(addOns.reduce((sum, addOn) => sum + addOn.totalCents, stakeCents + feeCents)).toBe(
      basket.totalCents
    );
    api.now += 59 * MINUTE_MS;
    expect((await again()).body).toEqual(basket);
    await api.payment(id);
    expect((await again()).body).toEqual({ ...basket, expiresAt: undefined });
    await api.outcome(id, completed(basket.items));
    expect((await again()).status).toBe(410);
  });

  test('knows the deadline of an annual ticket that starts beyond the feed', async () => {
    const annual = { ...GAMES.annuityYear.annual, startWithinDraws: 20 };
    await api.publish({ games: [{ ...GAMES.annuityYear, annual }] });
    const { items } = await api.opened([itemOf(annualSlip(5, '2027-04-03'))]);
    expect(items[0].deadlineAt).toBe('2027-04-03T19:00:00+02:00');
  });

  test('takes one order number for two slips, and logs it without the number', async () => {
    const { id, items } = await api.opened([itemOf(), itemOf()]);
    await api.payment(id);
    const orders = completed(items).orders.map((order) => ({ ...order, orderNumber: '77001122' }));
    const outcome = { status: 'completed', orders };
    expect((await api.outcome(id, outcome)).body).toEqual(outcome);
    expect(log).toEqual([expect.stringContaining('sharedOrderNumber')]);
    expect(log[0]).not.toContain('77001122');
  });
});

describe('against the demo', () => {
  let [folder, demo, env, printed] = [];
  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'lottery-'));
    demo = await startDemo(
      readSettings(demoSettingsSchema, { ...ENV, PORT: '0', DATA_DIR: folder }),
      folder
    );
    env = { ...ENV, BACKEND_URL: demo.origin, OPERATOR_API_URL: `${demo.origin}/website/api` };
    jest.spyOn(console, 'log').mockImplementation((line) => printed.push(line));
  });
  afterAll(async () => {
    demo.router.server.closeAllConnections();
    await demo.router.close();
    rmSync(folder, { recursive: true });
  });

  async function visit() {
    printed = [];
    const following = tryHandover(env);
    while (printed.length === 0) await Promise.race([sleep(10), following]);
    const link = printed[0].split('\n')[1];
    const { url } = await fetch(link);
    const press = (action) => page(url, { method: 'POST', body: new URLSearchParams({ action }) });
    return { link, url, press, following };
  }
  const page = async (url, request) => (await fetch(url, request)).text();

  test('a test handover is followed to its orders, which the other command looks up', async () => {
    const { link, url, press, following } = await visit();
    const reloaded = await page(url);
    expect(reloaded).toContain('demo-pay');
    const pages = [reloaded, await press('signedOut'), await press('pay')];
    for (const other of [url, link, '/website/account', '/website/register'])
      pages.push(await page(new URL(other, demo.origin)));
    for (const text of pages) expect(text).toMatch(/<a [^>]*href="app:\/\/handover/);
    await following;
    const { status, orders } = JSON.parse(printed.at(-1));
    expect([status, orders.length]).toEqual(['completed', Object.keys(GAMES).length]);

    const [{ orderNumber }] = orders;
    for (const order of orders) {
      await tryOrder(env, ` ${order.orderNumber.replace(/\d{4}/, '$&-')}`);
      expect(printed.at(-1)).toContain('The order can be evaluated');
    }
    await expect(tryOrder(env, '99999999')).rejects.toThrow('does not know');
    await expect(
      tryOrder({ ...env, OPERATOR_SECRET: 'x'.repeat(32) }, orderNumber)
    ).rejects.toThrow('cause: secretRefused');
    const empty = await testBackend({ games: null });
    const BACKEND_URL = await empty.router.listen({ port: 0, host: '127.0.0.1' });
    await expect(tryOrder({ ...env, BACKEND_URL }, orderNumber)).rejects.toThrow(
      'field: slip.gameId'
    );
    await empty.close();
  });

  test('the website says that the offer changed, and charges nothing', async () => {
    const { press, following } = await visit();
    await fetch(`${demo.origin}/backoffice/content`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${ENV.BACKOFFICE_SECRET}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ games: [{ ...GAMES.lotto, panelPrice: 130 }] }),
    });
    expect(await press('pay')).toContain('Das Angebot hat sich geändert');
    await following;
    expect(JSON.parse(printed.at(-1))).toEqual({ status: 'cancelled', reason: 'offerChanged' });
  });
});
