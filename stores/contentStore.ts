// The content feed and its cache. Only a valid answer replaces what is known.
import * as z from 'zod';
import { create } from 'zustand';

import { MINUTE_MS } from '../domain/common/dates';
import type { Draw } from '../domain/content/draw';
import {
  drawsFeedSchema,
  newsFeedSchema,
  offerSchema,
  siteSchema,
  type NewsItem,
  type Site,
} from '../domain/content/feed';
import { recentStart, type ArchivePage } from '../domain/content/pastDraws';
import { drawGameId, type Game } from '../domain/games/game';
import type { BackendClient } from '../services/backendClient';
import type { StoredValue } from '../services/storage/localData';
import type { MigrationStep } from '../services/storage/migrate';
import { memoize } from '../utils/memoize';
import type { BoundStore } from './listState';
import { OFFER_MIGRATIONS } from './offerMigrations';
import type { StoreDeps } from './storeDeps';

/** A screen that is opened with a copy older than this asks again. */
const FRESH_MS = MINUTE_MS;

export interface Feed<T> {
  key: string;
  schema: z.ZodType<T>;
  /** For the cached copy. */
  migrations?: readonly MigrationStep[];
  fetch: (backend: BackendClient, now: number) => Promise<T | undefined>;
}

function feedAt<T>(key: string, path: string, schema: z.ZodType<T>): Feed<T> {
  return { key, schema, fetch: (backend) => backend.fetchFeed(path, schema) };
}

function recentDraws(gameId: string): Feed<Draw[]> {
  const schema = drawsFeedSchema(gameId);
  const path = `/draws?gameId=${gameId}`;
  return {
    key: `draws.${gameId}`,
    schema,
    async fetch(backend, now) {
      const draws = await backend.fetchFeed(`${path}&from=${recentStart(now)}`, schema);
      // When a result is late, the feed's own span of eight weeks holds the one before.
      const lacksResult = draws?.every(({ status }) => status === 'upcoming');
      return lacksResult ? backend.fetchFeed(path, schema) : draws;
    },
  };
}

function archivePage(gameId: string, { from, to }: ArchivePage): Feed<Draw[]> {
  return feedAt(
    `archive.${gameId}${to ? `.${to}` : ''}`,
    `/draws?gameId=${gameId}&from=${from}${to ? `&to=${to}` : ''}`,
    drawsFeedSchema(gameId)
  );
}

export const FEEDS = {
  games: { ...feedAt<Game[]>('games', '/games', offerSchema), migrations: OFFER_MIGRATIONS },
  news: feedAt<NewsItem[]>('news', '/news', newsFeedSchema),
  site: feedAt<Site>('site', '/site', siteSchema),
  draws: memoize(recentDraws),
  archive: memoize(archivePage),
};

export interface FeedEntry<T> {
  data?: T;
  fetchedAt?: number;
  /** The last try brought no valid answer. */
  failed?: boolean;
}

export interface ContentState {
  entries: Record<string, FeedEntry<unknown> | undefined>;
  /** Rises with each `refreshAll`, so that older results on screen are fetched again too. */
  round: number;
  /** Per game, the date back to which the player has loaded older draws. */
  archiveReach: Record<string, string | undefined>;
  /** Shows the cached copy of everything that Home and the editor need, in one step. */
  loadCache: () => Promise<void>;
  refresh: <T>(feed: Feed<T>) => Promise<void>;
  refreshAll: () => Promise<void>;
  refreshIfOld: () => Promise<void>;
  reachBack: (gameId: string, date: string) => void;
  /** Keeps the answers that are still on their way out of the cache. */
  stopCaching: () => void;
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

export function drawFeedsOf(games: readonly Game[]): Feed<Draw[]>[] {
  return [...new Set(games.map(drawGameId))].map((id) => FEEDS.draws(id));
}

/** Older results can outgrow what Android holds in one value. They are then shown but not kept. */
const MAX_CACHED_CHARACTERS = 1_000_000;

export function createContentStore({ data, backend, clock }: StoreDeps): BoundStore<ContentState> {
  const caches = new Map<string, StoredValue<{ data: unknown; fetchedAt: number }>>();
  const inFlight = new Map<string, Promise<void>>();
  let refreshedAt: number | undefined;
  let wipes = 0;

  function cacheOf({
    key,
    schema,
    migrations,
  }: Feed<unknown>): StoredValue<{ data: unknown; fetchedAt: number }> {
    const cache =
      caches.get(key) ??
      data.value(`cache.${key}`, z.object({ data: schema, fetchedAt: z.number() }), migrations);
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

    async function fetchInto(feed: Feed<unknown>): Promise<void> {
      const wipesBefore = wipes;
      const answer = feed.fetch(backend, clock());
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
      if (text.length > MAX_CACHED_CHARACTERS || wipes !== wipesBefore) return;
      // The storage layer reports a failed write, and the screen has its content either way.
      await cacheOf(feed)
        .write(entry)
        .catch(() => undefined);
    }

    return {
      entries: {},
      round: 0,
      archiveReach: {},

      async loadCache() {
        const entries = await readCaches([FEEDS.games, FEEDS.news, FEEDS.site]);
        const draws = await readCaches(drawFeedsOf(gamesOf({ entries })));
        set((state) => ({ entries: { ...entries, ...draws, ...state.entries } }));
      },

      refresh(feed) {
        const { key } = feed;
        const running = inFlight.get(key) ?? fetchInto(feed).finally(() => inFlight.delete(key));
        inFlight.set(key, running);
        return running;
      },

      async refreshAll() {
        const { refresh, round } = get();
        refreshedAt = clock();
        set({ round: round + 1 });
        const known = drawFeedsOf(gamesOf(get()));
        const offer = refresh(FEEDS.games).then(() => {
          const added = drawFeedsOf(gamesOf(get())).filter(
            (f) => !known.some(({ key }) => key === f.key)
          );
          return Promise.all(added.map(refresh));
        });
        await Promise.all([offer, refresh(FEEDS.news), refresh(FEEDS.site), ...known.map(refresh)]);
      },

      async refreshIfOld() {
        // The first refresh comes from the app's start, after the first paint.
        if (refreshedAt === undefined) return;
        const failed = Object.values(get().entries).some((entry) => entry?.failed);
        if (failed || Math.abs(clock() - refreshedAt) >= FRESH_MS) await get().refreshAll();
      },

      reachBack: (gameId, date) =>
        set(({ archiveReach }) => ({ archiveReach: { ...archiveReach, [gameId]: date } })),

      stopCaching: () => void (wipes += 1),
    };
  });
}
