// A bought annual ticket: what it has won beside what it cost, and how far its year is.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReceiptDetail } from '../../domain/orders/receipt';
import { hasWon, ownDraws, type ReceiptCheck } from '../../domain/orders/receiptCheck';
import { ticketProgress } from '../../domain/slips/annualTicket';
import { shareOf } from '../../domain/slips/slip';
import { useI18n } from '../../hooks/useI18n';
import { useNow } from '../../hooks/useNow';
import { joinParts, shareName } from '../../i18n/phrases';
import { SPACING } from '../../theme/tokens';
import { Note } from '../common/AppText';
import { Pill } from '../common/messages';
import { AmountCard } from '../receipt/AmountCard';
import { SpecialPrizes } from '../receipt/SpecialPrizes';
import { TicketDraws } from './TicketDraws';
import { TicketEnding } from './TicketEnding';
import { TicketYear } from './TicketYear';

export interface TicketReportProps {
  check: ReceiptCheck;
  detail: ReceiptDetail;
}

export function TicketPill({ detail }: { detail: ReceiptDetail }): ReactElement {
  const { t } = useI18n();
  const { drawn, next } = ticketProgress(ownDraws(detail), useNow());
  const running = drawn > 0 ? 'running' : 'notStarted';
  const standing = next ? running : 'ended';
  return (
    <View style={{ marginRight: SPACING.s }}>
      <Pill tone={standing === 'ended' ? 'quiet' : 'link'} label={t(`annual.${standing}`)} />
    </View>
  );
}

export function TicketReport({ check, detail }: TicketReportProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const now = useNow();
  const { slip, prizes } = detail;
  const draws = ownDraws(detail);
  const progress = ticketProgress(draws, now);
  const { status, winCents = 0 } = check;
  const isAmount = winCents > 0 || (status === 'pending' && !hasWon(check));
  return (
    <>
      <AmountCard
        label={t(status === 'pending' ? 'annual.wonSoFar' : 'annual.wonInAll')}
        headline={
          isAmount
            ? format.money(winCents)
            : t(hasWon(check) ? 'check.status.win' : 'check.status.noWin')
        }
        isAmount={isAmount}
        prizes={prizes}
      >
        <Note align="center">
          {joinParts([
            shareName(i18n, shareOf(slip)),
            slip.costCents != null && t('annual.stake', { price: format.money(slip.costCents) }),
          ])}
        </Note>
        <Note align="center">{`${t('slip.number')} ${slip.slipNumber}`}</Note>
      </AmountCard>
      {progress.isEnding && <TicketEnding slip={slip} progress={progress} now={now} />}
      <TicketYear draws={draws} prizes={prizes} progress={progress} />
      <SpecialPrizes detail={detail} />
      <TicketDraws detail={detail} />
    </>
  );
}
