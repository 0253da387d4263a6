// Points out changes to a basket slip or a favourite that the app was closed on.
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { draftKey } from '../../domain/slips/keptDraft';
import { useStack, type EditorParams } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useGame } from '../../hooks/useOffer';
import {
  useUnsavedBasketEdits,
  useUnsavedFavouriteEdits,
  useWasEntered,
} from '../../hooks/useUnsavedEdits';
import { useDrafts } from '../../stores/appStores';
import { showToast } from '../../stores/toastStore';
import { SPACING } from '../../theme/tokens';
import { AppButton } from '../common/buttons';
import { Column, Row } from '../common/layout';
import { Notice } from '../common/messages';

function UnsavedEdit({ params }: { params: EditorParams }): ReactElement {
  const { t } = useI18n();
  const stack = useStack();
  const game = useGame(params.gameId);
  const entered = useWasEntered(params.item);
  const name = params.favourite?.name ?? game?.name ?? params.gameId;

  async function discard(): Promise<void> {
    const { records, drop, keep } = useDrafts.getState();
    const draft = records.find(({ key }) => key === draftKey(params));
    if (!draft) return;
    await drop(draft.key);
    showToast({ tone: 'quiet', text: t('editor.discarded'), undo: () => keep(draft) });
  }

  return (
    <Notice
      tone="waiting"
      icon="create-outline"
      title={t('editor.unsaved', { name })}
      text={entered ? t('editor.entered') : undefined}
      testID="unsaved-edit"
    >
      <Row spread>
        <AppButton
          kind="link"
          label={t('editor.stay')}
          onPress={() => stack.navigate('Editor', params)}
          testID="resume-edit"
        />
        <AppButton kind="link" label={t('editor.leave')} onPress={discard} testID="discard-edit" />
      </Row>
    </Notice>
  );
}

function notices(edits: EditorParams[]): ReactElement | null {
  if (edits.length === 0) return null;
  return (
    <Column style={{ marginBottom: SPACING.sm }}>
      {edits.map((params) => (
        <UnsavedEdit key={draftKey(params)} params={params} />
      ))}
    </Column>
  );
}

const LISTS = {
  basket: function BasketEdits(): ReactElement | null {
    return notices(useUnsavedBasketEdits());
  },
  favourites: function FavouriteEdits(): ReactElement | null {
    return notices(useUnsavedFavouriteEdits());
  },
};

/** Under an open editor it shows nothing, and so does not follow the draft. */
export function UnsavedEdits({ list }: { list: keyof typeof LISTS }): ReactElement | null {
  const Edits = LISTS[list];
  return useIsFocused() ? <Edits /> : null;
}
