// Sees every touch first, also in a sheet, and swallows those on a blocked place.
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { HOLD_MS, noteTap, onHold, STRAY } from '../../services/secondTap';

export function SecondTapGuard({ children }: { children: ReactNode }): ReactElement {
  const held = useRef({ x: 0, y: 0, until: -Infinity });
  useEffect(
    () => onHold((point) => (held.current = { ...point, until: performance.now() + HOLD_MS })),
    []
  );

  function takesTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const { x, y, until } = held.current;
    const isNear = Math.abs(pageX - x) <= STRAY && Math.abs(pageY - y) <= STRAY;
    if (isNear && performance.now() < until) return true;
    noteTap({ x: pageX, y: pageY });
    return false;
  }

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={takesTouch}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
