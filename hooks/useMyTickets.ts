// The player's running orders and unseen results, without reading the history.
import { useMemo } from 'react';

import { myTickets } from '../domain/orders/myTickets';
import { watchedOrderOf, type WatchedOrder } from '../domain/orders/orderWatch';
import { useChecks } from '../stores/appStores';

export function useMyTickets(now: number): WatchedOrder[] {
  const watched = useChecks((state) => state.watched);
  const lookUps = useChecks((state) => state.lookUps);
  return useMemo(() => {
    // The latest answer also shows when it could not be stored.
    const latest = watched.map((order) => {
      const answer = lookUps[order.orderNumber]?.check;
      return answer?.detail && answer.checkedAt !== order.checkedAt
        ? watchedOrderOf(answer)
        : order;
    });
    return myTickets(latest, now);
  }, [watched, lookUps, now]);
}
