// Marks an order's results as seen once its screen shows them, and gives those that were new to it.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { ReceiptCheck } from '../domain/orders/receiptCheck';
import { useChecks } from '../stores/appStores';

export function useSeenResults({ orderNumber, unseen }: ReceiptCheck, isSaved: boolean): string[] {
  const isFocused = useIsFocused();
  const [fresh, setFresh] = useState<string[]>([]);
  // At an order's first look-up everything is new, which is not worth a mark.
  if (isSaved && unseen?.some((key) => !fresh.includes(key))) setFresh([...fresh, ...unseen]);
  useEffect(() => {
    if (isFocused && unseen) void useChecks.getState().markSeen(orderNumber, unseen);
  }, [orderNumber, unseen, isFocused]);
  return fresh;
}
