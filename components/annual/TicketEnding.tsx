// Says when a ticket ends, and offers the same number and share right after it. The player decides.
import type { ReactElement } from 'react';

import { followOn, followOnPlay, type TicketProgress } from '../../domain/slips/annualTicket';
import type { Play } from '../../domain/slips/slip';
import { startDates } from '../../domain/slips/term';
import { useStack } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useKnownFollowOn } from '../../hooks/useKnownFollowOn';
import { useDraws, useGame } from '../../hooks/useOffer';
import { AppButton } from '../common/buttons';
import { Notice } from '../common/messages';

export interface TicketEndingProps {
  slip: Play;
  progress: TicketProgress;
  now: number;
}

export function TicketEnding({
  slip,
  progress: { lastDate, next },
  now,
}: TicketEndingProps): ReactElement {
  const { t, format } = useI18n();
  const stack = useStack();
  const game = useGame(slip.gameId);
  const draws = useDraws(game);
  const known = useKnownFollowOn(slip, lastDate, now);
  const offer = !known && game && followOn(lastDate, game, startDates(game, draws, now));

  function offerText(): string {
    if (!offer) return '';
    const date = format.date(offer.firstDrawDate);
    if (offer.kind === 'notYet')
      return t('annual.followOnLater', { date, opens: format.date(offer.opensAfter) });
    return t(offer.kind === 'onSale' ? 'annual.followOn' : 'annual.followOnMissed', { date });
  }

  function prepare(firstDrawDate: string): void {
    const preset = followOnPlay(slip, firstDrawDate);
    stack.navigate('Editor', { gameId: slip.gameId, preset });
  }

  return (
    <Notice
      tone="quiet"
      icon="calendar-outline"
      title={t(next ? 'annual.endingTitle' : 'annual.endedTitle', { date: format.date(lastDate) })}
      text={known?.text ?? `${t('annual.noRenewal')} ${offerText()}`}
      testID="ticket-ending"
    >
      {offer && offer.kind !== 'notYet' && (
        <AppButton
          kind="link"
          label={t('annual.prepare')}
          onPress={() => prepare(offer.firstDrawDate)}
          testID="follow-on"
        />
      )}
    </Notice>
  );
}
