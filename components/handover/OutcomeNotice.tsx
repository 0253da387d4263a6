// How a handover ended. It stays until the player dismisses it or hands over again.
import type { ReactElement } from 'react';

import type { HandoverOutcome } from '../../domain/basket/settlement';
import { sumOf } from '../../domain/common/counting';
import { findGame } from '../../domain/games/game';
import { useStack } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useGames } from '../../hooks/useOffer';
import { useWebsite } from '../../hooks/useWebsite';
import { joinParts } from '../../i18n/phrases';
import { Note, AppText } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Column, Row, Divider } from '../common/layout';
import { Notice } from '../common/messages';

const ORDERS_SHOWN = 20;

function hasMoved({ shownDate, firstDrawDate }: HandoverOutcome['orders'][number]): boolean {
  return Boolean(shownDate) && shownDate !== firstDrawDate;
}

function EnteredOrders({ orders }: Pick<HandoverOutcome, 'orders'>): ReactElement {
  const { t, format } = useI18n();
  const games = useGames();
  const shown = [...orders.filter(hasMoved), ...orders.filter((order) => !hasMoved(order))].slice(
    0,
    ORDERS_SHOWN
  );
  return (
    <>
      {shown.map((order) => (
        <Column key={order.itemId} gap="none" accessible testID="entered-order">
          <Row spread>
            <AppText size="note" weight="medium">
              {findGame(games, order.gameId)?.name ?? order.gameId}
            </AppText>
            <AppText size="note" weight="medium">
              {format.money(order.costCents)}
            </AppText>
          </Row>
          <Note selectable>{t('handover.order', { number: order.orderNumber })}</Note>
          <Note>{t('handover.firstDraw', { date: format.date(order.firstDrawDate) })}</Note>
          {order.shownDate && hasMoved(order) && (
            <Note tone="waiting">
              {t('handover.otherFirstDraw', { date: format.date(order.shownDate) })}
            </Note>
          )}
        </Column>
      ))}
      {orders.length > shown.length && (
        <Note>{t('handover.moreOrders', { count: orders.length - shown.length })}</Note>
      )}
      <Divider />
      <Row spread accessible testID="paid-total">
        <AppText weight="medium">{t('handover.totalPaid')}</AppText>
        <AppText weight="bold">{format.money(sumOf(orders, (order) => order.costCents))}</AppText>
      </Row>
    </>
  );
}

export interface OutcomeNoticeProps {
  /** When the basket was handed over. */
  startedAt: number;
  outcome: HandoverOutcome;
  onDismiss: () => unknown;
}

export function OutcomeNotice({ outcome, startedAt, onDismiss }: OutcomeNoticeProps): ReactElement {
  const { t, format } = useI18n();
  const stack = useStack();
  const openWebsite = useWebsite();
  const { status, message, reason, orders, sentCount } = outcome;
  const testID = `handover-${status}`;
  const dismiss = (
    <AppButton
      kind="link"
      label={t('common.dismiss')}
      onPress={onDismiss}
      testID="handover-dismiss"
    />
  );

  if (status === 'refused') {
    return (
      <Notice tone="error" title={t('handover.refused')} text={message} testID={testID}>
        <Row spread>
          <AppButton
            kind="link"
            label={t('account.title')}
            onPress={() => openWebsite('accountUrl')}
          />
          <AppButton
            kind="link"
            label={t('help.title')}
            onPress={() => stack.navigate('ResponsiblePlay')}
          />
          {dismiss}
        </Row>
      </Notice>
    );
  }
  if (status !== 'completed') {
    const sent = joinParts([t('slip.slips', { count: sentCount }), format.stamp(startedAt)]);
    const text = [sent, reason && t(`handover.${reason}`), message].filter(Boolean).join('\n');
    return (
      <Notice tone="quiet" title={t(`handover.${status}`)} text={text} testID={testID}>
        {dismiss}
      </Notice>
    );
  }
  const all = orders.length === sentCount;
  return (
    <Notice
      tone={all ? 'good' : 'waiting'}
      icon={all ? 'checkmark-circle-outline' : 'alert-circle-outline'}
      title={
        all
          ? t('handover.entered', { count: sentCount })
          : t('handover.enteredSome', { entered: orders.length, sent: sentCount })
      }
      text={[message, !all && t('handover.othersStay')].filter(Boolean).join('\n')}
      testID={testID}
    >
      <EnteredOrders orders={orders} />
      <Row spread>
        <AppButton
          kind="link"
          label={t('check.history')}
          onPress={() => stack.navigate('History')}
          testID="to-history"
        />
        {dismiss}
      </Row>
    </Notice>
  );
}
