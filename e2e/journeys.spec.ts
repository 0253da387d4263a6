import { expect } from '@playwright/test';

import { test } from './support/player';

test('an annual fifth ticket, from choosing its number to the last of its draws', async ({
  player,
}) => {
  await player.start();
  await player.tap('tab-games', 'play-annuityYear', 'share-1');
  await expect(player.id('slip-cost')).toHaveText('€260.00');
  await player.tap('share-5', 'digit-1');
  await player.page.keyboard.type('0418979');
  await player.id('digit-5').fill('2');
  await player.id('digit-7').press('Backspace');
  await player.tap('add-to-basket');
  await expect(player.text('The ticket number has 7 digits')).toBeVisible();
  await player.id('digit-7').fill('3');
  await expect(player.id('prize-plan')).toContainText(
    /€240,000\+ €1,000 a month for 20 years1 in 10,000,000 per draw · about 1 in 192,308 in 52 draws.*about 40%/
  );
  await player.tap('add-to-basket');
  const website = await player.handOver();
  await expect(website.getByTestId('demo-item')).toContainText(
    /€52\.00.*1\/5 ticket.*52 draws from 9 Jan 2027 to 1 Jan 2028.*0418273/s
  );
  await website.getByTestId('demo-pay').click();
  await player.tap('to-history');
  await expect(player.id('history-item')).toContainText('Draw pending');
  await player.tap('history-open');
  await expect(player.id('ticket-year')).toContainText('0 of 52 drawn');

  const moveTo = async (time) => {
    await player.setClock(time);
    await player.comeToForeground();
  };
  await moveTo('2027-05-15T21:00:00+02:00');
  await expect(player.id('ticket-year')).toContainText('19 of 52 drawnNext: Sat 22 May');
  await expect(player.id('ticket-draw').first()).toContainText(
    /Sat 15 May 2027.*Payouts to follow/
  );
  await expect(player.id('ticket-ending')).toHaveCount(0);

  await moveTo('2027-12-05T12:00:00+01:00');
  await expect(player.id('ticket-ending')).toContainText(
    /ends on Sat 1 Jan 2028.*start on Sat 8 Jan 2028, with no gap/
  );
  await player.tap('follow-on');
  await expect(player.id('slip-number')).toHaveText('0418273');
  await expect(player.id('first-draw')).toContainText('Sat 8 Jan 2028');
  await expect(player.id('slip-cost')).toHaveText('€52.00');
  await expect(player.id('overlap')).toHaveCount(0);
  await player.tap('back');

  await moveTo('2028-01-03T12:00:00+01:00');
  await expect(player.text('Won in all')).toBeVisible();
  const won = await player.id('verdict').textContent();
  await player.context.setOffline(true);
  await expect(player.id('stale-notice')).toContainText('As of 3 Jan 2028');
  await player.tap('back');
  await expect(player.id('history-item')).toContainText(new RegExp(`${won}.*Win`));
});

test('a pending check in the history refreshes after its draw, is saved once, and can be deleted', async ({
  player,
}) => {
  await player.start();
  await player.checkOrder('1000000003');
  await expect(player.id('verdict')).toHaveText('Draw pending');
  await player.tap('save-check');
  await expect(player.id('save-check')).toHaveCount(0);
  await player.setClock('2027-01-18T12:00:00+01:00');
  await player.restart();
  await player.tap('tab-check', 'open-history');
  await expect(player.id('history-item')).toHaveText([/No win|Win/]);
  await player.tap('history-delete');
  await expect(player.text('No checks yet')).toBeVisible();
});

test('an error far down the slip is brought into view', async ({ player }) => {
  await player.start();
  await player.tap(
    'jackpot-jackpot',
    ...[1, 2, 3, 4, 5].map((n) => `number-${n}`),
    'add-to-basket'
  );
  await expect(player.text('Pick 2 Euro numbers')).toBeInViewport();
  await player.tap('quick-tip', 'view-slip', 'day-fri', 'view-numbers', 'add-to-basket');
  await expect(player.text('Choose at least one draw day')).toBeInViewport();
});

test.describe('from Home to the website', () => {
  const ways = {
    'a quick-tip slip takes 4 taps': [['jackpot-lotto', 'quick-tip', 'add-to-basket'], '€1.20'],
    'twelve quick-tip panels take 5 taps': [
      ['jackpot-lotto', 'quick-tips', 'quick-tips-12', 'add-to-basket'],
      '€14.40',
    ],
    'a favourite takes 3 taps': [['tab-favourites', 'favourite-add'], '€5.00'],
  };
  for (const [name, [taps, total]] of Object.entries(ways)) {
    test(name, async ({ player }) => {
      await player.start();
      await player.tap('jackpot-annuity');
      await player.saveFavourite('Saturday');
      await player.tap('back');
      for (const testId of taps) {
        await expect(player.id(testId)).toBeInViewport();
        await player.tap(testId);
      }
      await expect((await player.handOver()).getByTestId('demo-total')).toHaveText(total);
    });
  }
});

test('the core job with the keyboard alone', async ({ player }) => {
  async function reach(page, testId, key = 'Enter') {
    await page.getByTestId(testId).filter({ visible: true }).waitFor();
    for (let tabs = 0; tabs < 150; tabs += 1) {
      if (await page.evaluate((id) => document.activeElement?.dataset.testid === id, testId))
        return page.keyboard.press(key);
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${testId}`);
  }
  const { page } = player;
  await page.goto(player.origin);
  await reach(page, 'age-yes');
  await reach(page, 'jackpot-lotto');
  for (const number of [1, 2, 3, 4, 5, 6])
    await reach(page, `number-${number}`, number % 2 ? 'Space' : 'Enter');
  await reach(page, 'slip-summary');
  await reach(page, 'add-on-super6', 'Space');
  await reach(page, 'add-to-basket');
  const [website] = await Promise.all([page.waitForEvent('popup'), reach(page, 'hand-over')]);
  await expect(website.getByTestId('demo-total')).toHaveText('€2.45');
  await reach(website, 'demo-pay');
  await expect(player.id('basket-empty')).toBeVisible();
});

test('favourites are renamed, duplicated, edited and dragged into order', async ({ player }) => {
  await player.start();
  await player.tap('jackpot-lotto', 'quick-tip');
  await player.saveFavourite('One');
  await player.tap(
    'back',
    'tab-favourites',
    'favourite-more',
    'favourite-duplicate',
    'favourite-more',
    'favourite-rename'
  );
  await player.id('favourite-name').fill('x'.repeat(41));
  await player.tap('favourite-save');
  await expect(player.text('Use 40 characters at most')).toBeVisible();
  await player.id('favourite-name').fill("  Oma's 6/49 für Jörg 🍀 ");
  await player.page.keyboard.press('Enter');
  await player.tap('favourite-more', 'favourite-edit', 'weeks-3', 'add-to-basket');
  await expect(player.id('favourite')).toHaveText([
    /Oma's 6\/49 für Jörg 🍀€3\.60/,
    /One \(copy\)€1\.20/,
  ]);

  await player.tap('favourites-sort');
  const { x, y } = await player.id('favourite-grip').first().boundingBox();
  const { mouse } = player.page;
  await mouse.move(x + 20, y + 20);
  await mouse.down();
  await player.page.waitForTimeout(300);
  await mouse.move(x + 20, y + 90, { steps: 20 });
  await player.page.waitForTimeout(300);
  await mouse.up();
  await expect(player.id('favourite-row')).toHaveText([/One \(copy\)/, /Oma's/]);
  await player.tap('favourites-sorted');
  await expect(player.id('favourite')).toHaveText([/One \(copy\)/, /Oma's/]);
  await player.tap('favourite-more');
  await player.restart();
  await player.tap('tab-favourites');
  await expect(player.id('favourite')).toHaveText([/One \(copy\)/, /Oma's/]);
});

test('the carousel turns and can be swiped, and keeps still under reduced motion', async ({
  player,
}) => {
  const shown = (id) => expect(player.id(`news-${id}`)).toBeInViewport({ ratio: 0.9 });
  await player.start();
  await shown('annual-ticket');
  await player.page.emulateMedia({ reducedMotion: 'reduce' });
  await player.id('news-pager').evaluate((pager) => pager.scrollTo(0, 0));
  await expect(player.id('shown-news-special-draw')).toBeVisible();
  await player.page.clock.runFor(7000);
  await expect(player.id('shown-news-special-draw')).toBeVisible();
  await player.tap('news-special-draw', 'news-game');
  await expect(player.id('number-49')).toBeVisible();
});

test('results reach back to older dates, with add-ons and computed odds', async ({ player }) => {
  await player.start();
  await player.tap('open-results', 'draw-date', 'older-draws', 'draw-2026-12-05');
  await expect(player.id('draw-date')).toContainText('Sat 5 Dec 2026');
  await expect(player.id('result-lotto')).toContainText('1 in 15,537,573');
  await expect(player.id('result-super6').getByTestId('prize')).toHaveCount(6);
});

test('a slow backend shows the cached copy with its time after 10 seconds', async ({ player }) => {
  await player.start();
  await player.addSlips();
  await player.setSwitches({ delayMs: 15_000 });
  await player.restart();
  await expect(player.id('jackpot-lotto')).toContainText('€15 m');
  await expect(player.id('stale-notice')).toContainText('As of 6 Jan 2027, 10:00');
});

test("markup in editors' and players' text stays text, in the app and on the website", async ({
  player,
}) => {
  const markup = '<img src=x onerror="document.title=1"> & <b>{{x}}</b>';
  await player.changeGame('lotto', { name: markup });
  await player.publish({
    news: [
      {
        id: 'm',
        title: markup,
        body: markup,
        imageUrl: '',
        order: -1,
        validFrom: '2027-01-01T00:00:00Z',
        validTo: '2028-01-01T00:00:00Z',
      },
    ],
  });
  await player.start();
  await player.tap('news-m');
  await expect(player.text(markup, { exact: true })).toHaveCount(2);
  await player.tap('back', 'jackpot-lotto', 'quick-tip');
  await player.saveFavourite('<b>bold</b>');
  await player.tap('back', 'tab-favourites');
  await expect(player.id('favourite')).toContainText('<b>bold</b>');
  await player.tap('favourite-add');
  const website = await player.handOver();
  await expect(website.getByTestId('demo-item')).toContainText(markup);
  for (const page of [player.page, website]) await expect(page.locator('img, b')).toHaveCount(0);
});

test('My account and registration open the website', async ({ player }) => {
  await player.start();
  await player.tap('open-account');
  await expect((await player.handOver('account-open')).getByRole('heading')).toHaveText(
    'My account'
  );
  await expect((await player.handOver('account-register')).getByRole('heading')).toHaveText(
    'Registration'
  );
});

test('a second window takes the stored data over from the first', async ({ player }) => {
  await player.start();
  await (await player.context.newPage()).goto(player.origin);
  await expect(player.text('The app is open in another window')).toBeVisible();
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });
  test("times are the operator's, and marked as such", async ({ player }) => {
    await player.start();
    await player.tap('tab-games');
    await expect(player.id('play-lotto')).toContainText(
      /Today 18:25 German time.*closes in 7 h 5\d min/
    );
  });
});
