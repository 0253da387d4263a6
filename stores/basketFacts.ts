// Gathers what the basket's view rests on. The screen and the handover both take it from here.
import { basketView, type BasketFacts, type BasketView } from '../domain/basket/basketView';
import { drawGameId } from '../domain/games/game';
import { drawsOf, entryOf, FEEDS, gamesOf, type ContentState } from './contentStore';

export interface BasketSources extends Pick<
  BasketFacts,
  'items' | 'records' | 'waits' | 'refusal' | 'now'
> {
  content: Pick<ContentState, 'entries'>;
}

/** These add notes or hold the button back, and have no say in what is sent. */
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
