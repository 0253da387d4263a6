// Swipeable pages in a browser, where react-native-pager-view blanks the page.
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import type { SwipePagerProps } from './pagerProps';

const REST_MS = 150;

export function SwipePager({ index, onIndex, children }: SwipePagerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const shown = useRef(0);
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (index === shown.current) return;
    const node = scroller.current?.getScrollableNode() as unknown as HTMLElement | undefined;
    scroller.current?.scrollTo({ x: index * (node?.clientWidth ?? 0) });
  }, [index]);

  // Only where the scrolling comes to rest counts, not the pages that pass by.
  function scrolled({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    clearTimeout(resting.current);
    resting.current = setTimeout(() => {
      shown.current = Math.round(contentOffset.x / layoutMeasurement.width) || 0;
      onIndex(shown.current);
    }, REST_MS);
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => scrolled(nativeEvent)}
      style={[StyleSheet.absoluteFill, styles.snapping]}
      contentContainerStyle={styles.page}
      testID="news-pager"
    >
      {children.map((child) => (
        <View key={child.key} style={[styles.page, styles.snapped]}>
          {child}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%' },
  snapping: { scrollSnapType: 'x mandatory' } as object,
  snapped: { scrollSnapAlign: 'start' } as object,
});
