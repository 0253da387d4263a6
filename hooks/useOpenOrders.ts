// The entered orders that may have draws to come, whether saved or only looked up.
import { useEffect, useMemo } from 'react';

import { orderEntries, type Entry } from '../domain/overlap';
import { useChecks } from '../stores/appStores';
import { useGames } from './useOffer';

export function useOpenOrders(): Entry[] {
  const games = useGames();
  const saved = useChecks((state) => state.records);
  const lookUps = useChecks((state) => state.lookUps);
  useEffect(() => void useChecks.getState().load(), []);
  return useMemo(() => {
    const lookedUp = Object.values(lookUps).flatMap((lookUp) => lookUp?.check ?? []);
    return orderEntries([...saved, ...lookedUp], games);
  }, [saved, lookUps, games]);
}
