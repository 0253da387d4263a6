// The editor's pinned footer with its two exits, and the question before leaving without one.
import { useState, type ReactElement } from 'react';

import type { EditorSession } from '../../hooks/useEditorSession';
import { useI18n } from '../../hooks/useI18n';
import { AppText } from '../common/AppText';
import { AppButton, IconButton } from '../common/buttons';
import { Row } from '../common/layout';
import { Sheet } from '../common/Sheet';
import { FavouriteNameForm } from '../favourites/FavouriteNameForm';
import { CostReadout } from './CostReadout';

export interface EditorExitsProps {
  session: EditorSession;
  /** An existing basket slip or favourite is being changed. */
  editing: boolean;
}

export function EditorExits({ session, editing }: EditorExitsProps): ReactElement {
  const { t } = useI18n();
  const { check, submit, saveFavourite, leaving } = session;
  const [naming, setNaming] = useState(false);
  return (
    <>
      <CostReadout />
      <Row>
        <IconButton
          filled
          icon="star-outline"
          label={t('editor.saveFavourite')}
          onPress={() => setNaming(check())}
          testID="save-favourite"
        />
        <AppButton
          grow
          kind="main"
          label={t(editing ? 'editor.saveChanges' : 'editor.add')}
          onPress={submit}
          testID="add-to-basket"
        />
      </Row>
      {naming && (
        <Sheet holdsInput title={t('editor.saveFavourite')} onClose={() => setNaming(false)}>
          <FavouriteNameForm onSave={saveFavourite} onSaved={() => setNaming(false)} />
        </Sheet>
      )}
      {leaving && (
        <Sheet title={t('editor.leaveTitle')} onClose={leaving.stay}>
          <AppText>{t('editor.leaveText')}</AppText>
          <AppButton
            kind="main"
            label={t('editor.stay')}
            onPress={leaving.stay}
            testID="keep-editing"
          />
          <AppButton
            kind="danger"
            label={t('editor.leave')}
            onPress={leaving.discard}
            testID="discard"
          />
        </Sheet>
      )}
    </>
  );
}
