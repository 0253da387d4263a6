// Content below the first screenful. It is rendered once the top of the screen is up.
import { useDeferredValue, type ReactNode } from 'react';

export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
