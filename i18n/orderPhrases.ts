// Where an order stands and what it has won, in the words that every screen uses.
import { playsGrid } from '../domain/games/hits';
import { RULES } from '../domain/games/tables';
import { standingOf, type OrderSummary, type Winnings } from '../domain/orders/orderSummary';
import type { Win } from '../domain/orders/orderWins';
import type { ReceiptDetail } from '../domain/orders/receipt';
import { lotteryOf } from '../domain/orders/receiptCheck';
import type { I18n } from './i18n';
import { annuityPhrase, className, conditionPhrase, joinParts, shareName } from './phrases';

/** The first part can stand alone as a headline. */
export function standingParts({ t, format }: I18n, order: OrderSummary, now: number): string[] {
  const standing = standingOf(order, now);
  switch (standing.stage) {
    case 'notStarted': {
      const date = format.day(standing.firstDate);
      return [
        t('check.status.pending'),
        order.term?.dateCount === 1 ? date : t('slip.from', { date }),
      ];
    }
    case 'drawnToday':
      return [t('order.drawnToday')];
    case 'running': {
      const { drawn, total, lastDate } = standing;
      const progress = t('order.running', { drawn, total, date: format.shortDay(lastDate) });
      return order.term?.hasMissingResult ? [progress, t('order.oneMissing')] : [progress];
    }
    case 'awaited':
    case 'drawn':
      return [t('check.drawn'), t(`order.${standing.stage}`)];
    case 'missing':
      return [t('order.missing')];
    case 'settled': {
      const { onlyDate } = standing;
      const isThisYear = onlyDate?.startsWith(String(new Date(now).getFullYear()));
      const date = onlyDate && (isThisYear ? format.day(onlyDate) : format.date(onlyDate));
      return [t(`check.status.${order.status}`), date ?? t('order.ended')];
    }
  }
}

export function standingPhrase(i18n: I18n, order: OrderSummary, now: number): string {
  return joinParts(standingParts(i18n, order, now));
}

export function datesPhrase({ t, format }: I18n, { firstDate, term }: OrderSummary): string {
  if (!firstDate) return '';
  if (!term || term.dateCount === 1) return format.date(firstDate);
  return t('slip.term', { first: format.date(firstDate), last: format.date(term.lastDate) });
}

export function stakePhrase(i18n: I18n, { share, costCents }: OrderSummary): string {
  const { t, format } = i18n;
  return joinParts([
    share !== undefined && shareName(i18n, share),
    costCents !== undefined && t('annual.stake', { price: format.money(costCents) }),
  ]);
}

/** What has been won apart from cash, a line each. */
export function nonCashLines(i18n: I18n, { annuities, hasInKind }: Winnings): string[] {
  const lines = annuities.map((annuity) => annuityPhrase(i18n, annuity));
  return hasInKind ? [...lines, i18n.t('check.inKind')] : lines;
}

/** Wins whose payouts are not final. */
export function unpaidPhrase({ t }: I18n, { term }: OrderSummary): string | undefined {
  return term?.unpaidWins ? t('order.unpaid', { count: term.unpaidWins }) : undefined;
}

/** The class, after the lottery's name if that is an add-on. */
export function winName(i18n: I18n, detail: ReceiptDetail, win: Win): string {
  const lottery = lotteryOf(detail, win.draw);
  const name = className(i18n, lottery.rule, win.class, win.count);
  return lottery === detail.lotteries[0] ? name : `${lottery.name}, ${name}`;
}

/** What won it: the panels, what they matched, and the draw. */
export function winCause(i18n: I18n, detail: ReceiptDetail, win: Win): string {
  const { t, format } = i18n;
  const { rule } = lotteryOf(detail, win.draw);
  const lengths = win.draw.result?.digits.map(({ length }) => length) ?? [];
  const condition = RULES[rule].condition(win.class, lengths);
  const { panels } = win;
  return joinParts([
    playsGrid(rule) && t('order.panels', { count: panels.length, numbers: panels.join(', ') }),
    condition.by !== 'type' && conditionPhrase(i18n, condition),
    format.date(win.draw.date),
  ]);
}
