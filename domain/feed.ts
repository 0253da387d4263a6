// News and site records, and the game list as the app reads it.
import * as z from 'zod';

import { instantSchema } from './dates';
import { GAME_KINDS, gameSchema, idSchema, pricingFaults } from './game';

const webUrlSchema = z.url({ protocol: /^https?$/ });

export const newsItemSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  body: z.string(),
  imageUrl: z.union([webUrlSchema, z.string().regex(/^(\/[\w.-][\w./-]*)?$/)], {
    error: 'Use an http(s) address, a path on the backend, or "" for no image',
  }),
  gameId: idSchema.nullish(),
  validFrom: instantSchema,
  validTo: instantSchema,
  order: z.int(),
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export function currentNews(items: readonly NewsItem[], now: number): NewsItem[] {
  return items
    .filter((item) => Date.parse(item.validFrom) <= now && now < Date.parse(item.validTo))
    .sort((a, b) => a.order - b.order);
}

export const siteSchema = z.object({
  accountUrl: webUrlSchema,
  registerUrl: webUrlSchema,
  demo: z.boolean(),
});
export type Site = z.infer<typeof siteSchema>;

/** Skips games of a kind that this version does not know. Every other game must be priceable. */
export const offerSchema = z
  .array(z.looseObject({ kind: z.string() }))
  .transform((games): unknown[] => games.filter(({ kind }) => GAME_KINDS.some((k) => k === kind)))
  .pipe(z.array(gameSchema.refine((game) => pricingFaults(game).length === 0)));
