// Check history, and the look-ups behind the result screen.
import { create } from 'zustand';

import type { EnteredSlip } from '../domain/basket/settlement';
import { isBehind, ordersToAsk, type RefreshScope } from '../domain/orders/orderWatch';
import type { CheckSource } from '../domain/orders/receipt';
import { withAnswer, withSeen, type ReceiptCheck } from '../domain/orders/receiptCheck';
import type { CheckResult } from '../services/backendClient';
import { backOff } from '../services/backOff';
import { taskQueue } from '../utils/taskQueue';
import { NO_HISTORY, openCheckHistory } from './checkHistory';
import { refreshChecks, type RefreshState } from './checkRefresh';
import { openFollowUps } from './followUps';
import type { BoundStore, Undo } from './listState';
import type { StoreDeps } from './storeDeps';
import { openWatchList } from './watchList';

const MAX_BUSY_TRIES = 4;

export interface LookUp {
  /** `waiting`: the backend is busy, and is asked again after a pause. */
  phase: 'asking' | 'waiting' | 'answered' | 'failed';
  /** The latest answer, whether or not the history holds it. */
  check?: ReceiptCheck;
}

export interface ChecksState extends RefreshState {
  lookUps: Record<string, LookUp | undefined>;
  refreshing: boolean;
  /** Reads the newest `count` checks into `records`. */
  load: (count?: number) => Promise<void>;
  /** Reads `watched` as it is stored, which is all that Home needs. */
  loadSummaries: () => Promise<void>;
  /** The same, and builds it from the history if it has never been built. */
  loadWatched: () => Promise<void>;
  /** Reads this one saved check. */
  find: (orderNumber: string) => Promise<ReceiptCheck | undefined>;
  /** Follows the feed of draw changes, then asks about the orders in `scope`. */
  refresh: (scope?: RefreshScope) => Promise<void>;
  save: (checks: readonly ReceiptCheck[]) => Promise<boolean>;
  /** The player has been shown these of the order's unseen results. */
  markSeen: (orderNumber: string, shown: readonly string[]) => Promise<void>;
  /** The same for every order that has ended without a win. */
  markLossesSeen: () => Promise<void>;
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
  const followUps = openFollowUps(data);
  const pause = backOff();
  const refreshes = taskQueue();
  const edits = taskQueue();
  const blank = {
    ...NO_HISTORY,
    lookUps: {},
    watched: [],
    cursor: {},
    news: undefined,
    newsFailed: false,
  };

  /** Replaced by `resetAround`. Work that began under another one stores and shows nothing. */
  let session: Session = { asking: new Map() };

  function pendingCheck(orderNumber: string, source: CheckSource): ReceiptCheck {
    const checkedAt = new Date(clock()).toISOString();
    return { id: newId(), orderNumber, source, checkedAt, status: 'pending', detail: null };
  }

  return create<ChecksState>((set, get) => {
    const watchList = openWatchList({ data, clock, followUps }, set, get);
    const history = openCheckHistory(data, set, get);
    const note = (orderNumber: string, lookUp: LookUp): void =>
      set(({ lookUps }) => ({
        lookUps: { ...lookUps, [orderNumber]: { ...lookUps[orderNumber], ...lookUp } },
      }));

    /** Runs the steps that keep the history and the watch list in line, with no others between. */
    function inTurn<T>(own: Session, steps: () => Promise<T>): Promise<T | undefined> {
      return edits(async () => (own === session ? steps() : undefined));
    }

    /** A kill can leave a note on the watch list whose check is gone. That note ends here. */
    async function findSaved(orderNumber: string): Promise<ReceiptCheck | undefined> {
      const [{ record, intact }] = await history.find([orderNumber]);
      const isWatched = get().watched.some((order) => order.orderNumber === orderNumber);
      if (isWatched && !record && intact && history.isUpgraded()) await watchList.drop(orderNumber);
      return record;
    }

    async function add(checks: readonly ReceiptCheck[], place?: number): Promise<boolean> {
      const distinct = [...new Map(checks.map((check) => [check.orderNumber, check])).values()];
      const found = await history.find(distinct.map(({ orderNumber }) => orderNumber));
      if (found.some(({ intact }) => !intact)) return false;
      const fresh = distinct.filter((_, at) => !found[at].record);
      // The watch list first: an order that it lacked would never be asked about.
      if ((await watchList.renew(fresh)) && (await history.insert(fresh, place))) return true;
      for (const { orderNumber } of fresh) await findSaved(orderNumber);
      return false;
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
      const saved = await findSaved(orderNumber);
      if (result.kind !== 'answered') {
        if (saved) await watchList.markFailed(orderNumber, clock());
        return note(orderNumber, { phase: 'failed' });
      }
      const known = latestCheck(saved, get().lookUps[orderNumber]);
      const check = withAnswer(known ?? pendingCheck(orderNumber, source), result.answer, clock());
      // The history first: after a kill between the two, the order is merely asked about again.
      if (saved && (await history.replace(check))) await watchList.renew([check]);
      note(orderNumber, { phase: 'answered', check });
    }

    /** For a check that has joined the history and may have missed news or a draw. */
    function catchUp(): void {
      if (ordersToAsk(get().watched, 'due', clock()).length > 0) void get().refresh();
    }

    return {
      ...blank,
      refreshing: false,

      loadSummaries: async () => void (await inTurn(session, watchList.load)),

      loadWatched: () =>
        (session.loading ??= inTurn(session, async () => {
          const isBuilt = await watchList.load();
          await history.upgrade(watchList.include);
          if (!isBuilt && (await history.visitAll(watchList.include)))
            await watchList.moveCursor({});
        })),

      load: (count) =>
        inTurn(session, async () => {
          if (!history.isUpgraded()) await history.upgrade(watchList.include);
          await history.load(count);
        }),

      async find(orderNumber) {
        const own = session;
        await get().loadWatched();
        return inTurn(own, () => findSaved(orderNumber));
      },

      lookUp(orderNumber, source) {
        const own = session;
        async function run(): Promise<CheckResult['kind']> {
          const [first] = await Promise.all([
            ask(own, orderNumber, source),
            get().find(orderNumber),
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
          await refreshChecks(scope, {
            backend,
            clock,
            watchList,
            history,
            followUps,
            findSaved,
            get,
            set,
            inTurn: (steps) => inTurn(own, steps),
            isEnded: () => own !== session,
          });
          set({ refreshing: false });
        });
      },

      async save(checks) {
        const own = session;
        await get().loadWatched();
        const saved = await inTurn(own, () => add(checks));
        catchUp();
        return saved ?? false;
      },

      markSeen: (orderNumber, shown) =>
        inTurn(session, async () => {
          const saved = await findSaved(orderNumber);
          const check = saved && withSeen(saved, shown);
          if (check && (await history.replace(check))) await watchList.restate(check);
          const lookUp = get().lookUps[orderNumber];
          if (lookUp?.check?.unseen)
            note(orderNumber, {
              ...lookUp,
              check: withSeen(lookUp.check, shown),
            });
        }),

      async markLossesSeen() {
        for (const { orderNumber, status, hasUnseenResult } of get().watched)
          if (status === 'noWin' && hasUnseenResult) await get().markSeen(orderNumber, [status]);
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
          const check = await findSaved(orderNumber);
          const place = check && (await history.remove(orderNumber));
          if (!check || place === undefined) return undefined;
          await watchList.drop(orderNumber);
          return async () => {
            const restored = await inTurn(own, () => add([check], place));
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
