// Marks an order's results as seen once its screen shows them, and gives those that were new to it.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useChecks } from '../stores/appStores';

export function useSeenResults(orderNumber: string, unseen: string[] | undefined): string[] {
  const isFocused = useIsFocused();
  const [fresh, setFresh] = useState<string[]>([]);
  if (unseen?.some((key) => !fresh.includes(key))) setFresh([...fresh, ...unseen]);
  useEffect(() => {
    if (isFocused && unseen) void useChecks.getState().markSeen(orderNumber, unseen);
  }, [orderNumber, unseen, isFocused]);
  return fresh;
}
