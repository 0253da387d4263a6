// Two real clicks at one point, whatever lies there by then.
import { expect } from '@playwright/test';

/** Longer than any tap is held back. */
export const AFTERWARDS_MS = 450;

/** The middle of a control, or of the part that it shares with the box `other`. */
export async function pointOn(player, testId, other, nth = 0) {
  const control = player.id(testId).nth(nth);
  await control.scrollIntoViewIfNeeded();
  const boxes = [await control.boundingBox(), other ?? []].flat();
  const middle = (start, size) => {
    const from = Math.max(...boxes.map((box) => box[start]));
    const to = Math.min(...boxes.map((box) => box[start] + box[size]));
    expect(to - from, 'the two controls share a place').toBeGreaterThan(8);
    return (from + to) / 2;
  };
  return [middle('x', 'width'), middle('y', 'height')];
}

export async function doubleTap({ page }, [x, y], gapMs) {
  await page.waitForTimeout(AFTERWARDS_MS);
  // Not awaited one by one, so that a busy machine does not widen the gap.
  await Promise.all([
    page.mouse.click(x, y),
    new Promise((resolve) => setTimeout(resolve, gapMs)).then(() => page.mouse.click(x + 3, y + 2)),
  ]);
  await page.waitForTimeout(AFTERWARDS_MS);
}
