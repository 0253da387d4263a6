// Published content: written all or nothing, and read through a snapshot that follows the database.
import { shiftDate } from '../../domain/dates';
import { drawDate, type Draw } from '../../domain/draw';
import type { NewsItem } from '../../domain/feed';
import { drawGameId, findGame, type Game } from '../../domain/game';
import type { Database } from '../database/tables';
import { checkPublication, type Publication } from './publication';
import { scheduledDraws, zonedTime } from './schedule';

const FEED_DAYS = 56;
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
  /** Published and scheduled draws, oldest first, from `from` to eight weeks ahead. */
  calendar: (game: Game, now: number, from?: string) => Promise<Draw[]>;
  drawsById: (ids: readonly string[]) => Promise<Draw[]>;
  publish: (publication: Publication) => Promise<void>;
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
      .onConflict((c) => c.column('id').doUpdateSet({ record: (eb) => eb.ref('excluded.record') }))
      .execute();
  }
}

async function write(db: Database, publication: Publication): Promise<void> {
  const { games, draws, news } = publication;
  // First, so that publications queue on this row and each is checked against the one before.
  await db
    .updateTable('content_revision')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .execute();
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
    draws.map((d) => ({ ...row(d), game_id: d.gameId, date: drawDate(d) }))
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

    async calendar(game, now, from) {
      const owner = findGame((await offer()).games, drawGameId(game)) ?? game;
      const today = zonedTime(now, owner.timeZone).slice(0, 10);
      const first = from ?? shiftDate(today, -FEED_DAYS);
      const last = shiftDate(today, FEED_DAYS);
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
      return parsed(await db.selectFrom('draws').select('record').where('id', 'in', ids).execute());
    },

    async publish(publication) {
      await db.transaction().execute((trx) => write(trx, publication));
      // A load in flight may have read the revision before this one.
      await Promise.allSettled([loading]);
      trustedUntil = 0;
    },
  };
}
