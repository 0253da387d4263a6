// Compares two records field by field. A missing field, null and an empty list count as the same.
import { isDeepStrictEqual } from 'node:util';

import type { Draw, PayoutRow } from '../../domain/content/draw';

const MAX_CHARACTERS = 200;

export interface Difference {
  path: string[];
  before: unknown;
  after: unknown;
}

export function shortened(text: string): string {
  return text.length > MAX_CHARACTERS ? `${text.slice(0, MAX_CHARACTERS)}…` : text;
}

export function shown(value: unknown): string {
  return value === undefined ? 'none' : shortened(JSON.stringify(value));
}

function hasFields(value: unknown): value is object {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function present(value: unknown): unknown {
  const isEmpty = typeof value === 'object' && Object.keys(value ?? {}).length === 0;
  return isEmpty ? undefined : value;
}

export function differences(was: unknown, is: unknown, path: string[] = []): Difference[] {
  if (hasFields(was) && hasFields(is)) {
    const [old, next] = [new Map(Object.entries(was)), new Map(Object.entries(is))];
    return [...new Set([...old.keys(), ...next.keys()])].flatMap((key) =>
      differences(old.get(key), next.get(key), [...path, key])
    );
  }
  const [before, after] = [present(was), present(is)];
  return isDeepStrictEqual(before, after) ? [] : [{ path, before, after }];
}

export function mapValues<T, U>(
  record: Record<string, T> | null | undefined,
  change: (value: T, key: string) => U
): Record<string, U> {
  return Object.fromEntries(Object.entries(record ?? {}).map(([k, v]) => [k, change(v, k)]));
}

function comparable(draw: Draw): object {
  const byClass = (table: PayoutRow[]): object =>
    Object.fromEntries(table.map(({ class: winClass, ...row }) => [`class ${winClass}`, row]));
  const { status, ...rest } = draw;
  return {
    status,
    ...rest,
    numbers: draw.numbers.toSorted((a, b) => a - b),
    extraNumbers: draw.extraNumbers.toSorted((a, b) => a - b),
    endings: mapValues(draw.endings, (list) => list.toSorted()),
    payouts: byClass(draw.payouts),
    addOnPayouts: mapValues(draw.addOnPayouts, byClass),
  };
}

/** The order of numbers, endings and payout rows means nothing. */
export function drawDifferences(before: Draw, after: Draw): Difference[] {
  return differences(comparable(before), comparable(after));
}
