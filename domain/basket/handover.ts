// The handover's requests and answers between the app and the backend.
import * as z from 'zod';

import { dateSchema, instantSchema } from '../common/dates';
import { errorBodySchema } from '../common/errorBody';
import { languageSchema } from '../common/language';
import type { Draw } from '../content/draw';
import { centsSchema, idSchema, type Game } from '../games/game';
import { orderNumberSchema } from '../orders/orderNumber';
import { priceSlip } from '../slips/cost';
import { slipSchema, type Slip } from '../slips/slip';
import { firstDrawDateOf, startDates } from '../slips/term';
import { SLIP_PROBLEMS, slipFaults } from '../slips/validation';

export const MAX_HANDOVER_SLIPS = 1000;
/** The website must report an outcome within this time of starting a payment. */
export const PAYMENT_OVERDUE_MS = 30 * 60_000;

export const handoverItemSchema = z.object({
  id: idSchema,
  slip: slipSchema,
  firstDrawDate: dateSchema.nullish(),
});
export type HandoverItem = z.infer<typeof handoverItemSchema>;

export const handoverRequestSchema = z.object({
  items: z.array(handoverItemSchema),
  returnUrl: z.string(),
  language: languageSchema,
});
export type HandoverRequest = z.infer<typeof handoverRequestSchema>;

export const handoverCreatedSchema = z.object({
  id: idSchema,
  url: z.url({ protocol: /^https?$/ }),
  expiresAt: instantSchema,
});
export type HandoverCreated = z.infer<typeof handoverCreatedSchema>;

export const enteredOrderSchema = z.object({
  itemId: idSchema,
  orderNumber: orderNumberSchema,
  firstDrawDate: dateSchema,
});
export type EnteredOrder = z.infer<typeof enteredOrderSchema>;

export const handoverStateSchema = z.object({
  status: z.enum(['created', 'opened', 'paying', 'completed', 'cancelled', 'refused', 'expired']),
  message: z.string().optional(),
  orders: z.array(enteredOrderSchema).optional(),
  /** With `cancelled`: a price or the offer changed between the redeem and the payment. */
  reason: z.literal('offerChanged').optional(),
  /** With `paying`: when the website announced the payment. */
  payingSince: instantSchema.optional(),
});
export type HandoverState = z.infer<typeof handoverStateSchema>;
export type HandoverStatus = HandoverState['status'];

const itemProblemSchema = z.object({
  itemId: z.string(),
  problem: z.enum([...SLIP_PROBLEMS, 'unknownGame', 'priceChanged', 'drawClosed', 'alreadySent']),
  costCents: centsSchema.optional(),
  firstDrawDate: dateSchema.optional(),
});
export type ItemProblem = z.infer<typeof itemProblemSchema>;

export const handoverRefusalSchema = errorBodySchema.extend({
  problems: z.array(itemProblemSchema).min(1),
});

export interface OpenDates {
  /** The first draw that the slip would play if it were entered now. */
  firstDrawDate: string | undefined;
  /** The dates on which an annual ticket may start. */
  starts: readonly string[];
}

export function openDatesOf(
  slip: Slip,
  game: Game | undefined,
  draws: readonly Draw[],
  now: number
): OpenDates {
  const starts = game ? startDates(game, draws, now) : [];
  return { firstDrawDate: firstDrawDateOf(slip, draws, now), starts };
}

/**
 * Why a slip cannot be entered today as it is: its faults, or else a price or first draw other than
 * the player saw. `draws` are those that the game plays. Only the backend knows `alreadySent`.
 */
export function itemProblems(
  item: { id: string; slip: Slip; firstDrawDate?: string | null },
  game: Game | undefined,
  draws: readonly Draw[],
  now: number,
  { firstDrawDate, starts }: OpenDates = openDatesOf(item.slip, game, draws, now)
): ItemProblem[] {
  const { id: itemId, slip } = item;
  if (!game) return [{ itemId, problem: 'unknownGame' }];
  const faults = slipFaults(slip, game, starts);
  if (faults.length > 0) {
    return [...new Set(faults.map(({ problem }) => problem))].map((problem) =>
      problem === 'firstDraw' ? { itemId, problem, firstDrawDate: starts[0] } : { itemId, problem }
    );
  }
  const problems: ItemProblem[] = [];
  const costCents = priceSlip(slip, game).totalCents;
  if (costCents !== slip.costCents) problems.push({ itemId, problem: 'priceChanged', costCents });
  if (item.firstDrawDate && firstDrawDate && item.firstDrawDate !== firstDrawDate) {
    problems.push({ itemId, problem: 'drawClosed', firstDrawDate });
  }
  return problems;
}
