import { gunzipSync } from 'node:zlib';

import winCases from '../../domain/__tests__/cases/wins.json';
import { onEachDatabase, testBackend } from '../../testing/backend';
import { GAMES, NOW } from '../../testing/samples';
import { scheduledDraw } from '../content/schedule';
import { SAMPLE_GAMES } from '../demo/sampleDraws';

const drawOf = (gameId) => winCases.draws.find((draw) => draw.gameId === gameId);
const [lotto, jackpot, keno, annuity] = ['lotto', 'jackpot', 'keno', 'annuity'].map(drawOf);
const news = (id, validFrom, validTo) => ({
  id,
  title: id,
  body: '',
  imageUrl: '',
  validFrom,
  validTo,
  order: 0,
});

onEachDatabase((newUrl) => {
  let api;
  beforeEach(async () => (api = await testBackend({ url: await newUrl() })));
  afterEach(() => api.close());
  const get = async (path) => (await api.send('GET', path)).body;

  test('games come back as published, in their order, and a replacement keeps its place', async () => {
    expect(await get('/games')).toEqual(SAMPLE_GAMES);
    await api.publish({ games: [{ ...GAMES.lotto, panelPrice: 130 }] });
    expect(await get('/games')).toEqual([
      { ...GAMES.lotto, panelPrice: 130 },
      ...SAMPLE_GAMES.slice(1),
    ]);
    expect(await get('/site')).toEqual({
      accountUrl: 'https://lotto.example/account',
      registerUrl: 'https://lotto.example/register',
      demo: false,
    });
  });

  test('draws: published past ones, then the schedule for eight weeks', async () => {
    await api.publish({ draws: winCases.draws });
    const draws = await get('/draws?gameId=lotto');
    expect([draws[0], draws.at(-1).id, draws.length]).toEqual([
      scheduledDraw(GAMES.lotto, '2027-01-06'),
      'lotto-2027-03-03',
      17,
    ]);
    expect(draws[1]).toMatchObject({
      drawAt: '2027-01-09T19:25:00+01:00',
      deadlineAt: '2027-01-09T19:00:00+01:00',
    });
    expect(
      (await get('/draws?gameId=lotto&from=2026-10-03')).slice(0, 3).map(({ status }) => status)
    ).toEqual(['payoutsFinal', 'drawn', 'upcoming']);
    expect(await get('/draws?gameId=annuityYear&from=')).toEqual(
      await get('/draws?gameId=annuity')
    );
    api.now = Date.parse('2027-01-06T18:25:00+01:00');
    expect((await get('/draws?gameId=lotto'))[0].id).toBe('lotto-2027-01-09');
    expect((await api.send('GET', '/draws?gameId=bingo')).status).toBe(404);
    expect((await api.send('GET', '/draws?gameId=lotto&from=2027-02-30')).status).toBe(400);
  });

  test('news is held back until it is valid, and gone once it is not', async () => {
    const at = (seconds) => new Date(NOW + seconds * 1000).toISOString();
    await api.publish({ news: [news('now', at(-1), at(10)), news('later', at(10), at(99))] });
    expect((await get('/news')).map(({ id }) => id)).toEqual(['now']);
    api.now += 10_000;
    expect((await get('/news')).map(({ id }) => id)).toEqual(['later']);
  });

  test.each(['/games', '/draws?gameId=keno', '/news', '/site'])(
    '%s is tagged and compressed',
    async (path) => {
      const plain = await api.send('GET', path);
      expect(plain.headers['cache-control']).toBe('public, no-cache');
      expect(
        (await api.send('GET', path, undefined, { 'if-none-match': plain.headers.etag })).status
      ).toBe(304);
      expect(
        gunzipSync((await api.send('GET', path, undefined, { 'accept-encoding': 'br, gzip' })).raw)
      ).toEqual(plain.raw);
    }
  );

  test('a faulty draw or game is refused by record and field, and nothing is published', async () => {
    const faulty = [
      ['numbers', { ...lotto, numbers: [1, 2, 3, 4, 5] }],
      ['numbers', { ...lotto, numbers: [1, 2, 3, 4, 5, 50] }],
      ['numbers', { ...keno, numbers: [4, ...keno.numbers.slice(1)] }],
      ['numbers.0', { ...lotto, numbers: ['5'] }],
      ['superNumber', { ...lotto, superNumber: undefined }],
      ['superNumber', { ...lotto, superNumber: 10 }],
      ['extraNumbers', { ...jackpot, extraNumbers: [2, 13] }],
      [
        'addOnResults.super6',
        { ...lotto, addOnResults: { ...lotto.addOnResults, super6: '97746' } },
      ],
      ['addOnResults.plus5', { ...keno, addOnResults: {} }],
      [
        'endings.annuity',
        { ...annuity, endings: { ...annuity.endings, annuity: annuity.endings.annuity.slice(1) } },
      ],
      ['endings.winnersChance', { ...annuity, endings: { annuity: annuity.endings.annuity } }],
      ['payouts', { ...jackpot, payouts: jackpot.payouts.slice(1) }],
      ['payouts', { ...keno, payouts: keno.payouts.slice(1) }],
      ['payouts', { ...lotto, payouts: [...lotto.payouts, lotto.payouts[0]] }],
      ['addOnPayouts.game77', { ...lotto, addOnPayouts: { super6: lotto.addOnPayouts.super6 } }],
      ['numbers', { ...lotto, status: 'upcoming' }],
      ['id', { ...lotto, id: 'keno-2026-10-03' }],
      ['drawAt', { ...lotto, id: 'lotto-2026-09-26' }],
      ['gameId', { ...annuity, gameId: 'annuityYear' }],
      ['deadlineAt', { ...lotto, deadlineAt: '2026-10-04T19:00:00+02:00' }],
      ['addOnTerms.game77', { ...GAMES.keno, addOns: ['game77'] }],
      [
        'annual.shares',
        { ...GAMES.annuityYear, annual: { ...GAMES.annuityYear.annual, shares: [3] } },
      ],
      ['timeZone', { ...GAMES.lotto, timeZone: 'Berlin' }],
      ['drawTimes.wed', { ...GAMES.lotto, drawTimes: { sat: '19:25' } }],
      ['systems.0', { ...GAMES.lotto, systems: [{ id: '005', numbers: 5, extraNumbers: 0 }] }],
      ['panelPrice', { ...GAMES.lotto, panelPrice: 1.2 }],
    ];
    for (const [field, record] of faulty) {
      const list = record.kind ? 'games' : 'draws';
      const { status, body } = await api.publish({
        news: [news('x', '2027-01-01T00:00:00Z', '2028-01-01T00:00:00Z')],
        [list]: [record],
      });
      expect([status, body.message]).toEqual([
        422,
        expect.stringContaining(`${list}[0] (${record.id}): ${field}: `),
      ]);
    }
    expect(await get('/news')).toEqual([]);
    expect((await api.publish({ draw: [lotto] })).body.message).toContain('"draw"');
  });
});
