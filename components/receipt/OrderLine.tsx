// An order in a list: its game, where it stands, and a win with its amount.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { OrderSummary, Winnings } from '../../domain/orders/orderSummary';
import { useI18n } from '../../hooks/useI18n';
import { useGame } from '../../hooks/useOffer';
import { nonCashLines, standingPhrase, unpaidPhrase } from '../../i18n/orderPhrases';
import { joinParts } from '../../i18n/phrases';
import { useChecks } from '../../stores/appStores';
import type { ChecksState } from '../../stores/checksStore';
import { AppIcon } from '../common/AppIcon';
import { AppText, Note } from '../common/AppText';
import { Row } from '../common/layout';
import { GameLine } from '../numbers/GameLine';

export interface OrderLineProps {
  order: OrderSummary;
  now: number;
  /** The winnings whose amount it shows. */
  shown: Winnings;
  children?: ReactNode;
}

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

export function OrderLine({ order, now, shown, children }: OrderLineProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const game = useGame(order.gameId);
  const doubt = useChecks((state) => doubtAbout(state, order.orderNumber));
  const reservation = doubt ?? (order.unknown !== 'notKnownYet' && order.unknown);
  const unpaid = unpaidPhrase(i18n, order);
  const { newlyWon } = order;

  function newLabel(): string {
    const label = t('order.newWins', { count: newlyWon.count });
    const isPart = newlyWon.amountCents > 0 && newlyWon.amountCents < shown.amountCents;
    return isPart ? `${label}: ${format.money(newlyWon.amountCents)}` : label;
  }

  function winMark(): string | false {
    if (newlyWon.count > 0) return newLabel();
    return shown.amountCents > 0 && order.status === 'pending' && t('order.soFar');
  }

  const mark = winMark();
  return (
    <GameLine
      game={game}
      sold={order}
      title={
        order.share === undefined
          ? (order.gameName ?? game?.name ?? t('check.yourSlip'))
          : `${t('annual.title')} ${order.slipNumber}`
      }
      end={
        shown.amountCents > 0 ? (
          <AppText weight="bold" tone="good">
            {format.money(shown.amountCents)}
          </AppText>
        ) : (
          <AppIcon name="chevron-forward" tone="quiet" size={18} />
        )
      }
    >
      <Row spread gap="xs">
        <Note testID="standing">{standingPhrase(i18n, order, now)}</Note>
        {mark && (
          <Note tone="good" style={styles.end} testID={newlyWon.count > 0 ? 'new-win' : undefined}>
            {mark}
          </Note>
        )}
      </Row>
      {nonCashLines(i18n, shown).map((line, position) => (
        <Note key={position} weight="medium" tone="good">
          {line}
        </Note>
      ))}
      {unpaid && (
        <Note tone="waiting" testID="unpaid-wins">
          {unpaid}
        </Note>
      )}
      {order.isRevised && <Note tone="link">{t('order.revised')}</Note>}
      {children}
      {reservation && (
        <Note tone={reservation === 'asking' ? 'quiet' : 'waiting'}>
          {joinParts([
            t(`check.${reservation}`),
            t('feed.asOf', { time: format.stamp(Date.parse(order.checkedAt)) }),
          ])}
        </Note>
      )}
    </GameLine>
  );
}

const styles = StyleSheet.create({ end: { marginLeft: 'auto' } });
