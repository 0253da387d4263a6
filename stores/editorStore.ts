// One open editor's draft. Each editor has its own store, since one can open above another.
import { createStore, type StoreApi } from 'zustand';

import type { Game } from '../domain/games/game';
import { hasGrid, isBlank, type GridName } from '../domain/games/grids';
import {
  finishedPlay,
  isHandPicked,
  isUnfinished,
  panelToContinue,
  withAPanel,
  withNewPanel,
  withNumberToggled,
  withoutPanel,
  withPanelCleared,
  withQuickTip,
  withQuickTips,
} from '../domain/slips/draft';
import type { RandomBytes } from '../domain/slips/quickTip';
import { isSamePlay, type Play } from '../domain/slips/slip';
import { slipFaults, type SlipFault, type SlipProblem } from '../domain/slips/validation';

export type EditorView = 'numbers' | 'slip';

/** The parts of the editor that can be brought into view, and the view that has each. */
const VIEW_OF = {
  choices: 'numbers',
  numbers: 'numbers',
  extraNumbers: 'numbers',
  panels: 'slip',
  share: 'slip',
  term: 'slip',
  addOns: 'slip',
  number: 'slip',
} as const satisfies Record<string, EditorView>;
export type SectionName = keyof typeof VIEW_OF;

const SECTION_OF: Record<SlipProblem, SectionName> = {
  system: 'choices',
  kenoType: 'choices',
  stake: 'choices',
  numberRange: 'choices',
  duplicateNumber: 'choices',
  numberCount: 'numbers',
  extraCount: 'extraNumbers',
  panelCount: 'panels',
  costLimit: 'panels',
  share: 'share',
  drawDays: 'term',
  weeks: 'term',
  firstDraw: 'term',
  addOn: 'addOns',
  slipNumber: 'number',
};

/** What Undo brings back. */
interface Progress {
  draft: Play;
  /** The draft as it was opened or last saved. */
  saved: Play;
  /** The position of the panel whose grid shows. */
  active: number;
  view: EditorView;
  /** The draft comes from an earlier visit. */
  resumed: boolean;
}

export interface UndoStep {
  what: 'cleared' | 'removed' | 'quickTip' | 'fewer' | 'startedOver';
  position: number;
  before: Progress;
}

export interface EditorState extends Progress {
  game: Game;
  /** The dates on which an annual ticket may start. */
  starts: readonly string[];
  /** What is merely unfinished shows as a fault from the first try to leave with the slip. */
  tried: boolean;
  /** The grid that was too full for the last tap. */
  refusedGrid?: GridName;
  /** A new object each time that a section is to be brought into view. */
  revealed?: { section: SectionName };
  /** The latest comes first. Any other edit ends them, so Undo never takes back later work. */
  undos: readonly UndoStep[];
}

export interface EditorActions {
  edit: (change: (draft: Play, game: Game, active: number) => Play) => void;
  toggleNumber: (grid: GridName, number: number) => void;
  /** The position after the last panel adds one. */
  openPanel: (position: number) => void;
  clearPanel: () => void;
  removePanel: (position: number) => void;
  quickTip: (bytes: RandomBytes) => void;
  quickTips: (count: number, bytes: RandomBytes) => void;
  startOver: (play: Play) => void;
  undo: () => void;
  endUndo: () => void;
  showView: (view: EditorView) => void;
  reveal: (section: SectionName) => void;
  setOffer: (game: Game, starts: readonly string[]) => void;
  markSaved: () => void;
  /** Shows the faults, with the first one in view. Gives that fault, if there is one. */
  showFaults: () => SlipFault | undefined;
}

export type EditorStore = StoreApi<EditorState & EditorActions>;

export interface EditorOpening extends Pick<EditorState, 'game' | 'starts'> {
  play: Play;
  /** What an earlier visit made of `play`. */
  kept?: Play;
  /** `play` was a whole slip once, so whatever is wrong with it shows at once. */
  isFilledIn: boolean;
}

const NO_UNDO: readonly UndoStep[] = [];

export function createEditorStore(opening: EditorOpening): EditorStore {
  const { game, starts, play, kept, isFilledIn } = opening;
  const saved = withAPanel(play, game);
  const first = kept ? withAPanel(kept, game) : saved;
  const firstView = isFilledIn ? 'slip' : 'numbers';
  const store = createStore<EditorState & EditorActions>((set, get) => {
    function change(next: Partial<EditorState>, undos = NO_UNDO): void {
      set({ ...next, undos, refusedGrid: undefined, revealed: undefined });
    }

    function withUndo(what: UndoStep['what'], position = get().active): UndoStep[] {
      const { draft, saved, active, view, resumed, undos } = get();
      return [{ what, position, before: { draft, saved, active, view, resumed } }, ...undos];
    }

    return {
      game,
      starts,
      draft: first,
      saved,
      active: kept ? panelToContinue(first, game) : 0,
      view: kept ? 'slip' : firstView,
      resumed: kept !== undefined,
      tried: isFilledIn,
      undos: NO_UNDO,

      edit: (edit) => change({ draft: edit(get().draft, get().game, get().active) }),

      toggleNumber(grid, number) {
        const { draft, game, active } = get();
        const next = withNumberToggled(draft, game, active, grid, number);
        if (next === draft) set({ refusedGrid: grid });
        else change({ draft: next });
      },

      openPanel(position) {
        const { draft, game, undos } = get();
        const next = position < draft.panels.length ? draft : withNewPanel(draft, game);
        const active = Math.min(position, next.panels.length - 1);
        change({ draft: next, active, view: 'numbers' }, next === draft ? undos : NO_UNDO);
      },

      clearPanel() {
        const { draft, active } = get();
        if (isBlank(draft.panels[active])) return;
        change({ draft: withPanelCleared(draft, active) }, withUndo('cleared'));
      },

      removePanel(position) {
        const { draft, active } = get();
        const next = withoutPanel(draft, position);
        const stays = Math.min(position < active ? active - 1 : active, next.panels.length - 1);
        change({ draft: next, active: stays }, withUndo('removed', position));
      },

      quickTip(bytes) {
        const { draft, game, active, undos } = get();
        // Drawing again and again still leads back to the player's own numbers.
        const earlier = undos.at(0)?.position === active && undos[0].what !== 'removed';
        const otherwise = earlier ? [...undos] : NO_UNDO;
        change(
          { draft: withQuickTip(draft, game, active, bytes) },
          isHandPicked(draft.panels[active]) ? withUndo('quickTip') : otherwise
        );
      },

      quickTips(count, bytes) {
        const { draft, game } = get();
        const next = withQuickTips(draft, game, count, bytes);
        const replaced = draft.panels.filter((old) => !isBlank(old) && !next.panels.includes(old));
        const what = next.panels.length < draft.panels.length ? 'fewer' : 'quickTip';
        change(
          { draft: next, active: next.panels.length - 1, view: 'slip' },
          replaced.length > 0 ? withUndo(what) : NO_UNDO
        );
      },

      startOver(fresh) {
        const draft = withAPanel(fresh, get().game);
        change(
          { draft, saved: draft, active: 0, view: firstView, resumed: false, tried: isFilledIn },
          withUndo('startedOver')
        );
      },

      undo() {
        const [latest, ...earlier] = get().undos;
        if (latest) change(latest.before, earlier);
      },

      endUndo: () => set({ undos: NO_UNDO }),

      showView: (view) => change({ view }, get().undos),

      reveal: (section) => set({ view: VIEW_OF[section], revealed: { section } }),

      setOffer(today, startsToday) {
        if (today !== get().game || startsToday !== get().starts)
          set({ game: today, starts: startsToday });
      },

      markSaved: () => change({ saved: get().draft, resumed: false }),

      showFaults() {
        const fault = draftFaults(get()).at(0);
        if (!fault) return undefined;
        set({ tried: true, refusedGrid: undefined, active: fault.panel ?? get().active });
        get().reveal(SECTION_OF[fault.problem]);
        return fault;
      },
    };
  });
  if (isFilledIn && !kept) store.getState().showFaults();
  return store;
}

const faultsByState = new WeakMap<EditorState, SlipFault[]>();

/**
 * Faults by the editor's panel positions, worked out once for all who ask. With every panel empty,
 * the one in view is at fault, so that the player reads what to pick.
 */
function draftFaults(state: EditorState): SlipFault[] {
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

export function shownFaults(state: EditorState): SlipFault[] {
  return draftFaults(state).filter((fault) => state.tried || !isUnfinished(fault, state.draft));
}

export function isEdited({ draft, saved, game }: EditorState): boolean {
  return !isSamePlay(finishedPlay(draft, game), finishedPlay(saved, game));
}
