// Published content: written all or nothing, and read through a snapshot that follows the database.
import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';

import { drawDate, type Draw, type KnownDraw } from '../../domain/draw';
import type { DrawChanges } from '../../domain/drawChanges';
import type { NewsItem } from '../../domain/feed';
import { drawGameId, findGame, type Game } from '../../domain/game';
import type { Database } from '../database/tables';
import { drawSpan, type AskedSpan } from './drawSpan';
import { checkPublication, type Publication } from './publication';
import { scheduledDraws, zonedTime } from './schedule';

const MOST_CHANGES = 500;
/** How long an instance trusts its snapshot before it looks for another instance's publication. */
const SNAPSHOT_TRUST_MS = 1000;
const ROWS_PER_INSERT = 500;

/** One object per revision, so that caches can hang on its identity. */
export interface Offer {
  revision: number;
  games: Game[];
  news: NewsItem[];
}

export interface Catalogue {
  /** The snapshot, while it needs no look at the database. */
  trustedOffer: () => Offer | undefined;
  offer: () => Promise<Offer>;
  /** Published and scheduled draws, oldest first. */
  calendar: (game: Game, now: number, span?: AskedSpan) => Promise<Draw[]>;
  drawsById: (ids: readonly string[]) => Promise<KnownDraw[]>;
  drawChanges: (after: number | undefined) => Promise<DrawChanges>;
  publish: (publication: Publication, now: number) => Promise<void>;
}

function parsed<T>(rows: readonly { record: string }[]): T[] {
  return rows.map(({ record }) => JSON.parse(record) as T);
}

async function readGames(db: Database): Promise<Game[]> {
  return parsed(await db.selectFrom('games').select('record').orderBy('position').execute());
}

async function upsert(
  db: Database,
  table: 'games' | 'draws' | 'news',
  rows: { id: string; record: string }[]
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflict((c) =>
        c
          .column('id')
          .doUpdateSet(
            Object.fromEntries(
              Object.keys(rows[0]).map((name) => [name, sql.ref(`excluded.${name}`)])
            )
          )
      )
      .execute();
  }
}

async function write(db: Database, publication: Publication, now: number): Promise<void> {
  const { games, draws, news } = publication;
  // First, so that publications queue on this row and each is checked against the one before.
  const last = await db
    .updateTable('content_revision')
    .set((eb) => ({ revision: eb.ref('revision') }))
    .returningAll()
    .executeTakeFirstOrThrow();
  // It follows the clock, so that a restored backup never gives a lost revision a second meaning.
  const revision = Math.max(last.revision + 1, Math.floor(now));
  await db.updateTable('content_revision').set({ revision }).execute();
  await db.insertInto('publications').values({ revision }).execute();
  const ids = draws.map(({ id }) => id);
  const storedRows =
    ids.length > 0 ? await db.selectFrom('draws').selectAll().where('id', 'in', ids).execute() : [];
  const stored = new Map(storedRows.map((row) => [row.id, row]));
  const marks = (draw: Draw): { revision: number; corrected: number } => {
    const old = stored.get(draw.id);
    if (!old) return { revision, corrected: 0 };
    const was = JSON.parse(old.record) as Draw;
    if (isDeepStrictEqual({ ...was, jackpotCents: draw.jackpotCents }, draw))
      return { revision: old.revision, corrected: old.corrected };
    return {
      revision,
      corrected: old.corrected || Number(was.status === draw.status && was.status !== 'upcoming'),
    };
  };
  const before = await readGames(db);
  const merged = new Map([...before, ...games].map((game) => [game.id, game]));
  checkPublication(publication, [...merged.values()]);
  const row = (record: { id: string }): { id: string; record: string } => ({
    id: record.id,
    record: JSON.stringify(record),
  });
  const order = [...merged.keys()];
  await upsert(
    db,
    'games',
    games.map((game) => ({ ...row(game), position: order.indexOf(game.id) }))
  );
  await upsert(
    db,
    'draws',
    draws.map((d) => ({ ...row(d), ...marks(d), game_id: d.gameId, date: drawDate(d) }))
  );
  await upsert(db, 'news', news.map(row));
}

export function openCatalogue(db: Database): Catalogue {
  let snapshot: Offer | undefined;
  let trustedUntil = 0;
  let loading: Promise<Offer> | undefined;

  async function load(): Promise<Offer> {
    const { revision } = await db
      .selectFrom('content_revision')
      .selectAll()
      .executeTakeFirstOrThrow();
    if (snapshot?.revision !== revision) {
      const news = await db.selectFrom('news').select('record').orderBy('id').execute();
      snapshot = { revision, games: await readGames(db), news: parsed(news) };
    }
    trustedUntil = performance.now() + SNAPSHOT_TRUST_MS;
    return snapshot;
  }

  const trustedOffer = (): Offer | undefined =>
    performance.now() < trustedUntil ? snapshot : undefined;

  async function offer(): Promise<Offer> {
    return trustedOffer() ?? (loading ??= load().finally(() => (loading = undefined)));
  }

  return {
    trustedOffer,
    offer,

    async calendar(game, now, span = {}) {
      const owner = findGame((await offer()).games, drawGameId(game)) ?? game;
      const today = zonedTime(now, owner.timeZone).slice(0, 10);
      const { first, last } = drawSpan(span, today);
      const rows = await db
        .selectFrom('draws')
        .select('record')
        .where('game_id', '=', owner.id)
        .where((eb) => eb.between('date', first, last))
        .execute();
      const scheduled = scheduledDraws(owner, first > today ? first : today, last).filter(
        (draw) => Date.parse(draw.drawAt) > now
      );
      const byId = new Map([...scheduled, ...parsed<Draw>(rows)].map((draw) => [draw.id, draw]));
      return [...byId.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
    },

    async drawsById(ids) {
      const rows = await db
        .selectFrom('draws')
        .select(['record', 'corrected'])
        .where('id', 'in', ids)
        .execute();
      return parsed<Draw>(rows).map((draw, at) => ({ ...draw, corrected: rows[at].corrected > 0 }));
    },

    async drawChanges(after) {
      const { revision } = await offer();
      const unlisted = { revision, changes: [], recheckAll: true };
      if (after === undefined) return unlisted;
      const known = await db
        .selectFrom('publications')
        .selectAll()
        .where('revision', '=', after)
        .executeTakeFirst();
      if (!known) return unlisted;
      const rows = await db
        .selectFrom('draws')
        .select(['id as drawId', 'revision', 'corrected'])
        .where('revision', '>', after)
        .orderBy('revision')
        .orderBy('id')
        .limit(MOST_CHANGES + 1)
        .execute();
      if (rows.length > MOST_CHANGES) return unlisted;
      const changes = rows.map((row) => ({ ...row, corrected: row.corrected > 0 }));
      // `after` may come from an instance whose snapshot is a moment newer.
      return { revision: Math.max(revision, after), changes, recheckAll: false };
    },

    async publish(publication, now) {
      await db.transaction().execute((trx) => write(trx, publication, now));
      // A load in flight may have read the revision before this one.
      await Promise.allSettled([loading]);
      trustedUntil = 0;
    },
  };
}
