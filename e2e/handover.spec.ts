// The return cases that a browser can play, numbered as in docs/handover.md.
import { expect } from '@playwright/test';

import { test } from './support/player';

test.beforeEach(async ({ player }) => {
  await player.start();
  await player.addSlips(2);
});

async function expectEntered(player, count = 2) {
  await expect(player.id('toast-good')).toContainText(`${count} slips entered`);
  await expect(player.id('basket-empty')).toBeVisible();
  await player.tap('to-history');
  await expect(player.id('history-item')).toHaveCount(count);
}

async function expectKept(player, testId, count = 2) {
  await expect(player.id(testId)).toBeVisible();
  await expect(player.id('basket-item')).toHaveCount(count);
  await expect(player.id('toast-good')).toHaveCount(0);
}

const pay = (website, action = 'pay') => website.getByTestId(`demo-${action}`).click();

test('1: sign in, pay and redirect, settled by one request', async ({ player }) => {
  const website = await player.handOverAnd('signedOut');
  await pay(website, 'signIn');
  const asked = [];
  player.page.on(
    'request',
    (request) => request.url().includes('/handovers/') && asked.push(request.method())
  );
  await pay(website);
  await expectEntered(player);
  expect([asked, website.isClosed()]).toEqual([['GET'], true]);
});

test('2: cancel on the website', async ({ player }) => {
  await player.handOverAnd('cancel');
  await expectKept(player, 'handover-cancelled');
});

test('3: each refusal shows its message and keeps the basket', async ({ player }) => {
  const refusals = {
    excluded: 'exclusion register',
    unverified: 'identity check',
    otherState: 'another state',
    limit: 'monthly limit',
    declined: 'declined the payment',
  };
  for (const [action, message] of Object.entries(refusals)) {
    await player.handOverAnd(action);
    await expect(player.id('handover-refused')).toContainText(message);
    await expectKept(player, 'handover-refused');
  }
});

test('4: pay, then close the browser before the redirect', async ({ player }) => {
  const website = await player.handOverAnd('noRedirect');
  await website.getByTestId('demo-back').waitFor();
  await website.close();
  await expectEntered(player);
});

test('5: close the browser without paying, then hand over again', async ({ player }) => {
  await (await player.handOver()).close();
  await expectKept(player, 'handover-unfinished');
  await player.handOverAnd('pay');
  await expectEntered(player);
});

test('9: killed while away, and started by the link', async ({ player }) => {
  const website = await player.handOver();
  await player.page.close();
  await pay(website);
  player.page = website;
  await expectEntered(player);
});

test('10: killed while away, and started days later', async ({ player }) => {
  const website = await player.handOver();
  await player.page.close();
  await pay(website, 'noRedirect');
  await website.getByTestId('demo-back').waitFor();
  await player.setClock('2027-01-11T09:00:00+01:00');
  await player.restart();
  await player.tap('tab-basket');
  await expectEntered(player);
});

test('12: a forged success link changes nothing', async ({ player }) => {
  await player.handOver();
  await player.restart('/handover?result=success&message=forged');
  await expectKept(player, 'handover-unfinished');
  await expect(player.text('forged')).toHaveCount(0);
});

test('14: a double tap makes one handover', async ({ player }) => {
  const posts = [];
  player.page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  const [website] = await Promise.all([
    player.page.waitForEvent('popup'),
    player.id('hand-over').dblclick({ delay: 60 }),
  ]);
  await pay(website);
  await expectEntered(player);
  expect(posts).toEqual([`${player.origin}/handovers`]);
});

test('16: after a second handover, the first tab cannot pay', async ({ player }) => {
  const first = await player.handOver();
  // The app closes its own pop-up at the next handover, so this copy stands for a tab that lives on.
  const action = await first.locator('form').first().getAttribute('action');
  const second = await player.handOver();
  const late = await player.context.request.post(player.origin + action, {
    form: { action: 'pay' },
  });
  expect(await late.text()).toContain('This basket cannot be paid here');
  await pay(second);
  await expectEntered(player);
});

test('18, 19: a slip added while away stays, and so does an edited one, with its note', async ({
  player,
}) => {
  const website = await player.handOver();
  await player.tap('basket-edit', 'weeks-2', 'add-to-basket');
  await player.addSlips(1, 'keno');
  await pay(website);
  await expect(player.id('entered-order')).toHaveCount(2);
  await expect(player.id('basket-item')).toHaveText([
    /KENO/,
    /2 weeks.*earlier version of this slip was entered/,
  ]);
});

test('20: the website enters two of three slips', async ({ player }) => {
  await player.addSlips();
  await player.handOverAnd('partial');
  await expect(player.id('handover-completed')).toContainText(
    /2 of 3 slips entered.*monthly limit/s
  );
  await expect(player.id('basket-item')).toHaveCount(1);
});

test('21: a changed price opens nothing until it is accepted', async ({ player }) => {
  await player.changeGame('lotto', { feeCents: 60 });
  await player.tap('hand-over');
  await expect(player.id('slip-changes')).toContainText([
    'from €1.20 to €1.80',
    'from €1.20 to €1.80',
  ]);
  expect(player.context.pages()).toHaveLength(1);
  await player.tap('accept-all');
  await expect((await player.handOver()).getByTestId('demo-total')).toHaveText('€3.60');
});

test('while a change waits, the button brings it into view', async ({ player }) => {
  const change = player.id('slip-changes').first();
  await player.changeGame('lotto', { feeCents: 60 });
  await player.comeToForeground();
  await expect(player.id('hand-over')).toContainText('Review the changes');
  await player.id('add-another').evaluate((button) => button.scrollIntoView());
  await expect(change).not.toBeInViewport();
  await player.tap('hand-over');
  await expect(change).toBeInViewport({ ratio: 1 });
  expect(player.context.pages()).toHaveLength(1);
});

test('23: the one-time URL is opened twice', async ({ player }) => {
  const created = player.page.waitForResponse('**/handovers');
  const website = await player.handOver();
  await website.reload();
  await expect(website.getByTestId('demo-item')).toHaveCount(2);
  await website.goto((await (await created).json()).url);
  await expect(website.getByRole('heading')).toHaveText('This link is used or has expired');
  await website.close();
  await pay(await player.handOver('handover-continue'));
  await expectEntered(player);
});

test('24: offline on return, it settles by itself once online', async ({ player }) => {
  const website = await player.handOverAnd('noRedirect');
  await website.getByTestId('demo-back').waitFor();
  await player.context.setOffline(true);
  await website.close();
  await expectKept(player, 'handover-unconfirmed');
  await player.context.setOffline(false);
  await expectEntered(player);
});

test('25: a blocked pop-up, then a retry', async ({ player }) => {
  await player.page.evaluate(() => {
    const { open } = window;
    window.open = () => void (window.open = open);
  });
  await player.tap('hand-over');
  await expectKept(player, 'handover-failure');
  await pay(await player.handOver('open-website'));
  await expectEntered(player);
});

test('a slow payment waits for the website, and settles by itself', async ({ player }) => {
  const website = await player.handOverAnd('slow');
  const action = await website.locator('form').getAttribute('action');
  await pay(website, 'back');
  await expectKept(player, 'handover-paying');
  await expect(player.id('hand-over')).toBeDisabled();
  await player.context.request.post(player.origin + action, { form: { action: 'pay' } });
  await expectEntered(player);
});
