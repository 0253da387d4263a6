// The basket, which is also the review before the handover and the place where its result shows.
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { BasketCard } from '../../components/basket/BasketCard';
import { BasketFooter } from '../../components/basket/BasketFooter';
import { BasketReview } from '../../components/basket/BasketReview';
import { Note } from '../../components/common/AppText';
import { AppButton } from '../../components/common/buttons';
import { Column } from '../../components/common/layout';
import { EmptyList, OfflineNotice } from '../../components/common/loadStates';
import { EmptyState } from '../../components/common/messages';
import { Page, PAGE_SCROLL } from '../../components/common/Page';
import { UnsavedEdits } from '../../components/editor/UnsavedEdits';
import { HandoverOutcomes, HandoverProgress } from '../../components/handover/HandoverProgress';
import { FooterNotice } from '../../components/help/FooterNotice';
import type { BasketLine } from '../../domain/basket/basketView';
import { useOpenTab } from '../../hooks/routes';
import { useBasketView } from '../../hooks/useBasketView';
import { useI18n } from '../../hooks/useI18n';
import { useBasket, useDevice, useHandover } from '../../stores/appStores';

/** The header ends with the notice about the changes, and the slips that have them follow it. */
const REVIEW_NOTICE_HEIGHT = 120;

export function BasketScreen(): ReactElement {
  const { t, language } = useI18n();
  const openTab = useOpenTab();
  const view = useBasketView();
  const { lines, action } = view;
  const { loaded, intact, load, records } = useBasket();
  const online = useDevice((state) => state.online);
  const list = useRef<FlatList<BasketLine>>(null);
  const headerHeight = useRef(0);
  const scrollTo = (offset: number): void =>
    list.current?.scrollToOffset({ offset, animated: false });
  const toGames = (): void => openTab('Games');
  // A new slip comes first, and should be in view.
  const newestId = records.at(0)?.id;
  useEffect(() => scrollTo(0), [newestId]);
  const hasSlips = lines.length > 0;

  async function act(): Promise<void> {
    const { handOver, refreshOffer } = useHandover.getState();
    if (action === 'review') {
      scrollTo(Math.max(0, headerHeight.current - REVIEW_NOTICE_HEIGHT));
      return void refreshOffer();
    }
    await handOver(view.items, language);
    // The handover's progress or failure shows at the top.
    scrollTo(0);
  }

  return (
    <Page
      list
      title={t('basket.title')}
      footer={hasSlips && <BasketFooter view={view} onPress={act} />}
    >
      <FlatList
        {...PAGE_SCROLL}
        ref={list}
        data={lines}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item }) => <BasketCard line={item} locked={action === 'busy'} />}
        initialNumToRender={3}
        windowSize={7}
        ListHeaderComponent={
          <Column
            onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}
          >
            {!online && hasSlips && <OfflineNotice text={t('basket.offlineText')} />}
            <HandoverProgress view={view} onContinue={act} />
            <UnsavedEdits list="basket" />
            <BasketReview view={view} />
          </Column>
        }
        ListEmptyComponent={
          <EmptyList loaded={loaded} intact={intact} onRetry={() => load()}>
            <EmptyState
              icon="basket-outline"
              title={t('basket.empty')}
              text={t('basket.emptyText')}
              testID="basket-empty"
            >
              <AppButton label={t('common.toGames')} onPress={toGames} />
            </EmptyState>
          </EmptyList>
        }
        ListFooterComponent={
          <Column>
            {hasSlips && (
              <AppButton
                icon="add"
                label={t('basket.addAnother')}
                onPress={toGames}
                testID="add-another"
              />
            )}
            {hasSlips && <Note>{t('basket.hint')}</Note>}
            <HandoverOutcomes place="below" />
            <FooterNotice />
          </Column>
        }
      />
    </Page>
  );
}
