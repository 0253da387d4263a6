// How a handover ended. It stays until the player dismisses it or hands over again.
import type { ReactElement } from 'react';

import { sumOf } from '../../domain/counting';
import { findGame } from '../../domain/game';
import type { HandoverOutcome } from '../../domain/settlement';
import { useStack } from '../../hooks/routes';
import { useGames } from '../../hooks/useOffer';
import { useWebsite } from '../../hooks/useWebsite';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/phrases';
import { Action } from '../common/buttons';
import { Column, Row, Rule } from '../common/layout';
import { Notice } from '../common/messages';
import { Note, Txt } from '../common/Txt';

const ORDERS_SHOWN = 20;

function hasMoved({ shownDate, firstDrawDate }: HandoverOutcome['orders'][number]): boolean {
  return Boolean(shownDate) && shownDate !== firstDrawDate;
}

function EnteredOrders({ orders }: Pick<HandoverOutcome, 'orders'>): ReactElement {
  const { t, format } = useWording();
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
            <Txt size="note" weight="medium">
              {findGame(games, order.gameId)?.name ?? order.gameId}
            </Txt>
            <Txt size="note" weight="medium">
              {format.money(order.costCents)}
            </Txt>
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
      <Rule />
      <Row spread accessible testID="paid-total">
        <Txt weight="medium">{t('handover.totalPaid')}</Txt>
        <Txt weight="bold">{format.money(sumOf(orders, (order) => order.costCents))}</Txt>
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
  const { t, format } = useWording();
  const stack = useStack();
  const openWebsite = useWebsite();
  const { status, message, reason, orders, sentCount } = outcome;
  const testID = `handover-${status}`;
  const dismiss = (
    <Action kind="link" label={t('common.dismiss')} onPress={onDismiss} testID="handover-dismiss" />
  );

  if (status === 'refused') {
    return (
      <Notice tone="wrong" title={t('handover.refused')} text={message} testID={testID}>
        <Row spread>
          <Action
            kind="link"
            label={t('account.title')}
            onPress={() => openWebsite('accountUrl')}
          />
          <Action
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
    const sent = joined([t('slip.slips', { count: sentCount }), format.stamp(startedAt)]);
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
        <Action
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
