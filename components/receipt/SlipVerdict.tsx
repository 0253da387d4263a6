// The head of a checked slip's result: the amount, "No win" or "Draw pending".
import type { ReactElement } from 'react';

import { hasWon, type ReceiptCheck } from '../../domain/receiptCheck';
import { useGame } from '../../hooks/useOffer';
import { useWording } from '../../hooks/useWording';
import { joined, slipOutline, termPhrase } from '../../i18n/phrases';
import { Tile } from '../common/layout';
import { Heading, Note, Txt } from '../common/Txt';
import { PlayedNumbers } from '../numbers/PlayedNumbers';
import { AmountTile } from './AmountTile';
import { SpecialPrizes } from './SpecialPrizes';

export function SlipVerdict({ check }: { check: ReceiptCheck }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { status, winCents = 0, detail, entered } = check;
  const slip = detail?.slip ?? entered?.slip;
  const game = useGame(slip?.gameId);
  const isCashWin = status === 'win' && winCents > 0;
  return (
    <>
      <AmountTile
        label={joined([detail?.gameName ?? game?.name, isCashWin && t('check.status.win')])}
        headline={isCashWin ? format.money(winCents) : t(`check.status.${status}`)}
        isAmount={isCashWin}
        prizes={detail?.prizes}
      >
        {status === 'pending' && hasWon(check) && (
          <Txt weight="medium" tone="good" align="center">
            {winCents > 0
              ? t('check.wonSoFar', { price: format.money(winCents) })
              : t('check.hasWon')}
          </Txt>
        )}
        {status === 'pending' && (
          <Note align="center">{t(detail ? 'check.pendingText' : 'check.notKnownYet')}</Note>
        )}
      </AmountTile>
      {detail && <SpecialPrizes detail={detail} />}
      {slip && !detail?.draws[0].result && (
        <Tile>
          <Heading>{t('check.yourSlip')}</Heading>
          <Note>{slipOutline(wording, slip, game)}</Note>
          {entered && <Note>{termPhrase(wording, slip, game, entered.firstDrawDate)}</Note>}
          <PlayedNumbers play={slip} kind={detail?.gameKind ?? game?.kind} />
        </Tile>
      )}
    </>
  );
}
