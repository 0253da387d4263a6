// Check history: running orders and unseen results first, then the rest as far as it is scrolled.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useMemo, type ReactElement } from 'react';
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
import { useMyTickets } from '../../hooks/useMyTickets';
import { useNow } from '../../hooks/useNow';
import { useChecks, useDevice } from '../../stores/appStores';

const FIRST_SCREENFUL = 5;
const NEXT_STRETCH = 20;

/** One more than fits, so that the screen need not read on while it opens. */
export function readHistoryAhead(): void {
  const { loaded, load } = useChecks.getState();
  if (!loaded) void load(FIRST_SCREENFUL + 1);
}

export function HistoryScreen(): ReactElement {
  const { t } = useI18n();
  const openTab = useOpenTab();
  const now = useNow();
  const current = useMyTickets(now);
  const [records, more, loaded, intact, refreshing] = useChecks(
    useShallow((s) => [s.records, s.more, s.loaded, s.intact, s.refreshing] as const)
  );
  const { load, refresh, markLossesSeen } = useChecks.getState();
  const online = useDevice((state) => state.online);
  // The network waits until the first cards have been drawn.
  const mayRefresh = useDeferredValue(loaded || current.length > 0, false) && online;
  useFocusEffect(useCallback(() => void (mayRefresh && refresh('retry')), [mayRefresh, refresh]));
  // "No win" has been read here in full. It is marked on leaving, so that no card moves meanwhile.
  useEffect(() => () => void markLossesSeen(), [markLossesSeen]);
  const entries = useMemo(() => {
    const first = new Set(current.map(({ orderNumber }) => orderNumber));
    return [...current, ...records.filter(({ orderNumber }) => !first.has(orderNumber))];
  }, [current, records]);
  const hasMore = !loaded || more;
  // The current orders are among the records too, and may be all of the next ones.
  const readOn = (): Promise<void> => load(records.length + current.length + NEXT_STRETCH);
  // A list that began empty and is too short to scroll never reports its end.
  const isShort = hasMore && entries.length <= FIRST_SCREENFUL;
  const wanted = current.length + FIRST_SCREENFUL + (loaded ? NEXT_STRETCH : 0);
  useEffect(() => void (isShort && load(wanted)), [isShort, wanted, load]);
  const pull = { running: refreshing, run: () => refresh('watched') };
  return (
    <Page list title={t('check.history')} refresh={pull}>
      <FlatList
        {...PAGE_SCROLL}
        data={entries}
        keyExtractor={({ orderNumber }) => orderNumber}
        renderItem={({ item }) => <HistoryCard entry={item} now={now} />}
        initialNumToRender={FIRST_SCREENFUL}
        windowSize={7}
        refreshControl={pullControl(pull)}
        onEndReached={() => void (hasMore && readOn())}
        ListHeaderComponent={<HistoryNotice />}
        ListEmptyComponent={
          <EmptyList loaded={!hasMore} intact={intact} onRetry={readOn}>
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
