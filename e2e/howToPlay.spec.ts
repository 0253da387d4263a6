// "So geht's", reached from the editor.
import { expect } from '@playwright/test';

import { test } from './support/player';

test.use({ locale: 'de-DE' });

test('it opens offline, leads to the results, and leaves the slip as it was', async ({
  player,
}) => {
  await player.start();
  await player.context.setOffline(true);
  await player.tap('jackpot-jackpot', 'number-7', 'how-to-play');
  await expect(player.id('game-costs')).toContainText('Je Tippfeld und Ziehung2,00 €');
  await expect(player.id('game-schedule')).toContainText('Annahmeschluss um 18:45 Uhr');
  await expect(player.id('class-table').getByTestId('prize')).toHaveCount(12);
  await player.tap('guide-results');
  await expect(player.id('result-jackpot')).toBeVisible();
  await player.tap('back', 'back');
  await expect(player.id('number-7')).toBeChecked();
});

test('the annual ticket is explained with the number just typed', async ({ player }) => {
  await player.start();
  await player.tap('annual-annuityYear', 'share-5');
  await player.id('digit-1').fill('0418273');
  await player.tap('how-to-play');
  await expect(player.page.getByText('Ihre Losnummer 0418273 gewinnt')).toBeVisible();
  await expect(player.id('class-table')).toContainText('1.000 € im Monat');
});
