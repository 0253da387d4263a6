// The favourites, in the player's own order. The drag list's code first runs in the sorting mode.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppButton } from '../../components/common/buttons';
import { EmptyList } from '../../components/common/loadStates';
import { EmptyState } from '../../components/common/messages';
import { Page, PAGE_SCROLL } from '../../components/common/Page';
import { UnsavedEdits } from '../../components/editor/UnsavedEdits';
import { FavouriteCard } from '../../components/favourites/FavouriteCard';
import { FavouriteMenu } from '../../components/favourites/FavouriteMenu';
import { FavouriteSorter } from '../../components/favourites/FavouriteSorter';
import { FooterNotice } from '../../components/help/FooterNotice';
import { useOpenTab } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useFavourites } from '../../stores/appStores';
import { SPACING } from '../../theme/tokens';

const READ_FIRST = 5;
const READ_ON = 20;

export function FavouritesScreen(): ReactElement {
  const { t } = useI18n();
  const openTab = useOpenTab();
  const { records, more, loaded, intact, load } = useFavourites();
  const [menuId, setMenuId] = useState<string>();
  const [sorting, setSorting] = useState(false);
  const isShort = !loaded || (more && records.length < READ_FIRST);
  useEffect(() => void (isShort && load(READ_FIRST)), [isShort, load]);
  // Sorting ends with the visit, so that the next one starts at the buttons.
  useFocusEffect(useCallback(() => () => setSorting(false), []));
  const readOn = (): void => void (more && load(records.length + READ_ON));

  return (
    <Page
      list
      title={t('favourites.title')}
      actions={
        (sorting || records.length > 1) && (
          <AppButton
            kind="link"
            label={t(sorting ? 'favourites.sorted' : 'favourites.sort')}
            onPress={() => setSorting(!sorting)}
            style={styles.sort}
            testID={sorting ? 'favourites-sorted' : 'favourites-sort'}
          />
        )
      }
    >
      {sorting ? (
        <FavouriteSorter onEndReached={readOn} />
      ) : (
        <FlatList
          {...PAGE_SCROLL}
          data={records}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <FavouriteCard favourite={item} onMore={setMenuId} />}
          onEndReached={readOn}
          initialNumToRender={3}
          maxToRenderPerBatch={3}
          windowSize={7}
          ListHeaderComponent={<UnsavedEdits list="favourites" />}
          ListHeaderComponentStyle={styles.notices}
          ListEmptyComponent={
            <EmptyList loaded={!isShort} intact={intact} onRetry={() => load(READ_FIRST)}>
              <EmptyState
                icon="star-outline"
                title={t('favourites.empty')}
                text={t('favourites.emptyText')}
              >
                <AppButton label={t('common.toGames')} onPress={() => openTab('Games')} />
              </EmptyState>
            </EmptyList>
          }
          ListFooterComponent={<FooterNotice />}
        />
      )}
      {menuId && <FavouriteMenu id={menuId} onClose={() => setMenuId(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  // Without a notice it must leave no gap.
  notices: { marginBottom: -SPACING.sm },
  sort: { alignSelf: 'center', paddingHorizontal: SPACING.s },
});
