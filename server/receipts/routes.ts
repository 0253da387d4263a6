// The receipt check: look the order up at the operator, then evaluate it against published draws.
import { errorBodySchema } from '../../domain/common/errorBody';
import {
  receiptAnswerSchema,
  receiptRequestSchema,
  type ReceiptAnswer,
} from '../../domain/orders/receipt';
import { clientOf } from '../http/client';
import { RATE_LIMITED, type Router } from '../http/routing';
import type { BackendSettings } from '../settings';
import { evaluateReceipt, type EvaluationParts } from './evaluation';
import { guessLimit } from './guessLimit';
import { lookUpQueue } from './lookUpQueue';

interface ReceiptParts extends EvaluationParts {
  settings: BackendSettings;
}

export function receiptRoutes(router: Router, parts: ReceiptParts): void {
  const lookUp = lookUpQueue(parts.settings);
  const guesses = guessLimit(parts.settings.RATE_LIMIT_PER_MIN);

  router.post(
    '/receipt-checks',
    {
      config: RATE_LIMITED,
      schema: {
        summary: 'What an order has won',
        tags: ['app'],
        body: receiptRequestSchema,
        response: {
          200: receiptAnswerSchema,
          '4xx': errorBodySchema,
          502: errorBodySchema,
          503: errorBodySchema,
        },
      },
    },
    async (request, reply): Promise<ReceiptAnswer> => {
      const client = clientOf(request);
      guesses.check(client);
      const { answer, leave } = lookUp(request.body.orderNumber);
      reply.raw.once('close', leave);
      const order = await answer;
      // Checked a second time, or a burst would pass before its first miss is counted.
      guesses.check(client);
      if (order) return evaluateReceipt(parts, order);
      guesses.count(client);
      return { status: 'notFound', winCents: 0, detail: null };
    }
  );
}
