// The receipt check on the wire: the question, the operator's order, and the answer.
import * as z from 'zod';

import { dateSchema, instantSchema } from '../common/dates';
import { revisionSchema } from '../content/drawChanges';
import { annuitySchema, centsSchema } from '../games/game';
import { GAME_KINDS, WIN_RULES } from '../games/tables';
import { playSchema } from '../slips/slip';
import { orderNumberSchema } from './orderNumber';

export const checkSourceSchema = z.enum(['scan', 'manual']);
export type CheckSource = z.infer<typeof checkSourceSchema>;

export const receiptRequestSchema = z.object({
  orderNumber: orderNumberSchema,
  source: checkSourceSchema,
});

const soldSlipSchema = playSchema.extend({ costCents: centsSchema.nullish() });

const extraPrizeSchema = z.object({
  date: dateSchema,
  description: z.string(),
  amountCents: centsSchema,
});

/** An order as the operator sold it. */
export const soldOrderSchema = z.object({
  slip: soldSlipSchema,
  firstDrawDate: dateSchema,
  drawCount: z.int().positive().max(1000).nullish(),
  /** Decides whose terms apply. Without it, the first draw's deadline does. */
  soldAt: instantSchema.nullish(),
  extraPrizes: z.array(extraPrizeSchema).nullish(),
});
export type SoldOrder = z.infer<typeof soldOrderSchema>;

const prizeSchema = z.object({
  lottery: z.string(),
  date: dateSchema,
  class: z.int(),
  count: z.int(),
  amountCents: centsSchema,
  annuity: annuitySchema.optional(),
});
export type Prize = z.infer<typeof prizeSchema>;

const classCountSchema = z.object({ class: z.int(), count: z.int() });

const playedDrawSchema = z.object({
  lottery: z.string(),
  date: dateSchema,
  drawAt: instantSchema,
  /** The published draw that it rests on. An add-on's is that of the game it is drawn with. */
  drawId: z.string().optional(),
  /** True where that draw's result was corrected. */
  corrected: z.boolean().optional(),
  /** `awaited`: past, without a result yet. `missing`: still without one after a week. */
  state: z.enum(['upcoming', 'awaited', 'missing', 'drawn', 'final']),
  result: z
    .object({
      numbers: z.array(z.int()),
      extraNumbers: z.array(z.int()),
      superNumber: z.int().nullish(),
      digits: z.array(z.string()),
      matchedDigits: z.int(),
      /** `classes` holds the classes that pay, and is empty until the draw is final. */
      panels: z.array(
        z.object({
          hits: z.array(z.int()),
          extraHits: z.array(z.int()),
          classes: z.array(classCountSchema),
          /** The classes hit in a draw that is not final. They are no prizes yet. */
          unpaidClasses: z.array(classCountSchema).optional(),
        })
      ),
    })
    .optional(),
});
export type PlayedDraw = z.infer<typeof playedDrawSchema>;

export const receiptDetailSchema = z.object({
  slip: soldSlipSchema,
  gameName: z.string(),
  gameKind: z.enum(GAME_KINDS),
  /** The slip's own lottery first, then its add-ons. */
  lotteries: z
    .array(z.object({ id: z.string(), name: z.string(), rule: z.enum(WIN_RULES) }))
    .min(1),
  draws: z.array(playedDrawSchema).min(1),
  prizes: z.array(prizeSchema),
  extraPrizes: z.array(extraPrizeSchema),
  /** The content revision that it was evaluated at. */
  revision: revisionSchema.optional(),
});
export type ReceiptDetail = z.infer<typeof receiptDetailSchema>;

export const receiptAnswerSchema = z.union([
  z.object({
    status: z.enum(['pending', 'win', 'noWin']),
    winCents: centsSchema,
    detail: receiptDetailSchema,
  }),
  z.object({ status: z.literal('notFound'), winCents: centsSchema, detail: z.null() }),
]);
export type ReceiptAnswer = z.infer<typeof receiptAnswerSchema>;
