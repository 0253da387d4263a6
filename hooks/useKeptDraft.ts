// Stores an editor's draft as it changes, after the tap that changed it has been answered.
import { useEffect } from 'react';

import type { KeptDraft } from '../domain/slips/keptDraft';
import { isSamePlay } from '../domain/slips/slip';
import { useDrafts } from '../stores/appStores';
import { isEdited, type EditorStore } from '../stores/editorStore';

export type DraftPlace = Omit<KeptDraft, 'play'>;

/** Stores what is unsaved now, or ends the stored draft if nothing is. */
export async function storeDraft(store: EditorStore, place: DraftPlace): Promise<void> {
  const state = store.getState();
  const { records, keep, drop } = useDrafts.getState();
  // On a new slip an empty panel counts too, for its Keno type and stake.
  const isUnsaved = place.from ? isEdited(state) : !isSamePlay(state.draft, state.saved);
  if (isUnsaved) await keep({ ...place, play: state.draft });
  else if (records.some(({ key }) => key === place.key)) await drop(place.key);
}

export function useKeptDraft(store: EditorStore, place: DraftPlace): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function flush(): void {
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = undefined;
      void storeDraft(store, place);
    }
    const stop = store.subscribe((now, before) => {
      if (now.draft !== before.draft || now.saved !== before.saved) timer ??= setTimeout(flush);
    });
    return () => {
      stop();
      flush();
    };
  }, [store, place]);
}
