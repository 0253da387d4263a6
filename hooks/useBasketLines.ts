// The basket as it stands today: each slip with its price, first draw and whatever needs a look.
import { useMemo } from 'react';

import { isAmong, type BasketItem } from '../domain/basket';
import { findGame, type Game } from '../domain/game';
import { itemProblems, type ItemProblem } from '../domain/handover';
import { idsInFlight, mayBeCancelled } from '../domain/settlement';
import { firstDrawDateOf, missedDeadline } from '../domain/term';
import { useBasket, useContent, useHandover } from '../stores/appStores';
import { drawsOf, entryOf, FEEDS, gamesOf, type ContentState } from '../stores/contentStore';
import { useNow } from './useNow';

export interface BasketLine {
  item: BasketItem;
  game: Game | undefined;
  costCents: number;
  firstDrawDate: string | undefined;
  problems: ItemProblem[];
  missedDeadline?: string;
  /** A handover that is not settled holds this slip, or its version before an edit. */
  inFlight?: 'itself' | 'earlier';
  /** A new handover would leave it behind, since the one it is in cannot be cancelled. */
  held?: boolean;
}

function lineOf(
  item: BasketItem,
  feed: Pick<ContentState, 'entries'>,
  refused: ItemProblem[] | undefined,
  now: number
): BasketLine {
  const { slip } = item;
  const games = gamesOf(feed);
  const game = findGame(games, slip.gameId);
  const draws = drawsOf(feed, game);
  const problems = refused ?? itemProblems(item, game, draws, now);
  const when = { now, addedAt: Date.parse(item.addedAt), shownDate: item.firstDrawDate };
  return {
    item,
    game,
    problems,
    costCents:
      problems.find(({ costCents }) => costCents !== undefined)?.costCents ?? slip.costCents,
    firstDrawDate:
      problems.find(({ firstDrawDate }) => firstDrawDate)?.firstDrawDate ??
      item.firstDrawDate ??
      firstDrawDateOf(slip, draws, now),
    missedDeadline: game && missedDeadline(slip, game, draws, when),
  };
}

/** Slips that need a look come first. One in an unsettled handover is shown as it was sent. */
export function useBasketLines(): BasketLine[] {
  const items = useBasket((state) => state.records);
  const entries = useContent((state) => state.entries);
  const records = useHandover((state) => state.records);
  const refused = useHandover((state) => state.problems);
  const refusedAt = useHandover((state) => state.refusedAt);
  const waits = useHandover((state) => state.waits);
  const now = useNow();
  return useMemo(() => {
    // The backend's word comes before the cache's, which has none if it is missing or behind.
    const trustsCache = (entryOf({ entries }, FEEDS.games).fetchedAt ?? -1) >= refusedAt;
    const sent = idsInFlight(records);
    const held = idsInFlight(records.filter(({ key }) => !mayBeCancelled(waits[key])));
    const lines = items.map((item): BasketLine => {
      const own = refused.filter(({ itemId }) => itemId === item.id);
      const line = lineOf(item, { entries }, own.length > 0 || !trustsCache ? own : undefined, now);
      if (!isAmong(item, sent)) return line;
      const { slip, firstDrawDate } = item;
      const asSent = {
        item,
        game: line.game,
        costCents: slip.costCents,
        firstDrawDate,
        problems: [],
      };
      return {
        ...asSent,
        inFlight: sent.has(item.id) ? 'itself' : 'earlier',
        held: isAmong(item, held),
      };
    });
    return lines.sort((a, b) => Math.sign(b.problems.length) - Math.sign(a.problems.length));
  }, [items, entries, records, waits, refused, refusedAt, now]);
}
