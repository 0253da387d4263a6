// One run of the app's stores, without its screens.
import { randomUUID } from 'node:crypto';

import { memoryReminders } from '../services/reminders/memoryReminders';
import { basketViewOf } from '../stores/basketFacts';
import { createStores } from '../stores/createStores';
import { NOW } from './samples';

export function storesOn(keyValue, outside = {}) {
  return createStores(keyValue, {
    backend: {},
    browser: { returnUrl: () => 'app://handover', open: () => new Promise(() => undefined) },
    reminders: memoryReminders('granted'),
    clock: () => NOW,
    uptime: () => 0,
    newId: randomUUID,
    phoneLanguage: 'en',
    onEntered: () => undefined,
    ...outside,
  });
}

export async function recordsOf(store) {
  await store.getState().load();
  return store.getState().records;
}

/** The basket as its screen would draw it. */
export function viewOf({ basket, clock, content, handover }) {
  const { records, waits, refusal, progress } = handover.getState();
  const sources = { items: basket.getState().records, content: content.getState() };
  return basketViewOf(
    { ...sources, records, waits, refusal, now: clock.getState().now() },
    { orders: [], online: true, busy: progress !== undefined }
  );
}

export function tapHandOver(stores) {
  return stores.handover.getState().handOver(viewOf(stores).items, 'en');
}

/** Lets every promise that needs no timer or socket run to its end. */
export function drained() {
  return new Promise((resolve) => setImmediate(resolve));
}
