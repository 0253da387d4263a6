// The player's running orders and unseen results, the most urgent first.
import { isTicketEnding } from '../slips/annualTicket';
import { datesToCome, type OrderSummary } from './orderSummary';
import { isCurrent, type WatchedOrder } from './orderWatch';

/** Whether it is an annual ticket in its last draws. */
export function isEndingTicket(order: OrderSummary, now: number): boolean {
  const toCome = datesToCome(order, now) ?? Infinity;
  return order.share !== undefined && order.status === 'pending' && isTicketEnding(toCome);
}

function urgencyOf(order: OrderSummary, now: number): number {
  const ranks = [
    order.newlyWon.count > 0,
    Boolean(order.isRevised),
    Boolean(order.term?.unpaidWins),
    isEndingTicket(order, now),
    order.status === 'pending',
    true,
  ];
  return ranks.indexOf(true);
}

/** Among equals, the next to be drawn comes first, and then the latest saved. */
export function myTickets(watched: readonly WatchedOrder[], now: number): WatchedOrder[] {
  return watched
    .filter(isCurrent)
    .reverse()
    .map((order) => ({ order, urgency: urgencyOf(order, now), next: order.term?.undrawn[0] ?? 0 }))
    .sort((a, b) => a.urgency - b.urgency || a.next - b.next)
    .map(({ order }) => order);
}
