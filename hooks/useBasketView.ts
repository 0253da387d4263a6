// The basket's view as it stands now.
import { useMemo } from 'react';

import type { BasketView } from '../domain/basket/basketView';
import { useBasket, useContent, useDevice, useHandover } from '../stores/appStores';
import { basketViewOf } from '../stores/basketFacts';
import { useNow } from './useNow';
import { useOpenOrders } from './useOpenOrders';

export function useBasketView(): BasketView {
  const items = useBasket((state) => state.records);
  const entries = useContent((state) => state.entries);
  const { records, waits, refusal, progress } = useHandover();
  const online = useDevice((state) => state.online);
  const orders = useOpenOrders();
  const now = useNow();
  const busy = progress !== undefined;
  return useMemo(() => {
    const sources = { items, content: { entries }, records, waits, refusal, now };
    return basketViewOf(sources, { orders, online, busy });
  }, [items, entries, records, waits, refusal, now, orders, online, busy]);
}
