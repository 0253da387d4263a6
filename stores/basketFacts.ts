// Collects the inputs of the basket's view from the stores, for the screen and the handover alike.
import { basketView, type BasketFacts, type BasketView } from '../domain/basket/basketView';
import { drawGameId } from '../domain/games/game';
import { drawsOf, entryOf, FEEDS, gamesOf, type ContentState } from './contentStore';

export interface BasketSources extends Pick<
  BasketFacts,
  'items' | 'records' | 'waits' | 'refusal' | 'now'
> {
  content: Pick<ContentState, 'entries'>;
}

/** These add notes or disable the button. They never change what is sent. */
type Circumstances = Pick<BasketFacts, 'orders' | 'online' | 'busy'>;

const UNHINDERED: Circumstances = { orders: [], online: true, busy: false };

export function basketViewOf(
  { content, ...sources }: BasketSources,
  circumstances: Circumstances = UNHINDERED
): BasketView {
  const games = entryOf(content, FEEDS.games).data;
  return basketView({
    ...sources,
    ...circumstances,
    games,
    drawsOf: (game) => drawsOf(content, game),
  });
}

/** Whether the last fetch of the games, and of each game's draws, succeeded. */
export function isOfferCurrent(content: Pick<ContentState, 'entries'>): boolean {
  const drawFeeds = gamesOf(content).map((game) => FEEDS.draws(drawGameId(game)));
  return [FEEDS.games, ...drawFeeds].every((feed) => !entryOf<unknown>(content, feed).failed);
}
