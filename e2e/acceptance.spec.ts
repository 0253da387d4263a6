// The acceptance checks. Number 11, the reminder, needs a phone preset: see __tests__/screens.test.tsx.
import { expect } from '@playwright/test';

import { test } from './support/player';

async function saveFriday(player) {
  await player.start();
  await player.tap('jackpot-lotto', 'quick-tip');
  await player.saveFavourite('Friday');
}

test('1. Fresh install, gate declined', async ({ player }) => {
  await player.page.goto(player.origin);
  await player.tap('age-no');
  await expect(player.page.getByRole('button')).toHaveText([
    /Call 0800 1 37 27 00/,
    /check-dein-spiel\.de/,
  ]);
  await expect(player.page.getByRole('tab')).toHaveCount(0);
  await player.restart();
  await expect(player.id('age-yes')).toBeVisible();
});

test('2. Incomplete panel', async ({ player }) => {
  await player.start();
  await player.tap('tab-games', 'play-lotto', ...[1, 2, 3, 4, 5].map((n) => `number-${n}`));
  await player.tap('add-panel', 'quick-tip', 'view-slip', 'new-number', 'add-to-basket');
  await expect(player.text('Pick 6 numbers', { exact: true })).toBeInViewport();
  await expect(player.id('counter-numbers')).toContainText('Panel 1 of 2');
  await player.tap('back', 'tab-basket');
  await expect(player.id('basket-empty')).toBeVisible();
});

test('3. Cost readout', async ({ player }) => {
  await player.start();
  await player.tap('jackpot-lotto', 'quick-tip', 'add-panel', 'quick-tip');
  await expect(player.id('slip-cost')).toHaveText('€2.40');
  await player.changeGame('lotto', { panelPrice: 135 });
  await player.comeToForeground();
  await expect(player.id('slip-cost')).toHaveText('€2.70');
});

test('4. Favourite persistence', async ({ player }) => {
  await saveFriday(player);
  await player.restart();
  await player.tap('tab-favourites');
  await expect(player.id('favourite')).toContainText('Friday');
  await player.id('favourite-add').dblclick();
  await expect(player.id('basket-total')).toHaveText('€1.20');
});

test('5. Favourite deletion', async ({ player }) => {
  await saveFriday(player);
  await player.tap('back', 'tab-favourites', 'favourite-more', 'favourite-delete');
  await expect(player.text('No favourites yet')).toBeVisible();
});

test('6. Basket handover', async ({ player }) => {
  await player.start();
  for (const gameId of ['lotto', 'jackpot', 'keno']) await player.addSlips(1, gameId);
  await expect(player.id('basket-total')).toHaveText('€4.20');
  const website = await player.handOver();
  await expect(website.getByTestId('demo-total')).toHaveText('€4.20');
  await website.getByTestId('demo-pay').click();
  await expect(player.id('toast-good')).toContainText('3 slips entered');
  await expect(player.id('basket-empty')).toBeVisible();
});

test('7. Handover cancelled', async ({ player }) => {
  await player.start();
  await player.addSlips(2);
  const before = await player.id('basket-item').allTextContents();
  await player.handOverAnd('cancel');
  await expect(player.id('handover-cancelled')).toBeVisible();
  await expect(player.id('basket-item')).toHaveText(before);
});

test('8. Manual win check', async ({ player }) => {
  await player.start();
  await player.checkOrder(' 1000-0000 01');
  await expect(player.id('verdict')).toHaveText('€45.00');
  await expect(player.id('wins')).toContainText('Class 6€45.00Panel 1 · 4 correct');
  await expect(player.id('hit')).toHaveCount(5);
});

test('9. Camera denied', async ({ player }) => {
  await player.context.grantPermissions([]);
  await player.start();
  await player.tap('tab-check');
  await expect(player.id('camera-denied')).toContainText('Scanning needs the camera');
  await expect(player.page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await player.tap('enter-manually');
  await expect(player.id('order-number')).toBeVisible();
});

test('10. Offline', async ({ player }) => {
  await player.start();
  await player.addSlips();
  await player.setSwitches({ offline: true });
  await player.restart();
  await player.id('stale-notice').waitFor();
  await player.context.setOffline(true);
  await player.tap('open-results');
  await expect(player.id('draw-date')).toContainText('Sat 2 Jan 2027');
  await expect(player.id('result-lotto')).toContainText('Class 9');
  await expect(player.id('stale-notice')).toContainText('As of 6 Jan 2027, 10:00');
  await player.tap('back', 'tab-check', 'check-manual');
  await expect(player.text('Offline', { exact: true })).toBeVisible();
  await expect(player.id('check-order')).toBeDisabled();
  await player.addSlips();
  await expect(player.id('basket-total')).toHaveText('€2.40');
  await expect(player.id('hand-over')).toBeDisabled();
});

test('12. News window', async ({ player }) => {
  const item = (id, validTo) => ({
    id,
    title: id,
    body: '',
    imageUrl: '',
    order: -1,
    validFrom: '2027-01-01T00:00:00Z',
    validTo,
  });
  await player.publish({
    news: [item('over', '2027-01-05T00:00:00Z'), item('ending', '2027-01-06T10:02:30+01:00')],
  });
  await player.start();
  await expect(player.id('news-ending')).toBeVisible();
  await expect(player.id('news-over')).toHaveCount(0);
  // The backend's clock stands still, so it is the app that drops the item.
  await player.page.clock.fastForward('02:31');
  await expect(player.id('news-ending')).toHaveCount(0);
  await expect(player.id('news-special-draw')).toBeVisible();
});
