// The whole app, rendered on a pretend phone against the real backend.
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Linking, Platform } from 'react-native';

import { LotteryApp } from '../App';
import { backendClient } from '../services/backendClient';
import * as uptimeService from '../services/uptime';
import { deviceStores } from '../stores/deviceStores';
import { useLatestToast } from '../stores/toastStore';
import { adapterTo, completed, testBackend } from './backend';
import { fakeDisk } from './disk';
import { phone } from './phoneState';
import { many, NOW, slipOf } from './samples';
import { recordsOf, storesOn } from './stores';

/** The date and intervals are fake: they move only when a test moves them. */
const REAL_TIMERS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setTimeout',
  'clearTimeout',
];

let run;
let inFlight = 0;

/** A phone refuses text outside `Text`, which the test renderer and the browser both let pass. */
const looseText = (node) =>
  node.type === 'Text'
    ? []
    : node.children.flatMap((child) => (typeof child === 'string' ? child : looseText(child)));

export const app = {
  /** Waits until no request is under way and nothing more follows from the last. */
  rest: (action) =>
    act(async () => {
      await action?.();
      for (let quiet = 0; quiet < 3; quiet = inFlight > 0 ? 0 : quiet + 1)
        await new Promise((resolve) => setTimeout(resolve, 1));
    }),

  /** Lets a request wait for `promise` without keeping `rest` from ending. */
  outsideRest(promise) {
    inFlight -= 1;
    return promise.finally(() => (inFlight += 1));
  },

  async launch({ link = null, writesLeft = Infinity } = {}) {
    await app.kill();
    const own = (run = app.disk.connect(writesLeft));
    const adapter = async (request) => {
      if (own.killed) return new Promise(() => undefined);
      if (!phone.online) throw new Error('Network Error');
      app.requests.push(`${request.method} ${request.url}`);
      inFlight += 1;
      const send = () => adapterTo(app.api)(request);
      return (async () => (app.intercept ? app.intercept(request, send) : send()))().finally(
        () => (inFlight -= 1)
      );
    };
    phone.initialUrl = link;
    phone.stores = deviceStores(own, backendClient('', adapter));
    render(<LotteryApp />);
    await app.rest();
    await app.rest();
    return own;
  },

  async kill() {
    if (!run) return;
    run.killed = true;
    run = undefined;
    // Ends the browser session, which the library would otherwise carry into the next run.
    await app.rest(() => app.browserCloses());
    await cleanupAsync();
    useLatestToast.setState({ toast: undefined });
  },

  /** Starts past the age gate, with so many slips in the basket. */
  async start(slips = 0) {
    const { preferences, basket } = storesOn(app.disk.connect());
    await preferences.getState().choose({ ageConfirmed: true });
    for (const slip of Array.isArray(slips) ? slips : many(slips, () => slipOf())) {
      await basket
        .getState()
        .add({ slip, firstDrawDate: slip.annual ? '2027-01-09' : '2027-01-06' });
    }
    await app.launch();
    if (slips) await app.tap('tab-basket');
  },

  /** The app is idle only when a test says so. */
  async idle() {
    for (const work of phone.idleWork) {
      phone.idleWork.delete(work);
      await app.rest(work);
    }
  },

  /** Each target is a test id, or else the text on the control. */
  async tap(...targets) {
    for (const target of targets) {
      await app.rest(
        () =>
          void fireEvent.press(screen.queryAllByTestId(target)[0] ?? screen.getAllByText(target)[0])
      );
      await app.rest();
      expect(looseText(screen.root)).toEqual([]);
    }
  },

  type: (testId, text) => app.rest(() => fireEvent.changeText(screen.getByTestId(testId), text)),
  stored: (name) => recordsOf(storesOn(app.disk.connect())[name]),
  foreground: () => app.rest(() => phone.emit('appState', 'active')),
  link: (url) => app.rest(() => phone.emit('url', { url })),

  setOnline(online) {
    phone.online = online;
    return app.rest(() => phone.emit('network', { isConnected: online }));
  },

  setClock(time) {
    app.uptime += Date.parse(time) - Date.now();
    app.api.now = Date.parse(time);
    jest.setSystemTime(app.api.now);
  },

  browserCloses() {
    phone.closeSheet?.({ type: 'cancel' });
    if (Platform.OS === 'android') phone.emit('appState', 'active');
  },

  closeBrowser: () => app.rest(app.browserCloses),

  /** The website's redirect, as each platform delivers it. */
  redirect: (result) =>
    app.rest(() => {
      const url = `app://handover?result=${result}`;
      if (phone.closeSheet) return phone.closeSheet({ type: 'success', url });
      phone.emit('url', { url });
      phone.emit('appState', 'active');
    }),

  /** Taps the button, and gives the basket as the website redeemed it. */
  async handOver(target = 'hand-over') {
    const before = phone.pages.length;
    await app.tap(target);
    expect(phone.pages).toHaveLength(before + 1);
    return (await app.api.redeem(phone.pages.at(-1))).body;
  },

  async pay({ id, items }, more) {
    expect((await app.api.payment(id)).status).toBe(200);
    const outcome = completed(items, more);
    await app.api.outcome(id, outcome);
    return outcome;
  },
};

export function setUpPhoneApp() {
  let stopWatching;
  let timers;
  beforeEach(async () => {
    jest.useFakeTimers({ now: NOW, doNotFake: REAL_TIMERS });
    phone.reset();
    globalThis.requestIdleCallback = (work) => (phone.idleWork.add(work), work);
    globalThis.cancelIdleCallback = (work) => phone.idleWork.delete(work);
    timers = jest.spyOn(globalThis, 'setTimeout');
    // Lists and toasts have real timers, which also fire while a test talks to the backend.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    jest
      .spyOn(AppState, 'addEventListener')
      .mockImplementation((_, listener) => phone.listen('appState', listener));
    jest
      .spyOn(Linking, 'addEventListener')
      .mockImplementation((_, listener) => phone.listen('url', listener));
    jest.spyOn(Linking, 'openURL').mockImplementation(async (url) => phone.openedLinks.push(url));
    jest.spyOn(uptimeService, 'uptime').mockImplementation(() => app.uptime);
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
    jest.spyOn(AccessibilityInfo, 'addEventListener').mockReturnValue({ remove: () => undefined });
    AccessibilityInfo.announceForAccessibilityWithOptions = (text) => app.spoken.push(text);
    Object.assign(app, {
      api: await testBackend(),
      disk: fakeDisk(),
      uptime: 0,
      requests: [],
      toasts: [],
      spoken: [],
      intercept: undefined,
    });
    stopWatching = useLatestToast.subscribe(
      ({ toast }) => toast?.tone === 'good' && app.toasts.push(toast.text)
    );
  });
  afterEach(async () => {
    await app.kill();
    stopWatching();
    await app.api.close();
    // A killed app's timers die with it.
    timers.mock.results.forEach(({ value }) => clearTimeout(value));
    timers.mockRestore();
    jest.useRealTimers();
  });
}
