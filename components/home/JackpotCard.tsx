// A game's top prize with its odds, and its next draw.
import type { ReactElement } from 'react';

import type { Game } from '../../domain/games/game';
import { topChance, topPrize } from '../../domain/games/odds';
import { firstOpenDraw } from '../../domain/slips/term';
import { useStack } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useNow } from '../../hooks/useNow';
import { useDraws } from '../../hooks/useOffer';
import { drawMoment, joinParts } from '../../i18n/phrases';
import { useContent } from '../../stores/appStores';
import { entryOf, FEEDS } from '../../stores/contentStore';
import { AppPressable } from '../common/AppPressable';
import { Note, AppText } from '../common/AppText';
import { Row, CARD_STYLE } from '../common/layout';
import { GameLine } from '../numbers/GameLine';

export function JackpotCard({ game }: { game: Game }): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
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
    <AppPressable
      onPress={() => stack.navigate('Editor', { gameId: game.id })}
      style={CARD_STYLE}
      testID={`jackpot-${game.id}`}
    >
      <GameLine
        game={game}
        title={game.name}
        end={
          amount ? (
            <AppText size="lead" weight="bold" maxFontScale={1.6}>
              {amount}
            </AppText>
          ) : (
            !missing && <Note>{t('home.jackpotOpen')}</Note>
          )
        }
      >
        <Row spread>
          <Note size="small">
            {next ? drawMoment(i18n, next, now) : t(missing || 'games.noDraw')}
          </Note>
          <Note size="small">
            {joinParts([
              annuity && Boolean(amountCents) && t('home.plusAnnuity'),
              format.shortOdds(topChance(game)),
            ])}
          </Note>
        </Row>
      </GameLine>
    </AppPressable>
  );
}
