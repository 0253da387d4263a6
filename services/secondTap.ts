// Remembers the last tap, so that its place can be closed for a moment when the screen changes there.
export const HOLD_MS = 400;
/** How far the second tap of a double tap may stray from the first, in each direction. */
export const STRAY = 24;
/** A change any later than this finds no finger on its way down. */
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
 * Says that something else now lies under the finger. Navigation, `Sheet` and `Tappable` say so
 * themselves. Call it where a press moves controls at once while its own control stays.
 */
export function holdSecondTap(): void {
  if (lastTap && performance.now() - lastTap.at < FINGER_NEAR_MS) hold?.(lastTap.point);
}

/** `listener` has to keep taps around the point from the screen for `HOLD_MS`. */
export function onHold(listener: (point: TapPoint) => void): () => void {
  hold = listener;
  return () => (hold = lastTap = undefined);
}
