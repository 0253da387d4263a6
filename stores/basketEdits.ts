// The player's edits of a basket slip, which must mind the handovers that hold it.
import type { BasketItem } from '../domain/basket/basket';
import type { ShownSlip } from './basketStore';
import type { Stores } from './createStores';
import type { Undo } from './listState';

type Parts = Pick<Stores, 'basket' | 'handover'>;

export function editBasketItem(
  { basket, handover }: Parts,
  item: BasketItem,
  shown: ShownSlip
): Promise<boolean> {
  const problems = handover.getState().refusal?.problems ?? [];
  const wasEntered = problems.some((p) => p.itemId === item.id && p.problem === 'alreadySent');
  return basket.getState().replace(item, shown, wasEntered);
}

/** `held` while the website can still take money for it. Undefined if nothing was removed. */
export async function removeBasketItem(
  { basket, handover }: Parts,
  item: BasketItem
): Promise<Undo | 'held' | undefined> {
  return (await handover.getState().withdraw(item)) ? basket.getState().remove(item.id) : 'held';
}
