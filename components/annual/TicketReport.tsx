// A bought annual ticket: what it has won beside what it cost, and how far its year is.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ticketProgress } from '../../domain/annualTicket';
import type { ReceiptDetail } from '../../domain/receipt';
import { hasWon, ownDraws, type ReceiptCheck } from '../../domain/receiptCheck';
import { shareOf } from '../../domain/slip';
import { useNow } from '../../hooks/useNow';
import { useWording } from '../../hooks/useWording';
import { joined, shareName } from '../../i18n/phrases';
import { GAP } from '../../theme/tokens';
import { Pill } from '../common/messages';
import { Note } from '../common/Txt';
import { AmountTile } from '../receipt/AmountTile';
import { SpecialPrizes } from '../receipt/SpecialPrizes';
import { TicketDraws } from './TicketDraws';
import { TicketEnding } from './TicketEnding';
import { TicketYear } from './TicketYear';

export interface TicketReportProps {
  check: ReceiptCheck;
  detail: ReceiptDetail;
}

export function TicketPill({ detail }: { detail: ReceiptDetail }): ReactElement {
  const { t } = useWording();
  const { drawn, next } = ticketProgress(ownDraws(detail), useNow());
  const running = drawn > 0 ? 'running' : 'notStarted';
  const standing = next ? running : 'ended';
  return (
    <View style={{ marginRight: GAP.s }}>
      <Pill tone={standing === 'ended' ? 'quiet' : 'link'} label={t(`annual.${standing}`)} />
    </View>
  );
}

export function TicketReport({ check, detail }: TicketReportProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const now = useNow();
  const { slip, prizes } = detail;
  const draws = ownDraws(detail);
  const progress = ticketProgress(draws, now);
  const { status, winCents = 0 } = check;
  const isAmount = winCents > 0 || (status === 'pending' && !hasWon(check));
  return (
    <>
      <AmountTile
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
          {joined([
            shareName(wording, shareOf(slip)),
            slip.costCents != null && t('annual.stake', { price: format.money(slip.costCents) }),
          ])}
        </Note>
        <Note align="center">{`${t('slip.number')} ${slip.slipNumber}`}</Note>
      </AmountTile>
      {progress.isEnding && <TicketEnding slip={slip} progress={progress} now={now} />}
      <TicketYear draws={draws} prizes={prizes} progress={progress} />
      <SpecialPrizes detail={detail} />
      <TicketDraws detail={detail} />
    </>
  );
}
