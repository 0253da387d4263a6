// The handover's HTTP calls, for the app and for the website.
import * as z from 'zod';

import {
  handoverCreatedSchema,
  handoverItemSchema,
  handoverRefusalSchema,
  handoverRequestSchema,
  handoverStateSchema,
  MAX_HANDOVER_SLIPS,
} from '../../domain/basket/handover';
import { boundedList } from '../../domain/common/bounds';
import { hasDuplicates } from '../../domain/common/counting';
import { errorBodySchema } from '../../domain/common/errorBody';
import { requireBearer } from '../http/bearer';
import { LARGE_BODY_BYTES, RATE_LIMITED, type Router } from '../http/routing';
import { boundedSlipSchema } from '../http/slipBounds';
import {
  cancelHandover,
  createHandover,
  knownHandover,
  stateOf,
  type HandoverParts,
} from './appSteps';
import { overdueHandovers } from './ledger';
import {
  liveBasket,
  outcomeSchema,
  recordOutcome,
  redeemedSchema,
  redeemToken,
  startPayment,
} from './websiteSteps';

const keySchema = z.string().max(255);
const ownIdSchema = keySchema.min(1);
const params = z.object({ id: keySchema });
const stateAnswers = { 200: handoverStateSchema, '4xx': errorBodySchema };

const basketSchema = handoverRequestSchema.extend({
  items: boundedList(handoverItemSchema.extend({ slip: boundedSlipSchema }), {
    min: 1,
    max: MAX_HANDOVER_SLIPS,
  }),
  returnUrl: z.string().max(2000),
});

export function appHandoverRoutes(router: Router, parts: HandoverParts): void {
  const tags = ['app'];
  router.post(
    '/handovers',
    {
      bodyLimit: LARGE_BODY_BYTES,
      config: RATE_LIMITED,
      schema: {
        summary: 'Validate and price a basket, and get its one-time URL',
        tags,
        headers: z.looseObject({ 'idempotency-key': ownIdSchema }),
        body: basketSchema,
        response: {
          201: handoverCreatedSchema,
          422: handoverRefusalSchema,
          '4xx': errorBodySchema,
        },
      },
    },
    async ({ headers, body }, reply) =>
      reply.status(201).send(await createHandover(parts, headers['idempotency-key'], body))
  );

  router.get(
    '/handovers/:id',
    { schema: { summary: "A handover's status", tags, params, response: stateAnswers } },
    async (request) => stateOf(await knownHandover(parts, request.params.id))
  );

  // Cancel has no body, and HTTP clients label an absent one in every possible way.
  void router.register(async (scope: Router) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);
    scope.post(
      '/handovers/:id/cancel',
      {
        schema: {
          summary: 'Cancel, unless payment has begun',
          tags,
          params,
          response: stateAnswers,
        },
      },
      async (request) => cancelHandover(parts, request.params.id)
    );
  });
}

export function websiteHandoverRoutes(router: Router, parts: HandoverParts): void {
  const onRequest = requireBearer(parts.settings.OPERATOR_SECRET);
  const website = { tags: ['website'], security: [{ operator: [] }] };
  const step = { ...website, params, response: stateAnswers };
  const basketAnswers = {
    200: redeemedSchema,
    410: errorBodySchema.describe('Nothing to sell: send the player back to the app'),
    '4xx': errorBodySchema,
  };

  router.post(
    '/operator/handovers/redeem',
    {
      onRequest,
      schema: {
        ...website,
        summary: 'Exchange the one-time token for the basket',
        body: z.object({ token: keySchema }),
        response: basketAnswers,
      },
    },
    async ({ body }) => redeemToken(parts, body.token)
  );

  router.get(
    '/operator/handovers/:id/basket',
    {
      onRequest,
      schema: {
        ...step,
        summary: 'The redeemed basket again, while the handover is opened or paying',
        response: basketAnswers,
      },
    },
    async (request) => liveBasket(parts, request.params.id)
  );

  router.post(
    '/operator/handovers/:id/payment',
    {
      onRequest,
      schema: {
        ...step,
        summary: 'Ask before charging',
        body: z.object({ attempt: ownIdSchema }),
        response: {
          ...stateAnswers,
          409: errorBodySchema.describe(
            'Do not charge. `code` is drawClosed, offerChanged, alreadySent or the status.'
          ),
        },
      },
    },
    async (request) => startPayment(parts, request.params.id, request.body.attempt)
  );

  router.post(
    '/operator/handovers/:id/outcome',
    {
      onRequest,
      bodyLimit: LARGE_BODY_BYTES,
      schema: {
        ...step,
        summary: 'Report how the handover ended',
        body: outcomeSchema,
        response: {
          ...stateAnswers,
          409: errorBodySchema.describe('The outcome does not fit the status, which is in `code`'),
          422: errorBodySchema.describe('The orders do not fit the basket. Nothing has changed.'),
        },
      },
    },
    async (request) => {
      const state = await recordOutcome(parts, request.params.id, request.body);
      // This breaks the documented contract, but the player has paid, so the outcome is kept.
      if (hasDuplicates((state.orders ?? []).map((order) => order.orderNumber))) {
        request.log.warn({ cause: 'sharedOrderNumber' }, 'One order number names several slips');
      }
      return state;
    }
  );

  router.get(
    '/operator/handovers/:id',
    { onRequest, schema: { ...step, summary: "A handover's status" } },
    async (request) => stateOf(await knownHandover(parts, request.params.id))
  );

  const overdueSchema = handoverStateSchema.extend({ id: z.string() });
  router.get(
    '/operator/handovers',
    {
      onRequest,
      schema: {
        ...website,
        summary: 'Handovers that have been paying for over 30 minutes',
        querystring: z.object({ overdue: z.literal('true') }),
        response: { 200: z.array(overdueSchema), '4xx': errorBodySchema },
      },
    },
    async () =>
      (await overdueHandovers(parts.db, parts.clock())).map((head) => ({
        id: head.id,
        ...stateOf(head),
      }))
  );
}
