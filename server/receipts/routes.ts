// The receipt check: look the order up at the operator, then evaluate it against published draws.
import { drawIdOf } from '../../domain/draw';
import { findGame } from '../../domain/game';
import { errorBodySchema } from '../../domain/handover';
import {
  receiptAnswerSchema,
  receiptRequestSchema,
  soldOrderSchema,
  type ReceiptAnswer,
  type SoldOrder,
} from '../../domain/receipt';
import { evaluateOrder, planOrder } from '../../domain/wins';
import type { Catalogue } from '../content/catalogue';
import { scheduledDraw } from '../content/schedule';
import { Refusal } from '../http/refusal';
import { RATE_LIMITED, type Clock, type Router } from '../http/routing';
import type { BackendSettings } from '../settings';

interface ReceiptParts {
  catalogue: Catalogue;
  clock: Clock;
  settings: BackendSettings;
}

function operatorFailure(what: string): Refusal {
  return new Refusal(502, 'operatorFailed', `The operator's system ${what}`);
}

/** Null for an order that the operator does not know. */
async function lookUpOrder(
  settings: BackendSettings,
  orderNumber: string
): Promise<SoldOrder | null> {
  try {
    const response = await fetch(`${settings.OPERATOR_API_URL}/orders/${orderNumber}`, {
      headers: { authorization: `Bearer ${settings.OPERATOR_SECRET}` },
      redirect: 'error',
      signal: AbortSignal.timeout(settings.OPERATOR_TIMEOUT_MS),
    });
    const body = await response.text();
    if (response.status === 404) return null;
    if (response.ok) return soldOrderSchema.parse(JSON.parse(body));
  } catch {
    // Every way of failing gets the same answer below.
  }
  throw operatorFailure('gave no usable answer in time');
}

async function checkReceipt(parts: ReceiptParts, orderNumber: string): Promise<ReceiptAnswer> {
  const order = await lookUpOrder(parts.settings, orderNumber);
  if (!order) return { status: 'notFound', winCents: 0, detail: null };
  const { games } = await parts.catalogue.offer();
  const plan = planOrder(order, games);
  if (!plan) throw operatorFailure('described an order that cannot be evaluated');
  const ids = plan.participations.flatMap(({ lottery, dates }) =>
    dates.map((date) => drawIdOf(lottery.drawnWith, date))
  );
  const published = new Map((await parts.catalogue.drawsById(ids)).map((draw) => [draw.id, draw]));
  return evaluateOrder(
    plan,
    (gameId, date) => {
      const game = findGame(games, gameId);
      return published.get(drawIdOf(gameId, date)) ?? (game && scheduledDraw(game, date));
    },
    parts.clock()
  );
}

export function receiptRoutes(router: Router, parts: ReceiptParts): void {
  router.post(
    '/receipt-checks',
    {
      config: RATE_LIMITED,
      schema: {
        summary: 'What an order has won',
        tags: ['app'],
        body: receiptRequestSchema,
        response: { 200: receiptAnswerSchema, '4xx': errorBodySchema, 502: errorBodySchema },
      },
    },
    async ({ body }) => checkReceipt(parts, body.orderNumber)
  );
}
