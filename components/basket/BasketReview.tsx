// Above the slips: how many are held back or have changed, and whether it takes several handovers.
import type { ReactElement } from 'react';

import { isAcceptable } from '../../domain/basket/basket';
import { needsLook, type BasketView } from '../../domain/basket/basketView';
import { MAX_HANDOVER_SLIPS } from '../../domain/basket/handover';
import { useBasketActions } from '../../hooks/useBasketActions';
import { useI18n } from '../../hooks/useI18n';
import { AppButton } from '../common/buttons';
import { Notice } from '../common/messages';

export function BasketReview({ view }: { view: BasketView }): ReactElement {
  const { t, format } = useI18n();
  const { accept } = useBasketActions();
  const { lines, heldCount, rounds, totalCents, action } = view;
  const flagged = lines.filter(needsLook);
  const acceptable = flagged.filter(({ problems }) => problems.every(isAcceptable));
  return (
    <>
      {heldCount > 0 && heldCount < lines.length && (
        <Notice tone="quiet" text={t('basket.heldBack', { count: heldCount })} testID="held-back" />
      )}
      {rounds > 1 && (
        <Notice
          tone="quiet"
          text={t('basket.rounds', {
            most: format.count(MAX_HANDOVER_SLIPS),
            rounds,
            price: format.money(totalCents),
          })}
          testID="rounds"
        />
      )}
      {flagged.length > 0 && (
        <Notice
          tone="waiting"
          title={t('basket.review', { count: flagged.length })}
          testID="basket-review"
        >
          {acceptable.length > 1 && (
            <AppButton
              label={t('basket.acceptAll')}
              disabled={action === 'busy'}
              onPress={() => accept(acceptable.flatMap(({ problems }) => problems))}
              testID="accept-all"
            />
          )}
        </Notice>
      )}
    </>
  );
}
