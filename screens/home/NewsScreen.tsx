// One news item, with its link into a game.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading, AppText } from '../../components/common/AppText';
import { AppButton } from '../../components/common/buttons';
import { FeedState } from '../../components/common/loadStates';
import { EmptyState } from '../../components/common/messages';
import { Page } from '../../components/common/Page';
import { FooterNotice } from '../../components/help/FooterNotice';
import { NewsPicture } from '../../components/home/NewsPicture';
import type { RouteProps } from '../../hooks/routes';
import { useCurrentNews } from '../../hooks/useCurrentNews';
import { useI18n } from '../../hooks/useI18n';
import { useGame } from '../../hooks/useOffer';
import { FEEDS } from '../../stores/contentStore';
import { RADIUS } from '../../theme/tokens';

export function NewsScreen({ route, navigation }: RouteProps<'News'>): ReactElement {
  const { t } = useI18n();
  const item = useCurrentNews().find(({ id }) => id === route.params.id);
  const game = useGame(item?.gameId);
  const toGame = game && (
    <AppButton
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
            <Heading size="lead" weight="bold" maxFontScale={1.6}>
              {item.title}
            </Heading>
            <AppText selectable>{item.body}</AppText>
          </>
        ) : (
          <EmptyState icon="newspaper-outline" title={t('home.newsGone')} />
        )}
      </FeedState>
      <FooterNotice />
    </Page>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 2.4, borderRadius: RADIUS.card, overflow: 'hidden' },
});
