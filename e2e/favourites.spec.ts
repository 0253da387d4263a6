// Favourites: one that is blocked, the sorting mode, and names.
import { expect } from '@playwright/test';

import { many, slipOf } from '../testing/samples';
import { test } from './support/player';
import { startWithFavourites } from './support/stored';

test('a blocked favourite names what was withdrawn, and opens the editor on it', async ({
  player,
}) => {
  await player.changeGame('lotto', { addOns: ['game77'] });
  await startWithFavourites(player, { Saturday: slipOf({ addOns: ['super6'] }) });
  await expect(player.id('favourite-blocked')).toContainText('SUPER 6 is no longer on offer');
  await expect(player.id('favourite-add')).toBeDisabled();
  await player.tap('favourite-mend');
  await expect(player.id('add-on-super6')).toBeInViewport();
  await player.tap('add-on-super6', 'add-to-basket', 'favourite-add');
  await expect(player.id('basket-total')).toHaveText('€1.20');
});

test('a drag in a scrolled list stores the place that it shows', async ({ player }) => {
  const names = many(30, (n) => `Tip ${n + 10}`);
  await startWithFavourites(player, Object.fromEntries(names.map((name) => [name, slipOf()])));
  await player.tap('favourites-sort');
  const { page } = player;
  const row = (name) => player.id('favourite-row').filter({ hasText: name });
  const pitch = (await row('Tip 11').boundingBox()).y - (await row('Tip 10').boundingBox()).y;

  async function scroll(rows) {
    await page.mouse.move(100, 400);
    await page.mouse.wheel(0, rows * pitch);
    await page.waitForTimeout(700);
  }
  async function drag(name, rows) {
    const { x, y } = await row(name).getByTestId('favourite-grip').boundingBox();
    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    await page.waitForTimeout(300);
    if (rows) await page.mouse.move(x + 20, y + 20 + rows * pitch, { steps: 20 });
    await page.waitForTimeout(300);
    await page.mouse.up();
    await page.waitForTimeout(300);
    names.splice(names.indexOf(name) + rows, 0, ...names.splice(names.indexOf(name), 1));
    const place = names.indexOf(name);
    await expect(player.id('favourite-row')).toContainText(names.slice(place - 1, place + 2));
  }

  await scroll(2);
  await drag('Tip 14', 1);
  await drag('Tip 14', 1);
  await drag('Tip 18', 0);
  await scroll(2);
  await drag('Tip 18', -2);
  await scroll(8);
  await drag('Tip 26', 2);

  await player.restart();
  await player.tap('tab-favourites', 'favourites-sort');
  await expect(player.id('favourite-row')).toContainText(names.slice(0, 20));
});

test('copies get distinct names, an invisible name is empty, and no word is broken', async ({
  player,
}) => {
  const name = 'Weihnachtssonderziehung mit Oma';
  await startWithFavourites(player, { [name]: slipOf({ weeks: 5, drawDays: ['wed', 'sat'] }) });
  const linesOfFirstWord = await player.text(name).evaluate((title) => {
    const word = document.createRange();
    word.setStart(title.firstChild, 0);
    word.setEnd(title.firstChild, title.textContent.indexOf(' '));
    return word.getClientRects().length;
  });
  expect(linesOfFirstWord).toBe(1);

  await player.tap(
    'favourite-more',
    'favourite-duplicate',
    'favourite-more',
    'favourite-duplicate'
  );
  await expect(player.id('favourite')).toHaveText([/Oma€/, /Oma \(copy 2\)€/, /Oma \(copy\)€/]);
  await player.tap('favourite-more', 'favourite-rename');
  await player.id('favourite-name').fill('\u200b\u3164');
  await player.tap('favourite-save');
  await expect(player.text('Enter a name')).toBeVisible();
});
