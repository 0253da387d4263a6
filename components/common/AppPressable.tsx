// Anything that can be pressed: feedback, the keyboard, and no second run while the first is busy.
import { selectionAsync } from 'expo-haptics';
import {
  useId,
  useLayoutEffect,
  useRef,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { holdSecondTap } from '../../services/secondTap';

let lastPressedId: string | undefined;

export interface AppPressableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** While a promise that it returns is open, further presses do nothing. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function AppPressable({
  onPress,
  style,
  role = 'button',
  ...props
}: AppPressableProps): ReactElement {
  const busy = useRef(false);
  const id = useId();
  // If the pressed control unmounts or changes its test id, a second tap would hit something else.
  useLayoutEffect(() => () => void (lastPressedId === id && holdSecondTap()), [id, props.testID]);

  async function press(): Promise<void> {
    if (busy.current) return;
    if (Platform.OS !== 'web') selectionAsync().catch(() => undefined);
    lastPressedId = id;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    // A write can finish between the two taps of a double tap.
    holdSecondTap();
    busy.current = true;
    await result.finally(() => (busy.current = false));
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
