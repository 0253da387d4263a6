// Settling a handover, as a pure state machine. Only the backend's answer moves it.
import * as z from 'zod';

import { isAmong, type BasketItem } from './basket';
import { dateSchema, MINUTE_MS } from './dates';
import {
  enteredOrderSchema,
  handoverItemSchema,
  MAX_HANDOVER_SLIPS,
  PAYMENT_OVERDUE_MS,
  type EnteredOrder,
  type HandoverItem,
  type HandoverState,
} from './handover';

const endingSchema = z.object({
  status: z.enum(['completed', 'cancelled', 'expired', 'refused']),
  message: z.string().optional(),
  sentCount: z.int(),
  orders: z.array(
    enteredOrderSchema.extend({
      gameId: z.string(),
      costCents: z.int(),
      shownDate: dateSchema.nullish(),
    })
  ),
});
export type HandoverEnding = z.infer<typeof endingSchema>;

/** Stored before the POST. It gains `id` before the browser opens, and `ending` once settled. */
export const handoverRecordSchema = z.object({
  key: z.string(),
  startedAt: z.number(),
  items: z.array(handoverItemSchema),
  id: z.string().optional(),
  ending: endingSchema.optional(),
});
export type HandoverRecord = z.infer<typeof handoverRecordSchema>;

export function isUnsettled(record: HandoverRecord): record is HandoverRecord & { id: string } {
  return record.id !== undefined && !record.ending;
}

/** `unknown` is the backend's own 404. Anything else that is not a status is `noAnswer`. */
export type BackendAnswer = HandoverState | { status: 'unknown' } | { status: 'noAnswer' };

export interface Wait {
  phase: 'unfinished' | 'paying' | 'overdue' | 'unconfirmed' | 'unknown' | 'unsaved';
  /** How often in a row the backend was asked without an ending. */
  asks: number;
  payingSince?: number;
}

export interface EnteredSlip {
  item: HandoverItem;
  order: EnteredOrder;
}

export type SettleStep =
  { kind: 'wait'; wait: Wait } | { kind: 'end'; ending: HandoverEnding; entered: EnteredSlip[] };

/** A payment starts within 10 minutes unopened plus 60 opened. */
const LATEST_PAYMENT_START_MS = 70 * MINUTE_MS;
const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = MINUTE_MS;

export function nextStep(
  record: HandoverRecord,
  before: Wait | undefined,
  answer: BackendAnswer,
  now: number
): SettleStep {
  const wait = (phase: Wait['phase'], payingSince = before?.payingSince): SettleStep => ({
    kind: 'wait',
    wait: { phase, asks: (before?.asks ?? 0) + 1, payingSince },
  });
  const { status } = answer;
  if (status === 'noAnswer') return wait('unconfirmed');
  if (status === 'unknown') return wait('unknown');
  if (status === 'created' || status === 'opened') return wait('unfinished');
  if (status === 'paying') {
    const since = before?.payingSince ?? Math.min(now, record.startedAt + LATEST_PAYMENT_START_MS);
    return wait(now - since >= PAYMENT_OVERDUE_MS ? 'overdue' : 'paying', since);
  }
  const sent = new Map(record.items.map((item) => [item.id, item]));
  const entered = (status === 'completed' ? (answer.orders ?? []) : []).flatMap((order) => {
    const item = sent.get(order.itemId);
    return item ? [{ item, order }] : [];
  });
  if (status === 'completed' && entered.length === 0) return wait('unconfirmed');
  const orders = entered.map(({ item: { slip, firstDrawDate }, order }) => ({
    ...order,
    gameId: slip.gameId,
    costCents: slip.costCents,
    shownDate: firstDrawDate,
  }));
  const ending = { status, message: answer.message, sentCount: sent.size, orders };
  return { kind: 'end', ending, entered };
}

/** When to ask again unprompted. An unfinished handover waits for the player. */
export function pauseAfter({ phase, asks }: Wait): number | undefined {
  if (phase === 'unfinished' || phase === 'unknown') return undefined;
  return Math.min(FIRST_PAUSE_MS * 2 ** (asks - 1), LONGEST_PAUSE_MS);
}

/** Whether a new handover can hope to cancel this one and take over its slips. */
export function mayBeCancelled(wait: Wait | undefined): boolean {
  return !wait || wait.phase === 'unfinished' || wait.phase === 'unconfirmed';
}

/** An entry or a refusal that came after the player's tap must be read before anything else is sent. */
export function hasUnreadEnding(
  records: readonly HandoverRecord[],
  seen: readonly HandoverRecord[]
): boolean {
  return records.some(
    ({ key, ending }) =>
      (ending?.status === 'completed' || ending?.status === 'refused') &&
      !seen.some((record) => record.key === key && record.ending)
  );
}

/** The ids in handovers that may yet turn out to be paid. */
export function idsInFlight(records: readonly HandoverRecord[]): Set<string> {
  return new Set(records.filter(isUnsettled).flatMap(({ items }) => items.map((item) => item.id)));
}

/** What one handover takes. A held-back slip's edited version waits with it. */
export function nextRound(basket: readonly BasketItem[], held: ReadonlySet<string>): BasketItem[] {
  return basket.filter((item) => !isAmong(item, held)).slice(0, MAX_HANDOVER_SLIPS);
}
