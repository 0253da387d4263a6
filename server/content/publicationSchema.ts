// What the back office may send. Unknown fields are refused, and every bound lies far above real use.
import * as z from 'zod';

import { boundedList, boundedRecord } from '../../domain/common/bounds';
import { weekdaySchema } from '../../domain/common/dates';
import { drawSchema, payoutRowSchema } from '../../domain/content/draw';
import { newsItemSchema } from '../../domain/content/feed';
import {
  addOnTermsSchema,
  annuitySchema,
  gameSchema,
  idSchema,
  plannedPrizeSchema,
} from '../../domain/games/game';
import { MAX_MEMBERS } from '../http/slipBounds';
import { readClock, readTime, type WrittenTime } from './times';

export const MAX_FAULTS = 20;
const MAX_GAMES = 100;
const MAX_DRAWS = 20_000;
const MAX_NEWS = 1000;

const listOf = <T extends z.ZodType>(member: T): z.ZodArray<T> => z.array(member).max(MAX_MEMBERS);
const byId = <T extends z.ZodType>(member: T): z.ZodPreprocess<z.ZodRecord<typeof idSchema, T>> =>
  boundedRecord(z.record(idSchema, member), MAX_MEMBERS);
const textOf = (most: number): z.ZodString =>
  z
    .string()
    .max(most)
    .refine((text) => /[\p{L}\p{N}\p{P}\p{S}]/u.test(text), 'Is blank');

function timeSchema(needsClock: boolean): z.ZodType<WrittenTime, string> {
  return z
    .string()
    .max(60)
    .describe("ISO or 09.01.2027 19:25. Without an offset it is in the game's time zone.")
    .transform((text, context) => {
      const time = readTime(text);
      if (time && (time.clock || !needsClock)) return time;
      context.addIssue(`Cannot read "${text}". Use a time such as 2027-01-09 19:25`);
      return z.NEVER;
    });
}

const clockSchema = z
  .string()
  .max(20)
  .transform((text, context) => {
    const time = readClock(text.trim());
    if (time?.rest === '' && time.clock.endsWith(':00')) return time.clock.slice(0, 5);
    context.addIssue(`Cannot read "${text}". Use a time of day such as 19:25`);
    return z.NEVER;
  });

const annuity = annuitySchema.strict().nullish();
const game = gameSchema.shape;

const sentGameSchema = z.strictObject({
  ...game,
  name: textOf(200),
  addOns: listOf(idSchema),
  drawDays: game.drawDays.max(MAX_MEMBERS),
  maxPanels: game.maxPanels.max(MAX_MEMBERS),
  drawTimes: boundedRecord(z.partialRecord(weekdaySchema, clockSchema), 7),
  timeZone: game.timeZone.max(80),
  addOnTerms: byId(addOnTermsSchema.extend({ name: textOf(200) }).strict()),
  systems: z.array(game.systems.element.extend({ id: textOf(80) }).strict()).max(1000),
  stakes: game.stakes.unwrap().unwrap().max(MAX_MEMBERS).nullish(),
  prizePlan: listOf(plannedPrizeSchema.extend({ annuity }).strict()).nullish(),
  annual: game.annual
    .unwrap()
    .unwrap()
    .extend({ shares: listOf(z.int().positive()).min(1) })
    .strict()
    .nullish(),
  since: timeSchema(false)
    .optional()
    .describe('For a correction: the past time from which this record replaces what was published'),
});
export type SentGame = z.infer<typeof sentGameSchema>;

const tableSchema = listOf(
  payoutRowSchema.extend({ description: z.string().max(1000).nullish(), annuity }).strict()
);
export type SentTable = z.infer<typeof tableSchema>;

const draw = drawSchema.shape;
const digits = draw.addOnResults.valueType.max(7);

const sentDrawSchema = z
  .strictObject({
    id: draw.id.max(91),
    gameId: idSchema.optional(),
    drawAt: timeSchema(true).optional(),
    deadlineAt: timeSchema(true).optional(),
    numbers: listOf(z.int()).optional(),
    extraNumbers: listOf(z.int()).optional(),
    superNumber: draw.superNumber,
    addOnResults: byId(digits).optional(),
    endings: byId(listOf(digits)).nullish(),
    jackpotCents: draw.jackpotCents.optional(),
    status: draw.status.optional(),
    payouts: tableSchema.optional(),
    addOnPayouts: byId(tableSchema).nullish(),
  })
  .describe('The id and what is new. The rest comes from the stored draw or the schedule.');
export type SentDraw = z.infer<typeof sentDrawSchema>;

const sentNewsSchema = z.strictObject({
  ...newsItemSchema.shape,
  title: textOf(1000),
  body: z.string().max(100_000),
  imageUrl: z.string().max(4000).pipe(newsItemSchema.shape.imageUrl).default(''),
  validFrom: timeSchema(false),
  validTo: timeSchema(false),
  order: z.int().default(0),
});
export type SentNews = z.infer<typeof sentNewsSchema>;

const records = <T extends z.ZodType>(
  member: T,
  max: number
): z.ZodDefault<z.ZodPreprocess<z.ZodArray<T>>> =>
  boundedList(member, { max, mostFaulty: MAX_FAULTS }).default([]);

export const publicationSchema = z.strictObject({
  games: records(sentGameSchema, MAX_GAMES),
  draws: records(sentDrawSchema, MAX_DRAWS),
  news: records(sentNewsSchema, MAX_NEWS),
  corrections: records(sentDrawSchema.shape.id.or(idSchema), MAX_DRAWS).describe(
    'The draws whose published results, and the games whose past versions, may be replaced'
  ),
  dryRun: z.boolean().default(false).describe('Check and list the changes, but make none'),
});
export type Publication = z.infer<typeof publicationSchema>;
