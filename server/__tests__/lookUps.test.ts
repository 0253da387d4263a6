// The receipt check against an operator that is slow, broken or being guessed at.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { ENV, testBackend } from '../../testing/backend';
import { many } from '../../testing/samples';

const SLIP = { drawDays: ['sat'], weeks: 1, addOns: [], slipNumber: '0012340' };
const ORDER = {
  slip: { ...SLIP, gameId: 'lotto', panels: [{ numbers: [1, 2, 3, 4, 5, 6] }] },
  firstDrawDate: '2027-01-09',
};
const withSlip = (change) => ({ ...ORDER, slip: { ...ORDER.slip, ...change } });
const json = (body) => (response) => response.end(JSON.stringify(body));
const unknown = (response) => response.writeHead(404).end('{"error":"unknown"}');

let [api, operator, respond, asked, log] = [];

async function start(env = {}) {
  [asked, log] = [[], []];
  operator = createServer((request, response) => {
    asked.push(response);
    respond(response, request.url);
  });
  await once(operator.listen(0, '127.0.0.1'), 'listening');
  const OPERATOR_API_URL = `http://127.0.0.1:${operator.address().port}`;
  api = await testBackend({
    env: { OPERATOR_API_URL, LOG_LEVEL: 'warn', TRUST_PROXY: '127.0.0.1', ...env },
    logStream: { write: (line) => log.push(JSON.parse(line)) },
  });
}

afterEach(async () => {
  operator.closeAllConnections();
  operator.close();
  await api.close();
});

const check = (number = 0, client = '192.0.2.1') =>
  api.send(
    'POST',
    '/receipt-checks',
    { orderNumber: String(77_000_000 + number), source: 'scan' },
    { 'x-forwarded-for': client }
  );

async function until(holds) {
  while (!holds()) await sleep(10);
}

test('of 2,000 checks, 64 are looked up at once, 64 wait and the rest are told to come back', async () => {
  await start({ OPERATOR_TIMEOUT_MS: '60000' });
  respond = () => undefined;
  const answers = [];
  const all = many(2000, async (n) => answers.push(await check(n < 100 ? 0 : n)));
  await until(() => answers.length === 2000 - 99 - 128 && asked.length >= 64);
  expect(asked).toHaveLength(64);
  expect(answers[0]).toMatchObject({
    status: 503,
    body: { code: 'busy' },
    headers: { 'retry-after': '5' },
  });
  respond = json(ORDER);
  [...asked].forEach(respond);
  await Promise.all(all);
  expect(asked).toHaveLength(128);
  expect(answers.filter(({ body }) => body.status === 'pending')).toHaveLength(99 + 128);
});

test('a look-up lasts as long as one of its callers waits, and no longer', async () => {
  await start({ OPERATOR_TIMEOUT_MS: '60000' });
  respond = () => undefined;
  const origin = await api.router.listen({ port: 0, host: '127.0.0.1' });
  const call = (signal) =>
    fetch(`${origin}/receipt-checks`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ orderNumber: '77000000', source: 'scan' }),
      signal,
    }).catch(() => undefined);
  const callers = many(2, () => new AbortController());
  callers.forEach(({ signal }) => call(signal));
  await until(() => asked.length > 0);
  await sleep(200);
  callers[0].abort();
  await sleep(200);
  expect(asked.map((response) => response.closed)).toEqual([false]);
  callers[1].abort();
  await once(asked[0], 'close');
  respond = json(ORDER);
  expect((await call()).status).toBe(200);
  api.router.server.closeAllConnections();
});

test('every failure is a 502 whose cause is logged, without the number or the secret', async () => {
  await start({ OPERATOR_TIMEOUT_MS: '1500' });
  const endless = (response) => {
    const more = () => response.write(' '.repeat(65_536));
    response.on('drain', more);
    more();
  };
  const failures = [
    [() => undefined, { cause: 'timeout' }],
    [(r) => r.destroy(), { cause: 'unreachable', code: 'ECONNRESET' }],
    [(r) => r.writeHead(401).end(), { cause: 'secretRefused', status: 401 }],
    [(r) => r.writeHead(302, { location: '/' }).end(), { cause: 'unexpectedStatus', status: 302 }],
    [(r, url) => r.writeHead(404).end(`<h1>${url}</h1>`), { cause: 'foreignNotFound' }],
    [(r, url) => r.end(url), { cause: 'notJson' }],
    [endless, { cause: 'tooLarge' }],
    [json(withSlip({ weeks: '77000000' })), { cause: 'invalidOrder', field: 'slip.weeks' }],
    [json(withSlip({ gameId: '77000000' })), { cause: 'notEvaluable', field: 'slip.gameId' }],
    [json(withSlip({ panels: undefined })), { cause: 'notEvaluable', field: 'slip.panels' }],
  ];
  for (const [behaviour] of failures) {
    respond = behaviour;
    expect(await check()).toMatchObject({ status: 502, body: { code: 'operatorFailed' } });
  }
  expect(log.filter(({ cause }) => cause)).toMatchObject(failures.map(([, logged]) => logged));
  expect(JSON.stringify(log)).not.toMatch(new RegExp(`77000000|${ENV.OPERATOR_SECRET}`));
});

test('a look-up outlives a kept connection that the operator closes as it is used', async () => {
  await start();
  const used = new Set();
  respond = (response) => {
    if (used.has(response.socket)) return response.destroy();
    used.add(response.socket);
    json(ORDER)(response);
  };
  for (const number of [1, 2, 3]) {
    expect((await check(number)).status).toBe(200);
    await sleep(20);
  }
  expect(asked).toHaveLength(5);
});

test('a kept connection that breaks in mid-answer fails that look-up alone', async () => {
  await start();
  respond = json(ORDER);
  await check(1);
  await sleep(20);
  respond = (response) => {
    response.write('{');
    setTimeout(() => response.socket.resetAndDestroy(), 20);
  };
  expect((await check(2)).status).toBe(502);
  await sleep(50);
  expect(asked).toHaveLength(2);
});

test('the website may leave out what only the app needs', async () => {
  await start();
  const filled = { index: 0, extraNumbers: [], quickTip: false };
  respond = json(ORDER);
  expect((await check()).body.detail.slip.panels).toEqual([
    { ...filled, numbers: [1, 2, 3, 4, 5, 6] },
  ]);
  respond = json({ ...ORDER, slip: { ...SLIP, gameId: 'annuityYear', annual: { share: 5 } } });
  expect((await check()).body.detail.slip.panels).toEqual([{ ...filled, numbers: [] }]);
});

test('a client gets a twentieth of its limit for unknown numbers, by /64 and in a burst too', async () => {
  await start({ RATE_LIMIT_PER_MIN: '100' });
  respond = (response, url) => (url.endsWith('77000000') ? json(ORDER) : unknown)(response);
  const statuses = async (checks) => (await Promise.all(checks)).map(({ status }) => status).sort();
  expect(await statuses(many(20, () => check(0, '2001:db8::1')))).toEqual(many(20, () => 200));
  expect(await statuses(many(8, (n) => check(n + 1, `2001:db8::${n}:1`)))).toEqual(
    many(8, (n) => (n < 5 ? 200 : 429))
  );
  asked = [];
  const { status, headers } = await check(0, '2001:db8:0:0:ffff::');
  expect([status, asked]).toEqual([429, []]);
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  expect((await check(1, '2001:db8:0:1::1')).body.status).toBe('notFound');
});

test('the general limit counts IPv6 by /64, and a mapped IPv4 address as itself', async () => {
  await start({ RATE_LIMIT_PER_MIN: '1' });
  const statuses = [];
  for (const client of [
    '2001:db8::1',
    '2001:db8::2',
    '::ffff:c000:201',
    '::ffff:192.0.2.2',
    '192.0.2.1',
  ])
    statuses.push((await api.send('POST', '/handovers', {}, { 'x-forwarded-for': client })).status);
  expect(statuses).toEqual([400, 429, 400, 400, 429]);
});
