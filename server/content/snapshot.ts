// What an instance keeps in memory of the content: enough for every feed but older results.
import { DAY_MS } from '../../domain/common/dates';
import type { Draw } from '../../domain/content/draw';
import type { DrawChanges } from '../../domain/content/drawChanges';
import type { NewsItem } from '../../domain/content/feed';
import type { Game } from '../../domain/games/game';
import type { Database } from '../database/tables';
import { FEED_DAYS } from './drawSpan';
import { currentGames, readHistory, standingDraw, type OfferHistory } from './history';

const MAX_CHANGES = 500;
/** Over a year of publishing. A phone that was away for longer checks everything again. */
const MAX_REVISIONS = 5000;

export interface Offer {
  revision: number;
  games: Game[];
  history: OfferHistory;
  news: NewsItem[];
  /** Every published draw from the date `since` on. */
  recent: { since: string; draws: Draw[] };
  /** The draws that no longer follow the schedule: those with results or times set by hand. */
  fixedDrawIds: ReadonlySet<string>;
  revisions: ReadonlySet<number>;
  /** Oldest first. One more than an answer may list, which shows when there are too many. */
  latestChanges: DrawChanges['changes'];
}

export async function readSnapshot(db: Database, revision: number, now: number): Promise<Offer> {
  const since = new Date(now - (FEED_DAYS + 1) * DAY_MS).toISOString().slice(0, 10);
  const draws = db.selectFrom('draws');
  const history = await readHistory(db);
  const news = await db.selectFrom('news').select('record').orderBy('id').execute();
  const recent = await draws
    .select(['record', 'own_times'])
    // The index on dates starts with the game.
    .where('game_id', 'in', db.selectFrom('game_versions').select('game_versions.id'))
    .where('date', '>=', since)
    .execute();
  const fixed = await draws.select('id').where('own_times', '=', 1).execute();
  const changed = await draws
    .select(['id as drawId', 'revision', 'corrected'])
    .orderBy('revision', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_CHANGES + 1)
    .execute();
  const revisions = await db
    .selectFrom('publications')
    .select('revision')
    .orderBy('revision', 'desc')
    .limit(MAX_REVISIONS)
    .execute();
  return {
    revision,
    history,
    games: currentGames(history),
    news: news.map(({ record }) => JSON.parse(record) as NewsItem),
    recent: { since, draws: recent.flatMap((row) => standingDraw(history, row) ?? []) },
    fixedDrawIds: new Set(fixed.map(({ id }) => id)),
    revisions: new Set(revisions.map((row) => row.revision)),
    latestChanges: changed.map((row) => ({ ...row, corrected: row.corrected > 0 })).reverse(),
  };
}

export function changesAfter(offer: Offer, after: number | undefined): DrawChanges {
  const { revision, revisions, latestChanges } = offer;
  const changes = latestChanges.filter((change) => change.revision > (after ?? 0));
  const canList = after !== undefined && revisions.has(after) && changes.length <= MAX_CHANGES;
  return { revision, changes: canList ? changes : [], recheckAll: !canList };
}
