// The content feed for the app, and the back office's one call.
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { dateSchema, DAY_MS } from '../../domain/common/dates';
import { errorBodySchema } from '../../domain/common/errorBody';
import { drawSchema } from '../../domain/content/draw';
import { drawChangesSchema } from '../../domain/content/drawChanges';
import { currentNews, newsItemSchema, siteSchema, type Site } from '../../domain/content/feed';
import { findGame, gameSchema } from '../../domain/games/game';
import { requireBearer } from '../http/bearer';
import { HttpError } from '../http/httpError';
import { LARGE_BODY_BYTES, type Clock, type Router } from '../http/routing';
import type { BackendSettings } from '../settings';
import type { Catalogue } from './catalogue';
import { FEED_DAYS } from './drawSpan';
import { prepareAnswer, sendAnswer, type FeedAnswer } from './feedAnswer';
import { contentFaultSchema, readPublication } from './publication';
import { publicationSchema } from './publicationSchema';
import { changesAfter, type Offer } from './snapshot';
import { timedCache, type Timed } from './timedCache';

interface FeedParts {
  catalogue: Catalogue;
  clock: Clock;
  site: Site;
  settings: BackendSettings;
}

type Build = (offer: Offer, now: number) => Timed<unknown> | Promise<Timed<unknown>>;

/** For feeds whose keys the caller chooses: counts a client's cache misses, and throws past its limit. */
type MissLimit = (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>;

/** A span of old draws can be a megabyte to build, so its limit is the general one divided by this. */
const ARCHIVE_MISS_COST = 10;

const queryDateSchema = z
  .union([dateSchema, z.literal('')], { error: 'Use YYYY-MM-DD' })
  .optional();
const drawsQuerySchema = z.object({
  gameId: z.string().max(80),
  from: queryDateSchema,
  to: queryDateSchema,
});
const changesQuerySchema = z.object({
  after: z.string().max(15).regex(/^\d*$/, 'Use a revision').optional(),
});

export function feedRoutes(router: Router, { catalogue, clock, site, settings }: FeedParts): void {
  const answers = timedCache<FeedAnswer>(({ bytes }) => bytes);
  const limit = (max: number): MissLimit => router.rateLimit({ max }).bind(router);
  const archiveLimit = limit(Math.ceil(settings.RATE_LIMIT_PER_MIN / ARCHIVE_MISS_COST));
  const generalLimit = limit(settings.RATE_LIMIT_PER_MIN);

  function spanLimit(from: string, to: string): MissLimit | undefined {
    if (!from && !to) return undefined;
    return to || Date.parse(from) < clock() - FEED_DAYS * DAY_MS ? archiveLimit : generalLimit;
  }

  async function answerOf(
    reply: FastifyReply,
    key: string,
    build: Build,
    missLimit?: MissLimit
  ): Promise<FeedAnswer> {
    const offer = await catalogue.lastKnownOffer();
    const now = clock();
    if (!answers.peek(offer, key, now)) await missLimit?.(reply.request, reply);
    try {
      return await answers.get(offer, key, now, async () => {
        const { value, changesAt } = await build(offer, now);
        return { value: await prepareAnswer(value), changesAt };
      });
    } catch (error) {
      // Old draws come from the database. While it is down, the last answer is the best there is.
      const last = !(error instanceof HttpError) && answers.outdated(offer, key);
      if (!last) throw error;
      return last;
    }
  }

  function serve(reply: FastifyReply, key: string, build: Build, missLimit?: MissLimit): void {
    const ready = answers.peek(catalogue.trustedOffer(), key, clock());
    if (ready) return sendAnswer(reply, ready);
    answerOf(reply, key, build, missLimit).then(
      (answer) => sendAnswer(reply, answer),
      (error: unknown) => reply.send(error)
    );
  }

  const documented = (summary: string, answer: z.ZodType): object => ({
    summary,
    tags: ['app'],
    response: { 200: answer, '4xx': errorBodySchema },
  });

  router.get('/games', { schema: documented('The offer', z.array(gameSchema)) }, (_, reply) =>
    serve(reply, 'games', ({ games }) => ({ value: games }))
  );

  router.get('/site', { schema: documented("The website's links", siteSchema) }, (_, reply) =>
    serve(reply, 'site', () => ({ value: site }))
  );

  router.get('/news', { schema: documented('Valid news', z.array(newsItemSchema)) }, (_, reply) =>
    serve(reply, 'news', ({ news }, now) => ({
      value: currentNews(news, now),
      changesAt: news.flatMap((item) => [item.validFrom, item.validTo]),
    }))
  );

  const drawsSchema = {
    ...documented("A game's draws, oldest first, up to eight weeks ahead", z.array(drawSchema)),
    querystring: drawsQuerySchema,
  };
  router.get('/draws', { schema: drawsSchema }, ({ query }, reply) => {
    const { gameId, from = '', to = '' } = query;
    serve(
      reply,
      `draws/${from}/${to}/${gameId}`,
      async ({ games }, now) => {
        const game = findGame(games, gameId);
        if (!game) throw new HttpError(404, 'unknownGame', 'No such game is on offer');
        const draws = await catalogue.calendar(game, now, { from, to });
        return { value: draws, changesAt: draws.map((draw) => draw.drawAt) };
      },
      spanLimit(from, to)
    );
  });

  const changesSchema = {
    ...documented('The draws that had news after a content revision', drawChangesSchema),
    querystring: changesQuerySchema,
  };
  router.get('/draw-changes', { schema: changesSchema }, ({ query }, reply) => {
    const after = query.after ? Number(query.after) : undefined;
    serve(
      reply,
      `changes/${after}`,
      async (offer) => {
        // The revision may come from an instance whose snapshot is a moment newer.
        const isAhead = after !== undefined && after > offer.revision;
        return { value: changesAfter(isAhead ? await catalogue.freshOffer() : offer, after) };
      },
      generalLimit
    );
  });
}

export function backOfficeRoutes(router: Router, catalogue: Catalogue, secret: string): void {
  router.post(
    '/backoffice/content',
    {
      onRequest: requireBearer(secret),
      bodyLimit: LARGE_BODY_BYTES,
      // `readPublication` checks the body, so that a type error names its record too.
      validatorCompiler: () => () => true,
      schema: {
        summary: 'Publish games, draws and news by id, all or nothing',
        tags: ['back office'],
        security: [{ backOffice: [] }],
        body: publicationSchema,
        response: {
          200: z.object({
            games: z.int(),
            draws: z.int(),
            news: z.int(),
            changes: z.array(z.string()).optional().describe('In a dry run: what would change'),
          }),
          422: errorBodySchema.extend({ problems: z.array(contentFaultSchema) }),
          '4xx': errorBodySchema,
        },
      },
    },
    async (request) => {
      const publication = readPublication(request.body);
      const changes = await catalogue.publish(publication);
      const { games, draws, news } = publication;
      return { games: games.length, draws: draws.length, news: news.length, changes };
    }
  );
}
