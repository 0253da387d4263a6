// Guards the website's and the back office's calls.
import { hash, timingSafeEqual } from 'node:crypto';

import type { onRequestAsyncHookHandler } from 'fastify';

import { HttpError } from './httpError';

/** Runs before the body is read, and compares in constant time. */
export function requireBearer(secret: string): onRequestAsyncHookHandler {
  const expected = hash('sha256', secret, 'buffer');
  return async (request, reply) => {
    const given = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    if (timingSafeEqual(hash('sha256', given, 'buffer'), expected)) return;
    reply.header('www-authenticate', 'Bearer');
    throw new HttpError(401, 'unauthorized', 'The bearer secret is missing or wrong');
  };
}
