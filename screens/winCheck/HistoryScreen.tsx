// Check history, read as far as it is scrolled.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppButton } from '../../components/common/buttons';
import { EmptyList } from '../../components/common/loadStates';
import { EmptyState } from '../../components/common/messages';
import { Page, PAGE_SCROLL } from '../../components/common/Page';
import { pullControl } from '../../components/common/pullToRefresh';
import { HistoryCard } from '../../components/receipt/HistoryCard';
import { HistoryNotice } from '../../components/receipt/HistoryNotice';
import { useOpenTab } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useChecks, useDevice } from '../../stores/appStores';

const FIRST_SCREENFUL = 6;
const NEXT_STRETCH = 50;

export function HistoryScreen(): ReactElement {
  const { t } = useI18n();
  const openTab = useOpenTab();
  const [records, loaded, intact, refreshing] = useChecks(
    useShallow((state) => [state.records, state.loaded, state.intact, state.refreshing] as const)
  );
  const { load, refresh } = useChecks.getState();
  const online = useDevice((state) => state.online);
  useFocusEffect(
    useCallback(() => {
      void load(FIRST_SCREENFUL).then(() => (online ? refresh('retry') : undefined));
    }, [online, load, refresh])
  );
  const pull = { running: refreshing, run: () => refresh('watched') };
  return (
    <Page list title={t('check.history')} refresh={pull}>
      <FlatList
        {...PAGE_SCROLL}
        data={records}
        keyExtractor={({ orderNumber }) => orderNumber}
        renderItem={({ item }) => <HistoryCard check={item} />}
        initialNumToRender={FIRST_SCREENFUL}
        windowSize={7}
        refreshControl={pullControl(pull)}
        onEndReached={() => void load(records.length + NEXT_STRETCH)}
        ListHeaderComponent={<HistoryNotice />}
        ListEmptyComponent={
          <EmptyList loaded={loaded} intact={intact} onRetry={() => load()}>
            <EmptyState
              icon="receipt-outline"
              title={t('check.historyEmpty')}
              text={t('check.historyEmptyText')}
            >
              <AppButton label={t('check.title')} onPress={() => openTab('WinCheck')} />
            </EmptyState>
          </EmptyList>
        }
      />
    </Page>
  );
}
