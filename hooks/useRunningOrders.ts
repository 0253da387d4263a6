// The orders that still have open draws, saved or only looked up. It does not read the history.
import { useEffect, useMemo } from 'react';

import { watchedOrderOf, type RunningOrder } from '../domain/orders/orderWatch';
import { useChecks } from '../stores/appStores';

export function useRunningOrders(): RunningOrder[] {
  const watched = useChecks((state) => state.watched);
  const lookUps = useChecks((state) => state.lookUps);
  useEffect(() => void useChecks.getState().loadWatched(), []);
  return useMemo(() => {
    const lookedUp = Object.values(lookUps).flatMap((lookUp) =>
      lookUp?.check?.detail ? watchedOrderOf(lookUp.check) : []
    );
    const orders = new Map([...watched, ...lookedUp].map((order) => [order.orderNumber, order]));
    return [...orders.values()].filter((order): order is RunningOrder => Boolean(order.running));
  }, [watched, lookUps]);
}
