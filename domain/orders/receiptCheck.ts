// The ReceiptCheck record of Check history, and how an answer updates it.
import * as z from 'zod';

import { dateSchema, instantSchema } from '../common/dates';
import { centsSchema } from '../games/game';
import { slipSchema } from '../slips/slip';
import {
  checkSourceSchema,
  receiptDetailSchema,
  type PlayedDraw,
  type Prize,
  type ReceiptAnswer,
  type ReceiptDetail,
} from './receipt';

export const receiptCheckSchema = z.object({
  id: z.string(),
  orderNumber: z.string(),
  source: checkSourceSchema,
  checkedAt: instantSchema,
  status: z.enum(['pending', 'win', 'noWin', 'notFound', 'error']),
  winCents: centsSchema.optional(),
  detail: receiptDetailSchema.nullable(),
  /** For an order from a handover: what was entered, until the operator describes it. */
  entered: z.object({ slip: slipSchema, firstDrawDate: dateSchema }).optional(),
  /** When the operator last said that it does not know an order which it had described before. */
  unknownAt: instantSchema.optional(),
});
export type ReceiptCheck = z.infer<typeof receiptCheckSchema>;

/**
 * The check after an answer. "Not found" never replaces what is known, and an order from a handover
 * stays pending while the operator does not know it yet.
 */
export function withAnswer(check: ReceiptCheck, answer: ReceiptAnswer, now: number): ReceiptCheck {
  const checkedAt = new Date(now).toISOString();
  if (answer.status !== 'notFound')
    return { ...check, ...answer, checkedAt, entered: undefined, unknownAt: undefined };
  if (check.detail) return { ...check, unknownAt: checkedAt };
  return { ...check, checkedAt, status: check.entered ? 'pending' : 'notFound' };
}

export function wasCorrected({ detail }: ReceiptCheck): boolean {
  return detail?.draws.some(({ corrected }) => corrected) ?? false;
}

/** True also for a prize without a cash amount: an annuity, or a car. */
export function hasWon({ detail }: ReceiptCheck): boolean {
  return detail !== null && detail.prizes.length + detail.extraPrizes.length > 0;
}

/** The draws of the slip's own lottery, without those of its add-ons. */
export function ownDraws({ draws, lotteries }: ReceiptDetail): PlayedDraw[] {
  return draws.filter((draw) => draw.lottery === lotteries[0].id);
}

export function prizesIn({ prizes }: ReceiptDetail, { lottery, date }: PlayedDraw): Prize[] {
  return prizes.filter((prize) => prize.lottery === lottery && prize.date === date);
}

export function lotteryOf(
  { lotteries }: ReceiptDetail,
  draw: PlayedDraw
): ReceiptDetail['lotteries'][number] {
  return lotteries.find(({ id }) => id === draw.lottery) ?? lotteries[0];
}
