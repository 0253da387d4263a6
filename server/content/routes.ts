// The content feed for the app, and the back office's one call.
import type { FastifyReply } from 'fastify';
import * as z from 'zod';

import { dateSchema } from '../../domain/dates';
import { drawSchema } from '../../domain/draw';
import { drawChangesSchema } from '../../domain/drawChanges';
import { currentNews, newsItemSchema, siteSchema, type Site } from '../../domain/feed';
import { findGame, gameSchema } from '../../domain/game';
import { errorBodySchema } from '../../domain/handover';
import { requireBearer } from '../http/bearer';
import { Refusal } from '../http/refusal';
import { LARGE_BODY_BYTES, type Clock, type Router } from '../http/routing';
import type { Catalogue, Offer } from './catalogue';
import { prepareAnswer, sendAnswer, type FeedAnswer } from './feedAnswer';
import { contentFaultSchema, publicationSchema, readPublication } from './publication';
import { timedCache, type Timed } from './timedCache';

interface FeedParts {
  catalogue: Catalogue;
  clock: Clock;
  site: Site;
}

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

export function feedRoutes(router: Router, { catalogue, clock, site }: FeedParts): void {
  const answers = timedCache<FeedAnswer>();

  type Build = (offer: Offer, now: number) => Timed<unknown> | Promise<Timed<unknown>>;

  async function buildAndSend(reply: FastifyReply, key: string, build: Build): Promise<void> {
    try {
      const offer = await catalogue.offer();
      const now = clock();
      const answer = await answers.get(offer, key, now, async () => {
        const { value, changesAt } = await build(offer, now);
        return { value: await prepareAnswer(value), changesAt };
      });
      sendAnswer(reply, answer);
    } catch (error) {
      reply.send(error);
    }
  }

  function serve(reply: FastifyReply, key: string, build: Build): void {
    const ready = answers.peek(catalogue.trustedOffer(), key, clock());
    if (ready) sendAnswer(reply, ready);
    else void buildAndSend(reply, key, build);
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
  router.get(
    '/draws',
    { schema: drawsSchema },
    ({ query: { gameId, from = '', to = '' } }, reply) =>
      serve(reply, `draws/${from}/${to}/${gameId}`, async ({ games }, now) => {
        const game = findGame(games, gameId);
        if (!game) throw new Refusal(404, 'unknownGame', 'No such game is on offer');
        const draws = await catalogue.calendar(game, now, { from, to });
        return { value: draws, changesAt: draws.map((draw) => draw.drawAt) };
      })
  );

  const changesSchema = {
    ...documented('The draws that had news after a content revision', drawChangesSchema),
    querystring: changesQuerySchema,
  };
  router.get('/draw-changes', { schema: changesSchema }, ({ query: { after = '' } }, reply) =>
    serve(reply, `changes/${after}`, async () => ({
      value: await catalogue.drawChanges(after ? Number(after) : undefined),
    }))
  );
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
        summary: 'Insert or replace games, draws and news by id, all or nothing',
        tags: ['back office'],
        security: [{ backOffice: [] }],
        body: publicationSchema,
        response: {
          200: z.object({ games: z.int(), draws: z.int(), news: z.int() }),
          422: errorBodySchema.extend({ problems: z.array(contentFaultSchema) }),
          '4xx': errorBodySchema,
        },
      },
    },
    async (request) => {
      const publication = readPublication(request.body);
      await catalogue.publish(publication, Date.now());
      const { games, draws, news } = publication;
      return { games: games.length, draws: draws.length, news: news.length };
    }
  );
}
