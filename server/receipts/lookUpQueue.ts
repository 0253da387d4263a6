// Keeps a slow operator from filling the backend: few look-ups at once, and one per order.
import fastq from 'fastq';

import type { SoldOrder } from '../../domain/orders/receipt';
import { tryLater } from '../http/httpError';
import type { BackendSettings } from '../settings';
import { lookUpOrder } from './operator';

const RETRY_AFTER_S = 5;

interface SharedLookUp {
  answer: Promise<SoldOrder | null>;
  stop: AbortController;
  callers: number;
}

/** A caller who no longer waits calls `leave`, once. The look-up ends with its last caller. */
export type QueuedLookUp = (orderNumber: string) => {
  answer: Promise<SoldOrder | null>;
  leave: () => void;
};

export function lookUpQueue(settings: BackendSettings): QueuedLookUp {
  const { OPERATOR_CONCURRENCY, OPERATOR_TIMEOUT_MS } = settings;
  const queue = fastq.promise((task: () => SharedLookUp['answer']) => task(), OPERATOR_CONCURRENCY);
  const open = new Map<string, SharedLookUp>();

  function start(orderNumber: string): SharedLookUp {
    if (queue.length() >= OPERATOR_CONCURRENCY) {
      throw tryLater(503, 'busy', 'Too many checks at once', RETRY_AFTER_S);
    }
    const stop = new AbortController();
    stop.signal.addEventListener('abort', () => open.delete(orderNumber));
    // The wait in the queue counts, since the player waits through it too.
    const deadline = setTimeout(() => stop.abort(), OPERATOR_TIMEOUT_MS);
    const answer = queue
      .push(() => lookUpOrder(settings, orderNumber, stop.signal))
      .finally(() => {
        clearTimeout(deadline);
        stop.abort();
      });
    const lookUp = { answer, stop, callers: 0 };
    open.set(orderNumber, lookUp);
    return lookUp;
  }

  return (orderNumber) => {
    const lookUp = open.get(orderNumber) ?? start(orderNumber);
    lookUp.callers += 1;
    const leave = (): void => {
      lookUp.callers -= 1;
      if (lookUp.callers === 0) lookUp.stop.abort('abandoned');
    };
    return { answer: lookUp.answer, leave };
  };
}
