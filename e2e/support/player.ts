// The fixture of every browser test: a demo of its own with a stopped clock, and a player using it.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as base, expect } from '@playwright/test';

import { SAMPLE_GAMES } from '../../server/demo/sampleDraws';
import { startDemo } from '../../server/demo/start';
import { demoSettingsSchema, readSettings } from '../../server/settings';

/** A Wednesday morning. Lotto closes at 18:00. */
const NOW = '2027-01-06T10:00:00+01:00';
const BACKOFFICE_SECRET = 'b'.repeat(32);

class Player {
  constructor(context, page, origin, dataDir) {
    Object.assign(this, { context, page, origin, dataDir });
  }

  /** Screens that were left stay in the page, hidden. */
  id(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text, options) {
    return this.page.getByText(text, options).filter({ visible: true });
  }

  async tap(...testIds) {
    for (const testId of testIds) await this.id(testId).first().click();
  }

  async start() {
    await this.page.goto(this.origin);
    await this.tap('age-yes');
    await expect(this.id('latest-keno')).toBeVisible();
  }

  /** As after a kill: the old page is gone without a word. */
  async restart(path = '') {
    await this.page.close();
    this.page = await this.context.newPage();
    await this.page.goto(this.origin + path);
  }

  async addSlips(count = 1, gameId = 'lotto') {
    for (let added = 0; added < count; added += 1) {
      await this.tap('tab-games', `play-${gameId}`, 'quick-tip', 'add-to-basket');
      await expect(this.id('hand-over')).toBeVisible();
    }
  }

  async saveFavourite(name) {
    await this.tap('save-favourite');
    await this.id('favourite-name').fill(name);
    await this.tap('favourite-save');
    await expect(this.id('favourite-name')).toBeHidden();
  }

  /** Gives the website's window. */
  async handOver(testId = 'hand-over') {
    const [website] = await Promise.all([this.page.waitForEvent('popup'), this.tap(testId)]);
    await website.getByRole('heading', { level: 1 }).waitFor();
    return website;
  }

  async handOverAnd(action) {
    const website = await this.handOver();
    await website.getByTestId(`demo-${action}`).click();
    return website;
  }

  async checkOrder(orderNumber) {
    await this.tap('tab-check', 'check-manual');
    await this.id('order-number').fill(orderNumber);
    await this.tap('check-order');
  }

  async post(path, body) {
    const response = await fetch(this.origin + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${BACKOFFICE_SECRET}` },
      body: JSON.stringify(body),
    });
    expect(response.status, await response.text()).toBe(200);
  }

  setSwitches(switches) {
    return this.post('/demo/switches', switches);
  }

  publish(content) {
    return this.post('/backoffice/content', content);
  }

  changeGame(id, change) {
    return this.publish({ games: [{ ...SAMPLE_GAMES.find((game) => game.id === id), ...change }] });
  }

  async setClock(now) {
    await this.setSwitches({ now });
    await this.context.clock.setSystemTime(now);
  }

  comeToForeground() {
    return this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
}

export const test = base.extend({
  player: async ({ context, page }, run) => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'lottery-e2e-'));
    const env = { PORT: '0', DATA_DIR, DEMO_NOW: NOW, BACKOFFICE_SECRET, LOG_LEVEL: 'error' };
    const { router, origin } = await startDemo(readSettings(demoSettingsSchema, env));
    const [errors, hosts] = [[], new Set([origin])];
    context.on('weberror', (error) => errors.push(error.error().stack));
    context.on('request', (request) => hosts.add(new URL(request.url()).origin));
    await context.clock.install({ time: NOW });
    await run(new Player(context, page, origin, DATA_DIR));
    await context.close();
    router.server.closeAllConnections();
    await router.close();
    rmSync(DATA_DIR, { recursive: true });
    expect(errors).toEqual([]);
    expect([...hosts], 'the app contacts only its backend and the website').toEqual([origin]);
  },
});
