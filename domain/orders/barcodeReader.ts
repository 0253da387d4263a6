// What the camera's stream of codes amounts to. One frame proves nothing: half an ITF barcode reads as
// another valid number, and a receipt can carry an advert's code beside its own.
import { readOrderNumber } from './orderNumber';

const EQUAL_READS = 3;
/** A fast camera sees the same half of a barcode several times while the receipt slides into view. */
const STEADY_MS = 300;
const OTHER_CODES_MS = 2000;
/** Coming back from a result, the player still holds its receipt to the camera. */
const SAME_RECEIPT_MS = 3000;

export type Reading = { orderNumber: string } | 'unreadable' | undefined;

/** A reader for one look through the camera. It gives one order number at most. */
export function barcodeReader(
  openedAt: number,
  previous?: string
): (code: string, now: number) => Reading {
  let run: { orderNumber: string; since: number; reads: number } | undefined;
  let otherSince: number | undefined;
  let done = false;

  return (code, now) => {
    if (done) return undefined;
    const orderNumber = readOrderNumber(code);
    if (!orderNumber) {
      otherSince ??= now;
      return now - otherSince >= OTHER_CODES_MS ? 'unreadable' : undefined;
    }
    otherSince = undefined;
    if (orderNumber === previous && now - openedAt < SAME_RECEIPT_MS) return undefined;
    if (run?.orderNumber !== orderNumber) run = { orderNumber, since: now, reads: 0 };
    run.reads += 1;
    done = run.reads >= EQUAL_READS && now - run.since >= STEADY_MS;
    return done ? { orderNumber } : undefined;
  };
}
