// The entered orders that may have draws to come, whether saved or only looked up.
import { useMemo } from 'react';

import { orderEntries, type Entry } from '../domain/slips/overlap';
import { useGames } from './useOffer';
import { useRunningOrders } from './useRunningOrders';

export function useOpenOrders(): Entry[] {
  const games = useGames();
  const orders = useRunningOrders();
  return useMemo(() => orderEntries(orders, games), [orders, games]);
}
