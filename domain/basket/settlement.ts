// Settling a handover, as a pure state machine. Only the backend's answer moves it.
import * as z from 'zod';

import { sumOf } from '../common/counting';
import { dateSchema, MINUTE_MS } from '../common/dates';
import { isAmong, type BasketItem } from './basket';
import {
  enteredOrderSchema,
  handoverItemSchema,
  handoverStateSchema,
  PAYMENT_OVERDUE_MS,
  type EnteredOrder,
  type HandoverItem,
  type HandoverState,
} from './handover';

const outcomeSchema = z.object({
  status: z.enum(['completed', 'cancelled', 'expired', 'refused']),
  message: z.string().optional(),
  reason: handoverStateSchema.shape.reason,
  sentCount: z.int(),
  orders: z.array(
    enteredOrderSchema.extend({
      gameId: z.string(),
      costCents: z.int(),
      shownDate: dateSchema.nullish(),
    })
  ),
  /** The basket's newest item once the entered ones had left. */
  newestItemId: z.string().optional(),
});
export type HandoverOutcome = z.infer<typeof outcomeSchema>;

/** Stored before the POST. It gains `id` before the browser opens, and `outcome` once settled. */
export const handoverRecordSchema = z.object({
  key: z.string(),
  startedAt: z.number(),
  items: z.array(handoverItemSchema),
  id: z.string().optional(),
  payingSince: z.number().optional(),
  /** The player cancelled it. Each request repeats the cancel until the backend has answered. */
  cancelAsked: z.boolean().optional(),
  outcome: outcomeSchema.optional(),
});
export type HandoverRecord = z.infer<typeof handoverRecordSchema>;

export function isUnsettled(record: HandoverRecord): record is HandoverRecord & { id: string } {
  return record.id !== undefined && !record.outcome;
}

/** `unknown` is the backend's own 404. Anything else that is not a status is `noAnswer`. */
export type BackendAnswer = HandoverState | { status: 'unknown' } | { status: 'noAnswer' };

export interface Wait {
  phase: 'unfinished' | 'paying' | 'unconfirmed' | 'unknown' | 'unsaved';
  /** How often in a row the backend was asked without an outcome. */
  asks: number;
}

export interface EnteredSlip {
  item: HandoverItem;
  order: EnteredOrder;
}

export type SettleStep =
  | { kind: 'wait'; phase: Wait['phase']; payingSince?: number }
  | { kind: 'end'; outcome: HandoverOutcome; entered: EnteredSlip[] };

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = MINUTE_MS;

export function nextStep(record: HandoverRecord, answer: BackendAnswer, now: number): SettleStep {
  const { status } = answer;
  if (status === 'noAnswer') return { kind: 'wait', phase: 'unconfirmed' };
  if (status === 'unknown') return { kind: 'wait', phase: 'unknown' };
  if (status === 'created' || status === 'opened') return { kind: 'wait', phase: 'unfinished' };
  if (status === 'paying') {
    const payingSince = answer.payingSince ? Date.parse(answer.payingSince) : now;
    return { kind: 'wait', phase: 'paying', payingSince };
  }
  const sent = new Map(record.items.map((item) => [item.id, item]));
  const entered = (status === 'completed' ? (answer.orders ?? []) : []).flatMap((order) => {
    const item = sent.get(order.itemId);
    return item ? [{ item, order }] : [];
  });
  if (status === 'completed' && entered.length === 0) return { kind: 'wait', phase: 'unconfirmed' };
  const orders = entered.map(({ item: { slip, firstDrawDate }, order }) => ({
    ...order,
    gameId: slip.gameId,
    costCents: slip.costCents,
    shownDate: firstDrawDate,
  }));
  const { message, reason } = answer;
  return {
    kind: 'end',
    outcome: { status, message, reason, sentCount: sent.size, orders },
    entered,
  };
}

/** The pause before the next poll. An unfinished handover is not polled: it waits for the player. */
export function pauseAfter({ phase, asks }: Wait): number | undefined {
  if (phase === 'unfinished' || phase === 'unknown') return undefined;
  return Math.min(FIRST_PAUSE_MS * 2 ** (asks - 1), LONGEST_PAUSE_MS);
}

/** `away`: the player is on the website, and the backend has not been asked yet. */
export type HandoverPhase = Wait['phase'] | 'away' | 'overdue' | 'cancelling';

/** The phase of an unsettled handover. Without an answer, it comes from the stored record. */
export function phaseOf(
  record: HandoverRecord,
  wait: Wait | undefined,
  now: number
): HandoverPhase {
  const phase = wait?.phase ?? 'away';
  if (phase === 'unknown' || phase === 'unsaved') return phase;
  if (record.payingSince === undefined) {
    return record.cancelAsked && phase !== 'paying' ? 'cancelling' : phase;
  }
  if (now - record.payingSince >= PAYMENT_OVERDUE_MS) return 'overdue';
  return phase === 'unconfirmed' ? phase : 'paying';
}

/** Whether a new handover may try to cancel this one and take over its slips. */
export function mayBeCancelled(record: HandoverRecord, wait: Wait | undefined): boolean {
  return record.payingSince === undefined && (!wait || wait.phase === 'unfinished');
}

export function holdsItem(record: HandoverRecord, item: BasketItem): boolean {
  return isUnsettled(record) && isAmong(item, new Set(record.items.map(({ id }) => id)));
}

/** An entry or a refusal that came after the player's tap must be read before anything else is sent. */
export function hasUnreadOutcome(
  records: readonly HandoverRecord[],
  seen: readonly HandoverRecord[]
): boolean {
  return records.some(
    ({ key, outcome }) =>
      (outcome?.status === 'completed' || outcome?.status === 'refused') &&
      !seen.some((record) => record.key === key && record.outcome)
  );
}

function notEnteredCount({ sentCount, orders }: HandoverOutcome): number {
  return sentCount - orders.length;
}

/** How many slips the player may wrongly think entered. None if they cancelled in the app. */
export function unexpectedlyLeft(records: readonly HandoverRecord[]): number {
  return sumOf(records, ({ outcome, cancelAsked }) =>
    outcome && !(cancelAsked && outcome.status === 'cancelled') ? notEnteredCount(outcome) : 0
  );
}

/**
 * Where the basket shows an outcome. A full success must not be taken for the slips that are still
 * to be paid: it stands below them, and is gone once another one has been added.
 */
export function placeOf(
  outcome: HandoverOutcome,
  newest: BasketItem | undefined
): 'above' | 'below' | undefined {
  if (!newest || notEnteredCount(outcome) > 0) return 'above';
  return isAmong(newest, new Set([outcome.newestItemId ?? ''])) ? 'below' : undefined;
}
