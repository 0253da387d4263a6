// Keeps what was derived from an offer until the offer changes or the value expires.
import { LRUCache } from 'lru-cache';

import { MINUTE_MS } from '../../domain/common/dates';
import type { Offer } from './snapshot';

/** Bounded, since the keys hold dates and revisions that callers choose. */
const MAX_ENTRIES = 2000;
const MAX_BYTES = 16 * 2 ** 20;

export interface Timed<T> {
  value: T;
  /** Moments at which the value goes out of date, such as a draw or the start of a news item. */
  changesAt?: string[];
}

export interface TimedCache<T> {
  peek: (offer: Offer | undefined, key: string, now: number) => T | undefined;
  /** Callers who miss the same key at once share one build. */
  get: (offer: Offer, key: string, now: number, build: () => Promise<Timed<T>>) => Promise<T>;
  /** The value that was built last for this offer, even if it has expired. */
  outdated: (offer: Offer, key: string) => T | undefined;
}

interface Entry<T> {
  from: number;
  until: number;
  value: T;
}

export function timedCache<T>(bytesOf: (value: T) => number = () => 1): TimedCache<T> {
  const entries = new LRUCache<string, Entry<T> & { revision: number }>({
    max: MAX_ENTRIES,
    maxSize: MAX_BYTES,
    sizeCalculation: ({ value }) => bytesOf(value),
  });
  const building = new Map<string, Promise<T>>();

  function entryOf(offer: Offer | undefined, key: string): Entry<T> | undefined {
    const entry = entries.get(key);
    return entry?.revision === offer?.revision ? entry : undefined;
  }

  const peek: TimedCache<T>['peek'] = (offer, key, now) => {
    const entry = entryOf(offer, key);
    return entry && entry.from <= now && now < entry.until ? entry.value : undefined;
  };

  const buildAndKeep: TimedCache<T>['get'] = async ({ revision }, key, now, build) => {
    const { value, changesAt = [] } = await build();
    // Expires at the next full minute at the latest, which covers midnight in every zone.
    const nextMinute = now - (now % MINUTE_MS) + MINUTE_MS;
    const coming = changesAt.map(Date.parse).filter((moment) => moment > now);
    const until = coming.reduce((a, b) => Math.min(a, b), nextMinute);
    entries.set(key, { revision, from: now, until, value });
    return value;
  };

  return {
    peek,
    outdated: (offer, key) => entryOf(offer, key)?.value,
    async get(offer, key, now, build) {
      const name = `${offer.revision} ${key}`;
      const known = peek(offer, key, now) ?? building.get(name);
      if (known) return known;
      const built = buildAndKeep(offer, key, now, build).finally(() => building.delete(name));
      building.set(name, built);
      return built;
    },
  };
}
