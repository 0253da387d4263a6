// The Game record: one game on offer, with everything that prices it.
import * as z from 'zod';

import { weekdaySchema } from '../common/dates';
import { addOnRule } from './addOns';
import { ADD_ON_RULES, GAME_KINDS, KINDS, type GameKind } from './tables';

export type { GameKind };

export const idSchema = z.string().regex(/^[\w.-]{1,80}$/, 'Use 1 to 80 letters, digits, . _ or -');
export const centsSchema = z.int().nonnegative();
const countSchema = z.int().positive();

export const annuitySchema = z.object({ monthlyCents: centsSchema, years: countSchema });
export type Annuity = z.infer<typeof annuitySchema>;

export const addOnTermsSchema = z.object({
  name: z.string().min(1),
  priceCents: centsSchema,
  per: z.enum(['draw', 'week']),
  drawnWith: idSchema,
  requires: idSchema.nullish(),
  rule: z.enum(ADD_ON_RULES).nullish(),
  digits: z.literal([1, 2, 3, 4, 5, 6, 7, 'any']).nullish(),
});
export type AddOnTerms = z.infer<typeof addOnTermsSchema>;

export const plannedPrizeSchema = z.object({
  class: countSchema,
  amountCents: centsSchema,
  annuity: annuitySchema.nullish(),
  numbersDrawn: countSchema.nullish(),
});

export const gameSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  kind: z.enum(GAME_KINDS),
  addOns: z.array(idSchema),
  drawDays: z.array(weekdaySchema).min(1),
  deadlineOffsetMin: z.int().nonnegative().max(10_080),
  panelPrice: countSchema,
  maxPanels: countSchema,
  drawTimes: z.partialRecord(weekdaySchema, z.iso.time({ precision: -1 })),
  timeZone: z.string().min(1),
  feeCents: centsSchema,
  maxCostCents: countSchema.nullish(),
  addOnTerms: z.record(idSchema, addOnTermsSchema),
  systems: z.array(
    z.object({ id: z.string().min(1), numbers: countSchema, extraNumbers: z.int().nonnegative() })
  ),
  stakes: z.array(countSchema).nullish(),
  prizePlan: z.array(plannedPrizeSchema).nullish(),
  annual: z
    .object({
      drawsOf: idSchema,
      draws: countSchema.max(1000),
      shares: z.array(countSchema).min(1),
      startWithinDraws: countSchema.max(1000),
    })
    .nullish(),
});
export type Game = z.infer<typeof gameSchema>;

/** The game whose draws this one plays: itself, or the weekly lottery behind an annual ticket. */
export function drawGameId(game: Game): string {
  return game.annual?.drawsOf ?? game.id;
}

export function findGame(games: readonly Game[], id: string | null | undefined): Game | undefined {
  return games.find((game) => game.id === id);
}

export interface GameFault {
  field: string;
  message: string;
}

/** Why a well-typed Game record cannot be priced or paid out. Empty when it can. */
export function pricingFaults(game: Game): GameFault[] {
  const faults: GameFault[] = [];
  const fault = (field: string, message: string): number => faults.push({ field, message });
  for (const id of game.addOns) {
    if (!Object.hasOwn(game.addOnTerms, id)) fault(`addOnTerms.${id}`, 'The add-on has no terms');
  }
  for (const [id, terms] of Object.entries(game.addOnTerms)) {
    if (!addOnRule(id, terms))
      fault(`addOnTerms.${id}.rule`, `Needs one of ${ADD_ON_RULES.join(', ')}`);
  }
  faults.push(...KINDS[game.kind].pricingFaults(game));
  if (KINDS[game.kind].isAnnual !== Boolean(game.annual)) {
    fault('annual', 'An annual ticket needs it, and no other game may have it');
  }
  for (const share of game.annual?.shares ?? []) {
    if (game.panelPrice % share) fault('annual.shares', `${share} does not divide panelPrice`);
  }
  return faults;
}
