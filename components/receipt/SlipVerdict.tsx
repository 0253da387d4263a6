// The head of a checked slip's result: the amount, "No win" or "Draw pending".
import type { ReactElement } from 'react';

import { hasWon, type ReceiptCheck } from '../../domain/orders/receiptCheck';
import { useI18n } from '../../hooks/useI18n';
import { useGame } from '../../hooks/useOffer';
import { joinParts, slipOutline, termPhrase } from '../../i18n/phrases';
import { Heading, Note, AppText } from '../common/AppText';
import { AppCard } from '../common/layout';
import { PlayedNumbers } from '../numbers/PlayedNumbers';
import { AmountCard } from './AmountCard';
import { SpecialPrizes } from './SpecialPrizes';

export function SlipVerdict({ check }: { check: ReceiptCheck }): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const { status, winCents = 0, detail, entered } = check;
  const slip = detail?.slip ?? entered?.slip;
  const game = useGame(slip?.gameId);
  const isCashWin = status === 'win' && winCents > 0;
  return (
    <>
      <AmountCard
        label={joinParts([detail?.gameName ?? game?.name, isCashWin && t('check.status.win')])}
        headline={isCashWin ? format.money(winCents) : t(`check.status.${status}`)}
        isAmount={isCashWin}
        prizes={detail?.prizes}
      >
        {status === 'pending' && hasWon(check) && (
          <AppText weight="medium" tone="good" align="center">
            {winCents > 0
              ? t('check.wonSoFar', { price: format.money(winCents) })
              : t('check.hasWon')}
          </AppText>
        )}
        {status === 'pending' && (
          <Note align="center">{t(detail ? 'check.pendingText' : 'check.notKnownYet')}</Note>
        )}
      </AmountCard>
      {detail && <SpecialPrizes detail={detail} />}
      {slip && !detail?.draws[0].result && (
        <AppCard>
          <Heading>{t('check.yourSlip')}</Heading>
          <Note>{slipOutline(i18n, slip, game)}</Note>
          {entered && <Note>{termPhrase(i18n, slip, game, entered.firstDrawDate)}</Note>}
          <PlayedNumbers play={slip} kind={detail?.gameKind ?? game?.kind} />
        </AppCard>
      )}
    </>
  );
}
