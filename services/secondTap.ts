// Remembers the last tap, so that its place can be blocked briefly when the screen changes there.
export const HOLD_MS = 400;
/** How far the second tap of a double tap may stray from the first, in each direction. */
export const STRAY = 24;
/** A screen change this long after a tap cannot be hit by a double tap. */
const FINGER_NEAR_MS = 1000;

export interface TapPoint {
  x: number;
  y: number;
}

let lastTap: { point: TapPoint; at: number } | undefined;
let hold: ((point: TapPoint) => void) | undefined;

/** Without a point, the last tap is forgotten. */
export function noteTap(point?: TapPoint): void {
  lastTap = point && { point, at: performance.now() };
}

/**
 * Blocks the last tap's place for a moment. Navigation, `Sheet` and `AppPressable` call it
 * themselves. Call it where a press moves controls at once while its own control stays.
 */
export function holdSecondTap(): void {
  if (lastTap && performance.now() - lastTap.at < FINGER_NEAR_MS) hold?.(lastTap.point);
}

/** `listener` must block taps around the point for `HOLD_MS`. */
export function onHold(listener: (point: TapPoint) => void): () => void {
  hold = listener;
  return () => (hold = lastTap = undefined);
}
