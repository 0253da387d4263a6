// Walks through every screen and state, and calls `look` with a name at each.
import { expect } from '@playwright/test';

import { tickets } from './ticketTour';

async function gateAndHome(player, look) {
  await player.page.goto(player.origin);
  await look('age-gate', 'age-no');
  await player.tap('gate-about');
  await look('age-about', 'app-version');
  await player.tap('back', 'age-no');
  await look('age-declined', 'call-help');
  await player.start();
  await look('home', 'latest-keno');
  await player.tap('news-special-draw');
  await look('news', 'news-game');
  await player.tap('back', 'open-results');
  await look('results', 'result-lotto');
  await player.tap('results-annuity');
  await look('results-annuity', 'result-annuity');
  await player.tap('results-keno', 'draw-date');
  await look('results-dates', 'sheet-close');
  await player.tap('sheet-close', 'back', 'open-account');
  await look('account', 'account-open');
  await player.tap('back', 'open-settings');
  await look('settings', 'delete-data');
  await player.tap('delete-data');
  await look('settings-delete', 'confirm-delete');
  await player.tap('sheet-close', 'open-reminders');
  await look('reminders', 'reminder-lotto');
  await player.tap('back', 'open-help');
  await look('responsible-play', 'call-help');
  await player.tap('back', 'open-about');
  await player.id('payout-rates').scrollIntoViewIfNeeded();
  await look('about', 'payout-rates');
  await player.tap('back', 'back');
  await player.context.setOffline(true);
  await look('home-offline', 'stale-notice');
  await player.tap('tab-check');
  await look('check-offline', 'offline-notice');
}

async function editors(player, look) {
  await player.start();
  await player.tap('tab-games');
  await look('games', 'play-keno');
  await player.tap('play-lotto', 'quick-tips');
  await look('editor-quick-tips', 'quick-tips-12');
  await player.tap('quick-tips-4', 'day-sat', 'weeks-3', 'add-panel');
  await player.tap(...[3, 11, 24, 32, 47].map((n) => `number-${n}`), 'add-to-basket');
  await look('editor', 'counter-numbers');
  await player.tap('view-slip');
  await look('editor-slip', 'slip-row');
  await player.tap('add-on-game77');
  await player.id('digit-7').scrollIntoViewIfNeeded();
  await look('editor-options', 'digit-7');
  await player.tap('cost-details');
  await look('editor-cost', 'cost-breakdown');
  await player.tap('sheet-close', 'how-to-play');
  await look('how-to-play', 'guide-game');
  await player.tap('back', 'view-numbers', 'mode-system');
  await look('editor-systems', 'system-007');
  await player.tap('sheet-close', 'back', 'play-lotto', 'remove-panel-2');
  await look('editor-resumed', 'draft-resumed');
  await player.tap('start-over', 'back', 'play-jackpot', 'mode-system', 'count-numbers-6');
  await look('editor-system-counts', 'system-price');
  await player.tap('mode-normal', 'quick-tip');
  await look('editor-jackpot', 'extra-1');
  await player.tap('add-to-basket', 'basket-edit', 'weeks-2', 'back');
  await look('editor-leaving', 'discard');
  await player.tap('discard', 'tab-games', 'play-keno', 'quick-tip', 'choose-kenoType');
  await look('editor-keno-type', 'kenoType-8');
  await player.tap('kenoType-8');
  await look('editor-keno', 'number-70');
  await player.tap('view-slip', 'day-all');
  await look('editor-keno-slip', 'day-all');
  await player.tap('back', 'play-annuity');
  await look('editor-annuity', 'digit-1');
  await player.tap('back', 'play-annuityYear');
  await player.id('digit-1').fill('0418273');
  await look('annual', 'share-5');
  await player.id('cost-breakdown').scrollIntoViewIfNeeded();
  await look('annual-prizes', 'prize-plan');
  await player.tap('first-draw');
  await look('annual-start', 'start-next');
  await player.tap('sheet-close', 'all-dates');
  await look('annual-dates', 'sheet-close');
  await player.tap('sheet-close', 'how-to-play');
  await player.id('class-table').scrollIntoViewIfNeeded();
  await look('how-to-play-annual', 'class-table');
  await player.tap('back', 'add-to-basket');
  await player.addSlips();
  await look('basket', 'hand-over');
  await player.tap('basket-edit', 'weeks-2', 'view-numbers');
  await player.restart();
  await player.tap('tab-basket');
  await look('basket-unsaved-edit', 'unsaved-edit');
}

async function favourites(player, look) {
  await player.start();
  await player.tap('tab-favourites');
  await look('favourites-empty', 'footer-help');
  await player.tap(
    'tab-games',
    'play-lotto',
    'quick-tips',
    'quick-tips-12',
    'save-favourite',
    'favourite-save'
  );
  await look('favourite-name', 'favourite-name');
  await player.tap('sheet-close');
  await player.saveFavourite('Omas Geburtstagszahlen für die Familie 🍀');
  await player.tap('back', 'play-annuityYear');
  await player.saveFavourite('Jahreslos');
  await player.tap('back', 'tab-favourites');
  await player.page.clock.fastForward(5000);
  await look('favourites', 'favourite');
  await player.tap('all-rows');
  await look('favourite-rows', 'all-rows');
  await player.tap('favourites-sort');
  await look('favourites-sorting', 'favourite-row');
  await player.tap('favourites-sorted');
  await player.id('favourite-more').last().click();
  await player.tap('favourite-edit');
  await look('favourite-editor', 'subtitle');
  await player.tap('back', 'favourite-more');
  await look('favourite-menu', 'favourite-delete');
  await player.tap('favourite-delete');
  await look('favourite-undo', 'undo');
  await player.changeGame('lotto', { maxCostCents: 1000 });
  await player.restart();
  await player.tap('tab-favourites');
  await look('favourite-blocked', 'favourite-mend');
}

async function handover(player, look) {
  await player.start();
  await player.tap('tab-basket');
  await look('basket-empty', 'basket-empty');
  await player.addSlips(3);
  await player.changeGame('lotto', { panelPrice: 150 });
  await player.tap('hand-over');
  await look('basket-changed', 'accept-all');
  await player.tap('accept-all');
  let website = await player.handOver();
  await look('website', 'demo-pay', website);
  await website.close();
  await look('handover-unfinished', 'handover-unfinished');
  await player.handOverAnd('excluded');
  await look('handover-refused', 'handover-refused');
  await player.handOverAnd('cancel');
  await look('handover-cancelled', 'handover-cancelled');
  await player.handOverAnd('partial');
  await look('handover-partial', 'handover-completed');
  await player.page.clock.fastForward(5000);
  website = await player.handOverAnd('slow');
  await look('website-slow', 'demo-back', website);
  await player.comeToForeground();
  await look('handover-paying', 'handover-paying');
  await player.tap('tab-home');
  await look('home-unsettled', 'home-hint');
  await player.context.setOffline(true);
  await player.tap('tab-basket', 'handover-check');
  await look('handover-unconfirmed', 'handover-unconfirmed');
  await player.context.setOffline(false);
  await website.getByTestId('demo-pay').click();
  await expect(player.id('basket-empty')).toBeVisible();
  await look('handover-completed', 'handover-completed');
}

async function winCheck(player, look) {
  await player.start();
  await player.tap('tab-check');
  await look('check-scan', 'allow-camera');
  await player.tap('allow-camera');
  await look('check-camera-denied', 'camera-denied');
  await player.tap('open-history');
  await look('history-empty', 'back');
  await player.tap('back');
  await player.checkOrder('12');
  await look('check-number', 'order-number');
  const orders = {
    win: '1000000001',
    'no-win': '1000000002',
    pending: '1000000003',
    system: '1000000004',
    keno: '1000000005',
    ticket: '2000000001',
    'ticket-ending': '2000000002',
    'ticket-ended': '2000000003',
  };
  for (const [name, orderNumber] of Object.entries(orders)) {
    await player.checkOrder(orderNumber);
    await player.tap('save-check');
    await player.id('toast-good').waitFor();
    await player.page.clock.fastForward(5000);
    await look(`result-${name}`, 'verdict');
    await player.tap('back');
  }
  await player.tap('open-history');
  await look('history', 'history-item');
  await player.tap('back');
  await player.checkOrder('99999999');
  await look('result-not-found', 'check-not-found');
  await player.setSwitches({ refuse: true });
  await player.tap('retry');
  await look('result-error', 'check-error');
}

async function faults(player, look) {
  await player.setSwitches({ refuse: true });
  await player.page.goto(player.origin);
  await player.tap('age-yes');
  await look('home-no-cache', 'feed-failed');
  await player.setSwitches({ refuse: false });
  await player.tap('retry');
  await player.addSlips();
  await player.setSwitches({ refuse: true });
  await player.tap('hand-over');
  await look('handover-failed', 'handover-failure');
  await player.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await player.tap('basket-remove');
  await look('storage-full', 'storage-fault');
}

export const TOURS = { gateAndHome, editors, favourites, handover, winCheck, tickets, faults };

/** Runs a tour, and hands each state's page to `inspect` once its telling element shows. */
export function walk(tour, player, inspect) {
  return tour(player, async (name, testId, page = player.page) => {
    await page.getByTestId(testId).filter({ visible: true }).first().waitFor();
    await page.evaluate(() => document.fonts.ready);
    await inspect(name, page);
  });
}
