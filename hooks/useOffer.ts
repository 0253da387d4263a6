// The cached offer, for screens.
import type { Draw } from '../domain/content/draw';
import { findGame, type Game } from '../domain/games/game';
import { useContent } from '../stores/appStores';
import { drawsOf, entryOf, gamesOf, type Feed } from '../stores/contentStore';

export function useFeed<T>(feed: Feed<T>): T | undefined {
  return useContent((state) => entryOf(state, feed).data);
}

export function useGames(): Game[] {
  return useContent(gamesOf);
}

export function useGame(id: string | null | undefined): Game | undefined {
  return useContent((state) => findGame(gamesOf(state), id));
}

export function useDraws(game: Game | undefined): Draw[] {
  return useContent((state) => drawsOf(state, game));
}
