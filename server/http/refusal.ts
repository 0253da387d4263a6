// Errors as callers see them: `{code, message}` with a fitting status.
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

export class Refusal extends Error {
  /** What the log says about it beyond the status. Never an id, token, secret or order number. */
  logged?: object;
  retryAfterSeconds?: number;

  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly extra: object = {}
  ) {
    super(message);
  }
}

export function tryLater(status: number, code: string, why: string, seconds: number): Refusal {
  const refusal = new Refusal(status, code, `${why}. Try again in ${seconds} seconds.`);
  refusal.retryAfterSeconds = seconds;
  return refusal;
}

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [{ instancePath, message }] = error.validation;
    const field = `${error.validationContext}${instancePath.replace(/\/$/, '').replaceAll('/', '.')}`;
    return new Refusal(400, 'badRequest', `${field}: ${message}`);
  }
  if (error.statusCode === 413) {
    const limit = request.routeOptions.bodyLimit;
    return new Refusal(413, 'tooLarge', `The body is larger than this call's ${limit} bytes`);
  }
  const { statusCode = 500, message } = error;
  return statusCode < 500 ? new Refusal(statusCode, 'badRequest', message) : undefined;
}

/** Messages of foreign errors can quote ids and order numbers, so logs get the code and frames. */
export function loggable(error: unknown): object {
  const { name, code, stack = '' } = error as Partial<FastifyError>;
  return { name, code, frames: stack.split('\n').filter((line) => /^\s+at /.test(line)) };
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const refusal = asRefusal(error, request);
  if (!refusal) request.log.error({ error: loggable(error) }, 'request failed');
  if (refusal?.logged) request.log.warn(refusal.logged, refusal.message);
  if (refusal?.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  const { statusCode, code, message, extra } =
    refusal ?? new Refusal(500, 'internal', 'The backend failed. Try again.');
  void reply.status(statusCode).send({ code, message, ...extra });
}
