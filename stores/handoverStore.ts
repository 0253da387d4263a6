// Drives handovers: sends what the basket's view showed, opens the website, and settles the result.
// Its steps run one at a time.
import { create } from 'zustand';

import type { BasketItem } from '../domain/basket/basket';
import { wouldSend, type BasketRefusal } from '../domain/basket/basketView';
import type { HandoverItem } from '../domain/basket/handover';
import {
  handoverRecordSchema,
  hasUnreadOutcome,
  holdsItem,
  isUnsettled,
  pauseAfter,
  type HandoverRecord,
} from '../domain/basket/settlement';
import type { Language } from '../domain/common/language';
import { logFailure } from '../services/log';
import { taskQueue } from '../utils/taskQueue';
import { basketViewOf, isOfferCurrent } from './basketFacts';
import type { BasketState } from './basketStore';
import type { ChecksState } from './checksStore';
import type { ClockState } from './clockStore';
import type { ContentState } from './contentStore';
import { settleAll, updateRecord, type Waits } from './handoverSettling';
import { listState, type BoundStore, type ListState } from './listState';
import type { StoreDeps } from './storeDeps';

/** An idempotency key is reused only for an immediate retry of the same basket. */
const KEY_REUSE_MS = 60_000;
/** The second tap of a double tap can land after a quick POST, while the browser is opening. */
const DOUBLE_TAP_MS = 1500;

/** The one-time URL of a handover, and the slips that it sells. */
interface Checkout {
  url: string;
  items: readonly HandoverItem[];
}

export type HandoverFailure =
  | { reason: 'noAnswer' | 'busy' | 'rejected' | 'storage' | 'changed' | 'settled' }
  | ({ reason: 'browser' } & Checkout);

export interface HandoverStoreState extends ListState<HandoverRecord> {
  /** By record key. Missing until the backend has been asked. */
  waits: Waits;
  progress?: 'checking' | 'sending' | 'opening' | 'cancelling';
  /** Why the last tap opened nothing. It goes when the basket changes. */
  failure?: HandoverFailure;
  refusal?: BasketRefusal;
  /** Sends the items of the view that the player tapped on, or nothing if that view has changed. */
  handOver: (items: readonly HandoverItem[], language: Language) => Promise<void>;
  /** Opens the one-time URL. A blocked pop-up needs this to run straight from a tap. */
  visit: (checkout: Checkout) => void;
  /** Fetches the time and the offer. Once both are current, they supersede the last refusal. */
  refreshOffer: () => Promise<void>;
  settle: () => Promise<void>;
  cancel: (key: string) => Promise<void>;
  /** Cancels any handover that holds the item. False if the website may still take money for it. */
  withdraw: (item: BasketItem) => Promise<boolean>;
  /** Settles a handover that the backend does not know: the player says whether it was entered. */
  decide: (key: string, entered: boolean) => Promise<void>;
  dismiss: (key: string) => Promise<boolean>;
  /** Stops a handover that is being sent, and runs `task` once no step can write after it. */
  runExclusive: (task: () => Promise<void>) => Promise<void>;
}

interface OtherStores {
  basket: BoundStore<BasketState>;
  checks: BoundStore<ChecksState>;
  content: BoundStore<ContentState>;
  time: BoundStore<ClockState>;
}

export function createHandoverStore(
  deps: StoreDeps,
  { basket, checks, content, time }: OtherStores
): BoundStore<HandoverStoreState> {
  const { backend, browser, clock } = deps;
  const list = deps.data.list({
    name: 'handovers',
    schema: () => handoverRecordSchema,
    migrations: [({ ending, ...record }) => ({ ...record, outcome: ending })],
  });
  const queue = taskQueue();
  let waitingSettle: Promise<void> | undefined;
  let askAgain: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  return create<HandoverStoreState>((set, get) => {
    const fail = (reason: Exclude<HandoverFailure['reason'], 'browser'>): void =>
      set({ failure: { reason } });

    basket.subscribe(({ records }, before) => {
      if (records !== before.records && get().failure) set({ failure: undefined });
    });

    async function askAll(cancel: (record: HandoverRecord) => boolean): Promise<void> {
      const before = get().records.filter(isUnsettled);
      const waits = await settleAll({ ...deps, basket, checks, handovers: get }, cancel);
      const someEnded = before.some(({ key }) => !waits[key]);
      set({ waits, ...(someEnded && { failure: undefined }) });
      const pause = Math.min(...Object.values(waits).map((wait) => pauseAfter(wait) ?? Infinity));
      clearTimeout(askAgain);
      if (pause < Infinity) askAgain = setTimeout(get().settle, pause);
      // The website cancels a payment for which the offer or the open draw has changed.
      if (someEnded) void get().refreshOffer();
    }

    function isStillShown(items: readonly HandoverItem[]): boolean {
      const { records, waits, refusal } = get();
      const sources = { items: basket.getState().records, content: content.getState() };
      return wouldSend(basketViewOf({ ...sources, records, waits, refusal, now: clock() }), items);
    }

    function recordFor(items: readonly HandoverItem[]): HandoverRecord {
      const unanswered = get().records.find(
        (record) =>
          record.id === undefined &&
          clock() - record.startedAt < KEY_REUSE_MS &&
          JSON.stringify(record.items) === JSON.stringify(items)
      );
      return unanswered ?? { key: deps.newId(), startedAt: clock(), items: [...items] };
    }

    /** Gives the one-time URL, but only once the handover's id is stored. */
    async function post(record: HandoverRecord, language: Language): Promise<string | void> {
      const { key, items } = record;
      if (!(await get().change((all) => [record, ...all.filter(isUnsettled)])))
        return fail('storage');
      const returnUrl = browser.returnUrl();
      const result = await backend.createHandover(key, { items, returnUrl, language });
      if (result.kind === 'problems') {
        set({ refusal: { problems: result.problems, superseded: false } });
        void get().refreshOffer();
        return fail('changed');
      }
      if (result.kind === 'failed') {
        // A rejection may concern the key itself, as when the language has changed since.
        if (result.reason === 'rejected') await get().dismiss(key);
        return fail(result.reason);
      }
      const { id, url } = result.handover;
      return (await updateRecord(get(), key, { id })) ? url : fail('storage');
    }

    async function send(
      items: readonly HandoverItem[],
      language: Language,
      seen: readonly HandoverRecord[]
    ): Promise<void> {
      await askAll(() => true);
      // A record that cannot be read may hold slips that are paid.
      if (!get().intact) return fail('storage');
      if (hasUnreadOutcome(get().records, seen)) return fail('settled');
      await basket.getState().load();
      if (stopped || !isStillShown(items)) return fail('changed');
      set({ progress: 'sending' });
      const record = recordFor(items);
      const url = await post(record, language);
      if (!url) return;
      get().visit({ url, items });
      // Nobody else knows a URL that was not opened, so that handover just expires.
      if (get().failure?.reason === 'changed') await get().dismiss(record.key);
    }

    return {
      ...listState(list, set, get),
      waits: {},

      async handOver(items, language) {
        if (get().progress || items.length === 0) return;
        stopped = false;
        set({ progress: 'checking', failure: undefined });
        const seen = get().records;
        await queue(() => send(items, language, seen));
        if (get().progress !== 'opening') set({ progress: undefined });
      },

      visit({ url, items }) {
        if (stopped || !isStillShown(items)) return fail('changed');
        set({ progress: 'opening', failure: undefined });
        let opening = true;
        const opened = (): void => {
          if (opening) set({ progress: undefined });
          opening = false;
          clearTimeout(timer);
        };
        const timer = setTimeout(opened, DOUBLE_TAP_MS);
        browser
          .open(url)
          .then(get().settle, (error) => {
            logFailure('browser.open', error);
            set({ failure: { reason: 'browser', url, items } });
          })
          .finally(opened);
      },

      async refreshOffer() {
        const { refusal } = get();
        const [timeIsCurrent] = await Promise.all([
          time.getState().sync(),
          content.getState().refreshAll(),
        ]);
        const knowsBetter = timeIsCurrent && isOfferCurrent(content.getState());
        if (knowsBetter && refusal && refusal === get().refusal && !refusal.superseded)
          set({ refusal: { ...refusal, superseded: true } });
      },

      // Calls that arrive together share one run.
      settle: () =>
        (waitingSettle ??= queue(async () => {
          waitingSettle = undefined;
          await askAll(() => false);
        })),

      async cancel(key) {
        await updateRecord(get(), key, { cancelAsked: true });
        await queue(() => askAll((record) => record.key === key));
      },

      async withdraw(item) {
        await get().load();
        const isHeld = (): boolean => get().records.some((record) => holdsItem(record, item));
        if (get().progress) return false;
        if (!isHeld()) return true;
        set({ progress: 'cancelling' });
        await queue(() => askAll((record) => holdsItem(record, item)));
        set({ progress: undefined });
        return !isHeld();
      },

      decide: (key, entered) =>
        queue(async () => {
          const record = get().records.find((other) => other.key === key);
          if (!record || get().waits[key]?.phase !== 'unknown') return;
          if (!entered || (await basket.getState().removeEntered(record.items)))
            await get().dismiss(key);
        }),

      dismiss: (key) => get().change((all) => all.filter((record) => record.key !== key)),

      runExclusive(task) {
        stopped = true;
        return queue(task);
      },
    };
  });
}
