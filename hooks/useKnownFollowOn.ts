// The follow-on of an annual ticket that is bought or in the basket, and the sentence that says so.
import { knownFollowOn, type KnownFollowOn } from '../domain/slips/annualTicket';
import type { Play } from '../domain/slips/slip';
import { useBasket } from '../stores/appStores';
import { useI18n } from './useI18n';
import { useDraws, useGame } from './useOffer';
import { useRunningOrders } from './useRunningOrders';

export function useKnownFollowOn(
  ticket: Play | undefined,
  lastDate: string | undefined,
  now: number
): (KnownFollowOn & { text: string }) | undefined {
  const { t, format } = useI18n();
  const draws = useDraws(useGame(ticket?.gameId));
  const items = useBasket((state) => state.records);
  const orders = useRunningOrders();
  const known =
    ticket?.annual && lastDate && knownFollowOn(ticket, lastDate, { items, orders, draws }, now);
  if (!known) return undefined;
  const { place, firstDrawDate, hasStarted } = known;
  const date = format.date(firstDrawDate);
  return { ...known, text: t(`annual.hasFollowOn.${hasStarted ? 'started' : place}`, { date }) };
}
