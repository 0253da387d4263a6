// Results, by game and draw date.
import { useState, type ReactElement } from 'react';

import { Chip, ChipGroup } from '../../components/common/Chip';
import { FeedState } from '../../components/common/loadStates';
import { Page } from '../../components/common/Page';
import { FooterNotice } from '../../components/help/FooterNotice';
import { GameResults } from '../../components/results/GameResults';
import { findGame } from '../../domain/game';
import type { RouteProps } from '../../hooks/routes';
import { useGames } from '../../hooks/useOffer';
import { useWording } from '../../hooks/useWording';
import { FEEDS } from '../../stores/contentStore';

export function ResultsScreen({ route }: RouteProps<'Results'>): ReactElement {
  const { t } = useWording();
  const games = useGames().filter(({ annual }) => !annual);
  const [gameId, setGameId] = useState(route.params?.gameId);
  const game = findGame(games, gameId) ?? games.at(0);
  return (
    <Page title={t('results.title')}>
      {game && (
        <ChipGroup label={t('results.game')}>
          {games.map(({ id, name }) => (
            <Chip
              key={id}
              grow
              label={name}
              chosen={id === game.id}
              onPress={() => setGameId(id)}
              testID={`results-${id}`}
            />
          ))}
        </ChipGroup>
      )}
      <FeedState feed={game ? FEEDS.draws(game.id) : FEEDS.games}>
        {game && <GameResults key={game.id} game={game} />}
      </FeedState>
      <FooterNotice />
    </Page>
  );
}
