// A known order from top to bottom: the verdict, every win, how to collect it, and the draws.
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { KINDS } from '../../domain/games/tables';
import { summaryOf } from '../../domain/orders/orderSummary';
import { notableDraws } from '../../domain/orders/orderWins';
import { ownDraws, type ReceiptCheck } from '../../domain/orders/receiptCheck';
import { ticketProgress } from '../../domain/slips/annualTicket';
import { useI18n } from '../../hooks/useI18n';
import { useNow } from '../../hooks/useNow';
import type { KnownReceipt } from '../../hooks/useReceipt';
import { useSeenResults } from '../../hooks/useSeenResults';
import { EndReminder } from '../annual/EndReminder';
import { TicketDraw } from '../annual/TicketDraw';
import { TicketEnding } from '../annual/TicketEnding';
import { TicketYear } from '../annual/TicketYear';
import { Heading, Note } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Column, Row } from '../common/layout';
import { PAGE_SCROLL } from '../common/Page';
import { CheckNotices } from './CheckNotices';
import { CollectCard } from './CollectCard';
import { OrderSlip } from './OrderSlip';
import { OrderVerdict } from './OrderVerdict';
import { PlayedDrawCard } from './PlayedDrawCard';
import { WinList } from './WinList';

export function OrderReport(receipt: KnownReceipt & { check: ReceiptCheck }): ReactElement {
  const { t, format } = useI18n();
  const now = useNow();
  const { check } = receipt;
  const { orderNumber, detail } = check;
  const fresh = useSeenResults(check, receipt.isSaved);
  const [showsAll, setShowsAll] = useState(false);
  const order = useMemo(() => summaryOf(check), [check]);
  const notable = useMemo(() => (detail ? notableDraws(detail) : []), [detail]);
  const all = useMemo(
    () => [...(detail?.draws ?? [])].sort((a, b) => Date.parse(a.date) - Date.parse(b.date)),
    [detail]
  );
  const isTicket = detail !== null && KINDS[detail.gameKind].isAnnual;
  const progress = isTicket && ticketProgress(ownDraws(detail), now);
  const DrawCard = isTicket ? TicketDraw : PlayedDrawCard;
  const checkedAt = t('check.checkedAt', { time: format.stamp(Date.parse(check.checkedAt)) });

  const head = (
    <Column gap="sm">
      <CheckNotices {...receipt} />
      <OrderVerdict order={order} now={now} />
      {progress && progress.isEnding && (
        <TicketEnding slip={detail.slip} progress={progress} now={now} />
      )}
      {detail && <WinList detail={detail} fresh={fresh} />}
      {progress && <TicketYear detail={detail} progress={progress} />}
      {isTicket && <EndReminder orderNumber={orderNumber} />}
      <CollectCard won={order.won} />
      {!isTicket && !(detail && ownDraws(detail).some(({ result }) => result)) && (
        <OrderSlip check={check} order={order} />
      )}
      {all.length > Math.max(notable.length, 1) && (
        <Row spread>
          <Heading>{t('annual.draws')}</Heading>
          <AppButton
            kind="link"
            label={showsAll ? t('order.showFewer') : t('order.showAll', { count: all.length })}
            aria-expanded={showsAll}
            onPress={() => setShowsAll(!showsAll)}
            testID="toggle-draws"
          />
        </Row>
      )}
    </Column>
  );
  return (
    <FlatList
      {...PAGE_SCROLL}
      data={showsAll ? all : notable}
      keyExtractor={({ lottery, date }, position) => `${lottery} ${date} ${position}`}
      renderItem={({ item }) => detail && <DrawCard detail={detail} draw={item} />}
      initialNumToRender={isTicket ? 3 : 1}
      maxToRenderPerBatch={isTicket ? 13 : 3}
      ListHeaderComponent={head}
      ListFooterComponent={
        <Column gap="xs">
          {check.status === 'pending' && detail && (
            <Note align="center">{t('check.pendingText')}</Note>
          )}
          <Note align="center" selectable>
            {t('handover.order', { number: orderNumber })}
          </Note>
          <Note size="small" align="center">{`${t('common.noGuarantee')} ${checkedAt}`}</Note>
        </Column>
      }
    />
  );
}
