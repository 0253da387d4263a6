// One visit to an editor: its draft, its two exits, and the question before leaving.
import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';

import type { Game } from '../domain/games/game';
import { finishedPlay, newDraft } from '../domain/slips/draft';
import { cleanName } from '../domain/slips/favourite';
import type { Slip } from '../domain/slips/slip';
import { buildSlip } from '../domain/slips/slipBuilding';
import { firstDrawDateOf, startDates } from '../domain/slips/term';
import type { SlipProblem } from '../domain/slips/validation';
import { newId, secureBytes } from '../services/randomness';
import { stores, useBasket, useFavourites } from '../stores/appStores';
import { editBasketItem } from '../stores/basketEdits';
import { createEditorStore, isEdited, type EditorStore } from '../stores/editorStore';
import { showToast } from '../stores/toastStore';
import { useOpenTab, useStack, type EditorParams } from './routes';
import { useI18n } from './useI18n';
import { currentTime, useNow } from './useNow';
import { useDraws } from './useOffer';

export interface EditorSession {
  store: EditorStore;
  /** Whether the slip is valid. If not, its faults show and the first is brought into view. */
  check: () => boolean;
  /** The main exit: into the basket, or back into the basket item or favourite being edited. */
  submit: () => Promise<void>;
  saveFavourite: (name: string) => Promise<boolean>;
  /** Set while the player is being asked whether to discard their changes. */
  leaving?: { discard: () => void; stay: () => void };
}

export function useEditorSession(
  game: Game,
  { item, favourite, preset }: EditorParams,
  reveal: (problem: SlipProblem) => void
): EditorSession {
  const { t } = useI18n();
  const stack = useStack();
  const openTab = useOpenTab();
  const draws = useDraws(game);
  const now = useNow();
  const original = item?.slip ?? favourite?.slip;
  const starts = useMemo(() => startDates(game, draws, now), [game, draws, now]);
  const [{ store, openedAt }] = useState(() => {
    const play = original ?? preset ?? newDraft(game, draws, now, secureBytes);
    const onItsDays = game.annual ? { ...play, drawDays: game.drawDays } : play;
    return {
      store: createEditorStore(game, onItsDays, starts, original !== undefined),
      openedAt: now,
    };
  });
  const { setOffer, markSaved, showFaults } = store.getState();
  const submitted = useRef(false);
  const [heldAction, setHeldAction] = useState<NavigationAction>();

  useEffect(() => setOffer(game, starts), [setOffer, game, starts]);

  useEffect(
    () =>
      stack.addListener('beforeRemove', (event) => {
        if (!isEdited(store.getState())) return;
        event.preventDefault();
        setHeldAction(event.data.action);
      }),
    [stack, store]
  );

  function check(): boolean {
    setOffer(game, startDates(game, draws, currentTime()));
    const fault = showFaults();
    if (fault) reveal(fault.problem);
    return !fault;
  }

  function currentSlip(earlier: Slip | undefined): Slip {
    const play = finishedPlay(store.getState().draft, game);
    return buildSlip(play, game, earlier ?? { id: newId() }, currentTime());
  }

  function write(slip: Slip): Promise<boolean> {
    if (favourite) return useFavourites.getState().replaceSlip(favourite.id, slip);
    // As of opening, so that the basket points out a deadline that has passed since.
    const shown = { slip, firstDrawDate: firstDrawDateOf(slip, draws, openedAt) };
    return item ? editBasketItem(stores, item, shown) : useBasket.getState().add(shown);
  }

  return {
    store,
    check,

    async submit() {
      // The editor can still take a tap while it slides away.
      if (submitted.current || !check() || !(await write(currentSlip(original)))) return;
      submitted.current = true;
      markSaved();
      // A reminder can open this editor above another, whose slip must not be closed with it.
      const editors = stack.getState().routes.filter(({ name }) => name === 'Editor');
      if (editors.length === 1) return openTab(favourite ? 'Favourites' : 'Basket');
      stack.goBack();
      showToast({ tone: 'good', text: t('editor.added') });
    },

    async saveFavourite(name) {
      if (!(await useFavourites.getState().save(name, currentSlip(undefined)))) return false;
      if (!original) markSaved();
      showToast({ tone: 'good', text: t('favourites.saved', { name: cleanName(name) }) });
      return true;
    },

    leaving: heldAction && {
      stay: () => setHeldAction(undefined),
      discard() {
        markSaved();
        setHeldAction(undefined);
        stack.dispatch(heldAction);
      },
    },
  };
}
