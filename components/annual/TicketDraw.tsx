// One draw of an annual ticket: its number with the digits that matched, and the endings drawn.
import { memo, type ReactElement } from 'react';

import { useI18n } from '../../hooks/useI18n';
import { joinParts } from '../../i18n/phrases';
import { AppText, Note } from '../common/AppText';
import { AppCard, Row } from '../common/layout';
import { Digits } from '../numbers/Digits';
import { DrawOutcome, type PlayedDrawProps } from '../receipt/DrawOutcome';

export const TicketDraw = memo(function TicketDraw({
  detail,
  draw,
}: PlayedDrawProps): ReactElement {
  const { t, format } = useI18n();
  const addOn = detail.lotteries.slice(1).find(({ id }) => id === draw.lottery);
  const { result } = draw;
  return (
    <AppCard gap="xs" testID="ticket-draw">
      <Row spread>
        <AppText weight="medium">
          {joinParts([format.date(draw.date), addOn?.name, draw.corrected && t('check.corrected')])}
        </AppText>
        {result && <Digits digits={detail.slip.slipNumber} matched={result.matchedDigits} />}
      </Row>
      <DrawOutcome detail={detail} draw={draw} />
      {result && <Note size="small">{`${t('check.drawn')}: ${joinParts(result.digits)}`}</Note>}
    </AppCard>
  );
});
