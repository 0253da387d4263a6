// Validates a basket against today's offer and deadlines.
import { itemProblems, type HandoverItem, type ItemProblem } from '../../domain/basket/handover';
import type { Draw } from '../../domain/content/draw';
import { findGame } from '../../domain/games/game';
import { firstDrawDateOf } from '../../domain/slips/term';
import type { Catalogue } from '../content/catalogue';
import { timedCache } from '../content/timedCache';
import { itemTerms, type ItemTerms } from './itemTerms';

export interface ReviewedItem {
  problems: ItemProblem[];
  firstDrawDate: string | undefined;
  /** Only for an item without problems. */
  terms: () => ItemTerms | undefined;
}

export type BasketReview = (items: readonly HandoverItem[], now: number) => Promise<ReviewedItem[]>;

export function basketReview(catalogue: Catalogue): BasketReview {
  const calendars = timedCache<Draw[]>();
  return async (items, now) => {
    const offer = await catalogue.offer();
    const reviewed: ReviewedItem[] = [];
    for (const item of items) {
      const game = findGame(offer.games, item.slip.gameId);
      const draws = game
        ? await calendars.get(offer, game.id, now, async () => ({
            value: (await catalogue.calendar(game, now)).filter((d) => d.status === 'upcoming'),
          }))
        : [];
      const firstDrawDate = firstDrawDateOf(item.slip, draws, now);
      reviewed.push({
        problems: itemProblems(item, game, draws, now),
        firstDrawDate,
        terms: () =>
          game && firstDrawDate
            ? itemTerms(item.slip, game, firstDrawDate, { history: offer.history, draws })
            : undefined,
      });
    }
    return reviewed;
  };
}
