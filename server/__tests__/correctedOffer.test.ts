// Mistakes in a published game, and how their correction reaches orders and phones.
import { DAY_MS } from '../../domain/common/dates';
import { onEachDatabase } from '../../testing/backend';
import { drawOf } from '../../testing/draws';
import { backendWithOrders } from '../../testing/operator';
import { GAMES, slipOf } from '../../testing/samples';

const { lotto } = GAMES;
const game77 = { ...lotto.addOnTerms.game77, per: 'week' };
const mistyped = { ...lotto, addOnTerms: { ...lotto.addOnTerms, game77 } };
const corrected = { games: [{ ...lotto, since: '1.1.2026' }], corrections: ['lotto'] };
const draws = Object.entries({
  'lotto-2026-12-30': '1111111',
  'lotto-2027-01-02': '2222222',
}).map(([id, digits]) =>
  drawOf(id, 'payoutsFinal', { addOnResults: { game77: digits, super6: '999999' } })
);
const order = {
  slip: slipOf({ drawDays: ['wed', 'sat'], addOns: ['game77'], slipNumber: '0000022' }),
  firstDrawDate: '2026-12-30',
};

onEachDatabase((newUrl) => {
  let api;
  async function startWith(first) {
    const games = Object.values({ ...GAMES, lotto: first });
    api = await backendWithOrders({ url: await newUrl(), games });
  }
  afterEach(() => api.close());
  const publish = async (content) => expect((await api.publish(content)).status).toBe(200);
  const newsAfter = async (revision) =>
    (await api.send('GET', `/draw-changes?after=${revision}`)).body;
  const game77Of = async (list) =>
    (await api.check(order)).detail[list].filter((one) => one.lottery === 'game77');

  test('a typo in the first offer is mended for earlier orders, and phones ask again', async () => {
    await startWith(mistyped);
    await publish({ draws });
    api.now += DAY_MS;
    await publish({ games: [lotto] });
    expect(await game77Of('prizes')).toEqual([]);
    const seen = (await api.check(order)).detail.revision;

    expect((await api.publish({ ...corrected, dryRun: true })).body.changes).toEqual([
      'correction lotto: addOnTerms.game77.per: "week" → "draw"',
    ]);
    await publish(corrected);
    expect(await game77Of('prizes')).toMatchObject([{ date: '2027-01-02', amountCents: 1700 }]);
    const { revision, recheckAll } = await newsAfter(seen);
    expect(recheckAll).toBe(true);
    expect((await api.send('GET', '/games')).body[0]).toEqual(lotto);

    await publish(corrected);
    await publish({ games: corrected.games });
    expect(await newsAfter(revision)).toEqual({ revision, changes: [], recheckAll: false });
  });

  test('a draw day that never was holds no order up', async () => {
    const drawTimes = { ...lotto.drawTimes, fri: '18:25' };
    await startWith({ ...lotto, drawDays: ['wed', 'fri', 'sat'], drawTimes });
    await publish({ draws });
    const slip = { ...order.slip, gameId: 'jackpot', drawDays: ['fri'] };
    slip.panels = [{ numbers: [1, 2, 3, 4, 5], extraNumbers: [1, 2] }];
    const prizes = async () =>
      (await api.check({ slip, firstDrawDate: '2027-01-01' })).detail.prizes;
    expect(await prizes()).toEqual([]);
    await publish(corrected);
    expect(await prizes()).toMatchObject([{ lottery: 'game77', date: '2027-01-02' }]);
  });

  test('only a named correction with a past time reaches back', async () => {
    await startWith(mistyped);
    const refusal = async (content) => (await api.publish(content)).body.message;
    const named = (change) => ({ ...corrected, games: [{ ...lotto, ...change }] });
    expect(await refusal({ games: corrected.games })).toMatch(/game77.per for orders already sold/);
    expect(await refusal(named({}))).toMatch(/since: A correction needs the time/);
    expect(await refusal(named({ since: '2030-01-01' }))).toMatch(/since: Lies in the future/);
    expect(await refusal(named({ since: '2026-01-01', timeZone: 'Berlin' }))).toMatch(/timeZone/);
    await publish(named({ since: '2026-12-31' }));
    expect(await game77Of('draws')).toHaveLength(1);
  });

  test('phones ask again when a dropped draw is held all the same', async () => {
    await startWith(lotto);
    await publish({ games: [{ ...lotto, drawDays: ['sat'] }] });
    const { revision } = await newsAfter('');
    api.now += 8 * DAY_MS;
    await publish({ draws: [drawOf('lotto-2027-01-13')], corrections: ['lotto-2027-01-13'] });
    expect((await newsAfter(revision)).recheckAll).toBe(true);
  });
});
