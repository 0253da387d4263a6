// One publication, inside its transaction: check it against what is stored, then write what changes.
import { setImmediate } from 'node:timers/promises';

import { sql, type InsertObject } from 'kysely';

import { drawDate } from '../../domain/content/draw';
import type { NewsItem } from '../../domain/content/feed';
import { findGame, type GameFault } from '../../domain/games/game';
import type { Database, DrawRow, Tables } from '../database/tables';
import { differences, shown, type Difference } from './differences';
import { reviewDraw, type DrawChange, type DrawContext } from './drawReview';
import { gameFaults } from './gameChecks';
import { correctionFaults, gameChange, type GameChange } from './gameReview';
import { currentGames, readHistory, standingDraw, withVersions } from './history';
import { newsFaults, newsItemOf } from './newsReview';
import { faultsIn, refuseAny, type ContentFault } from './publication';
import { MAX_FAULTS, type Publication, type SentDraw } from './publicationSchema';

const BATCH = 200;

interface Change<T> {
  record: T;
  /** Undefined for a new record. */
  differences?: Difference[];
}

interface Changes {
  games: GameChange[];
  draws: DrawChange[];
  news: Change<NewsItem>[];
  /** The games' ids, in the order of the offer. */
  order: string[];
  storedDraws: ReadonlyMap<string, DrawRow>;
}

function changesAmong<T extends { id: string }>(sent: T[], stored: readonly T[]): Change<T>[] {
  const byId = new Map(stored.map((record) => [record.id, record]));
  return sent
    .map((record) => {
      const old = byId.get(record.id);
      return { record, differences: old && differences(old, record) };
    })
    .filter((change) => change.differences?.length !== 0);
}

/** In batches: a long computation would block other requests, and PostgreSQL ends an idle transaction. */
async function reviewDraws(
  db: Database,
  sent: readonly SentDraw[],
  context: Omit<DrawContext, 'stored'>
): Promise<Pick<Changes, 'draws' | 'storedDraws'> & { faults: ContentFault[] }> {
  const draws: DrawChange[] = [];
  const storedDraws = new Map<string, DrawRow>();
  const faults: ContentFault[] = [];
  for (let start = 0; start < sent.length && faults.length <= MAX_FAULTS; start += BATCH) {
    await setImmediate();
    const batch = sent.slice(start, start + BATCH);
    const ids = batch.map(({ id }) => id);
    const rows = await db.selectFrom('draws').selectAll().where('id', 'in', ids).execute();
    for (const row of rows) storedDraws.set(row.id, row);
    const standing = rows.flatMap((row) => standingDraw(context.history, row) ?? []);
    const stored = new Map(standing.map((draw) => [draw.id, draw]));
    const check = (draw: SentDraw): GameFault[] => {
      const reviewed = reviewDraw(draw, { ...context, stored });
      if (reviewed.change) draws.push(reviewed.change);
      return reviewed.faults;
    };
    faults.push(...faultsIn('draws', batch, check, start));
  }
  return { draws, storedDraws, faults };
}

async function review(db: Database, publication: Publication, now: number): Promise<Changes> {
  const before = await readHistory(db);
  const corrections = new Set(publication.corrections);
  const changedGames = publication.games.flatMap((game) => gameChange(game, before, now) ?? []);
  const history = withVersions(before, changedGames);
  const games = currentGames(history);
  const untouched = games.filter((game) => !findGame(publication.games, game.id));
  refuseAny([
    ...faultsIn('games', publication.games, (game) => [
      ...gameFaults(game, games),
      ...correctionFaults(game, { history: before, isNamed: corrections.has(game.id), now }),
    ]),
    ...faultsIn('published games', untouched, (game) => gameFaults(game, games)),
  ]);

  const { faults, ...draws } = await reviewDraws(db, publication.draws, {
    history,
    games,
    corrections,
    now,
  });
  const news = publication.news.map((item) => newsItemOf(item, games));
  refuseAny([...faults, ...faultsIn('news', news, (item) => newsFaults(item, games))]);

  const newsRows = await db.selectFrom('news').select('record').execute();
  const storedNews = newsRows.map(({ record }) => JSON.parse(record) as NewsItem);
  return {
    games: changedGames,
    ...draws,
    news: changesAmong(news, storedNews),
    order: [...history.keys()],
  };
}

function describe({ games, draws, news }: Changes): string[] {
  const lines = (name: string, found?: Difference[]): string[] =>
    found?.map((d) => `${name}: ${d.path.join('.')}: ${shown(d.before)} → ${shown(d.after)}`) ?? [
      `${name}: new`,
    ];
  return [
    ...games.flatMap((change) =>
      lines(`${change.isCorrection ? 'correction' : 'game'} ${change.game.id}`, change.differences)
    ),
    ...draws.flatMap((change) =>
      lines(`${change.replaced ? 'correction' : 'draw'} ${change.draw.id}`, change.differences)
    ),
    ...news.flatMap((change) => lines(`news ${change.record.id}`, change.differences)),
  ];
}

/** With `replace`, a row takes the place of the one with its id. */
async function insert<T extends keyof Tables>(
  db: Database,
  table: T,
  rows: InsertObject<Tables, T>[],
  { replace = false } = {}
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).map((name) => [name, sql.ref(`excluded.${name}`)]);
  for (let start = 0; start < rows.length; start += BATCH) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + BATCH))
      .$if(replace, (query) =>
        query.onConflict((c) => c.expression(sql`id`).doUpdateSet(Object.fromEntries(columns)))
      )
      .execute();
  }
}

/** Whether an order may now play other draws than its saved answer lists, so that no news reaches it. */
function changesPastDates({ games, draws }: Changes): boolean {
  return games.some(({ isCorrection }) => isCorrection) || draws.some(({ isExtra }) => isExtra);
}

async function write(db: Database, changes: Changes, revision: number, now: number): Promise<void> {
  await db.updateTable('content_revision').set({ revision }).execute();
  // A phone whose revision is not listed checks all of its orders again.
  if (changesPastDates(changes)) await db.deleteFrom('publications').execute();
  await insert(db, 'publications', [{ revision }]);
  const games = changes.games.map(({ game, from }) => ({
    id: game.id,
    position: changes.order.indexOf(game.id),
    revision,
    published_at: from,
    record: JSON.stringify(game),
  }));
  const draws = changes.draws.map(({ draw, ...change }) => {
    const old = changes.storedDraws.get(draw.id);
    const isNews = change.differences.some(({ path }) => path[0] !== 'jackpotCents');
    return {
      id: draw.id,
      game_id: draw.gameId,
      date: drawDate(draw),
      record: JSON.stringify(draw),
      revision: isNews ? revision : (old?.revision ?? 0),
      corrected: old?.corrected || Number(change.changesPrizes),
      own_times: Number(change.hasOwnTimes),
    };
  });
  const replaced = changes.draws.flatMap(({ replaced: draw }) =>
    draw ? { id: draw.id, revision, replaced_at: now, record: JSON.stringify(draw) } : []
  );
  const news = changes.news.map(({ record }) => ({
    id: record.id,
    record: JSON.stringify(record),
  }));
  await insert(db, 'game_versions', games);
  await insert(db, 'replaced_draws', replaced);
  await insert(db, 'draws', draws, { replace: true });
  await insert(db, 'news', news, { replace: true });
}

/** A dry run writes nothing, and gives a line for each change. */
export async function writePublication(
  db: Database,
  publication: Publication,
  now: number
): Promise<string[] | undefined> {
  // First, so that publications queue on this row and each is checked against the one before.
  const last = await db
    .updateTable('content_revision')
    .set((eb) => ({ revision: eb.ref('revision') }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const changes = await review(db, publication, now);
  if (publication.dryRun) return describe(changes);
  const isNew = [changes.games, changes.draws, changes.news].some(({ length }) => length > 0);
  // It follows the clock, so that a restored backup never reuses a revision.
  const revision = Math.max(last.revision + 1, Math.floor(now));
  if (isNew) await write(db, changes, revision, now);
  return undefined;
}
