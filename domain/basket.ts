// The basket's items, and what edits and accepted changes do to them.
import * as z from 'zod';

import { dateSchema, instantSchema } from './dates';
import type { ItemProblem } from './handover';
import { isSamePlay, slipSchema, type Slip } from './slip';

export const basketItemSchema = z.object({
  id: z.string(),
  slip: slipSchema,
  addedAt: instantSchema,
  /** The first draw that the player was shown. */
  firstDrawDate: dateSchema.optional(),
  /** The ids that this item had before its edits. */
  earlierIds: z.array(z.string()).optional(),
  earlierEntered: z.boolean().optional(),
});
export type BasketItem = z.infer<typeof basketItemSchema>;

export function isAmong(item: BasketItem, ids: ReadonlySet<string>): boolean {
  return ids.has(item.id) || (item.earlierIds ?? []).some((id) => ids.has(id));
}

/**
 * A changed slip gets `newId`. An unchanged one keeps its id, and with it the backend's guard
 * against paying for it twice.
 */
export function editedItem(
  item: BasketItem,
  edit: { slip: Slip; firstDrawDate?: string },
  newId: string
): BasketItem {
  if (isSamePlay(item.slip, edit.slip)) return { ...item, ...edit };
  return { ...item, ...edit, id: newId, earlierIds: [...(item.earlierIds ?? []), item.id] };
}

/** Entered items leave. One that was edited meanwhile stays, and says so. */
export function withoutEntered(items: BasketItem[], entered: ReadonlySet<string>): BasketItem[] {
  return items
    .filter((item) => !entered.has(item.id))
    .map((item) =>
      isAmong(item, entered) && !item.earlierEntered ? { ...item, earlierEntered: true } : item
    );
}

export function isAcceptable({ costCents, firstDrawDate }: ItemProblem): boolean {
  return costCents !== undefined || firstDrawDate !== undefined;
}

/** The item with today's price and first draw. It is the same slip, so it keeps its id. */
export function withAccepted(item: BasketItem, problems: readonly ItemProblem[]): BasketItem {
  return problems.reduce((accepted, { problem, costCents, firstDrawDate }): BasketItem => {
    const slip = { ...accepted.slip, costCents: costCents ?? accepted.slip.costCents };
    if (problem === 'firstDraw' && slip.annual) slip.annual = { ...slip.annual, firstDrawDate };
    return { ...accepted, slip, firstDrawDate: firstDrawDate ?? accepted.firstDrawDate };
  }, item);
}
