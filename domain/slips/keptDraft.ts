// An unfinished slip, or unsaved changes to one, as they are stored between visits to the editor.
import * as z from 'zod';

import { basketItemSchema, isAmong, type BasketItem } from '../basket/basket';
import { isSamePlay, playSchema, type Play } from './slip';

export const keptDraftSchema = z.object({
  key: z.string(),
  play: playSchema,
  /** What the editor was opened with. A new slip has none. */
  from: playSchema.optional(),
  /** Kept whole, since it leaves the basket if it is entered meanwhile. */
  item: basketItemSchema.optional(),
});
export type KeptDraft = z.infer<typeof keptDraftSchema>;

export interface DraftSubject {
  gameId: string;
  item?: { id: string };
  favourite?: { id: string; slip: Play };
  preset?: Play;
}

/** A game has one new slip, which neither an edit nor a slip that starts filled in replaces. */
export function draftKey({ gameId, item, favourite, preset }: DraftSubject): string {
  if (item) return `basket/${item.id}`;
  if (favourite) return `favourite/${favourite.id}`;
  return `${preset ? 'preset' : 'new'}/${gameId}`;
}

/**
 * Changes count only for the slip that they were made to. A basket slip's id says which that is,
 * and stays when the player accepts a new first draw.
 */
export function keptPlay(drafts: readonly KeptDraft[], subject: DraftSubject): Play | undefined {
  const key = draftKey(subject);
  const opened = subject.favourite?.slip ?? subject.preset;
  const kept = drafts.find((draft) => draft.key === key);
  return !opened || (kept?.from && isSamePlay(kept.from, opened)) ? kept?.play : undefined;
}

/** Edits of basket slips that have been saved in another version since, as just before a kill. */
export function outdatedEdits(
  drafts: readonly KeptDraft[],
  basket: readonly BasketItem[]
): KeptDraft[] {
  return drafts.filter(
    ({ item }) => item && basket.some(({ earlier }) => earlier?.some(({ id }) => id === item.id))
  );
}

/** Removing a slip ends its edit, so one that has left the whole `basket` was entered. */
export function wasEntered(item: BasketItem, basket: readonly BasketItem[]): boolean {
  const ids = new Set([item.id]);
  return !basket.some((other) => isAmong(other, ids));
}
