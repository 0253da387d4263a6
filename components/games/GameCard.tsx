// One game in the overview: price, add-ons, next draw and the time left to enter.
import type { ReactElement } from 'react';

import type { Game } from '../../domain/games/game';
import { lowestPrice } from '../../domain/slips/cost';
import { firstOpenDraw } from '../../domain/slips/term';
import { useStack } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useNow } from '../../hooks/useNow';
import { useDraws } from '../../hooks/useOffer';
import { drawMoment } from '../../i18n/phrases';
import { SPACING } from '../../theme/tokens';
import { AppIcon } from '../common/AppIcon';
import { AppPressable } from '../common/AppPressable';
import { Note, AppText } from '../common/AppText';
import { Column, Row, CARD_STYLE } from '../common/layout';
import { GameLine } from '../numbers/GameLine';

function NextDraw({ game }: { game: Game }): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const now = useNow(1000);
  const next = firstOpenDraw(useDraws(game), game.drawDays, now);
  if (!next) return <Note>{t('games.noDraw')}</Note>;
  return (
    <Column gap="none">
      <AppText size="note">{`${t('games.nextDraw')}: ${drawMoment(i18n, next, now)}`}</AppText>
      <AppText size="note" tone="link">
        {t('games.closesIn', { time: format.countdown(Date.parse(next.deadlineAt) - now) })}
      </AppText>
    </Column>
  );
}

export function GameCard({ game }: { game: Game }): ReactElement {
  const { t, format } = useI18n();
  const stack = useStack();
  const price = t(`games.price.${game.kind}`, { price: format.money(lowestPrice(game)) });
  const names = game.addOns.map((id) => game.addOnTerms[id].name).join(', ');
  return (
    <AppPressable
      accessibilityHint={t('games.play')}
      onPress={() => stack.navigate('Editor', { gameId: game.id })}
      style={[CARD_STYLE, { gap: SPACING.s }]}
      testID={`play-${game.id}`}
    >
      <Row gap="none">
        <Column grow>
          <GameLine
            game={game}
            title={game.name}
            notes={[
              price,
              game.feeCents > 0 && t('games.plusFee', { fee: format.money(game.feeCents) }),
            ]}
          />
        </Column>
        <AppIcon name="chevron-forward" tone="quiet" size={18} />
      </Row>
      <NextDraw game={game} />
      {names !== '' && <Note size="small">{t('games.addOns', { names })}</Note>}
    </AppPressable>
  );
}
