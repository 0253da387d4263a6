// Check history. Pending checks are asked about again once their draw has been.
import { useEffect, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Action } from '../../components/common/buttons';
import { EmptyShelf, OfflineNotice } from '../../components/common/loadStates';
import { BlankState } from '../../components/common/messages';
import { Page, PAGE_SCROLL } from '../../components/common/Page';
import { HistoryCard } from '../../components/receipt/HistoryCard';
import { useOpenTab } from '../../hooks/routes';
import { useNow } from '../../hooks/useNow';
import { useWording } from '../../hooks/useWording';
import { useChecks, useDevice } from '../../stores/appStores';

const FIRST_SCREENFUL = 6;

export function HistoryScreen(): ReactElement {
  const { t } = useWording();
  const openTab = useOpenTab();
  const { records, loaded, intact, load, refreshDue } = useChecks();
  const online = useDevice((state) => state.online);
  const now = useNow();
  useEffect(() => void load(FIRST_SCREENFUL), [load]);
  useEffect(
    () => void (loaded && (online ? refreshDue() : load())),
    [loaded, online, now, refreshDue, load]
  );
  return (
    <Page list title={t('check.history')}>
      <FlatList
        {...PAGE_SCROLL}
        data={records}
        keyExtractor={({ orderNumber }) => orderNumber}
        renderItem={({ item }) => <HistoryCard check={item} />}
        initialNumToRender={FIRST_SCREENFUL}
        windowSize={7}
        ListHeaderComponent={online ? null : <OfflineNotice />}
        ListEmptyComponent={
          <EmptyShelf loaded={loaded} intact={intact} onRetry={() => load()}>
            <BlankState
              icon="receipt-outline"
              title={t('check.historyEmpty')}
              text={t('check.historyEmptyText')}
            >
              <Action label={t('check.title')} onPress={() => openTab('WinCheck')} />
            </BlankState>
          </EmptyShelf>
        }
      />
    </Page>
  );
}
