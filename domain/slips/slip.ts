// The Slip record. Its schema checks types only, so that validation can name what is wrong.
import * as z from 'zod';

import { dateSchema, instantSchema, weekdaySchema } from '../common/dates';

const panelSchema = z.object({
  index: z.int(),
  numbers: z.array(z.int()),
  extraNumbers: z.array(z.int()),
  kenoType: z.int().nullish(),
  stakeCents: z.int().nullish(),
  quickTip: z.boolean(),
});
export type Panel = z.infer<typeof panelSchema>;

/** What the player chose: a slip without its id, cost and timestamps. */
export const playSchema = z.object({
  gameId: z.string(),
  panels: z.array(panelSchema),
  system: z.string().nullish(),
  drawDays: z.array(weekdaySchema),
  weeks: z.int(),
  addOns: z.array(z.string()),
  slipNumber: z.string(),
  annual: z.object({ share: z.int().nullish(), firstDrawDate: dateSchema.nullish() }).nullish(),
});
export type Play = z.infer<typeof playSchema>;

export const slipSchema = playSchema.extend({
  id: z.string(),
  costCents: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Slip = z.infer<typeof slipSchema>;

export const MAX_WEEKS = 5;
export const SLIP_NUMBER_LENGTH = 7;

export function shareOf(play: Play): number {
  return play.annual?.share ?? 1;
}

export function isSlipNumber(text: string): boolean {
  return /^\d{7}$/.test(text);
}

/** Every field of the schema counts, except those left out here. Null and missing are the same. */
function choicesOf(play: Play): string {
  const { panels, addOns, ...others } = playSchema.parse(play);
  const picks = panels.map((panel) => ({ ...panel, index: undefined, quickTip: undefined }));
  const choices = { ...others, panels: picks, addOns: addOns.sort() };
  return JSON.stringify(choices, (_, value: unknown) => value ?? undefined);
}

/** Whether two slips would enter the same numbers into the same draws. */
export function isSamePlay(a: Play, b: Play): boolean {
  return choicesOf(a) === choicesOf(b);
}
