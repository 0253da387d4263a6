// The orders that can still change, and how far the feed of draw changes has been followed. The list
// is small and derived from the history, so a start finds what is due without reading that.
import * as z from 'zod';

import { revisionSchema, type DrawChanges } from '../domain/content/drawChanges';
import {
  hasNewsFor,
  isBehind,
  isOutdatedBy,
  needsWatching,
  watchedOrderOf,
  watchedOrderSchema,
  type WatchedOrder,
} from '../domain/orders/orderWatch';
import type { ReceiptCheck } from '../domain/orders/receiptCheck';
import type { LocalData } from '../services/storage/localData';

const cursorSchema = z.object({
  revision: revisionSchema.optional(),
  fetchedAt: z.number().optional(),
});

export interface WatchState {
  watched: WatchedOrder[];
  /** The last answer of the feed of draw changes. */
  cursor: z.infer<typeof cursorSchema>;
}

/** Each edit gives false if it was not stored. The storage layer has then told the player. */
export interface WatchList {
  /** False if the history has yet to be read into the list. */
  load: () => Promise<boolean>;
  /** Adds those that need watching and are not in the list. */
  include: (checks: readonly ReceiptCheck[]) => Promise<boolean>;
  /** For a check that is new to the history, or has a new answer. */
  renew: (checks: readonly ReceiptCheck[]) => Promise<boolean>;
  markFailed: (orderNumber: string, now: number) => Promise<boolean>;
  /** Marks the watched orders that the news concerns, and those among `checks`. */
  markNews: (news: DrawChanges, checks: readonly ReceiptCheck[]) => Promise<boolean>;
  drop: (orderNumber: string) => Promise<boolean>;
  moveCursor: (cursor: WatchState['cursor']) => Promise<void>;
}

export function openWatchList(
  data: LocalData,
  set: (state: Partial<WatchState>) => void,
  get: () => WatchState
): WatchList {
  const list = data.list({
    name: 'checks.watched',
    schema: () => watchedOrderSchema,
    idOf: (order) => order.orderNumber,
  });
  const storedCursor = data.value('checks.cursor', cursorSchema);

  async function edit(change: (orders: Map<string, WatchedOrder>) => unknown): Promise<boolean> {
    try {
      const { records } = await list.update((view) => {
        const orders = new Map(view.records.map((order) => [order.orderNumber, order]));
        change(orders);
        return [...orders.values()].filter(needsWatching);
      });
      set({ watched: records });
      return true;
    } catch {
      return false;
    }
  }

  /** News that the feed gave before this check joined the list would pass it by. */
  function orderOf(check: ReceiptCheck): WatchedOrder {
    const order = watchedOrderOf(check);
    const missed = isBehind(order.revision, get().cursor.revision) && !check.unknownAt;
    return missed ? { ...order, hasNews: true } : order;
  }

  return {
    async load() {
      const [{ records }, cursor] = await Promise.all([list.read(), storedCursor.read()]);
      set({ watched: records, cursor: cursor ?? {} });
      return cursor !== undefined;
    },

    include: (checks) =>
      edit((orders) => {
        for (const check of checks)
          if (!orders.has(check.orderNumber)) orders.set(check.orderNumber, watchedOrderOf(check));
      }),

    renew: (checks) =>
      edit((orders) => checks.forEach((check) => orders.set(check.orderNumber, orderOf(check)))),

    markFailed: (orderNumber, failedAt) =>
      edit((orders) => {
        const order = orders.get(orderNumber);
        if (order) orders.set(orderNumber, { ...order, failedAt });
      }),

    markNews: (news, checks) =>
      edit((orders) => {
        const concerned = [
          ...[...orders.values()].filter(
            ({ openDrawIds, revision }) =>
              openDrawIds.length > 0 && hasNewsFor(openDrawIds, revision, news)
          ),
          ...checks.filter((check) => isOutdatedBy(check, news)).map(watchedOrderOf),
        ];
        for (const order of concerned)
          orders.set(order.orderNumber, { ...order, hasNews: true, failedAt: undefined });
      }),

    drop: (orderNumber) => edit((orders) => orders.delete(orderNumber)),

    async moveCursor(cursor) {
      set({ cursor });
      // Unless it is stored, the next start is given the same news again.
      await storedCursor.write(cursor).catch(() => undefined);
    },
  };
}
