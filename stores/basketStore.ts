// The basket. Its newest slip comes first.
import { create } from 'zustand';

import { basketItemSchema, editedItem, withAccepted, type BasketItem } from '../domain/basket';
import type { ItemProblem } from '../domain/handover';
import type { Slip } from '../domain/slip';
import type { Platform } from './platform';
import { removeWithUndo, shelfState, type Bound, type ShelfState, type Undo } from './shelfState';

export interface ShownSlip {
  slip: Slip;
  firstDrawDate?: string;
}

export interface BasketState extends ShelfState<BasketItem> {
  add: (shown: ShownSlip) => Promise<boolean>;
  replace: (original: BasketItem, shown: ShownSlip, wasEntered?: boolean) => Promise<boolean>;
  remove: (id: string) => Promise<Undo | undefined>;
  accept: (problems: readonly ItemProblem[]) => Promise<boolean>;
}

export function createBasketStore({ data, newId, clock }: Platform): Bound<BasketState> {
  const shelf = data.shelf({ name: 'basket', schema: () => basketItemSchema });
  return create<BasketState>((set, get) => ({
    ...shelfState(shelf, set, get),

    add(shown) {
      const item = { ...shown, id: newId(), addedAt: new Date(clock()).toISOString() };
      return get().change((items) => [item, ...items]);
    },

    replace: (original, shown, wasEntered = false) =>
      get().change((items) => {
        const current = items.find(({ id }) => id === original.id);
        const edited = editedItem(current ?? original, shown, newId());
        const isNew = edited.id !== original.id;
        // An item that is gone was entered while the editor was open.
        const marked =
          isNew && (wasEntered || !current) ? { ...edited, earlierEntered: true } : edited;
        if (current) return items.map((item) => (item === current ? marked : item));
        return isNew ? [marked, ...items] : items;
      }),

    remove: (id) => removeWithUndo(get(), (item) => item.id === id),

    accept: (problems) =>
      get().change((items) =>
        items.map((item) =>
          withAccepted(
            item,
            problems.filter(({ itemId }) => itemId === item.id)
          )
        )
      ),
  }));
}
