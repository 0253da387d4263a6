// One saved order in the history.
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { summaryOf, type OrderSummary } from '../../domain/orders/orderSummary';
import type { ReceiptCheck } from '../../domain/orders/receiptCheck';
import { useStack } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { datesPhrase, stakePhrase } from '../../i18n/orderPhrases';
import { joinParts } from '../../i18n/phrases';
import { useChecks } from '../../stores/appStores';
import { showToast } from '../../stores/toastStore';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppPressable } from '../common/AppPressable';
import { Note } from '../common/AppText';
import { IconButton } from '../common/buttons';
import { Row, AppCard } from '../common/layout';
import { OrderLine } from './OrderLine';

export interface HistoryCardProps {
  entry: OrderSummary | ReceiptCheck;
  now: number;
}

export const HistoryCard = memo(function HistoryCard({
  entry,
  now,
}: HistoryCardProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const stack = useStack();
  const { orderNumber, source } = entry;
  // The latest answer also shows when it could not be stored.
  const answer = useChecks((state) => state.lookUps[orderNumber]?.check);
  const latest = answer?.detail ? answer : entry;
  const order = useMemo(() => ('detail' in latest ? summaryOf(latest) : latest), [latest]);
  const name = t('handover.order', { number: orderNumber });

  async function remove(): Promise<void> {
    const undo = await useChecks.getState().remove(orderNumber);
    if (undo) showToast({ tone: 'quiet', text: t('check.deleted'), undo });
  }

  return (
    <AppCard gap="none" style={styles.card} testID="history-item">
      <AppPressable
        onPress={() => stack.navigate('Receipt', { orderNumber, source })}
        style={styles.open}
        testID="history-open"
      >
        <OrderLine order={order} now={now} shown={order.won}>
          {order.isCorrected && !order.isRevised && <Note tone="link">{t('check.corrected')}</Note>}
        </OrderLine>
      </AppPressable>
      <Row style={styles.foot}>
        <Note size="small" style={styles.facts}>
          {[
            order.status !== 'pending' && order.term?.dateCount !== 1 && datesPhrase(i18n, order),
            joinParts([
              stakePhrase(i18n, order),
              order.share === undefined &&
                order.slipNumber &&
                `${t('slip.number')} ${order.slipNumber}`,
            ]),
            name,
          ]
            .filter(Boolean)
            .join('\n')}
        </Note>
        <IconButton
          icon="trash-outline"
          tone="quiet"
          label={t('common.named', { action: t('common.delete'), name })}
          onPress={remove}
          testID="history-delete"
        />
      </Row>
    </AppCard>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.s },
  open: { minHeight: TOUCH_TARGET.least },
  foot: { marginRight: -SPACING.sm },
  facts: { flex: 1 },
});
