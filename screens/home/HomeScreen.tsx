// Home: news, the player's tickets, jackpots and the latest numbers.
import type { ReactElement } from 'react';

import { Heading, Note } from '../../components/common/AppText';
import { BelowFold } from '../../components/common/BelowFold';
import { AppButton, IconButton } from '../../components/common/buttons';
import { Row } from '../../components/common/layout';
import { FeedState } from '../../components/common/loadStates';
import { Page } from '../../components/common/Page';
import { HandoverHint } from '../../components/handover/HandoverHint';
import { FooterNotice } from '../../components/help/FooterNotice';
import { JackpotCard } from '../../components/home/JackpotCard';
import { LatestNumbers } from '../../components/home/LatestNumbers';
import { MyTickets } from '../../components/home/MyTickets';
import { NewsCarousel } from '../../components/home/NewsCarousel';
import { useStack } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useGames } from '../../hooks/useOffer';
import { useFreshContent, useRefresh } from '../../hooks/useRefresh';
import { useChecks, useContent, useHandover } from '../../stores/appStores';
import { drawFeedsOf, FEEDS } from '../../stores/contentStore';

export function HomeScreen(): ReactElement {
  const { t } = useI18n();
  const stack = useStack();
  const games = useGames().filter((game) => !game.annual);
  // Without any, their rules and schemas need not load before the first paint.
  const hasHandovers = useHandover(({ records }) => records.length > 0);
  const hasTickets = useChecks(({ watched }) => watched.length > 0);
  const refresh = useRefresh(() =>
    Promise.all([useContent.getState().refreshAll(), useChecks.getState().refresh('retry')])
  );
  useFreshContent();
  const actions = (
    <>
      <IconButton
        icon="person-outline"
        label={t('account.title')}
        onPress={() => stack.navigate('Account')}
        testID="open-account"
      />
      <IconButton
        icon="options-outline"
        label={t('settings.title')}
        onPress={() => stack.navigate('Settings')}
        testID="open-settings"
      />
    </>
  );
  return (
    <Page title={t('home.title')} actions={actions} refresh={refresh}>
      {hasHandovers && <HandoverHint />}
      <FeedState feed={FEEDS.games} also={[FEEDS.news, ...drawFeedsOf(games)]}>
        <NewsCarousel />
      </FeedState>
      {hasTickets && <MyTickets />}
      {games.length > 0 && (
        <>
          {games.map((game) => (
            <JackpotCard key={game.id} game={game} />
          ))}
          <Row spread>
            <Heading>{t('home.latest')}</Heading>
            <AppButton
              kind="link"
              label={t('home.allResults')}
              onPress={() => stack.navigate('Results')}
              testID="open-results"
            />
          </Row>
          <BelowFold>
            {games.map((game) => (
              <LatestNumbers key={game.id} game={game} />
            ))}
            <Note size="small" align="center">
              {t('common.noGuarantee')}
            </Note>
          </BelowFold>
        </>
      )}
      <BelowFold>
        <FooterNotice />
      </BelowFold>
    </Page>
  );
}
