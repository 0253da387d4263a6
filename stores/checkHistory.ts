// The saved checks. Each is stored under its order number, and a list of the numbers gives their
// order. A check is saved exactly when its record exists: a number without one is skipped.
import * as z from 'zod';

import { receiptCheckSchema, type ReceiptCheck } from '../domain/orders/receiptCheck';
import type { Found } from '../services/storage/keyedRecords';
import type { LocalData } from '../services/storage/localData';
import type { ListView } from '../services/storage/pagedList';

/** How many checks are in memory at once while all of them are gone through. */
const BATCH = 50;

const entrySchema = z.object({ orderNumber: z.string() });

/** `records` are the newest checks, as far as `load` has been asked for them. */
export interface HistoryState extends ListView<ReceiptCheck> {
  loaded: boolean;
  /** Every saved check that has been read, by order number. */
  saved: Record<string, ReceiptCheck | undefined>;
}

export const NO_HISTORY: HistoryState = {
  records: [],
  more: false,
  intact: true,
  loaded: false,
  saved: {},
};

type Visit = (checks: ReceiptCheck[]) => Promise<boolean>;

/** Calls must not overlap. An edit gives false if it was not stored; the player has then been told. */
export interface CheckHistory {
  load: (count?: number) => Promise<void>;
  find: (orderNumbers: readonly string[]) => Promise<Found<ReceiptCheck>[]>;
  /** Stores the checks, and lists them at `place`. */
  insert: (checks: readonly ReceiptCheck[], place?: number) => Promise<boolean>;
  replace: (check: ReceiptCheck) => Promise<boolean>;
  /** Gives the place that it had. */
  remove: (orderNumber: string) => Promise<number | undefined>;
  /** Visits every check. False if one could not be read, or a visit gave false. */
  visitAll: (visit: Visit) => Promise<boolean>;
  /**
   * Takes over the one list in which release 1.0.0 kept its checks. Each is visited before it moves.
   * Those that a full disk keeps there are still listed, found and removed.
   */
  upgrade: (visit: Visit) => Promise<void>;
  isUpgraded: () => boolean;
}

export function openCheckHistory(
  data: LocalData,
  set: (state: Partial<HistoryState>) => void,
  get: () => HistoryState
): CheckHistory {
  const idOf = (entry: { orderNumber?: string }): unknown => entry.orderNumber;
  const stored = data.keyed({ name: 'checks', schema: () => receiptCheckSchema });
  const order = data.list({ name: 'checks.order', schema: () => entrySchema, idOf });
  const released = data.list({ name: 'checks', schema: () => receiptCheckSchema, idOf });
  let isUpgraded = false;

  const succeeds = (work: Promise<unknown>): Promise<boolean> =>
    work.then(
      () => true,
      () => false
    );
  const numbersOf = (entries: readonly { orderNumber: string }[]): string[] => [
    ...new Set(entries.map(({ orderNumber }) => orderNumber)),
  ];
  const checksIn = (found: Found<ReceiptCheck>[]): ReceiptCheck[] =>
    found.flatMap(({ record }) => record ?? []);

  function remember(checks: readonly ReceiptCheck[]): void {
    if (checks.length === 0) return;
    const fresh = Object.fromEntries(checks.map((check) => [check.orderNumber, check]));
    const { saved, records } = get();
    set({
      saved: { ...saved, ...fresh },
      records: records.map((check) => fresh[check.orderNumber] ?? check),
    });
  }

  async function unmoved(): Promise<ReceiptCheck[]> {
    return isUpgraded ? [] : (await released.read()).records;
  }

  async function find(orderNumbers: readonly string[]): Promise<Found<ReceiptCheck>[]> {
    const unread = orderNumbers.filter((orderNumber) => !get().saved[orderNumber]);
    const found = await stored.read(unread);
    const absent = new Set(unread.filter((_, at) => found[at].intact && !found[at].record));
    remember([...checksIn(found), ...(await unmoved()).filter((c) => absent.has(c.orderNumber))]);
    const unreadable = new Set(unread.filter((_, at) => !found[at].intact));
    return orderNumbers.map((id) => ({ record: get().saved[id], intact: !unreadable.has(id) }));
  }

  async function load(wanted: number = Infinity): Promise<void> {
    const count = Math.max(wanted, get().records.length);
    for (let depth = count; ; depth *= 2) {
      const list = await order.read(depth);
      const numbers = numbersOf([...list.records, ...(list.more ? [] : await unmoved())]);
      const found = await find(numbers.slice(0, depth));
      const [records, more] = [checksIn(found), list.more || numbers.length > depth];
      if (more && records.length < count) continue;
      const intact = isUpgraded && list.intact && found.every((each) => each.intact);
      return set({ records, more, intact, loaded: true });
    }
  }

  async function insert(checks: readonly ReceiptCheck[], place: number = 0): Promise<boolean> {
    if (checks.length === 0) return true;
    const numbers = new Set(numbersOf(checks));
    const entries = [...numbers].map((orderNumber) => ({ orderNumber }));
    const written: ReceiptCheck[] = [];
    try {
      await order.update(({ records }) => {
        const others = records.filter(({ orderNumber }) => !numbers.has(orderNumber));
        return [...others.slice(0, place), ...entries, ...others.slice(place)];
      }, place + 1);
      for (const check of checks) {
        await stored.write(check.orderNumber, check);
        written.push(check);
      }
      return true;
    } catch {
      return false;
    } finally {
      // Of thousands, only the first stay in memory.
      if (place < Infinity) remember(written.slice(0, BATCH));
      if (get().loaded) await load(get().records.length + Math.min(written.length, BATCH));
    }
  }

  return {
    load,
    find,
    insert,
    isUpgraded: () => isUpgraded,

    async replace(check) {
      const isStored = await succeeds(stored.write(check.orderNumber, check));
      if (isStored) remember([check]);
      return isStored;
    },

    async remove(orderNumber) {
      const isOther = (entry: { orderNumber: string }): boolean =>
        entry.orderNumber !== orderNumber;
      const isGone =
        (await succeeds(stored.write(orderNumber, undefined))) &&
        ((await unmoved()).every(isOther) ||
          (await succeeds(released.update((view) => view.records.filter(isOther)))));
      if (!isGone) return undefined;
      const { saved, records } = get();
      set({ saved: { ...saved, [orderNumber]: undefined }, records: records.filter(isOther) });
      let list = await order.read(1);
      while (list.more && list.records.every(isOther))
        list = await order.read(list.records.length + 1);
      await succeeds(order.update((view) => view.records.filter(isOther), 0));
      return Math.max(0, numbersOf(list.records).indexOf(orderNumber));
    },

    async visitAll(visit) {
      const list = await order.read();
      const numbers = numbersOf(list.records);
      let isWhole = isUpgraded && list.intact;
      for (let from = 0; from < numbers.length; from += BATCH) {
        const found = await stored.read(numbers.slice(from, from + BATCH));
        if (!(await visit(checksIn(found))) || found.some(({ intact }) => !intact)) isWhole = false;
      }
      return isWhole;
    },

    async upgrade(visit) {
      for (;;) {
        const { records, intact } = await released.read(BATCH);
        isUpgraded = intact && records.length === 0;
        if (records.length === 0) return;
        // What is stored already has a newer answer, or was moved just before a kill.
        const found = await stored.read(records.map(({ orderNumber }) => orderNumber));
        const batch = records.map((check, at) => found[at].record ?? check);
        const isMoved =
          found.every((each) => each.intact) &&
          (await visit(batch)) &&
          (await insert(batch, Infinity)) &&
          (await succeeds(released.update((view) => view.records.slice(records.length), 0)));
        if (!isMoved) return;
      }
    },
  };
}
