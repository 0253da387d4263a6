// Results, by game and draw date.
import { useState, type ReactElement } from 'react';

import { BelowFold } from '../../components/common/BelowFold';
import { FeedState } from '../../components/common/loadStates';
import { Page } from '../../components/common/Page';
import { FooterNotice } from '../../components/help/FooterNotice';
import { GameChooser } from '../../components/results/GameChooser';
import { GameResults } from '../../components/results/GameResults';
import type { DateSpan } from '../../domain/content/pastDraws';
import { findGame } from '../../domain/games/game';
import type { RouteProps } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useGames } from '../../hooks/useOffer';
import { useFreshContent, useRefresh } from '../../hooks/useRefresh';
import { useContent } from '../../stores/appStores';
import { FEEDS } from '../../stores/contentStore';

export function ResultsScreen({ route }: RouteProps<'Results'>): ReactElement {
  const { t } = useI18n();
  const games = useGames().filter(({ annual }) => !annual);
  const [shown, setShown] = useState<{ gameId?: string; span?: DateSpan }>(route.params ?? {});
  const game = findGame(games, shown.gameId) ?? games.at(0);
  const refresh = useRefresh(useContent.getState().refreshAll);
  useFreshContent();
  return (
    <Page title={t('results.title')} refresh={refresh}>
      {game ? (
        <>
          <GameChooser
            games={games}
            chosenId={game.id}
            onChoose={(gameId) => setShown({ gameId })}
          />
          <GameResults
            key={game.id}
            game={game}
            wanted={shown.span}
            onOpen={(gameId, span) => setShown({ gameId, span })}
          />
        </>
      ) : (
        <FeedState feed={FEEDS.games} />
      )}
      <BelowFold>
        <FooterNotice />
      </BelowFold>
    </Page>
  );
}
