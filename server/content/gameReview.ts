// Decides which sent games become new versions, and from when each holds.
import type { GameFault } from '../../domain/games/game';
import { differences, type Difference } from './differences';
import { faultList } from './gameChecks';
import type { GameVersion, OfferHistory } from './history';
import type { SentGame } from './publicationSchema';
import { instantOf } from './times';

export interface GameChange extends GameVersion {
  /** Undefined for a new game. */
  differences?: Difference[];
  /** It replaces what held in the past, and so can change verdicts. */
  isCorrection: boolean;
}

/** Undefined where the game has been this record for as long as the record says. */
export function gameChange(
  { since, ...game }: SentGame,
  history: OfferHistory,
  now: number
): GameChange | undefined {
  const versions = history.get(game.id);
  if (!versions) return { game, from: now, isCorrection: false };
  const from = since ? instantOf(since, game.timeZone) : now;
  const replaced = since
    ? versions.filter((_, at) => (versions.at(at + 1)?.from ?? Infinity) > from)
    : versions.slice(-1);
  const found = replaced.flatMap((version) => differences(version.game, game));
  const distinct = [...new Map(found.map((one) => [JSON.stringify(one), one])).values()];
  if (distinct.length === 0) return undefined;
  return { game, from, differences: distinct, isCorrection: Boolean(since) };
}

/** Rewriting the past takes both `since` and the game's name among the corrections. */
export function correctionFaults(
  sent: SentGame,
  { history, isNamed, now }: { history: OfferHistory; isNamed: boolean; now: number }
): GameFault[] {
  const { faults, expect } = faultList();
  const change = gameChange(sent, history, now);
  expect(sent.since || !isNamed, 'since', 'A correction needs the time from which it holds');
  expect(!change || change.from <= now, 'since', 'Lies in the future');
  expect(
    isNamed || !change?.isCorrection,
    'since',
    `Changes ${change?.differences?.[0].path.join('.')} for orders already sold. If that is meant, name the game as a correction`
  );
  return faults;
}
