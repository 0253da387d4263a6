// A holder's year: the app is started once a week, and only what Home calls new is opened.
import { expect } from '@playwright/test';

import { test } from './support/player';

const NUMBER = '0418273';
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const FIRST_MONDAY = Date.parse('2027-01-11T11:00:00Z');
const euros = (cents) => `€${(cents / 100).toFixed(2)}`;

/** What a fifth ticket wins in a draw, counted from the published endings and payouts alone. */
async function wonCents({ origin }, date) {
  const feed = await fetch(`${origin}/draws?gameId=annuity&from=${date}&to=${date}`);
  const [{ endings, payouts }] = await feed.json();
  return endings.annuity
    .filter((ending) => NUMBER.endsWith(ending))
    .map(({ length }) => payouts.find((row) => row.class === length).amountCents / 5)
    .reduce((sum, cents) => sum + cents, 0);
}

test('through a ticket’s year, Home shows every win once as new, and the end in time', async ({
  player,
}) => {
  test.slow();
  await player.start();
  await expect(player.id('my-tickets')).toHaveCount(0);
  await player.tap('tab-games', 'play-annuityYear', 'share-5');
  await player.id('digit-1').fill(NUMBER);
  await player.tap('add-to-basket');
  await player.handOverAnd('pay');
  await expect(player.id('handover-completed')).toBeVisible();

  const wins = [];
  for (let week = 1; week <= 52; week += 1) {
    const monday = FIRST_MONDAY + (week - 1) * WEEK_MS;
    await player.setClock(new Date(monday).toISOString());
    const checked = player.page.waitForResponse('**/receipt-checks');
    await player.page.goto(player.origin);
    await checked;
    const cents = await wonCents(
      player,
      new Date(monday - WEEK_MS * (2 / 7)).toISOString().slice(0, 10)
    );
    const standing = week < 52 ? `${week} of 52 · until 1 Jan` : 'Win · Ended';
    const ending = week >= 48 && week < 52 ? 'Your ticket ends on Sat 1 Jan 2028.*' : '';
    const [amount, mark] = cents > 0 ? [euros(cents), 'New wins?'] : ['', ''];
    // The whole row, so that neither an old win nor an early end can stand in it. Icons are glyphs.
    await expect(player.id('my-ticket'), `week ${week}`).toHaveText(
      new RegExp(`^52Annual ticket ${NUMBER}${amount}\\W?${standing}${mark}\\W?${ending}$`)
    );
    if (cents === 0 && week < 52) continue;
    if (cents > 0) wins.push(cents);
    await player.tap('my-ticket');
    await expect(player.id('verdict')).toHaveText(euros(wins.reduce((sum, each) => sum + each)));
    await player.tap('back');
    await expect(player.id('new-win')).toHaveCount(0);
  }
  expect(wins.length).toBeGreaterThanOrEqual(7);
  await expect(player.id('my-tickets')).toHaveCount(0);
});
