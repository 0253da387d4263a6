// The Draw record and its payout tables.
import * as z from 'zod';

import { instantSchema } from '../common/dates';
import { annuitySchema, centsSchema, idSchema } from '../games/game';

/** The most past days that one answer of the draws feed spans. */
export const MAX_PAST_DAYS = 400;

/** A draw's statuses, earliest first. */
export const DRAW_STATUSES = ['upcoming', 'drawn', 'payoutsFinal'] as const;

const digitsSchema = z.string().regex(/^\d{1,7}$/, 'Use 1 to 7 digits, as text');

export const payoutRowSchema = z.object({
  class: z.int().positive(),
  description: z.string(),
  winners: z.number().nonnegative(),
  amountCents: centsSchema,
  annuity: annuitySchema.nullish(),
});
export type PayoutRow = z.infer<typeof payoutRowSchema>;

export const drawSchema = z.object({
  id: z.string().regex(/^[\w.-]{1,80}-\d{4}-\d\d-\d\d$/, 'Use <gameId>-<YYYY-MM-DD>'),
  gameId: idSchema,
  drawAt: instantSchema,
  deadlineAt: instantSchema,
  numbers: z.array(z.int()),
  extraNumbers: z.array(z.int()),
  superNumber: z.int().nullish(),
  addOnResults: z.record(idSchema, digitsSchema),
  endings: z.record(idSchema, z.array(digitsSchema)).nullish(),
  jackpotCents: centsSchema,
  status: z.enum(DRAW_STATUSES),
  payouts: z.array(payoutRowSchema),
  addOnPayouts: z.record(idSchema, z.array(payoutRowSchema)).nullish(),
});
export type Draw = z.infer<typeof drawSchema>;

/** A draw as the backend knows it. */
export type KnownDraw = Draw & { corrected?: boolean };

export function drawIdOf(gameId: string, date: string): string {
  return `${gameId}-${date}`;
}

/** The date by which slips refer to a draw. It stays the same when the draw is moved. */
export function drawDate(draw: Pick<Draw, 'id'>): string {
  return draw.id.slice(-10);
}
