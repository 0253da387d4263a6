// "My tickets" on Home: the most urgent of the running orders and unseen results.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isEndingTicket } from '../../domain/orders/myTickets';
import { datesToCome } from '../../domain/orders/orderSummary';
import type { WatchedOrder } from '../../domain/orders/orderWatch';
import type { Play } from '../../domain/slips/slip';
import { useStack } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useKnownFollowOn } from '../../hooks/useKnownFollowOn';
import { useMyTickets } from '../../hooks/useMyTickets';
import { useNow } from '../../hooks/useNow';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppPressable } from '../common/AppPressable';
import { Heading, Note } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { AppCard, Row } from '../common/layout';
import { Notice } from '../common/messages';
import { OrderLine } from '../receipt/OrderLine';

const MAX_ROWS = 3;

interface EndNoticeProps {
  slip: Play;
  lastDate: string;
  isOver: boolean;
  now: number;
}

function EndNotice({ slip, lastDate, isOver, now }: EndNoticeProps): ReactElement {
  const { t, format } = useI18n();
  const followOn = useKnownFollowOn(slip, lastDate, now);
  return (
    <Notice
      silent
      tone="quiet"
      icon="calendar-outline"
      title={t(isOver ? 'annual.endedTitle' : 'annual.endingTitle', {
        date: format.date(lastDate),
      })}
      text={followOn?.text ?? t('annual.noRenewal')}
      testID="my-ticket-ending"
    />
  );
}

function MyTicket({ order, now }: { order: WatchedOrder; now: number }): ReactElement {
  const stack = useStack();
  const { orderNumber, source, running, term } = order;
  return (
    <AppPressable
      onPress={() => stack.navigate('Receipt', { orderNumber, source })}
      style={styles.row}
      testID="my-ticket"
    >
      <OrderLine order={order} now={now} shown={order.newlyWon} />
      {running && term && isEndingTicket(order, now) && (
        <EndNotice
          slip={running.slip}
          lastDate={term.lastDate}
          isOver={datesToCome(order, now) === 0}
          now={now}
        />
      )}
    </AppPressable>
  );
}

export function MyTickets(): ReactElement | null {
  const { t } = useI18n();
  const stack = useStack();
  const now = useNow();
  const orders = useMyTickets(now);
  if (orders.length === 0) return null;
  const furtherWins = orders.slice(MAX_ROWS).filter(({ newlyWon }) => newlyWon.count > 0).length;
  return (
    <AppCard gap="none" style={styles.card} testID="my-tickets">
      <Row spread>
        <Heading>{t('order.mine')}</Heading>
        <AppButton
          kind="link"
          label={
            orders.length > MAX_ROWS ? t('order.all', { count: orders.length }) : t('check.history')
          }
          onPress={() => stack.navigate('History')}
          testID="my-tickets-all"
        />
      </Row>
      {orders.slice(0, MAX_ROWS).map((order) => (
        <MyTicket key={order.orderNumber} order={order} now={now} />
      ))}
      {furtherWins > 0 && <Note tone="good">{t('order.furtherWins', { count: furtherWins })}</Note>}
    </AppCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.s },
  row: { minHeight: TOUCH_TARGET.least, paddingVertical: SPACING.xs, gap: SPACING.s },
});
