// Changes to basket slips and favourites that the app was closed on.
import { draftKey, wasEntered, type KeptDraft } from '../domain/slips/keptDraft';
import { useBasket, useDrafts, useFavourites } from '../stores/appStores';
import type { EditorParams } from './routes';

/** Whether a slip that is being edited has left the basket for the website. */
export function useWasEntered(item: KeptDraft['item']): boolean {
  return useBasket(
    ({ records, loaded, intact }) => !!item && loaded && intact && wasEntered(item, records)
  );
}

export function useUnsavedBasketEdits(): EditorParams[] {
  const drafts = useDrafts((state) => state.records);
  const items = useBasket((state) => state.records);
  return drafts.flatMap(({ item, play: { gameId } }) => {
    if (!item) return [];
    const current = items.find(({ id }) => id === item.id);
    return current || wasEntered(item, items) ? [{ gameId, item: current ?? item }] : [];
  });
}

export function useUnsavedFavouriteEdits(): EditorParams[] {
  const drafts = useDrafts((state) => state.records);
  const favourites = useFavourites((state) => state.records);
  return drafts.flatMap(({ key, from, item, play: { gameId } }) => {
    if (!from || item) return [];
    const favourite = favourites.find((one) => draftKey({ gameId, favourite: one }) === key);
    return favourite ? [{ gameId, favourite }] : [];
  });
}
