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
import { useContent } from '../../stores/appStores';
import { entryOf, FEEDS } from '../../stores/contentStore';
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
  const missing = useContent((state) => {
    const { data, failed } = entryOf(state, FEEDS.draws(game.id));
    return !data && (failed ? 'home.notLoaded' : 'common.loading');
  });
  const { amountCents, annuity } = prize ?? {};
  const amount = amountCents
    ? format.jackpot(amountCents)
    : annuity && t('home.monthly', { price: format.prize(annuity.monthlyCents) });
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
          amount ? (
            <Txt size="lead" weight="bold" mostScale={1.6}>
              {amount}
            </Txt>
          ) : (
            !missing && <Note>{t('home.jackpotOpen')}</Note>
          )
        }
      >
        <Row spread>
          <Note size="small">
            {next ? drawMoment(wording, next, now) : t(missing || 'games.noDraw')}
          </Note>
          <Note size="small">
            {joined([
              annuity && Boolean(amountCents) && t('home.plusAnnuity'),
              format.shortOdds(topChance(game)),
            ])}
          </Note>
        </Row>
      </GameLine>
    </Tappable>
  );
}
