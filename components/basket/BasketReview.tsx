// Above the slips: how many are held back or need a look, and whether the basket goes in rounds.
import type { ReactElement } from 'react';

import { isAcceptable } from '../../domain/basket';
import { sumOf } from '../../domain/counting';
import { MAX_HANDOVER_SLIPS } from '../../domain/handover';
import { nextRound } from '../../domain/settlement';
import { useBasketActions } from '../../hooks/useBasketActions';
import type { BasketLine } from '../../hooks/useBasketLines';
import { useWording } from '../../hooks/useWording';
import { useBasket } from '../../stores/appStores';
import { Action } from '../common/buttons';
import { Notice } from '../common/messages';

function RoundsNotice({ lines }: { lines: readonly BasketLine[] }): ReactElement {
  const { t, format } = useWording();
  const items = useBasket((state) => state.records);
  const held = new Set(lines.filter((line) => line.held).map((line) => line.item.id));
  const round = new Set(nextRound(items, held));
  const text = t('basket.rounds', {
    most: format.count(MAX_HANDOVER_SLIPS),
    rounds: Math.ceil((lines.length - held.size) / MAX_HANDOVER_SLIPS),
    price: format.money(sumOf(lines, (line) => (round.has(line.item) ? line.costCents : 0))),
  });
  return <Notice tone="quiet" text={text} testID="rounds" />;
}

export function BasketReview({ lines }: { lines: readonly BasketLine[] }): ReactElement {
  const { t } = useWording();
  const { accept } = useBasketActions();
  const flagged = lines.filter(({ problems }) => problems.length > 0);
  const acceptable = flagged.filter(({ problems }) => problems.every(isAcceptable));
  const held = lines.filter((line) => line.held).length;
  return (
    <>
      {held > 0 && held < lines.length && (
        <Notice tone="quiet" text={t('basket.heldBack', { count: held })} testID="held-back" />
      )}
      {flagged.length > 0 && (
        <Notice
          tone="waiting"
          title={t('basket.review', { count: flagged.length })}
          testID="basket-review"
        >
          {acceptable.length > 1 && (
            <Action
              label={t('basket.acceptAll')}
              onPress={() => accept(acceptable.flatMap(({ problems }) => problems))}
              testID="accept-all"
            />
          )}
        </Notice>
      )}
      {lines.length - held > MAX_HANDOVER_SLIPS && <RoundsNotice lines={lines} />}
    </>
  );
}
