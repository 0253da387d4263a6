// Where the player's handovers stand, above and below the basket's slips.
import type { ReactElement } from 'react';

import type { BasketView } from '../../domain/basket/basketView';
import { isUnsettled, placeOf } from '../../domain/basket/settlement';
import { useI18n } from '../../hooks/useI18n';
import { useBasket, useHandover } from '../../stores/appStores';
import { AppButton } from '../common/buttons';
import { Notice } from '../common/messages';
import { OutcomeNotice } from './OutcomeNotice';
import { UnsettledCard } from './UnsettledCard';

export function HandoverOutcomes({ place }: { place: 'above' | 'below' }): ReactElement {
  const records = useHandover((state) => state.records);
  const newest = useBasket((state) => state.records.at(0));
  const { dismiss } = useHandover.getState();
  return (
    <>
      {records.map(
        ({ key, startedAt, outcome }) =>
          outcome &&
          placeOf(outcome, newest) === place && (
            <OutcomeNotice
              key={key}
              outcome={outcome}
              startedAt={startedAt}
              onDismiss={() => dismiss(key)}
            />
          )
      )}
    </>
  );
}

export interface HandoverProgressProps {
  view: BasketView;
  /** Does what the basket's button does. */
  onContinue: () => unknown;
}

export function HandoverProgress({ view, onContinue }: HandoverProgressProps): ReactElement {
  const { t } = useI18n();
  const { records, waits, failure, visit } = useHandover();
  const neverOpened = failure?.reason === 'browser';
  const canContinue = view.action === 'send' || view.action === 'review';
  // A changed slip shows the change on its own card.
  const isExplained = failure?.reason === 'changed' && view.action === 'review';
  return (
    <>
      {failure && view.lines.length > 0 && !isExplained && (
        <Notice
          tone="error"
          text={t(`handover.failure.${failure.reason}`)}
          testID="handover-failure"
        >
          {neverOpened && (
            <AppButton
              label={t('handover.openWebsite')}
              onPress={() => visit(failure)}
              testID="open-website"
            />
          )}
        </Notice>
      )}
      {records
        .filter((record) => isUnsettled(record) && (!neverOpened || waits[record.key]))
        .map((record) => (
          <UnsettledCard
            key={record.key}
            record={record}
            onContinue={canContinue ? onContinue : undefined}
          />
        ))}
      <HandoverOutcomes place="above" />
    </>
  );
}
