// An order as the website describes it. What only the app needs is filled in here.
import * as z from 'zod';

import { boundedInstantSchema } from '../../domain/common/bounds';
import { centsSchema } from '../../domain/games/game';
import { soldOrderSchema, type SoldOrder } from '../../domain/orders/receipt';
import { boundedPanelSchema, boundedPlaySchema, MAX_MEMBERS } from '../http/slipBounds';

const extraPrizeSchema = soldOrderSchema.shape.extraPrizes.unwrap().unwrap().element;

const soldPanelSchema = boundedPanelSchema.extend({
  index: z.int().nullish(),
  extraNumbers: boundedPanelSchema.shape.extraNumbers.nullish(),
  quickTip: z.boolean().nullish(),
});

export const orderAnswerSchema = soldOrderSchema.extend({
  slip: boundedPlaySchema.extend({
    panels: z
      .array(soldPanelSchema)
      .max(MAX_MEMBERS)
      .nullish()
      .describe('Leave it out for the annuity lottery and its annual ticket'),
    costCents: centsSchema.nullish(),
  }),
  soldAt: boundedInstantSchema.nullish(),
  extraPrizes: z
    .array(extraPrizeSchema.extend({ description: z.string().max(1000) }))
    .max(1000)
    .nullish(),
});

/** A game without a grid plays one empty panel. For any other game, evaluation refuses that. */
export function soldOrderOf({ slip, ...order }: z.infer<typeof orderAnswerSchema>): SoldOrder {
  const given: z.infer<typeof soldPanelSchema>[] = slip.panels?.length
    ? slip.panels
    : [{ numbers: [] }];
  const panels = given.map((panel, position) => ({
    ...panel,
    index: panel.index ?? position,
    extraNumbers: panel.extraNumbers ?? [],
    quickTip: panel.quickTip ?? false,
  }));
  return { ...order, slip: { ...slip, panels } };
}
