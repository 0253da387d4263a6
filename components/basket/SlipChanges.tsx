// What has changed for a basket slip since it was added, and the way to accept it.
import type { ReactElement } from 'react';

import { isAcceptable } from '../../domain/basket/basket';
import type { BasketLine } from '../../domain/basket/basketView';
import type { ItemProblem } from '../../domain/basket/handover';
import { useBasketActions } from '../../hooks/useBasketActions';
import { useI18n } from '../../hooks/useI18n';
import { AppButton } from '../common/buttons';
import { Notice } from '../common/messages';

export interface BasketLineProps {
  line: BasketLine;
  /** While a handover is being sent, no slip can be removed or repriced. */
  locked: boolean;
}

export function SlipChanges({ line, locked }: BasketLineProps): ReactElement | null {
  const { t, format } = useI18n();
  const { accept, remove } = useBasketActions();
  const { item, problems } = line;
  const missedDeadline = line.missedDeadline();

  function describe({ problem, costCents = 0, firstDrawDate }: ItemProblem): string[] {
    if (problem === 'priceChanged') {
      const [before, now] = [item.slip.costCents, costCents].map(format.money);
      return [t('problem.priceChanged', { before, now })];
    }
    const cause = problem === 'drawClosed' ? [] : [t(`problem.${problem}`)];
    return firstDrawDate
      ? [...cause, t('problem.newFirstDraw', { date: format.date(firstDrawDate) })]
      : cause;
  }

  const lines = problems.flatMap(describe);
  if (missedDeadline) {
    const { at, today } = missedDeadline;
    const when = { time: format.clock(at), date: format.day(at) };
    lines.unshift(t(today ? 'problem.deadline' : 'basket.deadlineOn', when));
  }
  if (lines.length === 0) return null;
  const acceptable = problems.every(isAcceptable);
  return (
    <Notice
      silent={problems.length > 0}
      tone={acceptable ? 'waiting' : 'error'}
      text={lines.join('\n')}
      testID="slip-changes"
    >
      {problems.length > 0 && acceptable && (
        <AppButton
          label={t('basket.accept')}
          disabled={locked}
          onPress={() => accept(problems)}
          testID="accept-change"
        />
      )}
      {problems.some(({ problem }) => problem === 'alreadySent') && (
        <AppButton
          label={t('common.remove')}
          disabled={locked}
          onPress={() => remove(item)}
          testID="remove-sent"
        />
      )}
    </Notice>
  );
}
