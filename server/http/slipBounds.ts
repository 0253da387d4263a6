// A slip as others may send it. The bounds lie far above real use, so that validation still names
// what is wrong with a slip that merely has too many panels or numbers.
import * as z from 'zod';

import { boundedInstantSchema } from '../../domain/common/bounds';
import { playSchema, slipSchema } from '../../domain/slips/slip';

export const MAX_MEMBERS = 100;
const nameSchema = z.string().max(80);
const numbersSchema = z.array(z.int()).max(MAX_MEMBERS);

export const boundedPanelSchema = playSchema.shape.panels.element.extend({
  numbers: numbersSchema,
  extraNumbers: numbersSchema,
});

export const boundedPlaySchema = playSchema.extend({
  gameId: nameSchema,
  panels: z.array(boundedPanelSchema).max(MAX_MEMBERS),
  system: nameSchema.nullish(),
  drawDays: playSchema.shape.drawDays.max(MAX_MEMBERS),
  addOns: z.array(nameSchema).max(MAX_MEMBERS),
  slipNumber: nameSchema,
});

export const boundedSlipSchema = slipSchema.extend({
  ...boundedPlaySchema.shape,
  id: nameSchema,
  createdAt: boundedInstantSchema,
  updatedAt: boundedInstantSchema,
});
