// The driver around the settlement machine. Its steps run one at a time, and each write is safe to
// repeat, so a kill between any two of them is mended by settling again.
import { create } from 'zustand';

import { withoutEntered, type BasketItem } from '../domain/basket';
import type { HandoverItem, ItemProblem, Language } from '../domain/handover';
import {
  handoverRecordSchema,
  hasUnreadEnding,
  idsInFlight,
  isUnsettled,
  nextRound,
  nextStep,
  pauseAfter,
  type EnteredSlip,
  type HandoverEnding,
  type HandoverRecord,
  type Wait,
} from '../domain/settlement';
import { serial } from '../utils/serial';
import type { BasketState, ShownSlip } from './basketStore';
import type { ChecksState } from './checksStore';
import type { Platform } from './platform';
import { shelfState, type Bound, type ShelfState } from './shelfState';

/** A key serves only an immediate retry of the same basket. */
const KEY_REUSE_MS = 60_000;
/** The second tap of a double tap can land after a quick POST, while the browser is opening. */
const DOUBLE_TAP_MS = 1500;

export type HandoverFailure =
  { reason: 'noAnswer' | 'busy' | 'rejected' | 'storage' } | { reason: 'browser'; url: string };

export interface HandoverDriverState extends ShelfState<HandoverRecord> {
  /** By record key. Missing until the backend has been asked. */
  waits: Record<string, Wait | undefined>;
  progress?: 'checking' | 'sending' | 'opening';
  failure?: HandoverFailure;
  /** Why the backend turned the last basket down. */
  problems: ItemProblem[];
  /** When it did. An offer cached before then is known to be behind. */
  refusedAt: number;
  handOver: (language: Language) => Promise<void>;
  /** Opens the one-time URL. A blocked pop-up needs this to run straight from a tap. */
  visit: (url: string) => void;
  /** Takes over a new price or first draw. */
  accept: (problems: readonly ItemProblem[]) => Promise<void>;
  /** Stores an edit of a basket slip, which answers what the backend had against it. */
  edit: (item: BasketItem, shown: ShownSlip) => Promise<boolean>;
  settle: () => Promise<void>;
  cancel: (key: string) => Promise<void>;
  /** Ends the wait for a handover that the backend does not know, on the player's word. */
  decide: (key: string, entered: boolean) => Promise<void>;
  dismiss: (key: string) => Promise<boolean>;
  /** Runs `task` between steps, so that no step in flight writes after it. */
  between: (task: () => Promise<void>) => Promise<void>;
}

interface Neighbours {
  basket: Bound<BasketState>;
  checks: Bound<ChecksState>;
}

export function createHandoverStore(
  platform: Platform,
  { basket, checks }: Neighbours
): Bound<HandoverDriverState> {
  const { backend, browser, clock } = platform;
  const shelf = platform.data.shelf({ name: 'handovers', schema: () => handoverRecordSchema });
  const queue = serial();
  let waitingSettle: Promise<void> | undefined;
  let askAgain: ReturnType<typeof setTimeout> | undefined;

  return create<HandoverDriverState>((set, get) => {
    const store = (record: HandoverRecord): Promise<boolean> =>
      get().change((all) => all.map((other) => (other.key === record.key ? record : other)));

    /** False too while part of the basket cannot be read, since the slips may be in that part. */
    async function removeFromBasket(items: readonly HandoverItem[]): Promise<boolean> {
      const ids = new Set(items.map(({ id }) => id));
      return (
        (await basket.getState().change((all) => withoutEntered(all, ids))) &&
        basket.getState().intact
      );
    }

    async function end(
      record: HandoverRecord,
      ending: HandoverEnding,
      entered: EnteredSlip[]
    ): Promise<boolean> {
      if (entered.length > 0) {
        const removed = await removeFromBasket(entered.map(({ item }) => item));
        if (!(await checks.getState().addEntered(entered)) || !removed) return false;
      }
      if (!(await store({ ...record, items: [], ending }))) return false;
      if (ending.status === 'completed') platform.onEntered(entered.length);
      return true;
    }

    async function askAll(cancel: (key: string) => boolean): Promise<void> {
      await get().load();

      const waits: Record<string, Wait> = {};
      for (const record of get().records.filter(isUnsettled)) {
        const before = get().waits[record.key];
        const answer = await backend.askHandover(record.id, { cancel: cancel(record.key) });
        const step = nextStep(record, before, answer, clock());
        if (step.kind === 'wait') waits[record.key] = step.wait;
        else if (await end(record, step.ending, step.entered)) set({ failure: undefined });
        else waits[record.key] = { phase: 'unsaved', asks: (before?.asks ?? 0) + 1 };
      }
      set({ waits });
      const pause = Math.min(...Object.values(waits).map((wait) => pauseAfter(wait) ?? Infinity));
      clearTimeout(askAgain);
      if (pause < Infinity) askAgain = setTimeout(get().settle, pause);
    }

    function recordFor(items: HandoverItem[]): HandoverRecord {
      const unanswered = get().records.find(
        (record) =>
          record.id === undefined &&
          clock() - record.startedAt < KEY_REUSE_MS &&
          JSON.stringify(record.items) === JSON.stringify(items)
      );
      return unanswered ?? { key: platform.newId(), startedAt: clock(), items };
    }

    /** Gives the one-time URL, once a record that leads back to it is stored. */
    async function send(
      language: Language,
      seen: readonly HandoverRecord[]
    ): Promise<string | void> {
      await askAll(() => true);
      // A record that cannot be read may hold slips that are paid.
      if (!get().intact) return set({ failure: { reason: 'storage' } });
      if (hasUnreadEnding(get().records, seen)) return;
      await basket.getState().load();
      const round = nextRound(basket.getState().records, idsInFlight(get().records));
      if (round.length === 0) return;
      set({ progress: 'sending' });
      const record = recordFor(
        round.map(({ id, slip, firstDrawDate }) => ({ id, slip, firstDrawDate }))
      );
      const stored = await get().change((all) => [record, ...all.filter(isUnsettled)]);
      if (!stored) return set({ failure: { reason: 'storage' } });
      const request = { items: record.items, returnUrl: browser.returnUrl(), language };
      const result = await backend.createHandover(record.key, request);
      if (result.kind === 'problems') return set({ problems: result.problems, refusedAt: clock() });
      if (result.kind === 'failed') {
        // A rejection may concern the key itself, as when the language has changed since.
        if (result.reason === 'rejected') await get().dismiss(record.key);
        return set({ failure: { reason: result.reason } });
      }
      if (await store({ ...record, id: result.handover.id })) return result.handover.url;
      set({ failure: { reason: 'storage' } });
    }

    return {
      ...shelfState(shelf, set, get),
      waits: {},
      problems: [],
      refusedAt: 0,

      async handOver(language) {
        if (get().progress) return;
        set({ progress: 'checking', failure: undefined, problems: [] });
        const seen = get().records;
        const url = await queue(() => send(language, seen));
        if (url) get().visit(url);
        else set({ progress: undefined });
      },

      visit(url) {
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
          .then(get().settle, () => set({ failure: { reason: 'browser', url } }))
          .finally(opened);
      },

      async accept(accepted) {
        if (!(await basket.getState().accept(accepted))) return;
        set({ problems: get().problems.filter((problem) => !accepted.includes(problem)) });
      },

      async edit(item, shown) {
        const own = get().problems.filter(({ itemId }) => itemId === item.id);
        const answered = own.filter(({ problem }) => problem !== 'alreadySent');
        if (!(await basket.getState().replace(item, shown, own.length > answered.length)))
          return false;
        set({ problems: get().problems.filter((problem) => !answered.includes(problem)) });
        return true;
      },

      // Prompts that arrive together share one run.
      settle: () =>
        (waitingSettle ??= queue(async () => {
          waitingSettle = undefined;
          await askAll(() => false);
        })),

      cancel: (key) => queue(async () => void (await askAll((other) => other === key))),

      decide: (key, entered) =>
        queue(async () => {
          const record = get().records.find((other) => other.key === key);
          if (!record || get().waits[key]?.phase !== 'unknown') return;
          if (!entered || (await removeFromBasket(record.items))) await get().dismiss(key);
        }),

      dismiss: (key) => get().change((all) => all.filter((record) => record.key !== key)),

      between: queue,
    };
  });
}
