// The receipt check: look the order up at the operator, then evaluate it against published draws.
import { errorBodySchema } from '../../domain/handover';
import {
  receiptAnswerSchema,
  receiptRequestSchema,
  type ReceiptAnswer,
} from '../../domain/receipt';
import { RATE_LIMITED, type Router } from '../http/routing';
import type { BackendSettings } from '../settings';
import { evaluateReceipt, type EvaluationParts } from './evaluation';
import { lookUpOrder } from './operator';

interface ReceiptParts extends EvaluationParts {
  settings: BackendSettings;
}

async function checkReceipt(parts: ReceiptParts, orderNumber: string): Promise<ReceiptAnswer> {
  const order = await lookUpOrder(parts.settings, orderNumber);
  return order ? evaluateReceipt(parts, order) : { status: 'notFound', winCents: 0, detail: null };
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
