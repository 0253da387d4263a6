// Phones update late, so every answer has to fit the description that was released.
import * as z from 'zod';

import winCases from '../../domain/__tests__/cases/wins.json';
import { DAY_MS } from '../../domain/common/dates';
import { completed, onEachDatabase } from '../../testing/backend';
import { example } from '../../testing/draws';
import { backendWithOrders } from '../../testing/operator';
import { annualSlip, GAMES, itemOf, slipOf } from '../../testing/samples';
import released from './fixtures/openapi-1.0.0.json';

/** Released clients pass over fields that they do not know. */
function readerOf(schema) {
  const open = JSON.stringify(schema, (key, value) =>
    key === 'additionalProperties' && value === false ? undefined : value
  );
  return z.fromJSONSchema(JSON.parse(open));
}

onEachDatabase((newUrl) => {
  test('every feed and answer fits the description of 1.0.0', async () => {
    const answers = [];
    const before = (router) =>
      void router.addHook('onSend', async ({ method, routeOptions }, { statusCode }, body) => {
        const path = routeOptions.url.replace(':id', '{id}');
        answers.push({ method: method.toLowerCase(), path, status: statusCode, body });
      });
    const api = await backendWithOrders({ url: await newUrl(), before });
    // Feeds write their answers past the hooks.
    const feed = async (url) => {
      const { status, raw } = await api.send('GET', url);
      answers.push({ method: 'get', path: url.split('?')[0], status, body: String(raw) });
    };

    await api.publish({ draws: winCases.draws });
    for (const name of ['jackpot', 'numbers', 'payouts', 'correction', 'news'])
      await api.publish(example(name));
    await api.publish({ draws: [{ id: 'lotto-2027-01-09', drawAt: '10.1.2027 12:00' }] });
    await api.publish({ draws: [{ id: 'lotto-2027-01-07' }] });
    for (const url of ['/games', '/site', '/news', '/draws?gameId=bingo']) await feed(url);
    for (const id of Object.keys(GAMES)) await feed(`/draws?gameId=${id}&from=1944-11-17`);
    await feed('/draws?gameId=keno&from=2023-11-01&to=2023-12-01');
    await api.send('GET', '/health');

    const corrected = { slip: slipOf({ drawDays: ['sat'] }), firstDrawDate: '2026-09-05' };
    const extraPrizes = [{ date: '2026-09-05', description: 'Auto', amountCents: 0 }];
    for (const order of [...winCases.orders, { ...corrected, extraPrizes }, null, {}])
      await api.check(order);

    const basket = await api.opened([itemOf(), itemOf(annualSlip())]);
    await api.payment(basket.id);
    await api.operator('GET', `/${basket.id}`);
    api.now += DAY_MS;
    await api.operator('GET', '?overdue=true');
    await api.outcome(basket.id, completed(basket.items, { message: 'Danke' }));
    await api.outcome(basket.id, { status: 'cancelled' });
    await api.status(basket.id);
    await api.status('unknown');
    await api.create([itemOf(slipOf({ weeks: 9 }))]);
    await api.cancel((await api.create()).body.id);
    const dearer = await api.opened();
    await api.publish({ games: [{ ...GAMES.lotto, panelPrice: 130 }] });
    await api.payment(dearer.id);
    await api.status(dearer.id);
    await api.close();

    const readers = new Map();
    const misfits = answers.flatMap(({ method, path, status, body }) => {
      const { responses } = released.paths[path][method];
      const described = responses[status] ?? responses[`${String(status)[0]}XX`];
      if (!described) return `${method} ${path}: ${status} is not described`;
      const { schema } = described.content['application/json'];
      if (!readers.has(schema)) readers.set(schema, readerOf(schema));
      const { error } = readers.get(schema).safeParse(JSON.parse(body));
      return error ? `${method} ${path} ${status}: ${z.prettifyError(error)}` : [];
    });
    expect(misfits).toEqual([]);
    const succeeded = answers.filter(({ status }) => status < 300);
    expect(new Set(succeeded.map(({ method, path }) => `${method} ${path}`))).toEqual(
      new Set(
        Object.entries(released.paths).flatMap(([path, calls]) =>
          Object.keys(calls).map((method) => `${method} ${path}`)
        )
      )
    );
  });
});

test('that description does refuse a broken answer', () => {
  const { schema } = released.paths['/draws'].get.responses[200].content['application/json'];
  const fits = (change) =>
    readerOf(schema).safeParse([{ ...winCases.draws[0], ...change }]).success;
  const changes = [
    { added: 1 },
    { status: 'void' },
    { drawAt: '2026-10-03 19:25' },
    { payouts: [{}] },
  ];
  expect(changes.map(fits)).toEqual([true, false, false, false]);
});
