import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { callers, ENV } from '../../testing/backend';
import { example } from '../../testing/draws';
import { GAMES } from '../../testing/samples';
import { startDemo } from '../demo/start';
import { demoSettingsSchema, readSettings } from '../settings';

test('the demo keeps what was published to it, over a restart and as its clock moves', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'lottery-'));
  let router;
  const { send, publish } = callers(async (method, url, payload, headers) => {
    const answer = await router.inject({ method, url, payload, headers });
    expect([answer.statusCode, answer.json().message]).toEqual([200, undefined]);
    return answer.json();
  });
  const start = async (DEMO_NOW) => {
    await router?.close();
    const env = { ...ENV, DATA_DIR, PORT: '0', DEMO_NOW };
    ({ router } = await startDemo(readSettings(demoSettingsSchema, env), DATA_DIR));
  };
  const lotto = async (date) =>
    (await send('GET', `/draws?gameId=lotto&from=${date}&to=${date}`))[0];
  const numbers = [1, 2, 3, 4, 5, 6];
  const bonus = { name: 'Bonus', priceCents: 50, per: 'draw', drawnWith: 'lotto' };
  const game = {
    ...GAMES.lotto,
    panelPrice: 150,
    drawDays: ['sat'],
    addOns: ['bonus'],
    addOnTerms: { bonus: { ...bonus, rule: 'digits', digits: 4 } },
  };

  try {
    await start('2027-01-06T10:00:00+01:00');
    for (const name of ['offer', 'jackpot', 'numbers', 'payouts', 'correction', 'news'])
      await publish(example(name));
    const limits = (await send('GET', '/news')).find(({ id }) => id === 'limits');
    await publish({
      games: [game],
      draws: [
        { id: 'lotto-2027-01-02', numbers },
        { id: 'lotto-2027-01-09', jackpotCents: 5 },
      ],
      news: [{ ...limits, validTo: '2027-01-05' }],
      corrections: ['lotto-2027-01-02'],
    });

    await start('2027-01-07T10:00:00+01:00');
    expect((await send('GET', '/games'))[0]).toEqual(game);
    expect((await send('GET', '/news')).map(({ id }) => id)).not.toContain('limits');
    expect((await lotto('2027-01-02')).numbers).toEqual(numbers);
    expect(await lotto('2027-01-06')).toBeUndefined();

    await start('2027-02-01T10:00:00+01:00');
    expect(await send('GET', '/news')).toHaveLength(3);
    const final = await lotto('2027-01-09');
    expect(final).toMatchObject({ status: 'payoutsFinal', jackpotCents: 5 });
    const { revision } = await send('GET', '/draw-changes');
    for (const [now, status] of [
      ['2027-01-09T20:00:00+01:00', 'drawn'],
      ['2027-01-09T10:00:00+01:00', 'upcoming'],
      ['2027-01-11T10:00:00+01:00', 'payoutsFinal'],
    ]) {
      await send('POST', '/demo/switches', { now });
      expect((await lotto('2027-01-09')).status).toBe(status);
    }
    expect(await lotto('2027-01-09')).toEqual(final);
    const { changes } = await send('GET', `/draw-changes?after=${revision}`);
    expect(new Set(changes.map(({ corrected }) => corrected))).toEqual(new Set([false]));
  } finally {
    await router.close();
    rmSync(DATA_DIR, { recursive: true });
  }
});
