// Counts each client's unknown order numbers, so that trying numbers finds next to nothing.
import { LRUCache } from 'lru-cache';

import { MINUTE_MS } from '../../domain/common/dates';
import { tryLater } from '../http/httpError';

const SHARE_OF_RATE_LIMIT = 20;
const MAX_CLIENTS = 20_000;

export interface GuessLimit {
  /** Refuses a client past the limit, known numbers too: an answer would tell them apart. */
  check: (client: string) => void;
  count: (client: string) => void;
}

export function guessLimit(ratePerMinute: number): GuessLimit {
  const most = Math.ceil(ratePerMinute / SHARE_OF_RATE_LIMIT);
  const guesses = new LRUCache<string, { count: number }>({ max: MAX_CLIENTS, ttl: MINUTE_MS });
  return {
    check(client) {
      if ((guesses.get(client)?.count ?? 0) < most) return;
      const seconds = Math.ceil(guesses.getRemainingTTL(client) / 1000);
      throw tryLater(429, 'rateLimited', 'Too many unknown order numbers', seconds);
    },
    count(client) {
      const counter = guesses.get(client);
      if (counter) counter.count += 1;
      else guesses.set(client, { count: 1 });
    },
  };
}
