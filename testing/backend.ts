// The real backend in process, with a clock to set and the website's side of the conversation.
import { randomInt, randomUUID } from 'node:crypto';

import { Client } from 'pg';

import { buildBackend } from '../server/backend';
import { connectDatabase } from '../server/database/connect';
import { SAMPLE_GAMES } from '../server/demo/sampleDraws';
import { readSettings, settingsSchema } from '../server/settings';
import { itemOf, NOW } from './samples';

export const ENV = {
  OPERATOR_SITE_URL: 'https://lotto.example',
  OPERATOR_API_URL: 'http://127.0.0.1:9',
  OPERATOR_SECRET: 'o'.repeat(32),
  BACKOFFICE_SECRET: 'b'.repeat(32),
  RATE_LIMIT_PER_MIN: '1000000',
  LOG_LEVEL: 'silent',
};

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** Runs a suite on SQLite, and on PostgreSQL where TEST_DATABASE_URL names a server. */
export function onEachDatabase(suite) {
  describe('on SQLite', () => suite(async () => undefined));
  onPostgres(suite);
}

async function runSql(url, statement) {
  const client = new Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const uniqueName = () => `test_${randomUUID().replaceAll('-', '')}`;

/** A database per suite: the migrator reads every schema, and fails if one is dropped meanwhile. */
export function onPostgres(suite) {
  (POSTGRES_URL ? describe : describe.skip)('on PostgreSQL', () => {
    const database = uniqueName();
    beforeAll(() => runSql(POSTGRES_URL, `create database ${database}`));
    afterAll(() => runSql(POSTGRES_URL, `drop database ${database} with (force)`));
    suite(async () => {
      const url = new URL(POSTGRES_URL);
      url.pathname = database;
      const schema = uniqueName();
      await runSql(url.href, `create schema ${schema}`);
      return `${url.href}?options=-c%20search_path%3D${schema}`;
    });
  });
}

/** The calls of the three parties, over any `send(method, url, body, headers)`. */
export function callers(send) {
  const bearer = (secret) => ({ authorization: `Bearer ${secret}` });
  const operator = (method, path, body) =>
    send(method, `/operator/handovers${path}`, body, bearer(ENV.OPERATOR_SECRET));
  const calls = {
    send,
    operator,
    publish: (content) =>
      send('POST', '/backoffice/content', content, bearer(ENV.BACKOFFICE_SECRET)),
    create: (items = [itemOf()], key = randomUUID(), more = {}) =>
      send(
        'POST',
        '/handovers',
        { items, returnUrl: 'app://handover', language: 'de', ...more },
        { 'idempotency-key': key }
      ),
    status: async (id) => (await send('GET', `/handovers/${id}`)).body.status,
    cancel: (id) => send('POST', `/handovers/${id}/cancel`),
    redeem: (url) => operator('POST', '/redeem', { token: new URL(url).searchParams.get('token') }),
    payment: (id, attempt = 'first') => operator('POST', `/${id}/payment`, { attempt }),
    outcome: (id, outcome) => operator('POST', `/${id}/outcome`, outcome),
    /** A handover that the website has redeemed. */
    opened: async (items) => (await calls.redeem((await calls.create(items)).body.url)).body,
  };
  return calls;
}

export function completed(items, more = {}) {
  const orders = items.map(({ id, firstDrawDate }) => ({
    itemId: id,
    orderNumber: String(randomInt(1e11, 1e12)),
    firstDrawDate,
  }));
  return { status: 'completed', orders, ...more };
}

export async function testBackend({
  url,
  file = ':memory:',
  env = {},
  games = SAMPLE_GAMES,
  wrap = (db) => db,
  ...options
} = {}) {
  const db = await connectDatabase({ url, file });
  const settings = readSettings(settingsSchema, { ...ENV, ...env });
  const build = () =>
    buildBackend({ db: wrap(db), settings, clock: () => backend.now, ...options });
  const backend = {
    db,
    now: NOW,
    ...callers(async (method, path, payload, headers) => {
      const answer = await backend.router.inject({ method, url: path, payload, headers });
      const isJson = answer.body !== '' && !answer.headers['content-encoding'];
      return {
        status: answer.statusCode,
        headers: answer.headers,
        raw: answer.rawPayload,
        body: isJson ? answer.json() : undefined,
      };
    }),
    async restart() {
      await backend.router.close();
      backend.router = await build();
    },
    async close() {
      await backend.router.close();
      await db.destroy();
    },
  };
  backend.router = await build();
  if (games) await backend.publish({ games });
  return backend;
}

/** An axios adapter that reaches the backend without a socket. */
export function adapterTo(backend) {
  return async ({ method, url, data, headers }) => {
    const answer = await backend.send(method.toUpperCase(), url, data, headers.toJSON());
    return { status: answer.status, data: answer.body, headers: answer.headers };
  };
}
