// The basket's items, and what edits and accepted changes do to them.
import * as z from 'zod';

import { dateSchema, instantSchema } from '../common/dates';
import { isSamePlay, playSchema, slipSchema, type Slip } from '../slips/slip';
import type { ItemProblem } from './handover';

export const basketItemSchema = z.object({
  id: z.string(),
  slip: slipSchema,
  addedAt: instantSchema,
  /** The first draw that the player was shown. */
  firstDrawDate: dateSchema.optional(),
  /** What this item was before its edits. Format version 1 kept only the ids. */
  earlier: z.array(z.object({ id: z.string(), play: playSchema.optional() })).optional(),
  /** The ids of its versions that are known to have been entered. */
  enteredIds: z.array(z.string()).optional(),
  /** The order that it plays again, and that order's open draws. The order need not be saved. */
  repeats: z.object({ slip: playSchema, dates: z.array(dateSchema) }).optional(),
});
export type BasketItem = z.infer<typeof basketItemSchema>;

/** Whether the item, or a version of it before an edit, has one of these ids. */
export function isAmong(item: BasketItem, ids: ReadonlySet<string>): boolean {
  return ids.has(item.id) || (item.earlier ?? []).some(({ id }) => ids.has(id));
}

/**
 * Each version of a slip has one id, on which the backend's guard against paying twice rests. So a
 * slip that is unchanged, or changed back, has the id that it had, and only a new one gets `newId`.
 */
export function editedItem(
  item: BasketItem,
  edit: { slip: Slip; firstDrawDate?: string },
  newId: string
): BasketItem {
  const versions = [...(item.earlier ?? []), { id: item.id, play: playSchema.parse(item.slip) }];
  const same = versions.find(({ play }) => play && isSamePlay(play, edit.slip));
  const earlier = versions.filter((version) => version !== same);
  return { ...item, ...edit, id: same?.id ?? newId, earlier };
}

export function withEnteredVersions(item: BasketItem, entered: ReadonlySet<string>): BasketItem {
  const known = item.enteredIds ?? [];
  const ids = [item, ...(item.earlier ?? [])].map(({ id }) => id);
  const news = ids.filter((id) => entered.has(id) && !known.includes(id));
  return news.length > 0 ? { ...item, enteredIds: [...known, ...news] } : item;
}

/** Removes the entered items. One that was edited meanwhile stays, marked as entered before. */
export function withoutEntered(items: BasketItem[], entered: ReadonlySet<string>): BasketItem[] {
  return items
    .filter((item) => !entered.has(item.id))
    .map((item) => withEnteredVersions(item, entered));
}

export function isAcceptable({ costCents, firstDrawDate }: ItemProblem): boolean {
  return costCents !== undefined || firstDrawDate !== undefined;
}

/** Whether the item already has the price or first draw that the problem asks for. */
export function hasAccepted(item: BasketItem, { costCents, firstDrawDate }: ItemProblem): boolean {
  if (costCents !== undefined) return item.slip.costCents === costCents;
  return firstDrawDate !== undefined && item.firstDrawDate === firstDrawDate;
}

/** The item with today's price and first draw. It is the same slip, so it keeps its id. */
export function withAccepted(item: BasketItem, problems: readonly ItemProblem[]): BasketItem {
  return problems.reduce((accepted, { problem, costCents, firstDrawDate }): BasketItem => {
    const slip = { ...accepted.slip, costCents: costCents ?? accepted.slip.costCents };
    if (problem === 'firstDraw' && slip.annual) slip.annual = { ...slip.annual, firstDrawDate };
    return { ...accepted, slip, firstDrawDate: firstDrawDate ?? accepted.firstDrawDate };
  }, item);
}
