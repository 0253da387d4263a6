// The game overview.
import type { ReactElement } from 'react';

import { FeedState } from '../../components/common/loadStates';
import { Page } from '../../components/common/Page';
import { GameCard } from '../../components/games/GameCard';
import { FooterNotice } from '../../components/help/FooterNotice';
import { useI18n } from '../../hooks/useI18n';
import { useGames } from '../../hooks/useOffer';
import { drawFeedsOf, FEEDS } from '../../stores/contentStore';

export function GamesScreen(): ReactElement {
  const { t } = useI18n();
  const games = useGames();
  return (
    <Page title={t('games.title')}>
      <FeedState feed={FEEDS.games} also={drawFeedsOf(games)}>
        {games.map((game) => (
          <GameCard key={game.id} game={game} />
        ))}
      </FeedState>
      <FooterNotice />
    </Page>
  );
}
