// A player, their app, the network and the website, with every disk and network step under the
// test's control. The stores, the driver and the backend are the real ones.
import { backendClient } from '../../services/backendClient';
import { adapterTo, completed } from '../../testing/backend';
import { fakeDisk } from '../../testing/disk';
import { NOW, slipOf } from '../../testing/samples';
import { drained, recordsOf, storesOn } from '../../testing/stores';

const pick = (list, n) => list[n % list.length];

export function handoverWorld(api) {
  api.now = NOW;
  const disk = fakeDisk();
  const tabs = [];
  /** What the world knows to be true, whatever the app believes. */
  const truth = {
    charged: [],
    orders: [],
    seenInBasket: new Set(),
    removed: new Set(),
    toldCompleted: new Set(),
    toasts: 0,
    forgot: false,
    resent: false,
  };
  let steps = [];
  let [online, undo, app, edits] = [true, undefined, undefined, 0];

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
      set: (...args) => gate(run, () => link.set(...args)),
      remove: (keys) => gate(run, () => link.remove(keys)),
    };
    const cross = (work) => async (lose) =>
      lose || !online ? Promise.reject(new Error('lost')) : work();
    const adapter = async (request) => {
      const reply = await gate(
        run,
        cross(() => adapterTo(api)(request)),
        true
      );
      return gate(
        run,
        cross(async () => {
          if (reply.data.status === 'completed') truth.toldCompleted.add(request.url.split('/')[2]);
          if (reply.data.problems?.some(({ problem }) => problem === 'alreadySent'))
            truth.resent = true;
          return reply;
        })
      );
    };
    const browser = {
      returnUrl: () => 'app://handover',
      open: (url) => new Promise((close) => tabs.push({ url, close })),
    };
    app = {
      run,
      ...storesOn(keyValue, {
        backend: backendClient('', adapter),
        browser,
        clock: () => api.now,
        onEntered: () => (truth.toasts += 1),
      }),
    };
    undo = undefined;
    void app.basket.getState().load();
    void app.handover.getState().settle();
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
      truth.orders.push(order.orderNumber);
    }
    const { status } = await api.outcome(tab.basket.id, outcome);
    if (tab.paying) expect(status).toBe(200);
    tab.paying = false;
  }

  const onTab = (act) => (n) => tabs.length > 0 && act(tabAt(n), n);
  const actions = {
    add: () => void app.basket.getState().add({ slip: slipOf() }),
    edit(n) {
      const item = itemAt(n);
      if (item) truth.removed.add(item.id);
      if (item)
        void app.basket
          .getState()
          .replace(item, { slip: slipOf({ slipNumber: `${(edits += 1)}`.padStart(7, '9') }) });
    },
    remove(n) {
      const item = itemAt(n);
      if (item) truth.removed.add(item.id);
      if (item)
        void app.basket
          .getState()
          .remove(item.id)
          .then((given) => (undo = given));
    },
    undo() {
      truth.forgot ||= undo !== undefined;
      void undo?.();
    },
    handOver: () => void app.handover.getState().handOver('de'),
    cancel: (n) =>
      void app.handover.getState().cancel(pick(app.handover.getState().records, n)?.key),
    linkOrForeground: () => void app.handover.getState().settle(),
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
      launch();
    },
    loseRecord() {
      truth.forgot = true;
      [...disk.values.keys()]
        .filter((key) => key.startsWith('handovers/'))
        .forEach((key) => disk.values.delete(key));
      actions.kill();
    },
    wait: (n) => (api.now += (n % 2 ? 11 : 61) * 60_000 * Number(api.now < NOW + 5 * 3_600_000)),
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

  async function checkAlways() {
    const inBasket = new Set((await stored('basket')).map(({ id }) => id));
    inBasket.forEach((id) => truth.seenInBasket.add(id));
    expect({
      paidTwice: truth.charged.filter((id, i) => truth.charged.indexOf(id) !== i),
      lost: [...truth.seenInBasket].filter(
        (id) => !inBasket.has(id) && !truth.charged.includes(id) && !truth.removed.has(id)
      ),
      falseToasts: Math.max(0, truth.toasts - truth.toldCompleted.size),
      // The backend's guard is the second line: an app that has its record never needs it.
      resentKnowingly: truth.resent && !truth.forgot,
    }).toEqual({ paidTwice: [], lost: [], falseToasts: 0, resentKnowingly: false });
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
    api.now += 61 * 60_000;
    actions.linkOrForeground();
    await runOut();
    await checkAlways();
    expect((await stored('handover')).filter(({ id, ending }) => id && !ending)).toEqual([]);
    if (truth.forgot) return;
    expect((await stored('basket')).filter(({ id }) => truth.charged.includes(id))).toEqual([]);
    expect((await stored('checks')).map(({ orderNumber }) => orderNumber).sort()).toEqual(
      truth.orders.sort()
    );
  }

  launch();
  return { actions, truth, step, runOut, checkAlways, checkEventually };
}
