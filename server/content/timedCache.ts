// Keeps what was derived from an offer until the offer changes or the value's own time is up.
import { MINUTE_MS } from '../../domain/dates';
import type { Offer } from './catalogue';

/** `from` is the caller's to choose, so the number of keys needs a bound. */
const MOST_ENTRIES = 64;

export interface Timed<T> {
  value: T;
  /** Moments at which the value goes out of date, such as a draw or the start of a news item. */
  changesAt?: string[];
}

export interface TimedCache<T> {
  peek: (offer: Offer | undefined, key: string, now: number) => T | undefined;
  get: (offer: Offer, key: string, now: number, build: () => Promise<Timed<T>>) => Promise<T>;
}

export function timedCache<T>(): TimedCache<T> {
  const entries = new Map<string, { offer: Offer; from: number; until: number; value: T }>();

  const peek: TimedCache<T>['peek'] = (offer, key, now) => {
    const entry = entries.get(key);
    const holds = entry && entry.offer === offer && entry.from <= now && now < entry.until;
    return holds ? entry.value : undefined;
  };

  return {
    peek,
    async get(offer, key, now, build) {
      const cached = peek(offer, key, now);
      if (cached) return cached;
      const { value, changesAt = [] } = await build();
      // The full minute covers the change of day in every zone.
      const nextMinute = now - (now % MINUTE_MS) + MINUTE_MS;
      const coming = changesAt.map(Date.parse).filter((moment) => moment > now);
      const until = coming.reduce((a, b) => Math.min(a, b), nextMinute);
      entries.delete(key);
      entries.set(key, { offer, from: now, until, value });
      if (entries.size > MOST_ENTRIES) entries.delete(entries.keys().next().value as string);
      return value;
    },
  };
}
