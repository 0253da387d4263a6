// The orders that are running, unseen or due, and how far the feed of draw changes has been followed.
// The list is small and derived from the history, so Home and a refresh need not read that.
import * as z from 'zod';

import { revisionSchema, type DrawChanges } from '../domain/content/drawChanges';
import { summaryOf } from '../domain/orders/orderSummary';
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
import type { FollowUps } from './followUps';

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
  /** For a check that the player has seen. Whether it is due stays as it was. */
  restate: (check: ReceiptCheck) => Promise<boolean>;
  /** For settled checks whose follow-up has come. */
  markDue: (checks: readonly ReceiptCheck[]) => Promise<boolean>;
  markFailed: (orderNumber: string, now: number) => Promise<boolean>;
  /** Marks the watched orders that the news concerns, and those among `checks`. */
  markNews: (news: DrawChanges, checks: readonly ReceiptCheck[]) => Promise<boolean>;
  drop: (orderNumber: string) => Promise<boolean>;
  moveCursor: (cursor: WatchState['cursor']) => Promise<void>;
}

export function openWatchList(
  { data, clock, followUps }: { data: LocalData; clock: () => number; followUps: FollowUps },
  set: (state: Partial<WatchState>) => void,
  get: () => WatchState
): WatchList {
  const list = data.list({
    name: 'checks.watched',
    schema: () => watchedOrderSchema,
    idOf: (order) => order.orderNumber,
  });
  const storedCursor = data.value('checks.cursor', cursorSchema);

  /** A refresh that changes nothing renders nothing. */
  function show(watched: WatchedOrder[]): void {
    const known = get().watched;
    if (known.length !== watched.length || known.some((order, at) => order !== watched[at]))
      set({ watched });
  }

  async function edit(change: (orders: Map<string, WatchedOrder>) => unknown): Promise<boolean> {
    try {
      const before = (await list.read()).records;
      const orders = new Map(before.map((order) => [order.orderNumber, order]));
      change(orders);
      const [all, now] = [[...orders.values()], clock()];
      await followUps.add(
        all
          .filter((order) => !needsWatching(order, now))
          .flatMap(({ orderNumber, dueAt }) => (dueAt === undefined ? [] : { orderNumber, dueAt }))
      );
      show((await list.update(() => all.filter((order) => needsWatching(order, now)))).records);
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
      show(records);
      set({ cursor: cursor ?? {} });
      return cursor !== undefined;
    },

    include: (checks) =>
      edit((orders) => {
        for (const check of checks)
          if (!orders.has(check.orderNumber)) orders.set(check.orderNumber, watchedOrderOf(check));
      }),

    renew: (checks) =>
      edit((orders) => checks.forEach((check) => orders.set(check.orderNumber, orderOf(check)))),

    restate: (check) =>
      edit((orders) => {
        const order = orders.get(check.orderNumber);
        if (order) orders.set(check.orderNumber, { ...order, ...summaryOf(check) });
      }),

    markDue: (checks) =>
      edit((orders) => {
        for (const check of checks.filter(({ orderNumber }) => !orders.has(orderNumber)))
          orders.set(check.orderNumber, { ...watchedOrderOf(check), dueAt: clock() });
      }),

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
