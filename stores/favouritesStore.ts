// Favourites. Only the pages that the list has reached are read, so their number costs nothing.
import { create } from 'zustand';

import {
  cleanName,
  copyName,
  favouriteSchema,
  movedTo,
  undated,
  type Favourite,
} from '../domain/slips/favourite';
import type { Slip } from '../domain/slips/slip';
import {
  removeWithUndo,
  listState,
  withInserted,
  type BoundStore,
  type ListState,
  type Undo,
} from './listState';
import type { StoreDeps } from './storeDeps';

/** An edit concerns a favourite on screen, or the top of the list, so nothing more need be read. */
const ALREADY_READ = 1;
/** Earlier copies stand after their original, and may lie beyond what has been read. */
const READ_FOR_COPIES = 200;

export interface FavouritesState extends ListState<Favourite> {
  save: (name: string, slip: Slip) => Promise<boolean>;
  rename: (id: string, name: string) => Promise<boolean>;
  replaceSlip: (id: string, slip: Slip) => Promise<boolean>;
  /** `word` marks the copy's name. */
  duplicate: (id: string, word: string) => Promise<boolean>;
  move: (id: string, to: number) => Promise<boolean>;
  remove: (id: string) => Promise<Undo | undefined>;
}

export function createFavouritesStore({ data, newId }: StoreDeps): BoundStore<FavouritesState> {
  const list = data.list({
    name: 'favourites',
    schema: () => favouriteSchema,
    compare: (a, b) => a.sortOrder - b.sortOrder,
  });
  return create<FavouritesState>((set, get) => {
    const edit = (id: string, change: Partial<Favourite>): Promise<boolean> =>
      get().change((all) => all.map((f) => (f.id === id ? { ...f, ...change } : f)), ALREADY_READ);
    return {
      ...listState(list, set, get),

      save: (name, slip) =>
        get().change((all) => {
          const sortOrder = (all[0]?.sortOrder ?? 1) - 1;
          return [{ id: newId(), name: cleanName(name), slip: undated(slip), sortOrder }, ...all];
        }, ALREADY_READ),

      rename: (id, name) => edit(id, { name: cleanName(name) }),

      replaceSlip: (id, slip) => edit(id, { slip: undated(slip) }),

      duplicate: (id, word) =>
        get().change((all) => {
          const place = all.findIndex((favourite) => favourite.id === id);
          if (place < 0) return all;
          const { name, slip, sortOrder } = all[place];
          const taken = new Set(all.map((favourite) => favourite.name));
          const copy = { id: newId(), name: copyName(name, word, taken), sortOrder };
          return withInserted(all, place + 1, { ...copy, slip: { ...slip, id: newId() } });
        }, get().records.length + READ_FOR_COPIES),

      move: (id, to) => get().change((all) => movedTo(all, id, to), to + 1),

      remove: (id) => removeWithUndo(get(), (favourite) => favourite.id === id, ALREADY_READ),
    };
  });
}
