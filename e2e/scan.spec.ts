// Scanning, with a generated barcode in front of Chromium's fake camera.
import { expect } from '@playwright/test';

import { cameraShowing } from './support/camera';
import { test } from './support/player';

test.use(cameraShowing('1000000001'));

test("a receipt's barcode is read and checked", async ({ player }) => {
  await player.start();
  await player.tap('tab-check');
  await expect(player.id('verdict')).toHaveText('€45.00');
  await expect(player.text('Order 1000000001')).toBeVisible();
});
