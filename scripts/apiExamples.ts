// An example of every call, recorded from a conversation with the real backend.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { HandoverCreated } from '../domain/basket/handover';
import { MINUTE_MS } from '../domain/common/dates';
import type { Game } from '../domain/games/game';
import { buildBackend } from '../server/backend';
import { scheduledDraw } from '../server/content/schedule';
import { connectDatabase } from '../server/database/connect';
import { SAMPLE_GAMES } from '../server/demo/sampleDraws';
import { randomToken } from '../server/handover/appSteps';
import type { Router } from '../server/http/routing';
import { readSettings, settingsSchema } from '../server/settings';

const AT = '2027-01-06T09:00:00.000Z';
const DATE = '2027-01-09';
const SECRETS = { OPERATOR_SECRET: randomToken(), BACKOFFICE_SECRET: randomToken() };
const GAME: Game = { ...SAMPLE_GAMES[0], addOns: [], addOnTerms: {}, systems: [] };
const TERM = { drawDays: ['sat'], weeks: 1, addOns: [], slipNumber: '0418273' };
const NUMBERS = [3, 11, 19, 27, 35, 43];

export const EXAMPLE_ORDER_NUMBER = '00731948265017';
export const EXAMPLE_ORDERS = {
  lotto: {
    slip: { gameId: 'lotto', panels: [{ numbers: NUMBERS }], ...TERM },
    firstDrawDate: DATE,
    soldAt: AT,
  },
  eurojackpotSystem: {
    slip: {
      gameId: 'jackpot',
      system: '5/3',
      panels: [{ numbers: [7, 20, 31, 35, 38], extraNumbers: [1, 4, 9] }],
      ...TERM,
      drawDays: ['tue', 'fri'],
      weeks: 2,
      addOns: ['game77'],
    },
    firstDrawDate: '2027-01-08',
    soldAt: AT,
  },
  keno: {
    slip: {
      gameId: 'keno',
      panels: [{ numbers: NUMBERS, kenoType: NUMBERS.length, stakeCents: 200 }],
      ...TERM,
    },
    firstDrawDate: DATE,
    soldAt: AT,
  },
  annualTicket: {
    slip: { gameId: 'annuityYear', annual: { share: 5 }, ...TERM },
    firstDrawDate: DATE,
    drawCount: 52,
    soldAt: AT,
  },
};

const CONTENT = {
  games: [GAME],
  draws: [{ ...scheduledDraw(GAME, DATE), jackpotCents: 1_400_000_000 }],
  news: [
    {
      id: 'special-draw',
      title: 'Sonderauslosung',
      body: 'Am Samstag.',
      imageUrl: '',
      validFrom: AT,
      validTo: `${DATE}T19:00:00+01:00`,
      order: 0,
    },
  ],
};

const ITEM = {
  id: '7b0c1f52-3d0e-4c57-9a44-0f6f2f1f8a10',
  slip: {
    id: 'c2a4e9d8-61b7-4f3a-8e25-5d9b7a0c4e31',
    gameId: 'lotto',
    panels: [{ index: 0, numbers: NUMBERS, extraNumbers: [], quickTip: false }],
    ...TERM,
    costCents: GAME.panelPrice + GAME.feeCents,
    createdAt: AT,
    updatedAt: AT,
  },
};

export interface Example {
  method: 'get' | 'post';
  /** As OpenAPI writes it. */
  path: string;
  parameters: Record<string, string>;
  body?: object;
  status: number;
  answer: unknown;
}

/** Gives the examples with fixed stand-ins for the random id and token. */
async function converse(router: Router, wait: (ms: number) => void): Promise<Example[]> {
  const examples: Example[] = [];
  async function call(
    path: string,
    parameters: Example['parameters'] = {},
    body?: object | null
  ): Promise<unknown> {
    const { id, 'idempotency-key': key = '', ...query } = parameters;
    const method = body === undefined ? 'get' : 'post';
    const secret =
      SECRETS[path.startsWith('/backoffice') ? 'BACKOFFICE_SECRET' : 'OPERATOR_SECRET'];
    const reply = await router.inject({
      method,
      url: path.replace('{id}', id),
      query,
      headers: { authorization: `Bearer ${secret}`, 'idempotency-key': key },
      payload: body ?? undefined,
    });
    if (reply.statusCode >= 300) throw new Error(`The example for ${path} failed: ${reply.body}`);
    const answer: unknown = reply.json();
    examples.push({
      method,
      path,
      parameters,
      body: body ?? undefined,
      status: reply.statusCode,
      answer,
    });
    return answer;
  }

  await call('/backoffice/content', {}, CONTENT);
  for (const path of ['/games', '/site', '/news', '/time', '/health']) await call(path);
  await call('/draws', { gameId: 'lotto', from: DATE, to: DATE });
  await call('/draw-changes', { after: String(Date.parse(AT)) });
  const { id, url } = (await call(
    '/handovers',
    { 'idempotency-key': '5e8d2b6a-94c1-4b70-a3f8-1c7e6d0b9f24' },
    { items: [ITEM], returnUrl: 'app://handover', language: 'de' }
  )) as HandoverCreated;
  const token = url.split('token=')[1];
  await call('/operator/handovers/redeem', {}, { token });
  await call('/operator/handovers/{id}/basket', { id });
  await call('/operator/handovers/{id}/payment', { id }, { attempt: 'checkout-81734' });
  await call('/handovers/{id}/cancel', { id }, null);
  await call('/operator/handovers/{id}', { id });
  wait(31 * MINUTE_MS);
  await call('/operator/handovers', { overdue: 'true' });
  const orders = [{ itemId: ITEM.id, orderNumber: EXAMPLE_ORDER_NUMBER, firstDrawDate: DATE }];
  await call('/operator/handovers/{id}/outcome', { id }, { status: 'completed', orders });
  await call('/handovers/{id}', { id });
  await call('/receipt-checks', {}, { orderNumber: EXAMPLE_ORDER_NUMBER, source: 'scan' });
  const text = JSON.stringify(examples).replaceAll(id, 'HANDOVER_ID').replaceAll(token, 'TOKEN');
  return JSON.parse(text) as Example[];
}

/** `before` sees every route of the backend, and `read` the backend once it has answered them. */
export async function recordExamples<T>(
  before: (router: Router) => PromiseLike<unknown>,
  read: (router: Router, examples: Example[]) => T
): Promise<T> {
  const website = createServer((_, response) => response.end(JSON.stringify(EXAMPLE_ORDERS.lotto)));
  await once(website.listen(0, '127.0.0.1'), 'listening');
  const settings = readSettings(settingsSchema, {
    ...SECRETS,
    OPERATOR_SITE_URL: 'https://lotto.example',
    OPERATOR_API_URL: `http://127.0.0.1:${(website.address() as AddressInfo).port}`,
    LOG_LEVEL: 'silent',
  });
  let now = Date.parse(AT);
  const db = await connectDatabase({ file: ':memory:' });
  const router = await buildBackend({ db, settings, clock: () => now, before });
  try {
    return read(router, await converse(router, (ms) => (now += ms)));
  } finally {
    website.close();
    await router.close();
    await db.destroy();
  }
}
