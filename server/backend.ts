// Assembles the backend: plumbing first, then each group of routes.
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { MINUTE_MS } from '../domain/common/dates';
import { openCatalogue } from './content/catalogue';
import { backOfficeRoutes, feedRoutes } from './content/routes';
import type { Database } from './database/tables';
import { cleanUp } from './handover/cleanUp';
import { basketReview } from './handover/review';
import { appHandoverRoutes, websiteHandoverRoutes } from './handover/routes';
import { healthRoute } from './health';
import { clientOf } from './http/client';
import { answerError, loggable, HttpError } from './http/httpError';
import type { Clock, Router } from './http/routing';
import { SECURITY_HEADERS } from './http/securityHeaders';
import { receiptRoutes } from './receipts/routes';
import type { BackendSettings } from './settings';
import { timeRoute } from './timeRoute';

const SMALL_BODY_BYTES = 16 * 1024;
const CLEAN_UP_EVERY_MS = 10 * MINUTE_MS;

export interface BackendOptions {
  db: Database;
  settings: BackendSettings;
  clock?: Clock;
  demo?: boolean;
  logStream?: { write: (line: string) => void };
  /** Registers what must see every route, such as the OpenAPI collector or the demo's switches. */
  before?: (router: Router) => PromiseLike<unknown> | void;
  /** Takes requests that match no route. It may decline by returning false. */
  fallback?: (request: FastifyRequest, reply: FastifyReply) => boolean;
}

/** Logs the route's pattern, never the URL, which holds ids and tokens. */
function logAnswers(router: Router): void {
  router.addHook(
    'onResponse',
    ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
      const entry = {
        method,
        route: routeOptions.url,
        status: statusCode,
        ms: Math.round(elapsedTime),
      };
      log[statusCode < 500 ? 'info' : 'warn'](entry, 'answered');
      done();
    }
  );
}

function keepTidy(router: Router, db: Database, clock: Clock): void {
  const tidy = (): Promise<void> =>
    cleanUp(db, clock()).catch((error: unknown) => {
      router.log.error({ error: loggable(error) }, 'clean-up failed');
    });
  const timer = setInterval(tidy, CLEAN_UP_EVERY_MS).unref();
  router.addHook('onReady', tidy).addHook('onClose', async () => clearInterval(timer));
}

export async function buildBackend(options: BackendOptions): Promise<Router> {
  const { db, settings, clock = Date.now, demo = false } = options;
  const router = Fastify({
    logger: { level: settings.LOG_LEVEL, stream: options.logStream },
    logController: new LogController({ disableRequestLogging: true }),
    // A request logs one line, so it needs no logger of its own.
    childLoggerFactory: (logger) => logger,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();
  router.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  router.setErrorHandler(answerError).setNotFoundHandler((request, reply) => {
    if (!options.fallback?.(request, reply)) throw new HttpError(404, 'notFound', 'No such call');
  });
  // Not on request: a feed's ready answer holds these already, and skips this hook.
  router.addHook('onSend', (_, reply, payload, done) => {
    for (const [name, value] of Object.entries(SECURITY_HEADERS))
      if (!reply.hasHeader(name)) reply.header(name, value);
    done(null, payload);
  });
  await router.register(rateLimit, {
    global: false,
    keyGenerator: clientOf,
    max: settings.RATE_LIMIT_PER_MIN,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_, { after }) =>
      new HttpError(429, 'rateLimited', `Too many requests. Try again in ${after}.`),
  });
  await options.before?.(router);

  const catalogue = openCatalogue(db, clock);
  const website = settings.OPERATOR_SITE_URL;
  const site = { accountUrl: `${website}/account`, registerUrl: `${website}/register`, demo };
  feedRoutes(router, { catalogue, clock, site, settings });
  timeRoute(router, clock);
  healthRoute(router, db, clock);
  await router.register(async (logged: Router) => {
    const parts = { db, clock, settings, catalogue, review: basketReview(catalogue) };
    logAnswers(logged);
    appHandoverRoutes(logged, parts);
    websiteHandoverRoutes(logged, parts);
    receiptRoutes(logged, parts);
    backOfficeRoutes(logged, catalogue, settings.BACKOFFICE_SECRET);
  });
  keepTidy(router, db, clock);
  return router;
}
