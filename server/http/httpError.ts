// Errors as callers see them: `{code, message}` with a fitting status.
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

export class HttpError extends Error {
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

export function tryLater(status: number, code: string, why: string, seconds: number): HttpError {
  const httpError = new HttpError(status, code, `${why}. Try again in ${seconds} seconds.`);
  httpError.retryAfterSeconds = seconds;
  return httpError;
}

function asHttpError(error: FastifyError, request: FastifyRequest): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [{ instancePath, message }] = error.validation;
    const field = `${error.validationContext}${instancePath.replace(/\/$/, '').replaceAll('/', '.')}`;
    return new HttpError(400, 'badRequest', `${field}: ${message}`);
  }
  if (error.statusCode === 413) {
    const limit = request.routeOptions.bodyLimit;
    return new HttpError(413, 'tooLarge', `The body is larger than this call's ${limit} bytes`);
  }
  const { statusCode = 500, message } = error;
  return statusCode < 500 ? new HttpError(statusCode, 'badRequest', message) : undefined;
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
  const httpError = asHttpError(error, request);
  if (!httpError) request.log.error({ error: loggable(error) }, 'request failed');
  if (httpError?.logged) request.log.warn(httpError.logged, httpError.message);
  if (httpError?.retryAfterSeconds) reply.header('retry-after', httpError.retryAfterSeconds);
  const { statusCode, code, message, extra } =
    httpError ?? new HttpError(500, 'internal', 'The backend failed. Try again.');
  void reply.status(statusCode).send({ code, message, ...extra });
}
