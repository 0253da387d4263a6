// Explains one game from its Game record, so it works offline too.
import type { ReactElement } from 'react';

import { Heading } from '../../components/common/AppText';
import { BelowFold } from '../../components/common/BelowFold';
import { AppButton } from '../../components/common/buttons';
import { EmptyState } from '../../components/common/messages';
import { Page } from '../../components/common/Page';
import { FooterNotice } from '../../components/help/FooterNotice';
import { ClassTable } from '../../components/howToPlay/ClassTable';
import { GameCosts, GameSchedule } from '../../components/howToPlay/GameFacts';
import { PlayingGuide, Topic } from '../../components/howToPlay/PlayingGuide';
import { drawGameId } from '../../domain/games/game';
import { isSlipNumber } from '../../domain/slips/slip';
import type { RouteProps } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useGame } from '../../hooks/useOffer';
import { OPERATOR } from '../../operator';

export function HowToPlayScreen({ route, navigation }: RouteProps<'HowToPlay'>): ReactElement {
  const { t, language } = useI18n();
  const { gameId, play } = route.params;
  const game = useGame(gameId);
  const drawn = useGame(game && drawGameId(game));
  const ownNumber = play && isSlipNumber(play.slipNumber) ? play.slipNumber : undefined;
  return (
    <Page title={t('howToPlay.title')}>
      {game && drawn ? (
        <>
          <Heading size="lead" testID="guide-game">
            {game.name}
          </Heading>
          <PlayingGuide game={game} ownNumber={ownNumber} />
          <BelowFold>
            <GameCosts game={game} />
            <GameSchedule game={{ ...drawn, drawDays: game.drawDays }} />
            <ClassTable
              drawn={drawn}
              shares={game.annual?.shares}
              play={play}
              ownNumber={ownNumber}
            />
            {drawn.prizePlan?.some(({ annuity }) => annuity) && (
              <Topic
                title={t('howToPlay.annuity')}
                sentences={[OPERATOR.texts[language].annuity]}
              />
            )}
            <AppButton
              label={t('howToPlay.results')}
              onPress={() => navigation.navigate('Results', { gameId: drawn.id })}
              testID="guide-results"
            />
          </BelowFold>
        </>
      ) : (
        <EmptyState icon="grid-outline" title={t('games.unknown')} />
      )}
      <BelowFold>
        <FooterNotice />
      </BelowFold>
    </Page>
  );
}
