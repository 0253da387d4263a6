// Lays an invisible patch over a blocked place. A browser's click does not go through the responder
// system, and a test driver waits for a covered control where it would lose a swallowed click.
import { useEffect, type ReactNode } from 'react';

import { HOLD_MS, noteTap, onHold, STRAY } from '../../services/secondTap';

/** react-native-web puts its modals at 9999. */
const PATCH_STYLE = `position: fixed; z-index: 10000; visibility: hidden;
  width: ${2 * STRAY}px; height: ${2 * STRAY}px; margin: -${STRAY}px`;

function guardDocument(): () => void {
  const patch = document.body.appendChild(document.createElement('div'));
  patch.style.cssText = PATCH_STYLE;
  // Leaves the focus in a field that has just taken it.
  patch.onmousedown = (event) => event.preventDefault();

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  // The patch must not come between a press and its release.
  addEventListener('pointerdown', () => noteTap(), options);
  addEventListener(
    'pointerup',
    (event) => noteTap({ x: event.clientX, y: event.clientY }),
    options
  );

  const stop = onHold(({ x, y }) => {
    Object.assign(patch.style, { left: `${x}px`, top: `${y}px` });
    // Unlike a timer, an animation counts from the frame that shows the change.
    patch.animate({ visibility: ['visible', 'visible'] }, HOLD_MS);
  });
  return () => {
    stop();
    listening.abort();
    patch.remove();
  };
}

export function SecondTapGuard({ children }: { children: ReactNode }): ReactNode {
  useEffect(guardDocument, []);
  return children;
}
