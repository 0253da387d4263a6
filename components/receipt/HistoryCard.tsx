// One saved check in the history.
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { hasWon, wasCorrected, type ReceiptCheck } from '../../domain/orders/receiptCheck';
import { useStack } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useGame } from '../../hooks/useOffer';
import { joinParts } from '../../i18n/phrases';
import { useChecks } from '../../stores/appStores';
import { latestCheck, type ChecksState } from '../../stores/checksStore';
import { showToast } from '../../stores/toastStore';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/buttons';
import { Row, AppCard } from '../common/layout';
import { Pill } from '../common/messages';
import { GameLine } from '../numbers/GameLine';

const TONES = {
  pending: 'waiting',
  win: 'good',
  noWin: 'quiet',
  notFound: 'error',
  error: 'error',
} as const;

/** Why an entry may not be the last word. */
function doubtAbout(
  { lookUps, watched }: ChecksState,
  orderNumber: string
): 'asking' | 'outdated' | undefined {
  const phase = lookUps[orderNumber]?.phase;
  if (phase === 'asking' || phase === 'waiting') return 'asking';
  const order = watched.find((each) => each.orderNumber === orderNumber);
  return order?.hasNews || order?.failedAt !== undefined ? 'outdated' : undefined;
}

export const HistoryCard = memo(function HistoryCard({
  check: saved,
}: {
  check: ReceiptCheck;
}): ReactElement {
  const { t, format } = useI18n();
  const stack = useStack();
  const check = useChecks((state) => latestCheck(saved, state.lookUps[saved.orderNumber]));
  const doubt = useChecks((state) => doubtAbout(state, saved.orderNumber));
  const { orderNumber, source, status, winCents, detail, entered } = check;
  const game = useGame(entered?.slip.gameId);
  const order = t('handover.order', { number: orderNumber });
  const first = detail?.draws[0].date ?? entered?.firstDrawDate;
  const reservation = doubt ?? (check.unknownAt && 'noLongerKnown');
  const asOf = (): string => t('feed.asOf', { time: format.stamp(Date.parse(check.checkedAt)) });

  async function remove(): Promise<void> {
    const undo = await useChecks.getState().remove(orderNumber);
    if (undo) showToast({ tone: 'quiet', text: t('check.deleted'), undo });
  }

  return (
    <AppCard gap="none" style={styles.card} testID="history-item">
      <AppPressable
        onPress={() => stack.navigate('Receipt', { orderNumber, source })}
        testID="history-open"
      >
        <GameLine
          game={game}
          sold={detail}
          title={detail?.gameName ?? game?.name ?? t('check.yourSlip')}
          notes={[
            order,
            first && t('handover.firstDraw', { date: format.date(first) }),
            reservation && joinParts([t(`check.${reservation}`), asOf()]),
          ]}
          end={
            winCents ? (
              <AppText weight="bold" tone="good">
                {format.money(winCents)}
              </AppText>
            ) : null
          }
        />
      </AppPressable>
      <Row style={styles.foot}>
        <Row wrap grow gap="xs">
          <Pill tone={TONES[status]} label={t(`check.status.${status}`)} />
          {status === 'pending' && !winCents && hasWon(check) && (
            <Pill tone="good" label={t('check.status.win')} />
          )}
          {wasCorrected(check) && <Pill tone="link" label={t('check.corrected')} />}
        </Row>
        <IconButton
          icon="trash-outline"
          tone="quiet"
          label={t('common.named', { action: t('common.delete'), name: order })}
          onPress={remove}
          testID="history-delete"
        />
      </Row>
    </AppCard>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  foot: { justifyContent: 'space-between', marginRight: -8 },
});
