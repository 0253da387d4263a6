// `GET /health`: whether this instance could store a handover right now.
import { randomBytes } from 'node:crypto';

import { LRUCache } from 'lru-cache';
import * as z from 'zod';

import { errorBodySchema } from '../domain/common/errorBody';
import type { Database } from './database/tables';
import { randomToken } from './handover/appSteps';
import { loggable, HttpError } from './http/httpError';
import type { Clock, Router } from './http/routing';

/** The route is public, so its answer is cached briefly. */
const KEPT_MS = 1000;
/** Larger than an ordinary basket, so that the check fails before real handovers do on a full disk. */
const TRIAL_BYTES = 16 * 1024;

/** Stores a handover and removes it. If that stops halfway, the clean-up deletes it later. */
async function tryWriting(db: Database, now: number): Promise<void> {
  const id = randomToken();
  await db
    .insertInto('handovers')
    .values({
      id,
      token: id,
      key_hash: id,
      body_hash: randomBytes(TRIAL_BYTES / 2).toString('hex'),
      status: 'expired',
      created_at: now,
      changed_at: now,
      return_url: '',
      language: 'de',
      items: '[]',
    })
    .execute();
  await db.deleteFrom('handovers').where('id', '=', id).execute();
}

export function healthRoute(router: Router, db: Database, clock: Clock): void {
  const verdict = new LRUCache<'writes', boolean>({
    max: 1,
    ttl: KEPT_MS,
    fetchMethod: () =>
      tryWriting(db, clock()).then(
        () => true,
        (error: unknown) => {
          router.log.error({ error: loggable(error) }, 'health check failed');
          return false;
        }
      ),
  });
  const schema = {
    summary: 'Whether this instance can write to its database',
    tags: ['operations'],
    response: { 200: z.object({ status: z.literal('ok') }), 503: errorBodySchema },
  };
  router.get('/health', { schema }, async () => {
    if (await verdict.fetch('writes')) return { status: 'ok' as const };
    throw new HttpError(503, 'databaseDown', 'The database does not answer, or takes no writes');
  });
}
