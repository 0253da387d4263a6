// Anything that can be pressed: feedback, the keyboard, and no second run while the first is busy.
import { selectionAsync } from 'expo-haptics';
import { useRef, type KeyboardEvent, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** A write can finish between the two taps of a double tap. */
const DOUBLE_TAP_MS = 400;

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** While a promise that it returns is open, further presses do nothing. */
  onPress?: () => unknown;
  /** Also ignores the second tap of a double tap, for presses that add something to pay for. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Tappable({
  onPress,
  once,
  style,
  role = 'button',
  ...props
}: TappableProps): ReactElement {
  const guard = useRef({ busy: false, lastAt: -Infinity });

  async function press(): Promise<void> {
    const { busy, lastAt } = guard.current;
    if (busy || (once && performance.now() - lastAt < DOUBLE_TAP_MS)) return;
    if (Platform.OS !== 'web') selectionAsync().catch(() => undefined);
    guard.current.lastAt = performance.now();
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    guard.current.busy = true;
    await result.finally(() => (guard.current.busy = false));
  }

  // On the web, Pressable answers the space bar for buttons only.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    void press();
  }

  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...(Platform.OS === 'web' && { onKeyDown })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
