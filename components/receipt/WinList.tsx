// Every win of an order, the latest first, with what won it. Special prizes lead the list.
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PrizeAmount } from '../../domain/games/prizes';
import { winsOf } from '../../domain/orders/orderWins';
import type { ReceiptDetail } from '../../domain/orders/receipt';
import { unseenPrizes } from '../../domain/orders/receiptCheck';
import { useI18n } from '../../hooks/useI18n';
import { winCause, winName } from '../../i18n/orderPhrases';
import { joinParts } from '../../i18n/phrases';
import { Note } from '../common/AppText';
import { AppCard, Row } from '../common/layout';
import { Pill } from '../common/messages';
import { PrizeLine } from '../results/PrizeLine';

interface WinLineProps {
  label: string;
  cause: string;
  prize: PrizeAmount | undefined;
  withoutAmount: string;
  isNew: boolean;
}

function WinLine({ cause, isNew, ...line }: WinLineProps): ReactElement {
  const { t } = useI18n();
  return (
    <PrizeLine {...line} tone={line.prize ? 'good' : 'waiting'}>
      <Row>
        <Note style={styles.cause}>{cause}</Note>
        {isNew && <Pill tone="good" label={t('order.new')} />}
      </Row>
    </PrizeLine>
  );
}

export interface WinListProps {
  detail: ReceiptDetail;
  /** The results that were new when the order was opened. */
  fresh: readonly string[];
}

export const WinList = memo(function WinList({ detail, fresh }: WinListProps): ReactElement | null {
  const i18n = useI18n();
  const { t, format } = i18n;
  const wins = winsOf(detail);
  if (wins.length + detail.extraPrizes.length === 0) return null;
  const newPrizes = unseenPrizes(detail, fresh);
  return (
    <AppCard gap="sm" role="group" aria-label={t('annual.wins')} testID="wins">
      {detail.extraPrizes.map((prize, position) => (
        <WinLine
          key={position}
          label={prize.description}
          cause={joinParts([
            prize.description !== t('check.special') && t('check.special'),
            format.date(prize.date),
          ])}
          prize={prize}
          withoutAmount={t('check.inKind')}
          isNew={newPrizes.has(prize)}
        />
      ))}
      {wins.map((win) => (
        <WinLine
          key={`${win.draw.lottery} ${win.draw.date} ${win.class}`}
          label={winName(i18n, detail, win)}
          cause={winCause(i18n, detail, win)}
          prize={win.prize}
          withoutAmount={t(win.prize ? 'check.askForPrize' : 'order.amountFollows')}
          isNew={win.prize !== undefined && newPrizes.has(win.prize)}
        />
      ))}
    </AppCard>
  );
});

const styles = StyleSheet.create({ cause: { flex: 1 } });
