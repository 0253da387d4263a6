// A player, their app, the network and the website, with every disk and network step under the
// test's control. The stores, the driver and the backend are the real ones.
import { deepEqual } from 'node:assert/strict';

import { backendClient } from '../../services/backendClient';
import { adapterTo, completed } from '../../testing/backend';
import { fakeDisk } from '../../testing/disk';
import { GAMES, NOW, slipOf } from '../../testing/samples';
import { drained, recordsOf, storesOn, viewOf } from '../../testing/stores';
import { editBasketItem, removeBasketItem } from '../basketEdits';

const pick = (list, n) => list[n % list.length];

const MINUTE = 60_000;
const DEADLINE = Date.parse('2027-01-06T18:00:00+01:00');
const playOf = ({ slipNumber, weeks }) => `${slipNumber} for ${weeks}`;
const sold = (slip, costCents, firstDrawDate) => [playOf(slip), costCents, firstDrawDate].join();

/** The feed's answers by address, price and time. Each is asked of the backend once. */
const feedAnswers = new Map();

/** All worlds share one backend, which would get slower with each price in its history. */
function forgetEarlierPrices(db) {
  const lotto = (query) => query.where('id', '=', GAMES.lotto.id);
  const latest = lotto(db.selectFrom('game_versions')).select((eb) =>
    eb.fn.max('revision').as('last')
  );
  return lotto(db.deleteFrom('game_versions')).where('revision', '<', latest).execute();
}

export async function handoverWorld(api) {
  const setPrice = async (panelPrice) => {
    if (panelPrice !== api.price) await api.publish({ games: [{ ...GAMES.lotto, panelPrice }] });
    api.price = panelPrice;
  };
  api.now = NOW;
  await setPrice(120);
  await forgetEarlierPrices(api.db);
  const disk = fakeDisk();
  const tabs = [];
  /** What the world knows to be true, whatever the app believes. */
  const truth = {
    charged: [],
    played: [],
    orders: [],
    /** Slips that the player was told had been removed, and did not bring back. */
    withdrawn: new Set(),
    chargedAfterRemoval: [],
    notAsShown: [],
    refused: false,
    stopped: false,
    seenInBasket: new Set(),
    removed: new Set(),
    toldCompleted: new Set(),
    toasts: 0,
    forgot: false,
    resent: false,
  };
  let steps = [];
  let feedSteps = [];
  const soldAt = new Map();
  let [online, undo, app, added, skew] = [true, undefined, undefined, 0, 0];

  /** Holds `work` back until the test takes that step. `survives` a kill if it has left the phone. */
  const gate = (owner, work, survives = false) =>
    new Promise((resolve, reject) => {
      if (!owner.dead)
        steps.push({
          owner,
          survives,
          take: (lose) =>
            work(lose).then(
              (value) => owner.dead || resolve(value),
              (error) => owner.dead || reject(error)
            ),
        });
    });

  function launch() {
    const run = {};
    const link = disk.connect();
    const keyValue = {
      ...link,
      set: (key, value) =>
        /^(cache|clock)/.test(key) ? link.set(key, value) : gate(run, () => link.set(key, value)),
      remove: (keys) => gate(run, () => link.remove(keys)),
    };
    const cross = (work) => async (lose) =>
      lose || !online ? Promise.reject(new Error('lost')) : work();
    const adapter = async (request) => {
      if (!request.url.startsWith('/handovers')) return feedAnswer(request);
      const reply = await gate(
        run,
        cross(() => send(request)),
        true
      );
      return gate(
        run,
        cross(async () => {
          if (reply.data.status === 'completed') truth.toldCompleted.add(request.url.split('/')[2]);
          if (reply.data.problems?.some(({ problem }) => problem === 'alreadySent'))
            truth.resent = true;
          truth.refused ||= reply.status === 422;
          return reply;
        })
      );
    };
    const browser = {
      returnUrl: () => 'app://handover',
      open(url) {
        const [shown, offered] = [run.shownAtTap, soldAt.get(url)];
        if (JSON.stringify(shown) !== JSON.stringify(offered))
          truth.notAsShown.push({ shown, offered });
        return new Promise((close) => tabs.push({ url, close }));
      },
    };
    app = {
      run,
      ...storesOn(keyValue, {
        backend: backendClient('', adapter),
        browser,
        clock: () => api.now + skew,
        onEntered: () => (truth.toasts += 1),
      }),
    };
    undo = undefined;
    app.handover.subscribe(({ failure }) => (truth.stopped ||= failure?.reason === 'changed'));
    void app.start();
    void app.basket.getState().load();
    actions.linkOrForeground();
  }

  /** Notes what the backend will give the website for each handover that it creates. */
  async function send(request) {
    const reply = await adapterTo(api)(request);
    if (reply.status === 201 && !soldAt.has(reply.data.url)) {
      const row = api.db.selectFrom('handovers').select('items').where('id', '=', reply.data.id);
      const items = JSON.parse((await row.executeTakeFirst()).items);
      soldAt.set(reply.data.url, {
        slips: items.map(({ slip, firstDrawDate }) => sold(slip, slip.costCents, firstDrawDate)),
        totalCents: items.reduce((sum, { slip }) => sum + slip.costCents, 0),
      });
    }
    return reply;
  }

  /** Feeds arrive only with `feedsArrive`, so the app often acts on an outdated offer. */
  async function feedAnswer(request) {
    const answer = await new Promise((resolve) => feedSteps.push({ request, resolve }));
    if (!online) throw new Error('lost');
    return answer;
  }

  async function feedsArrive() {
    while (feedSteps.length > 0) {
      const waiting = feedSteps;
      feedSteps = [];
      for (const { request, resolve } of waiting) {
        const key = [request.url, api.price, api.now].join();
        if (!feedAnswers.has(key)) feedAnswers.set(key, await adapterTo(api)(request));
        resolve(feedAnswers.get(key));
      }
      await drained();
    }
  }

  async function step(n, lose = false) {
    if (steps.length > 0) await steps.splice(n % steps.length, 1)[0].take(lose);
    await drained();
  }

  const itemAt = (n) => pick(app.basket.getState().records, n);
  const tabAt = (n) => tabs.at(-1 - (n % Math.min(tabs.length, 2)));

  async function startPaying(tab) {
    tab.basket ??= (await api.redeem(tab.url)).body;
    if (tab.basket.id && !tab.done) tab.paying = (await api.payment(tab.basket.id)).status === 200;
  }

  async function finish(tab, outcome) {
    tab.done = true;
    for (const order of outcome.orders ?? []) {
      truth.charged.push(order.itemId);
      const { slip } = tab.basket.items.find(({ id }) => id === order.itemId);
      truth.played.push(playOf(slip));
      if (truth.withdrawn.has(order.itemId)) truth.chargedAfterRemoval.push(order.itemId);
      truth.orders.push(order.orderNumber);
    }
    const { status } = await api.outcome(tab.basket.id, outcome);
    if (tab.paying) expect(status).toBe(200);
    tab.paying = false;
  }

  const onTab = (act) => (n) => tabs.length > 0 && act(tabAt(n), n);
  const actions = {
    add() {
      const slip = slipOf({ slipNumber: `${(added += 1)}`.padStart(7, '9') });
      void app.basket.getState().add({ slip, firstDrawDate: '2027-01-06' });
    },
    openEditor: (n) => (app.editing ??= itemAt(n)),
    /** Switches between one week and two, so a second edit changes the slip back. */
    edit(n) {
      const [own, item] = [app, app.editing ?? itemAt(n)];
      if (!item || own.saving) return;
      truth.removed.add(item.id);
      const slip = slipOf({ slipNumber: item.slip.slipNumber, weeks: 3 - item.slip.weeks });
      Object.assign(own, { editing: undefined, saving: true });
      const shown = { slip, firstDrawDate: item.firstDrawDate };
      void editBasketItem(own, item, shown).then(() => (own.saving = false));
    },
    remove(n) {
      const item = itemAt(n);
      if (!item || app.saving || app.editing) return;
      truth.removed.add(item.id);
      void removeBasketItem(app, item).then((result) => {
        if (typeof result !== 'function') return;
        truth.withdrawn.add(item.id);
        undo = () => truth.withdrawn.delete(item.id) && result();
      });
    },
    undo() {
      truth.forgot ||= undo !== undefined;
      void undo?.();
    },
    handOver() {
      const { action, items, lines, totalCents } = viewOf(app);
      if (action === 'review') void app.basket.getState().accept(lines.flatMap((l) => l.problems));
      if (action !== 'send') return;
      const free = lines.filter(({ held }) => !held);
      const slips = free.map((line) => sold(line.item.slip, line.costCents, line.firstDrawDate));
      app.run.shownAtTap = { slips, totalCents };
      void app.handover.getState().handOver(items, 'de');
    },
    feedsArrive,
    changePrice: () => setPrice(api.price === 120 ? 12 : 120),
    passDeadline: () => (api.now = Math.max(api.now, DEADLINE + MINUTE)),
    skewClock: (n) => (skew = pick([6, -6, 9 * 60, -3 * 24 * 60, 20 * 24 * 60, 0], n) * MINUTE),
    cancel: (n) =>
      void app.handover.getState().cancel(pick(app.handover.getState().records, n)?.key),
    linkOrForeground() {
      void app.handover.getState().settle();
      void app.handover.getState().refreshOffer();
    },
    timers: () => jest.advanceTimersByTime(5000),
    closeBrowser: onTab((tab) => tab.close()),
    loseReply: (n) => step(n, true),
    toggleNetwork() {
      online = !online;
      if (online) actions.linkOrForeground();
    },
    kill() {
      app.run.dead = true;
      steps = steps.filter(({ survives }) => survives);
      feedSteps = [];
      launch();
    },
    loseRecord() {
      truth.forgot = true;
      [...disk.values.keys()]
        .filter((key) => key.startsWith('handovers/'))
        .forEach((key) => disk.values.delete(key));
      actions.kill();
    },
    wait: (n) => (api.now += (n % 2 ? 11 : 61) * MINUTE * Number(api.now < NOW + 5 * 3_600_000)),
    openWebsite: onTab(async (tab) => (tab.basket ??= (await api.redeem(tab.url)).body)),
    startPaying: onTab(startPaying),
    pay: onTab(async (tab, n) => {
      await startPaying(tab);
      if (tab.paying)
        await finish(tab, completed(n % 3 === 2 ? tab.basket.items.slice(0, 1) : tab.basket.items));
    }),
    refuse: onTab(
      (tab, n) =>
        tab.basket?.id && !tab.done && finish(tab, { status: n % 2 ? 'refused' : 'cancelled' })
    ),
  };

  const stored = (name) => recordsOf(storesOn(disk.connect())[name]);

  let [inBasket, readAtWrite] = [new Set(), -1];

  /** Runs after every move, so it reads the disk only after a write, and avoids the slow `expect`. */
  async function checkAlways() {
    if (readAtWrite !== disk.writes) {
      readAtWrite = disk.writes;
      inBasket = new Set((await stored('basket')).map(({ id }) => id));
    }
    inBasket.forEach((id) => truth.seenInBasket.add(id));
    const faults = {
      paidTwice: truth.played.filter((play, i) => truth.played.indexOf(play) !== i),
      notAsShown: truth.notAsShown,
      chargedAfterRemoval: truth.forgot ? [] : truth.chargedAfterRemoval,
      lost: [...truth.seenInBasket].filter(
        (id) => !inBasket.has(id) && !truth.charged.includes(id) && !truth.removed.has(id)
      ),
      falseToasts: Math.max(0, truth.toasts - truth.toldCompleted.size),
      // The backend's guard is the second line: an app that has its record never needs it.
      resentKnowingly: truth.resent && !truth.forgot,
    };
    deepEqual(faults, {
      paidTwice: [],
      notAsShown: [],
      chargedAfterRemoval: [],
      lost: [],
      falseToasts: 0,
      resentKnowingly: false,
    });
  }

  async function runOut() {
    await drained();
    while (steps.length > 0) await step(0);
  }

  /** The network returns, the website finishes what it began, and unopened handovers expire. */
  async function checkEventually() {
    online = true;
    await runOut();
    for (const tab of tabs.filter(({ paying }) => paying))
      await finish(tab, completed(tab.basket.items));
    api.now += 61 * MINUTE;
    actions.linkOrForeground();
    await runOut();
    await checkAlways();
    expect((await stored('handover')).filter(({ id, outcome }) => id && !outcome)).toEqual([]);
    if (truth.forgot) return;
    // A slip that was edited back after its entry stays, marked as entered.
    const payable = (await stored('basket')).filter(
      ({ id, enteredIds }) => !enteredIds?.includes(id)
    );
    expect(payable.filter(({ id }) => truth.charged.includes(id))).toEqual([]);
    expect((await stored('checks')).map(({ orderNumber }) => orderNumber).sort()).toEqual(
      truth.orders.sort()
    );
  }

  launch();
  return { actions, truth, step, runOut, checkAlways, checkEventually };
}
