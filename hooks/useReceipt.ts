// One order's check: what is known of it, kept current while its screen is open.
import { useEffect } from 'react';

import type { CheckSource } from '../domain/receipt';
import { isDue, type ReceiptCheck } from '../domain/receiptCheck';
import { useChecks, useDevice } from '../stores/appStores';
import { useNow } from './useNow';

export interface KnownReceipt {
  check: ReceiptCheck | undefined;
  isSaved: boolean;
  /** Why what is shown may be out of date, or why nothing is. */
  trouble: 'offline' | 'failed' | undefined;
  refresh: () => void;
}

export function useReceipt(orderNumber: string, source: CheckSource): KnownReceipt {
  const online = useDevice((state) => state.online);
  const saved = useChecks((state) =>
    state.records.find((check) => check.orderNumber === orderNumber)
  );
  const lookUp = useChecks((state) => state.lookUps[orderNumber]);
  const now = useNow();
  const latest = lookUp?.check;
  // The latest answer also shows when it could not be stored.
  const check = latest && (!saved || latest.checkedAt > saved.checkedAt) ? latest : saved;
  const dueAt = check && isDue(check, now) ? now : undefined;

  // Also when it is final, since a result can be corrected.
  useEffect(() => {
    const { lookUp: ask, load } = useChecks.getState();
    void (online ? ask(orderNumber, source) : load());
  }, [orderNumber, source, online]);

  useEffect(() => {
    if (online && dueAt) void useChecks.getState().lookUp(orderNumber, source);
  }, [orderNumber, source, online, dueAt]);

  const failed = lookUp?.phase === 'failed' ? 'failed' : undefined;
  return {
    check,
    isSaved: saved !== undefined,
    trouble: online ? failed : 'offline',
    refresh: () => void useChecks.getState().lookUp(orderNumber, source),
  };
}
