// A game's top prize with its odds, its next draw, and the way to its annual ticket.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Game } from '../../domain/games/game';
import { topChance, topPrize } from '../../domain/games/odds';
import { firstOpenDraw } from '../../domain/slips/term';
import { useStack } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useNow } from '../../hooks/useNow';
import { useDraws, useGames } from '../../hooks/useOffer';
import { closingMoment, drawMoment, joinParts } from '../../i18n/phrases';
import { useContent } from '../../stores/appStores';
import { entryOf, FEEDS } from '../../stores/contentStore';
import { SPACING } from '../../theme/tokens';
import { AppPressable } from '../common/AppPressable';
import { Note, AppText } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Row, CARD_STYLE } from '../common/layout';
import { GameLine } from '../numbers/GameLine';

export function JackpotCard({ game }: { game: Game }): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const stack = useStack();
  const now = useNow();
  const next = firstOpenDraw(useDraws(game), game.drawDays, now);
  const annual = useGames().find((each) => each.annual?.drawsOf === game.id);
  const missing = useContent((state) => {
    const { data, failed } = entryOf(state, FEEDS.draws(game.id));
    return !data && (failed ? 'home.notLoaded' : 'common.loading');
  });
  const { amountCents, annuity, estimated, stakeCents } = topPrize(game, next) ?? {};
  const amount = amountCents
    ? format.jackpot(amountCents)
    : annuity && t('home.monthly', { price: format.prize(annuity.monthlyCents) });
  const basis = joinParts([
    estimated && t('home.estimated'),
    stakeCents !== undefined && t('home.atStake', { stake: format.prize(stakeCents) }),
    annuity && Boolean(amountCents) && t('home.plusAnnuity'),
  ]);
  const times = next
    ? joinParts([
        drawMoment(i18n, next, now),
        t('home.closes', { time: closingMoment(i18n, next, now) }),
      ])
    : t(missing || 'games.noDraw');
  return (
    <View style={[CARD_STYLE, styles.card]}>
      <AppPressable
        onPress={() => stack.navigate('Editor', { gameId: game.id })}
        style={[styles.game, annual && styles.aboveLink]}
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
            <Note size="small">{format.shortOdds(topChance(game))}</Note>
            <Note size="small">{basis}</Note>
          </Row>
        </GameLine>
        <Note>{times}</Note>
      </AppPressable>
      {annual && (
        <AppButton
          kind="link"
          label={t('home.alsoAnnual')}
          onPress={() => stack.navigate('Editor', { gameId: annual.id })}
          style={styles.link}
          testID={`annual-${annual.id}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  game: { padding: SPACING.sm, gap: SPACING.xs },
  aboveLink: { paddingBottom: 0 },
  link: { paddingHorizontal: SPACING.sm },
});
