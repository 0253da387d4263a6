// The part that the stores of lists share. State changes only once the write has succeeded.
import type { StoreApi, UseBoundStore } from 'zustand';

import type { PagedList, ListView } from '../services/storage/pagedList';

export type BoundStore<State> = UseBoundStore<StoreApi<State>>;

export interface ListState<T> extends ListView<T> {
  loaded: boolean;
  load: (count?: number) => Promise<void>;
  /** False if the edit was not stored. The storage layer has then told the player. */
  change: (edit: (records: T[]) => T[], count?: number) => Promise<boolean>;
}

export function listState<T>(
  list: PagedList<T>,
  set: (state: Partial<ListState<T>>) => void,
  get: () => ListState<T>
): ListState<T> {
  function show({ records, more, intact }: ListView<T>): void {
    const known = get().records;
    const same =
      known.length === records.length && known.every((record, i) => record === records[i]);
    set({ records: same ? known : records, more, intact, loaded: true });
  }
  return {
    records: [],
    more: false,
    intact: true,
    loaded: false,
    load: async (count) => show(await list.read(count)),
    async change(edit, count) {
      try {
        show(await list.update(({ records }) => edit(records), count));
        return true;
      } catch {
        return false;
      }
    },
  };
}

export function withInserted<T>(records: readonly T[], place: number, record: T): T[] {
  return [...records.slice(0, place), record, ...records.slice(place)];
}

/** Puts a removed record back. */
export type Undo = () => Promise<boolean>;

/** Undefined if nothing was removed. */
export async function removeWithUndo<T>(
  { change }: ListState<T>,
  matches: (record: T) => boolean,
  count?: number
): Promise<Undo | undefined> {
  let undo: Undo | undefined;
  const stored = await change((records) => {
    const place = records.findIndex(matches);
    if (place < 0) return records;
    undo = () =>
      change((now) => (now.some(matches) ? now : withInserted(now, place, records[place])), count);
    return records.filter((record) => !matches(record));
  }, count);
  return stored ? undo : undefined;
}
