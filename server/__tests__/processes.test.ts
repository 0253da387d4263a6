import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { callers, completed, ENV, onEachDatabase } from '../../testing/backend';
import { GAMES, itemOf, many } from '../../testing/samples';
import { SAMPLE_GAMES } from '../demo/sampleDraws';

let folder;
let children;
beforeEach(() => ([folder, children] = [mkdtempSync(join(tmpdir(), 'lottery-')), []]));
afterEach(() => {
  children.forEach((child) => child.kill('SIGKILL'));
  rmSync(folder, { recursive: true });
});

const envOf = (more) => ({
  PATH: process.env.PATH,
  ...ENV,
  DATA_DIR: folder,
  PORT: '0',
  LOG_LEVEL: 'info',
  ...more,
});

async function serve(DATABASE_URL = '', more = {}) {
  const child = spawn(process.execPath, ['server/bin.mjs', 'serve'], {
    env: envOf({ DATABASE_URL, ...more }),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  children.push(child);
  const [origin] = /http:[\d/.:]+/.exec(await once(child.stdout, 'data'));
  child.stdout.resume();
  const api = callers(async (method, path, body, headers) => {
    const response = await fetch(origin + path, {
      method,
      body: JSON.stringify(body),
      headers: { 'content-type': 'application/json', ...headers },
    });
    return { status: response.status, body: await response.json() };
  });
  return { ...api, child, origin };
}

function command(args, env) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['server/bin.mjs', ...args],
      { env: envOf(env) },
      (error, out, err) => resolve([error?.code ?? 0, (out + err).trim()])
    );
  });
}

test('serve stops at a missing secret, and names it', async () => {
  expect(await command(['serve'], { OPERATOR_SECRET: '' })).toEqual([
    1,
    'OPERATOR_SECRET is missing',
  ]);
});

test('publish reads files as Windows saves them, and names what is at fault', async () => {
  const { origin, send } = await serve();
  const publish = (bytes) => {
    writeFileSync(join(folder, 'content.json'), bytes);
    return command(['publish', join(folder, 'content.json')], { BACKEND_URL: origin });
  };
  const text = JSON.stringify({ games: SAMPLE_GAMES }, null, 2).replaceAll('\n', '\r\n');
  for (const encoding of ['utf8', 'utf16le']) {
    expect(await publish(Buffer.from(`\ufeff${text}`, encoding))).toEqual([
      0,
      'Published 5 games, 0 draws and 0 news items.',
    ]);
    expect((await send('GET', '/games')).body).toEqual(SAMPLE_GAMES);
  }
  expect(await publish(Buffer.from(text, 'latin1'))).toEqual([
    1,
    expect.stringMatching(/line \d+: the text is not UTF-8/),
  ]);
  expect(await publish('{\n"games": [],\n}')).toEqual([
    1,
    expect.stringContaining('line 3: not valid JSON'),
  ]);
  expect(await publish(JSON.stringify({ games: [{ ...GAMES.keno, stakes: [] }] }))).toEqual([
    1,
    expect.stringContaining('games[0] (keno): stakes'),
  ]);
});

test('baskets of a million panels or faults are refused under a 256 MB heap', async () => {
  const api = await serve('', { NODE_OPTIONS: '--max-old-space-size=256' });
  const withPanels = (panels) => itemOf({ ...itemOf().slip, panels });
  const faulty = { numbers: many(100, () => ''), extraNumbers: many(100, () => 1e99) };
  const refusals = [
    await api.create([withPanels(many(1_390_000, () => ({})))]),
    await api.create(many(39, () => withPanels(many(100, () => faulty)))),
    await api.create(many(1000, () => withPanels(many(100, () => ({}))))),
  ];
  expect(refusals.map(({ status, body }) => [status, body.message.split(':')[0]])).toEqual([
    [400, 'body.items.0.slip.panels'],
    [400, 'body.items.0.slip.panels.0.index'],
    [400, 'body.items.0.slip.panels.0.index'],
  ]);
});

test("the manual's example files are published as they stand", async () => {
  const { origin, send } = await serve();
  const publish = (name, ...options) =>
    command(['publish', `docs/examples/${name}.json`, ...options], { BACKEND_URL: origin });
  const id = 'lotto-2026-09-05';
  const draw = async () => (await send('GET', '/draws?gameId=lotto&to=2026-09-05')).body[0];
  for (const name of ['offer', 'jackpot', 'numbers', 'payouts', 'correction', 'news'])
    expect(await publish(name)).toEqual([0, expect.stringMatching(/^Published /)]);
  expect(await draw()).toMatchObject({ id, status: 'payoutsFinal', superNumber: 9 });

  expect(await publish('numbers', '--dry-run')).toEqual([
    1,
    expect.stringContaining(`draws[0] (${id}): superNumber: Stored 9, new 4.`),
  ]);
  expect(await publish('numbers', '--dry-run', '--correct', id)).toEqual([
    0,
    `correction ${id}: superNumber: 9 → 4\nThis was a dry run. Nothing was published.`,
  ]);
  expect((await draw()).superNumber).toBe(9);
  await publish('numbers', `--correct=${id}`);
  expect(await draw()).toMatchObject({ status: 'payoutsFinal', superNumber: 4 });
});

onEachDatabase((newUrl) => {
  test('after SIGKILL under load, everything that was acknowledged is there; SIGTERM ends it cleanly', async () => {
    const url = await newUrl();
    const first = await serve(url);
    await first.publish({ games: SAMPLE_GAMES });
    const acknowledged = new Map();
    const load = async () => {
      for (let round = 0; round < 100; round += 1) {
        const { id, url: link } = (await first.create()).body;
        acknowledged.set(id, { status: expect.any(String) });
        const outcome = completed((await first.redeem(link)).body.items);
        await first.payment(id);
        if ((await first.outcome(id, outcome)).status === 200) acknowledged.set(id, outcome);
        if (acknowledged.size > 60) first.child.kill('SIGKILL');
      }
    };
    expect((await Promise.allSettled(many(8, load))).map(({ status }) => status)).toEqual(
      many(8, () => 'rejected')
    );
    const second = await serve(url);
    expect([...acknowledged.values()].filter(({ orders }) => orders).length).toBeGreaterThan(40);
    for (const [id, state] of acknowledged)
      expect((await second.send('GET', `/handovers/${id}`)).body).toMatchObject(state);
    second.child.kill('SIGTERM');
    expect(await once(second.child, 'exit')).toEqual([0, null]);
  });

  test('two instances share content and steps, and every race has one winner', async () => {
    const url = await newUrl();
    const a = await serve(url);
    const b = await serve(url);
    expect((await b.send('GET', '/games')).body).toEqual([]);
    await a.publish({ games: SAMPLE_GAMES });
    for (let tries = 0; tries < 50 && (await b.send('GET', '/games')).body.length === 0; tries += 1)
      await sleep(100);
    expect((await b.send('GET', '/games')).body).toEqual(SAMPLE_GAMES);

    for (let round = 0; round < 15; round += 1) {
      const items = many(3, () => itemOf());
      const created = await Promise.all([a, b].map((api) => api.create(items, `key ${round}`)));
      expect(created[0].body).toEqual(created[1].body);
      const { id } = (await b.redeem(created[0].body.url)).body;
      const [cancel, payment] = await Promise.all([a.cancel(id), b.payment(id)]);
      expect([
        ['cancelled', 409],
        ['paying', 200],
      ]).toContainEqual([cancel.body.status, payment.status]);

      const shared = many(3, () => itemOf());
      const rivals = [await a.opened(shared), await b.opened([...shared].reverse())];
      const payments = await Promise.all([b.payment(rivals[0].id), a.payment(rivals[1].id)]);
      expect(payments.map(({ status }) => status).sort()).toEqual([200, 409]);
      const winner = rivals[payments[0].status === 200 ? 0 : 1];
      const outcomes = await Promise.all([
        a.outcome(winner.id, completed(winner.items)),
        b.outcome(winner.id, { status: 'cancelled' }),
      ]);
      expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 409]);
    }
  });
});
