// A game's top prize with its odds, and its next draw.
import type { ReactElement } from 'react';

import type { Game } from '../../domain/game';
import { topChance, topPrize } from '../../domain/odds';
import { firstOpenDraw } from '../../domain/term';
import { useStack } from '../../hooks/routes';
import { useNow } from '../../hooks/useNow';
import { useDraws } from '../../hooks/useOffer';
import { useWording } from '../../hooks/useWording';
import { drawMoment, joined } from '../../i18n/phrases';
import { Row, TILE } from '../common/layout';
import { Tappable } from '../common/Tappable';
import { Note, Txt } from '../common/Txt';
import { GameLine } from '../numbers/GameLine';

export function JackpotCard({ game }: { game: Game }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const stack = useStack();
  const now = useNow();
  const next = firstOpenDraw(useDraws(game), game.drawDays, now);
  const prize = topPrize(game, next);
  return (
    <Tappable
      onPress={() => stack.navigate('Editor', { gameId: game.id })}
      style={TILE}
      testID={`jackpot-${game.id}`}
    >
      <GameLine
        kind={game.kind}
        title={game.name}
        end={
          prize ? (
            <Txt size="lead" weight="bold" mostScale={1.6}>
              {format.jackpot(prize.amountCents)}
            </Txt>
          ) : (
            <Note>{t('home.jackpotOpen')}</Note>
          )
        }
      >
        <Row spread>
          <Note size="small">{next ? drawMoment(wording, next, now) : t('games.noDraw')}</Note>
          <Note size="small">
            {joined([prize?.annuity && t('home.plusAnnuity'), format.shortOdds(topChance(game))])}
          </Note>
        </Row>
      </GameLine>
    </Tappable>
  );
}
