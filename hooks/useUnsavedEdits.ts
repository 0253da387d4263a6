// Changes to basket slips and favourites that the app was closed on.
import { useEffect } from 'react';

import { keptPlay, outdatedEdits, wasEntered, type KeptDraft } from '../domain/slips/keptDraft';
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
  useEffect(() => {
    // Once their slip has left the basket, they would pass for changes that were never saved.
    for (const { key } of outdatedEdits(drafts, items)) void useDrafts.getState().drop(key);
  }, [drafts, items]);
  return drafts.flatMap(({ item, play: { gameId } }) => {
    if (!item) return [];
    const current = items.find(({ id }) => id === item.id);
    return current || wasEntered(item, items) ? [{ gameId, item: current ?? item }] : [];
  });
}

export function useUnsavedFavouriteEdits(): EditorParams[] {
  const drafts = useDrafts((state) => state.records);
  const favourites = useFavourites((state) => state.records);
  return drafts.flatMap((draft) => {
    if (!draft.from || draft.item) return [];
    const { gameId } = draft.play;
    const favourite = favourites.find((one) => keptPlay([draft], { gameId, favourite: one }));
    return favourite ? [{ gameId, favourite }] : [];
  });
}
