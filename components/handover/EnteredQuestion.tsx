// Asks before slips leave the basket on the player's word alone.
import type { ReactElement } from 'react';

import { useWording } from '../../hooks/useWording';
import { Action } from '../common/buttons';
import { Sheet } from '../common/Sheet';
import { Txt } from '../common/Txt';

export interface EnteredQuestionProps {
  /** Which slips it is about. */
  sent: string;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function EnteredQuestion({ sent, onConfirm, onClose }: EnteredQuestionProps): ReactElement {
  const { t } = useWording();
  return (
    <Sheet title={t('handover.question.title')} onClose={onClose}>
      <Txt weight="medium">{sent}</Txt>
      <Txt>{t('handover.question.text')}</Txt>
      <Action
        kind="danger"
        label={t('handover.question.confirm')}
        onPress={onConfirm}
        testID="confirm-entered"
      />
      <Action label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
