// Turns a sent news item into the stored one, and validates it against the offer.
import { shiftDate } from '../../domain/common/dates';
import type { NewsItem } from '../../domain/content/feed';
import { findGame, type Game, type GameFault } from '../../domain/games/game';
import { faultList } from './gameChecks';
import type { SentNews } from './publicationSchema';
import { instantOf, zonedTime } from './times';

const ZONE_WITHOUT_GAMES = 'Europe/Berlin';

/** Its times are in its game's zone, else the first game's. A date alone counts as a whole day. */
export function newsItemOf(sent: SentNews, games: readonly Game[]): NewsItem {
  const zone = (findGame(games, sent.gameId) ?? games.at(0))?.timeZone ?? ZONE_WITHOUT_GAMES;
  const { validFrom, validTo } = sent;
  const isWholeDay = !validTo.clock && validTo.date < '9999';
  const end = isWholeDay ? { date: shiftDate(validTo.date, 1) } : validTo;
  return {
    ...sent,
    validFrom: zonedTime(instantOf(validFrom, zone), zone),
    validTo: zonedTime(instantOf(end, zone), zone),
  };
}

export function newsFaults(item: NewsItem, games: readonly Game[]): GameFault[] {
  const { faults, expect } = faultList();
  expect(
    Date.parse(item.validFrom) <= Date.parse(item.validTo),
    'validTo',
    'Lies before validFrom'
  );
  expect(item.gameId == null || findGame(games, item.gameId), 'gameId', 'No such game');
  return faults;
}
