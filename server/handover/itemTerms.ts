// What a slip plays and costs, worked out at the handover so that the website needs no rules.
import * as z from 'zod';

import { dateSchema, instantSchema } from '../../domain/common/dates';
import { drawDate, type Draw } from '../../domain/content/draw';
import { centsSchema, drawGameId, type Game } from '../../domain/games/game';
import { priceSlip } from '../../domain/slips/cost';
import type { Slip } from '../../domain/slips/slip';
import { playedDates } from '../../domain/slips/term';
import { scheduledOn, type OfferHistory } from '../content/history';

const addOnPriceSchema = z.object({
  id: z.string(),
  name: z.string(),
  priceCents: centsSchema,
  per: z.enum(['draw', 'week']),
  times: z.int(),
  totalCents: centsSchema,
});

export const itemTermsSchema = z.object({
  deadlineAt: instantSchema.describe("The first draw's entry deadline"),
  drawCount: z.int(),
  lastDrawDate: dateSchema.describe("Of the slip's own game. An add-on may be drawn later."),
  price: z
    .object({ stakeCents: centsSchema, addOns: z.array(addOnPriceSchema), feeCents: centsSchema })
    .describe('The parts of `slip.costCents`'),
});
export type ItemTerms = z.infer<typeof itemTermsSchema>;

export function itemTerms(
  slip: Slip,
  game: Game,
  firstDrawDate: string,
  { history, draws }: { history: OfferHistory; draws: readonly Draw[] }
): ItemTerms {
  // `draws` end eight weeks ahead, and an annual ticket may start later.
  const { deadlineAt } =
    draws.find((draw) => drawDate(draw) === firstDrawDate) ??
    (scheduledOn(history, drawGameId(game), firstDrawDate) as Draw);
  const dates = playedDates(slip, game, firstDrawDate);
  const { stakeCents, addOns, feeCents } = priceSlip(slip, game);
  return {
    deadlineAt,
    drawCount: dates.length,
    lastDrawDate: dates[dates.length - 1],
    price: { stakeCents, addOns, feeCents },
  };
}
