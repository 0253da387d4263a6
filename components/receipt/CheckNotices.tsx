// What stands above a verdict: that it may be out of date, that the operator does not know it, or that it was corrected.
import type { ReactElement } from 'react';

import { unknownReason, wasCorrected, type ReceiptCheck } from '../../domain/orders/receiptCheck';
import { useI18n } from '../../hooks/useI18n';
import type { KnownReceipt } from '../../hooks/useReceipt';
import { StaleNotice } from '../common/loadStates';
import { Notice } from '../common/messages';

export function CheckNotices({
  check,
  phase,
  refresh,
}: KnownReceipt & { check: ReceiptCheck }): ReactElement {
  const { t, format } = useI18n();
  const checkedAt = Date.parse(check.checkedAt);
  const asOf = t('feed.asOf', { time: format.stamp(checkedAt) });
  const unknown = unknownReason(check);
  return (
    <>
      {(phase === 'offline' || phase === 'failed') && (
        <StaleNotice offline={phase === 'offline'} asOf={checkedAt} onRetry={refresh} />
      )}
      {(phase === 'asking' || phase === 'waiting') && (
        <Notice tone="waiting" title={t(`check.${phase}`)} text={asOf} testID="checking-notice" />
      )}
      {unknown && (
        <Notice
          tone={unknown === 'notKnownYet' ? 'quiet' : 'waiting'}
          title={t(`check.${unknown}`)}
          text={asOf}
          testID="not-known-notice"
        />
      )}
      {wasCorrected(check) && (
        <Notice
          tone="quiet"
          title={t('check.corrected')}
          text={t('check.correctedText')}
          testID="corrected-notice"
        />
      )}
    </>
  );
}
