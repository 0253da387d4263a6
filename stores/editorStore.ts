// One open editor's draft. Each editor has its own store, since one can open above another.
import { createStore, type StoreApi } from 'zustand';

import type { Game } from '../domain/games/game';
import { hasGrid, isBlank, type GridName } from '../domain/games/grids';
import { blankPanel, finishedPlay, withNewPanel, withNumberToggled } from '../domain/slips/draft';
import { isSamePlay, type Play } from '../domain/slips/slip';
import { slipFaults, type SlipFault } from '../domain/slips/validation';

export interface EditorState {
  game: Game;
  /** The dates on which an annual ticket may start. */
  starts: readonly string[];
  draft: Play;
  /** The draft as it was opened or last saved. */
  saved: Play;
  /** The position of the panel whose grid shows. */
  active: number;
  /** Faults show from the first try to leave with the slip. */
  tried: boolean;
  /** The grid that was too full for the last tap. */
  refusedGrid?: GridName;
}

export interface EditorActions {
  edit: (change: (draft: Play, game: Game, active: number) => Play) => void;
  toggleNumber: (grid: GridName, number: number) => void;
  selectPanel: (position: number) => void;
  addPanel: () => void;
  setOffer: (game: Game, starts: readonly string[]) => void;
  markSaved: () => void;
  /** Shows the faults, with the first one's panel in view. Gives that fault, if there is one. */
  showFaults: () => SlipFault | undefined;
}

export type EditorStore = StoreApi<EditorState & EditorActions>;

export function createEditorStore(
  game: Game,
  play: Play,
  starts: readonly string[],
  tried: boolean
): EditorStore {
  const draft = play.panels.length > 0 ? play : { ...play, panels: [blankPanel(game, 0)] };
  return createStore<EditorState & EditorActions>((set, get) => ({
    game,
    starts,
    draft,
    saved: draft,
    active: 0,
    tried,

    edit: (change) =>
      set((state) => ({
        draft: change(state.draft, state.game, state.active),
        refusedGrid: undefined,
      })),

    toggleNumber: (grid, number) =>
      set((state) => {
        const next = withNumberToggled(state.draft, state.game, state.active, grid, number);
        return { draft: next, refusedGrid: next === state.draft ? grid : undefined };
      }),

    selectPanel: (active) => set({ active, refusedGrid: undefined }),

    addPanel() {
      get().edit(withNewPanel);
      get().selectPanel(get().draft.panels.length - 1);
    },

    setOffer: (today, startsToday) => set({ game: today, starts: startsToday }),

    markSaved: () => set({ saved: get().draft }),

    showFaults() {
      const fault = draftFaults(get()).at(0);
      if (fault) set({ tried: true, refusedGrid: undefined, active: fault.panel ?? get().active });
      return fault;
    },
  }));
}

const faultsByState = new WeakMap<EditorState, SlipFault[]>();

/**
 * Faults by the editor's panel positions, worked out once for all who ask. With every panel empty,
 * the one in view is at fault, so that the player reads what to pick.
 */
export function draftFaults(state: EditorState): SlipFault[] {
  const known = faultsByState.get(state);
  if (known) return known;
  const { draft, game, starts, active } = state;
  const used = draft.panels.flatMap((panel, i) =>
    hasGrid(game.kind) && isBlank(panel) ? [] : [i]
  );
  const positions = used.length > 0 ? used : [active];
  const panels = positions.map((position) => draft.panels[position]);
  const faults = slipFaults({ ...draft, panels }, game, starts).map(({ problem, panel }) => ({
    problem,
    panel: panel === undefined ? undefined : positions[panel],
  }));
  faultsByState.set(state, faults);
  return faults;
}

export function isEdited({ draft, saved, game }: EditorState): boolean {
  return !isSamePlay(finishedPlay(draft, game), finishedPlay(saved, game));
}
