// What was left unfinished in an editor. It changes at once and is written afterwards, so that a
// full disk loses nothing while the app runs. The storage layer reports a failed write.
import { create } from 'zustand';

import { keptDraftSchema, type KeptDraft } from '../domain/slips/keptDraft';
import type { BoundStore } from './listState';
import type { StoreDeps } from './storeDeps';

export interface DraftsState {
  records: KeptDraft[];
  load: () => Promise<void>;
  keep: (draft: KeptDraft) => Promise<void>;
  drop: (key: string) => Promise<void>;
}

export function createDraftsStore({ data }: StoreDeps): BoundStore<DraftsState> {
  const list = data.list({ name: 'drafts', schema: () => keptDraftSchema, idOf: ({ key }) => key });
  return create<DraftsState>((set, get) => {
    async function replace(key: string, by: KeptDraft[]): Promise<void> {
      const edit = ({ records }: { records: KeptDraft[] }): KeptDraft[] => [
        ...by,
        ...records.filter((draft) => draft.key !== key),
      ];
      set({ records: edit(get()) });
      await list.update(edit).catch(() => undefined);
    }
    return {
      records: [],
      load: async () => set({ records: (await list.read()).records }),
      keep: (draft) => replace(draft.key, [draft]),
      drop: (key) => replace(key, []),
    };
  });
}
