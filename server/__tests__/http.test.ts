import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import winCases from '../../domain/__tests__/cases/wins.json';
import { describeApi } from '../../scripts/describeApi';
import { completed, ENV, onEachDatabase, testBackend } from '../../testing/backend';
import { annualSlip, GAMES, itemOf } from '../../testing/samples';
import { readSettings, settingsSchema } from '../settings';

let api;
afterEach(() => api?.close().then(() => (api = undefined)));

test('docs/openapi.json is current (`npm run openapi` writes it)', async () => {
  expect(JSON.parse(readFileSync('docs/openapi.json', 'utf8'))).toEqual(await describeApi());
});

test.each([
  [{ OPERATOR_SECRET: '' }, 'OPERATOR_SECRET is missing'],
  [{ BACKOFFICE_SECRET: 'short' }, 'BACKOFFICE_SECRET must have 32'],
  [{ BACKOFFICE_SECRET: ENV.OPERATOR_SECRET }, 'BACKOFFICE_SECRET must differ'],
  [{ OPERATOR_SITE_URL: 'http://127.0.0.1.example' }, 'OPERATOR_SITE_URL must be an https'],
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list'],
])('the setting %j is refused by name', (change, message) => {
  expect(() => readSettings(settingsSchema, { ...ENV, ...change })).toThrow(message);
});

test("each secret opens only its own calls, and production has none of the demo's", async () => {
  api = await testBackend();
  const statusOf = async (path, secret) =>
    (await api.send('POST', path, {}, { authorization: `Bearer ${secret}` })).status;
  for (const step of ['redeem', 'x/payment', 'x/outcome'])
    expect(await statusOf(`/operator/handovers/${step}`, ENV.BACKOFFICE_SECRET)).toBe(401);
  for (const path of ['/operator/handovers/x', '/operator/handovers?overdue=true'])
    expect((await api.send('GET', path)).status).toBe(401);
  expect(await statusOf('/backoffice/content', ENV.OPERATOR_SECRET)).toBe(401);
  expect(await statusOf('/demo/switches', '')).toBe(404);
  expect((await api.send('GET', '/website/account')).body).toEqual({
    code: 'notFound',
    message: 'No such call',
  });
});

test('security headers, a clear 413, and a cancel with any kind of empty body', async () => {
  api = await testBackend();
  for (const path of ['/health', '/games', '/draws', '/draws?gameId=none', '/none']) {
    expect((await api.send('GET', path)).headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.any(String),
    });
  }
  expect(await api.publish({ news: ['x'.repeat(4 * 2 ** 20)] })).toMatchObject({
    status: 413,
    body: { code: 'tooLarge', message: expect.stringContaining('4194304') },
  });
  const { id } = (await api.create()).body;
  expect(
    (await api.send('POST', `/handovers/${id}/cancel`, '', { 'content-type': 'application/json' }))
      .body.status
  ).toBe('cancelled');
});

test('the health check fails with the database', async () => {
  api = await testBackend();
  await api.db.destroy();
  expect((await api.send('GET', '/health')).status).toBe(503);
});

test.each([
  ['counts real clients behind a configured proxy', '127.0.0.1', [400, 429, 400]],
  ['ignores a forwarded address from anyone else', '', [400, 429, 429]],
])('the rate limit %s', async (_, TRUST_PROXY, expected) => {
  api = await testBackend({ env: { RATE_LIMIT_PER_MIN: '1', TRUST_PROXY } });
  for (const path of ['/handovers', '/receipt-checks']) {
    const statuses = [];
    for (const client of ['192.0.2.1', '192.0.2.1', '192.0.2.2'])
      statuses.push((await api.send('POST', path, {}, { 'x-forwarded-for': client })).status);
    expect(statuses).toEqual(expected);
  }
});

test('logs are JSON without ids, tokens, secrets or order numbers', async () => {
  const lines = [];
  api = await testBackend({
    env: { LOG_LEVEL: 'debug' },
    logStream: { write: (line) => lines.push(line) },
  });
  const { id, url } = (await api.create()).body;
  const outcome = completed((await api.redeem(url)).body.items);
  await api.payment(id);
  await api.outcome(id, outcome);
  const { orderNumber, itemId } = outcome.orders[0];
  await api.send('POST', '/receipt-checks', { orderNumber, source: 'scan' });
  await api.send('GET', `/handovers/${id}/nothing`);
  await api.db.schema.dropTable('handovers').execute();
  expect((await api.send('GET', `/handovers/${id}`)).status).toBe(500);
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ route: '/operator/handovers/:id/outcome', status: 200 })
  );
  for (const secret of [id, url.split('=')[1], orderNumber, itemId, ENV.OPERATOR_SECRET])
    expect(lines.join()).not.toContain(secret);
});

function pathsIn(value, path = []) {
  const inner =
    value && typeof value === 'object'
      ? Object.entries(value).flatMap(([key, child]) => pathsIn(child, [...path, key]))
      : [];
  return [path, ...inner];
}

function withValue(body, [key, ...rest], value) {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(body) ? [...body] : { ...body }, {
    [key]: withValue(body[key], rest, value),
  });
}

onEachDatabase((newUrl) => {
  test('no body, id or query causes a 5xx', async () => {
    api = await testBackend({ url: await newUrl() });
    const basket = await api.opened();
    await api.payment(basket.id);
    const odd = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.string({ unit: 'binary' }),
      fc.constantFrom(
        '\u0000',
        'constructor',
        '__proto__',
        -1,
        0,
        1e15,
        1e308,
        [],
        {},
        null,
        '9999-12-31',
        '0000-01-01',
        'lotto'
      )
    );
    const calls = [
      [
        { items: [itemOf(), itemOf(annualSlip(2, '2027-01-16'), { firstDrawDate: '2027-01-16' })] },
        (body) => api.create(body?.items),
      ],
      [
        { returnUrl: 'app://handover', language: 'de' },
        (body) => api.create(undefined, undefined, body),
      ],
      [
        { orderNumber: '1234', source: 'scan' },
        (body) => api.send('POST', '/receipt-checks', body),
      ],
      [{ token: 'x' }, (body) => api.operator('POST', '/redeem', body)],
      [{ attempt: 'x' }, (body) => api.operator('POST', `/${basket.id}/payment`, body)],
      [completed(basket.items, { message: 'x' }), (body) => api.outcome(basket.id, body)],
      [
        {
          games: [GAMES.annuityYear, { ...GAMES.lotto, systems: GAMES.lotto.systems.slice(0, 1) }],
        },
        api.publish,
      ],
      [{ draws: [winCases.draws[1], winCases.draws[4]] }, api.publish],
      [
        'x',
        (id) =>
          api.send('GET', `/handovers/${new URLSearchParams({ '': id }).toString().slice(1)}`),
      ],
      ['x', (id) => api.send('GET', `/handovers/%${String(id).length}`)],
      [
        { gameId: 'lotto', from: '2027-01-01' },
        (query) =>
          api.send(
            'GET',
            `/draws?${new URLSearchParams({ gameId: String(query?.gameId), from: String(query?.from) })}`
          ),
      ],
    ];
    for (const [sound, call] of calls) {
      const property = fc.asyncProperty(
        fc.constantFrom(...pathsIn(sound)),
        odd,
        async (path, value) => {
          const body = withValue(sound, path, value);
          // The test client sends objects and text only.
          const { status } = await call(typeof body === 'object' ? (body ?? '') : String(body));
          // Nobody answers order look-ups here, which is the one honest 502.
          expect(status === 502 ? 200 : status).toBeLessThan(500);
        }
      );
      await fc.assert(property, { seed: 8, numRuns: 150 });
    }
  });
});
