// One visit to an editor: its draft, its two exits, and the question before leaving.
import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';

import type { Game } from '../domain/games/game';
import { finishedPlay, newDraft, onItsDays } from '../domain/slips/draft';
import { draftKey, keptPlay } from '../domain/slips/keptDraft';
import type { Play, Slip } from '../domain/slips/slip';
import { buildSlip } from '../domain/slips/slipBuilding';
import { firstDrawDateOf, startDates } from '../domain/slips/term';
import { newId, secureBytes } from '../services/randomness';
import { stores, useBasket, useDrafts, useFavourites } from '../stores/appStores';
import { editBasketItem } from '../stores/basketEdits';
import { createEditorStore, isEdited, type EditorStore } from '../stores/editorStore';
import { showToast } from '../stores/toastStore';
import { useOpenTab, useStack, type EditorParams } from './routes';
import { useI18n } from './useI18n';
import { storeDraft, useKeptDraft } from './useKeptDraft';
import { currentTime, useNow } from './useNow';
import { useDraws } from './useOffer';

export interface EditorSession {
  store: EditorStore;
  /** The draft as a new slip. If it is invalid, its faults show and the first comes into view. */
  checkedSlip: () => Slip | undefined;
  /** The main exit: into the basket, or back into the basket item or favourite being edited. */
  submit: () => Promise<void>;
  savedAsFavourite: () => void;
  /** Replaces a resumed draft by a fresh slip, or by the slip as it is saved. */
  startOver: () => void;
  /** Set while the player is being asked whether to discard their changes. */
  leaving?: { discard: () => void; stay: () => void };
}

export function useEditorSession(game: Game, params: EditorParams): EditorSession {
  const { item, favourite, preset, repeats } = params;
  const { t } = useI18n();
  const stack = useStack();
  const openTab = useOpenTab();
  const draws = useDraws(game);
  const now = useNow();
  const original = item?.slip ?? favourite?.slip;
  const starts = useMemo(() => startDates(game, draws, now), [game, draws, now]);
  const opened = original ?? preset;

  function firstPlay(): Play {
    return onItsDays(opened ?? newDraft(game, draws, currentTime(), secureBytes), game);
  }

  const [{ store, place, openedAt }] = useState(() => {
    const kept = keptPlay(useDrafts.getState().records, params);
    return {
      store: createEditorStore({
        game,
        starts,
        play: firstPlay(),
        kept: kept && onItsDays(kept, game),
        isFilledIn: opened !== undefined,
      }),
      place: { key: draftKey(params), from: opened, item },
      openedAt: now,
    };
  });
  useKeptDraft(store, place);
  const { setOffer, markSaved, showFaults, startOver } = store.getState();
  const submitted = useRef(false);
  const [heldAction, setHeldAction] = useState<NavigationAction>();

  useEffect(() => setOffer(game, starts), [setOffer, game, starts]);

  useEffect(
    () =>
      stack.addListener('beforeRemove', (event) => {
        // A new slip is there again at the next visit.
        if (!place.from || !isEdited(store.getState())) return;
        event.preventDefault();
        setHeldAction(event.data.action);
      }),
    [stack, store, place]
  );

  function check(): boolean {
    setOffer(game, startDates(game, draws, currentTime()));
    return !showFaults();
  }

  function endDraft(): Promise<void> {
    markSaved();
    return storeDraft(store, place);
  }

  function currentSlip(earlier: Slip | undefined): Slip {
    const play = finishedPlay(store.getState().draft, game);
    return buildSlip(play, game, earlier ?? { id: newId() }, currentTime());
  }

  function write(slip: Slip): Promise<boolean> {
    if (favourite) return useFavourites.getState().replaceSlip(favourite.id, slip);
    // As of opening, so that the basket points out a deadline that has passed since.
    const shown = { slip, firstDrawDate: firstDrawDateOf(slip, draws, openedAt) };
    if (item) return editBasketItem(stores, item, shown);
    return useBasket.getState().add({ ...shown, repeats });
  }

  return {
    store,
    checkedSlip: () => (check() ? currentSlip(undefined) : undefined),
    startOver: () => startOver(firstPlay()),

    async submit() {
      // The editor can still take a tap while it slides away.
      if (submitted.current || !check() || !(await write(currentSlip(original)))) return;
      submitted.current = true;
      await endDraft();
      // A reminder can open this editor above another, whose slip must not be closed with it.
      const editors = stack.getState().routes.filter(({ name }) => name === 'Editor');
      if (editors.length === 1) return openTab(favourite ? 'Favourites' : 'Basket');
      stack.goBack();
      showToast({ tone: 'good', text: t('editor.added') });
    },

    // The basket still holds its slip without the changes.
    savedAsFavourite: () => void (item ?? endDraft()),

    leaving: heldAction && {
      stay: () => setHeldAction(undefined),
      discard() {
        void endDraft();
        setHeldAction(undefined);
        stack.dispatch(heldAction);
      },
    },
  };
}
