// Playing an order again, saving it as a favourite, and the slip card.
import { expect } from '@playwright/test';

import { fullSlip, slipOf } from '../testing/samples';
import { test } from './support/player';
import { sellOnPaper } from './support/stored';

test('an order from a handover is played again, with a note while its draw is open', async ({
  player,
}) => {
  await player.start();
  await player.addSlips();
  const numbers = await player.id('card-row').textContent();
  await player.handOverAnd('pay');
  await player.tap('to-history', 'history-open', 'play-again');
  await expect(player.id('card-row')).toHaveText([numbers]);
  await expect(player.id('overlap')).toBeVisible();
});

test('a running order that was never saved keeps its overlap note after a restart', async ({
  player,
}) => {
  sellOnPaper(player, '3000000001', { slip: slipOf({ weeks: 2 }), firstDrawDate: '2026-12-30' });
  sellOnPaper(player, '3000000002', { slip: fullSlip(), firstDrawDate: '2026-11-25' });
  await player.start();
  for (const orderNumber of ['3000000001', '3000000002']) {
    await player.checkOrder(orderNumber);
    await expect(player.id('save-check')).toBeVisible();
    await player.id('play-again').dblclick();
    await expect(player.id('hand-over')).toBeVisible();
  }
  await player.restart();
  await player.tap('tab-basket');
  await expect(player.id('basket-item')).toHaveCount(2);
  await expect(player.id('overlap')).toHaveCount(1);
  await expect(player.id('basket-item').last().getByTestId('overlap')).toBeVisible();
});

test('an order that the offer no longer allows opens the editor on the fault, and keeps its note', async ({
  player,
}) => {
  sellOnPaper(player, '3000000001', { slip: slipOf({ weeks: 8 }), firstDrawDate: '2026-12-30' });
  await player.start();
  await player.checkOrder('3000000001');
  await expect(player.id('play-again')).toHaveText('Play again');
  await player.tap('play-again');
  await expect(player.text('This duration is not on offer').first()).toBeInViewport();
  await player.tap('weeks-5', 'add-to-basket');
  await expect(player.id('basket-total')).toHaveText('€6.00');
  await player.restart();
  await player.tap('tab-basket');
  await expect(player.id('overlap')).toBeVisible();
});

test('an annual ticket offers only its follow-on, and only until there is one', async ({
  player,
}) => {
  await player.start();
  await player.checkOrder('2000000002');
  await expect(player.id('follow-on')).toBeVisible();
  await expect(player.id('play-again')).toBeHidden();
  await player.tap('follow-on', 'add-to-basket');
  await player.checkOrder('2000000002');
  await expect(player.id('ticket-ending')).toContainText(
    /starts on Sat 30 Jan 2027 .* in the basket/
  );
  await expect(player.id('follow-on')).toBeHidden();

  await player.tap('back', 'tab-basket');
  await player.handOverAnd('pay');
  await expect(player.id('basket-empty')).toBeVisible();
  await player.restart();
  await player.checkOrder('2000000002');
  await expect(player.id('ticket-ending')).toContainText(
    'Your follow-on ticket starts on Sat 30 Jan 2027.'
  );
  await expect(player.id('follow-on')).toBeHidden();
});

test('an order and a basket slip are saved as favourites, and each card shows all rows on a tap', async ({
  player,
}) => {
  async function showsAllRows() {
    await expect(player.id('card-row')).toHaveCount(2);
    await player.tap('all-rows');
    await expect(player.id('card-row')).toHaveCount(12);
    const { numbers } = fullSlip().panels[11];
    await expect(player.id('card-row').last().getByRole('img')).toHaveText(numbers.join(''));
  }
  sellOnPaper(player, '3000000001', { slip: fullSlip(), firstDrawDate: '2027-01-09' });
  await player.start();
  await player.checkOrder('3000000001');
  await showsAllRows();
  await player.saveFavourite('From paper');
  await player.tap('back', 'tab-favourites');
  await showsAllRows();
  await player.tap('favourite-add');
  await expect(player.id('basket-item')).toBeVisible();
  await showsAllRows();

  await player.tap('basket-favourite', 'favourite-save', 'tab-favourites');
  await expect(player.id('favourite')).toHaveText([/LOTTO 6aus49€/, /From paper€/]);
});
