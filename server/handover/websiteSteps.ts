// The website's side of a handover's life: redeem the token, start the payment, report the outcome.
import { hash } from 'node:crypto';

import * as z from 'zod';

import {
  enteredOrderSchema,
  handoverItemSchema,
  MAX_HANDOVER_SLIPS,
  type HandoverState,
} from '../../domain/basket/handover';
import { hasDuplicates, sumOf } from '../../domain/common/counting';
import { dateSchema, instantSchema } from '../../domain/common/dates';
import { languageSchema } from '../../domain/common/language';
import { HttpError } from '../http/httpError';
import { knownHandover, stateOf, type HandoverParts } from './appSteps';
import { itemTermsSchema } from './itemTerms';
import { advance, claim, findHandover, LIFETIME_MS, release } from './ledger';
import type { ReviewedItem } from './review';

export const redeemedSchema = z.object({
  id: z.string(),
  expiresAt: instantSchema
    .optional()
    .describe('Announce the payment before it. Absent once you have.'),
  items: z.array(
    handoverItemSchema
      .extend({ firstDrawDate: dateSchema, ...itemTermsSchema.partial().shape })
      .describe('Only a handover created by version 1.0.0 lacks the optional fields')
  ),
  totalCents: z.int(),
  returnUrl: z.string(),
  language: languageSchema,
});
export type Redeemed = z.infer<typeof redeemedSchema>;

export const outcomeSchema = z.object({
  status: z.enum(['completed', 'cancelled', 'refused']),
  message: z.string().max(10_000).nullish(),
  orders: z.array(enteredOrderSchema).max(MAX_HANDOVER_SLIPS).nullish(),
});
export type WebsiteOutcome = z.infer<typeof outcomeSchema>;

/** Its items are empty once the handover has ended. */
async function basketOf({ db }: HandoverParts, id: string): Promise<Redeemed> {
  const row = await db
    .selectFrom('handovers')
    .select(['items', 'return_url', 'language'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const items = JSON.parse(row.items) as Redeemed['items'];
  const totalCents = sumOf(items, (item) => item.slip.costCents);
  return { id, items, totalCents, returnUrl: row.return_url, language: row.language };
}

function expiryOf(openedAt: number): string {
  return new Date(openedAt + LIFETIME_MS.opened).toISOString();
}

/** The redeemed basket again, as for a reloaded page. */
export async function liveBasket(parts: HandoverParts, id: string): Promise<Redeemed> {
  await knownHandover(parts, id);
  // Read before the status, since the items are emptied when the handover ends.
  const basket = await basketOf(parts, id);
  const { status, changed_at } = await knownHandover(parts, id);
  if (status === 'opened') return { ...basket, expiresAt: expiryOf(changed_at) };
  if (status === 'paying') return basket;
  throw new HttpError(410, 'gone', `There is no basket to show: the handover is ${status}`);
}

export async function redeemToken(parts: HandoverParts, token: string): Promise<Redeemed> {
  const { db, clock } = parts;
  const head = await findHandover(db, 'token', token, clock());
  if (head?.status === 'created') {
    const basket = await basketOf(parts, head.id);
    const now = clock();
    const wonStep = await advance(db, head.id, ['created'], { status: 'opened' }, now);
    if (wonStep) return { ...basket, expiresAt: expiryOf(now) };
  }
  throw new HttpError(410, 'gone', 'The link is unknown, used, cancelled or expired');
}

type Obstacle = 'offerChanged' | 'drawClosed' | 'alreadySent';

/** Why the basket can no longer be sold as the player saw it. */
function changeSinceRedeem(
  items: Redeemed['items'],
  reviewed: ReviewedItem[]
): Obstacle | undefined {
  const problems = reviewed.flatMap((item) => item.problems).map(({ problem }) => problem);
  if (problems.some((problem) => problem !== 'drawClosed' && problem !== 'firstDraw')) {
    return 'offerChanged';
  }
  const moved = items.some((item, i) => item.firstDrawDate !== reviewed[i].firstDrawDate);
  return moved || problems.length > 0 ? 'drawClosed' : undefined;
}

/** Takes `opened` to `paying`, or to `cancelled` with the reason as the result. */
async function takePaymentStep(
  parts: HandoverParts,
  id: string,
  attempt_hash: string
): Promise<Obstacle | undefined> {
  const now = parts.clock();
  const { items } = await basketOf(parts, id);
  const change = changeSinceRedeem(items, await parts.review(items, now));
  const itemIds = items.map((item) => item.id);
  return parts.db.transaction().execute(async (trx) => {
    const wonStep = await advance(trx, id, ['opened'], { status: 'paying', attempt_hash }, now);
    if (!wonStep) return undefined;
    const mayCharge = !change && (await claim(trx, id, itemIds));
    if (mayCharge) return undefined;
    await release(trx, id, []);
    const outcome = change === 'offerChanged' ? JSON.stringify({ reason: change }) : null;
    await advance(trx, id, ['paying'], { status: 'cancelled', outcome }, now);
    return change ?? 'alreadySent';
  });
}

export async function startPayment(
  parts: HandoverParts,
  id: string,
  attempt: string
): Promise<HandoverState> {
  const attemptHash = hash('sha256', attempt);
  const { status } = await knownHandover(parts, id);
  const reason = status === 'opened' ? await takePaymentStep(parts, id, attemptHash) : undefined;
  const head = await knownHandover(parts, id);
  if (head.status === 'paying' && head.attempt_hash === attemptHash) return stateOf(head);
  const code = reason ?? stateOf(head).reason ?? head.status;
  throw new HttpError(409, code, `Do not charge: the handover is ${head.status}`);
}

async function checkOrders(
  parts: HandoverParts,
  id: string,
  outcome: WebsiteOutcome
): Promise<void> {
  const entered = (outcome.orders ?? []).map((order) => order.itemId);
  const sent = new Set((await basketOf(parts, id)).items.map((item) => item.id));
  // The handover has just ended and dropped its items. The caller compares the two outcomes.
  if (sent.size === 0) return;
  const refuse = (message: string): never => {
    throw new HttpError(422, 'invalidOrders', message);
  };
  const isCompleted = outcome.status === 'completed';
  if (isCompleted && entered.length === 0) refuse('A completed outcome needs at least one order');
  if (!isCompleted && entered.length > 0) refuse('Only a completed outcome has orders');
  if (hasDuplicates(entered)) refuse('Two orders name the same item');
  if (!entered.every((itemId) => sent.has(itemId))) refuse('An order names an unknown item');
}

/** The same for two outcomes that differ only in the order of their orders. */
function canonical({ status, message, orders }: WebsiteOutcome | HandoverState): string {
  const lines = (orders ?? []).map((order) => JSON.stringify(order));
  return JSON.stringify([status, message || null, lines.sort()]);
}

export async function recordOutcome(
  parts: HandoverParts,
  id: string,
  given: WebsiteOutcome
): Promise<HandoverState> {
  const { status } = given;
  const orders = given.orders ?? [];
  const from = status === 'completed' ? (['paying'] as const) : (['opened', 'paying'] as const);
  const before = await knownHandover(parts, id);
  if (from.some((allowed) => allowed === before.status)) {
    await checkOrders(parts, id, given);
    const outcome = JSON.stringify({
      message: given.message || undefined,
      orders: orders.length > 0 ? orders : undefined,
    });
    await parts.db.transaction().execute(async (trx) => {
      if (!(await advance(trx, id, from, { status, outcome }, parts.clock()))) return;
      await release(
        trx,
        id,
        orders.map((order) => order.itemId)
      );
    });
  }
  const state = stateOf(await knownHandover(parts, id));
  if (canonical(state) === canonical(given)) return state;
  throw new HttpError(
    409,
    state.status,
    `This outcome does not fit: the handover is ${state.status}`
  );
}
