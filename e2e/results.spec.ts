// Results and verdicts as a browser lays them out, against a slow backend.
import { expect } from '@playwright/test';

import { drawOf } from '../testing/draws';
import { test } from './support/player';

test.use({ locale: 'de-DE', viewport: { width: 320, height: 640 } });

test('the games stand in one line, and plus 5 is on the first screenful', async ({ player }) => {
  await player.start();
  await player.tap('open-results', 'results-keno');
  const top = async (gameId) => (await player.id(`results-${gameId}`).boundingBox()).y;
  expect(await top('keno')).toBe(await top('lotto'));
  await expect(player.id('numbers-plus5')).toBeInViewport();
});

test('a saved "Kein Gewinn" is marked while it is checked, and turns into the corrected win', async ({
  player,
}) => {
  await player.start();
  await player.checkOrder('1000000002');
  await player.tap('save-check', 'back', 'open-history');
  await player.setSwitches({ delayMs: 9000 });
  await player.tap('history-open');
  await expect(player.id('verdict')).toHaveText('Kein Gewinn');
  await expect(player.id('checking-notice')).toContainText(
    'Wird geprüft …Stand: 06.01.2027, 10:00'
  );

  await player.setSwitches({ delayMs: 0 });
  const draw = drawOf('lotto-2027-01-02', 'payoutsFinal', { numbers: [1, 2, 3, 4, 48, 49] });
  await player.publish({ draws: [draw], corrections: [draw.id] });
  await player.restart();
  await player.tap('tab-check', 'open-history');
  await expect(player.id('history-item')).toContainText(/45,00\s€Gewinn.*Korrigiert/);
});
