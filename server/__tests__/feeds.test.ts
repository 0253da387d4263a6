import { DAY_MS, MINUTE_MS, shiftDate } from '../../domain/common/dates';
import { onEachDatabase, testBackend } from '../../testing/backend';
import { drawOf, example } from '../../testing/draws';
import { backendWithOrders } from '../../testing/operator';
import { many, NOW, slipOf } from '../../testing/samples';
import { timedCache } from '../content/timedCache';

const kenoDays = (count) =>
  many(count, (back) => drawOf(`keno-${shiftDate('2027-01-05', -back)}`, 'drawn'));

let api;
afterEach(async () => {
  jest.restoreAllMocks();
  await api?.close();
  api = undefined;
});
const get = async (path) => (await api.send('GET', path)).body;

onEachDatabase((newUrl) => {
  test('one answer spans at most 400 past days, and `to` reaches the earlier ones', async () => {
    api = await testBackend({ url: await newUrl() });
    const { revision } = await get('/draw-changes');
    await api.publish({ draws: kenoDays(501) });
    const ends = async (query) => {
      const draws = await get(`/draws?gameId=keno&${query}`);
      return [draws[0].id.slice(5), draws.at(-1).id.slice(5)];
    };
    expect(await ends('from=1901-01-01')).toEqual(['2025-12-02', '2027-03-03']);
    expect(await ends('from=2025-12-02&to=2099-01-01')).toEqual(['2025-12-02', '2027-03-03']);
    expect(await ends('from=2024-10-27&to=2025-12-01')).toEqual(['2025-08-23', '2025-12-01']);
    expect(await ends('to=2026-12-31')).toEqual(['2026-11-05', '2026-12-31']);
    expect(await get('/draws?gameId=keno&from=2024-10-26&to=2025-12-01')).toEqual({
      code: 'spanTooLong',
      message: expect.stringContaining('at most 400 past days'),
    });
    expect((await get('/draws?gameId=keno&from=2026-01-02&to=2026-01-01')).code).toBe('badRequest');
    expect(await get(`/draw-changes?after=${revision}`)).toMatchObject({
      changes: [],
      recheckAll: true,
    });
  });

  test('the changes feed names what makes an answer stale, at any age', async () => {
    api = await backendWithOrders({ url: await newUrl() });
    const id = 'lotto-2020-01-01';
    await api.publish({ draws: [drawOf(id), drawOf('keno-2027-01-05')] });
    const order = { slip: slipOf({ addOns: ['game77'] }), firstDrawDate: '2020-01-01' };
    const { revision: after, draws } = (await api.check(order)).detail;
    expect(draws.map((draw) => [draw.drawId, draw.corrected])).toEqual(
      many(2, () => [id, undefined])
    );

    await api.publish({ ...example('news'), draws: [{ id: 'lotto-2027-01-09', jackpotCents: 5 }] });
    const quiet = await get(`/draw-changes?after=${after}`);
    expect(quiet).toEqual({ revision: after + 1, changes: [], recheckAll: false });

    await api.publish({ draws: [{ id: 'lotto-2027-01-09', drawAt: '2027-01-10 12:00' }] });
    api.now += DAY_MS;
    await api.publish({ draws: [{ id, numbers: [1, 2, 3, 4, 5, 6] }], corrections: [id] });
    expect((await get(`/draw-changes?after=${after}`)).changes).toEqual([
      { drawId: 'lotto-2027-01-09', revision: after + 2, corrected: false },
      { drawId: id, revision: api.now, corrected: true },
    ]);
    expect(await api.check(order)).toMatchObject({
      status: 'win',
      detail: { revision: api.now, draws: many(2, () => ({ corrected: true })) },
    });
    // Revisions that a restored backup has lost, before and after it was published to again.
    for (const lost of [after + 3, api.now + 1]) {
      expect(await get(`/draw-changes?after=${lost}`)).toEqual({
        revision: api.now,
        changes: [],
        recheckAll: true,
      });
    }
  });

  test.each(['down', 'silent'])(
    'while the database is %s, feeds come from memory and follow the clock',
    async (how) => {
      let [isBroken, giveUp] = [false];
      const silence = new Promise((resolve) => (giveUp = resolve));
      const plugin = {
        transformQuery: ({ node }) => node,
        async transformResult({ result }) {
          if (!isBroken) return result;
          if (how === 'silent') await silence;
          throw new Error('No connection');
        },
      };
      api = await testBackend({ url: await newUrl(), wrap: (db) => db.withPlugin(plugin) });
      const { revision } = await get('/draw-changes');
      await api.publish({ ...example('news'), draws: kenoDays(70) });
      const archive = '/draws?gameId=keno&from=2026-01-01';
      const old = await get(archive);

      isBroken = true;
      api.now += DAY_MS;
      const real = performance.now.bind(performance);
      jest.spyOn(performance, 'now').mockImplementation(() => real() + MINUTE_MS);
      expect(await get('/games')).toHaveLength(5);
      expect(await get('/news')).toHaveLength(1);
      expect((await get(`/draw-changes?after=${revision}`)).changes).toHaveLength(70);
      const ids = (await get('/draws?gameId=keno')).map(({ id }) => id);
      expect(ids.slice(54, 56)).toEqual(['keno-2027-01-05', 'keno-2027-01-07']);
      if (how === 'down') expect(await get(archive)).toEqual(old);
      giveUp();
    }
  );
});

test('cache misses are limited per client, and hits and the plain feeds never are', async () => {
  api = await testBackend({ env: { RATE_LIMIT_PER_MIN: '20' } });
  const ask = (path) => api.send('GET', path);
  const span = (day) => ask(`/draws?gameId=keno&from=1901-01-0${day}`);
  const statuses = [];
  for (const day of [1, 2, 1, 3, 2]) statuses.push((await span(day)).status);
  expect(statuses).toEqual([200, 200, 200, 429, 200]);
  expect((await span(4)).headers['retry-after']).toBeDefined();
  expect((await ask('/draws?gameId=keno&from=2026-12-23')).status).toBe(200);
  for (let after = 2; after <= 20; after += 1) await ask(`/draw-changes?after=${after}`);
  expect((await ask('/draw-changes?after=21')).status).toBe(429);
  expect((await ask('/draws?gameId=lotto')).status).toBe(200);
});

test('the cache is bounded in bytes, and builds a value once for all who miss it', async () => {
  const cache = timedCache(({ bytes }) => bytes);
  const offer = { revision: 1 };
  const build = jest.fn(async () => ({ value: { bytes: 2 ** 20 } }));
  const keys = many(40, String);
  await Promise.all([...keys, ...keys].map((key) => cache.get(offer, key, NOW, build)));
  expect(build).toHaveBeenCalledTimes(40);
  expect(keys.filter((key) => cache.peek(offer, key, NOW))).toHaveLength(16);
});
