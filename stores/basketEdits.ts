// Editing and removing a basket slip that may be part of an open or refused handover.
import type { BasketItem } from '../domain/basket/basket';
import { draftKey } from '../domain/slips/keptDraft';
import type { ShownSlip } from './basketStore';
import type { Stores } from './createStores';
import type { Undo } from './listState';

type Parts = Pick<Stores, 'basket' | 'drafts' | 'handover'>;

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
  { basket, drafts, handover }: Parts,
  item: BasketItem
): Promise<Undo | 'held' | undefined> {
  if (!(await handover.getState().withdraw(item))) return 'held';
  const { records, keep, drop } = drafts.getState();
  const key = draftKey({ gameId: item.slip.gameId, item });
  const edit = records.find((draft) => draft.key === key);
  if (!edit) return basket.getState().remove(item.id);
  // Unsaved changes go first and come back last: without their slip, they say that it was entered.
  await drop(key);
  const undo = await basket.getState().remove(item.id);
  if (!undo) await keep(edit);
  return undo && (async () => (await undo()) && keep(edit).then(() => true));
}
