// The ReceiptCheck record of Check history, and how an answer updates it.
import * as z from 'zod';

import { sumOf } from '../common/counting';
import { dateSchema, DAY_MS, instantSchema } from '../common/dates';
import { centsSchema } from '../games/game';
import { slipSchema } from '../slips/slip';
import {
  checkSourceSchema,
  receiptDetailSchema,
  type PlayedDraw,
  type Prize,
  type ReceiptAnswer,
  type ReceiptDetail,
} from './receipt';

/** Counted from the date of the first draw. */
const DAYS_TO_BE_KNOWN = 2;

export const UNKNOWN_REASONS = ['notKnownYet', 'stillUnknown', 'noLongerKnown'] as const;

export const receiptCheckSchema = z.object({
  id: z.string(),
  orderNumber: z.string(),
  source: checkSourceSchema,
  checkedAt: instantSchema,
  status: z.enum(['pending', 'win', 'noWin', 'notFound', 'error']),
  winCents: centsSchema.optional(),
  detail: receiptDetailSchema.nullable(),
  /** For an order from a handover: what was entered, until the operator describes it. */
  entered: z.object({ slip: slipSchema, firstDrawDate: dateSchema }).optional(),
  /** When the operator last said that it does not know an order which it has described or entered. */
  unknownAt: instantSchema.optional(),
  /** The prizes, their revision and the final verdict, as far as they have come since the player last opened the order. */
  unseen: z.array(z.string()).optional(),
});
export type ReceiptCheck = z.infer<typeof receiptCheckSchema>;

type AnyPrize = Prize | ReceiptDetail['extraPrizes'][number];

/** Among the unseen results: a win that was known has been changed or taken back. */
const REVISED = 'revised';

/** It holds what is paid, so a corrected prize counts as new. */
function prizeKey(prize: AnyPrize): string {
  const parts =
    'class' in prize
      ? [prize.lottery, prize.class, prize.count, prize.annuity?.monthlyCents, prize.annuity?.years]
      : [prize.description];
  return [prize.date, ...parts, prize.amountCents].join(' ');
}

/** Two special prizes can be alike, so a repeat is marked. */
function prizesByKey({ prizes, extraPrizes }: ReceiptDetail): Map<string, AnyPrize> {
  const byKey = new Map<string, AnyPrize>();
  for (const prize of [...prizes, ...extraPrizes]) {
    let key = prizeKey(prize);
    while (byKey.has(key)) key += ' again';
    byKey.set(key, prize);
  }
  return byKey;
}

function prizeKeys(detail: ReceiptDetail): string[] {
  return [...prizesByKey(detail).keys()];
}

export function unseenPrizes(detail: ReceiptDetail, unseen: readonly string[]): Set<AnyPrize> {
  const byKey = prizesByKey(detail);
  return new Set(unseen.flatMap((key) => byKey.get(key) ?? []));
}

function resultKeys({ status, detail }: Pick<ReceiptCheck, 'status' | 'detail'>): string[] {
  if (!detail) return [];
  return status === 'pending' ? prizeKeys(detail) : [...prizeKeys(detail), status];
}

export function unpaidWinCount({ draws }: ReceiptDetail): number {
  const panels = draws.flatMap(({ result }) => result?.panels ?? []);
  return sumOf(panels, ({ unpaidClasses = [] }) => sumOf(unpaidClasses, ({ count }) => count));
}

function revisesWins(before: ReceiptDetail | null, after: ReceiptDetail | null): boolean {
  if (!before || !after) return false;
  const winCount = (detail: ReceiptDetail): number =>
    sumOf(detail.prizes, ({ count }) => count) + unpaidWinCount(detail);
  const kept = new Set(prizeKeys(after));
  return winCount(after) < winCount(before) || prizeKeys(before).some((key) => !kept.has(key));
}

export function hasUnseenRevision({ unseen = [] }: ReceiptCheck): boolean {
  return unseen.includes(REVISED);
}

function unseenAfter(check: ReceiptCheck, answer: ReceiptAnswer): string[] | undefined {
  const seen = resultKeys(check).filter((key) => !check.unseen?.includes(key));
  const unseen = resultKeys(answer).filter((key) => !seen.includes(key));
  if (hasUnseenRevision(check) || revisesWins(check.detail, answer.detail)) unseen.push(REVISED);
  return unseen.length > 0 ? unseen : undefined;
}

/** The check once the player has been shown these of its results. */
export function withSeen(check: ReceiptCheck, shown: readonly string[]): ReceiptCheck {
  const unseen = check.unseen?.filter((key) => !shown.includes(key));
  return { ...check, unseen: unseen?.length ? unseen : undefined };
}

/**
 * The check after an answer. "Not found" never replaces what is known, and an order from a handover
 * stays pending while the operator does not know it yet.
 */
export function withAnswer(check: ReceiptCheck, answer: ReceiptAnswer, now: number): ReceiptCheck {
  const checkedAt = new Date(now).toISOString();
  if (answer.status !== 'notFound') {
    const unseen = unseenAfter(check, answer);
    return { ...check, ...answer, checkedAt, unseen, entered: undefined, unknownAt: undefined };
  }
  if (check.detail) return { ...check, unknownAt: checkedAt };
  if (check.entered) return { ...check, checkedAt, unknownAt: checkedAt };
  return { ...check, checkedAt, status: 'notFound' };
}

/** Why the operator's last answer was "not found", for an order that is known to exist. */
export function unknownReason({
  detail,
  entered,
  unknownAt,
}: ReceiptCheck): (typeof UNKNOWN_REASONS)[number] | undefined {
  if (!unknownAt) return undefined;
  if (detail || !entered) return 'noLongerKnown';
  const knownBy = Date.parse(entered.firstDrawDate) + DAYS_TO_BE_KNOWN * DAY_MS;
  return Date.parse(unknownAt) > knownBy ? 'stillUnknown' : 'notKnownYet';
}

export function wasCorrected({ detail }: ReceiptCheck): boolean {
  return detail?.draws.some(({ corrected }) => corrected) ?? false;
}

/** The draws of the slip's own lottery, without those of its add-ons. */
export function ownDraws({ draws, lotteries }: ReceiptDetail): PlayedDraw[] {
  return draws.filter((draw) => draw.lottery === lotteries[0].id);
}

export function prizesIn({ prizes }: ReceiptDetail, { lottery, date }: PlayedDraw): Prize[] {
  return prizes.filter((prize) => prize.lottery === lottery && prize.date === date);
}

export function lotteryOf(
  { lotteries }: ReceiptDetail,
  draw: PlayedDraw
): ReceiptDetail['lotteries'][number] {
  return lotteries.find(({ id }) => id === draw.lottery) ?? lotteries[0];
}
