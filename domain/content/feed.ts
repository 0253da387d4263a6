// News and site records, and the feeds as the app reads them.
import * as z from 'zod';

import { instantSchema } from '../common/dates';
import { gameSchema, idSchema, pricingFaults } from '../games/game';
import { drawDate, drawIdOf, drawSchema, type Draw } from './draw';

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

/**
 * A list without the records that this version cannot read, such as a game of a new kind. A list in
 * which none can be read is invalid.
 */
function readableOf<T>(record: z.ZodType<T>): z.ZodType<T[]> {
  return z.array(z.unknown()).transform((all, context) => {
    const readable = all.flatMap((each) => record.safeParse(each).data ?? []);
    if (all.length > 0 && readable.length === 0) context.addIssue('No record can be read');
    return readable;
  });
}

export const offerSchema = readableOf(gameSchema.refine((g) => pricingFaults(g).length === 0));
export const newsFeedSchema = readableOf(newsItemSchema);

/** A draw of another game counts as unreadable. */
export function drawsFeedSchema(gameId: string): z.ZodType<Draw[]> {
  return readableOf(
    drawSchema.refine((d) => d.gameId === gameId && d.id === drawIdOf(gameId, drawDate(d)))
  );
}
