// The basket, which is also the review before the handover and the place where its result shows.
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { BasketCard } from '../../components/basket/BasketCard';
import { BasketFooter } from '../../components/basket/BasketFooter';
import { BasketReview } from '../../components/basket/BasketReview';
import { Action } from '../../components/common/buttons';
import { Column } from '../../components/common/layout';
import { EmptyShelf, OfflineNotice } from '../../components/common/loadStates';
import { BlankState } from '../../components/common/messages';
import { Page, PAGE_SCROLL } from '../../components/common/Page';
import { Note } from '../../components/common/Txt';
import { HandoverStanding } from '../../components/handover/HandoverStanding';
import { FooterNotice } from '../../components/help/FooterNotice';
import { useOpenTab } from '../../hooks/routes';
import { useBasketLines, type BasketLine } from '../../hooks/useBasketLines';
import { useWording } from '../../hooks/useWording';
import { useBasket, useDevice } from '../../stores/appStores';

export function BasketScreen(): ReactElement {
  const { t } = useWording();
  const openTab = useOpenTab();
  const lines = useBasketLines();
  const { loaded, intact, load, records } = useBasket();
  const online = useDevice((state) => state.online);
  const list = useRef<FlatList<BasketLine>>(null);
  const toTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  const toGames = (): void => openTab('Games');
  // A new slip comes first, and should be in view.
  const newestId = records.at(0)?.id;
  useEffect(toTop, [newestId]);
  const hasSlips = lines.length > 0;
  return (
    <Page
      list
      title={t('basket.title')}
      footer={hasSlips && <BasketFooter lines={lines} onSent={toTop} />}
    >
      <FlatList
        {...PAGE_SCROLL}
        ref={list}
        data={lines}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item }) => <BasketCard line={item} />}
        initialNumToRender={5}
        windowSize={7}
        ListHeaderComponent={
          <Column>
            {!online && hasSlips && <OfflineNotice text={t('basket.offlineText')} />}
            <HandoverStanding />
            <BasketReview lines={lines} />
          </Column>
        }
        ListEmptyComponent={
          <EmptyShelf loaded={loaded} intact={intact} onRetry={() => load()}>
            <BlankState
              icon="basket-outline"
              title={t('basket.empty')}
              text={t('basket.emptyText')}
              testID="basket-empty"
            >
              <Action label={t('common.toGames')} onPress={toGames} />
            </BlankState>
          </EmptyShelf>
        }
        ListFooterComponent={
          <Column>
            {hasSlips && (
              <Action
                icon="add"
                label={t('basket.addAnother')}
                onPress={toGames}
                testID="add-another"
              />
            )}
            {hasSlips && <Note>{t('basket.hint')}</Note>}
            <FooterNotice />
          </Column>
        }
      />
    </Page>
  );
}
