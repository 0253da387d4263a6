// The content feed and its cache. Only a valid answer replaces what is known.
import * as z from 'zod';
import { create } from 'zustand';

import { DAY_MS } from '../domain/dates';
import { drawSchema, type Draw } from '../domain/draw';
import { newsItemSchema, offerSchema, siteSchema, type NewsItem, type Site } from '../domain/feed';
import { drawGameId, type Game } from '../domain/game';
import type { StoredValue } from '../services/storage/localData';
import type { Platform } from './platform';
import type { Bound } from './shelfState';

/** Enough for the latest results. Results asks for more when the player goes further back. */
const RECENT_DAYS = 8;

export interface Feed<T> {
  key: string;
  schema: z.ZodType<T>;
  path: (now: number) => string;
}

const drawsSchema = z.array(drawSchema);

function drawsFeed(key: string, gameId: string, daysBack: number): Feed<Draw[]> {
  const from = (now: number): string =>
    new Date(now - daysBack * DAY_MS).toISOString().slice(0, 10);
  return { key, schema: drawsSchema, path: (now) => `/draws?gameId=${gameId}&from=${from(now)}` };
}

export const FEEDS = {
  games: { key: 'games', schema: offerSchema, path: () => '/games' } as Feed<Game[]>,
  news: { key: 'news', schema: z.array(newsItemSchema), path: () => '/news' } as Feed<NewsItem[]>,
  site: { key: 'site', schema: siteSchema, path: () => '/site' } as Feed<Site>,
  draws: (gameId: string): Feed<Draw[]> => drawsFeed(`draws.${gameId}`, gameId, RECENT_DAYS),
  archive: (gameId: string, daysBack: number): Feed<Draw[]> =>
    drawsFeed(`archive.${gameId}`, gameId, daysBack),
};

export interface FeedEntry<T> {
  data?: T;
  fetchedAt?: number;
  /** The last try brought no valid answer. */
  failed?: boolean;
}

export interface ContentState {
  entries: Record<string, FeedEntry<unknown> | undefined>;
  /** Shows the cached copy of everything that Home and the editor need, in one step. */
  loadCache: () => Promise<void>;
  refresh: <T>(feed: Feed<T>) => Promise<void>;
  refreshAll: () => Promise<void>;
}

const UNKNOWN: FeedEntry<never> = {};
const NO_DRAWS: Draw[] = [];
const NO_GAMES: Game[] = [];

export function entryOf<T>(state: Pick<ContentState, 'entries'>, feed: Feed<T>): FeedEntry<T> {
  return (state.entries[feed.key] as FeedEntry<T> | undefined) ?? UNKNOWN;
}

export function gamesOf(state: Pick<ContentState, 'entries'>): Game[] {
  return entryOf(state, FEEDS.games).data ?? NO_GAMES;
}

export function drawsOf(state: Pick<ContentState, 'entries'>, game: Game | undefined): Draw[] {
  return (game && entryOf(state, FEEDS.draws(drawGameId(game))).data) ?? NO_DRAWS;
}

function drawFeedsOf(games: readonly Game[]): Feed<Draw[]>[] {
  return [...new Set(games.map(drawGameId))].map(FEEDS.draws);
}

/** Older results can outgrow what Android holds in one value. They are then shown but not kept. */
const MOST_CACHED_CHARACTERS = 1_000_000;

export function createContentStore({ data, backend, clock }: Platform): Bound<ContentState> {
  const caches = new Map<string, StoredValue<{ data: unknown; fetchedAt: number }>>();
  const inFlight = new Map<string, Promise<void>>();

  function cacheOf({
    key,
    schema,
  }: Feed<unknown>): StoredValue<{ data: unknown; fetchedAt: number }> {
    const cache =
      caches.get(key) ??
      data.value(`cache.${key}`, z.object({ data: schema, fetchedAt: z.number() }));
    caches.set(key, cache);
    return cache;
  }

  async function readCaches(feeds: Feed<unknown>[]): Promise<ContentState['entries']> {
    return Object.fromEntries(
      await Promise.all(feeds.map(async (f) => [f.key, await cacheOf(f).read()]))
    );
  }

  return create<ContentState>((set, get) => {
    const show = ({ key }: Feed<unknown>, entry: FeedEntry<unknown>): void =>
      set(({ entries }) => ({ entries: { ...entries, [key]: entry } }));

    async function fetchInto(feed: Feed<unknown>, path: string): Promise<void> {
      const answer = backend.fetchFeed(path, feed.schema);
      const cached = entryOf(get(), feed).data ? undefined : await cacheOf(feed).read();
      if (cached && !entryOf(get(), feed).data) show(feed, cached);
      const fresh = await answer;
      const known = entryOf(get(), feed);
      if (fresh === undefined) return show(feed, { ...known, failed: true });
      const text = JSON.stringify(fresh);
      // Unchanged content keeps its identity, so that nothing is drawn again.
      const entry = {
        data: text === JSON.stringify(known.data) ? known.data : fresh,
        fetchedAt: clock(),
      };
      show(feed, entry);
      if (text.length > MOST_CACHED_CHARACTERS) return;
      // The storage layer reports a failed write, and the screen has its content either way.
      await cacheOf(feed)
        .write(entry)
        .catch(() => undefined);
    }

    return {
      entries: {},

      async loadCache() {
        const entries = await readCaches([FEEDS.games, FEEDS.news, FEEDS.site]);
        const draws = await readCaches(drawFeedsOf(gamesOf({ entries })));
        set((state) => ({ entries: { ...entries, ...draws, ...state.entries } }));
      },

      refresh(feed) {
        const path = feed.path(clock());
        const running =
          inFlight.get(path) ?? fetchInto(feed, path).finally(() => inFlight.delete(path));
        inFlight.set(path, running);
        return running;
      },

      async refreshAll() {
        const { refresh } = get();
        const known = drawFeedsOf(gamesOf(get()));
        const offer = refresh(FEEDS.games).then(() => {
          const added = drawFeedsOf(gamesOf(get())).filter(
            (f) => !known.some(({ key }) => key === f.key)
          );
          return Promise.all(added.map(refresh));
        });
        await Promise.all([offer, refresh(FEEDS.news), refresh(FEEDS.site), ...known.map(refresh)]);
      },
    };
  });
}
