import { createServer } from 'node:http';

import * as fc from 'fast-check';

import { phaseOf } from '../../domain/basket/settlement';
import { MINUTE_MS } from '../../domain/common/dates';
import { i18nFor } from '../../i18n/i18n';
import { backendClient } from '../../services/backendClient';
import { memoryReminders } from '../../services/reminders/memoryReminders';
import { isReturnLink } from '../../services/websiteBrowser';
import { adapterTo, completed, testBackend } from '../../testing/backend';
import { fakeDisk } from '../../testing/disk';
import { annualSlip, fullSlip, GAMES, itemOf, many, NOW, slipOf } from '../../testing/samples';
import { drained, recordsOf, storesOn, tapHandOver } from '../../testing/stores';
import { entryOf, FEEDS, gamesOf } from '../contentStore';
import version1 from './fixtures/storage-v1.json';

const basketItems = (count) =>
  many(count, (i) => itemOf(fullSlip(i), { addedAt: new Date(NOW).toISOString() }));

afterEach(() => jest.useRealTimers());

test('the version 1 store opens whole', async () => {
  const stores = storesOn(fakeDisk({ entries: version1.stored }).connect());
  await stores.start();
  const renamed = ({ earlierIds, earlierEntered, ending, ...record }) => ({
    ...record,
    ...(earlierIds && { earlier: earlierIds.map((id) => ({ id })) }),
    ...(earlierEntered && { enteredIds: earlierIds }),
    ...(ending && { outcome: ending }),
  });
  for (const name of ['basket', 'favourites', 'checks', 'handover']) {
    expect(await recordsOf(stores[name])).toMatchObject(version1.expected[name].map(renamed));
  }
  expect(stores.preferences.getState()).toMatchObject(version1.expected.preferences);
  expect(gamesOf(stores.content.getState())).toHaveLength(5);
  expect(stores.device.getState().faults).toEqual([]);
});

test("10,000 favourites and 2,000 basket slips save and load within Android's limits", async () => {
  const disk = fakeDisk();
  const first = storesOn(disk.connect());
  const favourites = many(10_000, (i) => ({
    id: `f${i}`,
    name: `Tipp ${i} 🍀`,
    slip: fullSlip(i),
    sortOrder: i,
  }));
  const items = basketItems(2000);
  await first.favourites.getState().change(() => favourites);
  await first.basket.getState().change(() => items);

  const second = storesOn(disk.connect());
  [disk.readBytes, disk.writtenBytes] = [0, 0];
  await second.start();
  await second.favourites.getState().rename('f3', 'Neu');
  expect(disk.readBytes).toBeLessThan(64_000);
  expect(disk.writtenBytes).toBeLessThan(64_000);
  expect(await recordsOf(second.favourites)).toEqual(
    favourites.with(3, { ...favourites[3], name: 'Neu' })
  );
  expect(await recordsOf(second.basket)).toEqual(items);
});

test('favourites: save, duplicate, move, delete and undo, all stored', async () => {
  const disk = fakeDisk();
  const { save, duplicate, move, remove } = storesOn(disk.connect()).favourites.getState();
  const stored = () => recordsOf(storesOn(disk.connect()).favourites);
  await Promise.all([save(" Oma's 6/49 ", slipOf()), save('Jahr', annualSlip(5, '2027-01-16'))]);
  const [year, oma] = await stored();
  expect(year.slip.annual).toEqual({ share: 5, firstDrawDate: null });
  await duplicate(oma.id, ' (2)');
  await move(year.id, 2);
  const undo = await remove(oma.id);
  expect((await stored()).map(({ name }) => name)).toEqual(["Oma's 6/49 (2)", 'Jahr']);
  await Promise.all([undo(), undo()]);
  expect((await stored()).map(({ name }) => name)).toEqual([
    "Oma's 6/49",
    "Oma's 6/49 (2)",
    'Jahr',
  ]);
});

test('only a real edit gives a basket item a new id', async () => {
  const { basket } = storesOn(fakeDisk().connect());
  await basket.getState().add({ slip: slipOf() });
  const [item] = basket.getState().records;
  await basket.getState().replace(item, { slip: slipOf({ costCents: 130 }) });
  expect(basket.getState().records[0].id).toBe(item.id);
  await basket.getState().replace(item, { slip: slipOf({ weeks: 2 }) });
  expect(basket.getState().records).toMatchObject([
    { id: expect.not.stringMatching(item.id), earlier: [{ id: item.id }] },
  ]);
});

describe('the feed, over HTTP', () => {
  let [server, body, backend] = [];
  beforeAll(async () => {
    server = createServer((_, response) => body !== undefined && response.end(body));
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    backend = backendClient(`http://127.0.0.1:${server.address().port}`);
  });
  afterAll(() => void server.close().closeAllConnections());

  async function refreshed(disk, answer) {
    body = answer;
    const { content } = storesOn(disk.connect(), { backend });
    await content.getState().refresh(FEEDS.games);
    return entryOf(content.getState(), FEEDS.games);
  }

  test.each([
    ['an HTML page', '<html>Wi-Fi login</html>'],
    ['cut-off JSON', JSON.stringify([GAMES.keno]).slice(0, 200)],
    ['a game without a price', JSON.stringify([{ ...GAMES.keno, panelPrice: null }])],
    ['an add-on without terms', JSON.stringify([{ ...GAMES.keno, addOnTerms: {} }])],
  ])('%s with status 200 never replaces the cache', async (_, answer) => {
    const disk = fakeDisk();
    await refreshed(disk, JSON.stringify([GAMES.lotto]));
    await refreshed(disk, answer);
    expect(await refreshed(disk, answer)).toEqual({
      data: [GAMES.lotto],
      fetchedAt: NOW,
      failed: true,
    });
  });

  test('unknown fields are ignored and a game of an unknown kind is skipped', async () => {
    const answer = JSON.stringify([
      { id: 'bingo', kind: 'bingo' },
      { ...GAMES.lotto, colour: 'red' },
    ]);
    expect((await refreshed(fakeDisk(), answer)).data).toEqual([GAMES.lotto]);
  });

  test('silence counts as a failure after 10 seconds', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const done = jest.fn();
    const entry = refreshed(fakeDisk(), undefined).finally(done);
    await jest.advanceTimersByTimeAsync(9999);
    expect(done).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(await entry).toEqual({ failed: true });
  });
});

describe('with the backend', () => {
  let [api, backend] = [];
  beforeEach(async () => {
    api = await testBackend();
    backend = backendClient('', adapterTo(api));
  });
  afterEach(() => api.close());

  function playerWith(disk, outside) {
    const opened = [];
    const browser = {
      returnUrl: () => 'app://handover',
      open: async (url) => void opened.push(url),
    };
    return { opened, ...storesOn(disk.connect(), { backend, browser, ...outside }) };
  }

  test('a basket of 1,200 slips goes in two rounds, across a restart', async () => {
    const disk = fakeDisk();
    await playerWith(disk)
      .basket.getState()
      .change(() => basketItems(1200));
    for (const [sent, left] of [
      [1000, 200],
      [200, 0],
    ]) {
      const before = playerWith(disk);
      await before.handover.getState().settle();
      await before.basket.getState().load();
      await tapHandOver(before);
      await before.handover.getState().settle();
      const { id, items } = (await api.redeem(before.opened[0])).body;
      await api.payment(id);
      await api.outcome(id, completed(items));
      const after = playerWith(disk);
      await after.handover.getState().settle();
      expect([
        items.length,
        (await recordsOf(after.basket)).length,
        (await recordsOf(after.checks)).length,
      ]).toEqual([sent, left, 1200 - left]);
    }
  });

  test('nothing is sent if the record cannot be stored', async () => {
    const disk = fakeDisk();
    const player = playerWith(disk);
    const { basket, handover, opened } = player;
    await basket.getState().add({ slip: slipOf() });
    disk.capBytes = disk.usedBytes;
    await tapHandOver(player);
    expect([
      opened,
      handover.getState().failure,
      await api.db.selectFrom('handovers').selectAll().execute(),
    ]).toEqual([[], { reason: 'storage' }, []]);
  });

  test('reminders cover the coming deadlines, 64 at most, and follow the language and a moved draw', async () => {
    const service = memoryReminders('granted');
    const { content, reminders, preferences } = playerWith(fakeDisk(), { reminders: service });
    await content.getState().refreshAll();
    await reminders.getState().choose('lotto', { enabled: true, leadMin: 30 });
    expect(service.scheduled()).toHaveLength(17);
    const [today] = entryOf(content.getState(), FEEDS.draws('lotto')).data;
    await api.publish({ draws: [{ ...today, deadlineAt: '2027-01-06T15:00:00+01:00' }] });
    await content.getState().refreshAll();
    await preferences.getState().choose({ language: 'de' });
    await reminders.getState().sync();
    expect(service.scheduled()[0]).toMatchObject({
      fireAt: new Date('2027-01-06T14:30:00+01:00'),
      text: { body: expect.stringContaining('um 15:00 Uhr') },
    });
    await reminders.getState().choose('keno', { enabled: true });
    expect(service.scheduled()).toHaveLength(64);
    await reminders.getState().choose('keno', { enabled: false });
    expect(service.scheduled().map(({ gameId }) => gameId)).toEqual(many(17, () => 'lotto'));
  });
});

test('while the website is paying the app asks again, backing off, and is overdue after 30 minutes', async () => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'setImmediate'] });
  const asked = [];
  const askHandover = async () => asked.push((Date.now() - NOW) / 1000) && { status: 'paying' };
  const { handover } = storesOn(fakeDisk().connect(), {
    backend: { askHandover },
    clock: Date.now,
  });
  await handover
    .getState()
    .change(() => [{ key: 'k', id: 'h', startedAt: NOW, items: [itemOf()] }]);
  await handover.getState().settle();
  await jest.advanceTimersByTimeAsync(29 * MINUTE_MS);
  const phase = () =>
    phaseOf(handover.getState().records[0], handover.getState().waits.k, Date.now());
  expect([asked.slice(0, 8), phase()]).toEqual([[0, 2, 6, 14, 30, 62, 122, 182], 'paying']);
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  await drained();
  expect(phase()).toBe('overdue');
});

test("a 404 that is not the backend's own is no answer", async () => {
  const backend = backendClient('', async () => ({ status: 404, data: '<html>', headers: {} }));
  expect(await backend.askHandover('h', { cancel: false })).toEqual({ status: 'noAnswer' });
});

test('only the return link itself counts as one, whatever follows it', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(isReturnLink(`app://handover?${text}`, 'app://handover')).toBe(true);
    expect(isReturnLink(`app://handoverX${text}`, 'app://handover')).toBe(false);
    expect(isReturnLink(text, 'app://handover')).toBe(false);
  });
  fc.assert(property, { seed: 11, numRuns: 1000 });
});

test('money, odds and names read as each language writes them', () => {
  const forms = ({ t, format }) =>
    [
      format.money(7_410_478_360),
      format.prize(100_000),
      format.jackpot(2_499_999_900),
      format.shortOdds(1 / 139_838_160),
      format.date('2027-01-09'),
      t('favourites.saved', { name: "Oma's {{x}} $t(common.back)" }),
    ].map((text) => text.replaceAll('\u00a0', ' '));
  expect(forms(i18nFor('de'))).toEqual([
    '74.104.783,60 €',
    '1.000 €',
    '24,9 Mio. €',
    '1 zu 140 Mio.',
    'Sa, 09.01.2027',
    "Als „Oma's {{x}} $t(common.back)“ gespeichert",
  ]);
  expect(forms(i18nFor('en')).slice(0, 5)).toEqual([
    '€74,104,783.60',
    '€1,000',
    '€24.9 m',
    '1 in 140 m',
    'Sat 9 Jan 2027',
  ]);
});
