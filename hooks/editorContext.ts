// Gives the parts of an editor their draft, each through its own selector.
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { SlipProblem } from '../domain/slips/validation';
import {
  shownFaults,
  type EditorActions,
  type EditorState,
  type EditorStore,
} from '../stores/editorStore';

export const EditorContext = createContext<EditorStore | null>(null);

function useEditorStore(): EditorStore {
  const store = useContext(EditorContext);
  if (!store) throw new Error('This part belongs inside an editor');
  return store;
}

export function useEditor<T>(select: (state: EditorState) => T): T {
  return useStore(useEditorStore(), select);
}

export function useEditorActions(): EditorActions {
  return useEditorStore().getState();
}

export function useDraftEdit(): EditorActions['edit'] {
  return useEditorActions().edit;
}

/** The first of these problems that is to be shown. */
export function useShownProblem(problems: readonly SlipProblem[]): SlipProblem | undefined {
  return useEditor(
    (state) => shownFaults(state).find(({ problem }) => problems.includes(problem))?.problem
  );
}
