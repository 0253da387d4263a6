// The few facts that say where an order stands, so that a list of orders needs none of their draws.
import * as z from 'zod';

import { sumOf } from '../common/counting';
import { dateSchema, DAY_MS, instantSchema } from '../common/dates';
import { annuitySchema, centsSchema } from '../games/game';
import { GAME_KINDS } from '../games/tables';
import { shareOf } from '../slips/slip';
import { annuitiesOf } from './orderWins';
import { checkSourceSchema, type Prize, type ReceiptDetail } from './receipt';
import {
  hasUnseenRevision,
  receiptCheckSchema,
  UNKNOWN_REASONS,
  unknownReason,
  unpaidWinCount,
  unseenPrizes,
  wasCorrected,
  type ReceiptCheck,
} from './receiptCheck';

const winningsSchema = z.object({
  /** Also counts a prize without a cash amount. */
  count: z.int(),
  amountCents: centsSchema,
  annuities: z.array(annuitySchema),
  /** A special prize that is not money, such as a car. */
  hasInKind: z.boolean().optional(),
});
export type Winnings = z.infer<typeof winningsSchema>;

const termSchema = z.object({
  /** A date counts once, however many of the order's lotteries are drawn on it. */
  dateCount: z.int(),
  lastDate: dateSchema,
  /** For each date without any result, the time of its first draw. */
  undrawn: z.array(z.number()),
  lacksNumbers: z.boolean(),
  unpaidWins: z.int(),
  hasMissingResult: z.boolean(),
});

export const orderSummarySchema = z.object({
  orderNumber: z.string(),
  checkedAt: instantSchema,
  status: receiptCheckSchema.shape.status,
  source: checkSourceSchema,
  gameId: z.string().optional(),
  slipNumber: z.string().optional(),
  share: z.number().optional(),
  costCents: centsSchema.optional(),
  firstDate: dateSchema.optional(),
  /** These three are known once the operator has described the order. */
  gameName: z.string().optional(),
  gameKind: z.enum(GAME_KINDS).optional(),
  term: termSchema.optional(),
  won: winningsSchema,
  /** What it has won since the player last opened it. */
  newlyWon: winningsSchema,
  hasUnseenResult: z.boolean(),
  /** A win has been changed or taken back since the player last opened it. */
  isRevised: z.boolean().optional(),
  isCorrected: z.boolean(),
  unknown: z.enum(UNKNOWN_REASONS).optional(),
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

function winningsOf(prizes: readonly Prize[], extras: ReceiptDetail['extraPrizes']): Winnings {
  return {
    count: sumOf(prizes, ({ count }) => count) + extras.length,
    amountCents: sumOf([...prizes, ...extras], ({ amountCents }) => amountCents),
    annuities: annuitiesOf(prizes),
    hasInKind: extras.some(({ amountCents }) => amountCents === 0),
  };
}

function termOf(detail: ReceiptDetail): OrderSummary['term'] {
  const dates = [...new Set(detail.draws.map(({ date }) => date))].sort();
  const drawn = new Set(detail.draws.flatMap(({ date, result }) => (result ? date : [])));
  const undrawn = new Map<string, number>();
  for (const { date, drawAt } of detail.draws.filter((draw) => !drawn.has(draw.date)))
    undrawn.set(date, Math.min(undrawn.get(date) ?? Infinity, Date.parse(drawAt)));
  return {
    dateCount: dates.length,
    lastDate: dates[dates.length - 1],
    undrawn: [...undrawn.values()].sort((a, b) => a - b),
    lacksNumbers: detail.draws.some(({ result }) => !result),
    unpaidWins: unpaidWinCount(detail),
    hasMissingResult: detail.draws.some(({ state }) => state === 'missing'),
  };
}

export function summaryOf(check: ReceiptCheck): OrderSummary {
  const { orderNumber, checkedAt, status, source, detail, entered, unseen = [] } = check;
  const slip = detail?.slip ?? entered?.slip;
  const { prizes = [], extraPrizes = [] } = detail ?? {};
  const fresh = detail && unseenPrizes(detail, unseen);
  return {
    orderNumber,
    checkedAt,
    status,
    source,
    gameId: slip?.gameId,
    slipNumber: slip?.slipNumber,
    share: slip?.annual ? shareOf(slip) : undefined,
    costCents: slip?.costCents ?? undefined,
    firstDate: detail?.draws[0].date ?? entered?.firstDrawDate,
    gameName: detail?.gameName,
    gameKind: detail?.gameKind,
    term: detail ? termOf(detail) : undefined,
    won: winningsOf(prizes, extraPrizes),
    newlyWon: winningsOf(
      prizes.filter((prize) => fresh?.has(prize)),
      extraPrizes.filter((prize) => fresh?.has(prize))
    ),
    hasUnseenResult: unseen.length > 0,
    isRevised: hasUnseenRevision(check),
    isCorrected: wasCorrected(check),
    unknown: unknownReason(check),
  };
}

export type Standing =
  | { stage: 'notStarted' | 'drawnToday'; firstDate: string }
  | { stage: 'running'; drawn: number; total: number; lastDate: string }
  /** `awaited` lacks numbers, `drawn` only payouts, and `missing` is overdue. */
  | { stage: 'awaited' | 'drawn' | 'missing' }
  /** `onlyDate` is missing where it played on several. */
  | { stage: 'settled'; onlyDate?: string };

/** How many of its dates are still to come. Undefined until the operator has described the order. */
export function datesToCome({ term }: OrderSummary, now: number): number | undefined {
  return term?.undrawn.filter((time) => time > now).length;
}

export function standingOf(order: OrderSummary, now: number): Standing {
  const { status, term, firstDate } = order;
  if (status !== 'pending')
    return { stage: 'settled', onlyDate: term?.dateCount === 1 ? firstDate : undefined };
  if (!firstDate) return { stage: 'missing' };
  if (!term) {
    // Only the date of the first draw is known, not its time.
    const age = now - Date.parse(firstDate);
    if (age >= DAY_MS) return { stage: 'missing' };
    return { stage: age < 0 ? 'notStarted' : 'drawnToday', firstDate };
  }
  const { dateCount: total, lastDate, lacksNumbers, hasMissingResult } = term;
  const drawn = total - (datesToCome(order, now) ?? 0);
  if (drawn === 0) return { stage: 'notStarted', firstDate };
  if (drawn < total) return { stage: 'running', drawn, total, lastDate };
  if (hasMissingResult) return { stage: 'missing' };
  return { stage: lacksNumbers ? 'awaited' : 'drawn' };
}
