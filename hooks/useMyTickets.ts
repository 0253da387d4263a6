// The player's running orders and unseen results, from their stored summaries alone.
import { useMemo } from 'react';

import { myTickets } from '../domain/orders/myTickets';
import type { WatchedOrder } from '../domain/orders/orderWatch';
import { useChecks } from '../stores/appStores';

export function useMyTickets(now: number): WatchedOrder[] {
  const watched = useChecks((state) => state.watched);
  return useMemo(() => myTickets(watched, now), [watched, now]);
}
