import { expect } from '@playwright/test';

import { test } from './support/player';
import { useView, VIEWS } from './support/views';

const numbers = (...picks) => picks.map((number) => `number-${number}`);
const cells = (player) => player.page.getByTestId(/^(number|extra)-\d/).filter({ visible: true });
const rows = (player) =>
  player
    .id('slip-row')
    .getByRole('img')
    .evaluateAll((all) => all.map((row) => row.ariaLabel));

/** The controls that are not wholly inside the editor's scrolling area as it lies. */
function outOfView(player) {
  return player.page
    .getByTestId(/^(number-|extra-|counter-|quick-tip$|clear-panel|add-panel|view-)/)
    .filter({ visible: true })
    .evaluateAll((all) => {
      let area = all[0];
      while (getComputedStyle(area).overflowY !== 'auto') area = area.parentElement;
      const { top, bottom } = area.getBoundingClientRect();
      const boxes = all.map((one) => [one.dataset.testid, one.getBoundingClientRect()]);
      return boxes.filter(([, box]) => box.top < top || box.bottom > bottom).map(([id]) => id);
    });
}

for (const language of ['de', 'en']) {
  test.describe(`at 360 × 740, ${language}`, () => {
    useView(test, VIEWS[language]);
    test('every number, the counter and Quick tip are in view, also with an error or Undo', async ({
      player,
    }) => {
      await player.start();
      for (const [gameId, count] of Object.entries({ lotto: 49, jackpot: 62, keno: 70 })) {
        await player.tap(`jackpot-${gameId}`);
        if (gameId === 'keno') await player.tap('choose-stakeCents', 'stakeCents-1000');
        await expect(cells(player)).toHaveCount(count);
        const place = await player.id('number-1').boundingBox();
        for (const testId of ['number-1', 'add-to-basket', 'clear-panel']) {
          await player.tap(testId);
          expect(await outOfView(player), `${gameId} after ${testId}`).toEqual([]);
          expect(await player.id('number-1').boundingBox()).toEqual(place);
        }
        await player.tap('back');
      }
    });
  });
}

test("a favourite's long name pushes nothing out of view", async ({ player }) => {
  await player.start();
  await player.tap('jackpot-jackpot', 'quick-tip');
  await player.saveFavourite('Weihnachtssonderziehung mit Oma und Opa');
  await player.tap('back', 'tab-favourites', 'favourite-more', 'favourite-edit', 'view-numbers');
  await expect(player.text('Saved as')).toBeHidden();
  expect(await outOfView(player)).toEqual([]);
});

test.describe('with large text', () => {
  useView(test, VIEWS['de-320-large']);
  test('the grid takes fewer columns, and an error is brought into view', async ({ player }) => {
    await player.start();
    await player.tap('jackpot-jackpot', ...numbers(1, 2, 3, 4, 5));
    const top = async (number) => (await player.id(`number-${number}`).boundingBox()).y;
    expect(await top(6)).toBeGreaterThan(await top(5));
    await player.tap('add-to-basket');
    await expect(player.text('Wählen Sie 2 Eurozahlen')).toBeInViewport();
  });
});

test.describe('two views of one slip', () => {
  test('rows are typed, proofread, opened and removed, and the options follow them', async ({
    player,
  }) => {
    await player.start();
    await player.tap('jackpot-lotto', ...numbers(3, 11, 24, 32, 40, 47), 'add-panel');
    await expect(player.id('counter-numbers')).toHaveText('Panel 2 of 20 of 6 picked');
    await player.tap(...numbers(2, 9, 17, 28, 35, 44), 'quick-tips', 'quick-tips-12');
    await expect(player.id('slip-row')).toHaveCount(12);
    await player.tap('quick-tips', 'quick-tips-3', 'remove-panel-3');
    await player.tap('panel-2', ...numbers(44, 45), 'view-slip');
    expect(await rows(player)).toEqual(['3; 11; 24; 32; 40; 47', '2; 9; 17; 28; 35; 45']);

    await player.tap('day-sat', 'weeks-3', 'add-on-game77');
    await expect(player.id('slip-draws')).toHaveText('6 draws, Wed 6 Jan to Sat 23 Jan');
    await player.tap('view-numbers');
    await expect(player.id('slip-summary')).toContainText('Wed + Sat · 3 weeks · Spiel 77');
    await expect(player.id('slip-cost')).toHaveText('€29.40');
    await player.tap('quick-tips', 'quick-tips-12', 'view-numbers', 'slip-summary');
    await expect(player.id('weeks-3')).toBeInViewport({ ratio: 1 });
  });

  test("Keno has Daily, an only draw day is no switch, and Eurojackpot's system has two counts", async ({
    player,
  }) => {
    await player.start();
    await player.tap('jackpot-keno', 'quick-tip', 'slip-summary', 'day-all');
    await expect(player.id('slip-summary')).toContainText('Daily · 1 week · no add-ons');
    await expect(player.id('slip-cost')).toHaveText('€7.00');
    await player.tap('add-to-basket');
    await expect(player.id('basket-item')).toContainText('1 panel · Daily · from Wed 6 Jan');

    await player.tap('tab-home', 'jackpot-annuity', 'day-sat');
    await expect(player.id('slip-draws')).toHaveText('1 draw, on Sat 9 Jan');
    await expect(player.id('view-slip')).toHaveCount(0);

    await player.tap('back', 'jackpot-jackpot', 'mode-system');
    await player.tap('count-numbers-6', 'count-extraNumbers-3');
    await expect(player.id('system-price')).toContainText(/18 rows.*€36\.00 a panel and draw/);
    await player.page.getByRole('button', { name: 'Apply' }).click();
    await player.tap('quick-tip');
    await expect(player.id('slip-cost')).toHaveText('€36.00');
  });
});

test.describe('nothing typed is lost', () => {
  test('a new slip outlasts Back and a kill, until it goes into the basket', async ({ player }) => {
    await player.start();
    await player.tap('jackpot-lotto', ...numbers(3, 11, 24), 'back', 'jackpot-lotto');
    await player.tap('weeks-2', 'back');
    await player.restart();
    await player.tap('jackpot-lotto');
    await expect(player.id('draft-resumed')).toContainText('Your unfinished slip');
    await player.tap('start-over');
    await expect(player.id('counter-numbers')).toContainText('0 of 6');
    await player.tap('undo');
    expect(await rows(player)).toEqual(['3; 11; 24']);
    await player.tap('panel-1', 'quick-tip', 'add-to-basket');
    await expect(player.id('basket-total')).toHaveText('€2.40');
    await player.restart();
    await player.tap('jackpot-lotto');
    await expect(player.id('counter-numbers')).toContainText('0 of 6');
  });

  test("a favourite's edit is named, outlasts a kill, and asks only what is true", async ({
    player,
  }) => {
    await player.start();
    await player.tap('jackpot-lotto', 'quick-tip');
    await player.saveFavourite('Friday');
    await player.tap(
      'back',
      'tab-favourites',
      'favourite-more',
      'favourite-edit',
      'weeks-3',
      'back'
    );
    await expect(player.text('Your changes have not been saved to “Friday”.')).toBeVisible();
    await player.restart();
    await player.tap('tab-favourites', 'resume-edit');
    await expect(player.id('subtitle')).toHaveText('Favourite “Friday”');
    await expect(player.id('slip-cost')).toHaveText('€3.60');
    await player.saveFavourite('Three weeks');
    await player.tap('back');
    await expect(player.id('favourite')).toHaveText([/Three weeks.*€3\.60/, /Friday.*€1\.20/]);
    await expect(player.id('unsaved-edit')).toHaveCount(0);
  });

  test("a basket slip's edit outlasts a kill, and says that the slip was entered meanwhile", async ({
    player,
  }) => {
    await player.start();
    await player.addSlips();
    await player.tap('basket-edit', 'weeks-3', 'view-numbers');
    await player.restart();
    await player.tap('tab-basket');
    await expect(player.id('unsaved-edit')).not.toContainText('entered');
    await player.handOverAnd('pay');
    await expect(player.id('unsaved-edit')).toContainText('has since been entered as it was');
    await player.tap('resume-edit');
    await expect(player.id('entered-meanwhile')).toBeVisible();
    await player.tap('add-to-basket');
    await expect(player.id('basket-total')).toHaveText('€3.60');
    await expect(player.id('earlier-entered')).toBeVisible();
  });
});
