// The favourites, in the player's own order.
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type DragEndParams } from 'react-native-draggable-flatlist';

import { AppButton } from '../../components/common/buttons';
import { EmptyList } from '../../components/common/loadStates';
import { EmptyState } from '../../components/common/messages';
import { Page } from '../../components/common/Page';
import { FavouriteCard } from '../../components/favourites/FavouriteCard';
import { FavouriteMenu } from '../../components/favourites/FavouriteMenu';
import { FooterNotice } from '../../components/help/FooterNotice';
import type { Favourite } from '../../domain/slips/favourite';
import { useOpenTab } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useFavourites } from '../../stores/appStores';
import { SPACING } from '../../theme/tokens';

const READ_AT_ONCE = 20;

export function FavouritesScreen(): ReactElement {
  const { t } = useI18n();
  const openTab = useOpenTab();
  const { records, more, loaded, intact, load, move } = useFavourites();
  const [menuId, setMenuId] = useState<string>();
  // Holds a dropped favourite in its new place while the move is being stored.
  const [dropped, setDropped] = useState<Favourite[]>();
  const isShort = !loaded || (more && records.length < READ_AT_ONCE);
  useEffect(() => void (isShort && load(READ_AT_ONCE)), [isShort, load]);

  async function drop({ data, to }: DragEndParams<Favourite>): Promise<void> {
    setDropped(data);
    await move(data[to].id, to);
    setDropped(undefined);
  }

  return (
    <Page list title={t('favourites.title')}>
      <DraggableFlatList
        data={dropped ?? records}
        keyExtractor={({ id }) => id}
        renderItem={({ item, drag }) => (
          <FavouriteCard favourite={item} drag={drag} onMore={setMenuId} />
        )}
        onDragEnd={drop}
        onEndReached={() => more && load(records.length + READ_AT_ONCE)}
        activationDistance={8}
        initialNumToRender={5}
        windowSize={5}
        containerStyle={styles.list}
        style={styles.list}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyList loaded={!isShort} intact={intact} onRetry={() => load(READ_AT_ONCE)}>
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
      {menuId && <FavouriteMenu id={menuId} onClose={() => setMenuId(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.m, paddingBottom: SPACING.l },
});
