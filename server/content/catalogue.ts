// Published content: written all or nothing, and read through a snapshot that follows the database.
import { setTimeout as sleep } from 'node:timers/promises';

import { shiftDate } from '../../domain/common/dates';
import { drawDate, type Draw, type KnownDraw } from '../../domain/content/draw';
import { drawGameId, findGame, type Game } from '../../domain/games/game';
import type { Database } from '../database/tables';
import type { Clock } from '../http/routing';
import { drawSpan, type AskedSpan } from './drawSpan';
import { scheduledOn, standingDraw } from './history';
import type { Publication } from './publicationSchema';
import { writePublication } from './publishing';
import { readSnapshot, type Offer } from './snapshot';
import { zonedTime } from './times';

/** How long an instance uses its snapshot before it checks the database for a newer revision. */
const SNAPSHOT_TRUST_MS = 1000;
/** How long a feed waits for that check before it falls back to the snapshot. */
const FEED_PATIENCE_MS = 500;

export interface Catalogue {
  /** The snapshot, unless a check of the database is due. */
  trustedOffer: () => Offer | undefined;
  offer: () => Promise<Offer>;
  /** Checks the database even if no check is due. */
  freshOffer: () => Promise<Offer>;
  /** As `offer`, but gives the last snapshot while the database is down or silent. */
  lastKnownOffer: () => Promise<Offer>;
  /** Published and scheduled draws, oldest first. */
  calendar: (game: Game, now: number, span?: AskedSpan) => Promise<Draw[]>;
  drawsById: (ids: readonly string[]) => Promise<KnownDraw[]>;
  /** A dry run gives a line for each change that it would make. */
  publish: (publication: Publication) => Promise<string[] | undefined>;
}

async function publishedDraws(
  db: Database,
  { recent, history }: Offer,
  gameId: string,
  { first, last }: { first: string; last: string }
): Promise<Draw[]> {
  if (first >= recent.since) {
    return recent.draws.filter(
      (draw) => draw.gameId === gameId && drawDate(draw) >= first && drawDate(draw) <= last
    );
  }
  const rows = await db
    .selectFrom('draws')
    .select(['record', 'own_times'])
    .where('game_id', '=', gameId)
    .where((eb) => eb.between('date', first, last))
    .execute();
  return rows.flatMap((row) => standingDraw(history, row) ?? []);
}

export function openCatalogue(db: Database, clock: Clock): Catalogue {
  let snapshot: Offer | undefined;
  let trustedUntil = 0;
  let loading: { offer: Promise<Offer>; waitedFor?: Promise<unknown> } | undefined;

  async function load(): Promise<Offer> {
    const { revision } = await db
      .selectFrom('content_revision')
      .selectAll()
      .executeTakeFirstOrThrow();
    if (snapshot?.revision !== revision) snapshot = await readSnapshot(db, revision, clock());
    trustedUntil = performance.now() + SNAPSHOT_TRUST_MS;
    return snapshot;
  }

  const look = (): NonNullable<typeof loading> =>
    (loading ??= { offer: load().finally(() => (loading = undefined)) });

  const trustedOffer = (): Offer | undefined =>
    performance.now() < trustedUntil ? snapshot : undefined;

  const offer = async (): Promise<Offer> => trustedOffer() ?? look().offer;

  async function freshOffer(): Promise<Offer> {
    // A check that is already running may have read an older revision.
    await Promise.allSettled([loading?.offer]);
    return look().offer;
  }

  async function lastKnownOffer(): Promise<Offer> {
    if (!snapshot || trustedOffer()) return offer();
    const current = look();
    await (current.waitedFor ??= Promise.race([
      Promise.allSettled([current.offer]),
      sleep(FEED_PATIENCE_MS, undefined, { ref: false }),
    ]));
    return snapshot;
  }

  return {
    trustedOffer,
    offer,
    freshOffer,
    lastKnownOffer,

    async calendar(game, now, asked = {}) {
      const known = await lastKnownOffer();
      const owner = findGame(known.games, drawGameId(game)) ?? game;
      const today = zonedTime(now, owner.timeZone).slice(0, 10);
      const span = drawSpan(asked, today);
      const byId = new Map<string, Draw>();
      const start = span.first > today ? span.first : today;
      for (let date = start; date <= span.last; date = shiftDate(date, 1)) {
        const draw = scheduledOn(known.history, owner.id, date);
        if (draw && Date.parse(draw.drawAt) > now) byId.set(draw.id, draw);
      }
      for (const draw of await publishedDraws(db, known, owner.id, span)) byId.set(draw.id, draw);
      return [...byId.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
    },

    async drawsById(ids) {
      const { history } = await offer();
      const rows = await db
        .selectFrom('draws')
        .select(['record', 'own_times', 'corrected'])
        .where('id', 'in', ids)
        .execute();
      return rows.flatMap((row) => {
        const draw = standingDraw(history, row);
        return draw ? { ...draw, corrected: row.corrected > 0 } : [];
      });
    },

    async publish(publication) {
      const changes = await db
        .transaction()
        .execute((trx) => writePublication(trx, publication, clock()));
      // It is published, whether or not this instance can read it back at once.
      await freshOffer().catch(() => (trustedUntil = 0));
      return changes;
    },
  };
}
