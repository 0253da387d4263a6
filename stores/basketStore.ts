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
  replace: (original: BasketItem, shown: ShownSlip) => Promise<boolean>;
  remove: (id: string) => Promise<Undo | undefined>;
  accept: (problems: readonly ItemProblem[]) => Promise<boolean>;
}

export function createBasketStore({ data, newId, clock }: Platform): Bound<BasketState> {
  const shelf = data.shelf({ name: 'basket', schema: basketItemSchema });
  return create<BasketState>((set, get) => ({
    ...shelfState(shelf, set, get),

    add(shown) {
      const item = { ...shown, id: newId(), addedAt: new Date(clock()).toISOString() };
      return get().change((items) => [item, ...items]);
    },

    replace: (original, shown) =>
      get().change((items) => {
        const edit = (item: BasketItem): BasketItem => editedItem(item, shown, newId());
        if (items.some(({ id }) => id === original.id)) {
          return items.map((item) => (item.id === original.id ? edit(item) : item));
        }
        // The slip was entered while the editor was open. Only a real edit is worth keeping.
        const edited = edit(original);
        return edited.id === original.id ? items : [{ ...edited, earlierEntered: true }, ...items];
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
