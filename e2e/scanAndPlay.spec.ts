// From a paper receipt in front of the camera to the website.
import { expect } from '@playwright/test';

import { fullSlip } from '../testing/samples';
import { cameraShowing } from './support/camera';
import { test } from './support/player';
import { sellOnPaper } from './support/stored';

test.use(cameraShowing('3000000012'));

test('twelve rows of a scanned receipt reach the website in two taps', async ({ player }) => {
  const slip = { ...fullSlip(), drawDays: ['sat'], weeks: 1, addOns: ['game77'], costCents: 1450 };
  sellOnPaper(player, '3000000012', { slip, firstDrawDate: '2026-12-26' });
  await player.start();
  await player.tap('tab-check');
  await expect(player.id('play-again')).toHaveText('Play again · €16.90');
  await expect(player.id('play-again')).toBeInViewport();

  await player.tap('play-again');
  const website = await player.handOver();
  await expect(website.getByTestId('demo-total')).toHaveText('€16.90');
  for (const text of [slip.slipNumber, 'Spiel 77', '9 Jan 2027'])
    await expect(website.getByTestId('demo-item')).toContainText(text);
  const rows = slip.panels.map(({ numbers }) => numbers.join('\\D+'));
  await expect(website.getByTestId('demo-item')).toContainText(new RegExp(rows.join('.*')));
});
