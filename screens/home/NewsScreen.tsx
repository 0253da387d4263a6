// One news item, with its link into a game.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Action } from '../../components/common/buttons';
import { FeedState } from '../../components/common/loadStates';
import { BlankState } from '../../components/common/messages';
import { Page } from '../../components/common/Page';
import { Heading, Txt } from '../../components/common/Txt';
import { FooterNotice } from '../../components/help/FooterNotice';
import { NewsPicture } from '../../components/home/NewsPicture';
import type { RouteProps } from '../../hooks/routes';
import { useCurrentNews } from '../../hooks/useCurrentNews';
import { useGame } from '../../hooks/useOffer';
import { useWording } from '../../hooks/useWording';
import { FEEDS } from '../../stores/contentStore';
import { CORNER } from '../../theme/tokens';

export function NewsScreen({ route, navigation }: RouteProps<'News'>): ReactElement {
  const { t } = useWording();
  const item = useCurrentNews().find(({ id }) => id === route.params.id);
  const game = useGame(item?.gameId);
  const toGame = game && (
    <Action
      kind="main"
      label={t('home.toGame', { game: game.name })}
      onPress={() => navigation.navigate('Editor', { gameId: game.id })}
      testID="news-game"
    />
  );
  return (
    <Page title={t('home.news')} footer={toGame}>
      <FeedState feed={FEEDS.news}>
        {item ? (
          <>
            <View style={styles.picture}>
              <NewsPicture imageUrl={item.imageUrl} />
            </View>
            <Heading size="lead" weight="bold" mostScale={1.6}>
              {item.title}
            </Heading>
            <Txt selectable>{item.body}</Txt>
          </>
        ) : (
          <BlankState icon="newspaper-outline" title={t('home.newsGone')} />
        )}
      </FeedState>
      <FooterNotice />
    </Page>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 2.4, borderRadius: CORNER.card, overflow: 'hidden' },
});
