// A seeded walk through the app with taps, double taps, restarts and a slow backend. The website must
// get what the basket's text said, an unfinished slip must come back as it was left, and no slip or
// favourite may appear or vanish unasked.
import { expect } from '@playwright/test';
import * as fc from 'fast-check';

import { doubleTap, pointOn } from './support/doubleTap';
import { test } from './support/player';

const SEEDS = [3, 11];
const STEPS = 18;
/** More would not all be rendered at once. */
const MAX_LISTED = 4;

const first = (text, pattern) => pattern.exec(text)?.[1];
const PRICE = /(€[\d,.]+)/;
const SLIP_NUMBER = /(\d{7})/;

/** Runs in the page, and keeps what the basket read at the moment when its button was pressed. */
function noteBasketAtTap() {
  const all = (testId) => [...document.querySelectorAll(`[data-testid=${testId}]`)];
  const note = ({ target }) => {
    if (!target.closest('[data-testid=hand-over]:not([aria-disabled=true])')) return;
    const cards = all('basket-item').map((card) => card.innerText);
    window.basketAtTap = { cards, total: all('basket-total')[0].innerText };
  };
  addEventListener('click', note, true);
}

function walker(player, roll) {
  const count = { slips: 0, favourites: 0, handovers: 0, resumed: 0 };
  let [price, slow, day] = [120, false, 6];

  /** Every third tap is double: a second click on the same spot, whatever is there by then. */
  async function tap(...testIds) {
    for (const testId of testIds) {
      if (roll(3)) await player.tap(testId);
      else {
        await player.id(testId).first().click({ trial: true });
        await doubleTap(player, await pointOn(player, testId), 120 + roll(150));
      }
    }
  }

  /** By game, what the Slip view read when the editor was left. */
  const drafts = {};

  const editor = {
    async read() {
      await player.tap('view-slip');
      await player.id('slip-number').waitFor();
      const parts = ['slip-row', 'slip-draws', 'slip-number', 'slip-cost'];
      const texts = await Promise.all(parts.map((testId) => player.id(testId).allTextContents()));
      // The dates follow the clock, and the cost the offer.
      return { rows: texts[0], draws: parseInt(texts[1]), number: texts[2], cost: texts[3][0] };
    },
    async open(gameId) {
      await tap('tab-games', `play-${gameId}`);
      const left = drafts[gameId];
      delete drafts[gameId];
      if (!left) return expect(player.id('counter-numbers')).toContainText('0 of');
      await expect(player.id('draft-resumed')).toBeVisible();
      expect(await editor.read()).toEqual({ ...left, cost: expect.any(String) });
      count.resumed += 1;
      await tap(roll(3) ? 'panel-1' : 'start-over');
    },
    async fill(gameId) {
      await editor.open(gameId);
      await tap('quick-tip');
      if (roll(2)) return;
      const panels = 2 + roll(3);
      await tap('quick-tips', `quick-tips-${panels}`);
      await expect(player.id('slip-row')).toHaveCount(panels);
      const before = await editor.read();
      await tap('remove-panel-1');
      await expect(player.id('slip-row')).toHaveCount(panels - 1);
      if (roll(2)) return;
      // A removal from the basket may still be on offer above it.
      await player.id('undo').last().click();
      expect(await editor.read()).toEqual(before);
    },
    async setWeeks() {
      await player.tap('view-slip', `weeks-${1 + roll(5)}`);
    },
  };

  async function basketAtTap() {
    const { cards, total } = await player.page.evaluate(() => window.basketAtTap);
    const patterns = [PRICE, /from \w+ (\d+ \w+)/, SLIP_NUMBER];
    return { slips: cards.map((text) => patterns.map((pattern) => first(text, pattern))), total };
  }

  async function readWebsite(website) {
    const rows = await website.getByTestId('demo-item').allInnerTexts();
    const patterns = [PRICE, /(\d+ \w+) 2027/, SLIP_NUMBER];
    return {
      slips: rows.map((text) => patterns.map((pattern) => first(text, pattern))),
      total: await website.getByTestId('demo-total').innerText(),
    };
  }

  const moves = {
    async addSlip() {
      if (count.slips >= MAX_LISTED) return moves.handOver();
      await editor.fill(roll(3) ? 'lotto' : 'jackpot');
      await editor.setWeeks();
      const { cost, number } = await editor.read();
      await tap('add-to-basket');
      await expect(player.id('basket-item').filter({ hasText: number[0] })).toContainText(cost);
      count.slips += 1;
    },
    async leaveSlip() {
      await editor.fill('lotto');
      await editor.setWeeks();
      drafts.lotto = await editor.read();
      await (roll(2) ? tap('back') : player.restart());
      if (roll(2)) await moves.saveFavourite();
    },
    async saveFavourite() {
      if (count.favourites >= MAX_LISTED) return;
      await editor.fill('lotto');
      await tap('save-favourite');
      await player.id('favourite-name').fill(`Tip ${roll(100)}`);
      await tap('favourite-save');
      await expect(player.id('favourite-name')).toBeHidden();
      await tap('back');
      count.favourites += 1;
    },
    async useFavourite() {
      if (count.favourites === 0) return moves.saveFavourite();
      await tap('tab-favourites');
      const choice = roll(3);
      if (choice === 0 && count.slips < MAX_LISTED) {
        await tap('favourite-add');
        count.slips += 1;
      } else if (choice === 1 && count.favourites < MAX_LISTED) {
        await tap('favourite-more', 'favourite-duplicate');
        count.favourites += 1;
      } else {
        await tap('favourite-more', 'favourite-delete');
        count.favourites -= 1;
      }
    },
    async editSlip() {
      if (count.slips === 0) return moves.addSlip();
      await tap('tab-basket', 'basket-edit');
      if (roll(2)) {
        await player.tap('add-on-super6');
        const left = await editor.read();
        await player.restart();
        await tap('tab-basket', 'resume-edit');
        expect(await editor.read()).toEqual({ ...left, cost: expect.any(String) });
      }
      await editor.setWeeks();
      await tap('add-to-basket');
    },
    async removeSlip() {
      if (count.slips === 0) return moves.addSlip();
      await tap('tab-basket', 'basket-remove');
      await expect(player.id('basket-item')).toHaveCount(count.slips - 1);
      if (roll(2)) await tap('undo');
      else count.slips -= 1;
    },
    async changeOffer() {
      if (roll(3)) await player.changeGame('lotto', { panelPrice: (price = 132 - price) });
      else await player.setClock(`2027-01-${`${(day += 1)}`.padStart(2, '0')}T22:00:00+01:00`);
      if (roll(2)) await player.comeToForeground();
    },
    slowDown: () => player.setSwitches({ delayMs: (slow = !slow) ? 300 : 0 }),
    restart: () => player.restart(),
    async handOver() {
      if (count.slips === 0) await moves.addSlip();
      await tap('tab-basket');
      const button = player.id('hand-over');
      for (let tries = 0; ; tries += 1) {
        expect(tries, 'a changed basket can be accepted and handed over').toBeLessThan(8);
        await expect(button).toBeEnabled();
        const pages = player.context.pages().length;
        await tap('hand-over');
        const opened = () => player.context.pages().length > pages;
        const stopped = player.id('basket-review').or(player.id('handover-failure'));
        await expect.poll(async () => opened() || (await stopped.count()) > 0).toBe(true);
        if (opened()) return finish(player.context.pages().at(-1), await basketAtTap());
        if (await player.id('accept-change').count()) {
          await player.tap(
            (await player.id('accept-all').count()) ? 'accept-all' : 'accept-change'
          );
          await expect(player.id('basket-review')).toBeHidden();
        }
      }
    },
  };

  async function finish(website, shown) {
    await website.getByTestId('demo-pay').waitFor();
    expect(await readWebsite(website)).toEqual(shown);
    count.handovers += 1;
    const pays = roll(2);
    await website.getByTestId(pays ? 'demo-pay' : 'demo-cancel').click();
    await expect(player.id(pays ? 'handover-completed' : 'handover-cancelled')).toBeVisible();
    if (pays) count.slips = 0;
  }

  async function expectCounts() {
    await player.tap('tab-favourites');
    await expect(player.id('favourite')).toHaveCount(count.favourites);
    await player.tap('tab-basket');
    await expect(player.id('basket-item')).toHaveCount(count.slips);
  }

  return { moves, count, expectCounts };
}

for (const seed of SEEDS) {
  test(`random walk ${seed}`, async ({ player }) => {
    test.setTimeout(240_000);
    const numbers = fc.sample(fc.noBias(fc.nat(1e6)), { seed, numRuns: 2000 });
    const roll = (sides) => numbers.pop() % sides;
    const { moves, count, expectCounts } = walker(player, roll);
    const names = [...Object.keys(moves), 'handOver', 'changeOffer', 'useFavourite', 'leaveSlip'];
    await player.context.addInitScript(noteBasketAtTap);
    await player.start();
    for (let step = 1; step <= STEPS; step += 1) {
      const name = step === STEPS ? 'handOver' : names[roll(names.length)];
      await test.step(`${step}: ${name}`, async () => {
        await moves[name]();
        await expectCounts();
      });
    }
    expect(count.handovers).toBeGreaterThan(1);
    expect(count.resumed).toBeGreaterThan(0);
  });
}
