// One refresh of the saved checks: follows the feed's news, then asks about the orders that are due.
import { drawChangesSchema, type DrawChanges } from '../domain/content/drawChanges';
import {
  concernsSettledOrders,
  nextCheckAt,
  ordersToAsk,
  type RefreshScope,
} from '../domain/orders/orderWatch';
import type { CheckSource } from '../domain/orders/receipt';
import type { ReceiptCheck } from '../domain/orders/receiptCheck';
import type { CheckResult } from '../services/backendClient';
import type { CheckHistory, HistoryState } from './checkHistory';
import type { FollowUps } from './followUps';
import type { StoreDeps } from './storeDeps';
import type { WatchList, WatchState } from './watchList';

/** After so many failures in a row, the fault is taken not to lie with the orders. */
const MAX_FAILURES_IN_A_ROW = 10;

export interface RefreshState extends HistoryState, WatchState {
  /** What the feed of draw changes last said in this run of the app. */
  news?: DrawChanges;
  newsFailed: boolean;
  /** Asks the backend, and updates the history's entry if there is one. */
  lookUp: (orderNumber: string, source: CheckSource) => Promise<CheckResult['kind']>;
}

interface RefreshDeps extends Pick<StoreDeps, 'backend' | 'clock'> {
  watchList: WatchList;
  history: CheckHistory;
  followUps: FollowUps;
  findSaved: (orderNumber: string) => Promise<ReceiptCheck | undefined>;
  get: () => RefreshState;
  set: (state: Partial<RefreshState>) => void;
  /** Runs steps with no other edit between, or not at all once `isEnded`. */
  inTurn: <T>(steps: () => Promise<T>) => Promise<T | undefined>;
  /** The local data has been deleted since the refresh began. */
  isEnded: () => boolean;
}

export async function refreshChecks(scope: RefreshScope, deps: RefreshDeps): Promise<void> {
  const { backend, clock, watchList, history, followUps, findSaved } = deps;
  const { get, set, inTurn, isEnded } = deps;

  function wakeFollowUps(until: number): Promise<void> {
    const isDue = (check: ReceiptCheck): boolean => {
      const dueAt = nextCheckAt(check);
      return dueAt !== undefined && dueAt <= until;
    };
    const wake = async (orderNumbers: string[]): Promise<boolean> => {
      const found = await history.find(orderNumbers);
      const due = found.flatMap(({ record }) => record ?? []).filter(isDue);
      return (await watchList.markDue(due)) && found.every(({ intact }) => intact);
    };
    // Whatever could not be stored is due again at the next refresh.
    return followUps.takeDue(until, wake).catch(() => undefined);
  }

  async function followNews(): Promise<void> {
    const { revision } = get().cursor;
    const path = revision === undefined ? '/draw-changes' : `/draw-changes?after=${revision}`;
    const news = await backend.fetchFeed(path, drawChangesSchema);
    await inTurn(async () => {
      set({ newsFailed: !news });
      if (!news) return;
      const marked =
        (await watchList.markNews(news, [])) &&
        (!concernsSettledOrders(news) ||
          (await history.visitAll((checks) => watchList.markNews(news, checks))));
      // An order that could not be read or marked must be given this news again.
      if (marked) await watchList.moveCursor({ revision: news.revision, fetchedAt: clock() });
      set({ news });
    });
  }

  async function askWatched(): Promise<void> {
    let failures = 0;
    for (const order of ordersToAsk(get().watched, scope, clock())) {
      const { orderNumber } = order;
      const check = await inTurn(() => findSaved(orderNumber));
      if (isEnded() || failures === MAX_FAILURES_IN_A_ROW) return;
      // Its own screen may have asked in the meantime.
      if (!get().watched.includes(order)) continue;
      if (!check) continue;
      const outcome = await get().lookUp(orderNumber, check.source);
      if (outcome === 'busy') return;
      failures = outcome === 'failed' ? failures + 1 : 0;
    }
  }

  // Mends a list that has lost entries, from as much of the history as has been read.
  if (scope !== 'due') await inTurn(() => watchList.include(get().records));
  await followNews();
  await inTurn(() => wakeFollowUps(scope === 'watched' ? Infinity : clock()));
  await askWatched();
}
