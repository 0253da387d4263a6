// What the backend does when its clock, its disk or its database goes wrong.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { DAY_MS } from '../../domain/common/dates';
import { completed, onEachDatabase, onPostgres, testBackend } from '../../testing/backend';
import { itemOf, many, NOW } from '../../testing/samples';
import { connectDatabase } from '../database/connect';

let api;
afterEach(async () => {
  await api?.close();
  api = undefined;
});

async function completedHandover() {
  const { id, items } = await api.opened();
  await api.payment(id);
  await api.outcome(id, completed(items));
  return id;
}

/** Passes bytes on until it is silenced, and then neither answers nor closes. */
async function relayTo(url) {
  const sockets = [];
  const target = new URL(url);
  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(Number(target.port || 5432), target.hostname);
    near.pipe(far).pipe(near);
    sockets.push(...[near, far].map((socket) => socket.on('error', () => undefined)));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return {
    url: Object.assign(new URL(url), { host: `127.0.0.1:${relay.address().port}` }).href,
    silence: () => sockets.forEach((socket) => socket.unpipe().pause()),
    close: () => (sockets.forEach((socket) => socket.destroy()), relay.close()),
  };
}

onEachDatabase((newUrl) => {
  test('a clock that jumps either way deletes nothing', async () => {
    api = await testBackend({ url: await newUrl() });
    const ids = [await completedHandover()];
    for (const days of [0, 728, 728.5, 0, -728, 0]) {
      api.now = NOW + days * DAY_MS;
      await api.restart();
      ids.push(await completedHandover());
    }
    expect(await Promise.all(ids.map(api.status))).toEqual(many(7, () => 'completed'));
  });

  test('the health check leaves nothing behind', async () => {
    api = await testBackend({ url: await newUrl() });
    expect((await api.send('GET', '/health')).status).toBe(200);
    expect(await api.db.selectFrom('handovers').select('id').execute()).toEqual([]);
  });
});

test('the health check fails while the disk is full, and passes once there is room', async () => {
  api = await testBackend();
  const health = async () => (await api.send('GET', '/health')).status;
  await sql`pragma max_page_count = 1`.execute(api.db);
  let status;
  do ({ status } = await api.create([itemOf()]));
  while (status === 201);
  expect([status, await health()]).toEqual([500, 503]);
  await sql`pragma max_page_count = 100000`.execute(api.db);
  await sleep(1100);
  expect(await health()).toBe(200);
});

onPostgres((newUrl) => {
  test('a silent connection fails its query, frees its locks, is replaced, and lets go at the end', async () => {
    const relay = await relayTo(await newUrl());
    const db = await connectDatabase({ url: relay.url, deadlineMs: 1000 });
    const write = (on) => on.updateTable('running_time').set({ seen_at: 1 }).executeTakeFirst();
    const cutOff = db.transaction().execute(async (trx) => {
      await write(trx);
      relay.silence();
      await write(trx);
    });
    await expect(cutOff).rejects.toThrow();
    expect(await write(db)).toMatchObject({ numUpdatedRows: 1n });
    relay.silence();
    await expect(write(db)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
    await expect(sql`select pg_sleep(30)`.execute(db)).rejects.toThrow(/timeout|silent/);
    await write(db);
    relay.silence();
    await db.destroy();
    relay.close();
  });
});
