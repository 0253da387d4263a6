// Finds the pages that an edit touched, by the identity of their records.
export interface ChangedSpan<T> {
  /** The pages from `start` up to, but without, `end` give way to `records`. */
  start: number;
  end: number;
  records: T[];
}

export function changedSpan<T>(
  pages: readonly T[][],
  next: readonly T[]
): ChangedSpan<T> | undefined {
  let [start, end, from, to] = [0, pages.length, 0, next.length];
  const standsAt = (page: T[], at: number): boolean =>
    at >= from && at + page.length <= to && page.every((record, i) => record === next[at + i]);
  while (start < end && standsAt(pages[start], from)) from += pages[start++].length;
  while (start < end && standsAt(pages[end - 1], to - pages[end - 1].length)) {
    to -= pages[--end].length;
  }
  if (start === end) {
    if (from === to) return undefined;
    // Records between two pages join a neighbour, or each would get a page of its own.
    if (start > 0) from -= pages[--start].length;
    else if (end < pages.length) to += pages[end++].length;
  }
  return { start, end, records: next.slice(from, to) };
}

/** The places of the records that `after` lacks. Undefined if the edit did more than delete. */
export function deletedPlaces<T>(before: readonly T[], after: readonly T[]): number[] | undefined {
  const places: number[] = [];
  before.forEach((record, place) => {
    if (record !== after[place - places.length]) places.push(place);
  });
  return before.length - places.length === after.length ? places : undefined;
}
