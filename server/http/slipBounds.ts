// A slip as others may send it. The bounds lie far above real use, so that validation still names
// what is wrong with a slip that merely has too many panels or numbers.
import * as z from 'zod';

import { boundedInstantSchema } from '../../domain/bounds';
import { playSchema, slipSchema } from '../../domain/slip';

export const MOST_MEMBERS = 100;
const nameSchema = z.string().max(80);
const numbersSchema = z.array(z.int()).max(MOST_MEMBERS);

export const boundedPanelSchema = playSchema.shape.panels.element.extend({
  numbers: numbersSchema,
  extraNumbers: numbersSchema,
});

export const boundedPlaySchema = playSchema.extend({
  gameId: nameSchema,
  panels: z.array(boundedPanelSchema).max(MOST_MEMBERS),
  system: nameSchema.nullish(),
  drawDays: playSchema.shape.drawDays.max(MOST_MEMBERS),
  addOns: z.array(nameSchema).max(MOST_MEMBERS),
  slipNumber: nameSchema,
});

export const boundedSlipSchema = slipSchema.extend({
  ...boundedPlaySchema.shape,
  id: nameSchema,
  createdAt: boundedInstantSchema,
  updatedAt: boundedInstantSchema,
});
