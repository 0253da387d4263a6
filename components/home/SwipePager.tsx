// Swipeable pages on a phone.
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { SwipePagerProps } from './pagerProps';

export function SwipePager({ index, onIndex, children }: SwipePagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  useEffect(() => void pager.current?.setPage(index), [index]);
  return (
    <PagerView
      ref={pager}
      style={StyleSheet.absoluteFill}
      onPageSelected={({ nativeEvent }) => onIndex(nativeEvent.position)}
      testID="news-pager"
    >
      {children}
    </PagerView>
  );
}
