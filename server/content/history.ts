// The offer's history: what a game was at a moment, and which draws it had.
import { DAY_MS, weekdayOf } from '../../domain/common/dates';
import { drawDate, type Draw } from '../../domain/content/draw';
import type { Game } from '../../domain/games/game';
import type { Database, DrawRow } from '../database/tables';
import { scheduledDraw } from './schedule';

/** A deadline lies at most a week before its draw. The rest is room for time zones. */
const DEADLINE_REACH_MS = 9 * DAY_MS;
const ZONE_REACH_MS = 2 * DAY_MS;

export interface GameVersion {
  /** When it was published, or a correction's `since`. A game's first version also holds for all earlier times. */
  from: number;
  game: Game;
}

/** Each game's versions, oldest first, in the order of the offer. */
export type OfferHistory = ReadonlyMap<string, readonly GameVersion[]>;

export function withVersions(history: OfferHistory, added: readonly GameVersion[]): OfferHistory {
  const next = new Map(history);
  for (const version of added) {
    // A correction, or a version after a clock was set back, overrules those dated ahead of it.
    const earlier = (next.get(version.game.id) ?? []).map(({ from, game }) => ({
      game,
      from: Math.min(from, version.from),
    }));
    next.set(version.game.id, [...earlier, version]);
  }
  return next;
}

export async function readHistory(db: Database): Promise<OfferHistory> {
  const rows = await db
    .selectFrom('game_versions')
    .select(['published_at', 'record'])
    .orderBy('position')
    .orderBy('revision')
    .execute();
  return withVersions(
    new Map(),
    rows.map((row) => ({ from: row.published_at, game: JSON.parse(row.record) as Game }))
  );
}

export function currentGames(history: OfferHistory): Game[] {
  return [...history.values()].map((versions) => versions[versions.length - 1].game);
}

/**
 * Every game as it stood at a moment. Terms that it lacked then come from its last version before
 * that had them, else from the first one after, so no later publication changes them.
 */
export function gamesAt(history: OfferHistory, moment: number): Game[] {
  return [...history.values()].map((versions) => {
    const count = Math.max(1, versions.filter(({ from }) => from <= moment).length);
    const weakestFirst = [...versions.slice(count).reverse(), ...versions.slice(0, count)];
    const terms = weakestFirst.flatMap(({ game }) => Object.entries(game.addOnTerms));
    return { ...versions[count - 1].game, addOnTerms: Object.fromEntries(terms) };
  });
}

/**
 * The version whose schedule gives the game a draw on that date. A new schedule leaves a draw alone
 * once its entry has closed, and adds none whose entry would have closed already.
 */
export function gameOn(history: OfferHistory, gameId: string, date: string): Game | undefined {
  const day = Date.parse(date);
  const weekday = weekdayOf(date);
  const hasClosed = (game: Game, moment: number): boolean =>
    moment > day + ZONE_REACH_MS ||
    (moment > day - DEADLINE_REACH_MS &&
      Date.parse((scheduledDraw(game, date) as Draw).deadlineAt) <= moment);
  let holder: Game | undefined;
  for (const [position, { from, game }] of (history.get(gameId) ?? []).entries()) {
    if (holder && hasClosed(holder, from)) break;
    const isDrawDay = game.drawDays.includes(weekday);
    holder = isDrawDay && (position === 0 || holder || !hasClosed(game, from)) ? game : undefined;
  }
  return holder;
}

export function scheduledOn(history: OfferHistory, gameId: string, date: string): Draw | undefined {
  const game = gameOn(history, gameId, date);
  return game && scheduledDraw(game, date);
}

/** The last version of the game that had draws on that date's weekday. */
export function lastDrawnOn(history: OfferHistory, gameId: string, date: string): Game | undefined {
  const weekday = weekdayOf(date);
  return history.get(gameId)?.findLast(({ game }) => game.drawDays.includes(weekday))?.game;
}

/** A stored draw as it stands today. One without times of its own follows the schedule, or is gone. */
export function standingDraw(
  history: OfferHistory,
  row: Pick<DrawRow, 'record' | 'own_times'>
): Draw | undefined {
  const draw = JSON.parse(row.record) as Draw;
  if (row.own_times) return draw;
  const scheduled = scheduledOn(history, draw.gameId, drawDate(draw));
  return scheduled && { ...draw, drawAt: scheduled.drawAt, deadlineAt: scheduled.deadlineAt };
}
