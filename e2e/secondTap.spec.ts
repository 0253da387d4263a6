// Two real clicks at one point, with a change of screen, sheet or list between them. And the toasts.
import { expect } from '@playwright/test';

import { AFTERWARDS_MS, doubleTap, pointOn } from './support/doubleTap';
import { test } from './support/player';

const picked = (player) =>
  player.page.locator('[data-testid^=number-][aria-checked=true]').filter({ visible: true });

async function withFavourites(player, count) {
  await player.start();
  await player.tap('tab-games', 'play-lotto', 'quick-tip');
  for (let n = 0; n < count; n += 1) await player.saveFavourite(`Tip ${n}`);
  await player.tap('back', 'tab-favourites');
  await expect(player.id('favourite')).toHaveCount(count);
  await player.page.clock.fastForward(4000);
}

/** Scrolls the third favourite's buttons to where the menu has Duplicate, and gives that place. */
async function underDuplicate(player) {
  await player.tap('favourite-more');
  const duplicate = await player.id('favourite-duplicate').boundingBox();
  await player.tap('sheet-close');
  await player
    .id('favourite-add')
    .nth(2)
    .evaluate((button, top) => {
      const list = button.closest('[data-testid=favourite]').closest('[tabindex="0"]');
      list.scrollBy(0, button.getBoundingClientRect().top - top);
    }, duplicate.y);
  return duplicate;
}

for (const gapMs of [120, 300]) {
  test.describe(`${gapMs} ms apart`, () => {
    test('the bin removes one slip', async ({ player }) => {
      await player.start();
      await player.addSlips(3);
      await doubleTap(player, await pointOn(player, 'basket-remove'), gapMs);
      await expect(player.id('basket-item')).toHaveCount(2);
    });

    test('Save in the name sheet puts nothing in the basket', async ({ player }) => {
      await player.start();
      await player.tap('tab-games', 'play-lotto', 'quick-tip');
      const add = await player.id('add-to-basket').boundingBox();
      await player.tap('save-favourite');
      await player.id('favourite-name').fill('Mine');
      await doubleTap(player, await pointOn(player, 'favourite-save', add), gapMs);
      await expect(player.id('toast-good')).toContainText('Mine');
      await expect(player.id('add-to-basket')).toBeVisible();
    });

    test('Duplicate puts nothing in the basket', async ({ player }) => {
      await withFavourites(player, 4);
      await underDuplicate(player);
      const add = await player.id('favourite-add').nth(2).boundingBox();
      await player.id('favourite-more').nth(2).click();
      await doubleTap(player, await pointOn(player, 'favourite-duplicate', add), gapMs);
      await expect(player.id('favourite')).toHaveCount(5);
    });

    test('"…" opens the menu and nothing else', async ({ player }) => {
      await withFavourites(player, 4);
      const duplicate = await underDuplicate(player);
      await doubleTap(player, await pointOn(player, 'favourite-more', duplicate, 2), gapMs);
      await expect(player.id('favourite-duplicate')).toBeVisible();
      await expect(player.id('favourite')).toHaveCount(4);
    });

    test('a game card picks no number', async ({ player }) => {
      await player.start();
      await player.tap('tab-games');
      await doubleTap(player, await pointOn(player, 'play-keno'), gapMs);
      await expect(player.id('number-1')).toBeVisible();
      await expect(picked(player)).toHaveCount(0);
    });

    test('a system picks no number', async ({ player }) => {
      await player.start();
      await player.tap('tab-games', 'play-lotto', 'mode-system');
      await doubleTap(player, await pointOn(player, 'system-009'), gapMs);
      await expect(player.id('mode-system')).toContainText('009');
      await expect(picked(player)).toHaveCount(0);
    });
  });
}

test('quick taps in a grid, a tap elsewhere and the keyboard are never held back', async ({
  player,
}) => {
  const { page } = player;
  await player.start();
  await player.tap('tab-games', 'play-lotto');
  const [one, two] = [await pointOn(player, 'number-1'), await pointOn(player, 'number-2')];
  await player.tap('cost-details', 'sheet-close');
  await page.waitForTimeout(AFTERWARDS_MS);
  await player.tap('mode-system', 'system-012');
  for (const point of [one, two, one, one, two]) await page.mouse.click(...point);
  await expect(picked(player)).toHaveText(['1']);

  await player.tap('mode-system', 'system-009');
  for (const number of [17, 18, 24, 25, 32]) await player.id(`number-${number}`).press('Space');
  await expect(picked(player)).toHaveCount(6);
});

test('removals in a row can all be undone, until the data is deleted', async ({ player }) => {
  await player.start();
  await player.addSlips(3);
  const slips = await player.id('basket-item').allTextContents();
  for (const left of [2, 1, 0]) {
    await player.tap('basket-remove');
    await expect(player.id('basket-item')).toHaveCount(left);
  }
  await doubleTap(player, await pointOn(player, 'undo'), 120);
  await expect(player.id('basket-item')).toHaveCount(1);
  await player.tap('undo', 'undo');
  await expect(player.id('basket-item')).toHaveText(slips);
  await expect(player.id('undo')).toHaveCount(0);

  await player.tap('basket-remove', 'tab-home', 'open-settings', 'delete-data', 'confirm-delete');
  await player.tap('age-yes', 'tab-basket');
  await expect(player.id('basket-empty')).toBeVisible();
  expect(await player.id('undo').count()).toBe(0);
});

test('a toast moves no control, and lies between the scrolling content and the footer', async ({
  player,
}) => {
  const box = (testId) => player.id(testId).first().boundingBox();
  const fixed = () => Promise.all(['back', 'number-1', 'cost-details'].map(box));
  await player.start();
  await player.tap('tab-games', 'play-lotto', 'quick-tip');
  const before = await fixed();
  await player.saveFavourite('A name that is long enough for two lines');
  const toast = await box('toast-good');
  const contentEnd = await player.id('number-1').evaluate((element) => {
    while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
    return element.getBoundingClientRect().bottom;
  });
  expect(toast.y).toBeGreaterThanOrEqual(contentEnd);
  expect(toast.y + toast.height).toBeLessThanOrEqual(before[2].y);
  expect(await fixed()).toEqual(before);
  await player.page.clock.fastForward(4000);
  await expect(player.id('toast-good')).toHaveCount(0);
});
