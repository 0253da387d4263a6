// One run of the app's stores, without its screens.
import { randomUUID } from 'node:crypto';

import { memoryReminders } from '../services/reminders/memoryReminders';
import { createStores } from '../stores/createStores';
import { NOW } from './samples';

export function storesOn(keyValue, outside = {}) {
  return createStores(keyValue, {
    backend: {},
    browser: { returnUrl: () => 'app://handover', open: () => new Promise(() => undefined) },
    reminders: memoryReminders('granted'),
    clock: () => NOW,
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

/** Lets every promise that needs no timer or socket run to its end. */
export function drained() {
  return new Promise((resolve) => setImmediate(resolve));
}
