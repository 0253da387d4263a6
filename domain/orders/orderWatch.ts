// When an order is asked about again, and the short note that stands in for its whole check.
import * as z from 'zod';

import { dateSchema, DAY_MS, MINUTE_MS } from '../common/dates';
import { drawDate, drawIdOf } from '../content/draw';
import { revisionSchema, type DrawChanges } from '../content/drawChanges';
import { playSchema } from '../slips/slip';
import { orderSummarySchema, summaryOf } from './orderSummary';
import type { ReceiptCheck } from './receiptCheck';

/** Days after its last draw on which a settled order is asked about, for special prizes. */
const FOLLOW_UP_DAYS = [3, 7, 14, 28, 56];
const LEAST_WAIT_MS = 30 * MINUTE_MS;
const MAX_WAIT_MS = 7 * DAY_MS;
/** After a failure, an order that nobody is looking at rests this long. */
const FAILURE_WAIT_MS = 15 * MINUTE_MS;

export const watchedOrderSchema = orderSummarySchema.extend({
  revision: revisionSchema.optional(),
  /** When to ask, even if the feed has no news. */
  dueAt: z.number().optional(),
  /** Its draws that are not final. */
  openDrawIds: z.array(z.string()),
  /** What it plays, while it is pending. */
  running: z.object({ slip: playSchema, firstDrawDate: dateSchema }).optional(),
  /** The feed has shown news that its check does not hold yet. */
  hasNews: z.boolean().optional(),
  failedAt: z.number().optional(),
});
export type WatchedOrder = z.infer<typeof watchedOrderSchema>;
export type RunningOrder = WatchedOrder & Required<Pick<WatchedOrder, 'running'>>;

export function isRunning(order: WatchedOrder): order is RunningOrder {
  return order.running !== undefined;
}

/** The longer something has been awaited, the less often it is asked for. */
function afterWaitingSince(since: number, askedAt: number): number {
  if (askedAt < since) return since;
  return askedAt + Math.min(Math.max((askedAt - since) / 2, LEAST_WAIT_MS), MAX_WAIT_MS);
}

/** Undefined once only a correction can change the order. */
export function nextCheckAt(check: ReceiptCheck): number | undefined {
  const { status, detail, entered, checkedAt, unknownAt } = check;
  const askedAt = Date.parse(unknownAt ?? checkedAt);
  if (!detail) {
    if (status !== 'pending') return undefined;
    const firstDraw = Date.parse(entered?.firstDrawDate ?? checkedAt);
    // A handover that is settled days late has never been asked about.
    const isLate = !unknownAt && askedAt >= firstDraw + DAY_MS;
    return isLate ? askedAt : afterWaitingSince(firstDraw, askedAt);
  }
  if (status === 'pending') {
    const open = detail.draws.filter(({ state }) => state !== 'final');
    const times = open.map(({ drawAt }) => afterWaitingSince(Date.parse(drawAt), askedAt));
    return times.length > 0 ? Math.min(...times) : askedAt;
  }
  const lastDraw = Math.max(...detail.draws.map(({ drawAt }) => Date.parse(drawAt)));
  return FOLLOW_UP_DAYS.map((days) => lastDraw + days * DAY_MS).find((time) => time > askedAt);
}

/** Whether the feed names one of these draws as changed after `revision`. */
export function hasNewsFor(
  drawIds: readonly (string | undefined)[],
  revision: number | undefined,
  news: DrawChanges
): boolean {
  if (news.recheckAll) return revision !== news.revision;
  return news.changes.some((c) => c.revision > (revision ?? -1) && drawIds.includes(c.drawId));
}

export function isOutdatedBy({ detail }: ReceiptCheck, news: DrawChanges): boolean {
  const drawIds = detail?.draws.map(({ drawId }) => drawId);
  return drawIds !== undefined && hasNewsFor(drawIds, detail?.revision, news);
}

/** Whether an answer is older than what the feed has shown already, so that it may lack some news. */
export function isBehind(revision: number | undefined, seen: number | undefined): boolean {
  return revision !== undefined && seen !== undefined && revision < seen;
}

/** Only a correction changes a final draw, so other news concerns the watched orders alone. */
export function concernsSettledOrders({ recheckAll, changes }: DrawChanges): boolean {
  return recheckAll || changes.some(({ corrected }) => corrected);
}

export function watchedOrderOf(check: ReceiptCheck): WatchedOrder {
  const { status, detail, entered } = check;
  const described = detail && { slip: detail.slip, firstDrawDate: detail.draws[0].date };
  return {
    ...summaryOf(check),
    revision: detail?.revision,
    dueAt: nextCheckAt(check),
    openDrawIds: [
      ...new Set(detail?.draws.flatMap((d) => (d.state !== 'final' && d.drawId) || [])),
    ],
    running: status === 'pending' ? (described ?? entered) : undefined,
  };
}

/** The dates of its open draws in one game. Undefined until the operator has described the order. */
export function openDatesIn({ openDrawIds }: RunningOrder, gameId: string): string[] | undefined {
  if (openDrawIds.length === 0) return undefined;
  return openDrawIds
    .map((id) => drawDate({ id }))
    .filter((date, at) => openDrawIds[at] === drawIdOf(gameId, date));
}

/** Whether it is one of "my tickets": running, or with a result that the player has yet to see. */
export function isCurrent({ status, hasUnseenResult }: WatchedOrder): boolean {
  return status === 'pending' || hasUnseenResult;
}

/** Any other order at most awaits a follow-up. */
export function needsWatching(order: WatchedOrder, now: number): boolean {
  return isCurrent(order) || Boolean(order.hasNews) || (order.dueAt ?? Infinity) <= now;
}

/** `due`: a routine refresh. `retry`: failed orders too, at once. `watched`: the player asks. */
export type RefreshScope = 'due' | 'retry' | 'watched';

/** Those that failed before come last, so that they never keep the others from their turn. */
export function ordersToAsk(
  watched: readonly WatchedOrder[],
  scope: RefreshScope,
  now: number
): WatchedOrder[] {
  return watched
    .filter(({ dueAt = Infinity, hasNews, failedAt }) => {
      if (scope === 'watched') return true;
      if (failedAt !== undefined) return scope === 'retry' || now - failedAt >= FAILURE_WAIT_MS;
      return hasNews || dueAt <= now;
    })
    .sort((a, b) => (a.failedAt ?? 0) - (b.failedAt ?? 0));
}
