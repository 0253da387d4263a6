// What every group of routes is given.
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

export type Router = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Clock = () => number;

export const LARGE_BODY_BYTES = 4 * 1024 * 1024;

/** Route config that counts calls per client. */
export const RATE_LIMITED = { rateLimit: {} };
