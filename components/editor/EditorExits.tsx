// The editor's pinned footer with its two exits, and the question before leaving without one.
import { useState, type ReactElement } from 'react';

import type { Slip } from '../../domain/slips/slip';
import type { EditorParams } from '../../hooks/routes';
import type { EditorSession } from '../../hooks/useEditorSession';
import { useI18n } from '../../hooks/useI18n';
import { textScale } from '../../theme/textSize';
import { AppText } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Row } from '../common/layout';
import { Sheet } from '../common/Sheet';
import { SaveFavouriteSheet } from '../favourites/SaveFavouriteSheet';
import { CostReadout } from './CostReadout';
import { SlipSummary } from './SlipSummary';

const MAIN_WIDTH = 140;

export interface EditorExitsProps {
  session: EditorSession;
  params: EditorParams;
}

export function EditorExits({
  session,
  params: { item, favourite },
}: EditorExitsProps): ReactElement {
  const { t } = useI18n();
  const { checkedSlip, submit, savedAsFavourite, leaving } = session;
  const [naming, setNaming] = useState<Slip>();
  const leaveText = favourite
    ? t('editor.leaveFavourite', { name: favourite.name })
    : t(item ? 'editor.leaveBasket' : 'editor.leaveText');
  return (
    <>
      <CostReadout summary={<SlipSummary />} />
      <Row wrap>
        <AppButton
          grow
          icon="star-outline"
          label={t('editor.keep')}
          accessibilityHint={t('editor.saveFavourite')}
          onPress={() => setNaming(checkedSlip())}
          testID="save-favourite"
        />
        <AppButton
          kind="main"
          // With large text it takes a line of its own.
          style={{ flexGrow: 8, flexBasis: MAIN_WIDTH * textScale() }}
          label={t((item ?? favourite) ? 'editor.saveChanges' : 'editor.add')}
          onPress={submit}
          testID="add-to-basket"
        />
      </Row>
      {naming && (
        <SaveFavouriteSheet
          slip={naming}
          name=""
          onSaved={savedAsFavourite}
          onClose={() => setNaming(undefined)}
        />
      )}
      {leaving && (
        <Sheet title={t('editor.leaveTitle')} onClose={leaving.stay}>
          <AppText>{leaveText}</AppText>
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
