// Focus for a text field once its window shows. Android raises no keyboard for a sheet before that.
import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

export const WindowShown = createContext(true);

export function useAutoFocus(wanted: boolean): RefObject<TextInput | null> {
  const input = useRef<TextInput>(null);
  const shown = use(WindowShown);
  useEffect(() => {
    if (wanted && shown) input.current?.focus();
  }, [wanted, shown]);
  return input;
}
