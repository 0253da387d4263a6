// The basket as it stands today: each slip with its price, first draw and whatever needs a look.
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { isAmong, withAccepted, type BasketItem } from '../domain/basket';
import type { Game } from '../domain/game';
import { itemProblems, type ItemProblem } from '../domain/handover';
import { idsInFlight, mayBeCancelled } from '../domain/settlement';
import { firstDrawDateOf, missedDeadline } from '../domain/term';
import { useBasket, useContent, useHandover } from '../stores/appStores';
import { drawsOf, entryOf, FEEDS } from '../stores/contentStore';
import { useNow } from './useNow';
import { useDraws, useGames } from './useOffer';

export interface BasketLine {
  item: BasketItem;
  game: Game | undefined;
  costCents: number;
  problems: ItemProblem[];
  /** A handover that is not settled holds this slip, or its version before an edit. */
  inFlight?: 'itself' | 'earlier';
  /** A new handover would leave it behind, since the one it is in cannot be cancelled. */
  held?: boolean;
}

/** Slips that need a look come first. One in an unsettled handover is shown as it was sent. */
export function useBasketLines(): BasketLine[] {
  const items = useBasket((state) => state.records);
  const games = useGames();
  const calendars = useContent(useShallow((state) => games.map((game) => drawsOf(state, game))));
  const { records, waits, problems: refused, refusedAt } = useHandover();
  // The backend's word comes before the cache's, which has none if it is missing or behind.
  const trustsCache = useContent(
    (state) => (entryOf(state, FEEDS.games).fetchedAt ?? -1) >= refusedAt
  );
  const now = useNow();
  return useMemo(() => {
    const sent = idsInFlight(records);
    const held = idsInFlight(records.filter(({ key }) => !mayBeCancelled(waits[key])));
    const lines = items.map((item): BasketLine => {
      const position = games.findIndex(({ id }) => id === item.slip.gameId);
      const asAdded = { item, game: games[position], costCents: item.slip.costCents, problems: [] };
      if (isAmong(item, sent))
        return {
          ...asAdded,
          inFlight: sent.has(item.id) ? 'itself' : 'earlier',
          held: isAmong(item, held),
        };
      const own = refused.filter(({ itemId }) => itemId === item.id);
      const problems =
        own.length > 0 || !trustsCache
          ? own
          : itemProblems(item, asAdded.game, calendars[position] ?? [], now);
      return { ...asAdded, problems, costCents: withAccepted(item, problems).slip.costCents };
    });
    return lines.sort((a, b) => Math.sign(b.problems.length) - Math.sign(a.problems.length));
  }, [items, games, calendars, records, waits, refused, trustsCache, now]);
}

/** A line's first draw, and the deadline that it has missed. Only cards in view ask. */
export function useLineTerm({ item, game, problems, inFlight }: BasketLine): {
  firstDrawDate?: string;
  deadline?: string;
} {
  const draws = useDraws(game);
  const now = useNow();
  const when = { now, addedAt: Date.parse(item.addedAt), shownDate: item.firstDrawDate };
  return {
    firstDrawDate:
      withAccepted(item, problems).firstDrawDate ?? firstDrawDateOf(item.slip, draws, now),
    deadline: game && !inFlight ? missedDeadline(item.slip, game, draws, when) : undefined,
  };
}
