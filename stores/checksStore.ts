// Check history, and the look-ups behind the result screen.
import { create } from 'zustand';

import type { CheckSource } from '../domain/receipt';
import { isDue, receiptCheckSchema, withAnswer, type ReceiptCheck } from '../domain/receiptCheck';
import type { EnteredSlip } from '../domain/settlement';
import type { Platform } from './platform';
import { removeWithUndo, shelfState, type Bound, type ShelfState, type Undo } from './shelfState';

export interface LookUp {
  phase: 'asking' | 'answered' | 'failed';
  /** The latest answer, whether or not the history holds it. */
  check?: ReceiptCheck;
}

export interface ChecksState extends ShelfState<ReceiptCheck> {
  lookUps: Record<string, LookUp | undefined>;
  /** Asks the backend, and updates the history's entry if there is one. False if nothing came. */
  lookUp: (orderNumber: string, source: CheckSource) => Promise<boolean>;
  refreshDue: () => Promise<void>;
  save: (checks: readonly ReceiptCheck[]) => Promise<boolean>;
  addEntered: (entered: readonly EnteredSlip[]) => Promise<boolean>;
  remove: (orderNumber: string) => Promise<Undo | undefined>;
}

export function createChecksStore({ data, backend, newId, clock }: Platform): Bound<ChecksState> {
  const shelf = data.shelf({
    name: 'checks',
    schema: () => receiptCheckSchema,
    idOf: (check) => check.orderNumber,
  });
  let refreshing = false;

  function pendingCheck(orderNumber: string, source: CheckSource): ReceiptCheck {
    const checkedAt = new Date(clock()).toISOString();
    return { id: newId(), orderNumber, source, checkedAt, status: 'pending', detail: null };
  }

  return create<ChecksState>((set, get) => {
    const note = (orderNumber: string, lookUp: LookUp): void =>
      set(({ lookUps }) => ({
        lookUps: { ...lookUps, [orderNumber]: { ...lookUps[orderNumber], ...lookUp } },
      }));
    return {
      ...shelfState(shelf, set, get),
      lookUps: {},

      async lookUp(orderNumber, source) {
        if (get().lookUps[orderNumber]?.phase === 'asking') return true;
        note(orderNumber, { phase: 'asking' });
        const [answer] = await Promise.all([
          backend.checkReceipt(orderNumber, source),
          get().load(),
        ]);
        const isThis = (check: ReceiptCheck): boolean => check.orderNumber === orderNumber;
        const saved = get().records.find(isThis);
        const known =
          saved ?? get().lookUps[orderNumber]?.check ?? pendingCheck(orderNumber, source);
        const check = answer && withAnswer(known, answer, clock());
        if (check && saved) await get().change((all) => all.map((c) => (isThis(c) ? check : c)));
        note(orderNumber, check ? { phase: 'answered', check } : { phase: 'failed' });
        return answer !== undefined;
      },

      async refreshDue() {
        if (refreshing) return;
        refreshing = true;
        await get().load();
        for (const { orderNumber, source } of get().records.filter((check) =>
          isDue(check, clock())
        )) {
          // One order that the operator cannot describe must not keep the others from their turn.
          const failedBefore = get().lookUps[orderNumber]?.phase === 'failed';
          if (!(await get().lookUp(orderNumber, source)) && !failedBefore) break;
        }
        refreshing = false;
      },

      save: (checks) =>
        get().change((all) => {
          const known = new Set(all.map(({ orderNumber }) => orderNumber));
          const fresh = checks.filter((c) => !known.has(c.orderNumber) && known.add(c.orderNumber));
          return [...fresh, ...all];
        }),

      addEntered: (entered) =>
        get().save(
          entered.map(({ item, order }) => ({
            ...pendingCheck(order.orderNumber, 'manual'),
            entered: { slip: item.slip, firstDrawDate: order.firstDrawDate },
          }))
        ),

      remove: (orderNumber) => removeWithUndo(get(), (check) => check.orderNumber === orderNumber),
    };
  });
}
