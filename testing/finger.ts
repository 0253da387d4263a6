// Taps with a place on the screen. `app.tap` has none, like a screen reader's, and is never held.
import { fireEvent, screen } from '@testing-library/react-native';

import { app } from './phoneApp';

/** Offers the touch to the control's ancestors first, as React Native does. False if one took it. */
export async function tapAt(testId, pageX = 100, pageY = 100) {
  const [control] = screen.getAllByTestId(testId);
  const ancestors = [];
  for (let node = control.parent; node; node = node.parent)
    if (typeof node.type === 'string') ancestors.unshift(node);
  const event = { nativeEvent: { pageX, pageY }, target: control };
  const taken = ancestors.some(({ props }) => props.onStartShouldSetResponderCapture?.(event));
  if (!taken) await app.rest(() => void fireEvent.press(control));
  await app.rest();
  return !taken;
}
