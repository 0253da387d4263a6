// The ReceiptCheck record of Check history, and when and how it is refreshed.
import * as z from 'zod';

import { dateSchema, instantSchema, MINUTE_MS } from './dates';
import { centsSchema } from './game';
import {
  checkSourceSchema,
  receiptDetailSchema,
  type PlayedDraw,
  type Prize,
  type ReceiptAnswer,
  type ReceiptDetail,
} from './receipt';
import { slipSchema } from './slip';

/** While a result is awaited, an order is asked about at most this often. */
const RECHECK_MS = 5 * MINUTE_MS;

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
});
export type ReceiptCheck = z.infer<typeof receiptCheckSchema>;

/**
 * The check after an answer, or null where the answer must not replace what is known. An order from
 * a handover stays pending while the operator does not know it yet.
 */
export function withAnswer(
  check: ReceiptCheck,
  answer: ReceiptAnswer,
  now: number
): ReceiptCheck | null {
  const checkedAt = new Date(now).toISOString();
  if (answer.status !== 'notFound') return { ...check, ...answer, checkedAt, entered: undefined };
  if (check.detail) return null;
  return { ...check, checkedAt, status: check.entered ? 'pending' : 'notFound' };
}

export function isDue({ status, detail, entered, checkedAt }: ReceiptCheck, now: number): boolean {
  if (status !== 'pending') return false;
  const last = Date.parse(checkedAt);
  const waited = now - last >= RECHECK_MS;
  if (!detail) return waited && now >= Date.parse(entered?.firstDrawDate ?? checkedAt);
  return detail.draws.some(({ state, drawAt }) => {
    const drawn = Date.parse(drawAt);
    return state !== 'final' && drawn <= now && (waited || last < drawn);
  });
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
