// Check history, the look-ups behind the result screen, and the refresh that keeps both current.
import { create } from 'zustand';

import type { EnteredSlip } from '../domain/basket/settlement';
import { drawChangesSchema, type DrawChanges } from '../domain/content/drawChanges';
import {
  concernsSettledOrders,
  isBehind,
  ordersToAsk,
  type RefreshScope,
} from '../domain/orders/orderWatch';
import type { CheckSource } from '../domain/orders/receipt';
import { receiptCheckSchema, withAnswer, type ReceiptCheck } from '../domain/orders/receiptCheck';
import type { CheckResult } from '../services/backendClient';
import { backOff } from '../services/backOff';
import { taskQueue } from '../utils/taskQueue';
import { removeWithUndo, listState, type BoundStore, type ListState, type Undo } from './listState';
import type { StoreDeps } from './storeDeps';
import { openWatchList, type WatchState } from './watchList';

const MAX_BUSY_TRIES = 4;
/** After so many failures in a row, the fault is taken not to lie with the orders. */
const MAX_FAILURES_IN_A_ROW = 10;

export interface LookUp {
  /** `waiting`: the backend is busy, and is asked again after a pause. */
  phase: 'asking' | 'waiting' | 'answered' | 'failed';
  /** The latest answer, whether or not the history holds it. */
  check?: ReceiptCheck;
}

export interface ChecksState extends ListState<ReceiptCheck>, WatchState {
  lookUps: Record<string, LookUp | undefined>;
  /** What the feed of draw changes last said in this run of the app. */
  news?: DrawChanges;
  newsFailed: boolean;
  refreshing: boolean;
  /** Reads `watched`, which needs none of the history once it has been built. */
  loadWatched: () => Promise<void>;
  /** Reads the history only as far as this order. */
  find: (orderNumber: string) => Promise<ReceiptCheck | undefined>;
  /** Asks the backend, and updates the history's entry if there is one. */
  lookUp: (orderNumber: string, source: CheckSource) => Promise<CheckResult['kind']>;
  /** Follows the feed of draw changes, then asks about the orders in `scope`. */
  refresh: (scope?: RefreshScope) => Promise<void>;
  save: (checks: readonly ReceiptCheck[]) => Promise<boolean>;
  addEntered: (entered: readonly EnteredSlip[]) => Promise<boolean>;
  remove: (orderNumber: string) => Promise<Undo | undefined>;
  /** Ends whatever is in flight, runs `wipe` while nothing is being stored, and starts afresh. */
  resetAround: (wipe: () => Promise<void>) => Promise<void>;
}

interface Session {
  asking: Map<string, Promise<CheckResult['kind']>>;
  loading?: Promise<void>;
}

/** The latest answer also shows when it could not be stored. */
export function latestCheck<Saved extends ReceiptCheck | undefined>(
  saved: Saved,
  lookUp: LookUp | undefined
): ReceiptCheck | Saved {
  return lookUp?.check && (!saved || lookUp.check.detail) ? lookUp.check : saved;
}

export function createChecksStore({
  data,
  backend,
  newId,
  clock,
}: StoreDeps): BoundStore<ChecksState> {
  const list = data.list({
    name: 'checks',
    schema: () => receiptCheckSchema,
    idOf: (check) => check.orderNumber,
  });
  const pause = backOff();
  const refreshes = taskQueue();
  const edits = taskQueue();
  const blank = { lookUps: {}, watched: [], cursor: {}, news: undefined, newsFailed: false };

  /** Replaced by `resetAround`. Work that began under another one stores and shows nothing. */
  let session: Session = { asking: new Map() };

  function pendingCheck(orderNumber: string, source: CheckSource): ReceiptCheck {
    const checkedAt = new Date(clock()).toISOString();
    return { id: newId(), orderNumber, source, checkedAt, status: 'pending', detail: null };
  }

  return create<ChecksState>((set, get) => {
    const watchList = openWatchList(data, set, get);
    const savedCheck = (orderNumber: string): ReceiptCheck | undefined =>
      get().records.find((check) => check.orderNumber === orderNumber);
    const note = (orderNumber: string, lookUp: LookUp): void =>
      set(({ lookUps }) => ({
        lookUps: { ...lookUps, [orderNumber]: { ...lookUps[orderNumber], ...lookUp } },
      }));

    /** Runs the steps that keep the history and the watch list in line, with no others between. */
    function inTurn<T>(own: Session, steps: () => Promise<T>): Promise<T | undefined> {
      return edits(async () => (own === session ? steps() : undefined));
    }

    async function ask(
      own: Session,
      orderNumber: string,
      source: CheckSource
    ): Promise<CheckResult> {
      for (let tries = 1; own === session; tries += 1) {
        note(orderNumber, { phase: pause.isPausing() ? 'waiting' : 'asking' });
        await pause.over();
        if (own !== session) break;
        const result = await backend.checkReceipt(orderNumber, source);
        if (result.kind === 'busy') pause.refused(result.retryAfterMs);
        else pause.served();
        if (result.kind !== 'busy' || tries === MAX_BUSY_TRIES) return result;
      }
      return { kind: 'failed' };
    }

    async function keep(
      orderNumber: string,
      source: CheckSource,
      result: CheckResult
    ): Promise<void> {
      const saved = savedCheck(orderNumber);
      if (result.kind !== 'answered') {
        if (saved) await watchList.markFailed(orderNumber, clock());
        return note(orderNumber, { phase: 'failed' });
      }
      const known = latestCheck(saved, get().lookUps[orderNumber]);
      const check = withAnswer(known ?? pendingCheck(orderNumber, source), result.answer, clock());
      const replace = (all: ReceiptCheck[]): ReceiptCheck[] =>
        all.map((each) => (each.orderNumber === orderNumber ? check : each));
      // The history first: after a kill between the two, the order is merely asked about again.
      if (saved && (await get().change(replace, 0))) await watchList.renew([check]);
      note(orderNumber, { phase: 'answered', check });
    }

    async function followNews(own: Session): Promise<void> {
      const { revision } = get().cursor;
      const path = revision === undefined ? '/draw-changes' : `/draw-changes?after=${revision}`;
      const news = await backend.fetchFeed(path, drawChangesSchema);
      await inTurn(own, async () => {
        set({ newsFailed: !news });
        if (!news) return;
        const readsHistory = concernsSettledOrders(news);
        if (readsHistory) await get().load();
        const marked = await watchList.markNews(news, readsHistory ? get().records : []);
        // An order that could not be read or marked must be given this news again.
        if (marked && (!readsHistory || get().intact))
          await watchList.moveCursor({ revision: news.revision, fetchedAt: clock() });
        set({ news });
      });
    }

    async function askWatched(own: Session, scope: RefreshScope): Promise<void> {
      let failures = 0;
      for (const order of ordersToAsk(get().watched, scope, clock())) {
        const { orderNumber } = order;
        const check = await get().find(orderNumber);
        if (own !== session || failures === MAX_FAILURES_IN_A_ROW) return;
        // Its own screen may have asked in the meantime.
        if (!get().watched.includes(order)) continue;
        if (!check) {
          await inTurn(own, async () => {
            if (get().intact && !savedCheck(orderNumber)) await watchList.drop(orderNumber);
          });
          continue;
        }
        const outcome = await get().lookUp(orderNumber, check.source);
        if (outcome === 'busy') return;
        failures = outcome === 'failed' ? failures + 1 : 0;
      }
    }

    /** For a check that has joined the history and may have missed news. */
    function catchUp(): void {
      if (get().watched.some(({ hasNews }) => hasNews)) void get().refresh();
    }

    return {
      ...listState(list, set, get),
      ...blank,
      refreshing: false,

      loadWatched: () =>
        (session.loading ??= inTurn(session, async () => {
          if (await watchList.load()) return;
          await get().load();
          if ((await watchList.include(get().records)) && get().intact)
            await watchList.moveCursor({});
        })),

      async find(orderNumber) {
        while (!savedCheck(orderNumber)) {
          const { length } = get().records;
          await get().load(length * 2 + 1);
          if (!get().more) break;
        }
        return savedCheck(orderNumber);
      },

      lookUp(orderNumber, source) {
        const own = session;
        async function run(): Promise<CheckResult['kind']> {
          const [first] = await Promise.all([
            ask(own, orderNumber, source),
            get().find(orderNumber),
            get().loadWatched(),
          ]);
          // An answer that was overtaken by the feed's news is not shown as current.
          const overtaken =
            first.kind === 'answered' &&
            isBehind(first.answer.detail?.revision, get().cursor.revision);
          const second = overtaken ? await ask(own, orderNumber, source) : undefined;
          const result = second?.kind === 'answered' ? second : first;
          await inTurn(own, () => keep(orderNumber, source, result));
          own.asking.delete(orderNumber);
          return result.kind;
        }
        const running = own.asking.get(orderNumber) ?? run();
        own.asking.set(orderNumber, running);
        return running;
      },

      refresh(scope = 'due') {
        const own = session;
        return refreshes(async () => {
          if (own !== session) return;
          set({ refreshing: true });
          await get().loadWatched();
          // Mends a list that has lost entries, from as much of the history as has been read.
          if (scope !== 'due') await inTurn(own, () => watchList.include(get().records));
          await followNews(own);
          await askWatched(own, scope);
          set({ refreshing: false });
        });
      },

      async save(checks) {
        const own = session;
        await Promise.all([get().loadWatched(), get().load()]);
        const saved = await inTurn(own, async () => {
          const known = new Set(get().records.map(({ orderNumber }) => orderNumber));
          const fresh = checks.filter((c) => !known.has(c.orderNumber) && known.add(c.orderNumber));
          // The watch list first: after a kill between the two, a refresh drops the spare entry.
          return (await watchList.renew(fresh)) && get().change((all) => [...fresh, ...all]);
        });
        catchUp();
        return saved ?? false;
      },

      addEntered: (entered) =>
        get().save(
          entered.map(({ item, order }) => ({
            ...pendingCheck(order.orderNumber, 'manual'),
            entered: { slip: item.slip, firstDrawDate: order.firstDrawDate },
          }))
        ),

      remove(orderNumber) {
        const own = session;
        return inTurn(own, async () => {
          const check = await get().find(orderNumber);
          const undo = await removeWithUndo(get(), (each) => each.orderNumber === orderNumber, 0);
          if (!check || !undo) return undefined;
          await watchList.drop(orderNumber);
          return async () => {
            const restored = await inTurn(
              own,
              async () => (await watchList.renew([check])) && undo()
            );
            catchUp();
            return restored ?? false;
          };
        });
      },

      resetAround(wipe) {
        session = { asking: new Map() };
        return edits(wipe).finally(() => {
          session = { asking: new Map() };
          set({ ...blank, refreshing: false });
        });
      },
    };
  });
}
