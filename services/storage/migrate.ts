// Brings a stored record up to its list's version, and then validates it.
import type * as z from 'zod';

/**
 * Turns a record of one version into a record of the next, or into null if it is no longer needed.
 * It runs at every read until the page is next written, so it must not use the time or randomness.
 */
export type MigrationStep = (record: Record<string, unknown>) => object | null;

export interface RecordType<T> {
  /** Asked for at the first read, since building a schema would hold up the app's start. */
  schema: () => z.ZodType<T>;
  /** The first step leads from version 1 to 2, and so on. Append only. */
  migrations?: readonly MigrationStep[];
}

export function versionOf({ migrations = [] }: RecordType<unknown>): number {
  return migrations.length + 1;
}

function migrated<T>(stored: unknown, version: number, type: RecordType<T>): T | null | undefined {
  let record = stored;
  for (const step of type.migrations?.slice(version - 1) ?? []) {
    if (typeof record !== 'object' || record === null) return undefined;
    try {
      record = step(record as Record<string, unknown>);
    } catch {
      return undefined;
    }
    if (record === null) return null;
  }
  return type.schema().safeParse(record).data;
}

/**
 * Undefined if the record cannot be read, and null if a step has dropped it. A record of unknown
 * version counts as the newest version that it fits.
 */
export function readRecord<T>(
  stored: unknown,
  version: number | undefined,
  type: RecordType<T>
): T | null | undefined {
  if (version !== undefined) return migrated(stored, version, type);
  for (let tried = versionOf(type); tried >= 1; tried -= 1) {
    const record = migrated(stored, tried, type);
    if (record != null) return record;
  }
  return undefined;
}
