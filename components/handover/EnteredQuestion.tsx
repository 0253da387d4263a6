// Asks before slips leave the basket on the player's word alone.
import type { ReactElement } from 'react';

import { useI18n } from '../../hooks/useI18n';
import { AppText } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Sheet } from '../common/Sheet';

export interface EnteredQuestionProps {
  /** Which slips it is about. */
  sent: string;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function EnteredQuestion({ sent, onConfirm, onClose }: EnteredQuestionProps): ReactElement {
  const { t } = useI18n();
  return (
    <Sheet title={t('handover.question.title')} onClose={onClose}>
      <AppText weight="medium">{sent}</AppText>
      <AppText>{t('handover.question.text')}</AppText>
      <AppButton
        kind="danger"
        label={t('handover.question.confirm')}
        onPress={onConfirm}
        testID="confirm-entered"
      />
      <AppButton label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
