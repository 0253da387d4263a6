// The sorting mode: compact rows that are dragged by their grips.
import { useRef, useState, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type DraggableFlatListProps,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { makeMutable, type SharedValue } from 'react-native-reanimated';

import type { Favourite } from '../../domain/slips/favourite';
import { useI18n } from '../../hooks/useI18n';
import { useGame } from '../../hooks/useOffer';
import { useFavourites } from '../../stores/appStores';
import { PALETTE, RADIUS, SPACING } from '../../theme/tokens';
import { AppIcon } from '../common/AppIcon';
import { Note } from '../common/AppText';
import { Column, Row } from '../common/layout';
import { PAGE_SCROLL } from '../common/Page';
import { GameLine } from '../numbers/GameLine';

const GRIP_WIDTH = 56;
/** The list's pan gesture starts only over the grips, so that a swipe anywhere else scrolls. */
const DRAG_AREA = { right: 0, width: GRIP_WIDTH + SPACING.m };

type DragValues = Parameters<Required<DraggableFlatListProps<Favourite>>['onAnimValInit']>[0];

function SortRow({ item, drag, isActive }: RenderItemParams<Favourite>): ReactElement {
  const game = useGame(item.slip.gameId);
  return (
    <Row gap="none" style={[styles.row, isActive && styles.lifted]} testID="favourite-row">
      <Column grow style={styles.label}>
        <GameLine game={game} title={item.name} />
      </Column>
      {/* Screen readers and keyboards reorder with the menu's Move up and Move down. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPressIn={drag}
        style={styles.grip}
        testID="favourite-grip"
      >
        <AppIcon name="reorder-three-outline" tone="quiet" />
      </Pressable>
    </Row>
  );
}

/** The library hands its props on to the list, where a shared value throws in a browser. */
function newOffset(): SharedValue<number> {
  if (Platform.OS !== 'web') return makeMutable(0);
  const offset = { value: 0, set: (value: number): void => void (offset.value = value) };
  return offset as SharedValue<number>;
}

const renderRow = (params: RenderItemParams<Favourite>): ReactElement => <SortRow {...params} />;

export function FavouriteSorter({ onEndReached }: { onEndReached: () => void }): ReactElement {
  const { t } = useI18n();
  const { records, move } = useFavourites();
  // Holds a dropped favourite in its new place while the move is being stored.
  const [dropped, setDropped] = useState<Favourite[]>();
  const dragValues = useRef<DragValues>(undefined);
  // For a drag's first frame, the library takes all scrolling since the last drag for movement, and
  // scrolls on. It adds an outer list's scrolling to that, so this one cancels it out.
  const [counterScroll] = useState(newOffset);
  const begin = (): void => counterScroll.set(-(dragValues.current?.scrollOffset.get() ?? 0));

  async function drop({ data, from, to }: DragEndParams<Favourite>): Promise<void> {
    if (from === to) {
      // The library forgets a drag only when the order changes, and would keep this row in view.
      dragValues.current?.activeIndexAnim.set(-1);
      return dragValues.current?.touchTranslate.set(0);
    }
    setDropped(data);
    await move(data[to].id, to);
    setDropped(undefined);
  }

  return (
    <>
      <Note maxFontScale={1.3} style={styles.hint}>
        {t('favourites.sortHint')}
      </Note>
      <DraggableFlatList
        data={dropped ?? records}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        onDragBegin={begin}
        onDragEnd={drop}
        outerScrollOffset={counterScroll}
        onAnimValInit={(values) => (dragValues.current = values)}
        onEndReached={onEndReached}
        dragHitSlop={DRAG_AREA}
        windowSize={5}
        tabIndex={PAGE_SCROLL.tabIndex}
        containerStyle={styles.container}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const onWeb = (style: object): ViewStyle | false => Platform.OS === 'web' && (style as ViewStyle);

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.m, paddingBottom: SPACING.s, flexShrink: 0 },
  container: { flex: 1 },
  // The library needs each row's place in the content. react-native-web subtracts the scrolling of
  // a positioned or transformed ancestor, so the list is neither.
  list: { flex: 1, ...onWeb({ position: 'static', transform: 'none' }) },
  content: { paddingHorizontal: SPACING.m, paddingBottom: SPACING.l },
  row: { marginBottom: SPACING.xs, borderRadius: RADIUS.card, backgroundColor: PALETTE.card },
  lifted: { backgroundColor: PALETTE.input },
  label: { paddingLeft: SPACING.sm, paddingVertical: SPACING.s },
  grip: {
    width: GRIP_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    ...onWeb({ touchAction: 'none', cursor: 'grab' }),
  },
});
