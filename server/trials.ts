// Two commands for those who connect a website: follow a test handover, and check an order look-up.
import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { HandoverCreated, HandoverItem, HandoverState } from '../domain/basket/handover';
import { errorBodySchema } from '../domain/common/errorBody';
import type { Game } from '../domain/games/game';
import { hasGrid } from '../domain/games/grids';
import { orderNumberSchema } from '../domain/orders/orderNumber';
import { fieldAtFault } from '../domain/orders/wins';
import { priceSlip } from '../domain/slips/cost';
import { newDraft, withQuickTips } from '../domain/slips/draft';
import { FINAL } from './handover/ledger';
import { HttpError } from './http/httpError';
import { lookUpOrder, operatorFailure } from './receipts/operator';
import { orderTrialSettingsSchema, readSettings, trialSettingsSchema } from './settings';

const TIMEOUT_MS = 10_000;
const ASK_EVERY_MS = 1000;

type Env = Record<string, string | undefined>;

async function askBackend<T>(
  settings: { BACKEND_URL?: string; PORT: number },
  path: string,
  body?: object
): Promise<T> {
  const origin = settings.BACKEND_URL ?? `http://127.0.0.1:${settings.PORT}`;
  const response = await fetch(origin + path, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', 'idempotency-key': randomUUID() },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch((error: unknown) => {
    throw new Error(`No answer from ${origin}. Check BACKEND_URL.`, { cause: error });
  });
  const answer: unknown = await response.json().catch(() => null);
  if (response.ok && answer) return answer as T;
  const reason = errorBodySchema.safeParse(answer).data?.message ?? 'Check BACKEND_URL.';
  throw new Error(`${origin} answered ${response.status}. ${reason}`);
}

function quickTipItem(game: Game): HandoverItem {
  const draft = newDraft(game, [], 0, randomBytes);
  const play = hasGrid(game.kind) ? withQuickTips(draft, game, 1, randomBytes) : draft;
  const at = new Date().toISOString();
  const costCents = priceSlip(play, game).totalCents;
  return {
    id: randomUUID(),
    slip: { ...play, id: randomUUID(), costCents, createdAt: at, updatedAt: at },
  };
}

/** Prints the URL, then each status until the last. */
export async function tryHandover(env: Env): Promise<void> {
  const settings = readSettings(trialSettingsSchema, env);
  const games = await askBackend<Game[]>(settings, '/games');
  if (games.length === 0) throw new Error('The backend offers no game. Publish the offer first.');
  const { id, url } = await askBackend<HandoverCreated>(settings, '/handovers', {
    items: games.map(quickTipItem),
    returnUrl: settings.RETURN_URLS[0],
    language: 'de',
  });
  console.log(
    `Open this link. The basket is real, so paying on a live website costs money.\n${url}`
  );
  let shown = '';
  for (;;) {
    const state = await askBackend<HandoverState>(settings, `/handovers/${id}`);
    if (state.status !== shown) console.log(JSON.stringify(state));
    if (FINAL.includes(state.status)) return;
    shown = state.status;
    await sleep(ASK_EVERY_MS);
  }
}

/** Asks the website as the backend would, and throws with the cause and the field at fault. */
export async function tryOrder(env: Env, typed: string): Promise<void> {
  const settings = readSettings(orderTrialSettingsSchema, env);
  const { data: orderNumber, error } = orderNumberSchema.safeParse(typed);
  if (error) throw new Error(error.issues[0].message);
  try {
    const order = await lookUpOrder(
      settings,
      orderNumber,
      AbortSignal.timeout(settings.OPERATOR_TIMEOUT_MS)
    );
    if (!order) throw new Error('The website does not know this order. The app would say so.');
    const field = fieldAtFault(order, await askBackend<Game[]>(settings, '/games'));
    if (field) throw operatorFailure('notEvaluable', { field });
    console.log(
      `The order can be evaluated. The backend reads it as\n${JSON.stringify(order, null, 2)}`
    );
  } catch (failure) {
    if (!(failure instanceof HttpError)) throw failure;
    const details = Object.entries(failure.logged ?? {}).filter(([, value]) => value);
    const lines = details.map(([name, value]) => `${name}: ${value}`);
    throw new Error([failure.message, ...lines].join('\n'), { cause: failure });
  }
}
