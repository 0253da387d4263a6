// A ticket's wins, or on request every one of its draws.
import { useState, type ReactElement } from 'react';

import type { PlayedDraw, ReceiptDetail } from '../../domain/orders/receipt';
import { ownDraws, prizesIn } from '../../domain/orders/receiptCheck';
import { useI18n } from '../../hooks/useI18n';
import { joinParts } from '../../i18n/phrases';
import { Heading, Note } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Column, Row, Divider } from '../common/layout';
import { Digits } from '../numbers/Digits';
import { DrawOutcome } from '../receipt/DrawOutcome';

function TicketDraw({ detail, draw }: { detail: ReceiptDetail; draw: PlayedDraw }): ReactElement {
  const { t, format } = useI18n();
  const addOn = detail.lotteries.slice(1).find(({ id }) => id === draw.lottery);
  const { result } = draw;
  return (
    <Column gap="xs" testID="ticket-draw">
      <Row spread>
        <Note>
          {joinParts([format.date(draw.date), addOn?.name, draw.corrected && t('check.corrected')])}
        </Note>
        {result && <Digits digits={detail.slip.slipNumber} matched={result.matchedDigits} />}
      </Row>
      <DrawOutcome detail={detail} draw={draw} />
      {result && <Note size="small">{`${t('check.drawn')}: ${joinParts(result.digits)}`}</Note>}
      <Divider />
    </Column>
  );
}

export function TicketDraws({ detail }: { detail: ReceiptDetail }): ReactElement {
  const { t } = useI18n();
  const [showsAll, setShowsAll] = useState(false);
  const byDate = [...detail.draws].sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
  // A draw without final payouts may yet be a win, so it is never hidden among the lost ones.
  const notable = byDate.filter((draw) =>
    draw.state === 'final' ? prizesIn(detail, draw).length > 0 : draw.state !== 'upcoming'
  );
  const shown = showsAll ? byDate : notable.reverse();
  return (
    <Column>
      <Row spread>
        <Heading>{t(showsAll ? 'annual.allDraws' : 'annual.wins')}</Heading>
        <AppButton
          kind="link"
          label={
            showsAll
              ? t('annual.showWins')
              : t('annual.showAll', { count: ownDraws(detail).length })
          }
          onPress={() => setShowsAll(!showsAll)}
          testID="toggle-draws"
        />
      </Row>
      {shown.length === 0 &&
        detail.extraPrizes.length === 0 &&
        byDate.some(({ state }) => state !== 'final') && <Note>{t('annual.noWinsYet')}</Note>}
      {shown.map((draw, position) => (
        <TicketDraw key={position} detail={detail} draw={draw} />
      ))}
    </Column>
  );
}
