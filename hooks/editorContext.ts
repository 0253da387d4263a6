// Gives the parts of an editor their draft, each through its own selector.
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Game } from '../domain/games/game';
import { priceSlip, type SlipCost } from '../domain/slips/cost';
import { filledPanels } from '../domain/slips/draft';
import type { Play } from '../domain/slips/slip';
import type { SlipProblem } from '../domain/slips/validation';
import { draftFaults, type EditorState, type EditorStore } from '../stores/editorStore';

export const EditorContext = createContext<EditorStore | null>(null);

export function useEditorStore(): EditorStore {
  const store = useContext(EditorContext);
  if (!store) throw new Error('This part belongs inside an editor');
  return store;
}

export function useEditor<T>(select: (state: EditorState) => T): T {
  return useStore(useEditorStore(), select);
}

export function useDraftEdit(): (edit: (draft: Play, game: Game, active: number) => Play) => void {
  const store = useEditorStore();
  return (edit) =>
    store.setState(({ draft, game, active }) => ({
      draft: edit(draft, game, active),
      refusedGrid: undefined,
    }));
}

/** The first of these problems that the draft has, once faults are shown. */
export function useShownProblem(problems: readonly SlipProblem[]): SlipProblem | undefined {
  return useEditor((state) =>
    state.tried
      ? draftFaults(state).find(({ problem }) => problems.includes(problem))?.problem
      : undefined
  );
}

/** Panels count once they are complete. Selected as text, so that an unchanged cost renders nothing. */
export function useDraftCost(): SlipCost {
  const cost = useEditor(({ draft, game }) =>
    JSON.stringify(priceSlip({ ...draft, panels: filledPanels(draft, game) }, game))
  );
  return JSON.parse(cost) as SlipCost;
}
