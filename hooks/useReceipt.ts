// One order's check: what is known of it, kept current while its screen is open.
import { useEffect, useState } from 'react';

import { isOutdatedBy, nextCheckAt } from '../domain/orders/orderWatch';
import type { CheckSource } from '../domain/orders/receipt';
import type { ReceiptCheck } from '../domain/orders/receiptCheck';
import { useChecks, useDevice } from '../stores/appStores';
import { latestCheck, type LookUp } from '../stores/checksStore';
import { useNow } from './useNow';

export interface KnownReceipt {
  check: ReceiptCheck | undefined;
  isSaved: boolean;
  /** Only `answered` means that what is shown is current. */
  phase: LookUp['phase'] | 'offline';
  refresh: () => Promise<unknown>;
}

export function useReceipt(orderNumber: string, source: CheckSource): KnownReceipt {
  const online = useDevice((state) => state.online);
  const saved = useChecks((state) => state.saved[orderNumber]);
  const lookUp = useChecks((state) => state.lookUps[orderNumber]);
  const news = useChecks((state) => state.news);
  const [newsAtOpening] = useState(news);
  const now = useNow();
  const check = latestCheck(saved, lookUp);
  const dueAt = check && (nextCheckAt(check) ?? Infinity) <= now ? now : undefined;
  // The store's own refresh sees to saved orders.
  const freshNews =
    !saved && check && news && news !== newsAtOpening && isOutdatedBy(check, news)
      ? news
      : undefined;

  // Also when it is final, since a result can be corrected.
  useEffect(() => {
    const { lookUp: ask, find } = useChecks.getState();
    void (online ? ask(orderNumber, source) : find(orderNumber));
  }, [orderNumber, source, online]);

  useEffect(() => {
    if (online && (dueAt || freshNews)) void useChecks.getState().lookUp(orderNumber, source);
  }, [orderNumber, source, online, dueAt, freshNews]);

  return {
    check,
    isSaved: saved !== undefined,
    phase: online ? (lookUp?.phase ?? 'asking') : 'offline',
    refresh: () => useChecks.getState().lookUp(orderNumber, source),
  };
}
