// Which dates one answer of the draws feed covers.
import { shiftDate } from '../../domain/common/dates';
import { MAX_PAST_DAYS } from '../../domain/content/draw';
import { HttpError } from '../http/httpError';

/** How far the feed looks ahead, and how far back unless it is asked for more. */
export const FEED_DAYS = 56;

export interface AskedSpan {
  from?: string;
  to?: string;
}

/** Both dates are included. */
export function drawSpan({ from, to }: AskedSpan, today: string): { first: string; last: string } {
  const horizon = shiftDate(today, FEED_DAYS);
  const last = to && to < horizon ? to : horizon;
  const pastEnd = last < today ? last : today;
  const earliest = shiftDate(pastEnd, -MAX_PAST_DAYS);
  if (!from) return { first: shiftDate(pastEnd, -FEED_DAYS), last };
  if (to && to < from) throw new HttpError(400, 'badRequest', 'querystring.to: Lies before from');
  if (to && from < earliest) {
    const message = `querystring.from: One answer spans at most ${MAX_PAST_DAYS} past days. Start at ${earliest}, and ask again for earlier draws.`;
    throw new HttpError(400, 'spanTooLong', message);
  }
  return { first: from < earliest ? earliest : from, last };
}
