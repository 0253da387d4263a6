// The Favourite record, its name and its place in the list.
import * as z from 'zod';

import { slipSchema, type Play } from './slip';

const FAVOURITE_NAME_LENGTH = 40;

/** One character as people count them: a flag, or a base with its marks and joined emoji. */
const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\u0300-\u036f\ufe0f\u20e3\u{1f3fb}-\u{1f3ff}]|\u200d[^]){0,8}/gu;

/** Spaces, controls, joiners, fillers, and marks with nothing to stand on. */
const INVISIBLE =
  /[\u0300-\u036f\u180b-\u180f\ufe00-\ufe0f\u17b4\u17b5\s\0-\x1f\x7f-\x9f\xad\u061c\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0\u{e0000}-\u{e0fff}]/gu;

export function cleanName(typed: string): string {
  return typed.normalize().trim();
}

export function nameProblem(typed: string): 'empty' | 'tooLong' | undefined {
  if (typed.replace(INVISIBLE, '') === '') return 'empty';
  const length = cleanName(typed).match(CHARACTER)?.length ?? 0;
  return length > FAVOURITE_NAME_LENGTH ? 'tooLong' : undefined;
}

/** The name with a suffix, shortened so that both fit. */
function nameWithSuffix(name: string, suffix: string): string {
  const characters = name.match(CHARACTER) ?? [];
  return characters.slice(0, FAVOURITE_NAME_LENGTH - suffix.length).join('') + suffix;
}

/** "Name (copy)", then "Name (copy 2)" and so on. A copy of a copy counts on. */
export function copyName(name: string, word: string, taken: ReadonlySet<string>): string {
  const [, stem, mark] = /^(.+) \((\D+?)(?: \d+)?\)$/.exec(name) ?? [];
  const original = mark === word ? stem : name;
  for (let count = 1; ; count += 1) {
    const copy = nameWithSuffix(original, count === 1 ? ` (${word})` : ` (${word} ${count})`);
    if (!taken.has(copy)) return copy;
  }
}

export const favouriteSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  slip: slipSchema,
  /** Rises down the list. A duplicate shares its original's. */
  sortOrder: z.int(),
});
export type Favourite = z.infer<typeof favouriteSchema>;

/** A favourite annual ticket keeps its number and share, but no date. */
export function undated<T extends Play>(slip: T): T {
  return slip.annual ? { ...slip, annual: { ...slip.annual, firstDrawDate: null } } : slip;
}

/** Only the favourites between the two places are touched. */
export function movedTo(favourites: Favourite[], id: string, to: number): Favourite[] {
  const from = favourites.findIndex((favourite) => favourite.id === id);
  if (from < 0 || to < 0 || to >= favourites.length) return favourites;
  const moved = [...favourites];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved.map((favourite, place) => {
    const { sortOrder } = favourites[place];
    return favourite.sortOrder === sortOrder ? favourite : { ...favourite, sortOrder };
  });
}
