// The time for the app. It is a call of its own, since a feed's answer may come from a cache.
import { backendTimeSchema } from '../domain/common/backendTime';
import type { Clock, Router } from './http/routing';

export function timeRoute(router: Router, clock: Clock): void {
  const schema = {
    summary: 'The time by which deadlines are judged. Never cached.',
    tags: ['app'],
    response: { 200: backendTimeSchema },
  };
  router.get('/time', { schema }, async () => ({ now: new Date(clock()).toISOString() }));
}
