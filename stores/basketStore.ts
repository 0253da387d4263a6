// The basket. Its newest slip comes first.
import { create } from 'zustand';

import {
  basketItemSchema,
  editedItem,
  withAccepted,
  withEnteredVersions,
  withoutEntered,
  type BasketItem,
} from '../domain/basket/basket';
import type { ItemProblem } from '../domain/basket/handover';
import type { ListOptions } from '../services/storage/pagedList';
import { removeWithUndo, listState, type BoundStore, type ListState, type Undo } from './listState';
import type { StoreDeps } from './storeDeps';

export type ShownSlip = Pick<BasketItem, 'slip' | 'firstDrawDate' | 'repeats'>;

export interface BasketState extends ListState<BasketItem> {
  add: (shown: ShownSlip) => Promise<boolean>;
  replace: (original: BasketItem, shown: ShownSlip, wasEntered?: boolean) => Promise<boolean>;
  remove: (id: string) => Promise<Undo | undefined>;
  /** Also false while part of the basket cannot be read, since the slips may be in that part. */
  removeEntered: (items: readonly { id: string }[]) => Promise<boolean>;
  accept: (problems: readonly ItemProblem[]) => Promise<boolean>;
}

export const BASKET_LIST: ListOptions<BasketItem> = {
  name: 'basket',
  schema: () => basketItemSchema,
  migrations: [
    ({ earlierIds, earlierEntered, ...item }) => ({
      ...item,
      earlier: (earlierIds as string[] | undefined)?.map((id) => ({ id })),
      enteredIds: earlierEntered ? earlierIds : undefined,
    }),
  ],
};

export function createBasketStore({ data, newId, clock }: StoreDeps): BoundStore<BasketState> {
  const list = data.list(BASKET_LIST);
  return create<BasketState>((set, get) => ({
    ...listState(list, set, get),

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
          wasEntered || !current ? withEnteredVersions(edited, new Set([original.id])) : edited;
        if (current) return items.map((item) => (item === current ? marked : item));
        return isNew ? [marked, ...items] : items;
      }),

    remove: (id) => removeWithUndo(get(), (item) => item.id === id),

    async removeEntered(entered) {
      const ids = new Set(entered.map(({ id }) => id));
      return (await get().change((items) => withoutEntered(items, ids))) && get().intact;
    },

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
