// Has the phone's screen reader say a text whenever it changes.
import { createContext, useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform, type ViewProps } from 'react-native';

/** True in a screen that is mounted before the player has opened it. */
export const MutedContext = createContext(false);

/**
 * Gives the props that make the element showing the text do the same in a browser. A message object
 * is said each time a new one comes, also with the same text.
 */
export function useAnnouncement(
  message: string | { text: string } | false | undefined,
  role: 'alert' | 'status' = 'status'
): Pick<ViewProps, 'role'> {
  const muted = useContext(MutedContext);
  useEffect(() => {
    if (!message || muted || Platform.OS === 'web') return;
    const text = typeof message === 'string' ? message : message.text;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [message, muted]);
  return Platform.OS === 'web' ? { role } : {};
}
